from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from spokeway.database import Model, generate_id

MIN_RATING = 1
MAX_RATING = 5


class Experience(Model):
    __tablename__ = "experiences"
    __table_args__ = (
        UniqueConstraint("author_id", "tour_id"),
        CheckConstraint(f"rating BETWEEN {MIN_RATING} AND {MAX_RATING}", name="rating"),
        Index("ix_experiences_listing", "tour_id", "created_at", "id"),
        # Yields a tour's rating without reading the table.
        Index("ix_experiences_rating", "tour_id", "rating"),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    tour_id: Mapped[str] = mapped_column(ForeignKey("tours.id", ondelete="CASCADE"))
    author_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    rating: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
