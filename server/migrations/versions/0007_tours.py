"""Create the tables of tours, favourites, experiences, reports and blocks."""

from datetime import datetime
from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSON

revision = "0007"
down_revision = "0006"

ENUM = sa.String(20)


def upgrade() -> None:
    create_tours()
    create_tour_routes()
    create_favorites()
    create_experiences()
    create_reports()
    create_blocks()
    op.create_index(
        "ix_users_inactive",
        "users",
        ["id"],
        postgresql_where="NOT (deletion_requested_at IS NULL AND suspended_at IS NULL)",
    )


def downgrade() -> None:
    op.drop_index("ix_users_inactive")
    for table in ("blocks", "reports", "experiences", "favorites", "tour_routes", "tours"):
        op.drop_table(table)


def build_reference(name: str, target: str, **options: Any) -> sa.Column[str]:
    return sa.Column(name, sa.Text, sa.ForeignKey(target, ondelete="CASCADE"), **options)


def build_timestamp(name: str) -> sa.Column[datetime]:
    return sa.Column(name, sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False)


def create_tours() -> None:
    op.create_table(
        "tours",
        sa.Column("id", sa.Text, primary_key=True),
        build_reference("owner_id", "users.id"),
        sa.Column("idempotency_key", sa.Text),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column(
            "search_title",
            sa.Text,
            sa.Computed("to_search_key(title)", persisted=True),
            nullable=False,
        ),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("plan_mode", ENUM, nullable=False),
        sa.Column("routing_mode", ENUM, nullable=False),
        sa.Column("is_round_trip", sa.Boolean, nullable=False),
        build_timestamp("created_at"),
        build_timestamp("updated_at"),
        sa.Column("published_at", sa.DateTime(timezone=True)),
        sa.Column("is_featured", sa.Boolean, nullable=False),
        sa.Column("cover_image_url", sa.Text),
        sa.Column("cover_image_credit", sa.Text),
        sa.Column("city_override", sa.Text),
        sa.UniqueConstraint("owner_id", "idempotency_key"),
        sa.Index("ix_tours_listing", "kind", "is_featured", "published_at", "id"),
        sa.Index(
            "ix_tours_search_title",
            "search_title",
            postgresql_using="gin",
            postgresql_ops={"search_title": "gin_trgm_ops"},
        ),
    )


def create_tour_routes() -> None:
    op.create_table(
        "tour_routes",
        build_reference("tour_id", "tours.id", primary_key=True),
        sa.Column("is_public", sa.Boolean, primary_key=True),
        sa.Column("is_trimmed", sa.Boolean, nullable=False),
        sa.Column("city", sa.Text),
        sa.Column("distance_m", sa.Integer, nullable=False),
        sa.Column("duration_s", sa.Integer, nullable=False),
        sa.Column("ascent_m", sa.Integer),
        sa.Column("descent_m", sa.Integer),
        sa.Column("node_count", sa.Integer, nullable=False),
        sa.Column("first_node_numbers", ARRAY(sa.Integer), nullable=False),
        sa.Column("place_ids", ARRAY(sa.Text), nullable=False),
        sa.Column("shape", JSON, nullable=False),
        sa.Column("route", JSON, nullable=False),
        sa.Index(
            "ix_tour_routes_city", "city", "distance_m", "tour_id", postgresql_where="is_public"
        ),
        sa.Index(
            "ix_tour_routes_distance_m", "distance_m", "tour_id", postgresql_where="is_public"
        ),
        sa.Index(
            "ix_tour_routes_place_ids",
            "place_ids",
            postgresql_using="gin",
            postgresql_where="is_public",
        ),
    )


def create_favorites() -> None:
    op.create_table(
        "favorites",
        build_reference("user_id", "users.id", primary_key=True),
        build_reference("tour_id", "tours.id", primary_key=True, index=True),
        build_timestamp("created_at"),
    )


def create_experiences() -> None:
    op.create_table(
        "experiences",
        sa.Column("id", sa.Text, primary_key=True),
        build_reference("tour_id", "tours.id", nullable=False),
        build_reference("author_id", "users.id", nullable=False),
        sa.Column("rating", sa.Integer, nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        build_timestamp("created_at"),
        sa.UniqueConstraint("author_id", "tour_id"),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name="rating"),
        sa.Index(
            "ix_experiences_listing",
            "tour_id",
            "created_at",
            postgresql_include=["author_id", "rating"],
        ),
    )


def create_reports() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Text, primary_key=True),
        build_reference("reporter_id", "users.id", nullable=False, index=True),
        build_reference("tour_id", "tours.id"),
        build_reference("experience_id", "experiences.id"),
        sa.Column("reason", ENUM, nullable=False),
        sa.Column("comment", sa.Text, nullable=False),
        build_timestamp("created_at"),
        sa.CheckConstraint("num_nonnulls(tour_id, experience_id) = 1", name="one_target"),
        sa.UniqueConstraint("tour_id", "reporter_id"),
        sa.UniqueConstraint("experience_id", "reporter_id"),
    )


def create_blocks() -> None:
    op.create_table(
        "blocks",
        build_reference("user_id", "users.id", primary_key=True),
        build_reference("blocked_user_id", "users.id", primary_key=True, index=True),
        build_timestamp("created_at"),
    )
