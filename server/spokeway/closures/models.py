from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from spokeway.database import Model, generate_id


class Closure(Model):
    """In force from `starts_at` until just before `ends_at`.

    It refers to no edge or way. Workers match its line to the graph of each import.
    """

    __tablename__ = "closures"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    note: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # The {lat, lon} positions that the editor chose.
    points: Mapped[list[dict[str, float]]] = mapped_column(JSONB)
    # [lon, lat] along the ways through `points`.
    coordinates: Mapped[list[list[float]]] = mapped_column(JSONB)
