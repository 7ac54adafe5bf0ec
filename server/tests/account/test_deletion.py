from functools import partial

import pytest

from amical.core.database import Base
from tests.factories.accounts import sign_in
from tests.factories.coaches import PASSWORD, create_coach
from tests.factories.matches import (
    HOME_PLAYERS,
    create_ended_match,
    create_live_match,
    create_match,
    get_match,
)
from tests.factories.notifications import list_notification_kinds
from tests.factories.scenarios import SENT_TEXT, create_full_account, report_abuse
from tests.factories.sockets import open_socket
from tests.harness import get_error, run_concurrently


def delete_account(coach, password=PASSWORD):
    return coach.delete("/me", json={"password": password})


def submit_deletion_form(api, email, password=PASSWORD):
    return api.post("/delete-account?language=en", data={"email": email, "password": password})


def dump_database(api):
    with api.begin_transaction() as session:
        tables = Base.metadata.sorted_tables
        return str([tuple(row) for table in tables for row in session.execute(table.select())])


def test_no_table_keeps_personal_data(api):
    scenario = create_full_account(api)
    coach = scenario.coach
    coach.post(f"/matches/{scenario.match_id}/cancel", json={"reason": "Épidémie de grippe"})
    report_abuse(scenario.opponent, "conversation", coach.id, note="Karim Benali insiste")
    coach.post("/me/export")
    values = [coach.id, coach.email, "Karim", "Benali", "benali", "ES Montreuil", "U13 A"]
    values += [SENT_TEXT, "grippe", *(player["name"] for player in HOME_PLAYERS)]
    dump_before = dump_database(api)

    delete_account(coach).raise_for_status()

    dump_after = dump_database(api)
    assert [value for value in values if value not in dump_before] == []
    assert [value for value in values if value in dump_after] == []


def test_opponent_history_shows_deleted_team(api):
    scenario = create_full_account(api)

    delete_account(scenario.coach)

    [match] = scenario.opponent.list_items("/matches", view="history")
    assert (match["homeTeam"]["deleted"], match["homeTeam"]["club"]) == (True, "")
    assert (match["homeScore"], match["awayScore"]) == (1, 1)


def test_goals_lose_shirt_numbers_of_deleted_team_only(api):
    scenario = create_full_account(api)

    delete_account(scenario.coach)

    [match] = scenario.opponent.list_items("/matches", view="history")
    goals = get_match(scenario.opponent, match["id"])["goals"]
    assert {goal["side"]: goal["playerNumber"] for goal in goals} == {"home": None, "away": 10}


@pytest.mark.parametrize("match_factory", [create_match, create_live_match, create_ended_match])
def test_unconfirmed_match_is_cancelled(api, match_factory):
    match = match_factory(api)

    delete_account(match.home_coach)

    assert get_match(match.away_coach, match.id)["state"] == "cancelled"


def test_opponent_is_notified_of_cancelled_match(api):
    match = create_match(api)

    delete_account(match.home_coach)

    assert list_notification_kinds(match.away_coach) == ["match_cancelled"]


def test_match_is_deleted_with_its_second_coach(api):
    match = create_match(api, score=(2, 0))

    delete_account(match.home_coach)
    delete_account(match.away_coach)

    assert match.id not in dump_database(api)


def test_deletion_closes_sockets(api):
    coach = create_coach(api)

    with open_socket(coach) as socket:
        delete_account(coach)

        assert socket.get_close_code() == 4401


def test_wrong_password_keeps_account(api):
    coach = create_coach(api)

    assert get_error(delete_account(coach, "wrong password")) == (403, "wrong_password")
    assert coach.get("/me").status_code == 200


def test_deletion_is_limited_after_10_wrong_passwords(api):
    coach = create_coach(api)
    for _ in range(10):
        delete_account(coach, "wrong password")

    assert get_error(delete_account(coach)) == (429, "rate_limited")


def test_web_form_deletes_account(api):
    coach = create_coach(api)

    response = submit_deletion_form(api, f" {coach.email.upper()} ")

    assert "Your account is deleted" in response.text
    assert get_error(sign_in(api, coach.email)) == (401, "invalid_credentials")


def test_web_form_stays_filled_after_wrong_password(api):
    coach = create_coach(api)

    response = submit_deletion_form(api, coach.email, "wrong password")

    assert "Incorrect e-mail or password." in response.text
    assert f'value="{coach.email}"' in response.text


def test_web_form_escapes_email(api):
    assert "<script" not in submit_deletion_form(api, '"><script>').text


def test_web_form_says_how_long_to_wait(api):
    coach = create_coach(api)
    for _ in range(10):
        sign_in(api, coach.email, "wrong password")

    assert "Try again in 15\u00a0min." in submit_deletion_form(api, coach.email).text


def test_opponents_can_delete_their_accounts_concurrently(api):
    scenario = create_full_account(api)

    responses = run_concurrently(
        partial(delete_account, scenario.coach), partial(delete_account, scenario.opponent)
    )

    assert [response.status_code for response in responses] == [204, 204]


def test_offers_of_deleted_coach_leave_opponent_inbox(api):
    scenario = create_full_account(api)

    delete_account(scenario.coach)

    offer_kinds = {"announcement_posted", "interest_received", "challenge_received"}
    assert offer_kinds.isdisjoint(list_notification_kinds(scenario.opponent))
