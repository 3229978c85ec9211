from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from spokeway.database import Model, generate_id, store_by_value


class ReportReason(StrEnum):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    DANGEROUS = "dangerous"
    PRIVACY = "privacy"
    OTHER = "other"


class Report(Model):
    """An open report of one tour or one experience. It is deleted with its target."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("num_nonnulls(tour_id, experience_id) = 1", name="one_target"),
        UniqueConstraint("tour_id", "reporter_id"),
        UniqueConstraint("experience_id", "reporter_id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    reporter_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    tour_id: Mapped[str | None] = mapped_column(ForeignKey("tours.id", ondelete="CASCADE"))
    experience_id: Mapped[str | None] = mapped_column(
        ForeignKey("experiences.id", ondelete="CASCADE")
    )
    reason: Mapped[ReportReason] = mapped_column(store_by_value(ReportReason))
    comment: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Block(Model):
    """Hides the tours and experiences of `blocked_user_id` from `user_id`."""

    __tablename__ = "blocks"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
