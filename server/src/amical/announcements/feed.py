"""The list of open announcements: one statement per request, whatever the filters."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Select, UnaryExpression, bindparam, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from amical.announcements.cards import FIRST_TEAM, SELECTED_TEAM, VIEWER_ID, select_card_columns
from amical.announcements.models import IS_OPEN_ANNOUNCEMENT, Announcement
from amical.announcements.schemas import AnnouncementCard
from amical.coaches.models import Coach
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.pagination import EARLIEST_INSTANT, LATEST_INSTANT, Page, PageRequest
from amical.matches.schedule import MAX_DAYS_AHEAD
from amical.places.distance import build_bounding_box_filter, build_distance_expression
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
    result = await session.execute(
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
        [AnnouncementCard.model_validate(row) for row in result],
        lambda card: (card.created_at if is_recent_first else card.kickoff, card.id),
    )


@cache
def _build_feed_statement(sort: AnnouncementSort, has_team: bool, has_radius: bool) -> Executable:
    """Build the statement for one combination of filters, so that each gets its own plan.

    The page is a lateral subquery: the viewer's team bounds its index scan, and the card columns
    are computed only for the rows that it returns.
    """
    viewer = aliased(Coach, name="viewer")
    viewer_team = SELECTED_TEAM if has_team else FIRST_TEAM
    page = _select_page(sort)
    if has_team:
        page = page.where(
            Announcement.sport == viewer_team.sport, Announcement.category == viewer_team.category
        )
    if has_radius:
        points = Announcement.lat, Announcement.lng, viewer_team.ground_lat, viewer_team.ground_lng
        page = page.where(
            build_bounding_box_filter(*points, bindparam("radius_km")),
            build_distance_expression(*points) <= bindparam("radius_km"),
        )
    announcement = aliased(Announcement, page.lateral("page"))
    return (
        select_card_columns(announcement, viewer_team)
        .select_from(viewer)
        .outerjoin(viewer_team, true())
        .join(announcement, true())
        .join(Team, Team.id == announcement.team_id)
        .where(viewer.id == VIEWER_ID)
        .order_by(*_list_sort_columns(announcement, sort))
    )


def _select_page(sort: AnnouncementSort) -> Select[Announcement]:
    cursor = tuple_(bindparam("cursor_value"), bindparam("cursor_id"))
    statement = (
        select(Announcement)
        .join(Coach, Coach.id == Announcement.coach_id)
        .where(
            IS_OPEN_ANNOUNCEMENT,
            Announcement.date.between(bindparam("date_from"), bindparam("date_to")),
            Announcement.coach_id.is_distinct_from(bindparam("excluded_coach_id")),
            build_visible_coach_filter(VIEWER_ID),
        )
        .order_by(*_list_sort_columns(Announcement, sort))
        .limit(bindparam("row_limit"))
    )
    if sort is AnnouncementSort.SOONEST:
        return statement.where(tuple_(Announcement.kickoff, Announcement.id) > cursor)
    return statement.where(
        tuple_(Announcement.created_at, Announcement.id) < cursor,
        Announcement.created_at > bindparam("created_after"),
    )


def _list_sort_columns(
    announcement: type[Announcement], sort: AnnouncementSort
) -> tuple[UnaryExpression[datetime], UnaryExpression[UUID]]:
    if sort is AnnouncementSort.SOONEST:
        return announcement.kickoff.asc(), announcement.id.asc()
    return announcement.created_at.desc(), announcement.id.desc()
