import json
from pathlib import Path

import pytest

from spokeway.region.config import load_region_config
from spokeway.region.errors import RegionImportError

RUHR_CONFIG_PATH = Path(__file__).parents[3] / "regions" / "ruhr.toml"
VALID_TOML = """
name = "Süd"
timezone = "Europe/Berlin"
bounding_box = { west = 6, south = 51, east = 7, north = 52 }
osm_source = "map.osm.pbf"
"""


def load_toml(tmp_path, text, encoding="utf-8"):
    config_path = tmp_path / "region.toml"
    config_path.write_text(text, encoding=encoding)
    return load_region_config(config_path)


def test_file_with_byte_order_mark_is_read(tmp_path):
    assert load_toml(tmp_path, VALID_TOML, encoding="utf-8-sig").name == "Süd"


@pytest.mark.parametrize(
    ("valid_text", "invalid_text", "expected_message"),
    [
        ("Europe/Berlin", "Berlin", "'Berlin' is not an IANA time zone"),
        ("west = 6", "west = 8", "west must be less than east"),
        ("osm_source", "osm_file", "osm_source"),
        ('"Süd"', "Süd", "is not valid UTF-8 TOML"),
    ],
)
def test_invalid_file_error_names_the_cause(tmp_path, valid_text, invalid_text, expected_message):
    with pytest.raises(RegionImportError, match=expected_message):
        load_toml(tmp_path, VALID_TOML.replace(valid_text, invalid_text))


def test_missing_file_error_names_the_path(tmp_path):
    with pytest.raises(RegionImportError, match=r"absent\.toml"):
        load_region_config(tmp_path / "absent.toml")


def test_ruhr_bounding_box_holds_every_node_with_a_municipality(test_data_directory):
    network = json.loads((test_data_directory / "regions/ruhr/node-network.geojson").read_text())
    positions = [
        feature["geometry"]["coordinates"]
        for feature in network["features"]
        if feature["geometry"]["type"] == "Point" and feature["properties"].get("municipality")
    ]
    bounding_box = load_region_config(RUHR_CONFIG_PATH).bounding_box

    is_inside = {bounding_box.contains(lat=lat, lon=lon) for lon, lat in positions}

    assert is_inside == {True}
