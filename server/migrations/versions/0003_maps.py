"""Create the maps tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "map_features",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("zoom", sa.SmallInteger, nullable=False),
        sa.Column("layer", sa.Text, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("name", sa.Text),
        sa.Column("geometry", Geometry(srid=3857, spatial_index=False), nullable=False),
    )
    for zoom in range(8, 15):
        op.create_index(
            f"ix_map_features_zoom_{zoom}",
            "map_features",
            ["geometry"],
            postgresql_using="gist",
            postgresql_where=sa.text(f"zoom = {zoom}"),
        )


def downgrade() -> None:
    op.drop_table("map_features")
