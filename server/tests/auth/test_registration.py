import pytest

from tests.factories.accounts import (
    EMAIL,
    get_latest_link,
    get_latest_token,
    register_coach,
    sign_in,
    verify_email,
)
from tests.factories.coaches import create_coach
from tests.harness import get_error, get_field_errors


def test_sign_in_is_refused_before_verification(api):
    register_coach(api)

    assert get_error(sign_in(api)) == (403, "unverified")


def test_sign_in_succeeds_after_verification(api):
    register_coach(api)

    verify_email(api, get_latest_token(api))

    assert sign_in(api).json()["coach"]["email"] == EMAIL


def test_email_is_trimmed_and_lowercased(api):
    register_coach(api, email="  Karim@Example.ORG ")

    assert len(api.list_mails(EMAIL)) == 1


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("password", "x" * 7, "too_short"),
        ("password", "x" * 129, "too_long"),
        ("firstName", "   ", "too_short"),
        ("firstName", "a\x00b", "invalid_request"),
        ("lastName", "x" * 81, "too_long"),
        ("email", "karim", "invalid_request"),
        ("region", "wallonie", "invalid_request"),
    ],
)
def test_invalid_field_is_named(api, field, value, expected_code):
    assert get_field_errors(register_coach(api, **{field: value})) == {field: expected_code}


def test_verification_token_is_single_use(api):
    register_coach(api)
    token = get_latest_token(api)
    verify_email(api, token)

    assert get_error(verify_email(api, token)) == (400, "invalid_link")


def test_verification_token_expires_after_24_hours(api):
    register_coach(api)
    token = get_latest_token(api)

    api.clock.advance(hours=24)

    assert get_error(verify_email(api, token)) == (400, "invalid_link")


def test_second_registration_revokes_pending_links(api):
    register_coach(api)
    first_token = get_latest_token(api)
    api.clock.advance(seconds=60)

    register_coach(api)

    assert get_error(verify_email(api, first_token)) == (400, "invalid_link")


def test_second_registration_replaces_pending_account(api):
    register_coach(api)
    api.clock.advance(seconds=60)

    register_coach(api, firstName="Sophie", password="another password")
    verify_email(api, get_latest_token(api))

    assert sign_in(api, password="another password").json()["coach"]["firstName"] == "Sophie"


def test_registration_with_verified_email_sends_reset_link(api):
    create_coach(api, email=EMAIL)

    response = register_coach(api)

    assert response.status_code == 204
    assert "/auth/reset-password" in get_latest_link(api)


def test_registration_with_verified_email_keeps_password(api):
    create_coach(api, email=EMAIL)

    register_coach(api, password="another password")

    assert sign_in(api).status_code == 200


def test_mail_uses_language_of_coach(api):
    register_coach(api, language="fr")

    assert api.list_mails(EMAIL)[0].subject == "Vérifiez votre e-mail"


def test_mail_html_escapes_name(api):
    register_coach(api, firstName="<b>Karim</b>")

    assert "&lt;b&gt;Karim&lt;/b&gt;" in api.list_mails(EMAIL)[0].html


def test_resend_within_60_seconds_reports_remaining_delay(api):
    register_coach(api)
    api.clock.advance(seconds=20)

    response = api.post("/auth/resend", json={"email": EMAIL})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "40")


def test_resend_after_60_seconds_sends_second_mail(api):
    register_coach(api)
    api.clock.advance(seconds=60)

    api.post("/auth/resend", json={"email": EMAIL})

    assert len(api.list_mails(EMAIL)) == 2


def test_eleventh_mail_of_day_is_refused(api):
    for _ in range(10):
        api.post("/auth/forgot", json={"email": EMAIL}).raise_for_status()
        api.clock.advance(minutes=1)

    assert get_error(api.post("/auth/forgot", json={"email": EMAIL})) == (429, "rate_limited")


@pytest.mark.parametrize("path", ["/auth/resend", "/auth/forgot"])
def test_unknown_email_succeeds_without_mail(api, path):
    response = api.post(path, json={"email": EMAIL})

    assert (response.status_code, api.list_mails(EMAIL)) == (204, [])


def test_pending_account_is_pruned_after_30_days(api):
    register_coach(api)
    api.clock.advance(days=30)

    api.run_cron_jobs()

    assert get_error(sign_in(api)) == (401, "invalid_credentials")
