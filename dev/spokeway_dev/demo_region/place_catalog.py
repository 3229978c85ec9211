"""The kinds of sights and amenities, with their texts.

Texts may use {place} (the nearest settlement), {adjective} (its "…er" form), {surname},
{first_name}, {tree} and {saint}.
"""

from dataclasses import dataclass

from spokeway_dev.demo_region.geometry import Tags

MUSEUM_HOURS = "Tu-Su 10:00-17:00"
SUMMER_HOURS = "Apr-Oct: Tu-Su 10:00-18:00"
WEEKEND_HOURS = "Sa-Su 11:00-17:00"
DAYLIGHT_HOURS = "Mo-Su 09:00-18:00"


@dataclass(frozen=True)
class PlaceKind:
    setting: str
    """A key of the result of `places.find_settings`."""
    spacing_m: float
    tags: Tags
    variants: list[tuple[str, str]]
    """Pairs of name and description. An empty text is omitted."""
    opening_hours: str = ""


SIGHT_KINDS = [
    PlaceKind(
        "waterside",
        15_000,
        {"historic": "castle", "tourism": "attraction", "heritage": "4"},
        [
            (
                "Schloss {place}",
                "A baroque palace behind a double moat, built for the {surname} family. "
                "The lime avenue and the orangery garden are free to enter.",
            ),
            (
                "Wasserburg {place}",
                "This brick stronghold has stood on oak piles for six hundred years. "
                "Leave your bike at the gatehouse and cross the drawbridge on foot.",
            ),
            (
                "Haus {surname}",
                "A Renaissance manor with red-and-white shutters, mirrored in its own pond. "
                "On summer Sundays there is chamber music in the courtyard.",
            ),
        ],
        SUMMER_HOURS,
    ),
    PlaceKind(
        "hill",
        13_000,
        {"historic": "castle", "heritage": "4"},
        [
            (
                "Burg {place}",
                "The counts of {place} watched the salt road from this ridge. The last "
                "stretch is steep, and the view from the keep repays every pedal stroke.",
            ),
            (
                "Burgruine {tree}stein",
                "Only the shield wall and half a tower survived the siege of 1634. "
                "Jackdaws nest in the arrow slits, and the old bailey makes a fine picnic spot.",
            ),
        ],
    ),
    PlaceKind(
        "hill",
        7_000,
        {"tourism": "viewpoint"},
        [
            (
                "{adjective} Höhe",
                "An open hilltop with a long bench and the roofs of {place} below. "
                "On a clear day you can count eleven church spires.",
            ),
            (
                "{surname}turm",
                "A timber lookout that rises just above the treetops. Its 128 steps lead to "
                "the best sunset for miles around.",
            ),
            (
                "{tree}blick",
                "The trees part here for a sudden view across the valley. Come early in "
                "autumn, when the hills stand like islands in the mist.",
            ),
        ],
    ),
    PlaceKind(
        "industrial",
        6_000,
        {"historic": "industrial", "tourism": "attraction"},
        [
            (
                "Zeche {first_name} {surname}",
                "The green headframe of the last colliery in {place} still towers over the "
                "town. Former miners lead tours through the engine house and the lamp room.",
            ),
            (
                "{adjective} Hütte",
                "A blast furnace that went cold in 1987 and was left to the birches. "
                "Walkways climb through the pipework, which is lit in colour after dark.",
            ),
            (
                "Weberei {surname}",
                "Forty looms still clatter under the sawtooth roof of this textile mill, "
                "all driven by one polished steam engine.",
            ),
        ],
        MUSEUM_HOURS,
    ),
    PlaceKind(
        "old_town",
        8_000,
        {"tourism": "museum"},
        [
            (
                "Stadtmuseum {place}",
                "Eight centuries of {place} in a creaking merchant's house, from the town "
                "charter to a complete 1950s grocery.",
            ),
            (
                "Kunsthaus {surname}",
                "A small, bright gallery that grew from one collector's love of expressionist "
                "landscapes. The sculpture courtyard has a café.",
            ),
            (
                "Fahrradmuseum {place}",
                "Two hundred bicycles, from wooden running machines to carbon racers. "
                "The brave may try a penny-farthing in the yard.",
            ),
            (
                "Druckereimuseum {place}",
                "Set a line of lead type and print your own postcard in a workshop that "
                "produced the local paper for a hundred years.",
            ),
        ],
        MUSEUM_HOURS,
    ),
    PlaceKind(
        "center",
        7_000,
        {"amenity": "place_of_worship", "religion": "christian", "tourism": "attraction"},
        [
            (
                "St. {saint} {place}",
                "A Romanesque church of green sandstone, cool even in August. Medieval "
                "frescoes came to light under the whitewash in 1961.",
            ),
            (
                "Stiftskirche {place}",
                "The twisted spire has guided travellers to {place} since the 1400s. "
                "Inside are a carved oak altar and a much-loved baroque organ.",
            ),
            (
                "Alte Kirche {place}",
                "Half-timbered houses stand in a ring around this little church. "
                "Cyclists will find water and a guest book in the porch.",
            ),
        ],
        DAYLIGHT_HOURS,
    ),
    PlaceKind(
        "old_town",
        15_000,
        {"historic": "city_gate"},
        [
            (
                "{adjective} Tor",
                "The last of four gates in the town wall. Cart axles have worn deep grooves "
                "into the stones of its arch.",
            ),
            (
                "Pulverturm {place}",
                "The town kept its gunpowder behind these walls, three metres thick. "
                "Today the tower houses nothing more dangerous than kestrels.",
            ),
        ],
    ),
    PlaceKind(
        "farmland",
        16_000,
        {"man_made": "windmill"},
        [
            (
                "{adjective} Windmühle",
                "A white tower mill from 1848, restored by volunteers. When the wind is "
                "right they grind rye and sell the bread still warm.",
            ),
            (
                "{surname}-Mühle",
                "The whole wooden body of this post mill turns to face the wind. "
                "You can see its sails long before you reach it.",
            ),
        ],
        WEEKEND_HOURS,
    ),
    PlaceKind(
        "forest",
        14_000,
        {"leisure": "nature_reserve"},
        [
            (
                "{adjective} Moor",
                "A boardwalk crosses this raised bog, white with cotton grass in May. "
                "Cranes rest here on their way south.",
            ),
            (
                "{adjective} Urwald",
                "No tree has been felled here for a century. Listen for black woodpeckers "
                "among the fallen beeches.",
            ),
        ],
    ),
    PlaceKind(
        "park",
        12_000,
        {"leisure": "garden", "tourism": "attraction"},
        [
            (
                "Rosengarten {place}",
                "Three hundred kinds of rose around a cast-iron bandstand, at their best "
                "from June to September.",
            ),
            (
                "{surname}park",
                "A factory owner's gift to the town, with old plane trees, a duck pond and "
                "plenty of lawn for a rest.",
            ),
        ],
    ),
    PlaceKind(
        "forest",
        30_000,
        {"tourism": "zoo"},
        [
            (
                "Wildpark {place}",
                "Red deer, wild boar and a shy pair of lynx live in large woodland "
                "enclosures. The round walk takes about an hour.",
            ),
        ],
        DAYLIGHT_HOURS,
    ),
    PlaceKind(
        "waterside",
        21_000,
        {"tourism": "artwork"},
        [
            (
                "Wellenbogen {place}",
                "An arch of weathered steel by {first_name} {surname}. Stand beneath it on a "
                "windy day and it hums.",
            ),
            (
                "Der Treidler von {place}",
                "A bronze bargeman leans into his rope, in memory of those who once hauled "
                "boats along this bank.",
            ),
        ],
    ),
]

CAFE_NAMES = ["Café {first_name}", "Bäckerei {surname}", "Café {tree}hof", "Kaffeestube {place}"]
AMENITY_KINDS = [
    PlaceKind("center", 4_500, {"amenity": "cafe"}, [(n, "") for n in CAFE_NAMES], DAYLIGHT_HOURS),
    PlaceKind(
        "waterside",
        11_000,
        {"amenity": "cafe", "outdoor_seating": "yes"},
        [("Ufercafé {place}", "Homemade cake and waffles on a terrace by the water.")],
        SUMMER_HOURS,
    ),
    PlaceKind("center", 8_000, {"amenity": "drinking_water"}, [("", "")]),
    PlaceKind("old_town", 5_000, {"amenity": "toilets"}, [("", "")]),
    PlaceKind("waterside", 11_000, {"amenity": "bicycle_repair_station"}, [("", "")]),
    PlaceKind(
        "old_town", 12_000, {"shop": "bicycle"}, [("Zweirad {surname}", "")], "Mo-Sa 09:00-18:00"
    ),
    PlaceKind("forest", 7_500, {"amenity": "shelter"}, [("Schutzhütte {tree}grund", "")]),
]
