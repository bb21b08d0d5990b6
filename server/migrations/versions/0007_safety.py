"""Add account protections"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "ledger_verifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("mismatch_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_verifications")),
    )
    op.add_column(
        "sessions",
        sa.Column("is_pin_confirmed", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "sessions", sa.Column("restricted_until", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("wallet_pins", sa.Column("reset_pin_hash", sa.Text(), nullable=True))
    op.add_column("wallet_pins", sa.Column("reset_at", sa.DateTime(timezone=True), nullable=True))
