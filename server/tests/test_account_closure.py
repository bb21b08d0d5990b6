from sqlalchemy import func, select

from dev.simulator.faults import set_fault
from navo.accounts.models import Account
from navo.database import db
from tests.support.cards import PIN, add_card, confirm_quote, create_card_source
from tests.support.chat import send_message
from tests.support.lines import link_line
from tests.support.schedules import create_schedule
from tests.support.security import get_error_code, sign_in_again
from tests.support.users import (
    WALLET,
    create_quote,
    fund_wallet,
    make_payment,
    send_operator_request,
    sign_in,
    submit_quote,
)


def close_account(user):
    return user.send("DELETE", "/account")


def list_tables_with_rows(account_id):
    return {
        table.name
        for table in db.metadata.sorted_tables
        if "account_id" in table.c
        and db.session.scalar(select(func.count()).where(table.c.account_id == account_id))
    }


def build_transfer_destination(recipient):
    return {"type": "recipient_wallet", "msisdn": recipient.msisdn}


def top_up_own_phone(user, amount):
    return make_payment(user, amount, WALLET, {"type": "phone_balance", "msisdn": user.msisdn})


def test_refused_while_money_remains(funded_user):
    assert get_error_code(close_account(funded_user)) == "account_not_empty"


def test_remainder_below_the_minimum_can_move_to_the_own_phone(funded_user):
    top_up_own_phone(funded_user, "99.60")

    top_up_own_phone(funded_user, "0.40")

    assert close_account(funded_user).status_code == 204


def test_refused_while_a_transfer_to_the_account_is_pending(user, other_user):
    source = create_card_source(other_user)
    quote = create_quote(other_user, "10", source, build_transfer_destination(user))
    set_fault("cards", "server_error")
    assert confirm_quote(other_user, quote).json["status"] == "pending"

    assert get_error_code(close_account(user)) == "transactions_pending"


def test_new_session_needs_the_pin(user):
    user.post("/pin", {"pin": PIN})

    assert get_error_code(close_account(sign_in_again(user))) == "pin_confirmation_required"


def test_erases_personal_data_and_keeps_transactions(app, funded_user, other_user, connect_socket):
    funded_user.send("PATCH", "/profile", json={"name": "Farid Rahimov"})
    funded_user.post("/pin", {"pin": PIN})
    add_card(funded_user)
    create_schedule(funded_user)
    link_line(funded_user, other_user.msisdn)
    socket = connect_socket(funded_user.access_token)
    send_message(socket, funded_user, "Hello")
    top_up_own_phone(funded_user, "100")

    assert close_account(funded_user).status_code == 204

    socket.wait_for_disconnect()
    with app.app_context():
        assert list_tables_with_rows(funded_user.account_id) == {"transactions"}
        assert db.session.get(Account, funded_user.account_id).name is None


def test_number_then_opens_a_new_account(user):
    close_account(user)

    assert sign_in_again(user).account_id != user.account_id


def test_earlier_quote_cannot_send_money_to_a_closed_account(funded_user, other_user):
    funded_user.post("/pin", {"pin": PIN})
    quote = create_quote(funded_user, "10", WALLET, build_transfer_destination(other_user))
    close_account(other_user)

    response = submit_quote(funded_user, quote, path="/transfers", pin=PIN)

    assert get_error_code(response) == "recipient_not_found"


def test_operator_can_return_a_refund_that_arrives_after_the_closure(app, user):
    fund_wallet(user, "10")
    reference = f"{top_up_own_phone(user, '10')['id']}:credit_destination"
    close_account(user)
    send_operator_request(app, "POST", "/operator/refunds", {"reference": reference})

    body = {"previousSubscriberId": f"{user.msisdn[1:]}-1", "msisdn": user.msisdn}
    send_operator_request(app, "POST", "/operator/account-recoveries", body)

    assert sign_in(app, user.msisdn).get("/home").json["wallet"]["balance"] == "10.00"
