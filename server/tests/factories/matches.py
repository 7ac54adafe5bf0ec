from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from amical.matches.models import SourceType
from amical.matches.results import apply_report
from amical.matches.schedule import ScheduleInput, resolve_schedule
from amical.matches.schemas import ScoreReportInput
from amical.matches.service import build_match
from amical.teams.models import Team
from tests.factories.coaches import CoachClient, create_coach
from tests.factories.sockets import send_command
from tests.factories.teams import MONTREUIL, create_team

HOME_PLAYERS = [{"name": "Inès", "number": 7}, {"name": "Noah", "number": 9}]
AWAY_PLAYERS = [{"name": "Jade", "number": 10}]


def insert_match(api, home_team, away_team, kickoff=None, score=None, **columns):
    """Insert a match in Montreuil and return its id. `columns` override attributes of `Match`.

    `kickoff` defaults to two days ahead. A `score` of (home, away) makes it a confirmed match.
    """
    now = api.clock.now()
    kickoff = (kickoff or now + timedelta(days=2)).astimezone(ZoneInfo("Europe/Paris"))
    schedule_input = ScheduleInput(date=kickoff.date(), time=f"{kickoff:%H:%M}", **MONTREUIL)
    with api.begin_transaction() as session:
        match = build_match(
            home_team=session.get_one(Team, home_team["id"]),
            away_team=session.get_one(Team, away_team["id"]),
            schedule=resolve_schedule(schedule_input, kickoff - timedelta(days=1)),
            source_type=SourceType.CHALLENGE,
            source_id=uuid4(),
            now=now,
        )
        session.add(match)
        session.flush()
        if score is not None:
            report = ScoreReportInput(home_score=score[0], away_score=score[1])
            for team in match.teams:
                apply_report(match, team, report, now)
        for column_name, value in columns.items():
            setattr(match, column_name, value)
    return str(match.id)


@dataclass
class MatchFixture:
    id: str
    home_coach: CoachClient
    away_coach: CoachClient
    home_team: dict
    away_team: dict


def create_match(api, **options):
    """Insert a match between two new coaches. `options` are those of `insert_match`."""
    home_coach = create_coach(api)
    away_coach = create_coach(api, "Sophie", "Martin")
    home_team = create_team(home_coach, players=HOME_PLAYERS)
    away_team = create_team(away_coach, club="FC Vincennes", name="U13 B", players=AWAY_PLAYERS)
    match_id = insert_match(api, home_team, away_team, **options)
    return MatchFixture(match_id, home_coach, away_coach, home_team, away_team)


def create_live_match(api):
    now = api.clock.now()
    return create_match(api, kickoff=now, state="live", started_at=now)


def create_ended_match(api):
    now = api.clock.now()
    kickoff = now - timedelta(hours=1)
    return create_match(api, kickoff=kickoff, state="ended", started_at=kickoff, ended_at=now)


def get_match(coach, match_id):
    return coach.get(f"/matches/{match_id}").raise_for_status().json()


def report_score(coach, match_id, home_score, away_score):
    body = {"homeScore": home_score, "awayScore": away_score}
    return coach.put(f"/matches/{match_id}/score-report", json=body)


def add_goal(coach, match, **fields):
    """Send `goal.add`, for the home team by default, and return the reply."""
    defaults = {"matchId": match.id, "teamId": match.home_team["id"]}
    return send_command(coach, "goal.add", **defaults | fields)


def add_home_goal(match):
    """Add a goal of the first home player, as the home coach, and return the acknowledgement."""
    reply = add_goal(match.home_coach, match, playerId=match.home_team["players"][0]["id"])
    assert reply["type"] == "command.accepted", reply
    return reply
