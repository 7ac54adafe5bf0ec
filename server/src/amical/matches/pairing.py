"""Which teams can play each other, and what a coach is warned of before committing."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, null, select
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlalchemy.orm import aliased

from amical.core.database import build_enum_type
from amical.matches.errors import SameCoachError, SportMismatchError
from amical.matches.models import Match, MatchState, MatchTeam
from amical.teams.models import Category, Team

SCHEDULE_CONFLICT_WINDOW = timedelta(hours=3)


class MatchWarning(StrEnum):
    CATEGORY_MISMATCH = auto()
    SCHEDULE_CONFLICT = auto()


def check_pairing(team: Team, opponent: Team, field: str = "teamId") -> None:
    """Reject the request field `field` unless `team` can play `opponent`."""
    if team.coach_id == opponent.coach_id:
        raise SameCoachError(field, f"Teams {team.id} and {opponent.id} have the same coach")
    if team.sport is not opponent.sport:
        raise SportMismatchError(field, f"sport {team.sport} differs from {opponent.sport}")


def build_warnings_column(
    team: type[Team],
    opponent_category: SQLColumnExpression[Category],
    kickoff: SQLColumnExpression[datetime],
    replaced_match_id: SQLColumnExpression[UUID | None],
) -> ColumnElement[Sequence[MatchWarning]]:
    """Select the warnings for the viewer's `team`: `Team` or an alias in the enclosing statement.

    The match `replaced_match_id` is being rescheduled, so it is not a conflict.
    """
    match, match_team = aliased(Match), aliased(MatchTeam)
    has_conflict = (
        select(match.id)
        .join(match_team, match_team.match_id == match.id)
        .where(
            match_team.team_id == team.id,
            match_team.kickoff.between(
                kickoff - SCHEDULE_CONFLICT_WINDOW, kickoff + SCHEDULE_CONFLICT_WINDOW
            ),
            match.state != MatchState.CANCELLED,
            match.id.is_distinct_from(replaced_match_id),
        )
        .correlate_except(match, match_team)
        .exists()
    )
    warnings = [
        case((team.category != opponent_category, MatchWarning.CATEGORY_MISMATCH.value)),
        case((has_conflict, MatchWarning.SCHEDULE_CONFLICT.value)),
    ]
    return func.array_remove(array(warnings), null(), type_=ARRAY(build_enum_type(MatchWarning)))
