import pytest
from shapely import LineString

from spokeway.maps.multipolygons import assemble_multipolygon
from tests.maps.support import build_square


@pytest.mark.parametrize(
    "outer_ways",
    [
        pytest.param([[(0, 0), (10, 0), (10, 4)], [(0, 0), (0, 4), (10, 4)]], id="complete_ring"),
        pytest.param([[(0, 0), (10, 0), (10, 4), (0, 4)]], id="missing_member"),
        pytest.param([[(0, 0), (10, 0)], [(0, 4), (10, 4)]], id="parallel_river_banks"),
        pytest.param([[(0, 0), (10, 0)], [(10, 4), (0, 4)]], id="opposite_river_banks"),
    ],
)
def test_outer_ways_form_one_rectangle(outer_ways):
    assert assemble_multipolygon([LineString(way) for way in outer_ways], []).area == 40


def test_outer_ring_inside_a_hole_is_kept():
    outer_lines = [LineString(build_square(10)), LineString(build_square(2))]

    area = assemble_multipolygon(outer_lines, [LineString(build_square(6))])

    assert area.area == 100 - 36 + 4


def test_self_intersecting_ring_becomes_valid():
    area = assemble_multipolygon([LineString([(0, 0), (4, 4), (4, 0), (0, 4), (0, 0)])], [])

    assert (area.is_valid, area.area) == (True, 8)


@pytest.mark.parametrize("outer_lines", [[], [LineString([(0, 0), (1, 0)])]])
def test_outer_ways_that_enclose_nothing_give_an_empty_area(outer_lines):
    assert assemble_multipolygon(outer_lines, [LineString(build_square(2))]).is_empty
