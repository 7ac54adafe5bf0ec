from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.models import Announcement
from amical.challenges.errors import MatchNotReplaceableError
from amical.challenges.models import Challenge
from amical.core.errors import NotFoundError
from amical.matches.access import build_team_filter, lock_matches
from amical.matches.models import Match, MatchState
from amical.matches.notifications import publish_match_update
from amical.teams.models import Team


async def lock_replaced_match(
    session: AsyncSession, match_id: UUID | None, team: Team, opponent: Team
) -> Match | None:
    """Lock the match `match_id`, if any, which must be scheduled between the two teams."""
    if match_id is None:
        return None
    matches = await lock_matches(
        session, Match.id == match_id, build_team_filter(team.id), build_team_filter(opponent.id)
    )
    if not matches:
        raise NotFoundError(f"Match {match_id} of teams {team.id} and {opponent.id} not found")
    match = matches[0]
    if match.state is not MatchState.SCHEDULED:
        raise MatchNotReplaceableError(f"Match {match_id} is {match.state}, expected scheduled")
    return match


async def replace_match(session: AsyncSession, replaced_match: Match, match: Match) -> None:
    """Cancel the locked `replaced_match`, and link its announcement or challenge to `match`."""
    replaced_match.state = MatchState.CANCELLED
    await publish_match_update(session, replaced_match)
    for model in (Announcement, Challenge):
        await session.execute(
            update(model).filter_by(match_id=replaced_match.id).values(match_id=match.id)
        )
