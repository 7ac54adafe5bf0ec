"""The announcements, interests, challenges and matches that still commit a coach or a team."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    literal,
    null,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from amical.announcements.cancellation import (
    build_open_announcement_filter,
    build_pending_interest_filter,
    cancel_announcement,
    close_interest,
)
from amical.announcements.models import Announcement, Interest
from amical.announcements.scope import ItemScope
from amical.challenges.cancellation import build_pending_challenge_filter, close_challenge
from amical.challenges.models import Challenge
from amical.coaches.models import Coach
from amical.coaches.service import lock_coach
from amical.core.columns import (
    IdExpression,
    NamedColumn,
    fetch_items,
    list_schema_columns,
    select_json,
)
from amical.core.database import acquire_advisory_lock
from amical.matches.access import build_coach_filter, build_team_filter, lock_matches
from amical.matches.models import Match, MatchState
from amical.matches.schedule import Schedule, ScheduleColumns
from amical.matches.service import cancel_match
from amical.matches.summaries import MATCH_WITH_TEAMS, OPPONENT_TEAM, OWN_TEAM
from amical.moderation.schemas import OpenItem, OpenItemKind
from amical.teams.models import Team


async def list_open_items(
    session: AsyncSession, scope: ItemScope[UUID], now: datetime
) -> list[OpenItem]:
    """Return what `cancel_open_items` would cancel, earliest kickoff first."""
    ids = {name: value for name, value in vars(scope).items() if value is not None}
    items = await fetch_items(session, OpenItem, _build_list_statement(*ids), {**ids, "now": now})
    return sorted(items, key=lambda item: item.kickoff)


async def lock_coach_for_cancellation(session: AsyncSession, coach_id: UUID) -> Coach:
    """Lock `coach_id` in a transaction that changes the items shared with any other coach.

    Such transactions run one at a time: two would lock their shared rows in opposite orders.
    """
    await acquire_advisory_lock(session, "cancel_open_items")
    return await lock_coach(session, coach_id)


async def cancel_open_items(session: AsyncSession, scope: ItemScope[UUID], now: datetime) -> None:
    """Cancel the items in `scope` and notify the other coaches. `scope.coach_id` is locked."""
    announcements = select(Announcement).where(build_open_announcement_filter(scope))
    for announcement in await session.scalars(announcements, {"now": now}):
        await cancel_announcement(session, announcement, now)
    interests = select(Interest).join(Announcement).where(build_pending_interest_filter(scope))
    for interest in await session.scalars(interests, {"now": now}):
        await close_interest(session, interest, scope.coach_id, now)
    challenges = select(Challenge).where(build_pending_challenge_filter(scope))
    for challenge in await session.scalars(challenges, {"now": now}):
        await close_challenge(session, challenge, scope.coach_id, now)
    for match in await lock_matches(session, _build_match_filter(scope)):
        await cancel_match(session, match, scope.coach_id, now)


@cache
def _build_list_statement(*id_names: str) -> Executable:
    """Build the statement for a scope whose fields `id_names` are set, as bind parameters."""
    scope = ItemScope(**{name: bindparam(name, type_=Uuid()) for name in id_names})
    own, other = aliased(Team, name="own"), aliased(Team, name="other")

    def build_team_join(*team_ids: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
        is_pair = own.id.in_(team_ids) & other.id.in_(team_ids) & (other.id != own.id)
        return is_pair & (own.coach_id == scope.coach_id)

    return union_all(
        _select_items(OpenItemKind.ANNOUNCEMENT, Announcement.id, Announcement, own.name, null())
        .join_from(Announcement, own)
        .where(build_open_announcement_filter(scope)),
        _select_items(OpenItemKind.INTEREST, Interest.id, Announcement, own.name, other.club)
        .where(build_pending_interest_filter(scope), Announcement.id == Interest.announcement_id)
        .where(build_team_join(Interest.team_id, Announcement.team_id)),
        _select_items(OpenItemKind.CHALLENGE, Challenge.id, Challenge, own.name, other.club)
        .where(build_pending_challenge_filter(scope))
        .where(build_team_join(Challenge.from_team_id, Challenge.to_team_id)),
        _select_items(OpenItemKind.MATCH, Match.id, Match, OWN_TEAM.name, OPPONENT_TEAM.club)
        .select_from(MATCH_WITH_TEAMS)
        .where(_build_match_filter(scope), OWN_TEAM.coach_id == scope.coach_id),
    )


def _select_items(
    kind: OpenItemKind,
    item_id: NamedColumn,
    schedule: type[ScheduleColumns],
    own_team_name: NamedColumn,
    opponent_club: NamedColumn,
) -> Select[str]:
    return select_json(
        literal(kind.value).label("kind"),
        item_id,
        *list_schema_columns(schedule, Schedule),
        own_team_name.label("own_team_name"),
        opponent_club.label("opponent_club"),
    )


def _build_match_filter(scope: ItemScope[IdExpression]) -> ColumnElement[bool]:
    condition = (Match.state == MatchState.SCHEDULED) & build_coach_filter(scope.coach_id)
    if scope.team_id is not None:
        condition &= build_team_filter(scope.team_id)
    if scope.other_coach_id is not None:
        condition &= build_coach_filter(scope.other_coach_id)
    return condition
