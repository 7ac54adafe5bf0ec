from tests.factories.accounts import register_coach
from tests.harness import get_error, get_field_errors

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_route_uses_error_format(api):
    assert get_error(api.get("/unknown")) == (404, "not_found")


def test_validation_error_does_not_echo_input(api):
    assert "secret" not in register_coach(api, password="secret").text


def test_validation_error_names_limit(api):
    assert register_coach(api, lastName="x" * 81).json()["fieldErrors"][0]["limit"] == 80


def test_lone_surrogate_is_rejected(api):
    content = rb'{"email": "\ud800@example.org"}'

    response = api.post("/auth/forgot", content=content, headers=JSON_HEADERS)

    assert get_field_errors(response) == {"email": "invalid_request"}


def test_malformed_json_is_rejected(api):
    response = api.post("/auth/forgot", content=b"{", headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_body_over_64_kib_is_rejected(api):
    assert get_error(register_coach(api, lastName="x" * 65_536)) == (413, "body_too_large")


def test_chunked_body_over_64_kib_is_rejected(api):
    response = api.post("/auth/forgot", content=iter([b" " * 65_537]), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
