"""Add templates and schedules"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "destination",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "mobile",
                "internet",
                "phone",
                "utilities",
                "fines",
                "other",
                "shopping",
                "transfers",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("counterparty", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_templates_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
    )
    op.create_index(op.f("ix_templates_account_id"), "templates", ["account_id"], unique=False)
    op.create_table(
        "auto_top_ups",
        sa.Column("line_id", sa.Uuid(), nullable=False),
        sa.Column("threshold", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("last_run_on", sa.Date(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["line_id"], ["lines.id"], name=op.f("fk_auto_top_ups_line_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("line_id", name=op.f("pk_auto_top_ups")),
    )
    op.create_index(op.f("ix_auto_top_ups_due_at"), "auto_top_ups", ["due_at"], unique=False)
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column(
            "frequency",
            sa.Enum("weekly", "monthly", name="frequency", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("anchor_day", sa.Integer(), nullable=False),
        sa.Column("next_run", sa.Date(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("fixed", "full_bill", name="schedulemode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "paused", "failed", name="schedulestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "problem",
            sa.Enum(
                "nothing_due",
                "above_maximum",
                "short_funds",
                "declined",
                name="runproblem",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("first_shortfall_on", sa.Date(), nullable=True),
        sa.Column("pay_now_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "destination",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "mobile",
                "internet",
                "phone",
                "utilities",
                "fines",
                "other",
                "shopping",
                "transfers",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("counterparty", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_schedules_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["templates.id"],
            name=op.f("fk_schedules_template_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedules")),
    )
    op.create_index(op.f("ix_schedules_account_id"), "schedules", ["account_id"], unique=False)
    op.create_index(op.f("ix_schedules_due_at"), "schedules", ["due_at"], unique=False)
    op.create_index(op.f("ix_schedules_template_id"), "schedules", ["template_id"], unique=False)
    op.create_table(
        "schedule_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=False),
        sa.Column(
            "problem",
            sa.Enum(
                "nothing_due",
                "above_maximum",
                "short_funds",
                "declined",
                name="runproblem",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["schedule_id"],
            ["schedules.id"],
            name=op.f("fk_schedule_runs_schedule_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_schedule_runs_transaction_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_runs")),
        sa.UniqueConstraint(
            "schedule_id", "due_on", name=op.f("uq_schedule_runs_schedule_id_due_on")
        ),
    )
