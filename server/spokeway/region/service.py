from functools import lru_cache

from sqlalchemy import select, update

from spokeway.database import db, read_committed_rows
from spokeway.errors import OutsidePlanningAreaError, RegionNotImportedError
from spokeway.region.models import Region

SELECT_VERSION = select(Region.import_id, Region.content_version)


def get_current_region() -> Region:
    """Return the committed row, detached and shared by threads, so callers must not modify it.

    Its version is read on each call, which is how workers notice a new import or an edit.
    """
    versions = read_committed_rows(SELECT_VERSION)
    if not versions:
        raise RegionNotImportedError
    return load_region(**versions[0])


@lru_cache(maxsize=1)
def load_region(import_id: str, content_version: int) -> Region:
    """The arguments serve only as the cache key."""
    [row] = read_committed_rows(select(Region.__table__))
    return Region(**row)


def check_inside_planning_area(*, lat: float, lon: float) -> None:
    box = get_current_region().bounding_box
    if not box.contains(lat=lat, lon=lon):
        raise OutsidePlanningAreaError(f"lat={lat}, lon={lon} is outside bounding_box={box}")


def increment_content_version() -> None:
    """Invalidate every worker's caches of editable content when the transaction commits."""
    db.session.execute(update(Region).values(content_version=Region.content_version + 1))
