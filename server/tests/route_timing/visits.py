"""One successful request to each route."""

import hashlib
import re
import uuid
from datetime import timedelta

from sqlalchemy import update
from urllib3 import encode_multipart_formdata

from dev.simulator.faults import set_fault
from dev.simulator.mail import list_mail
from dev.simulator.merchants import build_payload
from dev.simulator.operator_client import build_signature_header
from dev.simulator.subscribers import get_subscriber
from navo.database import db
from navo.market import get_current_time, get_operator_date
from navo.payments.models import Transaction
from navo.schedules.models import Schedule
from tests.support.cards import PIN, add_card, confirm_quote
from tests.support.chat import list_waiting_threads, post_reply, send_message
from tests.support.lines import link_line
from tests.support.resources import PLATE, upload_photo
from tests.support.schedules import create_schedule
from tests.support.sockets import SocketClient
from tests.support.users import (
    PHONE_BALANCE,
    WALLET,
    build_provider_destination,
    create_quote,
    fund_wallet,
    get_wallet_balance,
    make_payment,
    read_otp,
    send_operator_request,
    sign_in,
    submit_quote,
)


def update_row(app, model, row_id, **values):
    with app.app_context():
        db.session.execute(update(model).filter_by(id=row_id).values(values))
        db.session.commit()


def visit_payments(user, other_user):
    app = user.app
    fund_wallet(user, "300")
    user.post("/providers/electricity/lookup", {"fieldValues": {"accountNumber": "10427788"}})
    payment = make_payment(user, "40")
    user.get(f"/payments/{payment['id']}")
    reference = {"reference": f"{payment['id']}:credit_destination"}
    send_operator_request(app, "POST", "/operator/refunds", reference)

    payload = build_payload()
    user.post("/merchants/lookup", {"payload": payload})
    quote = create_quote(user, "10", WALLET, {"type": "merchant", "payload": payload})
    user.post(f"/quotes/{quote['id']}/otp")
    user.post(f"/quotes/{quote['id']}/cancel")

    user.post("/recipients/lookup", {"msisdn": other_user.msisdn})
    recipient = {"type": "recipient_wallet", "msisdn": other_user.msisdn}
    confirm_quote(user, create_quote(user, "10", WALLET, recipient))
    user.send("DELETE", f"/cards/{add_card(user)['id']}")
    user.get("/fines", number=PLATE)
    user.post("/vehicles", {"number": PLATE})
    user.send("DELETE", f"/vehicles/{PLATE}")

    quote = create_quote(user, "10")
    set_fault("billers", "server_error")
    pending_id = submit_quote(user, quote).json["id"]
    set_fault("billers", "none")
    update_row(app, Transaction, pending_id, created_at=get_current_time() - timedelta(days=2))
    path = f"/operator/transactions/{pending_id}/resolution"
    send_operator_request(app, "GET", "/operator/overdue-transactions")
    send_operator_request(app, "POST", path, {"step": "credit_destination", "wasApplied": False})
    return payment


def visit_schedules(user):
    schedule = create_schedule(user)
    path = f"/schedules/{schedule['id']}"
    next_run = str(get_operator_date() + timedelta(days=3))
    terms = {"frequency": "monthly", "mode": "fixed", "amount": "10", "nextRun": next_run}
    user.send("PUT", path, json=terms)
    user.post(f"{path}/pause")
    user.post(f"{path}/resume")
    user.get(f"{path}/runs")
    update_row(user.app, Schedule, schedule["id"], status="failed")
    user.post(f"{path}/quotes")
    user.send("DELETE", path)

    path = f"/templates/{schedule['templateId']}"
    template = {"name": "Flat", "destination": build_provider_destination(), "amount": None}
    user.send("PUT", path, json=template)
    user.send("DELETE", path)
    path = f"/lines/{user.msisdn}/auto-top-up"
    user.send("PUT", path, json={"threshold": "5", "amount": "10"})
    user.send("DELETE", path)


def visit_lines(user, other_user):
    link_line(user, other_user.msisdn)
    user.send("PATCH", f"/lines/{other_user.msisdn}", json={"label": "Family"})
    user.send("DELETE", f"/lines/{other_user.msisdn}")
    link_line(other_user, user.msisdn)
    user.send("DELETE", f"/line-grants/{user.get('/line-grants').json['items'][0]['id']}")

    credit = {"eventId": str(uuid.uuid4()), "points": 500, "reason": {"en": "Bonus"}}
    credit["subscriberId"] = get_subscriber(user.msisdn).id
    send_operator_request(user.app, "POST", "/operator/points", credit)
    reward = {"rewardId": "data-1024", "costPoints": 500}
    user.post(f"/lines/{user.msisdn}/points/exchanges", reward, headers={"Idempotency-Key": "1"})
    for name in ("packages", "forecast", "points/entries"):
        user.get(f"/lines/{user.msisdn}/{name}")


def visit_calls(user, other_user):
    call = {"id": str(uuid.uuid4()), "number": "112", "startedAt": get_current_time().isoformat()}
    user.post("/calls/cellular", {"calls": [call]})
    user.post("/calls/seen")
    user.post("/calls/blocked", {"msisdn": other_user.msisdn})
    user.send("DELETE", f"/calls/blocked/{other_user.msisdn}")
    hashes = [hashlib.sha256(f"+99293{index:07d}".encode()).hexdigest() for index in range(500)]
    user.post("/contacts/match", {"hashes": hashes})
    user.send("PUT", "/contacts/discoverability", json={"isDiscoverable": False})


def visit_chat(user, api_url):
    app = user.app
    socket = SocketClient(api_url, user.access_token)
    send_message(socket, user, "Hello")
    socket.close()
    photo = user.get(upload_photo(user)["url"]).data
    thread_id = list_waiting_threads(app)[-1]["id"]
    path = f"/operator/chat/threads/{thread_id}"
    send_operator_request(app, "GET", f"{path}/messages")
    send_operator_request(app, "POST", f"{path}/typing")
    body, content_type = encode_multipart_formdata({"file": ("photo.jpg", photo)})
    headers = build_signature_header("POST", f"{path}/photos", body)
    response = app.test_client().post(
        f"{path}/photos", data=body, content_type=content_type, headers=headers
    )
    send_operator_request(app, "GET", f"/operator{response.json['url']}")
    post_reply(app, thread_id, "How can we help?")


def visit_profile(user, payment):
    email = f"{uuid.uuid4().hex}@example.com"
    user.send("PATCH", "/profile", json={"name": "Farid"})
    user.post("/profile/email/otp", {"email": email})
    otp = re.search(r"\d{6}", list_mail(email)[0]["text"]).group()
    user.send("PUT", "/profile/email", json={"email": email, "otp": otp})
    user.post(f"/payments/{payment['id']}/receipt-email")
    user.send("DELETE", "/profile/email")
    user.send("PUT", "/push-token", json={"token": uuid.uuid4().hex})
    user.post("/notifications/read", {})


def visit_security(user):
    user.post("/pin/verify", {"pin": PIN})
    user.post("/pin/reset/otp")
    user.post("/pin/reset", {"otp": read_otp(user.msisdn), "newPin": "915274"})
    user.send("DELETE", "/pin/reset")
    user.send("PUT", "/pin", json={"currentPin": PIN, "newPin": "915274"})
    user.refresh()
    sign_in(user.app, user.msisdn, id="installation-2").post("/auth/sign-out")
    sign_in(user.app, user.msisdn, id="installation-3")
    user.send("DELETE", f"/devices/{user.get('/devices').json['items'][1]['id']}")
    user.post("/devices/sign-out-others")


def visit_plain_get_routes(user):
    for rule in user.app.url_map.iter_rules():
        if "GET" in rule.methods and not rule.arguments and "/operator/" not in rule.rule:
            user.get(rule.rule)


def close_and_recover_account(user, unused_msisdn):
    make_payment(user, get_wallet_balance(user), WALLET, {**PHONE_BALANCE, "msisdn": user.msisdn})
    user.send("DELETE", "/account")
    body = {"previousSubscriberId": get_subscriber(user.msisdn).id, "msisdn": unused_msisdn}
    send_operator_request(user.app, "POST", "/operator/account-recoveries", body)
    body = {"msisdn": unused_msisdn}
    send_operator_request(user.app, "POST", "/operator/session-revocations", body)


def visit_all_routes(user, other_user, unused_msisdn, api_url):
    payment = visit_payments(user, other_user)
    visit_schedules(user)
    visit_lines(user, other_user)
    visit_calls(user, other_user)
    visit_chat(user, api_url)
    visit_profile(user, payment)
    visit_security(user)
    visit_plain_get_routes(user)
    close_and_recover_account(user, unused_msisdn)
