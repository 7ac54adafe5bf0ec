"""The best teams to challenge for an open announcement."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Double, any_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.models import Announcement, AnnouncementStatus, Interest
from amical.announcements.service import get_own_announcement
from amical.challenges.models import Challenge, ChallengeStatus
from amical.challenges.ranking import OpponentFit, compute_ranking_cost, list_reasons
from amical.challenges.schemas import OpponentCandidate, SuggestedOpponent
from amical.coaches.models import Coach
from amical.coaches.schemas import CoachSummary
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.columns import fetch_items, nest_schema_columns, select_json
from amical.core.pagination import Page, build_constant_limit
from amical.matches.models import Match, MatchState, MatchTeam
from amical.matches.recent_form import build_recent_form_column
from amical.places.distance import build_bounding_box_filter, build_distance_expression
from amical.teams.models import Level, Team, Weekday
from amical.teams.schemas import PublicTeam

SUGGESTION_COUNT = 5
CANDIDATE_COUNT = 30
MAX_DISTANCE_KM = 100
MAX_LEVEL_GAP = 1

_POINTS = (
    Team.ground_lat,
    Team.ground_lng,
    bindparam("lat", type_=Double[float]()),
    bindparam("lng", type_=Double[float]()),
)
# Sorted in a subquery, so that the other conditions are checked only until enough teams meet them.
_NEAREST_TEAMS = (
    select(Team.id, build_distance_expression(*_POINTS).label("distance_km"))
    .where(
        Team.sport == bindparam("sport"),
        Team.category == bindparam("category"),
        build_bounding_box_filter(*_POINTS, MAX_DISTANCE_KM),
    )
    .order_by("distance_km")
    .subquery("nearest_teams")
)
_HAS_MATCH_THAT_DAY = exists().where(
    MatchTeam.team_id == Team.id,
    # This bound only shortens the index scan. The local date decides.
    MatchTeam.kickoff > bindparam("kickoff_after"),
    Match.id == MatchTeam.match_id,
    Match.date == bindparam("date"),
    Match.state != MatchState.CANCELLED,
)
_HAS_ANSWERED = exists().where(
    Interest.announcement_id == bindparam("announcement_id"), Interest.team_id == Team.id
)
_IS_CHALLENGED_THAT_DAY = exists().where(
    Challenge.from_team_id == bindparam("team_id"),
    Challenge.to_team_id == Team.id,
    Challenge.date == bindparam("date"),
    Challenge.status != ChallengeStatus.CANCELLED,
)

_SELECT_CANDIDATES = (
    select_json(
        nest_schema_columns("team", Team, PublicTeam),
        nest_schema_columns("coach", Coach, CoachSummary),
        _NEAREST_TEAMS.c.distance_km,
        build_recent_form_column(Team.id).label("recent_form"),
    )
    .join_from(_NEAREST_TEAMS, Team, Team.id == _NEAREST_TEAMS.c.id)
    .join(Coach, Coach.id == Team.coach_id)
    .where(
        _NEAREST_TEAMS.c.distance_km <= MAX_DISTANCE_KM,
        Team.level == any_(bindparam("levels", type_=ARRAY(Team.level.type))),
        ~Team.archived,
        Team.coach_id != bindparam("coach_id"),
        build_visible_coach_filter(bindparam("coach_id")),
        ~_HAS_MATCH_THAT_DAY,
        ~_HAS_ANSWERED,
        ~_IS_CHALLENGED_THAT_DAY,
    )
    .order_by(_NEAREST_TEAMS.c.distance_km)
    .limit(build_constant_limit(CANDIDATE_COUNT))
)


async def list_suggested_opponents(
    session: AsyncSession, coach_id: UUID, announcement_id: UUID, now: datetime
) -> Page[SuggestedOpponent]:
    announcement = await get_own_announcement(session, coach_id, announcement_id)
    if announcement.get_status(now) is not AnnouncementStatus.OPEN:
        return Page(items=[])
    parameters = _build_parameters(announcement)
    candidates = await fetch_items(session, OpponentCandidate, _SELECT_CANDIDATES, parameters)
    candidates.sort(key=lambda item: compute_ranking_cost(_compute_fit(announcement, item)))
    return Page(
        items=[
            SuggestedOpponent(**dict(item), reasons=list_reasons(_compute_fit(announcement, item)))
            for item in candidates[:SUGGESTION_COUNT]
        ]
    )


def _build_parameters(announcement: Announcement) -> dict[str, object]:
    own_level = announcement.team.level
    return {
        "announcement_id": announcement.id,
        "team_id": announcement.team_id,
        "coach_id": announcement.coach_id,
        "sport": announcement.sport,
        "category": announcement.category,
        "levels": [
            level for level in Level if _compute_level_gap(own_level, level) <= MAX_LEVEL_GAP
        ],
        "lat": announcement.lat,
        "lng": announcement.lng,
        "date": announcement.date,
        "kickoff_after": announcement.kickoff - timedelta(days=2),
    }


def _compute_fit(announcement: Announcement, candidate: OpponentCandidate) -> OpponentFit:
    team = candidate.team
    return OpponentFit(
        distance_km=candidate.distance_km,
        level_gap=_compute_level_gap(announcement.team.level, team.level),
        prefers_day=list(Weekday)[announcement.date.weekday()] in team.pref_days,
    )


def _compute_level_gap(level: Level, other_level: Level) -> int:
    levels = list(Level)
    return abs(levels.index(level) - levels.index(other_level))
