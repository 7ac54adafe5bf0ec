from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.core.context import AppContext
from amical.matches.access import lock_matches
from amical.matches.live import apply_transition
from amical.matches.models import (
    AWAITING_CONFIRMATION_STATES,
    IN_PROGRESS_STATES,
    Match,
    MatchState,
)
from amical.matches.notifications import notify_opponent
from amical.matches.transitions import MAX_MATCH_DURATION, end_clock
from amical.notifications.models import NotificationKind
from amical.outbox.service import CronJob

KICKOFF_REMINDER_LEAD_TIME = timedelta(hours=24)
RESULT_REMINDER_DELAY = timedelta(hours=24)

MatchHandler = Callable[[AsyncSession, Match, datetime], Awaitable[None]]


async def end_overdue_matches(context: AppContext) -> None:
    await _process_matches(
        context,
        _end_match,
        Match.state.in_(IN_PROGRESS_STATES),
        Match.started_at <= context.clock.now() - MAX_MATCH_DURATION,
    )


async def send_kickoff_reminders(context: AppContext) -> None:
    now = context.clock.now()
    await _process_matches(
        context,
        _send_kickoff_reminder,
        Match.state == MatchState.SCHEDULED,
        ~Match.kickoff_reminder_sent,
        Match.kickoff.between(now, now + KICKOFF_REMINDER_LEAD_TIME),
        # The coaches of a match arranged at shorter notice have only just heard of it.
        Match.created_at <= Match.kickoff - KICKOFF_REMINDER_LEAD_TIME,
    )


async def send_result_reminders(context: AppContext) -> None:
    await _process_matches(
        context,
        _send_result_reminder,
        Match.state.in_(AWAITING_CONFIRMATION_STATES),
        ~Match.result_reminder_sent,
        Match.ended_at <= context.clock.now() - RESULT_REMINDER_DELAY,
    )


async def _process_matches(
    context: AppContext, handle_match: MatchHandler, *conditions: ColumnElement[bool]
) -> None:
    """Handle each match that meets `conditions` in its own transaction, to keep locks short."""
    async with context.database.begin_read() as session:
        match_ids = (await session.scalars(select(Match.id).where(*conditions))).all()
    for match_id in match_ids:
        async with context.database.begin_transaction() as session:
            # A coach or another worker may have changed the match since it was selected.
            for match in await lock_matches(session, Match.id == match_id, *conditions):
                await handle_match(session, match, context.clock.now())


async def _end_match(session: AsyncSession, match: Match, now: datetime) -> None:
    await apply_transition(session, match, end_clock, now)


async def _send_kickoff_reminder(session: AsyncSession, match: Match, now: datetime) -> None:
    match.kickoff_reminder_sent = True
    for team in match.teams:
        await notify_opponent(session, NotificationKind.MATCH_REMINDER, match, team, now)


async def _send_result_reminder(session: AsyncSession, match: Match, now: datetime) -> None:
    """Remind the coaches who have not reported a score, or both in a dispute."""
    match.result_reminder_sent = True
    for team in match.teams:
        if match.state is MatchState.DISPUTED or match.get_opponent_team(team).reported_at is None:
            await notify_opponent(session, NotificationKind.RESULT_REMINDER, match, team, now)


CRON_JOBS: list[CronJob] = [end_overdue_matches, send_kickoff_reminders, send_result_reminders]
