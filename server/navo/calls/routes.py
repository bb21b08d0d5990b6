from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.calls.cellular import import_usage_calls, log_dialed_calls
from navo.calls.logs import mark_logs_seen
from navo.calls.models import BlockedCaller, CallLog, CallType
from navo.calls.schemas import (
    BlockedCallerSchema,
    CallLogPageSchema,
    CallLogQuerySchema,
    CellularCallBatchSchema,
)
from navo.database import JsonObject, db
from navo.extensions import limiter
from navo.pagination import Cursor, Page, fetch_page

blueprint = create_user_blueprint("calls")


@blueprint.get("/calls")
@limiter.limit("60/minute", key_func=get_account_key)
@blueprint.arguments(CallLogQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CallLogPageSchema)
def list_calls(cursor: Cursor | None = None, **filters: str) -> Page[CallLog]:
    account_id = get_current_account().id
    if cursor is None and filters.get("type") != CallType.INTERNET:
        import_usage_calls(account_id)
    return fetch_page(select(CallLog).filter_by(account_id=account_id, **filters), cursor)


@blueprint.post("/calls/cellular")
@blueprint.arguments(CellularCallBatchSchema, as_kwargs=True)
@blueprint.response(204)
def add_cellular_calls(calls: list[JsonObject]) -> None:
    with limiter.limit("500/day", key_func=get_account_key, cost=len(calls)):
        log_dialed_calls(get_current_account().id, calls)


@blueprint.post("/calls/seen")
@blueprint.response(204)
def mark_calls_seen() -> None:
    mark_logs_seen(get_current_account().id)


@blueprint.get("/calls/blocked")
@blueprint.response(200, BlockedCallerSchema(many=True))
def list_blocked_callers() -> Sequence[BlockedCaller]:
    statement = select(BlockedCaller).filter_by(account_id=get_current_account().id)
    return db.session.scalars(statement.order_by(BlockedCaller.created_at.desc())).all()


@blueprint.post("/calls/blocked")
@blueprint.arguments(BlockedCallerSchema, as_kwargs=True)
@blueprint.response(204)
def block_caller(msisdn: str) -> None:
    """Stop the number's internet calls."""
    statement = insert(BlockedCaller).values(account_id=get_current_account().id, msisdn=msisdn)
    with limiter.limit("100/day", key_func=get_account_key):
        db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()


@blueprint.delete("/calls/blocked/<msisdn:msisdn>")
@blueprint.response(204)
def unblock_caller(msisdn: str) -> None:
    account_id = get_current_account().id
    db.session.execute(delete(BlockedCaller).filter_by(account_id=account_id, msisdn=msisdn))
    db.session.commit()
