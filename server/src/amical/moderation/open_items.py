"""The announcements, interests, challenges and matches that still commit a coach or a team."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.cancellation import (
    cancel_announcement,
    close_interest,
    list_open_announcements,
    list_pending_interests,
)
from amical.announcements.scope import ItemScope
from amical.challenges.cancellation import close_challenge, list_pending_challenges
from amical.matches.access import build_coach_filter, build_team_filter, lock_matches
from amical.matches.models import Match, MatchState, MatchTeam
from amical.matches.schedule import Schedule, ScheduleColumns
from amical.matches.service import cancel_match
from amical.moderation.schemas import OpenItem, OpenItemKind
from amical.teams.models import Team


async def list_open_items(session: AsyncSession, scope: ItemScope, now: datetime) -> list[OpenItem]:
    """Return what `cancel_open_items` would cancel, earliest kickoff first."""
    items: list[OpenItem] = []

    def add_item(
        kind: OpenItemKind, item_id: UUID, schedule: ScheduleColumns, *teams: Team | MatchTeam
    ) -> None:
        own_names = (team.name for team in teams if team.coach_id == scope.coach_id)
        opponent_clubs = (team.club for team in teams if team.coach_id != scope.coach_id)
        items.append(
            OpenItem(
                **dict(Schedule.model_validate(schedule)),
                kind=kind,
                id=item_id,
                own_team_name=next(own_names),
                opponent_club=next(opponent_clubs, None),
            )
        )

    for announcement in await list_open_announcements(session, scope, now):
        add_item(OpenItemKind.ANNOUNCEMENT, announcement.id, announcement, announcement.team)
    for interest in await list_pending_interests(session, scope, now):
        teams = interest.team, interest.announcement.team
        add_item(OpenItemKind.INTEREST, interest.id, interest.announcement, *teams)
    for challenge in await list_pending_challenges(session, scope, now):
        teams = challenge.from_team, challenge.to_team
        add_item(OpenItemKind.CHALLENGE, challenge.id, challenge, *teams)
    for match in await session.scalars(select(Match).where(_build_match_filter(scope))):
        add_item(OpenItemKind.MATCH, match.id, match, *match.teams)
    return sorted(items, key=lambda item: item.kickoff)


async def cancel_open_items(session: AsyncSession, scope: ItemScope, now: datetime) -> None:
    """Cancel the items in `scope` and notify the other coaches. `scope.coach_id` is locked."""
    for announcement in await list_open_announcements(session, scope, now):
        await cancel_announcement(session, announcement, now)
    for interest in await list_pending_interests(session, scope, now):
        await close_interest(session, interest, scope.coach_id, now)
    for challenge in await list_pending_challenges(session, scope, now):
        await close_challenge(session, challenge, scope.coach_id, now)
    for match in await lock_matches(session, _build_match_filter(scope)):
        await cancel_match(session, match, scope.coach_id, now)


def _build_match_filter(scope: ItemScope) -> ColumnElement[bool]:
    condition = (Match.state == MatchState.SCHEDULED) & build_coach_filter(scope.coach_id)
    if scope.team_id is not None:
        condition &= build_team_filter(scope.team_id)
    if scope.other_coach_id is not None:
        condition &= build_coach_filter(scope.other_coach_id)
    return condition
