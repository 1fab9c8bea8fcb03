"""Create the lexicon tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "lexicon_entries",
        sa.Column("direction", sa.Text(collation="C"), primary_key=True),
        sa.Column("key", sa.Text(collation="C"), primary_key=True),
        sa.Column("unaccented_key", sa.Text(collation="C"), nullable=False),
        sa.Column("headword", sa.Text(), nullable=False),
        sa.Column("frequency", sa.Double(), nullable=False),
        sa.Column("parts_of_speech", ARRAY(sa.Text()), nullable=False),
        sa.Column("content", JSONB(), nullable=False),
    )
    op.create_index(
        "ix_lexicon_entries_direction_unaccented_key",
        "lexicon_entries",
        ["direction", "unaccented_key"],
        postgresql_include=["frequency", "key", "headword"],
    )
    for prefix_length in (1, 2, 3):
        prefix = sa.text(f'"left"(unaccented_key, {prefix_length})')
        op.create_index(
            f"ix_lexicon_entries_prefix_{prefix_length}",
            "lexicon_entries",
            ["direction", prefix, sa.text("frequency DESC"), "key"],
        )
    op.create_table(
        "inflected_forms",
        sa.Column("key", sa.Text(collation="C"), primary_key=True),
        sa.Column("lemma_key", sa.Text(collation="C"), primary_key=True),
        sa.Column("analyses", JSONB(), nullable=False),
        sa.Column("is_finite_verb", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.create_table(
        "translation_memory",
        sa.Column("direction", sa.Text(collation="C"), primary_key=True),
        sa.Column("sentence_key", sa.Text(collation="C"), primary_key=True),
        sa.Column("translation", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
    )
    op.create_table(
        "lexicon_imports",
        sa.Column(
            "imported_at",
            sa.DateTime(timezone=True),
            primary_key=True,
            server_default=sa.func.now(),
        ),
        sa.Column("has_external_sources", sa.Boolean(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("lexicon_imports")
    op.drop_table("translation_memory")
    op.drop_table("inflected_forms")
    op.drop_table("lexicon_entries")
