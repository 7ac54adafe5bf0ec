"""The transactional outbox: a job is a row until its handler succeeds."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.core.context import AppContext
from amical.outbox.models import OutboxJob

logger = logging.getLogger(__name__)

CLAIM_BATCH_SIZE = 100
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 300
# About three days of retries.
MAX_ATTEMPT_COUNT = 870
POLL_INTERVAL_SECONDS = 0.2

JobHandler = Callable[[AppContext, UUID], Awaitable[None]]
CronJob = Callable[[AppContext], Awaitable[None]]


def enqueue_job(session: AsyncSession, name: str, subject_id: UUID) -> None:
    """Run the handler registered under `name` with `subject_id` once `session` commits."""
    session.add(OutboxJob(name=name, subject_id=subject_id))


async def claim_due_jobs(context: AppContext) -> Sequence[int]:
    """Return the ids of due jobs, each scheduled for a retry in case this attempt is lost."""
    now = context.clock.now()
    async with context.database.begin_transaction() as session:
        result = await session.scalars(
            select(OutboxJob)
            .where(or_(OutboxJob.retry_at.is_(None), OutboxJob.retry_at <= now))
            .order_by(OutboxJob.attempt_count, OutboxJob.id)
            .limit(CLAIM_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        jobs = result.all()
        for job in jobs:
            delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2**job.attempt_count
            job.retry_at = now + timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
            job.attempt_count += 1
    return [job.id for job in jobs]


async def run_job(context: AppContext, handlers: Mapping[str, JobHandler], job_id: int) -> None:
    """Run the job `job_id` and delete its row. A failure leaves the row for a retry."""
    async with context.database.begin_read() as session:
        job = await session.get(OutboxJob, job_id)
    if job is None:
        return
    try:
        await handlers[job.name](context, job.subject_id)
    except Exception:
        logger.exception("Job %s (id=%d) failed on attempt %d", job.name, job.id, job.attempt_count)
        if job.attempt_count < MAX_ATTEMPT_COUNT:
            return
        logger.error("Job %s (id=%d) is discarded", job.name, job.id)
    async with context.database.begin_transaction() as session:
        await session.execute(delete(OutboxJob).where(OutboxJob.id == job_id))


async def repeat_job(context: AppContext, job: CronJob, interval_seconds: float) -> None:
    """Run `job` every `interval_seconds` until cancelled, through database outages."""
    while True:
        try:
            await job(context)
        except Exception:
            logger.exception("Repeated job failed")
            await asyncio.sleep(FIRST_RETRY_DELAY_SECONDS)
        await asyncio.sleep(interval_seconds)
