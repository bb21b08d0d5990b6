"""The demo account and its lines."""

import uuid
from decimal import Decimal

from dev.simulator.subscribers import DEMO_MSISDN, LINKED_LINE_LABELS
from navo.accounts.models import Account
from navo.accounts.service import create_account
from navo.database import JsonObject, db
from navo.lines.holders import require_holder
from navo.lines.service import add_line
from navo.payments.contracts import QuoteRequest
from navo.payments.models import Transaction
from navo.payments.quotes import create_quote
from navo.payments.submission import submit_quote


def create_named_account(msisdn: str, name: str) -> Account:
    subscriber = require_holder(msisdn)
    account = create_account("en")
    account.name = name
    add_line(account.id, subscriber, is_primary=True)
    db.session.commit()
    return account


def create_demo_account() -> Account:
    account = create_named_account(DEMO_MSISDN, "Farid Rahimov")
    for msisdn, label in LINKED_LINE_LABELS.items():
        add_line(account.id, require_holder(msisdn), is_primary=False).label = label
    db.session.commit()
    return account


def run_operation(
    account: Account, source: JsonObject, destination: JsonObject, amount: str
) -> Transaction:
    """Move money through the real pipeline, without a one-time code or PIN."""
    quote = create_quote(QuoteRequest(account.id, source, destination, Decimal(amount)))
    return submit_quote(account.id, quote.id, str(uuid.uuid4()), lambda _quote: None)
