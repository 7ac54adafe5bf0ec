"""The parts of every statement that selects `AnnouncementCard` rows."""

from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Label,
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
from amical.core.columns import list_schema_columns, nest_schema_columns, select_json
from amical.places.distance import build_distance_expression
from amical.teams.models import Team
from amical.teams.schemas import TeamSummary

VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id")

_SELECT_VIEWER_TEAMS = select(
    Team.sport, Team.category, Team.level, Team.ground_lat, Team.ground_lng
).where(Team.coach_id == VIEWER_ID, ~Team.archived)
FIRST_TEAM = aliased(
    Team, _SELECT_VIEWER_TEAMS.order_by(Team.created_at, Team.id).limit(1).subquery("first_team")
)
SELECTED_TEAM = aliased(
    Team, _SELECT_VIEWER_TEAMS.where(Team.id == bindparam("team_id")).subquery("selected_team")
)


def build_distance_column(team: type[Team]) -> Label[float]:
    """Select the distance from the ground of `team` to the announced place."""
    return build_distance_expression(
        team.ground_lat, team.ground_lng, Announcement.lat, Announcement.lng
    ).label("distance_km")


def select_card_columns(viewer_team: type[Team], distance_km: ColumnElement[float]) -> Select[str]:
    """Select the columns of a card. The caller joins `Announcement`, `Team` and `viewer_team`."""
    is_pending_interest = and_(
        Interest.announcement_id == Announcement.id, Interest.status == InterestStatus.PENDING
    )
    interest_count = select(func.count(Interest.coach_id.distinct())).where(is_pending_interest)
    is_same_level = and_(
        Team.coach_id != VIEWER_ID,
        Team.sport == viewer_team.sport,
        Team.category == viewer_team.category,
        Team.level == viewer_team.level,
    )
    return select_json(
        *list_schema_columns(Announcement, AnnouncementFields),
        nest_schema_columns("team", Team, TeamSummary),
        distance_km,
        is_same_level.is_(True).label("is_same_level"),
        interest_count.label("interest_count"),
        (Team.coach_id == VIEWER_ID).label("is_own"),
        exists().where(is_pending_interest, Interest.coach_id == VIEWER_ID).label("is_answered"),
    )


SELECT_CARDS = (
    select_card_columns(FIRST_TEAM, build_distance_column(FIRST_TEAM))
    .join_from(Announcement, Team)
    .outerjoin(FIRST_TEAM, true())
)
