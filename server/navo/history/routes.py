from navo.accounts.authentication import create_user_blueprint, get_current_account
from navo.database import JsonObject
from navo.history import service
from navo.history.periods import get_comparison_period, parse_month
from navo.history.schemas import (
    HistoryPageSchema,
    HistoryQuerySchema,
    MonthQuerySchema,
    StatementSchema,
    TransactionPageSchema,
)
from navo.pagination import Cursor, Page, PageQuerySchema
from navo.payments.models import Category, Transaction

blueprint = create_user_blueprint("history")


@blueprint.get("/history")
@blueprint.arguments(HistoryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, HistoryPageSchema)
def get_history(
    month: str | None = None,
    category: Category | None = None,
    search: str | None = None,
    cursor: Cursor | None = None,
) -> JsonObject:
    """Return a page of transactions, and the totals of the whole month whatever the filter."""
    account_id = get_current_account().id
    period = parse_month(month)
    page = service.list_transactions(account_id, period, category, search, cursor)
    return {
        "items": page.items,
        "next_cursor": page.next_cursor,
        "totals": service.sum_spending(account_id, period),
        "previous_totals": service.sum_spending(account_id, get_comparison_period(period)),
    }


@blueprint.get("/history/statement")
@blueprint.arguments(MonthQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, StatementSchema)
def get_statement(month: str | None = None) -> JsonObject:
    """Return every transaction of the month, oldest first."""
    account_id = get_current_account().id
    period = parse_month(month)
    return {
        "items": service.list_statement_transactions(account_id, period),
        "totals": service.sum_spending(account_id, period),
    }


@blueprint.get("/history/cashback")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, TransactionPageSchema)
def get_cashback_history(cursor: Cursor | None = None) -> Page[Transaction]:
    return service.list_cashback_transactions(get_current_account().id, cursor)
