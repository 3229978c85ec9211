from datetime import datetime
from enum import StrEnum

from sqlalchemy import Computed, ForeignKey, Index, Integer, Text, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import ARRAY, JSON
from sqlalchemy.orm import Mapped, mapped_column

from spokeway.database import Model, generate_id, store_by_value
from spokeway.routing.request import PlanMode, RoutingMode
from spokeway.routing.route import LineString, Route


class TourKind(StrEnum):
    OFFICIAL = "official"
    TIP = "tip"
    COMMUNITY = "community"
    PRIVATE = "private"


class TourStatus(StrEnum):
    DRAFT = "draft"
    SAVED = "saved"
    PUBLISHED = "published"


class Tour(Model):
    """A rider's tour, or, without an owner, an official route or a tip."""

    __tablename__ = "tours"
    __table_args__ = (
        UniqueConstraint("owner_id", "idempotency_key"),
        Index("ix_tours_listing", "kind", "is_featured", "published_at", "id"),
        Index("ix_tours_city_listing", "public_city", "kind", "is_featured", "published_at", "id"),
        Index("ix_tours_own_listing", "owner_id", "updated_at", "id"),
        Index("ix_tours_editor_listing", "kind", "created_at", "id"),
        Index(
            "ix_tours_search_title",
            "search_title",
            postgresql_using="gin",
            postgresql_ops={"search_title": "gin_trgm_ops"},
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    owner_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    idempotency_key: Mapped[str | None]
    # Incremented by every change that a device must fetch.
    version: Mapped[int] = mapped_column(default=1)
    kind: Mapped[TourKind] = mapped_column(store_by_value(TourKind), default=TourKind.PRIVATE)
    status: Mapped[TourStatus] = mapped_column(store_by_value(TourStatus), default=TourStatus.SAVED)
    title: Mapped[str]
    search_title: Mapped[str] = mapped_column(
        Computed("to_search_key(title)", persisted=True), deferred=True
    )
    description: Mapped[str] = mapped_column(default="")
    plan_mode: Mapped[PlanMode] = mapped_column(store_by_value(PlanMode))
    routing_mode: Mapped[RoutingMode] = mapped_column(store_by_value(RoutingMode))
    is_round_trip: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    published_at: Mapped[datetime | None]

    # Copies from the public route, so that filtering and sorting a list take no join.
    public_city: Mapped[str | None]
    public_distance_m: Mapped[int | None] = mapped_column(index=True)

    # Editorial columns. After a change of `city_override`, store the route again.
    is_featured: Mapped[bool] = mapped_column(default=False)
    cover_image_url: Mapped[str | None]
    cover_image_credit: Mapped[str | None]
    city_override: Mapped[str | None]

    @property
    def is_published(self) -> bool:
        return self.status == TourStatus.PUBLISHED

    def is_owned_by(self, user_id: str | None) -> bool:
        return user_id is not None and self.owner_id == user_id

    def mark_changed(self) -> None:
        self.version += 1
        self.updated_at = func.now()


class TourRoute(Model):
    """A tour's route as one audience sees it, with everything that is derived from it.

    Every tour has a whole route, and a published tour also has a public one. `Tour` holds
    nothing from the whole route, so a response built on the public row cannot leak a private end.
    """

    __tablename__ = "tour_routes"
    __table_args__ = (
        Index(
            "ix_tour_routes_place_ids",
            "place_ids",
            postgresql_using="gin",
            postgresql_where="is_public",
        ),
    )

    tour_id: Mapped[str] = mapped_column(
        ForeignKey("tours.id", ondelete="CASCADE"), primary_key=True
    )
    is_public: Mapped[bool] = mapped_column(primary_key=True)
    is_trimmed: Mapped[bool]
    city: Mapped[str | None]
    distance_m: Mapped[int]
    duration_s: Mapped[int]
    ascent_m: Mapped[int | None]
    descent_m: Mapped[int | None]
    node_count: Mapped[int]
    first_node_numbers: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    place_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    shape: Mapped[LineString] = mapped_column(JSON)
    route: Mapped[Route] = mapped_column(JSON, deferred=True)


class Favorite(Model):
    __tablename__ = "favorites"
    __table_args__ = (Index("ix_favorites_listing", "user_id", "created_at", "tour_id"),)

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    tour_id: Mapped[str] = mapped_column(
        ForeignKey("tours.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
