"""Create the routing tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "network_nodes",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("number", sa.Integer(), nullable=False, index=True),
        sa.Column("network", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("city", sa.Text()),
        sa.Column("points", JSONB(), nullable=False),
    )
    op.create_table(
        "network_lines",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("network", sa.Text(), nullable=False),
        sa.Column(
            "geometry", Geometry("LINESTRING", srid=4326, spatial_index=False), nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_table("network_lines")
    op.drop_table("network_nodes")
