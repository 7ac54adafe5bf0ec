"""Runs the production job functions inside the API process, in place of the arq worker."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from amical.core.context import AppContext
from amical.jobs import JOB_HANDLERS, run_cron_jobs
from amical.outbox.service import POLL_INTERVAL_SECONDS, claim_due_jobs, repeat_job, run_job

CRON_INTERVAL_SECONDS = 60


async def drain_outbox(context: AppContext) -> None:
    while job_ids := await claim_due_jobs(context):
        await asyncio.gather(*(run_job(context, JOB_HANDLERS, job_id) for job_id in job_ids))


@asynccontextmanager
async def run_jobs_in_process(app: FastAPI) -> AsyncIterator[None]:
    context = app.state.context
    async with asyncio.TaskGroup() as group:
        tasks = [
            group.create_task(repeat_job(context, drain_outbox, POLL_INTERVAL_SECONDS)),
            group.create_task(repeat_job(context, run_cron_jobs, CRON_INTERVAL_SECONDS)),
        ]
        yield
        for task in tasks:
            task.cancel()
