"""Runs the production job functions inside the API process, in place of the arq worker."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from amical.core.context import AppContext
from amical.jobs import CRON_JOBS, JOB_HANDLERS
from amical.outbox.service import CronJob, claim_due_jobs, run_job

logger = logging.getLogger(__name__)

OUTBOX_INTERVAL_SECONDS = 0.2
CRON_INTERVAL_SECONDS = 60


async def drain_outbox(context: AppContext) -> None:
    while job_ids := await claim_due_jobs(context):
        await asyncio.gather(*(run_job(context, JOB_HANDLERS, job_id) for job_id in job_ids))


async def run_cron_jobs(context: AppContext) -> None:
    for cron_job in CRON_JOBS:
        await cron_job(context)


async def _repeat_job(context: AppContext, job: CronJob, interval_seconds: float) -> None:
    while True:
        try:
            await job(context)
        except Exception:
            logger.exception("%s failed; next attempt in %s s", job.__name__, interval_seconds)
        await asyncio.sleep(interval_seconds)


@asynccontextmanager
async def run_jobs_in_process(app: FastAPI) -> AsyncIterator[None]:
    context = app.state.context
    async with asyncio.TaskGroup() as group:
        tasks = [
            group.create_task(_repeat_job(context, drain_outbox, OUTBOX_INTERVAL_SECONDS)),
            group.create_task(_repeat_job(context, run_cron_jobs, CRON_INTERVAL_SECONDS)),
        ]
        yield
        for task in tasks:
            task.cancel()
