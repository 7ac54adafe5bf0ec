from functools import partial

import pytest
from sqlalchemy import func, select

from amical.core.pagination import EARLIEST_INSTANT
from amical.core.rate_limits import RateLimitCounter
from amical.outbox.models import OutboxJob
from dev.databases import create_temporary_database, drop_database, prepare_database
from dev.processes import AMICAL_COMMAND, wait_until
from tests.factories.accounts import EMAIL, register_coach
from tests.harness import ApiClient

pytestmark = pytest.mark.redis


@pytest.fixture
def start_redis(start_process, redis_port):
    options = ["--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
    return partial(start_process, "redis-server", *options, ready_text="Ready to accept")


@pytest.fixture
def start_worker(start_process):
    return partial(start_process, AMICAL_COMMAND, "worker", ready_text="Worker started")


def count_rows(api, model):
    with api.begin_transaction() as session:
        return session.scalar(select(func.count()).select_from(model))


def test_two_workers_send_each_mail_once(api, smtp_server, start_redis, start_worker):
    start_redis()
    start_worker()
    start_worker()
    emails = [f"coach-{index}@example.org" for index in range(10)]

    for email in emails:
        register_coach(api, email=email)
    wait_until(lambda: count_rows(api, OutboxJob) == 0)

    assert sorted(message["To"] for message in smtp_server.messages) == emails


def test_mail_is_sent_after_redis_outage(production_api, smtp_server, start_redis, start_worker):
    redis = start_redis()
    worker = start_worker()
    redis.kill()
    register_coach(production_api).raise_for_status()
    worker.wait_for_log("Redis is unreachable")

    start_redis()

    assert smtp_server.wait_for_message()["To"] == EMAIL


def test_worker_waits_for_redis_at_startup(api, smtp_server, start_redis, start_worker):
    register_coach(api)
    start_worker(ready_text="Redis is unreachable")

    start_redis()

    assert smtp_server.wait_for_message()["To"] == EMAIL


def test_mail_is_sent_after_smtp_outage(
    production_api, smtp_server, tls_context, start_redis, start_worker
):
    start_redis()
    worker = start_worker()
    smtp_server.stop()
    register_coach(production_api).raise_for_status()
    worker.wait_for_log("failed on attempt 1")

    smtp_server.start(tls_context=tls_context)

    assert smtp_server.wait_for_message()["To"] == EMAIL


def test_mail_is_sent_after_database_outage(smtp_server, start_redis, start_worker, monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)
        start_redis()
        worker = start_worker()
        drop_database(database_url)
        worker.wait_for_log("Repeated job failed")

        prepare_database(database_url)
        with ApiClient(database_url) as api:
            api.clock.set_system_time()
            register_coach(api)

        assert smtp_server.wait_for_message()["To"] == EMAIL


def test_log_of_failed_mail_holds_no_address_or_link(api, smtp_server, start_redis, start_worker):
    smtp_server.recipient_reply = f"450 <{EMAIL}> is greylisted"
    register_coach(api)
    start_redis()

    log = start_worker(ready_text="Recipient refused with SMTP code 450").read_log()

    assert EMAIL not in log
    assert "token=" not in log


def test_worker_runs_cron_jobs(api, start_redis, start_worker):
    with api.begin_transaction() as session:
        session.add(RateLimitCounter(key="expired", hit_count=1, expires_at=EARLIEST_INSTANT))
    start_redis()

    start_worker()

    wait_until(lambda: count_rows(api, RateLimitCounter) == 0)


def test_worker_exits_cleanly_on_sigterm(start_redis, start_worker):
    start_redis()
    worker = start_worker()

    worker.process.terminate()

    assert worker.process.wait(timeout=30) == 0, worker.read_log()
