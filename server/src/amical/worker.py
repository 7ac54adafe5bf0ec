"""Production entry of the job worker: `amical worker`.

PostgreSQL holds every job until it succeeds. Redis only distributes the jobs between workers, so
losing its content loses nothing.
"""

import asyncio
import dataclasses
import logging
import logging.config
from functools import partial
from typing import Any

import arq
from arq.connections import ArqRedis, RedisSettings
from redis import exceptions as redis_errors
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff

from amical.core.context import AppContext, create_context
from amical.core.logs import LOGGING_CONFIG
from amical.core.settings import ProductionSettings
from amical.jobs import JOB_HANDLERS, run_cron_jobs
from amical.outbox.service import POLL_INTERVAL_SECONDS, claim_due_jobs, repeat_job, run_job
from amical.production import create_adapters

logger = logging.getLogger(__name__)

REDIS_RETRY_DELAY_SECONDS = 1
SHUTDOWN_TIMEOUT_SECONDS = 25

# arq requires the parameter name `ctx`.
WorkerState = dict[str, Any]


class LoggingBackoff(ConstantBackoff):
    """Makes an outage visible, since the Redis client retries silently."""

    def compute(self, failures: int) -> float:
        logger.warning("Redis is unreachable after %d attempts", failures)
        return super().compute(failures)


async def relay_outbox(redis: ArqRedis, context: AppContext) -> None:
    while job_ids := await claim_due_jobs(context):
        for job_id in job_ids:
            # arq ignores a `_job_id` that is still queued or running.
            await redis.enqueue_job(run_outbox_job.__name__, job_id, _job_id=f"outbox:{job_id}")


async def run_outbox_job(ctx: WorkerState, job_id: int) -> None:
    await run_job(ctx["context"], JOB_HANDLERS, job_id)


async def run_scheduled_jobs(ctx: WorkerState) -> None:
    await run_cron_jobs(ctx["context"])


async def start_relay(ctx: WorkerState) -> None:
    relay = partial(relay_outbox, ctx["redis"])
    ctx["relay"] = asyncio.create_task(repeat_job(ctx["context"], relay, POLL_INTERVAL_SECONDS))
    logger.info("Worker started")


async def stop_relay(ctx: WorkerState) -> None:
    ctx["relay"].cancel()
    await asyncio.wait([ctx["relay"]])
    await ctx["context"].database.engine.dispose()


def run_worker(settings: ProductionSettings) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
    redis_settings = dataclasses.replace(
        RedisSettings.from_dsn(str(settings.redis_url)),
        ssl_check_hostname=True,
        # Without unlimited retries, the worker exits when Redis restarts.
        retry=Retry(LoggingBackoff(REDIS_RETRY_DELAY_SECONDS), retries=-1),
        retry_on_error=[redis_errors.ConnectionError, redis_errors.TimeoutError, OSError],
    )
    arq.Worker(
        functions=[run_outbox_job],
        cron_jobs=[arq.cron(run_scheduled_jobs, second=0, run_at_startup=True)],
        redis_settings=redis_settings,
        ctx={"context": create_context(settings, create_adapters(settings))},
        on_startup=start_relay,
        on_shutdown=stop_relay,
        poll_delay=POLL_INTERVAL_SECONDS,
        job_completion_wait=SHUTDOWN_TIMEOUT_SECONDS,
        # A kept result would block the retry, which has the same `_job_id`.
        keep_result=0,
    ).run()
