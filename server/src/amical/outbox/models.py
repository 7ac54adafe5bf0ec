from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from amical.core.database import Base


class OutboxJob(Base):
    """A job to run after its transaction commits. It holds an id and never personal data."""

    __tablename__ = "outbox_jobs"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    name: Mapped[str]
    subject_id: Mapped[UUID]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # NULL until the first attempt.
    retry_at: Mapped[datetime | None]
