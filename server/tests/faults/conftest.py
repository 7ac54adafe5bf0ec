from datetime import UTC, datetime

import pytest

from dev.processes import ApiProcess


@pytest.fixture
def api(api):
    """Prepares and inspects data, on the system time that the API processes use."""
    api.clock.current_time = datetime.now(UTC)
    return api


@pytest.fixture(scope="module")
def shared_process(database_url, tmp_path_factory):
    with ApiProcess(database_url, tmp_path_factory.mktemp("api")) as process:
        yield process


@pytest.fixture
def temporary_process(database_url, tmp_path):
    with ApiProcess(database_url, tmp_path) as process:
        yield process
