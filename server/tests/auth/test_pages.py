import pytest

from tests.factories.accounts import (
    get_latest_link,
    get_latest_token,
    register_coach,
    request_reset_token,
    sign_in,
    verify_email,
)
from tests.factories.coaches import create_coach


def submit_form(api, path, **fields):
    return api.post(f"{path}/submit", params={"language": "en"}, data=fields)


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_opening_verification_link_consumes_no_token(api, method):
    register_coach(api)

    api.request(method, get_latest_link(api)).raise_for_status()

    assert verify_email(api, get_latest_token(api)).status_code == 204


def test_verification_form_activates_account(api):
    register_coach(api)

    response = submit_form(api, "/auth/verify", token=get_latest_token(api))

    assert "Your account is active" in response.text
    assert sign_in(api).status_code == 200


def test_invalid_verification_link_says_what_to_do(api):
    assert "Sign in from the app" in submit_form(api, "/auth/verify", token="invalid").text


def test_verification_page_escapes_token(api):
    response = api.get("/auth/verify", params={"token": '"><img src=x>'})

    assert "<img src=x>" not in response.text


def test_reset_form_changes_password(api):
    coach = create_coach(api)
    token = request_reset_token(api, coach.email)

    submit_form(api, "/auth/reset-password", token=token, password="a brand new password")

    assert sign_in(api, coach.email, "a brand new password").status_code == 200


def test_reset_form_is_shown_again_for_short_password(api):
    token = request_reset_token(api, create_coach(api).email)

    response = submit_form(api, "/auth/reset-password", token=token, password="short")

    assert "Enter 8 to 128 characters." in response.text
    assert token in response.text


def test_expired_reset_link_says_what_to_do(api):
    coach = create_coach(api)
    request_reset_token(api, coach.email)
    api.clock.advance(hours=1)

    assert "Forgot password" in api.get(get_latest_link(api, coach.email)).text
