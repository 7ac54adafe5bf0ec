"""Requests that Schemathesis generates from the OpenAPI file."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings

from dev.databases import SERVER_DIRECTORY
from tests.access.cases import PROTECTED_ROUTES, substitute_ids
from tests.factories.announcements import create_opponent

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_gets_no_server_error(running_api, scenario, target_ids, operation):
    access_case = PROTECTED_ROUTES.get(operation.label)
    # A random id would end every request at its 404, so the owner of a real row sends those.
    path_id = substitute_ids(access_case.path_id, target_ids) if access_case else ""
    coach = scenario.coach if path_id else create_opponent(running_api)[0]

    @seed(1)
    @settings(
        max_examples=15,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=operation.as_strategy())
    def check_case(case):
        case.path_parameters = dict.fromkeys(case.path_parameters, path_id)
        # The test client sends it, because the connection pool belongs to that client's loop.
        request = case.as_transport_kwargs(base_url=str(running_api.base_url))
        response = coach.request(
            request["method"], request["url"], params=request["params"], json=request.get("json")
        )
        assert response.status_code < 500, response.text

    check_case()
