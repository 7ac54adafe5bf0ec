import ssl
from contextlib import ExitStack
from uuid import uuid4

import httpx2
import pytest
import trustme

from tests.production.servers import AMICAL_COMMAND, LoggedProcess, SmtpServer, find_free_port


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
    variables = {
        "DATABASE_URL": api.context.settings.database_url.get_secret_value(),
        "SECRET_KEY": "secret-key-of-the-production-tests",
        "PUBLIC_URL": "https://amical.example.org",
        "OPERATOR_NAME": "Association Amical",
        "OPERATOR_EMAIL": "operator@example.org",
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "MAIL_FROM": "no-reply@example.org",
    }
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
def api_port():
    return find_free_port()


@pytest.fixture
def api_process(start_process, api_port):
    return start_process(AMICAL_COMMAND, "serve", f"--port={api_port}", ready_text="running on")


@pytest.fixture
def production_api(api_process, api_port):
    with httpx2.Client(
        base_url=f"http://127.0.0.1:{api_port}", timeout=30, trust_env=False
    ) as client:
        yield client
