import sys

import numpy as np
import pytest
from numba.extending import is_jitted

from spokeway.routing import compilation
from spokeway.routing.geometry import interpolate_points
from spokeway.routing.service import warm_up
from tests.backoffice.api_calls import close_stretch
from tests.support.landscape import DOOR, NODE_11, NODE_12, OFFICE, build_landscape
from tests.support.osm_builder import to_position
from tests.support.routes import post_loops, post_match, post_route


def list_compiled_functions():
    modules = [module for name, module in sys.modules.items() if name.startswith("spokeway.")]
    return {value for module in modules for value in vars(module).values() if is_jitted(value)}


@pytest.fixture(scope="module")
def app(create_isolated_app, tmp_path_factory):
    return create_isolated_app(build_landscape().write_region(tmp_path_factory.mktemp("region")))


def test_no_request_compiles_after_the_warm_up(app, client, editor):
    with app.app_context():
        warm_up()
    signatures = {function: function.signatures for function in list_compiled_functions()}

    close_stretch(editor, NODE_11, NODE_12)
    route = post_route(client, [DOOR, OFFICE]).json
    assert post_route(client, [NODE_11, NODE_12], "node", "beautiful").status_code == 200
    assert post_match(client, route["geometry"]["coordinates"]).status_code == 200
    assert post_loops(client, to_position(*NODE_11), 5000).status_code == 200
    editor.publish_tour()

    assert {function: function.signatures for function in signatures} == signatures


def test_the_cache_key_covers_the_file_of_every_compiled_function():
    packages = {function.__module__.rpartition(".")[0] for function in list_compiled_functions()}

    assert packages == {"spokeway.routing"}


def test_a_change_to_any_module_changes_the_cache_directory(tmp_path, monkeypatch):
    module_path = tmp_path / "attributes.py"
    module_path.write_text("TOURIST = 2")
    monkeypatch.setattr(compilation, "PACKAGE_DIRECTORY", tmp_path)
    previous_directory = compilation.get_cache_directory()

    module_path.write_text("TOURIST = 3")

    assert compilation.get_cache_directory() != previous_directory


def test_an_unwritable_directory_disables_the_cache(tmp_path, monkeypatch):
    monkeypatch.setattr("numba.config.CACHE_DIR", "")
    (tmp_path / "file").touch()

    assert not compilation.configure_cache(tmp_path / "file" / "cache")
    assert compilation.configure_cache(tmp_path / "cache")


@pytest.mark.parametrize(("point_count", "distance_count"), [(0, 0), (1, 1), (2, 3)])
def test_interpolation_refuses_a_line_that_it_would_read_out_of_bounds(point_count, distance_count):
    with pytest.raises(ValueError, match=f"got {point_count} points"):
        interpolate_points(np.zeros((point_count, 2)), np.zeros(distance_count), np.zeros(1))
