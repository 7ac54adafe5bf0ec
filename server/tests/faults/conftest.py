import pytest

from dev.processes import ApiProcess


@pytest.fixture
def api(api):
    api.clock.set_system_time()
    return api


@pytest.fixture(scope="module")
def shared_process(database_url, tmp_path_factory):
    with ApiProcess(database_url, tmp_path_factory.mktemp("api")) as process:
        yield process


@pytest.fixture
def temporary_process(database_url, tmp_path):
    with ApiProcess(database_url, tmp_path) as process:
        yield process
