"""A full feed, and announcements and interests in every status for the test logins."""

from datetime import datetime, time, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.cancellation import cancel_announcement, close_interest
from amical.announcements.interests import accept_interest, create_interest
from amical.announcements.models import Announcement, Interest
from amical.matches.models import Side
from amical.matches.schedule import ScheduleInput, resolve_schedule
from amical.places.regions import get_time_zone
from amical.teams.models import SidePreference, Team, Weekday
from dev.seed.coaches import SeededTeams

LONG_NAME_TEAM = "Entente Sportive Saint-Rémy-en-Bouzemont-Saint-Genest U13 Espoirs"
# Team, weekday, weeks after the next such day, and time. The most recently posted is first.
FEATURED_ANNOUNCEMENTS = [
    ("FC Vincennes U13 B", Weekday.SATURDAY, 0, "10:30"),
    ("US Bondy U13", Weekday.SUNDAY, 0, "14:00"),
    ("RC Nogent U13 A", Weekday.WEDNESDAY, 0, "15:00"),
    ("AS Ivry U13 Élite", Weekday.WEDNESDAY, 0, "17:30"),
    ("ES Montreuil U13 A", Weekday.SATURDAY, 1, "10:30"),
    ("Futsal Club Aubervilliers U15", Weekday.SUNDAY, 0, "16:00"),
    (LONG_NAME_TEAM, Weekday.SATURDAY, 1, "14:30"),
    ("Sporting Bagnolet U13", Weekday.SATURDAY, 0, "14:00"),
    ("Volcan Saint-Pierre U13", Weekday.SATURDAY, 1, "09:00"),
    ("Olympique Issy U13", Weekday.SUNDAY, 0, "10:00"),
    ("Avenir Créteil U13 F", Weekday.WEDNESDAY, 1, "14:00"),
    ("Entente Meldoise U13", Weekday.SATURDAY, 0, "15:00"),
]
# The posting team and the interested team.
PENDING_INTERESTS = [
    ("ES Montreuil U13 A", "FC Vincennes U13 B"),
    ("ES Montreuil U13 A", "RC Nogent U14"),
    ("US Bondy U13", "Olympique Issy U13"),
    ("US Bondy U13", "Entente Meldoise U13"),
    ("Avenir Créteil U13 F", "ES Montreuil U13 A"),
]
TEAMS_WITHOUT_ANNOUNCEMENT = {"ES Montreuil Futsal U15", "FC Vincennes U15 F", "RC Nogent U14"}


async def seed_announcements(session: AsyncSession, teams: SeededTeams, now: datetime) -> None:
    announcements = _add_open_announcements(session, teams, now)
    for index, (posting_name, interested_name) in enumerate(PENDING_INTERESTS):
        created_at = now - timedelta(minutes=55 - 10 * index)
        await _add_interest(
            session, announcements[posting_name], teams[interested_name], created_at
        )
    await _add_closed_items(session, teams, now - timedelta(days=4))


def build_ground_schedule(
    team: Team, weekday: Weekday, week_offset: int, local_time: str, now: datetime
) -> ScheduleInput:
    """Return a schedule at the ground of `team`, `week_offset` weeks after the next `weekday`."""
    tomorrow = now.astimezone(get_time_zone(team.region)).date() + timedelta(days=1)
    day_offset = (list(Weekday).index(weekday) - tomorrow.weekday()) % 7
    return ScheduleInput(
        date=tomorrow + timedelta(weeks=week_offset, days=day_offset),
        time=time.fromisoformat(local_time),
        place=team.ground_address,
        lat=team.ground_lat,
        lng=team.ground_lng,
    )


def _add_open_announcements(
    session: AsyncSession, teams: SeededTeams, now: datetime
) -> dict[str, Announcement]:
    excluded_names = TEAMS_WITHOUT_ANNOUNCEMENT | {row[0] for row in FEATURED_ANNOUNCEMENTS}
    other_rows = [
        (name, team.pref_days[-1], index % 4, ("10:00", "15:00", "18:30")[index % 3])
        for index, (name, team) in enumerate(teams.items())
        if name not in excluded_names
    ]
    return {
        name: _add_announcement(
            session,
            teams[name],
            build_ground_schedule(teams[name], weekday, week_offset, local_time, now),
            now - timedelta(hours=age_hours),
        )
        for age_hours, (name, weekday, week_offset, local_time) in enumerate(
            FEATURED_ANNOUNCEMENTS + other_rows, 1
        )
    }


async def _add_closed_items(session: AsyncSession, teams: SeededTeams, closed_at: datetime) -> None:
    """Add a declined interest, and a matched, a withdrawn and an expired announcement."""

    async def add_answered_announcement(posting_name: str, created_at: datetime) -> Interest:
        team = teams[posting_name]
        schedule = build_ground_schedule(team, Weekday.SATURDAY, 5, "11:00", created_at)
        announcement = _add_announcement(session, team, schedule, created_at)
        return await _add_interest(session, announcement, teams["ES Montreuil U13 A"], created_at)

    created_at = closed_at - timedelta(days=1)
    declined = await add_answered_announcement("AS Ivry U13 Élite", created_at)
    await close_interest(session, declined, declined.announcement.coach_id, closed_at)
    cancelled = await add_answered_announcement("Entente Meldoise U13", created_at)
    await cancel_announcement(session, cancelled.announcement, closed_at)
    accepted = await add_answered_announcement("RC Nogent U13 A", created_at)
    await accept_interest(session, accepted.announcement.coach_id, accepted.id, closed_at)
    await add_answered_announcement("FC Vincennes U13 B", closed_at - timedelta(weeks=6))


def _add_announcement(
    session: AsyncSession, team: Team, schedule: ScheduleInput, created_at: datetime
) -> Announcement:
    announcement = Announcement(
        team=team,
        client_id=uuid4(),
        side=Side.AWAY if team.pref_side is SidePreference.AWAY else Side.HOME,
        note=team.pref_note,
        created_at=created_at,
        **dict(resolve_schedule(schedule, created_at)),
    )
    session.add(announcement)
    return announcement


async def _add_interest(
    session: AsyncSession, announcement: Announcement, team: Team, created_at: datetime
) -> Interest:
    await session.flush()
    return await create_interest(session, team.coach_id, announcement.id, team.id, created_at)
