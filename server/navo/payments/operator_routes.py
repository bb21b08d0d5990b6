import uuid
from collections.abc import Sequence

from navo.operator.authentication import create_operator_blueprint
from navo.payments import resolution
from navo.payments.models import Step, Transaction
from navo.payments.refunds import reverse_transaction
from navo.payments.schemas import (
    RefundRequestSchema,
    RefundSchema,
    ResolutionRequestSchema,
    UnsettledTransactionSchema,
)

blueprint = create_operator_blueprint("payments")


@blueprint.post("/refunds")
@blueprint.arguments(RefundRequestSchema, as_kwargs=True)
@blueprint.response(200, RefundSchema)
def report_refund(reference: str) -> Transaction:
    """Reverse the transaction that was delivered under `reference`."""
    return reverse_transaction(uuid.UUID(reference.partition(":")[0]))


@blueprint.get("/overdue-transactions")
@blueprint.response(200, UnsettledTransactionSchema(many=True))
def list_overdue_transactions() -> Sequence[Transaction]:
    """List the oldest transactions that have been unsettled for over 24 hours."""
    return resolution.list_overdue_transactions()


@blueprint.post("/transactions/<uuid:transaction_id>/resolution")
@blueprint.arguments(ResolutionRequestSchema, as_kwargs=True)
@blueprint.response(200, UnsettledTransactionSchema)
def resolve_transaction(transaction_id: uuid.UUID, step: Step, was_applied: bool) -> Transaction:
    """State whether the external system applied the reference `<transaction_id>:<step>`."""
    return resolution.resolve_step(transaction_id, step, was_applied=was_applied)
