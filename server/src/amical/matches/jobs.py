from amical.outbox.service import CronJob, JobHandler

JOB_HANDLERS: dict[str, JobHandler] = {}
CRON_JOBS: list[CronJob] = []
