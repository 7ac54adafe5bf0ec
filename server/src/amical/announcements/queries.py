"""The open announcements and pending interests on a coach's profile, soonest first."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from amical.announcements.cards import SELECT_CARDS, VIEWER_ID
from amical.announcements.models import IS_OPEN_ANNOUNCEMENT, Announcement, Interest, InterestStatus
from amical.announcements.schemas import (
    AnnouncementCard,
    AnnouncementFields,
    InterestSummary,
    SentInterest,
)
from amical.coaches.models import Coach
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.columns import (
    build_json_object,
    fetch_items,
    list_schema_columns,
    nest_schema_columns,
    select_json,
)
from amical.core.pagination import CURSOR, EARLIEST_INSTANT, Page, PageRequest
from amical.teams.models import Team
from amical.teams.schemas import TeamSummary

_POSTING_TEAM = aliased(Team, name="posting_team")

_SELECT_OWN_ANNOUNCEMENTS = (
    SELECT_CARDS.where(
        Announcement.coach_id == VIEWER_ID,
        IS_OPEN_ANNOUNCEMENT,
        tuple_(Announcement.kickoff, Announcement.id) > CURSOR,
    )
    .order_by(Announcement.kickoff, Announcement.id)
    .limit(bindparam("row_limit"))
)

_SELECT_OWN_INTERESTS = (
    select_json(
        *list_schema_columns(Interest, InterestSummary),
        nest_schema_columns("team", Team, TeamSummary),
        build_json_object(
            *list_schema_columns(Announcement, AnnouncementFields),
            nest_schema_columns("team", _POSTING_TEAM, TeamSummary),
        ).label("announcement"),
    )
    .join(Interest.team)
    .join(Interest.announcement)
    .join(_POSTING_TEAM, _POSTING_TEAM.id == Announcement.team_id)
    .join(Coach, Coach.id == Announcement.coach_id)
    .where(
        Interest.coach_id == VIEWER_ID,
        Interest.status == InterestStatus.PENDING,
        IS_OPEN_ANNOUNCEMENT,
        build_visible_coach_filter(VIEWER_ID),
        tuple_(Announcement.kickoff, Interest.id) > CURSOR,
    )
    .order_by(Announcement.kickoff, Interest.id)
    .limit(bindparam("row_limit"))
)


async def list_own_announcements(
    session: AsyncSession, coach_id: UUID, paging: PageRequest, now: datetime
) -> Page[AnnouncementCard]:
    parameters = {"viewer_id": coach_id, "now": now, **paging.build_parameters(EARLIEST_INSTANT)}
    cards = await fetch_items(session, AnnouncementCard, _SELECT_OWN_ANNOUNCEMENTS, parameters)
    return paging.build_page(cards, lambda card: (card.kickoff, card.id))


async def list_own_interests(
    session: AsyncSession, coach_id: UUID, paging: PageRequest, now: datetime
) -> Page[SentInterest]:
    parameters = {"viewer_id": coach_id, "now": now, **paging.build_parameters(EARLIEST_INSTANT)}
    interests = await fetch_items(session, SentInterest, _SELECT_OWN_INTERESTS, parameters)
    return paging.build_page(interests, lambda item: (item.announcement.kickoff, item.id))
