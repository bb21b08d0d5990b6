from sqlalchemy import select

from navo.accounts.authentication import create_user_blueprint, get_current_account
from navo.history.schemas import HistoryPageSchema
from navo.pagination import Cursor, Page, PageQuerySchema, fetch_page
from navo.payments.models import Transaction

blueprint = create_user_blueprint("history")


@blueprint.get("/history")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, HistoryPageSchema)
def get_history(cursor: Cursor | None = None) -> Page[Transaction]:
    return fetch_page(select(Transaction).filter_by(account_id=get_current_account().id), cursor)
