from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories.announcements import (
    KICKOFF,
    create_announcement,
    create_interest,
    create_opponent,
    create_pending_interest,
    get_announcement,
    post_interest,
)
from tests.factories.coaches import create_coach, insert_block
from tests.factories.teams import MONTREUIL, VINCENNES, create_team
from tests.harness import get_error, get_field_errors


@pytest.fixture
def interest(api):
    return create_pending_interest(api)


def accept_interest(interest):
    return interest.poster.post(f"/interests/{interest.id}/accept")


def repeat_interest(interest):
    return post_interest(interest.author, interest.announcement, interest.interested_team)


def add_competing_interest(api, interest):
    coach, team = create_opponent(api)
    return create_interest(coach, interest.announcement, team)["id"]


def list_interest_statuses(interest):
    detail = get_announcement(interest.poster, interest.announcement)
    return [item["status"] for item in detail["interests"]]


def test_pending_interest_is_listed_for_its_author(interest):
    [item] = interest.author.list_items("/me/interests")

    assert (item["id"], item["team"]["club"]) == (interest.id, "FC Vincennes")
    assert item["announcement"]["id"] == interest.announcement["id"]
    assert item["announcement"]["team"]["club"] == "ES Montreuil"


def test_repeated_interest_returns_existing_one(interest):
    assert repeat_interest(interest).json()["id"] == interest.id


def test_own_announcement_cannot_be_answered(api):
    poster, team = create_opponent(api)

    response = post_interest(poster, create_announcement(poster, team), create_team(poster))

    assert get_field_errors(response) == {"teamId": "same_coach"}


def test_team_of_another_sport_is_rejected(interest):
    futsal_team = create_team(interest.author, sport="futsal")

    response = post_interest(interest.author, interest.announcement, futsal_team)

    assert get_field_errors(response) == {"teamId": "sport_mismatch"}


def test_team_of_another_coach_is_not_found(api, interest):
    response = post_interest(create_coach(api), interest.announcement, interest.interested_team)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("send_request", [repeat_interest, accept_interest])
def test_block_prevents_agreement(interest, send_request):
    insert_block(interest.poster, interest.author)

    assert get_error(send_request(interest)) == (404, "not_found")


@pytest.mark.parametrize("send_request", [repeat_interest, accept_interest])
def test_expired_announcement_prevents_agreement(api, interest, send_request):
    api.clock.current_time = KICKOFF

    assert get_error(send_request(interest)) == (409, "announcement_closed")


def test_accept_schedules_match_at_announced_place(interest):
    match = accept_interest(interest).json()

    assert (match["state"], match["kickoff"]) == ("scheduled", interest.announcement["kickoff"])
    assert (match["homeTeamId"], match["place"]) == (
        interest.posting_team["id"],
        MONTREUIL["place"],
    )


def test_accept_of_away_announcement_uses_accepted_ground(api):
    interest = create_pending_interest(api, side="away")

    match = accept_interest(interest).json()

    assert match["homeTeamId"] == interest.interested_team["id"]
    assert match["place"] == VINCENNES["place"]


def test_accept_marks_announcement_as_matched(interest):
    accept_interest(interest)

    assert get_announcement(interest.author, interest.announcement)["status"] == "matched"
    assert interest.author.list_items("/announcements") == []


def test_accept_declines_other_interests(api, interest):
    add_competing_interest(api, interest)

    accept_interest(interest)

    assert list_interest_statuses(interest) == ["accepted", "declined"]


def test_concurrent_accepts_create_one_match(api, interest):
    competing_ids = [add_competing_interest(api, interest) for _ in range(3)]
    paths = [f"/interests/{item}/accept" for item in [interest.id, interest.id, *competing_ids]]

    with ThreadPoolExecutor(len(paths)) as executor:
        responses = executor.map(interest.poster.post, paths)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
    assert len(interest.poster.list_items("/matches", view="upcoming")) == 1


def test_declined_team_cannot_show_interest_again(interest):
    interest.poster.post(f"/interests/{interest.id}/decline")

    assert get_error(repeat_interest(interest)) == (409, "interest_closed")


def test_withdrawn_interest_is_listed_for_neither_coach(interest):
    interest.author.post(f"/interests/{interest.id}/withdraw")

    assert list_interest_statuses(interest) == []
    assert interest.author.list_items("/me/interests") == []


def test_withdrawn_interest_cannot_be_accepted(interest):
    interest.author.post(f"/interests/{interest.id}/withdraw")

    assert get_error(accept_interest(interest)) == (409, "interest_closed")


def test_withdrawn_interest_can_be_renewed(interest):
    interest.author.post(f"/interests/{interest.id}/withdraw").raise_for_status()

    repeat_interest(interest)

    assert list_interest_statuses(interest) == ["pending"]


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_author_cannot_answer_their_own_interest(interest, action):
    assert interest.author.post(f"/interests/{interest.id}/{action}").status_code == 403


def test_poster_cannot_withdraw_interest(interest):
    assert interest.poster.post(f"/interests/{interest.id}/withdraw").status_code == 403


@pytest.mark.parametrize("action", ["accept", "decline", "withdraw"])
def test_interest_is_not_found_by_unrelated_coach(api, interest, action):
    assert create_coach(api).post(f"/interests/{interest.id}/{action}").status_code == 404
