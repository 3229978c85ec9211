"""The tags that each kind of road can have. A road takes one variant, with the given weight."""

from spokeway_dev.demo_region.geometry import Tags

Variants = dict[str, list[tuple[int, Tags]]]

ONEWAY = {"oneway": "yes"}
SHARED_PATH = {"bicycle": "designated", "foot": "designated"}
CONTRAFLOW = {"oneway": "yes", "oneway:bicycle": "no"}

RURAL_STREETS = [
    (32, {"highway": "residential"}),
    (3, {"highway": "living_street", "surface": "paving_stones"}),
    (1, {"highway": "residential", **CONTRAFLOW}),
    (1, {"highway": "cycleway", **SHARED_PATH}),
]
RURAL_VARIANTS: Variants = {
    "primary": [(3, {"highway": "primary", "cycleway": "track"}), (2, {"highway": "primary"})],
    "secondary": [(1, {"highway": "secondary", "cycleway": "lane"}), (1, {"highway": "secondary"})],
    "tertiary": [(1, {"highway": "tertiary", "cycleway": "track"}), (3, {"highway": "tertiary"})],
    "ring": [(1, {"highway": "secondary", "cycleway": "lane"})],
    "lane": [
        (14, {"highway": "unclassified"}),
        (3, {"highway": "track", "tracktype": "grade1"}),
        (1, {"highway": "cycleway", **SHARED_PATH}),
    ],
    "waterside": [
        (4, {"highway": "cycleway", **SHARED_PATH}),
        (1, {"highway": "cycleway", "surface": "fine_gravel", **SHARED_PATH}),
    ],
    "rail_trail": [(1, {"highway": "cycleway", "railway": "abandoned", **SHARED_PATH})],
    "track": [
        (4, {"highway": "track", "tracktype": "grade1"}),
        (5, {"highway": "track", "tracktype": "grade2", "surface": "compacted"}),
        (3, {"highway": "track", "tracktype": "grade3", "surface": "gravel"}),
        (1, {"highway": "track", "tracktype": "grade4", "surface": "dirt"}),
        (2, {"highway": "path", "surface": "ground"}),
    ],
    "street": RURAL_STREETS,
    "collector": RURAL_STREETS,
    "park": [
        (1, {"highway": "path", "surface": "fine_gravel", **SHARED_PATH}),
        (1, {"highway": "cycleway", **SHARED_PATH}),
    ],
    "old_town": [
        (3, {"highway": "residential", "surface": "sett"}),
        (3, {"highway": "living_street", "surface": "paving_stones"}),
        (2, {"highway": "residential", **CONTRAFLOW}),
        (2, {"highway": "pedestrian", "surface": "sett", "bicycle": "yes"}),
    ],
}
METROPOLITAN_VARIANTS: Variants = RURAL_VARIANTS | {
    "track": [
        (8, {"highway": "unclassified"}),
        (3, {"highway": "cycleway", **SHARED_PATH}),
        (2, {"highway": "service"}),
        (1, {"highway": "service", "access": "private"}),
        (2, {"highway": "track", "tracktype": "grade2", "surface": "compacted"}),
        (2, {"highway": "track", "tracktype": "grade3", "surface": "gravel"}),
        (2, {"highway": "path", "surface": "ground"}),
        (3, {"highway": "footway", "surface": "fine_gravel"}),
    ],
    "collector": [
        (2, {"highway": "tertiary"}),
        (1, {"highway": "tertiary", "cycleway": "lane"}),
        (5, {"highway": "unclassified"}),
        (2, {"highway": "cycleway", **SHARED_PATH}),
    ],
    "street": [
        (22, {"highway": "residential"}),
        (4, {"highway": "residential", **ONEWAY}),
        (2, {"highway": "living_street", "surface": "paving_stones"}),
        (4, {"highway": "cycleway", **SHARED_PATH}),
        (2, {"highway": "cycleway", **SHARED_PATH, **ONEWAY}),
        (6, {"highway": "footway", "surface": "paving_stones"}),
        (2, {"highway": "service"}),
    ],
    "alley": [
        (10, {"highway": "footway", "surface": "paving_stones"}),
        (2, {"highway": "pedestrian", "surface": "paving_stones"}),
        (5, {"highway": "service"}),
        (1, {"highway": "service", "access": "private"}),
        (1, {"highway": "service", **ONEWAY}),
        (1, {"highway": "path", "surface": "compacted"}),
    ],
}
