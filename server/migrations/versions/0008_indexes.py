"""Add indexes for filters, totals and contact matching"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index(
        op.f("ix_call_logs_account_id_type_created_at_id"),
        "call_logs",
        ["account_id", "type", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_transactions_account_id_category_created_at_id"),
        "transactions",
        ["account_id", "category", "created_at", "id"],
    )
    op.create_index(
        "ix_transactions_spending",
        "transactions",
        ["account_id", "created_at"],
        postgresql_include=["category", "amount", "fee"],
        postgresql_where=sa.text("status = 'success' AND is_spending"),
    )
    op.drop_index("ix_lines_primary_msisdn_hash", "lines")
    op.create_index(
        "ix_lines_msisdn_hash", "lines", [sa.literal_column("sha256(decode(msisdn, 'escape'))")]
    )
    op.execute("ANALYZE lines")
