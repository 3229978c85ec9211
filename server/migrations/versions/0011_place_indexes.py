"""Index places by their list's sort key and by subcategory, instead of by position."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(
        "ix_places_listing",
        "places",
        [sa.text("(NOT is_featured)"), sa.text("(-rank)"), "name", "id"],
    )
    op.create_index("ix_places_subcategory", "places", ["subcategory"])
    op.drop_index("idx_places_location")


def downgrade() -> None:
    op.create_index("idx_places_location", "places", ["location"], postgresql_using="gist")
    op.drop_index("ix_places_subcategory")
    op.drop_index("ix_places_listing")
