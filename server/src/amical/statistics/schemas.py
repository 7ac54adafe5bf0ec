from uuid import UUID

from pydantic import Field

from amical.core.schemas import RequestModel, ResponseModel
from amical.matches.models import Outcome
from amical.teams.schemas import MAX_SHIRT_NUMBER, OwnPlayer


class LineupInput(RequestModel):
    player_ids: list[UUID] = Field(max_length=MAX_SHIRT_NUMBER)


class LineupPlayer(OwnPlayer):
    played: bool


class Lineup(ResponseModel):
    players: list[LineupPlayer] = Field(description="The whole squad, by shirt number.")


class PlayerSeason(OwnPlayer):
    match_count: int
    goal_count: int


class TeamSeason(ResponseModel):
    """The confirmed matches of a team from 1 July of `startYear` to the next 30 June."""

    start_year: int
    match_count: int
    won: int
    drawn: int
    lost: int
    goals_for: int
    goals_against: int
    recent_form: list[Outcome] = Field(description="Most recent first, across seasons.")
    top_scorers: list[PlayerSeason]
    players: list[PlayerSeason] = Field(description="The whole squad, fewest matches first.")
