from typing import Any

from sqlalchemy import JSON, func, select

from spokeway.accounts.models import generate_id
from spokeway.backoffice.edits import (
    apply_changes,
    build_position_columns,
    commit_content,
    lock_row,
)
from spokeway.backoffice.errors import NodeNotFoundError
from spokeway.database import db
from spokeway.routing.geometry import COORDINATE_DECIMALS
from spokeway.routing.models import NetworkLine, NetworkNode
from spokeway.routing.route import LineString

# About 2 m.
CONNECTION_TOLERANCE_DEGREES = 2e-5


def list_nodes() -> list[NetworkNode]:
    return list(
        db.session.scalars(select(NetworkNode).order_by(NetworkNode.number, NetworkNode.id))
    )


def list_connections() -> list[LineString]:
    line = func.ST_Simplify(NetworkLine.geometry, CONNECTION_TOLERANCE_DEGREES, True)
    geojson = func.ST_AsGeoJSON(line, COORDINATE_DECIMALS).cast(JSON)
    return list(db.session.scalars(select(geojson).where(NetworkLine.network == "tourist")))


def create_node(number: int, *, lat: float, lon: float) -> NetworkNode:
    node = NetworkNode(id=generate_id(), network="tourist", edited_fields=[])
    apply_changes(node, {"number": number, **build_signpost_columns(lat=lat, lon=lon)})
    db.session.add(node)
    commit_content()
    return node


def update_node(node_id: str, changes: dict[str, Any]) -> NetworkNode:
    node = lock_row(NetworkNode, node_id)
    if node is None:
        raise NodeNotFoundError(f"node_id={node_id!r} does not exist")
    lat, lon = changes.get("lat", node.lat), changes.get("lon", node.lon)
    if (lat, lon) != (node.lat, node.lon):
        changes |= build_signpost_columns(lat=lat, lon=lon)
    apply_changes(node, changes)
    commit_content()
    return node


def build_signpost_columns(*, lat: float, lon: float) -> dict[str, object]:
    """A node that an editor places has one signpost."""
    columns = build_position_columns(lat=lat, lon=lon)
    return columns | {"city": columns["city"] or None, "points": [[lon, lat]]}
