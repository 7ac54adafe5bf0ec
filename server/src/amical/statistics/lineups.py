"""The private record of who played in a match."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.service import lock_coach
from amical.core.columns import list_schema_columns
from amical.matches.access import get_own_match, lock_own_match
from amical.matches.models import MatchState
from amical.matches.transitions import build_state_error
from amical.statistics.errors import UnknownPlayerError
from amical.statistics.models import Appearance
from amical.statistics.schemas import Lineup, LineupInput, LineupPlayer
from amical.teams.models import Player
from amical.teams.schemas import OwnPlayer


async def get_lineup(session: AsyncSession, coach_id: UUID, match_id: UUID) -> Lineup:
    match = await get_own_match(session, coach_id, match_id)
    has_played = exists().where(Appearance.match_id == match_id, Appearance.player_id == Player.id)
    rows = await session.execute(
        select(*list_schema_columns(Player, OwnPlayer), has_played.label("played"))
        .where(Player.team_id == match.get_own_team(coach_id).team_id)
        .order_by(Player.number)
    )
    return Lineup(players=[LineupPlayer.model_validate(row) for row in rows])


async def replace_lineup(
    session: AsyncSession, coach_id: UUID, match_id: UUID, body: LineupInput
) -> Lineup:
    # Editing the team takes the same lock, so no player is removed meanwhile.
    await lock_coach(session, coach_id)
    match = await lock_own_match(session, coach_id, match_id)
    if match.state in (MatchState.SCHEDULED, MatchState.CANCELLED):
        raise build_state_error(match.state, "record who played")
    team_id = match.get_own_team(coach_id).team_id
    squad_ids = set(await session.scalars(select(Player.id).where(Player.team_id == team_id)))
    for index, player_id in enumerate(body.player_ids):
        if player_id not in squad_ids:
            raise UnknownPlayerError(f"playerIds.{index}", f"Player {player_id} is not in the team")

    await session.execute(
        delete(Appearance).where(
            Appearance.match_id == match_id, Appearance.player_id.in_(squad_ids)
        )
    )
    session.add_all(
        Appearance(match=match, player_id=player_id) for player_id in set(body.player_ids)
    )
    return await get_lineup(session, coach_id, match_id)
