import pytest

from spokeway.places.importing.classification import classify_amenity, classify_sight
from spokeway.places.importing.features import Feature
from spokeway.places.service import MIN_ROUTE_SIGHT_RANK


def classify(tags):
    return classify_sight(Feature("n1", {"name": "Name", **tags}, lat=51.5, lon=7.0))


@pytest.mark.parametrize(
    ("tags", "subcategory"),
    [
        ({"tourism": "attraction"}, "attraction"),
        ({"tourism": "museum"}, "museum"),
        ({"historic": "castle", "tourism": "attraction"}, "castle"),
        ({"historic": "mine"}, "industrialHeritage"),
        ({"man_made": "gasometer", "heritage": "4"}, "industrialHeritage"),
        ({"tourism": "viewpoint"}, "viewpoint"),
        ({"amenity": "place_of_worship", "wikidata": "Q1"}, "church"),
    ],
)
def test_major_sights_are_listed_along_routes(tags, subcategory):
    actual_subcategory, rank = classify(tags)

    assert actual_subcategory == subcategory
    assert rank >= MIN_ROUTE_SIGHT_RANK


@pytest.mark.parametrize("tags", [{"tourism": "artwork"}, {"historic": "memorial"}])
def test_minor_sights_are_not_listed_along_routes(tags):
    assert classify(tags)[1] < MIN_ROUTE_SIGHT_RANK


@pytest.mark.parametrize(
    "tags",
    [
        pytest.param({"historic": "memorial", "memorial": "plaque"}, id="plaque"),
        pytest.param({"tourism": "museum", "name": ""}, id="unnamed"),
        pytest.param({"tourism": "attraction", "attraction": "animal"}, id="zoo_enclosure"),
        pytest.param({"amenity": "place_of_worship"}, id="ordinary_church"),
        pytest.param({"man_made": "works"}, id="working_factory"),
    ],
)
def test_ordinary_objects_are_not_sights(tags):
    assert classify(tags) is None


def test_encyclopedia_entry_raises_the_rank():
    assert classify({"tourism": "museum", "wikidata": "Q1"})[1] > classify({"tourism": "museum"})[1]


@pytest.mark.parametrize(
    ("tags", "subcategory"),
    [
        ({"amenity": "drinking_water"}, "drinkingWater"),
        ({"amenity": "toilets"}, "toilets"),
        ({"amenity": "bicycle_repair_station"}, "bikeRepair"),
        ({"shop": "bicycle"}, "bikeRepair"),
        ({"amenity": "cafe"}, "cafe"),
        ({"amenity": "shelter"}, "shelter"),
        ({"amenity": "toilets", "access": "private"}, None),
        ({"amenity": "shelter", "shelter_type": "public_transport"}, None),
        ({"shop": "bicycle", "service:bicycle:repair": "no"}, None),
    ],
)
def test_amenity_subcategory(tags, subcategory):
    assert classify_amenity(tags) == subcategory
