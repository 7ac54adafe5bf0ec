"""Coaches and teams, from teams.csv."""

import csv
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from amical.auth.passwords import hash_password
from amical.coaches.models import Coach
from amical.core.localization import Language
from amical.core.text import normalize_search_text
from amical.places.communes import Commune, load_communes
from amical.teams.models import Team
from amical.teams.schemas import TeamCreation
from amical.teams.service import create_team

# Every seeded coach signs in as <first name>@example.org. These three have the most data.
TEST_LOGIN_EMAILS = ["karim@example.org", "sophie@example.org", "awa@example.org"]
TEST_PASSWORD = "amical-dev"

PLAYER_NAMES = [
    *("Lucas", "Adam", "Maël", "Sacha", "Lina", "Ethan", "Inès", "Rayan"),
    *("Noah", "Jade", "Tiago", "Léo", "Moussa", "Zoé", "Ilyes"),
]
SUBSTITUTE_COUNT = 4

# Teams with their players loaded, by "<club> <name>", such as "ES Montreuil U13 A".
SeededTeams = dict[str, Team]


async def seed_coaches(session: AsyncSession, now: datetime) -> SeededTeams:
    password_hash = await hash_password(TEST_PASSWORD)
    communes = {(commune.name, commune.department_code): commune for commune in load_communes()}
    coaches: dict[str, Coach] = {}
    teams: SeededTeams = {}
    for index, row in enumerate(_read_team_rows()):
        commune = communes[row["commune"], row["department_code"]]
        created_at = now - timedelta(days=200 - index)
        if row["coach"] not in coaches:
            coaches[row["coach"]] = _build_coach(row["coach"], commune, password_hash, created_at)
            session.add(coaches[row["coach"]])
            await session.flush()
        body = _build_team_creation(row, commune)
        team = await create_team(session, coaches[row["coach"]].id, body, created_at)
        teams[f"{team.club} {team.name}"] = await session.get_one(
            Team, team.id, options=[selectinload(Team.players)]
        )
    return teams


def _read_team_rows() -> list[dict[str, str]]:
    with Path(__file__).with_name("teams.csv").open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def _build_coach(
    full_name: str, commune: Commune, password_hash: str, created_at: datetime
) -> Coach:
    first_name, last_name = full_name.split(" ", maxsplit=1)
    coach = Coach(
        email=normalize_search_text(first_name).replace(" ", "-") + "@example.org",
        password_hash=password_hash,
        region=commune.region,
        language=Language.FR,
        created_at=created_at,
        verified_at=created_at,
    )
    coach.set_name(first_name, last_name)
    return coach


def _build_team_creation(row: dict[str, str], commune: Commune) -> TeamCreation:
    player_names = PLAYER_NAMES[: int(row["players_per_side"]) + SUBSTITUTE_COUNT]
    return TeamCreation.model_validate(
        {
            **{column: value for column, value in row.items() if value},
            "region": commune.region,
            "ground_address": f"{row['ground']}, {commune.name}",
            "ground_lat": commune.lat,
            "ground_lng": commune.lng,
            "pref_days": row["pref_days"].split(),
            "players": [
                {"name": name, "number": number} for number, name in enumerate(player_names, 1)
            ],
        }
    )
