"""The saved alerts of a coach."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.service import lock_coach
from amical.core.columns import fetch_items, list_schema_columns, select_json
from amical.core.errors import NotFoundError
from amical.core.pagination import Page
from amical.search.errors import AlertLimitError
from amical.search.models import SearchAlert
from amical.search.schemas import AlertCreation, SavedAlert

MAX_ALERTS_PER_COACH = 30

_SELECT_ALERTS = (
    select_json(*list_schema_columns(SearchAlert, SavedAlert))
    .where(SearchAlert.coach_id == bindparam("coach_id"))
    .order_by(SearchAlert.created_at.desc(), SearchAlert.id)
)


async def list_alerts(session: AsyncSession, coach_id: UUID) -> Page[SavedAlert]:
    alerts = await fetch_items(session, SavedAlert, _SELECT_ALERTS, {"coach_id": coach_id})
    return Page(items=alerts)


async def create_alert(
    session: AsyncSession, coach_id: UUID, body: AlertCreation, now: datetime
) -> SavedAlert:
    """Save an alert, or return the alert of `coach_id` that has the same target and filters."""
    await lock_coach(session, coach_id)
    fields = body.model_dump()
    saved_alerts = (await list_alerts(session, coach_id)).items
    for saved_alert in saved_alerts:
        if all(getattr(saved_alert, name) == value for name, value in fields.items()):
            return saved_alert
    if len(saved_alerts) >= MAX_ALERTS_PER_COACH:
        raise AlertLimitError(f"alerts is limited to {MAX_ALERTS_PER_COACH} per coach")

    alert = SearchAlert(coach_id=coach_id, created_at=now, **fields)
    session.add(alert)
    await session.flush()
    return SavedAlert.model_validate(alert)


async def delete_alert(session: AsyncSession, coach_id: UUID, alert_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(SearchAlert)
        .where(SearchAlert.id == alert_id, SearchAlert.coach_id == coach_id)
        .returning(SearchAlert.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"Alert {alert_id} not found")
