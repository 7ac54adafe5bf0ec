"""The goals of a match in progress."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.core.errors import InvalidFieldError, NotFoundError
from amical.matches.access import build_coach_filter, lock_own_match
from amical.matches.duplicates import has_duplicate
from amical.matches.errors import GoalLimitError
from amical.matches.models import IN_PROGRESS_STATES, Goal, Match, Side
from amical.matches.notifications import publish_match_update
from amical.matches.schemas import MAX_SCORE, GoalInput
from amical.matches.transitions import build_state_error, compute_minute, read_clock
from amical.teams.models import Player

_SELECT_GOAL_ID = select(Goal.id).where(
    Goal.match_id == bindparam("match_id"), Goal.client_id == bindparam("client_id")
)


async def add_goal(session: AsyncSession, coach_id: UUID, body: GoalInput, now: datetime) -> None:
    """Add a goal. A repeated `body.client_id` changes nothing, whatever the state of the match."""
    match = await lock_own_match(session, coach_id, body.match_id)
    if await session.scalar(_SELECT_GOAL_ID, {"match_id": match.id, "client_id": body.client_id}):
        return
    if match.state not in IN_PROGRESS_STATES:
        raise build_state_error(match.state, f"add the goal with clientId {body.client_id}")
    side = next((team.side for team in match.teams if team.team_id == body.team_id), None)
    if side is None:
        raise InvalidFieldError("teamId", f"Team {body.team_id} does not play in match {match.id}")

    scorer = await _lock_scorer(session, body)
    _change_score(match, side, 1)
    match.goals.add(
        Goal(
            client_id=body.client_id,
            side=side,
            entered_by_side=match.get_own_team(coach_id).side,
            player_id=scorer.id if scorer else None,
            player_number=scorer.number if scorer else None,
            own_goal=body.own_goal,
            minute=body.minute or compute_minute(read_clock(match), now),
            created_at=now,
        )
    )
    await publish_match_update(session, match)


async def delete_goal(
    session: AsyncSession, coach_id: UUID, goal_id: UUID, *, only_if_duplicate: bool
) -> Match:
    """Delete the goal `goal_id`, whichever coach entered it, and return its match."""
    match_id = await session.scalar(
        select(Match.id).join(Goal).where(Goal.id == goal_id, build_coach_filter(coach_id))
    )
    if match_id is None:
        raise NotFoundError(f"Goal {goal_id} not found among the matches of coach {coach_id}")
    match = await lock_own_match(session, coach_id, match_id)
    goal = await session.get_one(Goal, goal_id)
    if goal.deleted:
        return match
    if match.state not in IN_PROGRESS_STATES:
        raise build_state_error(match.state, f"delete goal {goal_id}")
    if only_if_duplicate:
        # The other coach may have just deleted the other copy.
        remaining_goals = await session.scalars(match.goals.select().where(~Goal.deleted))
        if not has_duplicate(goal, remaining_goals):
            return match
    goal.deleted = True
    _change_score(match, goal.side, -1)
    await publish_match_update(session, match)
    return match


async def _lock_scorer(session: AsyncSession, body: GoalInput) -> Player | None:
    """Return the scorer, locked against removal. A player removed since the tap is unknown."""
    if body.player_id is None:
        return None
    if body.own_goal:
        raise InvalidFieldError("playerId", "playerId must be null when ownGoal is true")
    player = await session.get(
        Player, body.player_id, with_for_update={"read": True, "key_share": True}
    )
    if player is not None and player.team_id != body.team_id:
        raise InvalidFieldError("playerId", f"Player {player.id} is not in team {body.team_id}")
    return player


def _change_score(match: Match, side: Side, increment: int) -> None:
    if side is Side.HOME:
        match.home_score += increment
    else:
        match.away_score += increment
    if max(match.home_score, match.away_score) > MAX_SCORE:
        raise GoalLimitError(f"goals is limited to {MAX_SCORE} per team")
