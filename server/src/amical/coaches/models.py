from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from amical.coaches.search_text import TRIGRAM_OPERATOR_CLASS, build_search_text, build_word_index
from amical.core.database import Base, UuidPrimaryKey
from amical.core.localization import Language
from amical.places.regions import Region


class Coach(Base):
    __tablename__ = "coaches"
    __table_args__ = (
        Index(
            None,
            "search_text",
            postgresql_using="gist",
            postgresql_ops={"search_text": TRIGRAM_OPERATOR_CLASS},
        ),
        build_word_index("ix_coaches_words"),
    )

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

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}"

    def set_name(self, first_name: str, last_name: str) -> None:
        self.first_name = first_name
        self.last_name = last_name
        self.search_text = build_search_text(self.full_name)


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
