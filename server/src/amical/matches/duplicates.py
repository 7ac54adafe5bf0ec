"""Detection of a goal that both coaches may have entered."""

from collections.abc import Iterable

from amical.matches.models import Goal
from amical.matches.schemas import StoredGoal

DUPLICATE_GOAL_WINDOW_MINUTES = 1


def has_duplicate(goal: Goal | StoredGoal, goals: Iterable[Goal | StoredGoal]) -> bool:
    return any(
        other_goal.side is goal.side
        and other_goal.entered_by_side is not goal.entered_by_side
        and abs(other_goal.minute - goal.minute) <= DUPLICATE_GOAL_WINDOW_MINUTES
        for other_goal in goals
    )
