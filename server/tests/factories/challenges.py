from dataclasses import dataclass

from tests.factories.announcements import SCHEDULE, create_opponent
from tests.factories.coaches import CoachClient, create_coach
from tests.factories.teams import create_team


def build_challenge_body(from_team, to_team, **fields):
    return {"fromTeamId": from_team["id"], "toTeamId": to_team["id"], **SCHEDULE, **fields}


def post_challenge(coach, from_team, to_team, **fields):
    return coach.post("/challenges", json=build_challenge_body(from_team, to_team, **fields))


def create_challenge(coach, from_team, to_team, **fields):
    return post_challenge(coach, from_team, to_team, **fields).raise_for_status().json()


def propose_new_date(match, **fields):
    """Post a challenge that replaces the `MatchFixture` `match`, as its home coach."""
    teams = match.home_team, match.away_team
    return post_challenge(match.home_coach, *teams, replacedMatchId=match.id, **fields)


def get_challenge(coach, challenge_id):
    return coach.get(f"/challenges/{challenge_id}").raise_for_status().json()


def accept_challenge(coach, challenge_id):
    return coach.post(f"/challenges/{challenge_id}/accept")


@dataclass
class ChallengeFixture:
    id: str
    sender: CoachClient
    from_team: dict
    receiver: CoachClient
    to_team: dict


def create_pending_challenge(api, **fields):
    """Create a challenge between two new coaches."""
    sender = create_coach(api)
    from_team = create_team(sender)
    receiver, to_team = create_opponent(api)
    challenge = create_challenge(sender, from_team, to_team, **fields)
    return ChallengeFixture(challenge["id"], sender, from_team, receiver, to_team)
