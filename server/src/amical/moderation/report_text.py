"""An abuse report as the operator reads it, in a mail or a terminal.

What coaches typed is quoted with `repr`, so that it can neither imitate a line of the report nor
send control characters to a terminal.
"""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.models import Announcement
from amical.coaches.models import Coach
from amical.messages.models import Conversation, Message
from amical.moderation.models import AbuseReport, AbuseSubjectType
from amical.teams.models import Team

QUOTED_MESSAGE_COUNT = 20


def describe_report(report: AbuseReport) -> str:
    return "\n".join(
        [
            f"Date: {report.created_at:%Y-%m-%d %H:%M} UTC",
            f"Subject: {report.subject_type} {report.subject_id}",
            f"Reason: {report.reason}",
            f"Note: {report.note!r}",
            f"Reported coach: {_describe_coach(report.reported_coach)}",
            f"Reporter: {_describe_coach(report.reporter)}",
        ]
    )


async def quote_reported_content(session: AsyncSession, report: AbuseReport) -> list[str]:
    """Return one line for each team, announcement or message that `report` is about."""
    match report.subject_type:
        case AbuseSubjectType.COACH:
            teams = await session.scalars(
                select(Team).filter_by(coach_id=report.reported_coach_id, archived=False)
            )
            return [f"Team {team.club!r} {team.name!r}: {team.pref_note!r}" for team in teams]
        case AbuseSubjectType.ANNOUNCEMENT:
            rows = await session.execute(
                select(Announcement.place, Announcement.note).filter_by(id=report.subject_id)
            )
            return [f"Announcement at {place!r}: {note!r}" for place, note in rows]
        case AbuseSubjectType.CONVERSATION:
            return await _quote_latest_messages(session, report)


async def _quote_latest_messages(session: AsyncSession, report: AbuseReport) -> list[str]:
    roles = {report.reporter_id: "Reporter", report.reported_coach_id: "Reported coach"}
    messages = await session.scalars(
        select(Message)
        .join(Conversation)
        .filter_by(first_coach_id=min(roles), second_coach_id=max(roles))
        .order_by(Message.created_at.desc())
        .limit(QUOTED_MESSAGE_COUNT)
    )
    return [
        f"{message.created_at:%Y-%m-%d %H:%M} {roles[message.sender_id]}: {message.text!r}"
        for message in reversed(messages.all())
    ]


def _describe_coach(coach: Coach) -> str:
    status = " (suspended)" if coach.suspended_at else ""
    return f"{coach.full_name!r} <{coach.email}> {coach.id}{status}"
