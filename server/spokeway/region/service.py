from sqlalchemy import select, update

from spokeway.database import db, read_committed_row
from spokeway.errors import OutsidePlanningAreaError, RegionNotImportedError
from spokeway.region.models import Region

SELECT_REGION = select(Region.__table__)


def get_current_region() -> Region:
    """Read the current import. Called per request, which is how workers notice a new one."""
    row = read_committed_row(SELECT_REGION)
    if row is None:
        raise RegionNotImportedError
    return Region(**row)


def check_inside_planning_area(*, lat: float, lon: float) -> None:
    box = get_current_region().bounding_box
    if not box.contains(lat=lat, lon=lon):
        raise OutsidePlanningAreaError(f"lat={lat}, lon={lon} is outside bounding_box={box}")


def increment_content_version() -> None:
    """Invalidate every worker's caches of editable content when the transaction commits."""
    db.session.execute(update(Region).values(content_version=Region.content_version + 1))
