from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from amical.core.database import Base
from amical.matches.models import Match
from amical.teams.models import Player


class Appearance(Base):
    """A player took part in a match. Only the player's own coach reads or writes it."""

    __tablename__ = "appearances"

    match_id: Mapped[UUID] = mapped_column(
        ForeignKey(Match.id, ondelete="CASCADE"), primary_key=True
    )
    player_id: Mapped[UUID] = mapped_column(
        ForeignKey(Player.id, ondelete="CASCADE"), primary_key=True, index=True
    )

    match: Mapped[Match] = relationship(lazy="raise")
