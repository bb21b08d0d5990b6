import re
from decimal import Decimal

from sqlalchemy import ColumnElement, func, or_

from navo.market import LANGUAGES
from navo.payments.models import Transaction

# People type the Russian letter for a Tajik one that their keyboard lacks.
TAJIK_LETTERS, RUSSIAN_LETTERS = "ғӣқӯҳҷё", "гикухче"


def build_search_condition(search: str) -> ColumnElement[bool]:
    """Match a name in any language, an account number, or an exact amount or total."""
    names = func.concat_ws(
        "\n",
        *(Transaction.counterparty[language].astext for language in LANGUAGES),
        Transaction.holder_name,
    )
    # The database's own collation can be "C", which lowers only ASCII letters.
    folded_names = func.translate(
        func.lower(names.collate("und-x-icu")), TAJIK_LETTERS, RUSSIAN_LETTERS
    )
    folded_search = search.lower().translate(str.maketrans(TAJIK_LETTERS, RUSSIAN_LETTERS))
    conditions = [folded_names.contains(" ".join(folded_search.split()), autoescape=True)]

    if compact_search := re.sub(r"[\s()\-−]", "", search):
        conditions.append(Transaction.account_number.icontains(compact_search, autoescape=True))
    # A comma before three digits groups thousands; any other is a decimal separator.
    amount_text = re.sub(r",(?=[0-9]{3})", "", compact_search).replace(",", ".")
    if re.fullmatch(r"\+?[0-9]{1,9}(\.[0-9]{0,2})?", amount_text):
        amount = Decimal(amount_text)
        conditions += [Transaction.amount == amount, Transaction.amount + Transaction.fee == amount]
    # The planner expects few matches of a bare LIKE, and tests all of the account's rows. COALESCE
    # hides it, so that the scan follows the index and stops at a full page.
    return func.coalesce(or_(*conditions), False)
