"""The attributes that the import derives from OSM tags and stores in the graph."""

from enum import IntEnum


class WayClass(IntEnum):
    CYCLEWAY = 0
    # A track or a path that is not dedicated to bicycles.
    PATH = 1
    QUIET_ROAD = 2
    SERVICE_ROAD = 3
    BUSY_ROAD_WITH_LANE = 4
    BUSY_ROAD = 5
    MAIN_ROAD = 6
    TRUNK_ROAD = 7
    PUSHING = 8
    STEPS = 9
    FERRY = 10


class Surface(IntEnum):
    PAVED = 0
    COBBLES = 1
    COMPACTED = 2
    LOOSE = 3
    UNKNOWN = 4


class Access(IntEnum):
    """Values between ALLOWED and FORBIDDEN are a last resort."""

    ALLOWED = 0
    # bicycle=use_sidepath
    SIDEPATH = 1
    # The wrong direction of a one-way dead end.
    CONTRAFLOW = 2
    PRIVATE = 3
    FORBIDDEN = 4


class Network(IntEnum):
    """Ordered by inclusion: the tourist network is signposted too."""

    NONE = 0
    SIGNPOSTED = 1
    TOURIST = 2
