import numpy as np
import pytest

from spokeway.routing.elevation import sum_ascent_and_descent_m
from tests.support.routes import STREET

START, END = (0, 0), (10_000, 0)


@pytest.mark.parametrize("stopovers", [[], [(1200, 0)]], ids=["through", "stopover_inside"])
def test_tunnel_under_a_hill_has_no_ascent(osm, plan, stopovers):
    osm.set_terrain(lambda x_m, y_m: 50 + 40 * (abs(x_m - 1200) < 200))
    osm.add_way([START, (1000, 0)], STREET)
    for start_m, end_m in [(1000, 1150), (1150, 1250), (1250, 1400)]:
        osm.add_way([(start_m, 0), (end_m, 0)], STREET | {"tunnel": "yes"})
    osm.add_way([(1400, 0), (2400, 0)], STREET)

    assert plan(START, *stopovers, (2400, 0))["ascentM"] == 0


def test_route_that_ends_on_a_viaduct_does_not_descend_into_the_valley(osm, plan):
    osm.set_terrain(lambda x_m, y_m: 50 - 40 * (abs(x_m - 1200) < 200))
    osm.add_way([START, (1000, 0)], STREET)
    osm.add_way([(1000, 0), (1400, 0)], STREET | {"bridge": "yes"})

    assert plan(START, (1300, 0))["descentM"] <= 1


def test_noise_on_flat_terrain_adds_little_ascent(osm, plan):
    osm.set_terrain(lambda x_m, y_m: np.random.default_rng(1).normal(50, 2, x_m.shape))
    osm.add_way([START, END], STREET)

    assert plan(START, END)["ascentM"] < 20


def test_steady_gentle_slope_is_counted_in_full(osm, plan):
    osm.set_terrain(lambda x_m, y_m: 0.015 * y_m)
    osm.add_way([START, (0, 10_000)], STREET)

    uphill, downhill = plan(START, (0, 10_000)), plan((0, 10_000), START)

    assert (uphill["ascentM"], uphill["descentM"]) == (pytest.approx(150, abs=2), 0)
    assert (downhill["ascentM"], downhill["descentM"]) == (0, pytest.approx(150, abs=2))


def test_profile_is_sampled_every_50_m_and_at_the_end(osm, plan):
    osm.set_terrain(lambda x_m, y_m: 100 + 0.1 * x_m)
    osm.add_way([START, (120, 0)], STREET)

    assert plan(START, (120, 0))["elevation"] == [
        {"distM": distance_m, "eleM": pytest.approx(100 + 0.1 * distance_m, abs=1.5)}
        for distance_m in (0, 50, 100, 120)
    ]


def test_void_in_the_raster_adds_no_ascent(osm, plan):
    osm.set_terrain(lambda x_m, y_m: np.where(abs(x_m - 5000) < 100, -32768, 50))
    osm.add_way([START, END], STREET)

    assert plan(START, END)["ascentM"] == 0


def test_region_without_a_raster_has_no_elevation_figures(osm, plan):
    osm.add_way([START, END], STREET)

    route = plan(START, END)

    assert (route["elevation"], route["ascentM"], route["descentM"]) == ([], None, None)


@pytest.mark.parametrize(("peak_m", "expected"), [(1.0, (0, 0)), (1.1, (1, 1))])
def test_delta_counts_once_it_exceeds_1_m(peak_m, expected):
    assert sum_ascent_and_descent_m([0, peak_m, 0]) == expected
