"""The ledger entries of each step. Money waits in the clearing account between steps."""

import uuid
from decimal import Decimal

from navo.ledger.models import LedgerAccount
from navo.ledger.service import Posting
from navo.payments.destinations import DESTINATION_TYPES
from navo.payments.models import Transaction
from navo.payments.sources import SOURCE_TYPES


def build_source_posting(transaction: Transaction, amount: Decimal) -> Posting:
    source_type = SOURCE_TYPES[transaction.source["type"]]
    wallet_id = None if source_type.gateway else transaction.account_id
    return Posting(source_type.ledger_account, amount, wallet_id)


def build_debit_postings(transaction: Transaction) -> list[Posting]:
    return [
        build_source_posting(transaction, -transaction.total),
        Posting(LedgerAccount.CLEARING, transaction.total),
    ]


def build_credit_postings(transaction: Transaction) -> list[Posting]:
    destination_type = DESTINATION_TYPES[transaction.destination["type"]]
    wallet_id = None if destination_type.credit else uuid.UUID(transaction.destination["wallet_id"])
    return [
        Posting(LedgerAccount.CLEARING, -transaction.total),
        Posting(destination_type.ledger_account, transaction.amount, wallet_id),
        Posting(LedgerAccount.FEES, transaction.fee),
        Posting(LedgerAccount.CASHBACK_EXPENSE, -transaction.cashback),
        Posting(LedgerAccount.CASHBACK, transaction.cashback, transaction.account_id),
    ]


def build_reversal_postings(transaction: Transaction) -> list[Posting]:
    """Undo `build_credit_postings`, leaving the refund in the clearing account."""
    destination_type = DESTINATION_TYPES[transaction.destination["type"]]
    returned_cashback = transaction.cashback - transaction.withheld_cashback
    return [
        Posting(destination_type.ledger_account, -transaction.amount),
        Posting(LedgerAccount.FEES, -transaction.fee),
        Posting(LedgerAccount.CASHBACK_EXPENSE, transaction.cashback),
        Posting(LedgerAccount.CASHBACK, -returned_cashback, transaction.account_id),
        Posting(LedgerAccount.CLEARING, transaction.refund_amount),
    ]


def build_refund_postings(transaction: Transaction) -> list[Posting]:
    return [
        Posting(LedgerAccount.CLEARING, -transaction.refund_amount),
        build_source_posting(transaction, transaction.refund_amount),
    ]


def build_wallet_refund_postings(transaction: Transaction) -> list[Posting]:
    return [
        Posting(LedgerAccount.CLEARING, -transaction.refund_amount),
        Posting(LedgerAccount.WALLET, transaction.refund_amount, transaction.account_id),
    ]
