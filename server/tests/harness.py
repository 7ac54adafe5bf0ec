"""The application under test, with a controlled clock and recording adapters."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from fastapi.testclient import TestClient
from sqlalchemy import create_engine
from sqlalchemy.orm import sessionmaker

from amical.app import create_app
from amical.core.adapters import Adapters
from amical.core.database import Base, parse_database_url
from amical.jobs import run_cron_jobs
from dev.job_runner import drain_outbox
from dev.settings import create_dev_settings
from dev.stand_ins import RecordingMailSender, RecordingPushSender

# Monday 11 January 2027, 10:00 in Paris.
START_TIME = datetime(2027, 1, 11, 9, 0, tzinfo=UTC)


@dataclass
class ManualClock:
    current_time: datetime = START_TIME

    def now(self):
        # Each reading is distinct, so that rows sort in their order of creation.
        self.current_time += timedelta(microseconds=1)
        return self.current_time

    def set_system_time(self):
        """Agree with the production processes and commands, which read the system clock."""
        self.current_time = datetime.now(UTC)

    def advance(self, **duration):
        self.current_time += timedelta(**duration)


class ApiClient(TestClient):
    """Sends requests as a visitor, and gives access to the adapters and the database."""

    def __init__(self, database_url):
        self.clock = ManualClock()
        self.mail_sender = RecordingMailSender()
        self.push_sender = RecordingPushSender()
        self.engine = create_engine(parse_database_url(database_url))
        self.begin_transaction = sessionmaker(self.engine, expire_on_commit=False).begin
        adapters = Adapters(self.clock, self.mail_sender, self.push_sender)
        app = create_app(create_dev_settings(database_url), adapters)
        self.context = app.state.context
        super().__init__(app)

    def reset_state(self):
        self.clock.current_time = START_TIME
        self.mail_sender.mails.clear()
        self.push_sender.pushes.clear()
        with self.begin_transaction() as session:
            for table in reversed(Base.metadata.sorted_tables):
                session.execute(table.delete())

    def run_jobs(self):
        self.portal.call(drain_outbox, self.context)

    def run_cron_jobs(self):
        self.portal.call(run_cron_jobs, self.context)

    def list_mails(self, email):
        """Run the due jobs and return the mails sent to `email`, oldest first."""
        self.run_jobs()
        return [mail for mail in self.mail_sender.mails if mail.to == email]


def get_field_errors(response):
    """Return the error code of each field that a 422 `response` rejects."""
    assert response.status_code == 422, response.text
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}


def get_error(response):
    """Return the status and the error code of `response`."""
    return response.status_code, response.json().get("code")


def run_concurrently(*functions):
    """Call each of `functions` in its own thread, and return their results in order."""
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
    return [future.result() for future in futures]
