import random

import pytest

from benchmarks.geocoding import build_query_forms, is_address_first, sample_addresses
from tests.support.osm_builder import to_position


def search(client, text, **position):
    response = client.get("/geocode", query_string={"q": text, **position})
    assert response.status_code == 200, response.json
    return response.json["items"]


@pytest.mark.parametrize(
    ("text", "label"),
    [
        ("MÜNSTERSTRASSE 3", "Münsterstraße 3"),
        ("muensterstrasse 3", "Münsterstraße 3"),
        ("munsterstr. 3", "Münsterstraße 3"),
        ("Mu\u0308nsterstraße 3", "Münsterstraße 3"),
        ("Münster Str.3", "Münsterstraße 3"),
        ("Bochumerstr 3", "Bochumer Straße 3"),
        ("rue d’ete 3", "Rue d'Éte 3"),
    ],
)
def test_spelling_variants_are_equal(town_client, text, label):
    assert search(town_client, text)[0]["label"] == label


@pytest.mark.parametrize(
    ("text", "label"),
    [
        pytest.param("Münserstraße 3", "Münsterstraße 3", id="missing"),
        pytest.param("Münnsterstraße 3", "Münsterstraße 3", id="extra"),
        pytest.param("Mönsterstraße 3", "Münsterstraße 3", id="wrong"),
        pytest.param("Münsterstrase 3", "Münsterstraße 3", id="in_suffix"),
        pytest.param("Münsterstraoe 3", "Münsterstraße 3", id="replaces_sharp_s"),
        pytest.param("aDmm 3", "Damm 3", id="swapped_in_short_name"),
    ],
)
def test_one_typo_is_tolerated(town_client, text, label):
    assert search(town_client, text)[0]["label"] == label


@pytest.mark.parametrize(
    ("text", "label"),
    [
        ("12 Hauptstraße", "Hauptstraße 12"),
        ("Hauptstraße 12", "Hauptstraße 12"),
        ("Hauptstraße 12 A", "Hauptstraße 12a"),
        ("Hauptstraße 4-2", "Hauptstraße 4-2"),
        ("Hauptstraße 42", "Hauptstraße 42"),
        ("Hauptstraße 9", "Hauptstraße 9"),
        ("Straße des 17. Juni 3", "Straße des 17. Juni 3"),
        ("Plein 1945 8", "Plein 1945 8"),
        ("Plein 1945 8, 3512 JC Altstadt", "Plein 1945 8"),
    ],
)
def test_house_number_is_recognised(town_client, text, label):
    assert search(town_client, text)[0]["label"] == label


@pytest.mark.parametrize(
    "text",
    [
        "Hauptstraße 5, Bad Mühlheim",
        "Hauptstraße 5 bad muehlheim",
        "Hauptstraße 5 Bad Mülheim",
        "Hauptstraße 5 Bad M",
        "Hauptstraße 5 45127",
        "Hauptstraße 5, 45127 Bad Mühlheim",
        "5 Hauptstraße Bad Mühlheim",
        "Bad Mühlheim, Hauptstraße 5",
    ],
)
def test_town_or_postcode_outweighs_distance(town_client, text):
    assert search(town_client, text, **to_position(0, 0))[0]["detail"] == "45127 Bad Mühlheim"


@pytest.mark.parametrize(("x_m", "city"), [(1000, "Altstadt"), (19_000, "Bad Mühlheim")])
def test_nearest_of_equal_matches_comes_first(town_client, x_m, city):
    assert search(town_client, "Hauptstraße", **to_position(x_m, 0))[0]["detail"] == city


def test_every_prefix_finds_the_street(town_client):
    name = "Bochumer Strasse"
    for length in range(1, len(name) + 1):
        labels = [item["label"] for item in search(town_client, name[:length])]
        assert "Bochumer Straße" in labels, name[:length]


@pytest.mark.parametrize(
    ("text", "kind", "label"),
    [
        ("Hauptstraße 999", "street", "Hauptstraße"),
        ("Hauptstraße", "street", "Hauptstraße"),
        ("bergbau", "sight", "Deutsches Bergbau-Museum"),
        ("Bergbaumuseum", "sight", "Deutsches Bergbau-Museum"),
        ("Altstadt Hbf", "stop", "Hauptbahnhof"),
        ("altst", "city", "Altstadt"),
        ("Knoten 12", "node", "12"),
    ],
)
def test_kind_of_first_result(town_client, text, kind, label):
    first = search(town_client, text)[0]

    assert (first["kind"], first["label"]) == (kind, label)


@pytest.mark.parametrize(
    ("text", "label", "point"),
    [
        ("45127", "45127 Bad Mühlheim", (20_010, 15)),
        ("D-45127 Bad Mühlheim", "45127 Bad Mühlheim", (20_010, 15)),
        ("3512 jc", "3512JC Altstadt", (2000, 0)),
        ("3512", "3512 Altstadt", (2000, 0)),
        pytest.param("3512JC 99", "3512JC Altstadt", (2000, 0), id="missing_number"),
    ],
)
def test_postcode_alone_gives_the_centre_of_its_addresses(town_client, text, label, point):
    first = search(town_client, text)[0]

    assert first["label"] == label
    assert {"lat": first["lat"], "lon": first["lon"]} == pytest.approx(to_position(*point))


@pytest.mark.parametrize("text", ["3512JC 8", "3512 jc 8", "3512 JC, 8 Altstadt"])
def test_postcode_and_house_number_give_the_address(town_client, text):
    assert [item["label"] for item in search(town_client, text)] == ["Plein 1945 8"]


@pytest.mark.parametrize("text", ["99999", "4512"])
def test_unknown_or_incomplete_postcode_gives_nothing(town_client, text):
    assert search(town_client, text) == []


@pytest.mark.parametrize("text", ["Bahnhof Nord", "Altstadt Nord station", "Bhf. Altstadt Nord"])
def test_a_word_for_station_puts_the_train_station_first(town_client, text):
    assert search(town_client, text)[0]["label"] == "Altstadt Nord"


def test_another_digit_is_no_typo(town_client):
    assert [item["label"] for item in search(town_client, "1e Dijk 50")] == ["1e Dijk"]


def test_whole_words_of_a_sight_outrank_a_street_with_a_typo(town_client):
    assert search(town_client, "de haar")[0]["label"] == "Kasteel De Haar"


def test_sight_result_refers_to_its_place(town_client):
    first = search(town_client, "bergbau")[0]

    assert town_client.get(f"/places/{first['placeId']}").json["subcategory"] == "museum"


def test_two_nodes_with_one_number_are_both_offered_with_their_cities(town_client):
    items = search(town_client, "12", **to_position(0, 0))

    assert [(item["nodeNumber"], item["detail"]) for item in items] == [
        (12, "Altstadt"),
        (12, "Bad Mühlheim"),
    ]


def test_town_selects_among_nodes_with_one_number(town_client):
    first = search(town_client, "12 Bad Mühlheim", **to_position(0, 0))[0]

    assert (first["nodeNumber"], first["detail"]) == (12, "Bad Mühlheim")


@pytest.mark.parametrize(
    "text", ["", "%", "_", "\\", "'", '"; --', "🚲", "²", "9" * 200, "x 1 " * 50]
)
def test_text_without_a_match_gives_an_empty_list(town_client, text):
    assert search(town_client, text) == []


@pytest.mark.parametrize("text", ["Haupt\x00", "a" * 201])
def test_nul_and_overlong_text_are_refused(town_client, text):
    response = town_client.get("/geocode", query_string={"q": text})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["q"])


@pytest.mark.parametrize("form_name", ["clean", "typo"])
def test_real_addresses_come_first(utrecht_app, form_name):
    with utrecht_app.app_context():
        samples = sample_addresses(count=200, seed=7)
    client, build_query = utrecht_app.test_client(), build_query_forms(random.Random(7))[form_name]

    match_count = sum(is_address_first(search(client, build_query(s)), s) for s in samples)

    assert match_count >= 190
