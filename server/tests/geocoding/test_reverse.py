import pytest

from tests.support.osm_builder import to_position


@pytest.mark.parametrize(
    ("point", "label"),
    [
        pytest.param((32, 10), "Hauptstraße 12", id="at_an_address"),
        pytest.param((350, -140), "Hauptstraße", id="near_a_street"),
        pytest.param((350, -160), "", id="open_country"),
    ],
)
def test_position_gets_the_most_precise_label(town_client, point, label):
    response = town_client.get("/geocode/reverse", query_string=to_position(*point))

    assert response.json == {"label": label, "city": "Altstadt"}


def test_position_outside_the_region_is_refused(town_client):
    response = town_client.get("/geocode/reverse?lat=48&lon=11")

    assert (response.status_code, response.json["code"]) == (422, "outside_planning_area")
