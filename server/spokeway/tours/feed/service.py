from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache
from typing import Any

from sqlalchemy import and_, func, or_, select

from spokeway.database import db
from spokeway.pagination import Page
from spokeway.places.categories import Category
from spokeway.places.models import Place
from spokeway.places.service import PlaceFilter, list_places
from spokeway.region.service import get_current_region
from spokeway.routing.models import NetworkNode
from spokeway.tours.cards import TourCard, fetch_card_page, select_public_cards
from spokeway.tours.models import Tour, TourKind

OVERVIEW_ITEMS_PER_CATEGORY = 8
CACHED_SIGHT_PAGE_COUNT = 32


class FeedCategory(StrEnum):
    OFFICIAL_ROUTE = "officialRoute"
    SIGHT = "sight"
    COMMUNITY_TIP = "communityTip"


# A rider's tour reaches the feed only once an editor features it.
TOUR_CONDITIONS = {
    FeedCategory.OFFICIAL_ROUTE: Tour.kind == TourKind.OFFICIAL,
    FeedCategory.COMMUNITY_TIP: or_(
        Tour.kind == TourKind.TIP, and_(Tour.kind == TourKind.COMMUNITY, Tour.is_featured)
    ),
}


@dataclass(frozen=True)
class FeedItem:
    id: str
    category: FeedCategory
    tour: TourCard | None = None
    sight: dict[str, Any] | None = None


def list_overview(viewer_id: str | None, limit: int) -> Page[FeedItem]:
    """Return the first items of each category, in one page."""
    item_count = min(limit, OVERVIEW_ITEMS_PER_CATEGORY)
    pages = [list_category(category, viewer_id, None, item_count) for category in FeedCategory]
    return Page([item for page in pages for item in page.items])


def list_category(
    category: FeedCategory, viewer_id: str | None, cursor: str | None, limit: int
) -> Page[FeedItem]:
    if category is FeedCategory.SIGHT:
        region = get_current_region()
        return list_sights(region.import_id, region.content_version, cursor, limit)
    query = (
        select_public_cards(viewer_id)
        .where(TOUR_CONDITIONS[category])
        .order_by(Tour.is_featured.desc(), Tour.published_at.desc(), Tour.id.desc())
    )
    page = fetch_card_page(query, viewer_id, cursor, limit)
    items = [FeedItem(card.tour.id, category, tour=card) for card in page.items]
    return Page(items, page.next_cursor)


@lru_cache(maxsize=CACHED_SIGHT_PAGE_COUNT)
def list_sights(
    import_id: str, content_version: int, cursor: str | None, limit: int
) -> Page[FeedItem]:
    """`import_id` and `content_version` serve only as parts of the cache key."""
    page = list_places(PlaceFilter(category=Category.SIGHT), cursor, limit)
    node_numbers = load_nearest_node_numbers([place.id for place in page.items])
    items = [
        FeedItem(
            place.id,
            FeedCategory.SIGHT,
            sight={**place._asdict(), "nearest_node_number": node_numbers.get(place.id)},
        )
        for place in page.items
    ]
    return Page(items, page.next_cursor)


def load_nearest_node_numbers(place_ids: list[str]) -> dict[str, int | None]:
    north = NetworkNode.lat - Place.lat
    east = (NetworkNode.lon - Place.lon) * func.cosd(Place.lat)
    nearest_number = (
        select(NetworkNode.number)
        .where(~NetworkNode.is_hidden)
        .order_by(north * north + east * east, NetworkNode.id)
        .limit(1)
        .correlate(Place)
        .scalar_subquery()
    )
    query = select(Place.id, nearest_number).where(Place.id.in_(place_ids))
    return dict(db.session.execute(query).all())
