"""Create the credit tables and the three packs."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    credit_packs = op.create_table(
        "credit_packs",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("credits", sa.Integer(), nullable=False),
        sa.Column("price_minor", sa.Integer(), nullable=False),
    )
    op.bulk_insert(
        credit_packs,
        [
            {"id": "credits_5", "credits": 5, "price_minor": 299},
            {"id": "credits_12", "credits": 12, "price_minor": 599},
            {"id": "credits_30", "credits": 30, "price_minor": 1299},
        ],
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("patron_id", sa.Uuid(), sa.ForeignKey("patrons.id", ondelete="SET NULL")),
        sa.Column("pack_id", sa.Text(), sa.ForeignKey("credit_packs.id"), nullable=False),
        sa.Column("credits", sa.Integer(), nullable=False),
        sa.Column("revoked_credits", sa.Integer(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger()),
        sa.Column("currency", sa.Text()),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("billing_provider", sa.Text(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("billing_provider", "provider_ref"),
        sa.CheckConstraint("revoked_credits BETWEEN 0 AND credits", name="revoked_credits"),
    )
    op.create_index(None, "purchases", ["patron_id", "created_at", "id"])
    op.create_table(
        "credit_ledger",
        sa.Column("cause", sa.String(32), primary_key=True),
        sa.Column("cause_id", sa.Uuid(), primary_key=True),
        sa.Column(
            "patron_id", sa.Uuid(), sa.ForeignKey("patrons.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("credit_change", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "credit_ledger", ["patron_id"])
    op.create_table(
        "store_events",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("billing_provider", sa.Text(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("event_ref", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("billing_provider", "provider_ref", "event_ref"),
    )
    op.create_table(
        "pending_consumptions",
        sa.Column("purchase_id", sa.Uuid(), sa.ForeignKey("purchases.id"), primary_key=True),
        sa.Column(
            "patron_id", sa.Uuid(), sa.ForeignKey("patrons.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("purchase_token", sa.Text(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("pending_consumptions")
    op.drop_table("store_events")
    op.drop_table("credit_ledger")
    op.drop_table("purchases")
    op.drop_table("credit_packs")
