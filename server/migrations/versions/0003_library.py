"""Create tracks, playlists and their entries."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "tracks",
        sa.Column("key", sa.Uuid(), primary_key=True),
        sa.Column(
            "venue_id", sa.Uuid(), sa.ForeignKey("venues.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("artist", sa.Text(), nullable=False),
        sa.Column("genre", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("artwork_url", sa.Text(), nullable=True),
        sa.Column("sort_title", sa.Text(collation="C"), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_grams", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("artist_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("genre_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.UniqueConstraint("venue_id", "id"),
        sa.CheckConstraint("duration_sec >= 0", name="duration_sec"),
    )
    op.create_table(
        "playlists",
        sa.Column("key", sa.Uuid(), primary_key=True),
        sa.Column(
            "venue_id", sa.Uuid(), sa.ForeignKey("venues.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("track_count", sa.Integer(), nullable=False),
        sa.Column("genres", postgresql.JSONB(), nullable=False),
        sa.Column("rule", postgresql.JSONB(), nullable=True),
        sa.Column("artist_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("genre_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.UniqueConstraint("venue_id", "id"),
        sa.CheckConstraint("kind IN ('manual', 'smart')", name="kind"),
        sa.CheckConstraint("(kind = 'smart') = (rule IS NOT NULL)", name="rule"),
    )
    op.create_table(
        "playlist_entries",
        sa.Column(
            "track_key",
            sa.Uuid(),
            sa.ForeignKey("tracks.key", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "playlist_key",
            sa.Uuid(),
            sa.ForeignKey("playlists.key", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("position", sa.Integer(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("sort_title", sa.Text(collation="C"), nullable=False),
        sa.Column("genre", sa.Text(), nullable=False),
        sa.Column("genre_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_grams", postgresql.ARRAY(sa.Integer()), nullable=False),
    )
    # Without statistics, the planner treats every gram as rare and always uses their index.
    op.execute("ALTER TABLE playlist_entries ALTER COLUMN search_grams SET STATISTICS 0")
    op.create_index(
        "ix_playlist_entries_playlist_key_sort_title_track_key",
        "playlist_entries",
        ["playlist_key", "sort_title", "track_key"],
    )
    op.create_index(
        "ix_playlist_entries_search_grams",
        "playlist_entries",
        ["search_grams"],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 512},
    )


def downgrade() -> None:
    op.drop_table("playlist_entries")
    op.drop_table("playlists")
    op.drop_table("tracks")
