"""Index each long list by its sort key, ratings by tour, and nodes by position."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography

revision = "0009"
down_revision = "0008"

INDEXES = {
    "ix_tours_own_listing": ("tours", ["owner_id", "updated_at", "id"]),
    "ix_tours_editor_listing": ("tours", ["kind", "created_at", "id"]),
    "ix_favorites_listing": ("favorites", ["user_id", "created_at", "tour_id"]),
    "ix_experiences_listing": ("experiences", ["tour_id", "created_at", "id"]),
    "ix_experiences_rating": ("experiences", ["tour_id", "rating"]),
}


def upgrade() -> None:
    op.drop_index("ix_experiences_listing")
    for index_name, (table_name, column_names) in INDEXES.items():
        op.create_index(index_name, table_name, column_names)
    op.add_column(
        "network_nodes",
        sa.Column(
            "location",
            Geography("POINT", srid=4326),
            sa.Computed("ST_Point(lon, lat)::geography", persisted=True),
            nullable=False,
        ),
    )


def downgrade() -> None:
    op.drop_column("network_nodes", "location")
    for index_name in INDEXES:
        op.drop_index(index_name)
    op.create_index(
        "ix_experiences_listing",
        "experiences",
        ["tour_id", "created_at"],
        postgresql_include=["author_id", "rating"],
    )
