"""The stretches of a route that share a way type, a surface and a network."""

import numpy as np

from spokeway.routing.arrays import find_runs
from spokeway.routing.attributes import Access, Network, Surface, WayClass
from spokeway.routing.graph import Streets
from spokeway.routing.line import RouteLine
from spokeway.routing.route import NetworkName, RouteSection, SurfaceName, WayTypeName

WAY_TYPE_NAMES: dict[int, WayTypeName] = {
    WayClass.CYCLEWAY: "bikePath",
    WayClass.PATH: "bikePath",
    WayClass.QUIET_ROAD: "quietRoad",
    WayClass.SERVICE_ROAD: "quietRoad",
    WayClass.BUSY_ROAD_WITH_LANE: "busyRoad",
    WayClass.BUSY_ROAD: "busyRoad",
    WayClass.MAIN_ROAD: "busyRoad",
    WayClass.TRUNK_ROAD: "busyRoad",
    WayClass.PUSHING: "pushing",
    WayClass.STEPS: "steps",
    WayClass.FERRY: "ferry",
}
SURFACE_NAMES: dict[int, SurfaceName] = {
    Surface.PAVED: "paved",
    Surface.COBBLES: "cobbles",
    Surface.COMPACTED: "unpaved",
    Surface.LOOSE: "unpaved",
    Surface.UNKNOWN: "unknown",
}
NETWORK_NAMES: dict[int, NetworkName] = {
    Network.NONE: "none",
    Network.SIGNPOSTED: "signposted",
    Network.TOURIST: "tourist",
}


def list_sections(streets: Streets, line: RouteLine) -> list[RouteSection]:
    """Return sections that cover the line without gaps. Adjacent ones differ."""
    arcs = line.arcs
    way_classes = streets.edge_way_class[line.edges]
    way_classes[streets.arc_access[arcs] == Access.CONTRAFLOW] = WayClass.PUSHING
    attributes = np.stack(
        [way_classes, streets.edge_surface[line.edges], streets.arc_network[arcs]]
    )
    # The product packs each traversal's three uint8 attributes into one integer.
    starts, stops = find_runs(np.array([1 << 16, 1 << 8, 1]) @ attributes)
    boundaries_m = np.rint(line.boundaries_m).astype(int)

    sections: list[RouteSection] = []
    previous_names = None
    for start_m, end_m, (way_class, surface, network) in zip(
        boundaries_m[starts].tolist(),
        boundaries_m[stops].tolist(),
        attributes[:, starts].T.tolist(),
        strict=True,
    ):
        names = (WAY_TYPE_NAMES[way_class], SURFACE_NAMES[surface], NETWORK_NAMES[network])
        if names == previous_names:
            sections[-1]["endM"] = end_m
        elif end_m > start_m:
            sections.append(
                RouteSection(
                    startM=start_m, endM=end_m, wayType=names[0], surface=names[1], network=names[2]
                )
            )
            previous_names = names
    return sections
