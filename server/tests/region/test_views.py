def test_health_is_503_before_the_first_import(client):
    response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "region_not_imported")


def test_region_reports_the_imported_bounding_box(client, osm, import_osm):
    osm.add_way([(0, 0), (200, 0)], {"highway": "residential"})
    import_osm()

    bounding_box = client.get("/region").json["boundingBox"]

    assert bounding_box == {"west": 6.6, "south": 51.25, "east": 7.4, "north": 51.75}
