"""Tour descriptions: an outline's introduction, followed by what the route really passes."""

from spokeway.places.categories import Subcategory
from spokeway.routing.route import Route, RouteSight
from spokeway.tours.models import TourKind
from spokeway_dev.seed.catalogue import TourOutline
from spokeway_dev.seed.facts import TourFacts

MAX_LISTED_TOWN_COUNT = 4
FLAT_ASCENT_M_PER_KM = 5
HILLY_ASCENT_M_PER_KM = 12

SIGHT_SENTENCES: dict[str, str] = {
    Subcategory.ATTRACTION: "Leave some time for {name}, {position}.",
    Subcategory.MUSEUM: "{name}, {position}, offers a roof and plenty to see should it rain.",
    Subcategory.CASTLE: "The walls of {name} come into view {position}.",
    Subcategory.INDUSTRIAL_HERITAGE: "{name}, {position}, recalls the region's working past.",
    Subcategory.VIEWPOINT: "Get off the bike at {name}, {position}, and take in the view.",
    Subcategory.CHURCH: "{name}, {position}, is a quiet spot to catch your breath.",
    Subcategory.MILL: "Have the camera ready {position}, where you pass {name}.",
    Subcategory.PARK: "{name}, {position}, is made for a picnic.",
    Subcategory.NATURE: "Slow down and listen to the birds at {name}, {position}.",
    Subcategory.ZOO: "Children will want to stop at {name}, {position}.",
}
OTHER_SIGHT_SENTENCE = "Look out for {name} {position}."


def write_description(outline: TourOutline, facts: TourFacts) -> str:
    introduction = facts.fill_text(outline.introduction)
    if outline.kind in (TourKind.COMMUNITY, TourKind.PRIVATE):
        return introduction
    itinerary = [describe_towns(facts), *map(describe_sight, facts.highlights)]
    practicalities = [describe_climbing(facts.route), describe_ways(facts.route)]
    return "\n\n".join([introduction, " ".join(itinerary), " ".join(filter(None, practicalities))])


def describe_towns(facts: TourFacts) -> str:
    if not facts.towns:
        if facts.start == facts.finish:
            return f"You stay in and around {facts.start} all the way."
        return f"The way leads from {facts.start} to {facts.finish}."
    *first_towns, last_town = facts.towns[:MAX_LISTED_TOWN_COUNT]
    towns = f"{', '.join(first_towns)} and {last_town}" if first_towns else last_town
    ending = "and back again" if facts.start == facts.finish else f"to {facts.finish}"
    return f"From {facts.start} you ride by way of {towns} {ending}."


def describe_sight(sight: RouteSight) -> str:
    kilometer = round(sight["distM"] / 1000)
    position = f"after {kilometer} km" if kilometer else "right at the start"
    template = SIGHT_SENTENCES.get(sight["subcategory"], OTHER_SIGHT_SENTENCE)
    return template.format(name=sight["name"], position=position)


def describe_climbing(route: Route) -> str:
    ascent_m = route["ascentM"]
    if ascent_m is None:
        return ""
    ascent_m_per_km = ascent_m * 1000 / route["distanceM"]
    if ascent_m_per_km < FLAT_ASCENT_M_PER_KM:
        return "There is hardly a slope to speak of, so any bike will do."
    if ascent_m_per_km < HILLY_ASCENT_M_PER_KM:
        return f"The land rolls gently, for {ascent_m} m of climbing in all."
    return f"With {ascent_m} m of climbing, low gears or a charged battery are welcome."


def describe_ways(route: Route) -> str:
    calm_m = sum(
        section["endM"] - section["startM"]
        for section in route["sections"]
        if section["wayType"] in ("bikePath", "quietRoad")
    )
    calm_percent = round(100 * calm_m / route["distanceM"])
    share = "All" if calm_percent == 100 else f"{calm_percent}%"
    signs = " Just follow the numbered signs." if len(route["nodes"]) > 2 else ""
    return f"{share} of the way runs on bike paths and quiet roads.{signs}"
