"""Store each transaction's search text, and add it to History's index"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

SEARCH_TEXT_SQL = """
    translate(
        lower(left(
            coalesce(account_number, '') || chr(10) || coalesce(holder_name, '')
                || chr(10) || coalesce(counterparty ->> 'en', '')
                || chr(10) || coalesce(counterparty ->> 'ru', '')
                || chr(10) || coalesce(counterparty ->> 'tg', ''),
            600
        ) COLLATE "und-x-icu"),
        'ғӣқӯҳҷё', 'гикухче'
    )
"""


def upgrade() -> None:
    op.drop_index("ix_transactions_account_id_created_at_id", "transactions")
    op.add_column(
        "transactions",
        sa.Column(
            "search_text", sa.Text(), sa.Computed(SEARCH_TEXT_SQL, persisted=True), nullable=False
        ),
    )
    op.create_index(
        "ix_transactions_history",
        "transactions",
        ["account_id", "created_at", "id"],
        postgresql_include=["search_text", "amount", "fee"],
    )
