from sqlalchemy import select, update

from spokeway.database import db
from spokeway.errors import OutsidePlanningAreaError, RegionNotImportedError
from spokeway.region.models import Region


def get_current_region() -> Region:
    """Read the current import. Called per request, which is how workers notice a new one."""
    region = db.session.scalar(select(Region))
    if region is None:
        raise RegionNotImportedError
    return region


def check_inside_planning_area(*, lat: float, lon: float) -> None:
    box = get_current_region().bounding_box
    if not box.contains(lat=lat, lon=lon):
        raise OutsidePlanningAreaError(f"lat={lat}, lon={lon} is outside bounding_box={box}")


def increment_content_version() -> None:
    """Invalidate every worker's caches of editable content when the transaction commits."""
    db.session.execute(update(Region).values(content_version=Region.content_version + 1))
