from typing import Any

from sqlalchemy import select

from spokeway.backoffice.edits import (
    apply_changes,
    build_position_columns,
    commit_content,
    lock_row,
)
from spokeway.backoffice.errors import NodeNotFoundError
from spokeway.database import db, generate_id
from spokeway.routing.models import NetworkNode
from spokeway.schemas import to_camel_case

EDITOR_NODE_FIELDS = ("id", "number", "network", "lat", "lon", "city", "is_hidden", "is_edited")


def list_nodes() -> list[dict[str, Any]]:
    """Return JSON-ready data: dumping thousands of model instances takes ten times as long."""
    columns = [getattr(NetworkNode, name) for name in EDITOR_NODE_FIELDS]
    rows = db.session.execute(select(*columns).order_by(NetworkNode.number, NetworkNode.id))
    keys = [to_camel_case(name) for name in EDITOR_NODE_FIELDS]
    return [dict(zip(keys, row, strict=True)) for row in rows]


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
