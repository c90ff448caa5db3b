"""Give the entries of each playlist search grams of their own."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

# XOR is its own inverse, so one statement applies the masks and removes them.
TOGGLE_MASKS = """
    UPDATE playlist_entries
    SET search_grams = ARRAY(SELECT gram # playlists.gram_mask FROM unnest(search_grams) AS gram)
    FROM playlists
    WHERE playlists.key = playlist_entries.playlist_key
"""


def upgrade() -> None:
    op.add_column("playlists", sa.Column("gram_mask", sa.Integer(), sa.Identity(), nullable=False))
    op.execute(TOGGLE_MASKS)


def downgrade() -> None:
    op.execute(TOGGLE_MASKS)
    op.drop_column("playlists", "gram_mask")
