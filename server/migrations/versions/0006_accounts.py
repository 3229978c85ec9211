"""Create the accounts tables."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("email", sa.Text),
        sa.Column("password_hash", sa.Text),
        sa.Column("social_provider", sa.String(20)),
        sa.Column("social_subject", sa.Text),
        sa.Column("apple_client_id", sa.Text),
        sa.Column("apple_refresh_token", sa.Text),
        sa.Column("role", sa.String(20), nullable=False),
        sa.Column("default_map_style", sa.String(20), nullable=False),
        sa.Column("language", sa.String(20), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("terms_accepted_at", TIMESTAMP),
        sa.Column("suspended_at", TIMESTAMP),
        sa.Column("deletion_requested_at", TIMESTAMP),
        sa.UniqueConstraint("social_subject", "social_provider"),
    )
    op.create_index(
        "ix_users_email",
        "users",
        ["email"],
        unique=True,
        postgresql_where="password_hash IS NOT NULL",
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column(
            "user_id",
            sa.Text,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("refresh_generation", sa.Integer, nullable=False),
        sa.Column("csrf_token", sa.Text, nullable=False),
        sa.Column("refreshed_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
    )
    op.create_table(
        "password_resets",
        sa.Column(
            "user_id", sa.Text, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("attempt_count", sa.Integer, server_default=sa.text("0"), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("password_resets")
    op.drop_table("device_sessions")
    op.drop_table("users")
