"""The API as `amical serve` runs it."""

from fastapi.routing import iter_route_contexts

from amical.auth.sign_in import FAILED_SIGN_INS_PER_IP
from amical.core.rate_limits import RateLimitCounter
from amical.main import create_production_app
from tests.factories.accounts import EMAIL, get_latest_token, register_coach, sign_in, verify_email
from tests.factories.coaches import PASSWORD, CoachClient, create_coach
from tests.factories.scenarios import SENT_TEXT
from tests.factories.sockets import build_command
from tests.processes import connect_socket, request_reply


def test_production_app_has_no_dev_route():
    paths = [route.path for route in iter_route_contexts(create_production_app().routes)]

    assert [path for path in paths if path.startswith("/dev")] == []


def test_sign_in_limit_counts_forwarded_address(api, production_api):
    headers = {"X-Forwarded-For": "192.0.2.7"}

    production_api.post("/auth/login", json={"email": EMAIL, "password": PASSWORD}, headers=headers)

    with api.begin_transaction() as session:
        assert session.get(RateLimitCounter, FAILED_SIGN_INS_PER_IP.build_key("192.0.2.7"))


def test_sign_in_limit_is_shared_between_processes(api, production_api):
    for _ in range(10):
        sign_in(api)

    assert sign_in(production_api).status_code == 429


def test_log_holds_no_password_token_or_message_text(api, api_process, production_api):
    register_coach(production_api).raise_for_status()
    link_token = get_latest_token(api)
    production_api.get("/auth/verify", params={"token": link_token}).raise_for_status()
    verify_email(production_api, link_token).raise_for_status()
    result = sign_in(production_api).json()
    coach = CoachClient(api, result["coach"]["id"], EMAIL, result["token"])
    command = build_command("message.send", recipientId=create_coach(api).id, text=SENT_TEXT)
    with connect_socket(api_process, coach) as connection:
        request_reply(connection, command)
        request_reply(connection, command | {"recipientId": "invalid"})

    log = api_process.read_log()

    assert '"GET /auth/verify HTTP/1.1" 200' in log
    secrets = [EMAIL, PASSWORD, link_token, coach.token, SENT_TEXT]
    assert [secret for secret in secrets if secret in log] == []
