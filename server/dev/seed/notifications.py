"""Saved alerts, and the kinds of notification that the other seed modules do not create."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.models import IS_OPEN_ANNOUNCEMENT, Announcement
from amical.announcements.notifications import notify_team_action
from amical.coaches.models import Coach
from amical.matches.models import Match, MatchState, MatchTeam
from amical.matches.notifications import notify_opponent
from amical.notifications.models import Notification, NotificationKind
from amical.notifications.service import create_notification
from amical.search.alerts import create_alert
from amical.search.schemas import AlertCreation
from dev.seed.coaches import SeededTeams

# A team of the coach -> the alerts of that coach
ALERTS = {
    "ES Montreuil U13 A": [
        {"target": "coaches", "sport": "futsal", "category": "U15"},
        {"target": "teams", "sport": "football", "category": "U13", "region": "ile_de_france"},
    ],
    "FC Vincennes U13 B": [
        {"target": "teams", "sport": "football", "category": "U13", "level": "advanced"},
    ],
}

# State of a match -> (kind, age) of the notification about the latest match in that state
MATCH_NOTIFICATIONS = {
    MatchState.ENDED: (NotificationKind.RESULT_REQUESTED, timedelta(hours=4)),
    MatchState.CONFIRMED: (NotificationKind.RESULT_CONFIRMED, timedelta(days=1)),
}

MAX_UNREAD_AGE = timedelta(hours=6)


async def seed_notifications(session: AsyncSession, teams: SeededTeams, now: datetime) -> None:
    for team_key, alerts in ALERTS.items():
        coach_id = teams[team_key].coach_id
        for index, alert in enumerate(alerts):
            created_at = now - timedelta(days=20 - index)
            await create_alert(session, coach_id, AlertCreation.model_validate(alert), created_at)
        await _notify_of_coaches(session, coach_id, teams, now)
        await _notify_of_announcements(session, coach_id, now)
        await _notify_of_matches(session, coach_id, now)
    await session.execute(
        update(Notification)
        .where(Notification.created_at < now - MAX_UNREAD_AGE)
        .values(read_at=now)
    )


async def _notify_of_coaches(
    session: AsyncSession, recipient_id: UUID, teams: SeededTeams, now: datetime
) -> None:
    new_coach = await session.get_one(Coach, teams["Avenir Créteil U13 F"].coach_id)
    team_key = "Sporting Bagnolet U13"
    for kind, actor_id, actor_name, age in (
        (NotificationKind.ALERT_MATCHED, teams[team_key].coach_id, team_key, timedelta(hours=5)),
        (NotificationKind.COACH_JOINED, new_coach.id, new_coach.full_name, timedelta(days=6)),
    ):
        await create_notification(
            session,
            kind,
            recipient_id=recipient_id,
            subject_id=actor_id,
            actor_id=actor_id,
            actor_name=actor_name,
            now=now - age,
        )


async def _notify_of_announcements(
    session: AsyncSession, recipient_id: UUID, now: datetime
) -> None:
    announcements = await session.scalars(
        select(Announcement)
        .where(IS_OPEN_ANNOUNCEMENT, Announcement.coach_id != recipient_id)
        .order_by(Announcement.created_at.desc()),
        {"now": now},
    )
    kinds = NotificationKind.ANNOUNCEMENT_POSTED, NotificationKind.ANNOUNCEMENTS_GROUPED
    for kind, announcement in zip(kinds, announcements, strict=False):
        await notify_team_action(
            session, kind, announcement, announcement.team, recipient_id, announcement.created_at
        )


async def _notify_of_matches(session: AsyncSession, recipient_id: UUID, now: datetime) -> None:
    for state, (kind, age) in MATCH_NOTIFICATIONS.items():
        match = await session.scalar(
            select(Match)
            .where(Match.state == state, Match.teams.any(MatchTeam.coach_id == recipient_id))
            .order_by(Match.kickoff.desc())
            .limit(1)
        )
        if match is not None:
            [actor] = (team for team in match.teams if team.coach_id != recipient_id)
            await notify_opponent(session, kind, match, actor, now - age)
