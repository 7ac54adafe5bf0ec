import pytest
from sqlalchemy import select

from amical.matches.models import Goal
from tests.factories.scenarios import create_full_account


@pytest.fixture(scope="module")
def scenario(running_api):
    running_api.reset_state()
    return create_full_account(running_api)


@pytest.fixture(scope="module")
def target_ids(running_api, scenario):
    with running_api.begin_transaction() as session:
        goal_id = session.scalar(select(Goal.id))
    return {
        "coach": scenario.coach.id,
        "team": scenario.team["id"],
        "opponent": scenario.opponent.id,
        "opponent_team": scenario.opponent_team["id"],
        "announcement": scenario.announcement_id,
        "interest": scenario.received_interest_id,
        "challenge": scenario.sent_challenge_id,
        "match": scenario.match_id,
        "goal": str(goal_id),
        "alert": scenario.coach.list_items("/alerts")[0]["id"],
        "notification": scenario.coach.list_items("/notifications")[0]["id"],
    }
