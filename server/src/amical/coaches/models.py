from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from amical.core.database import Base, UuidPrimaryKey
from amical.core.localization import Language
from amical.core.text import normalize_search_text
from amical.places.regions import Region


class Coach(Base):
    __tablename__ = "coaches"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    first_name: Mapped[str]
    last_name: Mapped[str]
    search_text: Mapped[str]
    region: Mapped[Region] = mapped_column(index=True)
    language: Mapped[Language]
    avatar_url: Mapped[str | None]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    notify_new_coach: Mapped[bool] = mapped_column(default=True)
    notify_new_match: Mapped[bool] = mapped_column(default=True)
    notify_by_mail: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    verified_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]

    def set_name(self, first_name: str, last_name: str) -> None:
        self.first_name = first_name
        self.last_name = last_name
        self.search_text = normalize_search_text(f"{first_name} {last_name}")


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_coaches"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey(Coach.id, ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey(Coach.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
