"""The parts of every statement that selects `AnnouncementCard` rows."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    Select,
    and_,
    bindparam,
    exists,
    func,
    select,
    true,
)
from sqlalchemy.orm import aliased

from amical.announcements.models import Announcement, Interest, InterestStatus
from amical.announcements.schemas import AnnouncementFields
from amical.core.columns import bundle_schema_columns, list_schema_columns
from amical.places.distance import build_distance_expression
from amical.teams.models import Team
from amical.teams.schemas import TeamSummary

VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id")

_SELECT_VIEWER_TEAMS = select(Team).where(Team.coach_id == VIEWER_ID, ~Team.archived)
FIRST_TEAM = aliased(
    Team, _SELECT_VIEWER_TEAMS.order_by(Team.created_at, Team.id).limit(1).subquery("first_team")
)
SELECTED_TEAM = aliased(
    Team, _SELECT_VIEWER_TEAMS.where(Team.id == bindparam("team_id")).subquery("selected_team")
)


def select_card_columns(
    announcement: type[Announcement], viewer_team: type[Team]
) -> Select[*tuple[Any, ...]]:
    """Select the columns of a card. The caller joins `announcement`, `Team` and `viewer_team`."""
    is_pending_interest = and_(
        Interest.announcement_id == announcement.id, Interest.status == InterestStatus.PENDING
    )
    interest_count = select(func.count(Interest.coach_id.distinct())).where(is_pending_interest)
    distance_km = build_distance_expression(
        viewer_team.ground_lat, viewer_team.ground_lng, announcement.lat, announcement.lng
    )
    is_same_level = and_(
        Team.coach_id != VIEWER_ID,
        Team.sport == viewer_team.sport,
        Team.category == viewer_team.category,
        Team.level == viewer_team.level,
    )
    return select(
        *list_schema_columns(announcement, AnnouncementFields),
        bundle_schema_columns("team", Team, TeamSummary),
        distance_km.label("distance_km"),
        is_same_level.is_(True).label("is_same_level"),
        interest_count.label("interest_count"),
        (Team.coach_id == VIEWER_ID).label("is_own"),
        exists().where(is_pending_interest, Interest.coach_id == VIEWER_ID).label("is_answered"),
    )


SELECT_CARDS = (
    select_card_columns(Announcement, FIRST_TEAM)
    .join_from(Announcement, Team)
    .outerjoin(FIRST_TEAM, true())
)
