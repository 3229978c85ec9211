"""Edits of rows that an import also writes."""

from collections.abc import Mapping
from typing import TypeVar

from psycopg.errors import LockNotAvailable
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from spokeway.backoffice.errors import ImportRunningError
from spokeway.database import db
from spokeway.places.cities import get_city_name
from spokeway.places.models import Place
from spokeway.region.service import check_inside_planning_area, increment_content_version
from spokeway.routing.models import NetworkNode

ROW_LOCK_TIMEOUT_S = 2

ImportedRow = TypeVar("ImportedRow", Place, NetworkNode)


def lock_row(model: type[ImportedRow], row_id: str) -> ImportedRow | None:
    """An import locks these rows until it commits, which is too long for a request to wait."""
    db.session.execute(select(func.set_config("lock_timeout", f"{ROW_LOCK_TIMEOUT_S}s", True)))
    try:
        return db.session.get(model, row_id, with_for_update=True)
    except OperationalError as error:
        if isinstance(error.orig, LockNotAvailable):
            raise ImportRunningError(f"A region import has locked row_id={row_id!r}") from error
        raise


def apply_changes(row: Place | NetworkNode, changes: Mapping[str, object]) -> None:
    """Set the columns, and protect those whose value changes from the next import."""
    changed_names = {name for name, value in changes.items() if getattr(row, name) != value}
    for name in changed_names:
        setattr(row, name, changes[name])
    # One imported and one edited coordinate would be a position that nobody chose.
    if changed_names & {"lat", "lon"}:
        changed_names |= {"lat", "lon"}
    row.edited_fields = sorted({*row.edited_fields, *changed_names})


def build_position_columns(*, lat: float, lon: float) -> dict[str, object]:
    check_inside_planning_area(lat=lat, lon=lon)
    return {"lat": lat, "lon": lon, "city": get_city_name(lat=lat, lon=lon)}


def commit_content() -> None:
    """Commit, and make every worker reload its nodes, sights and closures."""
    increment_content_version()
    db.session.commit()
