"""Create the closures table and the editorial columns of network nodes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "closures",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("points", JSONB(), nullable=False),
        sa.Column("coordinates", JSONB(), nullable=False),
    )
    for column in (
        sa.Column("is_hidden", sa.Boolean(), nullable=False, server_default=sa.false()),
        sa.Column("edited_fields", ARRAY(sa.Text()), nullable=False, server_default="{}"),
        sa.Column("imported_values", JSONB()),
    ):
        op.add_column("network_nodes", column)


def downgrade() -> None:
    for column_name in ("imported_values", "edited_fields", "is_hidden"):
        op.drop_column("network_nodes", column_name)
    op.drop_table("closures")
