from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.announcements import (
    KICKOFF,
    create_announcement,
    create_interest,
    create_opponent,
    create_pending_interest,
    get_announcement,
)
from tests.factories.coaches import create_coach, insert_block
from tests.factories.matches import insert_match
from tests.factories.teams import MONTREUIL, VINCENNES, create_team
from tests.harness import get_error


def get_received_interest(interest):
    return get_announcement(interest.poster, interest.announcement)["interests"][-1]


def get_eligible_team(interest):
    return get_announcement(interest.author, interest.announcement)["eligibleTeams"][-1]


def test_poster_sees_interested_team_and_coach(api):
    received = get_received_interest(create_pending_interest(api))

    assert (received["team"]["club"], received["coach"]["firstName"]) == ("FC Vincennes", "Sophie")
    assert received["distanceKm"] == pytest.approx(1.8, abs=0.1)


def test_poster_sees_recent_form_of_interested_team(api):
    interest = create_pending_interest(api)
    last_month = KICKOFF - timedelta(days=30)
    insert_match(api, interest.interested_team, interest.posting_team, last_month, score=(2, 0))

    assert get_received_interest(interest)["recentForm"] == ["won"]


def test_other_coaches_do_not_see_interests(api):
    interest = create_pending_interest(api)

    assert get_announcement(create_coach(api), interest.announcement)["interests"] == []


def test_eligible_teams_are_those_of_sport_with_same_category_first(api):
    announcement = create_announcement(*create_opponent(api))
    viewer = create_coach(api)
    create_team(viewer, name="Futsal", sport="futsal")
    create_team(viewer, name="U14", category="U14")
    create_team(viewer, name="U13")

    eligible_teams = get_announcement(viewer, announcement)["eligibleTeams"]

    assert [item["team"]["name"] for item in eligible_teams] == ["U13", "U14"]


def test_team_with_pending_interest_cannot_show_interest(api):
    interest = create_pending_interest(api)

    eligible_team = get_eligible_team(interest)

    assert (eligible_team["interest"]["id"], eligible_team["canShowInterest"]) == (
        interest.id,
        False,
    )


def test_team_without_interest_can_show_interest(api):
    interest = create_pending_interest(api)
    create_team(interest.author)

    eligible_team = get_eligible_team(interest)

    assert (eligible_team["interest"], eligible_team["canShowInterest"]) == (None, True)


@pytest.mark.parametrize(("side", "expected_venue"), [("home", MONTREUIL), ("away", VINCENNES)])
def test_both_coaches_see_venue_before_they_commit(api, side, expected_venue):
    interest = create_pending_interest(api, side=side)

    assert get_received_interest(interest)["venue"]["place"] == expected_venue["place"]
    assert get_eligible_team(interest)["venue"]["place"] == expected_venue["place"]


def test_both_coaches_are_warned_of_different_category(api):
    interest = create_pending_interest(api)
    older_team = create_team(interest.author, category="U14")
    create_interest(interest.author, interest.announcement, older_team)

    assert get_received_interest(interest)["warnings"] == ["category_mismatch"]
    assert get_eligible_team(interest)["warnings"] == ["category_mismatch"]


def test_only_its_own_coach_is_warned_of_schedule_conflict_of_team(api):
    interest = create_pending_interest(api)
    _, third_team = create_opponent(api)
    insert_match(api, interest.posting_team, third_team, KICKOFF + timedelta(hours=2))

    assert get_received_interest(interest)["warnings"] == ["schedule_conflict"]
    assert get_eligible_team(interest)["warnings"] == []


def test_announcement_and_interest_are_expired_from_kickoff(api):
    interest = create_pending_interest(api)

    api.clock.current_time = KICKOFF

    assert get_announcement(interest.poster, interest.announcement)["status"] == "expired"
    assert get_received_interest(interest)["status"] == "expired"


def test_match_id_is_given_only_to_two_coaches(api):
    interest = create_pending_interest(api)
    match_id = interest.poster.post(f"/interests/{interest.id}/accept").json()["id"]

    viewers = [interest.poster, interest.author, create_coach(api)]
    match_ids = [get_announcement(viewer, interest.announcement)["matchId"] for viewer in viewers]

    assert match_ids == [match_id, match_id, None]


def test_announcement_is_not_found_by_blocked_coach(api):
    interest = create_pending_interest(api)
    insert_block(interest.poster, interest.author)

    response = interest.author.get(f"/announcements/{interest.announcement['id']}")

    assert get_error(response) == (404, "not_found")


def test_shared_page_links_to_announcement_in_app(api):
    announcement = create_announcement(*create_opponent(api))

    page = api.get(announcement["shareUrl"]).text

    assert f'href="amical://announcements/{announcement["id"]}"' in page


def test_shared_page_shows_no_coach_data(api):
    announcement = create_announcement(*create_opponent(api), note="06 12 34 56 78")

    page = api.get(announcement["shareUrl"]).raise_for_status().text

    private_values = ("Sophie", "Martin", "Vincennes", "Guilands", "06 12")
    assert [value for value in private_values if value in page] == []


def test_shared_page_of_unknown_announcement_says_that_it_is_unavailable(api):
    assert "no longer available" in api.get(f"/a/{uuid4()}", params={"language": "en"}).text


def test_truncated_shared_link_opens_match_mode(api):
    assert 'href="amical://"' in api.get("/a/0b7e1c52-91").text
