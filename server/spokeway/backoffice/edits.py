"""Edits of rows that an import also writes."""

from collections.abc import Mapping

from spokeway.database import db
from spokeway.errors import OutsidePlanningAreaError
from spokeway.places.cities import get_city_name
from spokeway.places.models import Place
from spokeway.region.service import get_current_region, increment_content_version
from spokeway.routing.models import NetworkNode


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


def check_inside_planning_area(*, lat: float, lon: float) -> None:
    box = get_current_region().bounding_box
    if not box.contains(lat=lat, lon=lon):
        raise OutsidePlanningAreaError(f"lat={lat}, lon={lon} is outside bounding_box={box}")


def commit_content() -> None:
    """Commit, and make every worker reload its nodes, sights and closures."""
    increment_content_version()
    db.session.commit()
