import pytest
from hypothesis import HealthCheck, settings

from amical.auth.passwords import crypt_context
from dev.databases import create_temporary_database
from tests.harness import ApiClient

# The lowest bcrypt cost: a hash takes 1 ms instead of 300.
crypt_context.update(bcrypt_sha256__rounds=4)

# Every run generates the same examples, however slow the machine is.
settings.register_profile(
    "deterministic", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def running_api(database_url):
    with ApiClient(database_url) as client:
        yield client
    client.engine.dispose()


@pytest.fixture
def api(running_api):
    running_api.reset_state()
    return running_api
