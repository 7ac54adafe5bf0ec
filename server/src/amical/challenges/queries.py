"""Challenges as one of their two coaches sees them."""

import json
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, func, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from amical.announcements.cards import VIEWER_ID
from amical.announcements.scope import build_ownership_filter
from amical.challenges.models import IS_PENDING_CHALLENGE, Challenge
from amical.challenges.schemas import (
    ChallengeCard,
    ChallengeDetail,
    ChallengeDirection,
    ChallengeFields,
)
from amical.coaches.models import Coach
from amical.coaches.schemas import CoachSummary
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.columns import fetch_items, list_schema_columns, nest_schema_columns, select_json
from amical.core.errors import NotFoundError
from amical.core.pagination import CURSOR, EARLIEST_INSTANT, Page, PageRequest
from amical.matches.pairing import build_warnings_column
from amical.matches.recent_form import build_recent_form_column
from amical.places.distance import build_distance_expression
from amical.teams.models import Team
from amical.teams.schemas import TeamSummary

_OWN_TEAM = aliased(Team, name="own_team")
_OPPONENT_TEAM = aliased(Team, name="opponent_team")
_IS_SENT = build_ownership_filter(Challenge.from_team_id, VIEWER_ID)
_IS_RECEIVED = build_ownership_filter(Challenge.to_team_id, VIEWER_ID)
_OWN_TEAM_ID = case((_IS_SENT, Challenge.from_team_id), else_=Challenge.to_team_id)
_OPPONENT_TEAM_ID = case((_IS_SENT, Challenge.to_team_id), else_=Challenge.from_team_id)
_DIRECTION = case(
    (_IS_SENT, ChallengeDirection.SENT.value), else_=ChallengeDirection.RECEIVED.value
)
# Neither the match that a challenge created nor the one that it replaces is a conflict.
_WARNINGS = build_warnings_column(
    _OWN_TEAM,
    _OPPONENT_TEAM.category,
    Challenge.kickoff,
    func.coalesce(Challenge.match_id, Challenge.replaced_match_id),
)

_SELECT_CARDS = (
    select_json(
        *list_schema_columns(Challenge, ChallengeFields),
        _DIRECTION.label("direction"),
        nest_schema_columns("own_team", _OWN_TEAM, TeamSummary),
        nest_schema_columns("opponent_team", _OPPONENT_TEAM, TeamSummary),
        _WARNINGS.label("warnings"),
    )
    .join_from(Challenge, _OWN_TEAM, _OWN_TEAM.id == _OWN_TEAM_ID)
    .join(_OPPONENT_TEAM, _OPPONENT_TEAM.id == _OPPONENT_TEAM_ID)
    .join(Coach, Coach.id == _OPPONENT_TEAM.coach_id)
    .where(_IS_SENT | _IS_RECEIVED, build_visible_coach_filter(VIEWER_ID))
)

_SELECT_PENDING = (
    _SELECT_CARDS.where(
        IS_PENDING_CHALLENGE,
        tuple_(Challenge.kickoff, Challenge.id) > CURSOR,
    )
    .order_by(Challenge.kickoff, Challenge.id)
    .limit(bindparam("row_limit"))
)
_SELECT_PENDING_BY_DIRECTION = {
    None: _SELECT_PENDING,
    ChallengeDirection.RECEIVED: _SELECT_PENDING.where(_IS_RECEIVED),
    ChallengeDirection.SENT: _SELECT_PENDING.where(_IS_SENT),
}

_SELECT_DETAIL = _SELECT_CARDS.add_columns(
    Challenge,
    nest_schema_columns("opponent_coach", Coach, CoachSummary),
    build_recent_form_column(_OPPONENT_TEAM.id).label("opponent_recent_form"),
    build_distance_expression(
        _OWN_TEAM.ground_lat, _OWN_TEAM.ground_lng, Challenge.lat, Challenge.lng
    ).label("distance_km"),
).where(Challenge.id == bindparam("challenge_id"))


async def list_challenges(
    session: AsyncSession,
    viewer_id: UUID,
    direction: ChallengeDirection | None,
    paging: PageRequest,
    now: datetime,
) -> Page[ChallengeCard]:
    """Return the pending challenges of `viewer_id`, soonest first."""
    parameters = {"viewer_id": viewer_id, "now": now, **paging.build_parameters(EARLIEST_INSTANT)}
    statement = _SELECT_PENDING_BY_DIRECTION[direction]
    cards = await fetch_items(session, ChallengeCard, statement, parameters)
    return paging.build_page(cards, lambda card: (card.kickoff, card.id))


async def get_challenge_detail(
    session: AsyncSession, viewer_id: UUID, challenge_id: UUID, now: datetime
) -> ChallengeDetail:
    parameters = {"challenge_id": challenge_id, "viewer_id": viewer_id}
    row = (await session.execute(_SELECT_DETAIL, parameters)).first()
    if row is None:
        raise NotFoundError(f"Challenge {challenge_id} not found")
    challenge: Challenge = row.Challenge
    return ChallengeDetail.model_validate(
        {
            **json.loads(row.item),
            **row._asdict(),
            "status": challenge.get_status(now),
            "replaced_schedule": challenge.replaced_match,
        }
    )
