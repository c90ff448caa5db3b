"""Create venues and patrons."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

SEARCH_GRAMS_SQL = (
    "string_to_array(search_name, NULL)"
    r" || string_to_array(regexp_replace(search_name, '..', E'\\&\n', 'g'), E'\n')"
    r" || string_to_array(regexp_replace(substr(search_name, 2), '..', E'\\&\n', 'g'), E'\n')"
)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "search_grams",
            postgresql.ARRAY(sa.Text()),
            sa.Computed(SEARCH_GRAMS_SQL, persisted=True),
            nullable=False,
        ),
        sa.Column("address_line", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "unit_x",
            sa.Double(),
            sa.Computed("cos(radians(lat)) * cos(radians(lng))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "unit_y",
            sa.Double(),
            sa.Computed("cos(radians(lat)) * sin(radians(lng))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "unit_z",
            sa.Double(),
            sa.Computed("sin(radians(lat))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "mode",
            sa.Enum("free", "paid", name="venuemode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("player_key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("weekly_slots", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("last_heartbeat_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("active_playlist_id", sa.Text(), nullable=True),
        sa.Column("active_playlist_name", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("mode IN ('free', 'paid')", name=op.f("ck_venues_mode")),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
            name=op.f("ck_venues_coordinates"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
        sa.UniqueConstraint("player_key_hash", name=op.f("uq_venues_player_key_hash")),
    )
    op.create_index(
        "ix_venues_online_search_grams",
        "venues",
        ["search_grams"],
        postgresql_using="gin",
        postgresql_where=sa.text("online"),
    )
    op.create_index(
        "ix_venues_online_unit_vector",
        "venues",
        [sa.literal_column("cube(ARRAY[unit_x, unit_y, unit_z])")],
        postgresql_using="gist",
        postgresql_where=sa.text("online"),
    )
    op.create_index(
        op.f("ix_venues_search_grams"), "venues", ["search_grams"], postgresql_using="gin"
    )
    # The planner estimates a word's frequency from these names, by default only 100 of them.
    op.execute("ALTER TABLE venues ALTER COLUMN search_name SET STATISTICS 1000")
    op.create_index(op.f("ix_venues_search_name"), "venues", ["search_name"], unique=False)
    op.create_index(
        "ix_venues_search_name_trigram",
        "venues",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_venues_unit_vector",
        "venues",
        [sa.literal_column("cube(ARRAY[unit_x, unit_y, unit_z])")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "patrons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("credit_balance", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("credit_balance >= 0", name=op.f("ck_patrons_credit_balance")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patrons")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_patrons_auth_subject")),
    )


def downgrade() -> None:
    op.drop_table("patrons")
    op.drop_table("venues")
