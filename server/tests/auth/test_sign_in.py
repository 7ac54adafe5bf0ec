import unicodedata

from sqlalchemy import select

from amical.auth.models import SessionToken
from amical.coaches.models import Coach
from tests.factories.accounts import get_latest_token, register_coach, sign_in, verify_email
from tests.factories.coaches import create_coach
from tests.harness import get_error


def register_verified_coach(api, password):
    register_coach(api, password=password)
    verify_email(api, get_latest_token(api))


def test_token_authenticates_requests(api):
    coach = create_coach(api)
    token = sign_in(api, coach.email).json()["token"]

    response = api.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == coach.id


def test_wrong_password_and_unknown_email_get_same_response(api):
    coach = create_coach(api)

    wrong_password_response = sign_in(api, coach.email, "wrong password")

    assert wrong_password_response.status_code == 401
    assert wrong_password_response.json() == sign_in(api, "nobody@example.org").json()


def test_password_characters_after_72_bytes_count(api):
    register_verified_coach(api, "x" * 100 + "a")

    assert sign_in(api, password="x" * 100 + "b").status_code == 401


def test_password_matches_in_any_unicode_normalization(api):
    register_verified_coach(api, "équipe première")

    assert sign_in(api, password=unicodedata.normalize("NFD", "équipe première")).status_code == 200


def test_sign_in_is_limited_after_10_failures(api):
    coach = create_coach(api)
    for _ in range(10):
        sign_in(api, coach.email, "wrong password")

    assert get_error(sign_in(api, coach.email)) == (429, "rate_limited")


def test_sign_in_limit_ends_after_15_minutes(api):
    coach = create_coach(api)
    for _ in range(10):
        sign_in(api, coach.email, "wrong password")

    api.clock.advance(minutes=15)

    assert sign_in(api, coach.email).status_code == 200


def test_successful_sign_ins_are_not_limited(api):
    coach = create_coach(api)

    assert {sign_in(api, coach.email).status_code for _ in range(12)} == {200}


def test_ip_address_is_limited_after_100_failures(api):
    for index in range(100):
        sign_in(api, f"coach{index}@example.org")

    assert get_error(sign_in(api)) == (429, "rate_limited")


def test_suspended_coach_cannot_sign_in(api):
    coach = create_coach(api, suspended_at=api.clock.now())

    assert get_error(sign_in(api, coach.email)) == (403, "suspended")


def test_sign_out_revokes_token(api):
    coach = create_coach(api)

    coach.post("/auth/logout")

    assert get_error(coach.get("/me")) == (401, "unauthorized")


def test_sign_out_keeps_other_tokens(api):
    coach = create_coach(api)
    other_token = sign_in(api, coach.email).json()["token"]

    api.post("/auth/logout", headers={"Authorization": f"Bearer {other_token}"})

    assert coach.get("/me").status_code == 200


def test_sign_out_removes_push_token(api):
    coach = create_coach(api, push_token="device-token")

    coach.post("/auth/logout")

    with api.begin_transaction() as session:
        assert session.get_one(Coach, coach.id).push_token is None


def test_token_expires_after_one_year(api):
    coach = create_coach(api)

    api.clock.advance(days=365)

    assert coach.get("/me").status_code == 401


def test_expired_tokens_are_pruned(api):
    create_coach(api)
    api.clock.advance(days=365)

    api.run_cron_jobs()

    with api.begin_transaction() as session:
        assert session.scalars(select(SessionToken)).all() == []
