from functools import partial

from tests.factories.accounts import (
    EMAIL,
    get_latest_token,
    register_coach,
    request_reset_token,
    sign_in,
)
from tests.factories.coaches import create_coach
from tests.harness import get_error, run_concurrently

NEW_PASSWORD = "a brand new password"


def reset_password(api, token):
    return api.post("/auth/reset-password", json={"token": token, "password": NEW_PASSWORD})


def test_reset_changes_password(api):
    coach = create_coach(api)

    reset_password(api, request_reset_token(api, coach.email))

    assert sign_in(api, coach.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_session_tokens(api):
    coach = create_coach(api)

    reset_password(api, request_reset_token(api, coach.email))

    assert coach.get("/me").status_code == 401


def test_reset_verifies_email(api):
    create_coach(api, email=EMAIL, verified_at=None)

    reset_password(api, request_reset_token(api, EMAIL))

    assert sign_in(api, EMAIL, NEW_PASSWORD).status_code == 200


def test_reset_clears_sign_in_limit(api):
    coach = create_coach(api)
    for _ in range(10):
        sign_in(api, coach.email, "wrong password")

    reset_password(api, request_reset_token(api, coach.email))

    assert sign_in(api, coach.email, NEW_PASSWORD).status_code == 200


def test_reset_token_is_single_use(api):
    token = request_reset_token(api, create_coach(api).email)
    reset_password(api, token)

    assert get_error(reset_password(api, token)) == (400, "invalid_link")


def test_reset_token_expires_after_one_hour(api):
    token = request_reset_token(api, create_coach(api).email)

    api.clock.advance(hours=1)

    assert get_error(reset_password(api, token)) == (400, "invalid_link")


def test_verification_token_cannot_reset_password(api):
    register_coach(api)

    assert get_error(reset_password(api, get_latest_token(api))) == (400, "invalid_link")


def test_only_one_of_two_concurrent_reset_links_works(api):
    coach = create_coach(api)
    first_token = request_reset_token(api, coach.email)
    api.clock.advance(minutes=1)
    second_token = request_reset_token(api, coach.email)

    responses = run_concurrently(
        partial(reset_password, api, first_token), partial(reset_password, api, second_token)
    )

    assert sorted(response.status_code for response in responses) == [204, 400]
