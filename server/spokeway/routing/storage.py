"""The graph's files: one .npy file per array, which workers memory-map and therefore share."""

from pathlib import Path
from typing import Any, TypeVar

import numpy as np
import orjson
from numpy.typing import NDArray
from scipy.spatial import cKDTree

from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.arrays import Floats
from spokeway.routing.errors import GraphUnavailableError
from spokeway.routing.graph import Graph, Profile, SegmentSamples, Streets
from spokeway.routing.request import RoutingMode

# Increment when an array's name, type or meaning changes.
FORMAT_VERSION = 2

ArrayGroup = TypeVar("ArrayGroup", Streets, Profile, SegmentSamples)


class GraphFiles:
    def __init__(self, import_directory: Path) -> None:
        self.directory = import_directory / "graph"
        self.metadata_path = self.directory / "metadata.json"

    def write_metadata(self, box: BoundingBox, street_names: list[str]) -> None:
        self.directory.mkdir()
        metadata = {"format_version": FORMAT_VERSION, "box": box, "street_names": street_names}
        self.metadata_path.write_bytes(orjson.dumps(metadata))

    def write_group(self, group_name: str, group: ArrayGroup) -> None:
        for name, array in group._asdict().items():
            np.save(self.directory / f"{group_name}.{name}.npy", np.ascontiguousarray(array))

    def write_terrain(self, terrain: Floats) -> None:
        np.save(self.directory / "terrain.npy", terrain)

    def load_graph(self) -> Graph:
        metadata = self.read_metadata()
        samples = self.map_group("samples", SegmentSamples)
        return Graph(
            box=BoundingBox(**metadata["box"]),
            streets=self.map_group("streets", Streets),
            street_names=metadata["street_names"],
            profiles={mode: self.map_group(mode, Profile) for mode in RoutingMode},
            samples=samples,
            sample_tree=cKDTree(
                samples.sample_xy, leafsize=32, balanced_tree=False, compact_nodes=False
            ),
            terrain=self.map_array("terrain"),
        )

    def read_metadata(self) -> Any:
        if not self.metadata_path.is_file():
            raise GraphUnavailableError("DATA_DIRECTORY holds no graph files of the current import")
        metadata = orjson.loads(self.metadata_path.read_bytes())
        if metadata["format_version"] != FORMAT_VERSION:
            raise GraphUnavailableError(
                f"The graph files have format_version={metadata['format_version']}, "
                f"expected {FORMAT_VERSION}"
            )
        return metadata

    def map_group(self, group_name: str, group_type: type[ArrayGroup]) -> ArrayGroup:
        return group_type._make(
            self.map_array(f"{group_name}.{name}") for name in group_type._fields
        )

    def map_array(self, name: str) -> NDArray[Any]:
        # A plain view indexes faster than the np.memmap subclass.
        return np.asarray(np.load(self.directory / f"{name}.npy", mmap_mode="r"))
