"""Conversations of the test logins, from messages.csv, which lists each one oldest first."""

import csv
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from amical.messages.schemas import MessageInput
from amical.messages.service import mark_conversation_read, send_message
from dev.seed.coaches import SeededTeams

CSV_PATH = Path(__file__).with_name("messages.csv")


async def seed_messages(session: AsyncSession, teams: SeededTeams, now: datetime) -> None:
    coach_ids = {team.club: team.coach_id for team in teams.values()}
    for row in csv.DictReader(CSV_PATH.read_text(encoding="utf-8").splitlines()):
        sender_id, recipient_id = coach_ids[row["sender_club"]], coach_ids[row["recipient_club"]]
        sent_at = now - timedelta(minutes=int(row["minutes_ago"]))
        body = MessageInput(client_id=uuid4(), recipient_id=recipient_id, text=row["text"])
        await send_message(session, sender_id, body, sent_at)
        if row["status"] == "read":
            await mark_conversation_read(session, recipient_id, sender_id, sent_at)
