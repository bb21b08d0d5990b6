"""Add points, profile details and notification delivery"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "points_balances",
        sa.Column("subscriber_id", sa.Text(), nullable=False),
        sa.Column("balance", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("balance >= 0", name=op.f("ck_points_balances_balance_not_negative")),
        sa.PrimaryKeyConstraint("subscriber_id", name=op.f("pk_points_balances")),
    )
    op.create_table(
        "points_exchanges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("subscriber_id", sa.Text(), nullable=False),
        sa.Column("msisdn", sa.Text(), nullable=False),
        sa.Column("reward_id", sa.Text(), nullable=False),
        sa.Column("reward_name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cost_points", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "success", "failed", name="exchangestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_points_exchanges_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_exchanges")),
        sa.UniqueConstraint(
            "account_id",
            "idempotency_key",
            name=op.f("uq_points_exchanges_account_id_idempotency_key"),
        ),
    )
    op.create_index(
        "ix_points_exchanges_pending",
        "points_exchanges",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "points_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subscriber_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("earned", "spent", "returned", name="entrykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column("reason", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("event_id", sa.Text(), nullable=True),
        sa.Column("exchange_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["exchange_id"], ["points_exchanges.id"], name=op.f("fk_points_entries_exchange_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_entries")),
        sa.UniqueConstraint("event_id", name=op.f("uq_points_entries_event_id")),
    )
    op.create_index(
        op.f("ix_points_entries_subscriber_id_created_at_id"),
        "points_entries",
        ["subscriber_id", "created_at", "id"],
        unique=False,
    )
    op.add_column("accounts", sa.Column("email", sa.Text(), nullable=True))
    op.add_column("accounts", sa.Column("detached_subscriber_id", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_accounts_detached_subscriber_id"),
        "accounts",
        ["detached_subscriber_id"],
        unique=False,
    )
    op.add_column("devices", sa.Column("push_session_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_devices_push_session_id"), "devices", ["push_session_id"], unique=False
    )
    op.add_column("notifications", sa.Column("excluded_session_id", sa.Uuid(), nullable=True))
    op.add_column(
        "notifications", sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["account_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
