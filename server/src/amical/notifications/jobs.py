from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists

from amical.announcements.models import Announcement, AnnouncementStatus
from amical.coaches.models import Coach
from amical.core.context import AppContext
from amical.notifications import service
from amical.notifications.mails import send_notification_mail
from amical.notifications.models import Notification, NotificationKind
from amical.notifications.push import send_push, send_push_batch
from amical.outbox.service import CronJob, JobHandler
from amical.places.coordinates import resolve_commune
from amical.teams.models import Team

NOTIFICATION_RETENTION = timedelta(days=60)


async def notify_new_announcement(context: AppContext, announcement_id: UUID) -> None:
    """Notify the coaches in the region of the announced place, and those who share its sport."""
    now = context.clock.now()
    async with context.database.begin_transaction() as session:
        announcement = await session.get(Announcement, announcement_id)
        if announcement is None or announcement.get_status(now) is not AnnouncementStatus.OPEN:
            return
        team = announcement.team
        region = resolve_commune("place", announcement.lat, announcement.lng).region
        has_team_of_sport = exists().where(
            Team.coach_id == Coach.id, Team.sport == team.sport, ~Team.archived
        )
        recipient_filters = {
            NotificationKind.ANNOUNCEMENT_POSTED: Coach.region == region,
            NotificationKind.ANNOUNCEMENTS_GROUPED: (Coach.region != region) & has_team_of_sport,
        }
        for kind, recipient_filter in recipient_filters.items():
            await service.fan_out_notification(
                session,
                kind,
                Coach.notify_new_match & recipient_filter,
                subject_id=announcement_id,
                actor_id=team.coach_id,
                actor_name=team.full_name,
                now=now,
                local_kickoff=announcement.local_kickoff,
            )


async def prune_notifications(context: AppContext) -> None:
    cutoff = context.clock.now() - NOTIFICATION_RETENTION
    async with context.database.begin_transaction() as session:
        await session.execute(delete(Notification).where(Notification.created_at <= cutoff))


JOB_HANDLERS: dict[str, JobHandler] = {
    service.NOTIFY_NEW_ANNOUNCEMENT_JOB: notify_new_announcement,
    service.SEND_PUSH_JOB: send_push,
    service.SEND_PUSH_BATCH_JOB: send_push_batch,
    service.SEND_NOTIFICATION_MAIL_JOB: send_notification_mail,
}
CRON_JOBS: list[CronJob] = [prune_notifications]
