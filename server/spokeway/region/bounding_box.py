"""Geographic bounding boxes in WGS 84 degrees."""

import math
from dataclasses import dataclass

METERS_PER_DEGREE = 111_195.0


@dataclass(frozen=True)
class BoundingBox:
    west: float
    south: float
    east: float
    north: float

    @property
    def meters_per_degree_lon(self) -> float:
        """The east-west scale at the central latitude."""
        return METERS_PER_DEGREE * math.cos(math.radians((self.south + self.north) / 2))

    def contains(self, *, lat: float, lon: float) -> bool:
        return self.west <= lon <= self.east and self.south <= lat <= self.north

    def add_margin(self, margin_m: float) -> "BoundingBox":
        margin_lat = margin_m / METERS_PER_DEGREE
        margin_lon = margin_m / self.meters_per_degree_lon
        return BoundingBox(
            self.west - margin_lon,
            self.south - margin_lat,
            self.east + margin_lon,
            self.north + margin_lat,
        )

    def __str__(self) -> str:
        return f"{self.west},{self.south},{self.east},{self.north}"
