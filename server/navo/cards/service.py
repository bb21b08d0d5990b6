import re
import uuid
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta

from flask_babel import gettext
from sqlalchemy import select, update

from navo.accounts.models import Account
from navo.cards.models import Card, has_expired
from navo.cards.numbers import parse_card_number
from navo.database import JsonObject, db, release_connection
from navo.errors import ApiError, NotFoundError
from navo.gateways import cards as processor
from navo.gateways.client import GatewayRefusedError
from navo.lines.service import get_primary_line
from navo.market import get_current_time

UNSAVED_CARD_LIFETIME = timedelta(minutes=30)


class CardExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "card_expired", gettext("This card has expired. Use another one."))


@contextmanager
def translate_refusal() -> Iterator[None]:
    """Release the database connection for a processor call, and explain its refusal."""
    release_connection()
    try:
        yield
    except GatewayRefusedError as error:
        messages = {
            "code_invalid": gettext("That code didn't match. Check the SMS from your bank."),
            "code_expired": gettext("That code has expired. Request a new one."),
        }
        if error.reason in messages:
            raise ApiError(422, f"card_{error.reason}", messages[error.reason]) from None
        message = gettext("The bank didn't accept this card. Check its details or use another.")
        raise ApiError(422, "card_refused", message) from None


def validate_credentials(credentials: JsonObject) -> None:
    if has_expired(credentials["exp_year"], credentials["exp_month"]):
        raise CardExpiredError
    # The holder is stored, so a card number pasted into it must not pass.
    if re.search(r"\d", credentials["holder"]):
        raise ApiError(422, "card_holder_invalid", gettext("Enter the name as it is on the card."))


def create_card_token(account_id: uuid.UUID, text: str, credentials: JsonObject | None) -> Card:
    number = parse_card_number(text)
    if number is None:
        message = gettext("This card number isn't valid. Check the digits.")
        raise ApiError(422, "card_number_invalid", message)
    if credentials:
        validate_credentials(credentials)
    with translate_refusal():
        tokenized_card = processor.tokenize_card(number, credentials)
    card = Card(
        account_id=account_id, masked_pan=f"•••• {number[-4:]}", **tokenized_card.model_dump()
    )
    if credentials:
        if card.is_foreign:
            message = gettext("Only a card from a bank in Tajikistan can be used to pay.")
            raise ApiError(422, "card_foreign", message)
        card.holder = " ".join(credentials["holder"].upper().split())
        card.exp_month, card.exp_year = credentials["exp_month"], credentials["exp_year"]
    db.session.add(card)
    db.session.commit()
    return card


def get_card(account_id: uuid.UUID, token: str) -> Card:
    card = db.session.scalar(select(Card).filter_by(account_id=account_id, token=token))
    if card is None:
        raise NotFoundError
    return card


def get_own_card(account_id: uuid.UUID, card_id: uuid.UUID) -> Card:
    card = db.session.scalar(select(Card).filter_by(account_id=account_id, id=card_id))
    if card is None or card.holder is None:
        raise NotFoundError
    return card


def get_chargeable_card(account_id: uuid.UUID, token: str) -> Card:
    card = get_card(account_id, token)
    if card.confirmed_at is None or (
        not card.is_saved and get_current_time() - card.confirmed_at > UNSAVED_CARD_LIFETIME
    ):
        raise ApiError(422, "card_not_confirmed", gettext("Add this card again to pay with it."))
    if card.is_expired:
        raise CardExpiredError
    return card


def request_issuer_code(card: Card) -> processor.IssuerChallenge:
    msisdn = get_primary_line(card.account_id).msisdn
    with translate_refusal():
        return processor.request_issuer_code(card.token, msisdn)


def confirm_card(card: Card, otp: str, *, should_save: bool) -> None:
    # The retry of a request whose response was lost finds the issuer's code already used.
    if card.confirmed_at:
        return
    with translate_refusal():
        processor.verify_issuer_code(card.token, otp)
    card.confirmed_at = get_current_time()
    if should_save:
        save_card(card)
    db.session.commit()


def save_card(card: Card) -> None:
    """Replace a saved card with the same number, such as the one that `card` renews."""
    db.session.get_one(Account, card.account_id, with_for_update={"key_share": True})
    db.session.execute(
        update(Card)
        .filter_by(account_id=card.account_id, fingerprint=card.fingerprint, is_saved=True)
        .where(Card.id != card.id)
        .values(is_saved=False, confirmed_at=None)
    )
    card.is_saved = True


def list_saved_cards(account_id: uuid.UUID) -> Sequence[Card]:
    return db.session.scalars(
        select(Card).filter_by(account_id=account_id, is_saved=True).order_by(Card.created_at)
    ).all()


def remove_card(card: Card) -> None:
    db.session.delete(card)
    db.session.commit()
