import json as json_module
import re
import uuid
from datetime import timedelta

from sqlalchemy import update

from dev.simulator.operator_client import build_signature_header
from dev.simulator.sms import list_sms
from navo.database import db
from navo.market import get_current_time
from navo.otp.models import OtpChallenge

DEVICE = {"id": "installation-1", "platform": "android", "name": "Galaxy A15"}
WALLET = {"type": "wallet"}
PHONE_BALANCE = {"type": "phone_balance"}


class User:
    """A signed-in API client. It refreshes an expired access token, as the app does."""

    def __init__(self, app, msisdn, tokens):
        self.app, self.msisdn = app, msisdn
        self.account_id = uuid.UUID(tokens["accountId"])
        self.access_token, self.refresh_token = tokens["accessToken"], tokens["refreshToken"]

    def send(self, method, path, headers=None, **options):
        def send_once():
            all_headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
            return self.app.test_client().open(path, method=method, headers=all_headers, **options)

        response = send_once()
        return send_once() if response.status_code == 401 and self.refresh() else response

    def refresh(self):
        body = {"refreshToken": self.refresh_token}
        response = self.app.test_client().post("/auth/refresh", json=body)
        if response.status_code == 200:
            self.access_token = response.json["accessToken"]
            self.refresh_token = response.json["refreshToken"]
        return response.status_code == 200

    def get(self, path, **query):
        return self.send("GET", path, query_string=query)

    def post(self, path, json=None, **options):
        return self.send("POST", path, json=json, **options)


def read_otp(msisdn):
    return re.search(r"\b\d{6}\b", list_sms(msisdn)[0]["text"]).group()


def create_wrong_otp(msisdn):
    return "111111" if read_otp(msisdn) == "000000" else "000000"


def allow_otp_resend(app):
    with app.app_context():
        db.session.execute(update(OtpChallenge).values(resend_at=get_current_time() - timedelta(1)))
        db.session.commit()


def sign_in(app, msisdn, **device):
    allow_otp_resend(app)
    client = app.test_client()
    client.post("/auth/otp", json={"msisdn": msisdn})
    body = {"msisdn": msisdn, "otp": read_otp(msisdn), "device": {**DEVICE, **device}}
    response = client.post("/auth/verify", json=body)
    assert response.status_code == 200, response.json
    return User(app, msisdn, response.json)


def send_operator_request(app, method, target, json=None):
    body = b"" if json is None else json_module.dumps(json).encode()
    headers = build_signature_header(method, target, body)
    return app.test_client().open(
        target, method=method, data=body, content_type="application/json", headers=headers
    )


def build_provider_destination(account_number="10427788", provider_id="electricity"):
    field_values = {"accountNumber": account_number}
    return {"type": "provider", "providerId": provider_id, "fieldValues": field_values}


def request_quote(user, amount, source=WALLET, destination=None):
    destination = destination or build_provider_destination()
    return user.post("/quotes", {"source": source, "destination": destination, "amount": amount})


def create_quote(user, amount, source=WALLET, destination=None):
    response = request_quote(user, amount, source, destination)
    assert response.status_code == 200, response.json
    return response.json


def submit_quote(user, quote, key=None, path="/payments", **body):
    headers = {"Idempotency-Key": key or str(uuid.uuid4())}
    return user.post(path, {"quoteId": quote["id"], **body}, headers=headers)


def make_payment(user, amount, source=WALLET, destination=None):
    response = submit_quote(user, create_quote(user, amount, source, destination))
    assert response.status_code == 200, response.json
    return response.json


def fund_wallet(user, amount):
    assert make_payment(user, amount, PHONE_BALANCE, WALLET)["status"] == "success"


def get_wallet_balance(user):
    return user.get("/home").json["wallet"]["balance"]


def get_transaction_status(user, transaction):
    return user.get(f"/payments/{transaction['id']}").json["status"]
