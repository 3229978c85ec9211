from sqlalchemy import select

from spokeway.database import db
from spokeway.errors import RegionNotImportedError
from spokeway.routing.models import NetworkNode
from spokeway.routing.request import RouteRequest
from spokeway.routing.route import Route


def compute_route(request: RouteRequest) -> Route:
    raise RegionNotImportedError


def list_nodes() -> list[NetworkNode]:
    return list(db.session.scalars(select(NetworkNode).order_by(NetworkNode.id)))


def warm_up() -> None:
    """Load the graph and compile the search. Requires an application context."""
