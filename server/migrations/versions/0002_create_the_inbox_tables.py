"""Create the suggestion and maintainer tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table("suggestion_idempotency_keys", sa.Column("id", sa.Uuid(), primary_key=True))
    op.create_table(
        "suggestions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("device_info", postgresql.JSONB()),
        sa.Column("screenshot_filename", sa.Text()),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.func.clock_timestamp(),
            nullable=False,
        ),
        sa.Column("is_resolved", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("is_mailed", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.create_index(None, "suggestions", ["is_resolved", "created_at", "id"])
    op.create_index(
        "ix_suggestions_unmailed",
        "suggestions",
        ["created_at"],
        postgresql_where=sa.text("NOT is_mailed"),
    )
    op.create_table(
        "maintainers",
        sa.Column("email", sa.Text(), primary_key=True),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("session_token", sa.Text(), nullable=False, unique=True),
    )


def downgrade() -> None:
    op.drop_table("maintainers")
    op.drop_table("suggestions")
    op.drop_table("suggestion_idempotency_keys")
