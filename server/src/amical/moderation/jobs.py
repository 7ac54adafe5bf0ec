from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from amical.core.context import AppContext
from amical.core.localization import Language
from amical.mail.rendering import render_mail
from amical.moderation.models import AbuseReport
from amical.moderation.report_text import describe_report, quote_reported_content
from amical.moderation.reports import SEND_ABUSE_REPORT_MAIL_JOB
from amical.outbox.service import CronJob, JobHandler

REPORT_RETENTION = timedelta(days=365)


async def send_abuse_report_mail(context: AppContext, report_id: UUID) -> None:
    async with context.database.begin_read() as session:
        report = await session.get(AbuseReport, report_id)
        if report is None:
            return
        quoted_lines = await quote_reported_content(session, report)

    mail = render_mail(
        to=context.settings.operator_email,
        language=Language.EN,
        subject=f"Abuse report: {report.subject_type}, {report.reason}",
        paragraphs=[describe_report(report), *quoted_lines],
        footnote=f"To suspend the reported coach: amical suspend {report.reported_coach_id}",
    )
    await context.mail_sender.send(mail)


async def prune_abuse_reports(context: AppContext) -> None:
    cutoff = context.clock.now() - REPORT_RETENTION
    async with context.database.begin_transaction() as session:
        await session.execute(delete(AbuseReport).where(AbuseReport.created_at <= cutoff))


JOB_HANDLERS: dict[str, JobHandler] = {SEND_ABUSE_REPORT_MAIL_JOB: send_abuse_report_mail}
CRON_JOBS: list[CronJob] = [prune_abuse_reports]
