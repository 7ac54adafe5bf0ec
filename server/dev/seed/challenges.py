"""Received, sent and declined challenges, and a proposal of another date, for the test logins."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amical.challenges.creation import create_challenge
from amical.challenges.models import Challenge
from amical.challenges.schemas import ChallengeCreation, ChallengeVenue
from amical.challenges.service import accept_challenge, decline_challenge
from amical.teams.models import Team
from dev.seed.announcements import build_ground_schedule
from dev.seed.coaches import SeededTeams


async def seed_challenges(session: AsyncSession, teams: SeededTeams, now: datetime) -> None:
    montreuil, bondy = teams["ES Montreuil U13 A"], teams["US Bondy U13"]
    vincennes, ivry = teams["FC Vincennes U13 B"], teams["AS Ivry U13 Élite"]
    yesterday, last_week = now - timedelta(days=1), now - timedelta(days=6)

    note = "Trois périodes de 20 minutes, pour faire jouer tout le monde."
    await _add_challenge(session, bondy, montreuil, 1, now - timedelta(hours=2), note)
    await _add_challenge(session, montreuil, teams["Sporting Bagnolet U13"], 6, yesterday)

    declined = await _add_challenge(session, montreuil, ivry, 4, last_week)
    await decline_challenge(session, ivry.coach_id, declined.id, last_week + timedelta(days=1))

    accepted = await _add_challenge(session, bondy, vincennes, 3, last_week)
    match = await accept_challenge(session, vincennes.coach_id, accepted.id, last_week)
    note = "Notre terrain est pris par un tournoi ce jour-là."
    await _add_challenge(session, bondy, vincennes, 4, yesterday, note, match.id)


async def _add_challenge(
    session: AsyncSession,
    from_team: Team,
    to_team: Team,
    week_offset: int,
    created_at: datetime,
    note: str = "",
    replaced_match_id: UUID | None = None,
) -> Challenge:
    """Send a challenge at the ground of `from_team`, on one of its preferred days."""
    weekday = from_team.pref_days[-1]
    body = ChallengeCreation(
        **dict(build_ground_schedule(from_team, weekday, week_offset, "11:00", created_at)),
        from_team_id=from_team.id,
        to_team_id=to_team.id,
        venue=ChallengeVenue.OUR_GROUND,
        note=note,
        replaced_match_id=replaced_match_id,
    )
    return await create_challenge(session, from_team.coach_id, body, created_at)
