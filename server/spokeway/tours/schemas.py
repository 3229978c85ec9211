from typing import Any

from marshmallow import fields, post_load, validate

from spokeway.photos.schemas import ImageUrl
from spokeway.routing.request import PlanMode, RouteRequest, RoutingMode
from spokeway.routing.schemas import (
    MAX_ID_LENGTH,
    LineStringSchema,
    RouteRequestSchema,
    RouteSchema,
)
from spokeway.schemas import (
    MAX_SEARCH_LENGTH,
    PageQuerySchema,
    PageSchema,
    RequestSchema,
    ResponseSchema,
    StoredJson,
    Text,
    build_enum_field,
)
from spokeway.tours.listing import LengthBand
from spokeway.tours.models import TourKind, TourStatus
from spokeway.tours.saved_tours import Collection
from spokeway.tours.service import NewTour, TourEdit

MAX_TITLE_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 2_000
PUBLIC_KINDS = (TourKind.OFFICIAL, TourKind.TIP, TourKind.COMMUNITY)


class TourContentSchema(RouteRequestSchema):
    title = Text(required=True, validate=validate.Length(1, MAX_TITLE_LENGTH))
    description = Text(validate=validate.Length(max=MAX_DESCRIPTION_LENGTH))


def pop_request_fields(values: dict[str, Any]) -> dict[str, Any]:
    return {name: values.pop(name) for name in RouteRequest.__annotations__ if name in values}


class NewTourSchema(TourContentSchema):
    source_tour_id = Text(
        allow_none=True,
        validate=validate.Length(max=MAX_ID_LENGTH),
        metadata={"description": "The copied tour. Its line is kept if the plan is unchanged."},
    )
    idempotency_key = Text(
        validate=validate.Length(1, MAX_ID_LENGTH),
        metadata={"description": "A repeated key returns the tour that the first request saved."},
    )

    @post_load
    def build_new_tour(self, values: dict[str, Any], **_: object) -> NewTour:
        request = RouteRequest(**pop_request_fields(values))
        return NewTour(request=request, **values)


class TourEditSchema(TourContentSchema):
    """An omitted field keeps its stored value."""

    version = fields.Integer(required=True, strict=True)
    round_trip = fields.Boolean()

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(partial=("title", "waypoints", "plan_mode", "routing_mode"), **kwargs)

    @post_load
    def build_edit(self, values: dict[str, Any], **_: object) -> TourEdit:
        return TourEdit(
            version=values["version"],
            title=values.get("title"),
            description=values.get("description"),
            request_fields=pop_request_fields(values),
        )


class TourKindQuerySchema(RequestSchema):
    kind = Text(validate=validate.OneOf([kind.value for kind in PUBLIC_KINDS]))


class TourQuerySchema(TourKindQuerySchema, PageQuerySchema):
    q = Text(validate=validate.Length(max=MAX_SEARCH_LENGTH))
    length = fields.Enum(
        LengthBand, by_value=True, metadata={"description": "medium is 25 to 50 km, inclusive."}
    )
    city = Text(validate=validate.Length(max=MAX_SEARCH_LENGTH))
    place_id = Text(validate=validate.Length(max=MAX_ID_LENGTH))


class CollectionQuerySchema(PageQuerySchema):
    collection = fields.Enum(Collection, by_value=True, load_default=Collection.OWN)


class TourCardSchema(ResponseSchema):
    id = fields.String(attribute="tour.id")
    version = fields.Integer(attribute="tour.version")
    kind = build_enum_field(TourKind, attribute="tour.kind")
    status = build_enum_field(TourStatus, attribute="tour.status")
    title = fields.String(attribute="tour.title")
    owner_id = fields.String(attribute="tour.owner_id", allow_none=True)
    owner_name = fields.String(attribute="values.owner_name", allow_none=True)
    is_own = fields.Boolean()
    is_favorite = fields.Boolean(attribute="values.is_favorite")
    is_featured = fields.Boolean(attribute="tour.is_featured")
    is_round_trip = fields.Boolean(attribute="tour.is_round_trip")
    cover_image_url = ImageUrl(attribute="tour.cover_image_url", allow_none=True)
    cover_image_credit = fields.String(attribute="tour.cover_image_credit", allow_none=True)
    updated_at = fields.DateTime(attribute="tour.updated_at")
    rating = fields.Float(attribute="values.rating", allow_none=True)
    rating_count = fields.Integer(attribute="values.rating_count")
    city = fields.String(attribute="tour_route.city", allow_none=True)
    distance_m = fields.Integer(attribute="tour_route.distance_m")
    duration_s = fields.Integer(attribute="tour_route.duration_s")
    ascent_m = fields.Integer(attribute="tour_route.ascent_m", allow_none=True)
    descent_m = fields.Integer(attribute="tour_route.descent_m", allow_none=True)
    node_count = fields.Integer(attribute="tour_route.node_count")
    first_node_numbers = fields.List(fields.Integer(), attribute="tour_route.first_node_numbers")
    shape = StoredJson(LineStringSchema, attribute="tour_route.shape")


class TourWithoutRouteSchema(TourCardSchema):
    description = fields.String(attribute="tour.description")
    plan_mode = build_enum_field(PlanMode, attribute="tour.plan_mode")
    routing_mode = build_enum_field(RoutingMode, attribute="tour.routing_mode")
    created_at = fields.DateTime(attribute="tour.created_at")
    is_trimmed = fields.Boolean(
        attribute="tour_route.is_trimmed",
        metadata={"description": "Whether this route omits a private start or destination."},
    )


class TourSchema(TourWithoutRouteSchema, RouteSchema):
    """A superset of both `TourCard` and `Route`."""


class TourPageSchema(PageSchema):
    items = fields.List(fields.Nested(TourCardSchema))


class TourCityListSchema(PageSchema):
    items = fields.List(fields.String())


class SavedTourVersionSchema(ResponseSchema):
    id = fields.String()
    version = fields.Integer()
    is_own = fields.Boolean()
    is_favorite = fields.Boolean()


class SavedTourVersionListSchema(PageSchema):
    items = fields.List(StoredJson(SavedTourVersionSchema))
