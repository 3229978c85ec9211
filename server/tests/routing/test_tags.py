import pytest

from spokeway.routing.attributes import Access, Network, Surface, WayClass
from spokeway.routing.build.access_tags import parse_access, parse_directed_access
from spokeway.routing.build.network_tags import parse_node_number, parse_relation_network
from spokeway.routing.build.way_tags import parse_way


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"access": "no", "vehicle": "yes"}, Access.ALLOWED),
        ({"vehicle": "no", "bicycle": "yes"}, Access.ALLOWED),
        ({"access": "yes", "vehicle": "private"}, Access.PRIVATE),
        ({"vehicle": "yes", "bicycle": "no"}, Access.FORBIDDEN),
        ({"access": "private", "bicycle": "unknown"}, Access.PRIVATE),
        ({"vehicle": "agricultural;forestry"}, Access.PRIVATE),
    ],
)
def test_most_specific_known_access_tag_decides(tags, expected):
    assert parse_access(tags) is expected


@pytest.mark.parametrize(
    "tags",
    [
        {"cycleway": "opposite"},
        {"cycleway:left": "opposite_track"},
        {"cycleway:right": "opposite_lane"},
        {"cycleway:both": "opposite_lane"},
        {"cycleway:left": "lane", "cycleway:left:oneway": "-1"},
        {"bicycle:backward": "yes"},
    ],
)
def test_contraflow_tags_override_oneway(tags):
    assert parse_directed_access({"oneway": "yes", **tags}) == (Access.ALLOWED, Access.ALLOWED)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"oneway": "-1"}, (Access.FORBIDDEN, Access.ALLOWED)),
        ({"oneway:bicycle": "yes"}, (Access.ALLOWED, Access.FORBIDDEN)),
        ({"bicycle:forward": "use_sidepath"}, (Access.SIDEPATH, Access.ALLOWED)),
    ],
)
def test_access_can_differ_by_direction(tags, expected):
    assert parse_directed_access(tags) == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "footway", "bicycle": "yes"}, WayClass.PATH),
        ({"highway": "footway", "access": "yes"}, WayClass.PUSHING),
        ({"highway": "path", "bicycle": "designated"}, WayClass.CYCLEWAY),
        ({"highway": "primary_link"}, WayClass.MAIN_ROAD),
        ({"highway": "primary", "cycleway:right": "lane"}, WayClass.BUSY_ROAD_WITH_LANE),
        ({"highway": "tertiary", "maxspeed": "30"}, WayClass.QUIET_ROAD),
    ],
)
def test_way_class(tags, expected):
    assert parse_way(tags).way_class is expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "residential"}, Surface.PAVED),
        ({"highway": "track"}, Surface.UNKNOWN),
        ({"highway": "track", "tracktype": "grade4"}, Surface.LOOSE),
        ({"highway": "path", "surface": "paving_stones:30"}, Surface.PAVED),
        ({"highway": "residential", "surface": "sett"}, Surface.COBBLES),
    ],
)
def test_surface(tags, expected):
    assert parse_way(tags).surface is expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"network:type": "node_network"}, Network.TOURIST),
        ({"network": "rcn", "note": "09-41"}, Network.TOURIST),
        ({"network": "rcn", "ref": "9-41"}, Network.TOURIST),
        ({"network": "rcn"}, Network.SIGNPOSTED),
        ({"network": "rcn", "note": "surveyed 2019-05-04"}, Network.SIGNPOSTED),
        ({"network": "rcn", "ref": "9-41", "network:type": "basic_network"}, Network.SIGNPOSTED),
        ({"network:type": "node_network", "state": "proposed"}, Network.NONE),
    ],
)
def test_relation_network(tags, expected):
    assert parse_relation_network({"route": "bicycle", **tags}) is expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"rcn_ref": "09"}, 9),
        ({"rcn_ref": "*"}, None),
        ({"rcn_ref": "Marktplatz"}, None),
        ({"proposed:rcn_ref": "9"}, None),
    ],
)
def test_node_number(tags, expected):
    assert parse_node_number(tags) == expected
