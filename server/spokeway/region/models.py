from datetime import datetime
from pathlib import Path
from typing import Any

from flask import current_app
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from spokeway.database import Model
from spokeway.region.bounding_box import BoundingBox


class Region(Model):
    """The current import. The table holds at most one row."""

    __tablename__ = "region"

    import_id: Mapped[str] = mapped_column(primary_key=True)
    # Incremented by each editor's change; workers key their in-memory caches on it.
    content_version: Mapped[int] = mapped_column(default=0)
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())
    name: Mapped[str]
    timezone: Mapped[str]
    west: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    north: Mapped[float]
    elevation_attribution: Mapped[str | None]
    city_map: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    efa_url: Mapped[str | None]

    @property
    def bounding_box(self) -> BoundingBox:
        return BoundingBox(self.west, self.south, self.east, self.north)

    @property
    def directory(self) -> Path:
        """Holds this import's graph files and tile cache."""
        return get_imports_directory() / self.import_id


def get_imports_directory() -> Path:
    data_directory: Path = current_app.config["DATA_DIRECTORY"]
    return data_directory / "imports"
