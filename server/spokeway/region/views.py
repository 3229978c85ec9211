from http import HTTPStatus

from spokeway.api import Blueprint
from spokeway.region import service
from spokeway.region.models import Region
from spokeway.region.schemas import HealthSchema, RegionSchema
from spokeway.routing.router import get_router

blueprint = Blueprint("region", __name__)


@blueprint.get("/region")
@blueprint.response(HTTPStatus.OK, RegionSchema)
def get_region() -> Region:
    """The served region and its optional city map layer."""
    return service.get_current_region()


@blueprint.get("/health")
@blueprint.response(HTTPStatus.OK, HealthSchema)
def get_health() -> Region:
    """200 when the database is reachable and a region is imported, otherwise 503."""
    # Raises if the import's graph files are missing or have another format version.
    get_router()
    return service.get_current_region()
