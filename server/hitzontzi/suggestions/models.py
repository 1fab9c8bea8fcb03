"""The suggestion tables."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import DateTime, Index, Text, false, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hitzontzi.database import Base
from hitzontzi.suggestions.schemas import Category


class IdempotencyKey(Base):
    """The id of an accepted suggestion. It is never deleted, so a late retry restores nothing."""

    __tablename__ = "suggestion_idempotency_keys"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class Suggestion(Base):
    __tablename__ = "suggestions"
    __table_args__ = (
        Index(None, "is_resolved", "created_at", "id"),
        Index("ix_suggestions_unmailed", "created_at", postgresql_where=text("NOT is_mailed")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    category: Mapped[Category] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    # The JSON form of DeviceInfo.
    device_info: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    screenshot_filename: Mapped[str | None] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=True), server_default=func.clock_timestamp()
    )
    is_resolved: Mapped[bool] = mapped_column(server_default=false())
    is_mailed: Mapped[bool] = mapped_column(server_default=false())

    @property
    def created_at_utc(self) -> datetime:
        """`created_at`, which is loaded in the time zone of the database session, in UTC."""
        return self.created_at.astimezone(UTC)
