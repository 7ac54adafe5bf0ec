"""The list of open announcements: one statement per request, whatever the filters."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Select, UnaryExpression, bindparam, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from amical.announcements.cards import (
    FIRST_TEAM,
    SELECTED_TEAM,
    VIEWER_ID,
    build_distance_column,
    select_card_columns,
)
from amical.announcements.models import IS_OPEN_ANNOUNCEMENT, Announcement
from amical.announcements.schemas import AnnouncementCard
from amical.coaches.models import Coach
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.columns import fetch_items
from amical.core.pagination import CURSOR, EARLIEST_INSTANT, LATEST_INSTANT, Page, PageRequest
from amical.matches.schedule import MAX_DAYS_AHEAD
from amical.places.distance import build_bounding_box_filter
from amical.teams.models import Team

# Older announcements have all expired, so a scan by creation time stops there.
MAX_OPEN_AGE = timedelta(days=MAX_DAYS_AHEAD + 2)


class AnnouncementSort(StrEnum):
    RECENT = auto()
    SOONEST = auto()


@dataclass(frozen=True, kw_only=True)
class FeedQuery:
    sort: AnnouncementSort
    team_id: UUID | None
    radius_km: int | None
    date_from: date | None
    date_to: date | None
    exclude_own: bool


async def list_feed(
    session: AsyncSession, viewer_id: UUID, query: FeedQuery, paging: PageRequest, now: datetime
) -> Page[AnnouncementCard]:
    is_recent_first = query.sort is AnnouncementSort.RECENT
    cards = await fetch_items(
        session,
        AnnouncementCard,
        _build_feed_statement(query.sort, query.team_id is not None, query.radius_km is not None),
        {
            **paging.build_parameters(LATEST_INSTANT if is_recent_first else EARLIEST_INSTANT),
            "viewer_id": viewer_id,
            "now": now,
            "created_after": now - MAX_OPEN_AGE,
            "team_id": query.team_id,
            "radius_km": query.radius_km,
            "date_from": query.date_from or date.min,
            "date_to": query.date_to or date.max,
            "excluded_coach_id": viewer_id if query.exclude_own else None,
        },
    )
    return paging.build_page(
        cards, lambda card: (card.created_at if is_recent_first else card.kickoff, card.id)
    )


@cache
def _build_feed_statement(sort: AnnouncementSort, has_team: bool, has_radius: bool) -> Executable:
    """Build the statement for one combination of filters, so that each gets its own plan.

    The candidates are sorted in a subquery of their own, so that the joins and the card columns
    run only until the page is full.
    """
    viewer = aliased(Coach, name="viewer")
    viewer_team = SELECTED_TEAM if has_team else FIRST_TEAM
    statement = _select_candidates(sort).add_columns(build_distance_column(viewer_team))
    if has_team:
        statement = statement.where(
            Announcement.sport == viewer_team.sport, Announcement.category == viewer_team.category
        )
    if has_radius:
        points = Announcement.lat, Announcement.lng, viewer_team.ground_lat, viewer_team.ground_lng
        statement = statement.where(build_bounding_box_filter(*points, bindparam("radius_km")))
    candidates = statement.correlate(viewer_team).subquery("candidates")
    page = (
        select(candidates.c.id, candidates.c.distance_km)
        .join(Coach, Coach.id == candidates.c.coach_id)
        .where(build_visible_coach_filter(VIEWER_ID))
        .where(candidates.c.distance_km <= bindparam("radius_km") if has_radius else true())
        .order_by(*_list_sort_columns(aliased(Announcement, candidates), sort))
        .limit(bindparam("row_limit"))
        .lateral("page")
    )
    return (
        select_card_columns(viewer_team, page.c.distance_km)
        .select_from(viewer)
        .outerjoin(viewer_team, true())
        .join(page, true())
        .join(Announcement, Announcement.id == page.c.id)
        .join(Team, Team.id == Announcement.team_id)
        .where(viewer.id == VIEWER_ID)
        .order_by(*_list_sort_columns(Announcement, sort))
    )


def _select_candidates(sort: AnnouncementSort) -> Select[UUID, UUID, datetime, datetime]:
    """Select the open announcements after the cursor, from the columns of the feed indexes."""
    statement = (
        select(
            Announcement.id, Announcement.coach_id, Announcement.kickoff, Announcement.created_at
        )
        .where(
            IS_OPEN_ANNOUNCEMENT,
            Announcement.date.between(bindparam("date_from"), bindparam("date_to")),
            Announcement.coach_id.is_distinct_from(bindparam("excluded_coach_id")),
        )
        .order_by(*_list_sort_columns(Announcement, sort))
    )
    if sort is AnnouncementSort.SOONEST:
        return statement.where(tuple_(Announcement.kickoff, Announcement.id) > CURSOR)
    return statement.where(
        tuple_(Announcement.created_at, Announcement.id) < CURSOR,
        Announcement.created_at > bindparam("created_after"),
    )


def _list_sort_columns(
    announcement: type[Announcement], sort: AnnouncementSort
) -> tuple[UnaryExpression[datetime], UnaryExpression[UUID]]:
    if sort is AnnouncementSort.SOONEST:
        return announcement.kickoff.asc(), announcement.id.asc()
    return announcement.created_at.desc(), announcement.id.desc()
