from spokeway.maps.scenery import load_scenery_geometries


def test_region_without_wood_or_water_has_no_scenery(app):
    with app.app_context():
        assert len(load_scenery_geometries()) == 0
