"""Matches in every state for the test logins, and a confirmed history for most teams."""

from datetime import datetime, time, timedelta
from itertools import permutations
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from amical.matches.models import MatchState, Side
from amical.places.regions import Region, get_time_zone
from amical.statistics.models import Appearance
from amical.teams.models import Category, Player, Team
from dev.seed.coaches import SeededTeams
from dev.seed.match_builders import (
    MATCH_MINUTES,
    SeededGoal,
    add_ended_match,
    add_live_match,
    add_scheduled_match,
    add_score_report,
)

RANDOM_SEED = 3
GOAL_COUNTS = (0, 1, 1, 2, 2, 3, 4)
# The clubs of the test logins, whose coaches record who played.
CLUBS_WITH_LINEUPS = ("ES Montreuil", "FC Vincennes", "US Bondy")


async def seed_matches(session: AsyncSession, teams: SeededTeams, now: datetime) -> None:
    _add_upcoming_matches(session, teams, now)
    _add_unconfirmed_results(session, teams, now)
    _add_history(session, teams, now)
    await session.flush()


def _add_upcoming_matches(session: AsyncSession, teams: SeededTeams, now: datetime) -> None:
    for home_name, away_name, kickoff in [
        ("ES Montreuil U13 A", "FC Vincennes U13 B", now + timedelta(minutes=25 - now.minute % 5)),
        ("Futsal Club Aubervilliers U15", "ES Montreuil Futsal U15", _build_kickoff(now, 4, 18)),
        ("FC Vincennes U13 B", "Avenir Créteil U13 F", _build_kickoff(now, 9, 14)),
        ("US Bondy U13", "AS Ivry U13 Élite", _build_kickoff(now, -2, 17)),
        ("Entente Meldoise U13", "US Bondy U13", _build_kickoff(now, 11, 10)),
        ("Olympique Issy U13", "ES Montreuil U13 A", _build_kickoff(now, 21, 10)),
    ]:
        add_scheduled_match(session, teams[home_name], teams[away_name], kickoff)

    cancelled_match = add_scheduled_match(
        session,
        teams["Entente Meldoise U13"],
        teams["ES Montreuil U13 A"],
        _build_kickoff(now, 12, 14),
    )
    cancelled_match.state = MatchState.CANCELLED
    cancelled_match.cancelled_by_side = Side.HOME
    cancelled_match.cancellation_reason = "Terrain fermé par arrêté municipal, désolé."

    creteil, bondy = teams["Avenir Créteil U13 F"], teams["US Bondy U13"]
    goals = [SeededGoal(6, bondy, 9), SeededGoal(14, creteil, 10), SeededGoal(21, bondy, 11)]
    add_live_match(session, creteil, bondy, now - timedelta(minutes=23), goals)


def _add_unconfirmed_results(session: AsyncSession, teams: SeededTeams, now: datetime) -> None:
    bagnolet, montreuil = teams["Sporting Bagnolet U13"], teams["ES Montreuil U13 A"]
    goals = [
        SeededGoal(11, montreuil, 9),
        SeededGoal(24, bagnolet, 10),
        SeededGoal(38, montreuil, 7),
    ]
    add_ended_match(session, bagnolet, montreuil, _build_kickoff(now, -1, 17), goals)

    vincennes, montreuil = teams["FC Vincennes U15 F"], teams["ES Montreuil Futsal U15"]
    goals = [
        SeededGoal(8, vincennes, 5),
        SeededGoal(19, montreuil, 8),
        SeededGoal(33, vincennes, 7),
    ]
    disputed_match = add_ended_match(
        session, vincennes, montreuil, _build_kickoff(now, -3, 18), goals
    )
    add_score_report(disputed_match, montreuil, 2, 2)


def _add_history(session: AsyncSession, teams: SeededTeams, now: datetime) -> None:
    """Add confirmed matches, at most one a week per team."""
    random = Random(RANDOM_SEED)
    pairings = [pair for pair in permutations(teams.values(), 2) if _is_valid_pairing(*pair)]
    random.shuffle(pairings)
    free_weeks = {team: set(range(1, 53)) for team in teams.values()}
    for home, away in pairings:
        weeks_ago = min(free_weeks[home] & free_weeks[away])
        free_weeks[home].remove(weeks_ago)
        free_weeks[away].remove(weeks_ago)
        saturday_offset = 5 - now.weekday() - 7 * weeks_ago
        goals = [*_generate_goals(random, home), *_generate_goals(random, away)]
        match = add_ended_match(
            session, home, away, _build_kickoff(now, saturday_offset, 10), goals
        )
        add_score_report(match, away, match.home_score, match.away_score)
        session.add_all(
            Appearance(match=match, player_id=player.id)
            for team in (home, away)
            if team.club in CLUBS_WITH_LINEUPS
            for player in _generate_lineup(random, team, goals)
        )


def _is_valid_pairing(home: Team, away: Team) -> bool:
    """Teams of one category meet twice; a team also visits those one or two years older."""
    if home.coach_id == away.coach_id or (home.sport, home.region) != (away.sport, away.region):
        return False
    categories = list(Category)
    age_gap = categories.index(home.category) - categories.index(away.category)
    return age_gap == 0 or (age_gap in (1, 2) and home.level is away.level)


def _generate_goals(random: Random, team: Team) -> list[SeededGoal]:
    attackers = team.players[len(team.players) // 2 :]
    return [
        SeededGoal(minute, team, random.choice(attackers).number)
        for minute in random.sample(range(2, MATCH_MINUTES), random.choice(GOAL_COUNTS))
    ]


def _generate_lineup(random: Random, team: Team, goals: list[SeededGoal]) -> list[Player]:
    scorer_numbers = {goal.player_number for goal in goals if goal.team is team}
    absentees = random.sample(team.players, 3)
    return [
        player
        for player in team.players
        if player not in absentees or player.number in scorer_numbers
    ]


def _build_kickoff(now: datetime, day_offset: int, hour: int) -> datetime:
    day = now.date() + timedelta(days=day_offset)
    return datetime.combine(day, time(hour, 30), get_time_zone(Region.ILE_DE_FRANCE))
