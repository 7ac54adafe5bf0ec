import json

import pytest

from dev.databases import SERVER_DIRECTORY, record_statements
from tests.access.cases import request_route

MAX_STATEMENTS_PER_LIST = 3
# psycopg parses a longer statement again on each execution.
MAX_CACHED_STATEMENT_BYTES = 4096

PATHS = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())["paths"]
LIST_ROUTES = [
    f"GET {path}" for path, item in PATHS.items() if "/schemas/Page_" in str(item.get("get"))
]


def test_list_routes_are_found_in_openapi_file():
    assert "GET /announcements" in LIST_ROUTES


@pytest.mark.parametrize("route", LIST_ROUTES)
def test_list_takes_at_most_three_statements(running_api, scenario, target_ids, route):
    ids = {**target_ids, "coach": scenario.opponent.id}

    with record_statements(running_api.context.database) as statements:
        request_route(scenario.coach, route, ids).raise_for_status()

    assert len(statements) <= MAX_STATEMENTS_PER_LIST


def test_filtered_feed_takes_one_cacheable_statement_after_authentication(running_api, scenario):
    with record_statements(running_api.context.database) as statements:
        scenario.coach.list_items("/announcements", teamId=scenario.team["id"], radiusKm=30)

    _, feed_statement = statements
    assert len(feed_statement) <= MAX_CACHED_STATEMENT_BYTES
