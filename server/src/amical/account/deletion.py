"""Account deletion. Foreign keys delete the coach's own rows; this module erases the copies."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from amical.account.errors import WrongPasswordError
from amical.announcements.scope import ItemScope
from amical.auth.errors import InvalidCredentialsError
from amical.auth.schemas import Credentials
from amical.auth.session_tokens import revoke_session_tokens
from amical.auth.sign_in import verify_credentials
from amical.coaches.models import Coach
from amical.core.context import AppContext
from amical.matches.access import build_coach_filter, lock_matches
from amical.matches.models import UNCONFIRMED_STATES, Goal, Match, MatchTeam
from amical.matches.service import cancel_match
from amical.moderation.open_items import cancel_open_items, lock_coach_for_cancellation
from amical.notifications.models import ACTOR_DEPENDENT_KINDS, Notification
from amical.outbox.models import OutboxJob


async def delete_account(context: AppContext, credentials: Credentials, ip_address: str) -> None:
    """Delete the account of `credentials`, within the limits on failed sign-ins."""
    try:
        coach = await verify_credentials(context, credentials, ip_address)
    except InvalidCredentialsError as error:
        raise WrongPasswordError("password is incorrect") from error

    async with context.database.begin_transaction() as session:
        await lock_coach_for_cancellation(session, coach.id)
        await _cancel_unconfirmed_items(session, coach.id, context.clock.now())
        await revoke_session_tokens(session, coach.id)
        # Unlike the first lock, this one also waits for a job that is copying the coach's name.
        await session.execute(select(Coach.id).filter_by(id=coach.id).with_for_update())
        await _erase_from_matches(session, coach.id)
        await _erase_from_notifications(session, coach.id)
        await session.execute(delete(OutboxJob).filter_by(subject_id=coach.id))
        await session.execute(delete(Coach).filter_by(id=coach.id))


async def _cancel_unconfirmed_items(session: AsyncSession, coach_id: UUID, now: datetime) -> None:
    await cancel_open_items(session, ItemScope(coach_id), now)
    is_unconfirmed = Match.state.in_(UNCONFIRMED_STATES)
    for match in await lock_matches(session, build_coach_filter(coach_id), is_unconfirmed):
        await cancel_match(session, match, coach_id, now)


async def _erase_from_matches(session: AsyncSession, coach_id: UUID) -> None:
    own_sides = select(MatchTeam.match_id, MatchTeam.side).filter_by(coach_id=coach_id)
    # Nobody can read a match once both of its coaches are deleted.
    await session.execute(
        delete(Match).where(build_coach_filter(coach_id), Match.teams.any(coach_id=None))
    )
    await session.execute(
        update(Match)
        .where(tuple_(Match.id, Match.cancelled_by_side).in_(own_sides))
        .values(cancellation_reason="")
    )
    await session.execute(
        update(Goal)
        .where(tuple_(Goal.match_id, Goal.side).in_(own_sides))
        .values(player_number=None)
    )
    await session.execute(update(MatchTeam).filter_by(coach_id=coach_id).values(club="", name=""))


async def _erase_from_notifications(session: AsyncSession, coach_id: UUID) -> None:
    is_obsolete = Notification.kind.in_(ACTOR_DEPENDENT_KINDS)
    await session.execute(delete(Notification).filter_by(actor_id=coach_id).where(is_obsolete))
    await session.execute(update(Notification).filter_by(actor_id=coach_id).values(actor_name=None))
