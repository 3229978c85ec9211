from dataclasses import dataclass, field

from spokeway.places.categories import Category, Subcategory


@dataclass
class PlaceRecord:
    """The columns of `places` that an import writes."""

    id: str
    name: str
    category: Category
    subcategory: Subcategory
    rank: int
    lat: float
    lon: float
    city: str
    description: str = ""
    opening_notes: str | None = None
    stop_id: str | None = None
    vehicle_types: list[str] = field(default_factory=list)
