import uuid

from navo.operator.authentication import create_operator_blueprint
from navo.payments.models import Transaction
from navo.payments.refunds import reverse_transaction
from navo.payments.schemas import RefundRequestSchema, RefundSchema

blueprint = create_operator_blueprint("payments")


@blueprint.post("/refunds")
@blueprint.arguments(RefundRequestSchema, as_kwargs=True)
@blueprint.response(200, RefundSchema)
def report_refund(reference: str) -> Transaction:
    """Reverse the transaction that was delivered under `reference`."""
    return reverse_transaction(uuid.UUID(reference.partition(":")[0]))
