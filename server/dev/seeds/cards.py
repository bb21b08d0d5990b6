"""The demo account's cards, vehicle and recent recipients."""

from dev.seeds.accounts import create_named_account, run_operation
from dev.simulator.cards import PROFILES
from dev.simulator.fines import DEMO_PLATE
from dev.simulator.merchants import build_payload
from navo.accounts.models import Account
from navo.cards.models import Card
from navo.cards.service import create_card_token
from navo.database import db
from navo.fines.service import save_vehicle
from navo.market import get_current_time, get_operator_date

RECIPIENT_MSISDN = "+992918004455"


def add_saved_card(account: Account, number: str, exp_month: int) -> Card:
    credentials = {
        "exp_month": exp_month,
        "exp_year": get_operator_date().year + 2,
        "security_code": "123",
        "holder": account.name,
    }
    card = create_card_token(account.id, number, credentials)
    card.confirmed_at, card.is_saved = get_current_time(), True
    db.session.commit()
    return card


def seed_cards(account: Account) -> None:
    card = add_saved_card(account, PROFILES["milli"].number, 8)
    add_saved_card(account, "4111111111111111", 3)
    add_saved_card(account, "5555555555554444", 6).exp_year = get_operator_date().year - 1
    save_vehicle(account.id, DEMO_PLATE)
    create_named_account(RECIPIENT_MSISDN, "Madina Karimova")

    source = {"type": "card", "card_token": card.token}
    recipient_card = create_card_token(account.id, PROFILES["visa"].number, None)
    run_operation(account, source, {"type": "card", "card_token": recipient_card.token}, "200")
    run_operation(account, source, {"type": "recipient_wallet", "msisdn": RECIPIENT_MSISDN}, "80")
    run_operation(account, source, {"type": "merchant", "payload": build_payload()}, "64.30")
