"""Abuse reports, which coaches send to the operator."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.models import Announcement
from amical.coaches.service import lock_coaches
from amical.core.errors import NotFoundError
from amical.core.rate_limits import RateLimit, consume_rate_limit
from amical.moderation.access import check_other_coach
from amical.moderation.models import AbuseReport, AbuseSubjectType
from amical.moderation.schemas import AbuseReportCreation
from amical.outbox.service import enqueue_job

SEND_ABUSE_REPORT_MAIL_JOB = "send_abuse_report_mail"

REPORTS_PER_DAY = RateLimit("abuse_reports_per_coach_per_day", 10, timedelta(days=1))


async def create_abuse_report(
    session: AsyncSession, reporter_id: UUID, body: AbuseReportCreation, now: datetime
) -> None:
    reported_coach_id = await _get_reported_coach_id(session, body)
    await lock_coaches(session, reporter_id, reported_coach_id)
    await check_other_coach(session, reporter_id, reported_coach_id)
    report_id = await session.scalar(
        insert(AbuseReport)
        .values(
            **body.model_dump(),
            reporter_id=reporter_id,
            reported_coach_id=reported_coach_id,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(AbuseReport.id)
    )
    if report_id is not None:
        await consume_rate_limit(session, REPORTS_PER_DAY, str(reporter_id), now)
        enqueue_job(session, SEND_ABUSE_REPORT_MAIL_JOB, report_id)


async def list_abuse_reports(session: AsyncSession, since: datetime) -> Sequence[AbuseReport]:
    result = await session.scalars(
        select(AbuseReport).where(AbuseReport.created_at >= since).order_by(AbuseReport.created_at)
    )
    return result.all()


async def _get_reported_coach_id(session: AsyncSession, body: AbuseReportCreation) -> UUID:
    if body.subject_type is not AbuseSubjectType.ANNOUNCEMENT:
        return body.subject_id
    coach_id = await session.scalar(select(Announcement.coach_id).filter_by(id=body.subject_id))
    if coach_id is None:
        raise NotFoundError(f"Announcement {body.subject_id} not found")
    return coach_id
