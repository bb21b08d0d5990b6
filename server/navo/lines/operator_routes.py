from navo.database import JsonObject
from navo.lines import recovery
from navo.lines.schemas import AccountRecoveryRequestSchema, AccountRecoverySchema
from navo.operator.authentication import create_operator_blueprint

blueprint = create_operator_blueprint("lines")


@blueprint.post("/account-recoveries")
@blueprint.arguments(AccountRecoveryRequestSchema, as_kwargs=True)
@blueprint.response(200, AccountRecoverySchema)
def recover_account(previous_subscriber_id: str, msisdn: str) -> JsonObject:
    """Make `msisdn` the primary line of the account that lost its number."""
    return {"account_id": recovery.recover_account(previous_subscriber_id, msisdn)}
