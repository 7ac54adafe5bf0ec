from datetime import timedelta

import pytest
from sqlalchemy import update

from amical.matches.models import Match
from tests.factories.announcements import KICKOFF, create_pending_interest, get_announcement
from tests.factories.challenges import (
    accept_challenge,
    create_challenge,
    get_challenge,
    propose_new_date,
)
from tests.factories.matches import create_live_match, create_match, get_match
from tests.factories.teams import create_team
from tests.harness import get_error


@pytest.fixture
def match(api):
    return create_match(api, kickoff=KICKOFF - timedelta(hours=1))


@pytest.fixture
def proposal(match):
    return propose_new_date(match).raise_for_status().json()


def test_proposal_shows_schedule_that_it_replaces(proposal):
    assert proposal["replacedSchedule"]["time"] == "09:30"


def test_replaced_match_is_not_schedule_conflict(proposal):
    assert proposal["warnings"] == []


def test_pending_proposal_is_listed(match, proposal):
    assert [card["id"] for card in match.away_coach.list_items("/challenges")] == [proposal["id"]]


def test_declined_proposal_leaves_match_scheduled(match, proposal):
    match.away_coach.post(f"/challenges/{proposal['id']}/decline").raise_for_status()

    assert get_match(match.home_coach, match.id)["state"] == "scheduled"


def test_accepted_proposal_replaces_match(match, proposal):
    new_match = accept_challenge(match.away_coach, proposal["id"]).json()

    assert (new_match["state"], new_match["time"]) == ("scheduled", "10:30")
    assert get_match(match.home_coach, match.id)["state"] == "cancelled"


@pytest.mark.parametrize("state", ["cancelled", "live"])
def test_proposal_cannot_be_accepted_unless_match_is_scheduled(api, match, proposal, state):
    with api.begin_transaction() as session:
        session.execute(update(Match).values(state=state))

    response = accept_challenge(match.away_coach, proposal["id"])

    assert get_error(response) == (409, "challenge_closed")


def test_accepting_one_proposal_cancels_others(match, proposal):
    other_proposal = propose_new_date(match, date="2027-01-23").json()

    accept_challenge(match.away_coach, proposal["id"])

    assert get_challenge(match.home_coach, other_proposal["id"])["status"] == "cancelled"
    assert match.home_coach.list_items("/challenges") == []


def test_started_match_cannot_be_rescheduled(api):
    assert get_error(propose_new_date(create_live_match(api))) == (409, "match_not_replaceable")


def test_proposal_must_be_between_teams_of_match(match):
    response = propose_new_date(match, toTeamId=create_team(match.away_coach)["id"])

    assert get_error(response) == (404, "not_found")


def test_replaced_match_leaves_upcoming_list(match, proposal):
    new_match = accept_challenge(match.away_coach, proposal["id"]).json()

    upcoming_matches = match.home_coach.list_items("/matches", view="upcoming")

    assert [item["id"] for item in upcoming_matches] == [new_match["id"]]


def test_replaced_match_is_cancelled_by_neither_side(match, proposal):
    accept_challenge(match.away_coach, proposal["id"]).raise_for_status()

    assert get_match(match.home_coach, match.id)["cancelledBySide"] is None


def test_announcement_links_to_rescheduled_match(api):
    interest = create_pending_interest(api)
    match_id = interest.poster.post(f"/interests/{interest.id}/accept").json()["id"]
    teams = interest.posting_team, interest.interested_team
    proposal = create_challenge(interest.poster, *teams, time="15:00", replacedMatchId=match_id)

    new_match = accept_challenge(interest.author, proposal["id"]).json()

    assert get_announcement(interest.poster, interest.announcement)["matchId"] == new_match["id"]
