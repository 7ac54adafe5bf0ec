from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, any_, func, select

from amical.core.columns import IdExpression
from amical.teams.models import Team

IdT_co = TypeVar("IdT_co", bound=IdExpression, covariant=True)


@dataclass(frozen=True)
class ItemScope(Generic[IdT_co]):
    """The items of `coach_id`: all, those of `team_id`, or those shared with `other_coach_id`."""

    coach_id: IdT_co
    team_id: IdT_co | None = None
    other_coach_id: IdT_co | None = None

    def build_filter(
        self, own_team_id: SQLColumnExpression[UUID], other_team_id: SQLColumnExpression[UUID]
    ) -> ColumnElement[bool]:
        """Return the condition that an item between the two team columns is in this scope."""
        if self.team_id is not None:
            return own_team_id == self.team_id
        is_own_item = build_ownership_filter(own_team_id, self.coach_id)
        if self.other_coach_id is None:
            return is_own_item
        return and_(is_own_item, build_ownership_filter(other_team_id, self.other_coach_id))


def build_ownership_filter(
    team_id: SQLColumnExpression[UUID], coach_id: IdExpression
) -> ColumnElement[bool]:
    """Return the condition that `team_id` is a team of `coach_id`."""
    team_ids = select(Team.id).where(Team.coach_id == coach_id).scalar_subquery()
    # Unlike IN (subquery), a comparison with an array uses the index inside an OR.
    return team_id == any_(func.array(team_ids))
