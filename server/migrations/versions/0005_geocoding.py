"""Create the address tables and the index of place names."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "streets",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column(
            "search_name",
            sa.Text,
            sa.Computed("to_search_key(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("city", sa.Text, nullable=False),
        sa.Column("postcodes", ARRAY(sa.Text), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("lines", Geometry("MULTILINESTRING", srid=4326, spatial_index=False)),
        sa.Column("extent", Geometry("POLYGON", srid=4326), nullable=False),
    )
    op.create_table(
        "addresses",
        sa.Column("street_id", sa.Integer, primary_key=True),
        sa.Column("base_number", sa.Integer, primary_key=True),
        sa.Column("house_number", sa.Text, primary_key=True),
        sa.Column("postcode", sa.Text, primary_key=True),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
    )
    op.execute(
        "CREATE INDEX ix_places_name_trigrams ON places "
        "USING gin (search_name gin_trgm_ops) WITH (fastupdate = off)"
    )


def downgrade() -> None:
    op.drop_index("ix_places_name_trigrams")
    op.drop_table("addresses")
    op.drop_table("streets")
