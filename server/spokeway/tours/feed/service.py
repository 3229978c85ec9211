from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from sqlalchemy import and_, or_

from spokeway.pagination import Page
from spokeway.places.categories import Category
from spokeway.places.service import PlaceFilter, list_places, load_nearest_nodes
from spokeway.tours.cards import TourCard, fetch_card_page, select_public_cards
from spokeway.tours.listing import FEATURED_THEN_NEWEST
from spokeway.tours.models import Tour, TourKind

OVERVIEW_ITEMS_PER_CATEGORY = 8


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
        return list_sights(cursor, limit)
    query = select_public_cards(viewer_id).where(TOUR_CONDITIONS[category])
    page = fetch_card_page(query, FEATURED_THEN_NEWEST, viewer_id, cursor, limit)
    items = [FeedItem(card.tour.id, category, tour=card) for card in page.items]
    return Page(items, page.next_cursor)


def list_sights(cursor: str | None, limit: int) -> Page[FeedItem]:
    page = list_places(PlaceFilter(category=Category.SIGHT), cursor, limit)
    nodes = load_nearest_nodes([place.id for place in page.items])
    node_numbers = {place_id: node.number for place_id, node in nodes.items()}
    items = [
        FeedItem(
            place.id,
            FeedCategory.SIGHT,
            sight={**place._asdict(), "nearest_node_number": node_numbers.get(place.id)},
        )
        for place in page.items
    ]
    return Page(items, page.next_cursor)
