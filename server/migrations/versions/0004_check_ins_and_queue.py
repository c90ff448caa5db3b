"""Create check-ins and queue items."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patron_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "checked_out",
                "replaced",
                "expired",
                "venue_offline",
                "logged_out",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "(ended_at IS NULL) = (end_reason IS NULL)", name=op.f("ck_check_ins_end_reason")
        ),
        sa.ForeignKeyConstraint(
            ["patron_id"], ["patrons.id"], name=op.f("fk_check_ins_patron_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_check_ins_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
    )
    op.create_index(
        "ix_check_ins_open_venue_id",
        "check_ins",
        ["venue_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_check_ins_patron_id_created_at"),
        "check_ins",
        ["patron_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_check_ins_open_patron_id",
        "check_ins",
        ["patron_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "queue_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("patron", "venue", name="queueitemsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("patron_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("track_id", sa.Text(), nullable=False),
        sa.Column("track", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "playing",
                "played",
                "rejected",
                name="queueitemstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("credits_spent", sa.Integer(), nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_position_sec", sa.Double(), nullable=True),
        sa.CheckConstraint(
            "status IN ('pending', 'playing', 'played', 'rejected')",
            name=op.f("ck_queue_items_status"),
        ),
        sa.CheckConstraint("credits_spent IN (0, 1)", name=op.f("ck_queue_items_credits_spent")),
        sa.ForeignKeyConstraint(
            ["patron_id"], ["patrons.id"], name=op.f("fk_queue_items_patron_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_queue_items_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queue_items")),
    )
    op.create_index(
        "ix_queue_items_active",
        "queue_items",
        ["venue_id", "position"],
        unique=False,
        postgresql_where=sa.text("status IN ('pending', 'playing')"),
    )
    op.create_index(
        "ix_queue_items_history", "queue_items", ["patron_id", "requested_at", "id"], unique=False
    )
    op.create_index(
        "uq_queue_items_patron_key", "queue_items", ["patron_id", "idempotency_key"], unique=True
    )
    op.create_index(
        "uq_queue_items_player_key",
        "queue_items",
        ["venue_id", "idempotency_key"],
        unique=True,
        postgresql_where=sa.text("patron_id IS NULL"),
    )
    op.create_index(
        "uq_queue_items_playing",
        "queue_items",
        ["venue_id"],
        unique=True,
        postgresql_where=sa.text("status = 'playing'"),
    )


def downgrade() -> None:
    op.drop_table("queue_items")
    op.drop_table("check_ins")
