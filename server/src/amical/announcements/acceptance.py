"""The creation of a match from an accepted interest or challenge."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.cancellation import close_pending_interests
from amical.announcements.models import Announcement, AnnouncementStatus, InterestStatus
from amical.announcements.notifications import notify_team_action
from amical.matches.models import Match, Side, SourceType
from amical.matches.notifications import publish_match_update
from amical.matches.pairing import check_pairing
from amical.matches.schedule import Schedule
from amical.matches.service import build_match
from amical.notifications.models import NotificationKind
from amical.teams.access import get_visible_team
from amical.teams.models import Team


async def create_accepted_match(
    session: AsyncSession,
    *,
    team: Team,
    side: Side,
    opponent_id: UUID,
    schedule: Schedule,
    source_type: SourceType,
    source_id: UUID,
    now: datetime,
    notification_kind: NotificationKind = NotificationKind.MATCH_SCHEDULED,
) -> Match:
    """Schedule the accepting `team` on `side`, and notify the coach of the team `opponent_id`."""
    opponent = await get_visible_team(session, team.coach_id, opponent_id)
    check_pairing(team, opponent)
    home_team, away_team = (team, opponent) if side is Side.HOME else (opponent, team)
    match = build_match(
        home_team=home_team,
        away_team=away_team,
        schedule=schedule,
        source_type=source_type,
        source_id=source_id,
        now=now,
    )
    session.add(match)
    await session.flush()
    await publish_match_update(session, match)
    await notify_team_action(session, notification_kind, match, team, opponent.coach_id, now)
    return match


async def mark_announcement_matched(
    session: AsyncSession, announcement: Announcement, match: Match, now: datetime
) -> None:
    """Link `announcement` to `match` and decline its pending interests."""
    announcement.status = AnnouncementStatus.MATCHED
    announcement.match_id = match.id
    coach_ids = await close_pending_interests(session, announcement, InterestStatus.DECLINED)
    kind = NotificationKind.INTEREST_DECLINED
    # The opponent's coach may have offered a second team, and already knows of the match.
    for coach_id in coach_ids - {team.coach_id for team in match.teams}:
        await notify_team_action(session, kind, announcement, announcement.team, coach_id, now)
