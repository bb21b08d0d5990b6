"""The state machine of a pending transaction.

    debit_source ──▶ credit_destination ──▶ success
         │ refused          │ refused
         ▼                  ▼
       failed ◀────── refund_source

A refund of a successful transaction enters at refund_source, and its status stays reversed.

A step is safe to repeat and to run twice at once: its gateway call has a fixed reference, and
only the first `UPDATE … WHERE step = :expected` posts ledger entries.
"""

import time
from dataclasses import dataclass

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm.attributes import set_committed_value

from navo.database import db, release_connection
from navo.gateways.client import GatewayRefusedError, GatewayUnavailableError
from navo.ledger.models import Wallet
from navo.ledger.service import Posting, post_entries
from navo.payments import postings
from navo.payments.contracts import GatewayCall
from navo.payments.destinations import DESTINATION_TYPES
from navo.payments.events import add_result_notification, emit_transaction_update
from navo.payments.models import Step, Transaction, TransactionStatus
from navo.payments.sources import SOURCE_TYPES

MAX_WAIT_SECONDS = 5

UPDATE_TRANSACTION = update(Transaction).where(Transaction.id == bindparam("transaction_id"))
ADVANCE_STEP = (
    UPDATE_TRANSACTION.where(Transaction.step == bindparam("expected_step"))
    .values(
        status=bindparam("new_status"),
        step=bindparam("new_step"),
        failure_code=bindparam("new_failure_code"),
        next_attempt_at=bindparam("new_next_attempt_at"),
    )
    .returning(Transaction)
    .execution_options(dml_strategy="orm", populate_existing=True, synchronize_session=False)
)
RECORD_WALLET_BALANCE = (
    UPDATE_TRANSACTION.values(
        wallet_balance_after=select(Wallet.balance)
        .where(Wallet.id == Transaction.account_id)
        .scalar_subquery()
    )
    .returning(Transaction.wallet_balance_after)
    .execution_options(dml_strategy="core_only")
)


@dataclass(frozen=True)
class Transition:
    status: TransactionStatus
    next_step: Step | None
    postings: list[Posting]
    failure_code: str | None = None


def run_steps(transaction: Transaction, *, should_notify: bool = False) -> None:
    """Advance until the transaction settles, an outcome is unknown, or the wait is over."""
    deadline = time.monotonic() + MAX_WAIT_SECONDS
    while transaction.step:
        gateway_call = get_gateway_call(transaction)
        refusal_reason = None
        if gateway_call:
            if time.monotonic() >= deadline:
                return
            release_connection()
            try:
                gateway_call(transaction, transaction.build_reference(transaction.step))
            except GatewayRefusedError as error:
                refusal_reason = error.reason
            except GatewayUnavailableError:
                return
        if not complete_step(transaction, refusal_reason, should_notify=should_notify):
            return


def get_gateway_call(transaction: Transaction) -> GatewayCall | None:
    if transaction.step == Step.CREDIT_DESTINATION:
        return DESTINATION_TYPES[transaction.destination["type"]].credit
    gateway = SOURCE_TYPES[transaction.source["type"]].gateway
    if gateway is None:
        return None
    return gateway.debit if transaction.step == Step.DEBIT_SOURCE else gateway.refund


def select_transition(transaction: Transaction, refusal_reason: str | None) -> Transition:
    pending, failed = TransactionStatus.PENDING, TransactionStatus.FAILED
    is_reversed = transaction.status == TransactionStatus.REVERSED
    refunded = TransactionStatus.REVERSED if is_reversed else failed
    match transaction.step, refusal_reason:
        case Step.DEBIT_SOURCE, None:
            entries = postings.build_debit_postings(transaction)
            return Transition(pending, Step.CREDIT_DESTINATION, entries)
        case Step.DEBIT_SOURCE, _:
            return Transition(failed, None, [], refusal_reason)
        case Step.CREDIT_DESTINATION, None:
            entries = postings.build_credit_postings(transaction)
            return Transition(TransactionStatus.SUCCESS, None, entries)
        case Step.CREDIT_DESTINATION, _:
            return Transition(pending, Step.REFUND_SOURCE, [], refusal_reason)
        case Step.REFUND_SOURCE, None:
            entries = postings.build_refund_postings(transaction)
            return Transition(refunded, None, entries, transaction.failure_code)
        case _:
            entries = postings.build_wallet_refund_postings(transaction)
            return Transition(refunded, None, entries, "refunded_to_wallet")


def complete_step(
    transaction: Transaction, refusal_reason: str | None, *, should_notify: bool
) -> bool:
    """Commit the outcome of the current step. Return False if another process did it first."""
    transition = select_transition(transaction, refusal_reason)
    changed_transaction = db.session.scalar(
        ADVANCE_STEP,
        {
            "transaction_id": transaction.id,
            "expected_step": transaction.step,
            "new_status": transition.status,
            "new_step": transition.next_step,
            "new_failure_code": transition.failure_code,
            "new_next_attempt_at": transaction.next_attempt_at if transition.next_step else None,
        },
    )
    if changed_transaction is None:
        db.session.refresh(transaction)
        db.session.commit()
        return False
    if transition.postings:
        post_entries(transaction.id, transition.postings)
    settled_transactions = (
        [] if transition.next_step else record_settlement(transaction, should_notify=should_notify)
    )
    db.session.commit()
    for settled_transaction in settled_transactions:
        emit_transaction_update(settled_transaction)
    return True


def record_settlement(transaction: Transaction, *, should_notify: bool) -> list[Transaction]:
    """Return `transaction`, and the receiving account's transaction if there is one."""
    balance = db.session.scalar(RECORD_WALLET_BALANCE, {"transaction_id": transaction.id})
    set_committed_value(transaction, "wallet_balance_after", balance)
    if should_notify:
        add_result_notification(transaction)
    record_success = DESTINATION_TYPES[transaction.destination["type"]].record_success
    if record_success and transaction.status == TransactionStatus.SUCCESS:
        return [transaction, record_success(transaction)]
    return [transaction]
