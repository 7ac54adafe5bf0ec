"""Two coaches who have used every feature together."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from amical.matches.models import Goal
from amical.statistics.models import Appearance
from tests.factories.announcements import create_announcement, create_interest, create_opponent
from tests.factories.challenges import create_challenge
from tests.factories.coaches import CoachClient, create_coach, insert_block
from tests.factories.matches import AWAY_PLAYERS, HOME_PLAYERS, insert_match
from tests.factories.messages import send_message
from tests.factories.search import create_alert
from tests.factories.teams import create_team

PUSH_TOKEN = "push-token-of-the-scenario"
SENT_TEXT = "Vestiaire 3, portail nord"
RECEIVED_TEXT = "Nous arrivons à dix heures"


@dataclass
class Scenario:
    coach: CoachClient
    team: dict
    opponent: CoachClient
    opponent_team: dict
    announcement_id: str
    sent_interest_id: str
    received_interest_id: str
    sent_challenge_id: str
    received_challenge_id: str
    match_id: str


def create_open_items(api):
    """Create two coaches with a scheduled match and each kind of open item in both directions."""
    coach = create_coach(api, push_token=PUSH_TOKEN)
    team = create_team(coach, players=HOME_PLAYERS)
    opponent, opponent_team = create_opponent(api, name="U13 B", players=AWAY_PLAYERS)
    announcement = create_announcement(coach, team)
    opponent_announcement = create_announcement(opponent, opponent_team)
    return Scenario(
        coach,
        team,
        opponent,
        opponent_team,
        announcement_id=announcement["id"],
        sent_interest_id=create_interest(coach, opponent_announcement, team)["id"],
        received_interest_id=create_interest(opponent, announcement, opponent_team)["id"],
        sent_challenge_id=create_challenge(coach, team, opponent_team)["id"],
        received_challenge_id=create_challenge(opponent, opponent_team, team, time="15:00")["id"],
        match_id=insert_match(api, team, opponent_team),
    )


def create_full_account(api):
    """Add to `create_open_items` a row of the coach in every other table of coach data."""
    scenario = create_open_items(api)
    coach, opponent = scenario.coach, scenario.opponent
    send_message(coach, opponent, SENT_TEXT)
    send_message(opponent, coach, RECEIVED_TEXT)
    create_alert(coach, sport="futsal")
    report_abuse(coach, "coach", opponent.id).raise_for_status()
    insert_block(coach, create_coach(api, "Awa", "Diop"))
    _insert_played_match(api, scenario.team, scenario.opponent_team)
    api.run_jobs()
    return scenario


def report_abuse(coach, subject_type, subject_id, **fields):
    body = {"subjectType": subject_type, "subjectId": subject_id, **fields}
    return coach.post("/abuse-reports", json=body)


def list_open_item_kinds(coach, team):
    return sorted(item["kind"] for item in coach.list_items(f"/teams/{team['id']}/open-items"))


def _insert_played_match(api, home_team, away_team):
    now = api.clock.now()
    match_id = insert_match(api, home_team, away_team, now - timedelta(days=7), score=(1, 1))
    with api.begin_transaction() as session:
        for side, team in {"home": home_team, "away": away_team}.items():
            player = team["players"][0]
            ids = {"match_id": match_id, "player_id": player["id"]}
            goal = Goal(
                **ids,
                client_id=uuid4(),
                side=side,
                entered_by_side=side,
                player_number=player["number"],
                minute=10,
                created_at=now,
            )
            session.add_all([goal, Appearance(**ids)])
