"""Random sequences of money operations and gateway faults keep the ledger's invariants."""

import itertools

from hypothesis import HealthCheck, Phase, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from dev.simulator.faults import set_fault
from dev.simulator.money import MoneyState
from dev.simulator.refunds import refund_delivery
from dev.simulator.state import get_state
from navo.extensions import limiter
from tests.support.cards import PIN, create_card_destination, create_card_source
from tests.support.ledger import (
    assert_ledger_consistent,
    assert_ledger_matches_simulator,
    run_reconciliation,
)
from tests.support.schedules import request_schedule, run_scheduler
from tests.support.users import (
    PHONE_BALANCE,
    WALLET,
    build_provider_destination,
    fund_wallet,
    request_quote,
    send_operator_request,
    sign_in,
    submit_quote,
)

GATEWAYS = ["billing", "billers", "cards"]
FAULT_MODES = ["drop_response", "server_error", "client_error"]
ROUTES = [
    *itertools.product(["wallet", "card"], ["provider", "phone", "recipient", "recipient_card"]),
    *itertools.product(["phone_balance", "card", "cashback"], ["wallet"]),
]
AMOUNTS = st.integers(100, 9000).map(lambda minor_units: f"{minor_units / 100:.2f}")
user_indexes = itertools.count()


class MoneyMachine(RuleBasedStateMachine):
    def __init__(self, app, clock):
        super().__init__()
        self.app, self.clock = app, clock
        limiter.reset()
        self.user, recipient = (sign_in(app, f"+99293555{next(user_indexes):04d}") for _ in "ab")
        fund_wallet(self.user, "200")
        self.user.post("/pin", {"pin": PIN})
        self.endpoints = {
            "wallet": WALLET,
            "phone_balance": PHONE_BALANCE,
            "cashback": {"type": "cashback"},
            "card": create_card_source(self.user),
            "provider": build_provider_destination(),
            "phone": {"type": "phone_balance", "msisdn": recipient.msisdn},
            "recipient": {"type": "recipient_wallet", "msisdn": recipient.msisdn},
            "recipient_card": create_card_destination(self.user),
        }
        self.submissions = []
        self.unreported_refunds = set()

    def submit(self, quote):
        options = {"path": "/transfers", "pin": PIN} if quote["requiresPin"] else {}
        response = submit_quote(self.user, quote, key=quote["id"], **options)
        assert response.status_code < 500
        return response.json.get("id")

    def clear_faults(self):
        for gateway in GATEWAYS:
            set_fault(gateway, "none")

    def report_refunds(self):
        for reference in sorted(self.unreported_refunds):
            body = {"reference": reference}
            response = send_operator_request(self.app, "POST", "/operator/refunds", body)
            # 409 means that the transaction is still pending, and the gateway reports again.
            assert response.status_code in (200, 409), response.json
            if response.status_code == 200:
                self.unreported_refunds.remove(reference)

    @rule(
        route=st.sampled_from(ROUTES),
        amount=AMOUNTS,
        failing_gateways=st.sets(st.sampled_from(GATEWAYS)),
        mode=st.sampled_from(FAULT_MODES),
    )
    def make_payment(self, route, amount, failing_gateways, mode):
        self.clear_faults()
        response = request_quote(self.user, amount, *(self.endpoints[name] for name in route))
        for gateway in failing_gateways:
            set_fault(gateway, mode)
        if response.status_code == 200 and (transaction_id := self.submit(response.json)):
            self.submissions.append((response.json, transaction_id))

    @precondition(lambda self: self.submissions)
    @rule(index=st.integers(0, 99))
    def retry_submission(self, index):
        quote, transaction_id = self.submissions[index % len(self.submissions)]
        assert self.submit(quote) == transaction_id

    @precondition(lambda self: self.submissions)
    @rule()
    def refund_latest_delivery(self):
        reference = f"{self.submissions[-1][1]}:credit_destination"
        if reference in get_state(MoneyState).deliveries:
            refund_delivery(reference)
            self.unreported_refunds.add(reference)
            self.report_refunds()

    @rule(amount=AMOUNTS, mode=st.sampled_from(["none", *FAULT_MODES]))
    def save_and_run_schedule(self, amount, mode):
        self.clear_faults()
        request_schedule(self.user, amount=amount)
        set_fault("billers", mode, path_suffix="/payments")
        run_scheduler(self.clock, day_offset=2)

    @rule()
    def reconcile(self):
        run_reconciliation(self.clock)

    @invariant()
    def verify_ledger(self):
        with self.app.app_context():
            assert_ledger_consistent()

    def teardown(self):
        self.clear_faults()
        run_reconciliation(self.clock)
        self.report_refunds()
        assert not self.unreported_refunds
        assert_ledger_matches_simulator(self.app)
        for schedule in self.user.get("/schedules").json:
            self.user.send("DELETE", f"/schedules/{schedule['id']}")


def test_money_operations_keep_the_ledger_invariants(app, clock):
    run_state_machine_as_test(
        seed(1)(lambda: MoneyMachine(app, clock)),
        settings=hypothesis_settings(
            max_examples=8,
            stateful_step_count=20,
            deadline=None,
            database=None,
            # An example takes seconds, which is too slow to shrink.
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        ),
    )
