from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from amical.coaches.models import Coach
from amical.coaches.search_text import TRIGRAM_OPERATOR_CLASS, build_search_text, build_word_index
from amical.core.database import Base, UuidPrimaryKey, build_enum_type
from amical.places.regions import Region


class Sport(StrEnum):
    FOOTBALL = auto()
    FUTSAL = auto()
    STREET = auto()


class Category(StrEnum):
    U7 = "U7"
    U8 = "U8"
    U9 = "U9"
    U10 = "U10"
    U11 = "U11"
    U12 = "U12"
    U13 = "U13"
    U14 = "U14"
    U15 = "U15"
    U16 = "U16"
    U17 = "U17"
    U18 = "U18"
    U19 = "U19"
    SENIOR = "senior"
    VETERAN = "veteran"


class Level(StrEnum):
    BEGINNER = auto()
    INTERMEDIATE = auto()
    ADVANCED = auto()
    ELITE = auto()


class Gender(StrEnum):
    MEN = auto()
    WOMEN = auto()
    MIXED = auto()


class Weekday(StrEnum):
    MONDAY = auto()
    TUESDAY = auto()
    WEDNESDAY = auto()
    THURSDAY = auto()
    FRIDAY = auto()
    SATURDAY = auto()
    SUNDAY = auto()


class SidePreference(StrEnum):
    HOME = auto()
    AWAY = auto()
    EITHER = auto()


class KitColor(StrEnum):
    BLUE = auto()
    SKY = auto()
    NAVY = auto()
    GREEN = auto()
    YELLOW = auto()
    ORANGE = auto()
    RED = auto()
    MAROON = auto()
    PINK = auto()
    PURPLE = auto()
    BLACK = auto()
    WHITE = auto()


class Team(Base):
    __tablename__ = "teams"
    __table_args__ = (
        UniqueConstraint("coach_id", "client_id"),
        # Returns the teams that match a name and the filters, in order of distance.
        Index(
            "ix_teams_search",
            text("build_unit_vector(ground_lat, ground_lng)"),
            "search_text",
            "region",
            "coach_region",
            "sport",
            "category",
            "level",
            postgresql_using="gist",
            postgresql_ops={"search_text": TRIGRAM_OPERATOR_CLASS},
            postgresql_where=text("NOT archived"),
        ),
        build_word_index("ix_teams_words"),
        # Serves suggestions within a radius, and the search filters that few teams meet.
        Index(None, "sport", "category", "ground_lat", "ground_lng", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    coach_id: Mapped[UUID] = mapped_column(ForeignKey(Coach.id, ondelete="CASCADE"))
    client_id: Mapped[UUID]
    club: Mapped[str]
    name: Mapped[str]
    # Both hold data of the coach, so that one index serves a search: see `set_search_columns`.
    search_text: Mapped[str]
    coach_region: Mapped[Region]
    sport: Mapped[Sport]
    category: Mapped[Category]
    level: Mapped[Level]
    region: Mapped[Region]
    kit_color: Mapped[KitColor]
    gender: Mapped[Gender | None]
    players_per_side: Mapped[int | None]
    division: Mapped[str | None]
    ground_address: Mapped[str]
    ground_lat: Mapped[float]
    ground_lng: Mapped[float]
    ground_commune: Mapped[str]
    ground_department_code: Mapped[str]
    pref_days: Mapped[list[Weekday]] = mapped_column(ARRAY(build_enum_type(Weekday)))
    pref_side: Mapped[SidePreference]
    pref_note: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    players: Mapped[list["Player"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, lazy="raise", order_by="Player.number"
    )

    @property
    def full_name(self) -> str:
        return f"{self.club} {self.name}"

    def set_search_columns(self, coach: Coach) -> None:
        self.search_text = build_search_text(f"{coach.full_name} {self.full_name}")
        self.coach_region = coach.region


class Player(Base):
    __tablename__ = "players"
    __table_args__ = (
        # Deferred, so that two players can swap numbers in one transaction.
        UniqueConstraint("team_id", "number", deferrable=True, initially="DEFERRED"),
        CheckConstraint("number BETWEEN 1 AND 99", name="number_range"),
    )

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey(Team.id, ondelete="CASCADE"))
    name: Mapped[str]
    number: Mapped[int]
