"""An announcement as its poster or another coach sees it."""

import json
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager

from amical.announcements.cards import SELECT_CARDS, VIEWER_ID, build_distance_column
from amical.announcements.models import Announcement, AnnouncementStatus, Interest, InterestStatus
from amical.announcements.schemas import (
    AnnouncementDetail,
    EligibleTeam,
    InterestSummary,
    ReceivedInterest,
)
from amical.announcements.venues import get_match_venue
from amical.coaches.models import Coach
from amical.coaches.schemas import CoachSummary
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.columns import nest_schema_columns
from amical.core.errors import NotFoundError
from amical.core.settings import Settings
from amical.matches.models import MatchTeam
from amical.matches.pairing import build_warnings_column
from amical.matches.recent_form import build_recent_form_column
from amical.teams.models import Team

SHARE_PATH = "/a/{id}"

_IS_REQUESTED = Announcement.id == bindparam("announcement_id")
_COACH = nest_schema_columns("coach", Coach, CoachSummary)
_RECENT_FORM = build_recent_form_column(Team.id).label("recent_form")
_GROUND_DISTANCE = build_distance_column(Team)
_MATCH_ID = (
    select(MatchTeam.match_id)
    .where(MatchTeam.match_id == Announcement.match_id, MatchTeam.coach_id == VIEWER_ID)
    .label("match_id")
)

_SELECT_DETAIL = (
    SELECT_CARDS.add_columns(Announcement, _COACH, _RECENT_FORM, _MATCH_ID)
    .join(Coach, Coach.id == Announcement.coach_id)
    .where(_IS_REQUESTED, build_visible_coach_filter(VIEWER_ID))
)

_POSTING_TEAM = aliased(Team, name="posting_team")
_SELECT_RECEIVED_INTERESTS = (
    select(
        Interest,
        _COACH,
        _RECENT_FORM,
        _GROUND_DISTANCE,
        build_warnings_column(
            _POSTING_TEAM, Team.category, Announcement.kickoff, Announcement.match_id
        ).label("warnings"),
    )
    .join(Interest.team)
    .join(Interest.announcement)
    .join(_POSTING_TEAM, _POSTING_TEAM.id == Announcement.team_id)
    .join(Coach, Coach.id == Interest.coach_id)
    .options(contains_eager(Interest.team), contains_eager(Interest.announcement))
    .where(
        _IS_REQUESTED,
        Interest.status != InterestStatus.CANCELLED,
        build_visible_coach_filter(VIEWER_ID),
    )
    .order_by(Interest.status == InterestStatus.DECLINED, Interest.created_at, Interest.id)
)

_SELECT_ELIGIBLE_TEAMS = (
    select(
        Team,
        Interest,
        _GROUND_DISTANCE,
        build_warnings_column(
            Team, Announcement.category, Announcement.kickoff, Announcement.match_id
        ),
    )
    .join_from(Team, Announcement, and_(_IS_REQUESTED, Announcement.sport == Team.sport))
    .outerjoin(
        Interest, and_(Interest.announcement_id == Announcement.id, Interest.team_id == Team.id)
    )
    .options(contains_eager(Interest.team), contains_eager(Interest.announcement))
    .where(Team.coach_id == VIEWER_ID, ~Team.archived)
    .order_by(Team.category != Announcement.category, Team.created_at, Team.id)
)


async def get_announcement_detail(
    session: AsyncSession, settings: Settings, viewer_id: UUID, announcement_id: UUID, now: datetime
) -> AnnouncementDetail:
    parameters = {"announcement_id": announcement_id, "viewer_id": viewer_id}
    row = (await session.execute(_SELECT_DETAIL, parameters)).first()
    if row is None:
        raise NotFoundError(f"Announcement {announcement_id} not found")
    announcement: Announcement = row.Announcement
    detail = AnnouncementDetail.model_validate(
        {
            **json.loads(row.item),
            **row._asdict(),
            "status": announcement.get_status(now),
            "share_url": settings.build_public_url(SHARE_PATH.format(id=announcement_id)),
        }
    )
    if detail.is_own:
        detail.interests = await _list_received_interests(session, announcement, now)
    else:
        detail.eligible_teams = await _list_eligible_teams(session, viewer_id, announcement, now)
    return detail


async def _list_received_interests(
    session: AsyncSession, announcement: Announcement, now: datetime
) -> list[ReceivedInterest]:
    parameters = {"announcement_id": announcement.id, "viewer_id": announcement.coach_id}
    result = await session.execute(_SELECT_RECEIVED_INTERESTS, parameters)
    return [
        ReceivedInterest(
            **dict(_summarize_interest(interest, now)),
            team=interest.team,
            coach=coach,
            recent_form=recent_form,
            distance_km=distance_km,
            venue=get_match_venue(announcement, interest.team),
            warnings=warnings,
        )
        for interest, coach, recent_form, distance_km, warnings in result
    ]


async def _list_eligible_teams(
    session: AsyncSession, viewer_id: UUID, announcement: Announcement, now: datetime
) -> list[EligibleTeam]:
    parameters = {"announcement_id": announcement.id, "viewer_id": viewer_id}
    result = await session.execute(_SELECT_ELIGIBLE_TEAMS, parameters)
    is_open = announcement.get_status(now) is AnnouncementStatus.OPEN
    return [
        EligibleTeam(
            team=team,
            distance_km=distance_km,
            venue=get_match_venue(announcement, team),
            warnings=warnings,
            interest=_summarize_interest(interest, now) if interest else None,
            can_show_interest=is_open
            and (interest is None or interest.status is InterestStatus.CANCELLED),
        )
        for team, interest, distance_km, warnings in result
    ]


def _summarize_interest(interest: Interest, now: datetime) -> InterestSummary:
    summary = InterestSummary.model_validate(interest)
    summary.status = interest.get_status(now)
    return summary
