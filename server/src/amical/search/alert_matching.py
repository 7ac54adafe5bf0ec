"""Evaluation of all saved alerts against one coach and their teams.

Saving an alert stores none of its matches, which can be every team in France. They are derived
from the snapshots of a profile when that profile changes.
"""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Subquery,
    Uuid,
    and_,
    any_,
    case,
    delete,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.notifications.models import NotificationKind
from amical.notifications.service import fan_out_notification
from amical.search.models import AlertMatch, ProfileSnapshot, SearchAlert, SearchTarget
from amical.search.profile_changes import build_current_profile
from amical.teams.models import Team

# The id of a coach or team -> the ids of the coaches whose alerts it matches
AlertOwners = defaultdict[UUID, set[UUID]]


async def notify_alert_owners(session: AsyncSession, coach: Coach, now: datetime) -> None:
    """Notify the owners of the alerts that the locked `coach` or their teams newly match."""
    owner_ids = await _record_new_matches(session, coach)
    # A team that matches an owner's alert for teams and their alert for coaches is one event.
    owner_ids[coach.id] = owner_ids.pop(coach.id, set()).difference(*owner_ids.values())

    teams = await session.scalars(select(Team).where(Team.coach_id == coach.id))
    names = {coach.id: coach.full_name} | {team.id: team.full_name for team in teams}
    for subject_id, recipient_ids in owner_ids.items():
        await fan_out_notification(
            session,
            NotificationKind.ALERT_MATCHED,
            Coach.id == any_(literal(list(recipient_ids), ARRAY(Uuid))),
            subject_id=coach.id,
            actor_id=coach.id,
            actor_name=names[subject_id],
            now=now,
        )


async def _record_new_matches(session: AsyncSession, coach: Coach) -> AlertOwners:
    """Consume the snapshots of `coach`, and return the matches that are newer than their alert."""
    is_own_snapshot = ProfileSnapshot.coach_id == coach.id
    snapshots = select(ProfileSnapshot).where(is_own_snapshot).subquery()
    first_change_after_alert = (
        select(func.min(ProfileSnapshot.replaced_at))
        .where(is_own_snapshot, ProfileSnapshot.replaced_at > SearchAlert.created_at)
        .scalar_subquery()
    )
    is_older_than_coach = SearchAlert.created_at < coach.verified_at

    # What matched before the change is inserted first, so that the second insertion skips it.
    await _insert_matches(
        session,
        snapshots,
        and_(~is_older_than_coach, snapshots.c.replaced_at == first_change_after_alert),
    )
    owner_ids = await _insert_matches(
        session,
        build_current_profile(coach.id),
        or_(is_older_than_coach, first_change_after_alert.is_not(None)),
    )
    await session.execute(delete(ProfileSnapshot).where(is_own_snapshot))
    return owner_ids


async def _insert_matches(
    session: AsyncSession, profile: Subquery, condition: ColumnElement[bool]
) -> AlertOwners:
    """Store and return the matches of `profile` that meet `condition` and were not yet stored."""
    targets_teams = SearchAlert.target == SearchTarget.TEAMS
    subject_id = case((targets_teams, profile.c.team_id), else_=profile.c.coach_id)
    region = case((targets_teams, profile.c.team_region), else_=profile.c.coach_region)
    matches = select(SearchAlert.id, subject_id, profile.c.coach_id).where(
        SearchAlert.coach_id != profile.c.coach_id,
        subject_id.is_not(None),
        or_(SearchAlert.sport.is_(None), SearchAlert.sport == profile.c.sport),
        or_(SearchAlert.category.is_(None), SearchAlert.category == profile.c.category),
        or_(SearchAlert.level.is_(None), SearchAlert.level == profile.c.level),
        or_(SearchAlert.region.is_(None), SearchAlert.region == region),
        condition,
    )
    inserted = (
        insert(AlertMatch)
        .from_select([AlertMatch.alert_id, AlertMatch.subject_id, AlertMatch.coach_id], matches)
        .on_conflict_do_nothing()
        .returning(AlertMatch.alert_id, AlertMatch.subject_id)
        .cte()
    )
    rows = await session.execute(
        select(inserted.c.subject_id, SearchAlert.coach_id).join_from(
            inserted, SearchAlert, SearchAlert.id == inserted.c.alert_id
        )
    )
    owner_ids: AlertOwners = defaultdict(set)
    for row in rows:
        owner_ids[row.subject_id].add(row.coach_id)
    return owner_ids
