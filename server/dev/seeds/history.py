"""Four months of the demo account's operations, made through the real pipeline."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal

import time_machine

from dev.seeds.accounts import run_operation
from dev.simulator.state import get_state
from dev.simulator.subscribers import DEMO_MSISDN, SubscriberState, get_subscriber
from navo.accounts.models import Account
from navo.database import JsonObject
from navo.market import TIME_ZONE, get_current_time, get_operator_date

WALLET = {"type": "wallet"}
MONTH_COUNT = 4


def build_provider_destination(provider_id: str, account_number: str) -> JsonObject:
    field_values = {"accountNumber": account_number}
    return {"type": "provider", "provider_id": provider_id, "field_values": field_values}


ELECTRICITY = build_provider_destination("electricity", "10427788")
WATER = build_provider_destination("water", "20031954")
INTERNET = build_provider_destination("home-internet", "550214")
DAD_PHONE = {"type": "phone_balance", "msisdn": "+992887001122"}

# Day of the month, time, destination, and the amount in each month, oldest first.
MONTHLY_PAYMENTS = [
    (1, time(12, 10), DAD_PHONE, ["20", "20", "30", "20"]),
    (2, time(9, 0), INTERNET, ["150", "150", "150", "150"]),
    (4, time(19, 32), ELECTRICITY, ["64.20", "88.40", "131.60", "142.80"]),
    (
        5,
        time(8, 15),
        build_provider_destination("transport-card", "77120458"),
        ["50", "40", "50", "60"],
    ),
    (7, time(20, 5), WATER, ["24", "25", "23.50", "25"]),
    (
        8,
        time(13, 47),
        {"type": "phone_balance", "msisdn": "+992907654321"},
        ["45", "45", "45", "45"],
    ),
    (12, time(18, 20), build_provider_destination("cable-tv", "318840"), ["55", "55", "55", "55"]),
    (
        17,
        time(10, 41),
        build_provider_destination("kindergarten", "204417"),
        ["180", "180", "180", "180"],
    ),
    (
        23,
        time(21, 3),
        build_provider_destination("heating", "40512266"),
        ["12", "96", "118", "124"],
    ),
]


def list_month_starts() -> list[date]:
    starts = [get_operator_date().replace(day=1)]
    while len(starts) < MONTH_COUNT:
        starts.insert(0, (starts[0] - timedelta(days=1)).replace(day=1))
    return starts


def seed_history(account: Account) -> None:
    now = get_current_time()
    for month_index, month_start in enumerate(list_month_starts()):
        with time_machine.travel(min(datetime.combine(month_start, time(8, 40), TIME_ZONE), now)):
            get_subscriber(DEMO_MSISDN).balance += Decimal(1000)
            run_operation(account, {"type": "phone_balance"}, WALLET, "1000")
        for day, payment_time, destination, amounts in MONTHLY_PAYMENTS:
            paid_at = datetime.combine(month_start.replace(day=day), payment_time, TIME_ZONE)
            if paid_at < now:
                with time_machine.travel(paid_at):
                    run_operation(account, WALLET, destination, amounts[month_index])
    # Subscribers that were created in the past would keep its package dates.
    get_state(SubscriberState).subscribers.clear()
