from spokeway.places.cities import get_city_name
from tests.support.osm_builder import to_position
from tests.support.places import add_boundary, add_town


def get_city_at(app, point):
    with app.app_context():
        return get_city_name(**to_position(*point))


def test_boundary_takes_precedence_over_a_nearer_village(app, osm, import_osm):
    add_boundary(osm, (0, 0), 3000, "Altstadt")
    add_town(osm, (3100, 0), "Dorf", place="village")
    import_osm()

    assert get_city_at(app, (2900, 0)) == "Altstadt"


def test_position_outside_every_boundary_takes_the_nearest_town(app, osm, import_osm):
    add_town(osm, (0, 0), "Altstadt")
    add_town(osm, (8000, 0), "Neustadt")
    import_osm()

    assert get_city_at(app, (5000, 0)) == "Neustadt"


def test_city_without_a_district_uses_its_higher_level_boundary(app, osm, import_osm):
    add_boundary(osm, (0, 0), 3000, "Altstadt", admin_level=6)
    add_town(osm, (0, 0), "Altstadt", place="city")
    add_town(osm, (2800, 0), "Dorf", place="village")
    import_osm()

    assert get_city_at(app, (2800, 10)) == "Altstadt"


def test_district_is_not_a_city(app, osm, import_osm):
    add_boundary(osm, (0, 0), 9000, "Altstadt", admin_level=6)
    add_town(osm, (0, 0), "Altstadt")
    add_boundary(osm, (5000, 0), 1000, "Neustadt")
    add_town(osm, (-8000, 0), "Dorf", place="village")
    import_osm()

    assert get_city_at(app, (-8000, 10)) == "Dorf"


def test_region_without_cities_gives_an_empty_name(app, osm, import_osm):
    osm.add_node((0, 0), {"amenity": "toilets"})
    import_osm()

    assert get_city_at(app, (0, 0)) == ""
