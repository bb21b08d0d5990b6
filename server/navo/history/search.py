import re
from decimal import Decimal

from sqlalchemy import ColumnElement, Select, func, or_, select

from navo.pagination import Cursor, Page, fetch_page, limit_to_page
from navo.payments.models import Transaction
from navo.payments.search_text import fold_letters


def build_search_condition(search: str) -> ColumnElement[bool]:
    """Match a name in any language, an account number, or an exact amount or total."""
    folded_search = fold_letters(search)
    compact_search = re.sub(r"[\s()\-−]", "", folded_search)
    patterns = {" ".join(folded_search.split()), compact_search} - {""}
    conditions = [Transaction.search_text.contains(text, autoescape=True) for text in patterns]
    # A comma before three digits groups thousands; any other is a decimal separator.
    amount_text = re.sub(r",(?=[0-9]{3})", "", compact_search).replace(",", ".")
    if re.fullmatch(r"\+?[0-9]{1,9}(\.[0-9]{0,2})?", amount_text):
        amount = Decimal(amount_text)
        conditions += [Transaction.amount == amount, Transaction.amount + Transaction.fee == amount]
    # The planner expects few matches of a bare LIKE, and tests all of the account's rows. COALESCE
    # hides it, so that the scan follows the index and stops at a full page.
    return func.coalesce(or_(*conditions), False)


def search_transactions(
    statement: Select[Transaction], search: str, cursor: Cursor | None
) -> Page[Transaction]:
    """Find the page's ids in the index alone, so that only the matching rows are read."""
    matches = limit_to_page(statement.where(build_search_condition(search)), cursor)
    match_ids = matches.with_only_columns(Transaction.id).correlate(None)
    return fetch_page(select(Transaction).where(Transaction.id.in_(match_ids)), None)
