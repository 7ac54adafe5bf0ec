from datetime import timedelta

from sqlalchemy import delete

from amical.core.context import AppContext
from amical.notifications import service
from amical.notifications.mails import send_notification_mail
from amical.notifications.models import Notification
from amical.notifications.push import send_push, send_push_batch
from amical.outbox.service import CronJob, JobHandler

NOTIFICATION_RETENTION = timedelta(days=60)


async def prune_notifications(context: AppContext) -> None:
    cutoff = context.clock.now() - NOTIFICATION_RETENTION
    async with context.database.begin_transaction() as session:
        await session.execute(delete(Notification).where(Notification.created_at <= cutoff))


JOB_HANDLERS: dict[str, JobHandler] = {
    service.SEND_PUSH_JOB: send_push,
    service.SEND_PUSH_BATCH_JOB: send_push_batch,
    service.SEND_NOTIFICATION_MAIL_JOB: send_notification_mail,
}
CRON_JOBS: list[CronJob] = [prune_notifications]
