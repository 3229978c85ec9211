import pytest

from spokeway.maps.classification import classify_area, classify_line


@pytest.mark.parametrize(
    ("tags", "expected_kind"),
    [
        ({"highway": "residential"}, "street"),
        ({"highway": "path"}, "path"),
        ({"highway": "path", "bicycle": "designated"}, "cycleway"),
        ({"highway": "motorway", "tunnel": "yes"}, "tunnel"),
        ({"highway": "cycleway", "tunnel": "yes"}, "cycleway"),
        ({"railway": "rail", "service": "yard"}, "tram"),
    ],
)
def test_line_kind(tags, expected_kind):
    assert classify_line(tags).kind == expected_kind


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "proposed"},
        {"highway": "footway", "footway": "sidewalk"},
        {"highway": "pedestrian", "area": "yes"},
        {"waterway": "stream", "tunnel": "culvert"},
        {"railway": "subway", "tunnel": "yes"},
    ],
)
def test_line_is_not_drawn(tags):
    assert classify_line(tags) is None


def test_building_no_is_not_a_building():
    assert classify_area({"building": "no", "leisure": "park"}).kind == "park"
