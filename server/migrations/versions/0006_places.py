"""Create the place list and load it from the bundled file."""

import gzip
from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

PLACES_PATH = Path(__file__).parent.parent / "data" / "places.csv.gz"

SEARCH_GRAMS_SQL = (
    "string_to_array(search_name, NULL)"
    r" || string_to_array(regexp_replace(search_name, '..', E'\\&\n', 'g'), E'\n')"
    r" || string_to_array(regexp_replace(substr(search_name, 2), '..', E'\\&\n', 'g'), E'\n')"
)


def load_places() -> None:
    cursor = op.get_bind().connection.cursor()
    with cursor.copy("COPY places FROM STDIN (FORMAT csv, HEADER, ENCODING 'UTF8')") as copy:
        copy.write(gzip.decompress(PLACES_PATH.read_bytes()))


def upgrade() -> None:
    op.create_table(
        "places",
        sa.Column("rank", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column(
            "search_grams",
            postgresql.ARRAY(sa.Text()),
            sa.Computed(SEARCH_GRAMS_SQL, persisted=True),
            nullable=False,
        ),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("exact_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("rank", name=op.f("pk_places")),
    )
    load_places()
    op.create_index(
        op.f("ix_places_exact_names"),
        "places",
        ["exact_names"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_places_search_name",
        "places",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_places_search_grams"), "places", ["search_grams"], postgresql_using="gin"
    )
    op.execute("ANALYZE places")


def downgrade() -> None:
    op.drop_table("places")
