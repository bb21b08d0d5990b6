"""The wallet of another account, addressed by its primary number."""

import uuid

from flask_babel import gettext

from navo.accounts.models import Account
from navo.database import LocalizedText, db
from navo.ledger.models import LedgerAccount
from navo.ledger.service import get_wallet
from navo.lines.service import get_primary_line
from navo.localization import render_in_all_languages
from navo.money import ZERO, format_money
from navo.msisdn import format_msisdn
from navo.names import mask_name
from navo.notifications.service import add_notification
from navo.payments.contracts import (
    TRANSFER_QUOTE_LIFETIME,
    DestinationTerms,
    DestinationType,
    QuoteRequest,
    require_field,
)
from navo.payments.models import (
    Category,
    Direction,
    Transaction,
    TransactionKind,
    TransactionStatus,
)
from navo.payments.recipients import get_recipient


def describe_party(masked_name: str | None) -> LocalizedText:
    return render_in_all_languages(lambda: masked_name or gettext("Navo wallet"))


def resolve_terms(request: QuoteRequest) -> DestinationTerms:
    msisdn = require_field(request.destination, "msisdn")
    recipient = get_recipient(request.account_id, msisdn)
    return DestinationTerms(
        destination={
            "type": "recipient_wallet",
            "msisdn": msisdn,
            "wallet_id": str(recipient.id),
            "sender_msisdn": get_primary_line(request.account_id).msisdn,
        },
        kind=TransactionKind.WALLET_TRANSFER,
        category=Category.TRANSFERS,
        counterparty=describe_party(mask_name(recipient.name)),
        account_number=msisdn,
        requires_pin=True,
        quote_lifetime=TRANSFER_QUOTE_LIFETIME,
    )


def record_incoming_transaction(transaction: Transaction) -> Transaction:
    """Add the recipient's view of the transfer. The ledger entries belong to `transaction`."""
    recipient_id = uuid.UUID(transaction.destination["wallet_id"])
    sender_msisdn = transaction.destination["sender_msisdn"]
    sender_name = mask_name(db.session.get_one(Account, transaction.account_id).name)
    incoming_transaction = Transaction(
        id=uuid.uuid4(),
        account_id=recipient_id,
        # The sender's card is not the recipient's business.
        source={"type": "wallet"},
        destination={"type": "wallet", "wallet_id": str(recipient_id)},
        kind=TransactionKind.WALLET_TRANSFER,
        category=Category.TRANSFERS,
        direction=Direction.IN,
        is_spending=False,
        counterparty=describe_party(sender_name),
        account_number=sender_msisdn,
        amount=transaction.amount,
        fee=ZERO,
        cashback=ZERO,
        status=TransactionStatus.SUCCESS,
        wallet_balance_after=get_wallet(recipient_id).balance,
    )
    db.session.add(incoming_transaction)
    add_notification(
        recipient_id,
        "transfer_received",
        render_title=lambda: gettext("Money received"),
        render_body=lambda: (
            f"{sender_name or format_msisdn(sender_msisdn)} · +{format_money(transaction.amount)}"
        ),
        route=f"/transactions/{incoming_transaction.id}",
    )
    return incoming_transaction


DESTINATION = DestinationType(
    ledger_account=LedgerAccount.WALLET,
    resolve_terms=resolve_terms,
    record_success=record_incoming_transaction,
)
