"""Copy the filtered values of each public route to its tour, beside the list's sort key."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column("tours", sa.Column("public_city", sa.Text))
    op.add_column("tours", sa.Column("public_distance_m", sa.Integer))
    op.execute(
        "UPDATE tours SET public_city = city, public_distance_m = distance_m "
        "FROM tour_routes WHERE tour_id = tours.id AND is_public"
    )
    op.create_index(
        "ix_tours_city_listing",
        "tours",
        ["public_city", "kind", "is_featured", "published_at", "id"],
    )
    op.create_index("ix_tours_public_distance_m", "tours", ["public_distance_m"])
    op.drop_index("ix_tour_routes_city")
    op.drop_index("ix_tour_routes_distance_m")
    op.execute("ANALYZE tours")


def downgrade() -> None:
    for index_name, column_names in {
        "ix_tour_routes_city": ["city", "distance_m", "tour_id"],
        "ix_tour_routes_distance_m": ["distance_m", "tour_id"],
    }.items():
        op.create_index(index_name, "tour_routes", column_names, postgresql_where="is_public")
    op.drop_column("tours", "public_distance_m")
    op.drop_column("tours", "public_city")
