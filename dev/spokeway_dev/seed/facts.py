"""The names and figures of a route that the seeded texts mention."""

import textwrap
from collections import Counter
from dataclasses import dataclass

import numpy as np

from spokeway.places.cities import load_city_index
from spokeway.places.service import load_sights
from spokeway.region.service import get_current_region
from spokeway.routing.route import Route, RouteSight
from spokeway.tours.schemas import MAX_TITLE_LENGTH

HIGHLIGHT_COUNT = 3
CITY_SAMPLE_COUNT = 40
# Longer names, such as a museum's full legal one, read badly in a title.
MAX_LANDMARK_LENGTH = 28


@dataclass(frozen=True)
class TourFacts:
    route: Route
    start: str
    finish: str
    # The towns between start and finish, in riding order.
    towns: list[str]
    # The best sights, in riding order.
    highlights: list[RouteSight]
    # The best sight that no earlier title names, or else a town.
    landmark: str

    def fill_text(self, template: str) -> str:
        return template.format(
            start=self.start,
            finish=self.finish,
            town=self.towns[len(self.towns) // 2] if self.towns else self.finish,
            landmark=self.landmark,
            km=round(self.route["distanceM"] / 1000),
        )

    def fill_title(self, template: str) -> str:
        return textwrap.shorten(self.fill_text(template), MAX_TITLE_LENGTH, placeholder="…")


class FactCollector:
    def __init__(self) -> None:
        self.region_name = get_current_region().name
        self.city_index = load_city_index()
        self.ranks = {sight.id: sight.rank for sight in load_sights()}
        self.landmark_counts: Counter[str] = Counter()

    def collect_facts(self, route: Route) -> TourFacts:
        cities = self.list_cities(route)
        towns = [city for city in dict.fromkeys(cities) if city not in (cities[0], cities[-1])]
        sights = sorted(route["sights"], key=lambda sight: -self.ranks.get(sight["id"], 0))
        names = [sight["name"] for sight in sights if len(sight["name"]) <= MAX_LANDMARK_LENGTH]
        landmark = min(names or towns or cities, key=lambda name: self.landmark_counts[name])
        self.landmark_counts[landmark] += 1
        highlights = select_highlights(sights, landmark)
        return TourFacts(route, cities[0], cities[-1], towns, highlights, landmark)

    def list_cities(self, route: Route) -> list[str]:
        coordinates = np.array(route["geometry"]["coordinates"])
        indexes = np.linspace(0, len(coordinates) - 1, CITY_SAMPLE_COUNT).astype(int)
        lons, lats = coordinates[indexes].T
        return [name or self.region_name for name in self.city_index.get_names(lats, lons)]


def select_highlights(sights_by_rank: list[RouteSight], landmark: str) -> list[RouteSight]:
    """The landmark and the next best sights, one per subcategory."""
    best_by_subcategory: dict[str, RouteSight] = {}
    for sight in sorted(sights_by_rank, key=lambda sight: sight["name"] != landmark):
        best_by_subcategory.setdefault(sight["subcategory"], sight)
    highlights = list(best_by_subcategory.values())[:HIGHLIGHT_COUNT]
    return sorted(highlights, key=lambda sight: sight["distM"])
