"""Every place for the map. The list has megabytes, so each worker keeps it compressed."""

from threading import Condition

from cachetools import LRUCache, cached
from isal import igzip
from sqlalchemy import Text, func, null, select, true

from spokeway.database import db
from spokeway.places.categories import Category
from spokeway.places.models import Place
from spokeway.region.service import get_current_region


def load_compressed_markers(category: Category | None) -> bytes:
    """Return the list's JSON as gzip."""
    region = get_current_region()
    return encode_markers(region.import_id, region.content_version, category)


@cached(LRUCache(maxsize=len(Category) + 1), condition=Condition())
def encode_markers(import_id: str, content_version: int, category: Category | None) -> bytes:
    """`import_id` and `content_version` serve only as parts of the cache key."""
    markers = (
        select(Place.id, Place.name, Place.category, Place.subcategory, Place.rank)
        .add_columns(Place.lat, Place.lon)
        .where(~Place.is_hidden, Place.category == category if category else true())
        .order_by(Place.id)
        .subquery()
    )
    # PostgreSQL encodes them, because a worker keeps the memory that Python objects once took.
    items = func.array(select(markers.table_valued()).scalar_subquery())
    page = func.json_build_object("items", items, "nextCursor", null())
    # Without a timestamp, all workers produce the same bytes and therefore the same ETag.
    return igzip.compress(db.session.scalars(select(page.cast(Text))).one().encode(), mtime=0)
