from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from amical.coaches.models import Coach
from amical.coaches.service import lock_coach
from amical.core.columns import fetch_items, list_schema_columns, nest_schema_columns, select_json
from amical.core.pagination import Page
from amical.places.coordinates import resolve_commune
from amical.teams.access import get_own_team
from amical.teams.errors import DuplicateNumberError, TeamLimitError
from amical.teams.models import Player, Team, Weekday
from amical.teams.schemas import (
    OwnPlayer,
    OwnTeam,
    PlayerInput,
    PublicTeam,
    TeamCreation,
    TeamInput,
)

MAX_TEAMS_PER_COACH = 30

_SELECT_PLAYERS = (
    select(nest_schema_columns("player", Player, OwnPlayer))
    .where(Player.team_id == Team.id)
    .order_by(Player.number)
)
_SELECT_OWN_TEAMS = (
    select_json(
        *list_schema_columns(Team, PublicTeam),
        func.array(_SELECT_PLAYERS.scalar_subquery()).label("players"),
    )
    .where(Team.coach_id == bindparam("coach_id"), ~Team.archived)
    .order_by(Team.created_at, Team.id)
)


async def list_own_teams(session: AsyncSession, coach_id: UUID) -> Page[OwnTeam]:
    teams = await fetch_items(session, OwnTeam, _SELECT_OWN_TEAMS, {"coach_id": coach_id})
    return Page(items=teams)


async def create_team(
    session: AsyncSession, coach_id: UUID, body: TeamCreation, now: datetime
) -> OwnTeam:
    """Create a team. A repeated `body.client_id` updates the team that it created."""
    coach = await lock_coach(session, coach_id)
    team = await session.scalar(
        select(Team)
        .options(selectinload(Team.players))
        .where(Team.coach_id == coach_id, Team.client_id == body.client_id)
    )
    if team is None:
        await _check_team_limit(session, coach_id)
        team = Team(coach_id=coach_id, client_id=body.client_id, created_at=now, players=[])
    return await _save_team(session, coach, team, body)


async def update_team(
    session: AsyncSession, coach_id: UUID, team_id: UUID, body: TeamInput
) -> OwnTeam:
    coach = await lock_coach(session, coach_id)
    team = await get_own_team(session, coach_id, team_id)
    await session.refresh(team, ["players"])
    return await _save_team(session, coach, team, body)


async def refresh_search_columns(session: AsyncSession, coach_id: UUID) -> None:
    """Copy the name and the region of the coach `coach_id` to their teams."""
    coach = await lock_coach(session, coach_id)
    for team in await session.scalars(select(Team).where(Team.coach_id == coach_id)):
        team.set_search_columns(coach)


async def _check_team_limit(session: AsyncSession, coach_id: UUID) -> None:
    result = await session.execute(
        select(func.count()).where(Team.coach_id == coach_id, ~Team.archived)
    )
    if result.scalar_one() >= MAX_TEAMS_PER_COACH:
        raise TeamLimitError(f"teams is limited to {MAX_TEAMS_PER_COACH} per coach")


async def _save_team(session: AsyncSession, coach: Coach, team: Team, body: TeamInput) -> OwnTeam:
    commune = resolve_commune("groundAddress", body.ground_lat, body.ground_lng)
    _check_unique_numbers(body.players)
    for field_name, value in body.model_dump(exclude={"client_id", "pref_days", "players"}).items():
        setattr(team, field_name, value)
    team.set_search_columns(coach)
    team.ground_commune = commune.name
    team.ground_department_code = commune.department_code
    team.pref_days = [day for day in Weekday if day in body.pref_days]
    if "players" in body.model_fields_set:
        team.players = _merge_players(team.players, body.players)
    session.add(team)
    await session.flush()
    return OwnTeam.model_validate(team)


def _check_unique_numbers(players: list[PlayerInput]) -> None:
    used_numbers: set[int] = set()
    for index, player in enumerate(players):
        if player.number in used_numbers:
            raise DuplicateNumberError(
                f"players.{index}.number", f"number {player.number} is used twice in the team"
            )
        used_numbers.add(player.number)


def _merge_players(stored_players: list[Player], inputs: list[PlayerInput]) -> list[Player]:
    """Return the players of `inputs`, reusing stored rows so that their goals stay attached.

    An input without an id is the stored player who has the same name and number, if any.
    """
    stored_by_id: dict[UUID | None, Player] = {player.id: player for player in stored_players}
    stored_ids = {(player.name, player.number): player.id for player in stored_players}
    players = []
    for player_input in sorted(inputs, key=lambda item: item.number):
        player_id = player_input.id or stored_ids.get((player_input.name, player_input.number))
        player = stored_by_id.pop(player_id, None) or Player()
        player.name = player_input.name
        player.number = player_input.number
        players.append(player)
    return players
