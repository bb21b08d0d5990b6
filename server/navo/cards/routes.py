import uuid
from collections.abc import Sequence

from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.cards import service
from navo.cards.models import Card
from navo.cards.schemas import CardConfirmationSchema, CardSchema, CardTokenRequestSchema
from navo.database import JsonObject
from navo.extensions import limiter
from navo.gateways.cards import IssuerChallenge
from navo.otp.schemas import OtpChallengeSchema

blueprint = create_user_blueprint("cards")


@blueprint.post("/card-tokens")
@limiter.limit("15/minute;100/day", key_func=get_account_key)
@blueprint.arguments(CardTokenRequestSchema, as_kwargs=True)
@blueprint.response(200, CardSchema)
def create_card_token(number: str, credentials: JsonObject | None = None) -> Card:
    """Exchange a card number for a token. It can be charged only after `confirmCard`."""
    return service.create_card_token(get_current_account().id, number, credentials)


@blueprint.post("/cards/<uuid:card_id>/otp")
@limiter.limit("10/hour", key_func=get_account_key)
@blueprint.response(200, OtpChallengeSchema)
def request_card_otp(card_id: uuid.UUID) -> IssuerChallenge:
    """Ask the issuer to send its confirmation code to the cardholder."""
    return service.request_issuer_code(service.get_own_card(get_current_account().id, card_id))


@blueprint.post("/cards/<uuid:card_id>/confirm")
@limiter.limit("30/hour", key_func=get_account_key)
@blueprint.arguments(CardConfirmationSchema, as_kwargs=True)
@blueprint.response(200, CardSchema)
def confirm_card(card_id: uuid.UUID, otp: str, should_save: bool) -> Card:
    card = service.get_own_card(get_current_account().id, card_id)
    service.confirm_card(card, otp, should_save=should_save)
    return card


@blueprint.get("/cards")
@blueprint.response(200, CardSchema(many=True))
def list_cards() -> Sequence[Card]:
    return service.list_saved_cards(get_current_account().id)


@blueprint.delete("/cards/<uuid:card_id>")
@blueprint.response(204)
def remove_card(card_id: uuid.UUID) -> None:
    service.remove_card(service.get_own_card(get_current_account().id, card_id))
