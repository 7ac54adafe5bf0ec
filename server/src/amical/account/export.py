"""The export of a coach's data: one JSON array for each table."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.announcements.models import Announcement, Interest
from amical.auth.models import SessionToken
from amical.challenges.models import Challenge
from amical.coaches.models import Block, Coach
from amical.core.database import Base
from amical.core.rate_limits import RateLimit, consume_rate_limit
from amical.matches.models import Goal, Match, MatchTeam
from amical.messages.models import Conversation, Message
from amical.moderation.models import AbuseReport
from amical.notifications.models import Notification
from amical.outbox.service import enqueue_job
from amical.search.models import SearchAlert
from amical.statistics.models import Appearance
from amical.teams.models import Player, Team

SEND_EXPORT_MAIL_JOB = "send_export_mail"

EXPORTS_PER_DAY = RateLimit("exports_per_coach_per_day", 3, timedelta(days=1))

_OMITTED_COLUMNS = {"password_hash", "token_hash", "client_id", "search_text"}

_COACH_ID = bindparam("coach_id", type_=Coach.id.type)
_TEAM_IDS = select(Team.id).where(Team.coach_id == _COACH_ID)
_PLAYER_IDS = select(Player.id).where(Player.team_id.in_(_TEAM_IDS))
_MATCH_IDS = select(MatchTeam.match_id).where(MatchTeam.coach_id == _COACH_ID).correlate(None)

# Blocks and reports that name the coach as their target are the data of their author.
EXPORTED_ROWS: dict[type[Base], ColumnElement[bool]] = {
    Coach: Coach.id == _COACH_ID,
    SessionToken: SessionToken.coach_id == _COACH_ID,
    Team: Team.coach_id == _COACH_ID,
    Player: Player.team_id.in_(_TEAM_IDS),
    Announcement: Announcement.coach_id == _COACH_ID,
    Interest: Interest.coach_id == _COACH_ID,
    Challenge: Challenge.from_team_id.in_(_TEAM_IDS) | Challenge.to_team_id.in_(_TEAM_IDS),
    Match: Match.id.in_(_MATCH_IDS),
    MatchTeam: MatchTeam.match_id.in_(_MATCH_IDS),
    Goal: Goal.match_id.in_(_MATCH_IDS),
    Appearance: Appearance.player_id.in_(_PLAYER_IDS),
    Conversation: _COACH_ID.in_([Conversation.first_coach_id, Conversation.second_coach_id]),
    Message: _COACH_ID.in_([Message.sender_id, Message.recipient_id]),
    Notification: Notification.recipient_id == _COACH_ID,
    SearchAlert: SearchAlert.coach_id == _COACH_ID,
    Block: Block.blocker_id == _COACH_ID,
    AbuseReport: AbuseReport.reporter_id == _COACH_ID,
}


async def request_export(session: AsyncSession, coach_id: UUID, now: datetime) -> None:
    await consume_rate_limit(session, EXPORTS_PER_DAY, str(coach_id), now)
    enqueue_job(session, SEND_EXPORT_MAIL_JOB, coach_id)


async def build_export(session: AsyncSession, coach_id: UUID) -> bytes:
    document = {}
    for model, condition in EXPORTED_ROWS.items():
        rows = await session.execute(
            _select_columns(model).where(condition), {"coach_id": coach_id}
        )
        document[to_camel(model.__tablename__)] = [row._asdict() for row in rows]
    return to_json(document, indent=2)


def _select_columns(model: type[Base]) -> Select[*tuple[Any, ...]]:
    """Select the exported columns of `model` under camelCase names, oldest row first."""
    columns = model.__table__.columns
    return select(
        *(
            column.label(to_camel(name))
            for name, column in columns.items()
            if name not in _OMITTED_COLUMNS
        )
    ).order_by(columns.get("created_at"))
