"""Add points, profile details and notification delivery"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("accounts", sa.Column("email", sa.Text(), nullable=True))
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
