# flask-smorest's decorators are untyped.
import uuid

from flask import request
from flask_babel import gettext

from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.database import JsonObject
from navo.errors import ApiError
from navo.extensions import limiter
from navo.names import mask_name
from navo.payments import recipients
from navo.payments.authorization import authorize_quote
from navo.payments.models import Quote, Transaction
from navo.payments.schemas import (
    IdempotencyHeaderSchema,
    RecentRecipientSchema,
    RecipientLookupRequestSchema,
    RecipientSchema,
    TransactionSchema,
    TransferRequestSchema,
)
from navo.payments.submission import submit_quote

blueprint = create_user_blueprint("transfers")


def is_recipient_lookup() -> bool:
    """A quote to a phone number shows the recipient's name, so it counts as a lookup."""
    match request.get_json(silent=True):
        case {"destination": {"type": "recipient_wallet"}} | {"msisdn": _}:
            return True
    return False


recipient_lookup_limit = limiter.shared_limit(
    "30/minute;300/day",
    scope="recipient_lookup",
    key_func=get_account_key,
    exempt_when=lambda: not is_recipient_lookup(),
)


@blueprint.post("/recipients/lookup")
@recipient_lookup_limit
@blueprint.arguments(RecipientLookupRequestSchema, as_kwargs=True)
@blueprint.response(200, RecipientSchema)
def look_up_recipient(msisdn: str) -> JsonObject:
    recipient = recipients.get_recipient(get_current_account().id, msisdn)
    return {"msisdn": msisdn, "name": mask_name(recipient.name)}


@blueprint.get("/recipients/recent")
@blueprint.response(200, RecentRecipientSchema(many=True))
def list_recent_recipients() -> list[Transaction]:
    return recipients.list_latest_transfers(get_current_account().id)


@blueprint.post("/transfers")
@blueprint.arguments(IdempotencyHeaderSchema, location="headers", as_kwargs=True)
@blueprint.arguments(TransferRequestSchema, as_kwargs=True)
@blueprint.response(200, TransactionSchema)
def submit_transfer(
    idempotency_key: str, quote_id: uuid.UUID, card_token: str | None = None, pin: str | None = None
) -> Transaction:
    def authorize_transfer(quote: Quote) -> None:
        if card_token and card_token != quote.source.get("card_token"):
            message = gettext("The card has changed. Check the details and confirm again.")
            raise ApiError(422, "card_token_mismatch", message)
        authorize_quote(quote, None, pin)

    return submit_quote(get_current_account().id, quote_id, idempotency_key, authorize_transfer)
