"""Add calls and contact matching"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "blocked_callers",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("msisdn", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_blocked_callers_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", "msisdn", name=op.f("pk_blocked_callers")),
    )
    op.create_table(
        "call_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("cellular", "internet", name="calltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "direction",
            sa.Enum("in", "out", "missed", name="calldirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("is_unseen", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_call_logs_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_logs")),
    )
    op.create_index(
        op.f("ix_call_logs_account_id_created_at_id"),
        "call_logs",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_call_logs_unseen",
        "call_logs",
        ["account_id"],
        unique=False,
        postgresql_where=sa.text("is_unseen"),
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("caller_account_id", sa.Uuid(), nullable=False),
        sa.Column("caller_msisdn", sa.Text(), nullable=False),
        sa.Column("caller_session_id", sa.Uuid(), nullable=False),
        sa.Column("callee_account_id", sa.Uuid(), nullable=True),
        sa.Column("callee_msisdn", sa.Text(), nullable=False),
        sa.Column("callee_session_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("ringing", "active", "ended", name="callstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "completed",
                "cancelled",
                "declined",
                "busy",
                "no_answer",
                "simultaneous",
                "unavailable",
                "connection_lost",
                "answered_elsewhere",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["callee_account_id"], ["accounts.id"], name=op.f("fk_calls_callee_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["caller_account_id"], ["accounts.id"], name=op.f("fk_calls_caller_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(
        op.f("ix_calls_caller_account_id_created_at"),
        "calls",
        ["caller_account_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_calls_open_callee",
        "calls",
        ["callee_account_id"],
        unique=False,
        postgresql_where=sa.text("status != 'ended'"),
    )
    op.create_index(
        "ix_calls_open_caller",
        "calls",
        ["caller_account_id"],
        unique=False,
        postgresql_where=sa.text("status != 'ended'"),
    )
    op.create_table(
        "hidden_accounts",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_hidden_accounts_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_hidden_accounts")),
    )
    op.create_index(
        "ix_lines_primary_msisdn_hash",
        "lines",
        [sa.literal_column("sha256(decode(msisdn, 'escape'))")],
        unique=False,
        postgresql_where=sa.text("is_primary"),
    )
