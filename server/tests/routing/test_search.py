"""The search against scipy's Dijkstra, on a seeded random street grid."""

from concurrent.futures import ThreadPoolExecutor
from itertools import product

import numpy as np
import pytest
from scipy.sparse.csgraph import dijkstra

from spokeway.routing.build.landmarks import build_cost_matrix
from spokeway.routing.path import EdgePosition
from spokeway.routing.request import RoutingMode
from spokeway.routing.router import get_router
from tests.support.osm_builder import OsmBuilder
from tests.support.routes import CYCLEWAY, STREET, add_connection, post_route

GRID_SIZE = 25
QUERY_COUNT = 100
WAY_TAGS = [
    STREET,
    CYCLEWAY | {"lcn": "yes"},
    STREET | {"oneway": "yes"},
    STREET | {"oneway": "-1"},
    STREET | {"access": "private"},
    {"highway": "primary"},
    {"highway": "steps"},
]


@pytest.fixture(scope="module")
def grid_app(create_isolated_app, tmp_path_factory):
    random, osm = np.random.default_rng(7), OsmBuilder()
    for x, y, (dx, dy) in product(range(GRID_SIZE), range(GRID_SIZE), [(1, 0), (0, 1)]):
        # Two ways between one pair of vertices are parallel arcs.
        for _ in range(random.choice([1, 1, 1, 2])):
            bend = tuple(
                (np.array([x + dx / 2, y + dy / 2]) * 200 + random.normal(0, 30, 2)).tolist()
            )
            points = [(x * 200, y * 200), bend, ((x + dx) * 200, (y + dy) * 200)]
            if random.random() < 0.2:
                add_connection(osm, points)
            else:
                osm.add_way(points, random.choice(WAY_TAGS))
    return create_isolated_app(osm.write_region(tmp_path_factory.mktemp("grid")))


@pytest.fixture
def router(grid_app):
    with grid_app.app_context():
        return get_router()


def assert_costs_match_dijkstra(search, arc_costs, terminal_count=1):
    random, streets = np.random.default_rng(11), search.streets
    expected_costs = dijkstra(build_cost_matrix(streets, arc_costs))
    for _ in range(QUERY_COUNT):
        edges = random.integers(len(streets.edge_arcs), size=(2, terminal_count))
        sources, targets = (
            [EdgePosition(edge, streets.edge_measures_m[edge, 0]) for edge in row] for row in edges
        )

        leg = search.find_leg(sources, targets)

        assert leg.cost == expected_costs[np.ix_(*streets.edge_vertices[edges, 0])].min()
        assert leg.cost == arc_costs[leg.path.arcs].sum()


@pytest.mark.parametrize("terminal_count", [1, 3])
@pytest.mark.parametrize("mode", RoutingMode)
def test_costs_match_dijkstra(router, mode, terminal_count):
    with router.searches.open_search(mode) as search:
        assert_costs_match_dijkstra(search, router.graph.profiles[mode].arc_cost, terminal_count)


def test_raised_costs_match_dijkstra_and_end_with_their_block(router):
    streets, mode = router.graph.streets, RoutingMode.BEAUTIFUL
    arc_costs = router.graph.profiles[mode].arc_cost
    edges = np.arange(0, len(streets.edge_arcs), 3)
    raised_costs = np.where(np.isin(streets.arc_edge, edges), arc_costs * 4, arc_costs)

    with router.searches.open_search(mode) as search:
        with search.raise_costs(edges, 4):
            assert_costs_match_dijkstra(search, raised_costs)
        assert_costs_match_dijkstra(search, arc_costs)


def test_concurrent_requests_give_the_same_routes_as_sequential_ones(grid_app):
    plans = np.random.default_rng(3).uniform(0, GRID_SIZE * 200, (40, 4, 2)).tolist()

    def request_route(points):
        return post_route(grid_app.test_client(), points).json["geometry"]

    with ThreadPoolExecutor(4) as executor:
        assert list(executor.map(request_route, plans)) == list(map(request_route, plans))
