"""Users who retry as the app does: the same request, with the same key, until it is answered."""

import time
import uuid
from collections import Counter

import requests

from tests.fault_injection.stack import API_URLS, SIMULATOR_URL
from tests.support.cards import CARD_NUMBER, PIN, RECIPIENT_CARD_NUMBER, SECURITY_CODE
from tests.support.users import DEVICE, PHONE_BALANCE, WALLET, build_provider_destination

RETRY_DELAY_SECONDS = 0.3
RETRY_TIMEOUT_SECONDS = 180
INITIAL_PHONE_BALANCE = "100000"
OPERATION_WEIGHTS = {
    "provider_payment": 35,
    "card_payment": 12,
    "phone_top_up": 15,
    "phone_to_wallet": 12,
    "card_to_wallet": 8,
    "wallet_transfer": 8,
    "card_transfer": 3,
    "refund": 7,
}


class Client:
    def __init__(self, msisdn, random):
        self.msisdn, self.random = msisdn, random
        self.http = requests.Session()
        self.tokens = {"accessToken": ""}
        self.counts = Counter()
        # The transaction that each idempotency key was answered with; None for a refusal.
        self.transaction_ids_by_key = {}
        self.refundable_ids = []

    def post(self, path, body=None, headers=None, base_urls=API_URLS):
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            url = self.random.choice(base_urls) + path
            authorization = {"Authorization": f"Bearer {self.tokens['accessToken']}"}
            try:
                response = self.http.post(
                    url, json=body, headers={**authorization, **(headers or {})}, timeout=15
                )
                if response.status_code == 401:
                    refresh_body = {"refreshToken": self.tokens["refreshToken"]}
                    self.tokens = self.post("/auth/refresh", refresh_body).json()
                elif response.status_code < 500 and response.status_code != 429:
                    return response
            except requests.RequestException:
                self.counts["unanswered_requests"] += 1
            self.counts["retries"] += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"no answer within {RETRY_TIMEOUT_SECONDS} s: path={path}")

    def read_otp(self):
        return self.http.get(f"{SIMULATOR_URL}/latest-otp/{self.msisdn}").json()["otp"]

    def set_up(self):
        balance = {"amount": INITIAL_PHONE_BALANCE}
        self.http.put(f"{SIMULATOR_URL}/subscribers/{self.msisdn}/balance", json=balance)
        self.post("/auth/otp", {"msisdn": self.msisdn})
        body = {"msisdn": self.msisdn, "otp": self.read_otp(), "device": DEVICE}
        self.tokens = self.post("/auth/verify", body).json()
        self.post("/pin", {"pin": PIN})
        credentials = {
            "expMonth": 8,
            "expYear": time.gmtime().tm_year + 1,
            "securityCode": SECURITY_CODE,
            "holder": "Farid Rahimov",
        }
        card = self.post("/card-tokens", {"number": CARD_NUMBER, "credentials": credentials}).json()
        self.post(f"/cards/{card['id']}/otp")
        self.post(f"/cards/{card['id']}/confirm", {"otp": self.read_otp(), "shouldSave": True})
        self.card = {"type": "card", "cardToken": card["token"]}
        recipient_card = self.post("/card-tokens", {"number": RECIPIENT_CARD_NUMBER}).json()
        self.recipient_card = {"type": "card", "cardToken": recipient_card["token"]}
        assert self.make_payment(PHONE_BALANCE, WALLET, "2500"), (
            f"funding refused: msisdn={self.msisdn}"
        )

    def make_payment(self, source, destination, amount):
        """Return the transaction, or None after a refusal."""
        body = {"source": source, "destination": destination, "amount": amount}
        quote = self.post("/quotes", body).json()
        if "id" not in quote:
            self.counts[f"refused:{quote['code']}"] += 1
            return None
        key = str(uuid.uuid4())
        path, pin = ("/transfers", {"pin": PIN}) if quote["requiresPin"] else ("/payments", {})
        answer = self.post(path, {"quoteId": quote["id"], **pin}, {"Idempotency-Key": key}).json()
        self.transaction_ids_by_key[key] = answer.get("id")
        self.counts[f"answered:{answer.get('status') or answer['code']}"] += 1
        return answer if "id" in answer else None

    def refund_payment(self):
        reference = f"{self.refundable_ids.pop()}:credit_destination"
        self.post(
            "/refunds", {"reference": reference}, base_urls=[SIMULATOR_URL]
        ).raise_for_status()

    def run_operation(self, other_msisdns):
        [name] = self.random.choices(list(OPERATION_WEIGHTS), OPERATION_WEIGHTS.values())
        if name == "refund" and not self.refundable_ids:
            name = "provider_payment"
        self.counts[f"operation:{name}"] += 1
        if name == "refund":
            self.refund_payment()
            return
        msisdn = self.random.choice(other_msisdns)
        source, destination = {
            "provider_payment": (WALLET, build_provider_destination()),
            "card_payment": (self.card, build_provider_destination()),
            "phone_top_up": (WALLET, {"type": "phone_balance", "msisdn": msisdn}),
            "phone_to_wallet": (PHONE_BALANCE, WALLET),
            "card_to_wallet": (self.card, WALLET),
            "wallet_transfer": (WALLET, {"type": "recipient_wallet", "msisdn": msisdn}),
            "card_transfer": (WALLET, self.recipient_card),
        }[name]
        transaction = self.make_payment(
            source, destination, f"{self.random.randint(500, 2000) / 100:.2f}"
        )
        if transaction and transaction["status"] == "success" and transaction["providerId"]:
            self.refundable_ids.append(transaction["id"])
