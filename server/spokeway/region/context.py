"""The input of each import step."""

from dataclasses import dataclass
from pathlib import Path

from spokeway.region.bounding_box import BoundingBox

# Routes between points near the boundary may leave the bounding box.
CLIP_MARGIN_M = 3000


@dataclass(frozen=True)
class ImportContext:
    bounding_box: BoundingBox
    osm_path: Path
    elevation_paths: list[Path]
    # Specific to this import; served once the import's transaction commits.
    output_directory: Path

    @property
    def clip_box(self) -> BoundingBox:
        """The area whose ways and map features the import keeps."""
        return self.bounding_box.add_margin(CLIP_MARGIN_M)
