from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.auth.service import NOTIFY_NEW_COACH_JOB
from amical.coaches.models import Coach
from amical.coaches.visibility import IS_ACTIVE_COACH
from amical.core.context import AppContext
from amical.notifications.models import NotificationKind
from amical.notifications.service import fan_out_notification
from amical.outbox.service import JobHandler
from amical.search.alert_matching import notify_alert_owners
from amical.search.models import AlertMatch, SearchAlert
from amical.search.profile_changes import EVALUATE_ALERTS_JOB


async def evaluate_alerts(context: AppContext, coach_id: UUID) -> None:
    async with context.database.begin_transaction() as session:
        coach = await _lock_active_coach(session, coach_id)
        if coach is not None:
            await notify_alert_owners(session, coach, context.clock.now())


async def notify_new_coach(context: AppContext, coach_id: UUID) -> None:
    """Notify the owners of the alerts that `coach_id` matches, then the rest of their region."""
    now = context.clock.now()
    async with context.database.begin_transaction() as session:
        coach = await _lock_active_coach(session, coach_id)
        if coach is None:
            return
        await notify_alert_owners(session, coach, now)
        owns_matched_alert = exists().where(
            SearchAlert.coach_id == Coach.id,
            AlertMatch.alert_id == SearchAlert.id,
            AlertMatch.coach_id == coach_id,
        )
        await fan_out_notification(
            session,
            NotificationKind.COACH_JOINED,
            Coach.notify_new_coach & (Coach.region == coach.region) & ~owns_matched_alert,
            subject_id=coach_id,
            actor_id=coach_id,
            actor_name=coach.full_name,
            now=now,
        )


async def _lock_active_coach(session: AsyncSession, coach_id: UUID) -> Coach | None:
    """Serialize the job with changes to the profile. A deleted or suspended coach gives None."""
    result = await session.scalars(
        select(Coach).where(Coach.id == coach_id, IS_ACTIVE_COACH).with_for_update(key_share=True)
    )
    return result.one_or_none()


JOB_HANDLERS: dict[str, JobHandler] = {
    EVALUATE_ALERTS_JOB: evaluate_alerts,
    NOTIFY_NEW_COACH_JOB: notify_new_coach,
}
