"""Creation and cancellation of matches."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amical.matches.access import build_team_filter, lock_matches, lock_own_match
from amical.matches.models import Match, MatchState, MatchTeam, Side, SourceType
from amical.matches.notifications import notify_opponent, publish_match_update
from amical.matches.schedule import Schedule
from amical.matches.transitions import build_state_error
from amical.notifications.models import NotificationKind
from amical.teams.models import Team
from amical.teams.schemas import TeamSummary


def build_match(
    *,
    home_team: Team,
    away_team: Team,
    schedule: Schedule,
    source_type: SourceType,
    source_id: UUID,
    now: datetime,
) -> Match:
    return Match(
        **dict(schedule),
        source_type=source_type,
        source_id=source_id,
        sport=home_team.sport,
        players_per_side=home_team.players_per_side or away_team.players_per_side,
        created_at=now,
        teams=[
            MatchTeam(
                side=side,
                team_id=team.id,
                coach_id=team.coach_id,
                kickoff=schedule.kickoff,
                **_build_team_snapshot(team),
            )
            for side, team in ((Side.HOME, home_team), (Side.AWAY, away_team))
        ],
    )


async def refresh_team_snapshots(session: AsyncSession, team: TeamSummary, now: datetime) -> None:
    """Copy `team` to its matches that are still to be played."""
    for match in await lock_matches(
        session,
        build_team_filter(team.id),
        Match.state == MatchState.SCHEDULED,
        Match.kickoff > now,
    ):
        match_team = match.get_own_team(team.coach_id)
        for field_name, value in _build_team_snapshot(team).items():
            setattr(match_team, field_name, value)
        if session.is_modified(match_team):
            await publish_match_update(session, match)


async def cancel_own_match(
    session: AsyncSession, coach_id: UUID, match_id: UUID, reason: str, now: datetime
) -> None:
    """Cancel a scheduled match. After kickoff, this is the app's "Not played"."""
    match = await lock_own_match(session, coach_id, match_id)
    if match.state is MatchState.CANCELLED:
        return
    if match.state is not MatchState.SCHEDULED:
        raise build_state_error(match.state, "cancel")
    await cancel_match(session, match, coach_id, now, reason=reason)


async def cancel_match(
    session: AsyncSession, match: Match, coach_id: UUID, now: datetime, *, reason: str = ""
) -> None:
    """Cancel the locked, unconfirmed `match` on behalf of its coach `coach_id`."""
    own_team = match.get_own_team(coach_id)
    if match.started_at is not None:
        match.ended_at = match.ended_at or match.paused_at or now
    match.state = MatchState.CANCELLED
    match.paused_at = None
    match.cancelled_by_side = own_team.side
    match.cancellation_reason = reason
    await publish_match_update(session, match)
    await notify_opponent(session, NotificationKind.MATCH_CANCELLED, match, own_team, now)


def _build_team_snapshot(team: Team | TeamSummary) -> dict[str, object]:
    return {
        "club": team.club,
        "name": team.name,
        "category": team.category,
        "kit_color": team.kit_color,
    }
