from dataclasses import dataclass
from datetime import UTC, datetime

from tests.factories.coaches import CoachClient, create_coach
from tests.factories.teams import MONTREUIL, VINCENNES, create_team

# The Saturday after the start time of the test clock.
SCHEDULE = {"date": "2027-01-16", "time": "10:30", **MONTREUIL}
KICKOFF = datetime(2027, 1, 16, 9, 30, tzinfo=UTC)


def post_announcement(coach, team, **fields):
    body = {"teamId": team["id"], "side": "home", **SCHEDULE, **fields}
    return coach.post("/announcements", json=body)


def create_announcement(coach, team, **fields):
    return post_announcement(coach, team, **fields).raise_for_status().json()


def get_announcement(coach, announcement):
    return coach.get(f"/announcements/{announcement['id']}").raise_for_status().json()


def withdraw_announcement(coach, announcement):
    return coach.post(f"/announcements/{announcement['id']}/withdraw")


def post_interest(coach, announcement, team):
    return coach.post(f"/announcements/{announcement['id']}/interests", json={"teamId": team["id"]})


def create_interest(coach, announcement, team):
    return post_interest(coach, announcement, team).raise_for_status().json()


def create_opponent(api, **team_fields):
    """Return a new coach and their team, whose ground is in Vincennes by default."""
    coach = create_coach(api, "Sophie", "Martin")
    return coach, create_team(coach, **{"club": "FC Vincennes", "ground": VINCENNES, **team_fields})


@dataclass
class InterestFixture:
    id: str
    announcement: dict
    poster: CoachClient
    posting_team: dict
    author: CoachClient
    interested_team: dict


def create_pending_interest(api, **announcement_fields):
    """Create an announcement and an interest in it, between two new coaches."""
    poster = create_coach(api)
    posting_team = create_team(poster)
    announcement = create_announcement(poster, posting_team, **announcement_fields)
    author, team = create_opponent(api)
    interest = create_interest(author, announcement, team)
    return InterestFixture(interest["id"], announcement, poster, posting_team, author, team)
