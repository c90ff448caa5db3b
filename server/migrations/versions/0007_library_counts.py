"""Store the track count of each library and the genre tag counts of each playlist."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "libraries",
        sa.Column(
            "venue_id", sa.Uuid(), sa.ForeignKey("venues.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("track_count", sa.Integer(), nullable=False),
    )
    op.execute("INSERT INTO libraries SELECT venue_id, count(*) FROM tracks GROUP BY venue_id")
    op.create_table(
        "playlist_tags",
        sa.Column(
            "playlist_key",
            sa.Uuid(),
            sa.ForeignKey("playlists.key", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("genre", sa.Text(collation="C"), primary_key=True),
        sa.Column("entry_count", sa.Integer(), nullable=False),
    )
    op.execute(
        "INSERT INTO playlist_tags"
        " SELECT playlist_key, genre, count(*) FROM playlist_entries GROUP BY playlist_key, genre"
    )


def downgrade() -> None:
    op.drop_table("playlist_tags")
    op.drop_table("libraries")
