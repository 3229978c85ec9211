from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from sqlalchemy import Row

# A street or a place that may become a result.
Candidate = Row[*tuple[Any, ...]]


class ResultKind(StrEnum):
    ADDRESS = "address"
    STREET = "street"
    SIGHT = "sight"
    STOP = "stop"
    AMENITY = "amenity"
    CITY = "city"
    NODE = "node"


@dataclass(frozen=True)
class GeocodeResult:
    kind: ResultKind
    label: str
    detail: str
    lat: float
    lon: float
    place_id: str | None = None
    subcategory: str | None = None
    node_id: str | None = None
    node_number: int | None = None
