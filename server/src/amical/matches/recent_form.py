"""Correlated subqueries on confirmed matches, for the cards of other features."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from amical.core.database import build_enum_type
from amical.matches.models import MatchTeam, Outcome

RECENT_FORM_LENGTH = 5


def build_recent_form_column(
    team_id: SQLColumnExpression[UUID],
) -> ColumnElement[Sequence[Outcome]]:
    """Select the last outcomes of the team `team_id`, most recent first."""
    outcomes = (
        select(MatchTeam.outcome)
        .where(MatchTeam.team_id == team_id, MatchTeam.outcome.is_not(None))
        .order_by(MatchTeam.kickoff.desc())
        .limit(RECENT_FORM_LENGTH)
        .correlate_except(MatchTeam)
        .scalar_subquery()
    )
    return func.array(outcomes, type_=ARRAY(build_enum_type(Outcome)))


def build_confirmed_match_count_column(coach_id: SQLColumnExpression[UUID]) -> ColumnElement[int]:
    return (
        select(func.count(MatchTeam.outcome))
        .where(MatchTeam.coach_id == coach_id)
        .correlate_except(MatchTeam)
        .scalar_subquery()
    )
