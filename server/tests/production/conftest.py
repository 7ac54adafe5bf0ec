import ssl
from contextlib import ExitStack
from uuid import uuid4

import httpx2
import pytest
import trustme
from pydantic import SecretStr

from dev.processes import ApiProcess, LoggedProcess, build_environment, find_free_port
from tests.production.servers import SmtpServer


@pytest.fixture
def api(api):
    api.clock.set_system_time()
    return api


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate this process and its children trust."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def smtp_server(tls_context):
    server = SmtpServer()
    server.start(tls_context=tls_context, require_starttls=True)
    yield server
    server.stop()


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture(autouse=True)
def environment(api, smtp_server, redis_port, monkeypatch):
    """Sets the environment variables of a deployment, and returns them."""
    database_url = api.context.settings.database_url.get_secret_value()
    variables = build_environment(database_url, redis_port, smtp_server.port)
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
def start_process(tmp_path):
    with ExitStack() as stack:

        def start_logged_process(*arguments, ready_text):
            process = LoggedProcess(arguments, tmp_path / f"{uuid4()}.log")
            stack.callback(process.kill)
            process.wait_for_log(ready_text)
            return process

        yield start_logged_process


@pytest.fixture
def api_process(api, environment, tmp_path, monkeypatch):
    # `api` prepares data and runs jobs for the process, so it takes the same secret key.
    monkeypatch.setattr(api.context.settings, "secret_key", SecretStr(environment["SECRET_KEY"]))
    with ApiProcess(environment["DATABASE_URL"], tmp_path) as process:
        process.wait_for_startup()
        yield process


@pytest.fixture
def production_api(api_process):
    with httpx2.Client(base_url=api_process.base_url, timeout=30, trust_env=False) as client:
        yield client
