"""Create the places and cities tables, and the search key function."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0002"
down_revision = "0001"

# Names and queries pass through this one function, so any spelling that it folds is equal:
# case, accents and "ß" (unaccent), punctuation, "ue" and "ü", and a street suffix
# that is abbreviated or partly typed.
CREATE_SEARCH_KEY_FUNCTION = r"""
CREATE FUNCTION to_search_key(name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN trim(
    regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(
        lower(unaccent('unaccent', name)),
        '''', '', 'g'),
        '[^[:alnum:]]+', ' ', 'g'),
        '([aou])e', '\1', 'g'),
        ' ?str(a|as|ass|asse|aa|aat)?\M', 'str', 'g'),
        '\mhbf\M', 'hauptbahnhof', 'g')
)
"""


def upgrade() -> None:
    op.execute(CREATE_SEARCH_KEY_FUNCTION)
    op.create_table(
        "places",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("subcategory", sa.Text, nullable=False),
        sa.Column("rank", sa.Integer, server_default="50", nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column(
            "location",
            Geography("POINT", srid=4326),
            sa.Computed("ST_Point(lon, lat)::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("city", sa.Text, server_default="", nullable=False),
        sa.Column("description", sa.Text, server_default="", nullable=False),
        sa.Column("opening_notes", sa.Text),
        sa.Column("stop_id", sa.Text, index=True),
        sa.Column("vehicle_types", ARRAY(sa.Text), server_default="{}", nullable=False),
        sa.Column(
            "search_name",
            sa.Text,
            sa.Computed("to_search_key(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("image_url", sa.Text),
        sa.Column("image_credit", sa.Text),
        sa.Column("is_featured", sa.Boolean, server_default=sa.false(), nullable=False),
        sa.Column("is_hidden", sa.Boolean, server_default=sa.false(), nullable=False),
        sa.Column("is_imported", sa.Boolean, server_default=sa.false(), nullable=False),
        sa.Column("edited_fields", ARRAY(sa.Text), server_default="{}", nullable=False),
    )
    op.create_table(
        "cities",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("radius_m", sa.Integer, nullable=False),
        sa.Column("boundary", Geometry("MULTIPOLYGON", srid=4326, spatial_index=False)),
    )


def downgrade() -> None:
    op.drop_table("cities")
    op.drop_table("places")
    op.execute("DROP FUNCTION to_search_key")
