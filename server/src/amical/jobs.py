"""The background jobs of all features. The worker and the dev entry run the same ones."""

from amical.account import jobs as account_jobs
from amical.auth import jobs as auth_jobs
from amical.core.context import AppContext
from amical.core.rate_limits import prune_rate_limit_counters
from amical.matches import jobs as matches_jobs
from amical.moderation import jobs as moderation_jobs
from amical.notifications import jobs as notifications_jobs
from amical.outbox.service import CronJob, JobHandler
from amical.search import jobs as search_jobs

# The keys are stored in outbox rows: renaming one needs a migration.
JOB_HANDLERS: dict[str, JobHandler] = {
    **auth_jobs.JOB_HANDLERS,
    **notifications_jobs.JOB_HANDLERS,
    **search_jobs.JOB_HANDLERS,
    **moderation_jobs.JOB_HANDLERS,
    **account_jobs.JOB_HANDLERS,
}

# Each runs once a minute and selects its work from the database, so it catches up after downtime.
CRON_JOBS: list[CronJob] = [
    prune_rate_limit_counters,
    *auth_jobs.CRON_JOBS,
    *notifications_jobs.CRON_JOBS,
    *matches_jobs.CRON_JOBS,
    *moderation_jobs.CRON_JOBS,
]


async def run_cron_jobs(context: AppContext) -> None:
    """Run every cron job, then raise the failures, so that one cannot starve the others."""
    errors = []
    for cron_job in CRON_JOBS:
        try:
            await cron_job(context)
        except Exception as error:
            errors.append(error)
    if errors:
        raise ExceptionGroup("Cron jobs failed", errors)
