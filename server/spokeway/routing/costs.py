"""Edge costs: length × penalty factor × network factor, raised further for restricted access."""

from collections.abc import Mapping
from typing import TypeVar

import numpy as np

from spokeway.routing.arrays import Floats, Integers
from spokeway.routing.attributes import Access, Network, Surface, WayClass
from spokeway.routing.graph import Streets
from spokeway.routing.request import RoutingMode

COST_UNITS_PER_METER = 10

# The factor table. An attribute value that is not listed has the factor 1.
WAY_CLASS_FACTORS = {
    WayClass.SERVICE_ROAD: 1.2,
    WayClass.BUSY_ROAD_WITH_LANE: 1.15,
    WayClass.BUSY_ROAD: 1.4,
    WayClass.MAIN_ROAD: 2.0,
    WayClass.TRUNK_ROAD: 4.0,
    WayClass.PUSHING: 4.0,
    WayClass.STEPS: 15.0,
    WayClass.FERRY: 2.0,
}
SURFACE_FACTORS = {
    Surface.COBBLES: 1.4,
    Surface.COMPACTED: 1.15,
    Surface.LOOSE: 2.2,
    Surface.UNKNOWN: 1.3,
}
# In beautiful mode, for an edge with no sight, wood or water near it.
NO_SCENERY_FACTOR = 1.25
NETWORK_FACTORS = {
    RoutingMode.BEAUTIFUL: {Network.TOURIST: 0.6},
    RoutingMode.CONVENIENT: {Network.TOURIST: 0.75, Network.SIGNPOSTED: 0.75},
}
LAST_RESORT_FACTORS = {Access.SIDEPATH: 10.0, Access.CONTRAFLOW: 20.0, Access.PRIVATE: 20.0}
# Added per edge, so that a gate or a few meters of private way are no shortcut either.
PRIVATE_SURCHARGE_M = 3000
# Added per edge, so that shortest rides on a street rather than pushes on a footway drawn over it.
PUSHING_SURCHARGE_M = 0.1

Attribute = TypeVar("Attribute", bound=int)


def compute_arc_costs(streets: Streets, scenery_scores: Floats, mode: RoutingMode) -> Integers:
    edges = streets.arc_edge
    factors = create_lookup_table(LAST_RESORT_FACTORS, default=1)[streets.arc_access]
    if mode is not RoutingMode.SHORTEST:
        factors *= create_lookup_table(WAY_CLASS_FACTORS, default=1)[streets.edge_way_class[edges]]
        factors *= create_lookup_table(SURFACE_FACTORS, default=1)[streets.edge_surface[edges]]
        factors *= create_lookup_table(NETWORK_FACTORS[mode], default=1)[streets.arc_network]
    if mode is RoutingMode.BEAUTIFUL:
        factors *= np.interp(scenery_scores[edges], [0, 1], [NO_SCENERY_FACTOR, 1])
    costs_m = streets.edge_length_m[edges] * factors
    costs_m[streets.arc_access == Access.PRIVATE] += PRIVATE_SURCHARGE_M
    costs_m[streets.edge_way_class[edges] == WayClass.PUSHING] += PUSHING_SURCHARGE_M
    return np.maximum(np.rint(costs_m * COST_UNITS_PER_METER), 1).astype(np.int32)


def create_lookup_table(values: Mapping[Attribute, float], default: float) -> Floats:
    """Return an array that uint8 attribute values index."""
    table = np.full(256, default, dtype=float)
    table[list(values)] = list(values.values())
    return table
