"""Billing's subscribers. Any valid mobile number is one, created at its first use."""

from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from decimal import Decimal

import phonenumbers

from dev.simulator.money import Refusal
from dev.simulator.state import get_state, lock
from navo.database import JsonObject
from navo.market import TIME_ZONE, get_operator_date

DEMO_MSISDN = "+992901234567"
LINKED_LINE_LABELS = {"+992907654321": "Zarina", "+992887001122": "Dad"}
NO_PACKAGES_MSISDN = "+992900000000"
UNITS = {"data": "MB", "voice": "min", "sms": "SMS"}


@dataclass(frozen=True)
class Profile:
    tariff_name: str
    monthly_fee: str | None
    balance: str
    # Type, total and remaining; None is unlimited.
    packages: list[tuple[str, int | None, int | None]]


SMART_PACKAGES: list[tuple[str, int | None, int | None]] = [
    ("data", 20480, 12480),
    ("voice", 500, 412),
    ("sms", 100, 9),
]
DEFAULT_PROFILE = Profile("Smart 60", "60.00", "500.00", SMART_PACKAGES)
PROFILES = {
    "+992907654321": Profile(
        "Social 45",
        "45.00",
        "12.00",
        [("data", 10240, 3150), ("data", 2048, 2048), ("voice", None, None), ("sms", 50, 44)],
    ),
    "+992887001122": Profile("Talk 30", "30.00", "0.40", [("data", 1024, 870), ("voice", 900, 96)]),
    NO_PACKAGES_MSISDN: Profile("Pay as you go", None, "500.00", []),
}


@dataclass
class Subscriber:
    id: str
    msisdn: str
    profile: Profile
    balance: Decimal
    packages: list[JsonObject]
    sim_changed_at: datetime | None = None


@dataclass
class SubscriberState:
    subscribers: dict[str, Subscriber] = field(default_factory=dict)


def get_renewal_time() -> datetime:
    return datetime.combine(get_operator_date() + timedelta(days=18), time(23, 59), TIME_ZONE)


def create_subscriber(msisdn: str, holder_index: int) -> Subscriber:
    """The id is derived from the number, so it stays valid across restarts."""
    profile = PROFILES.get(msisdn, DEFAULT_PROFILE)
    packages = [
        {
            "id": f"package-{index}",
            "type": package_type,
            "unit": UNITS[package_type],
            "total": total,
            "remaining": remaining,
            "expiresAt": get_renewal_time().isoformat(),
        }
        for index, (package_type, total, remaining) in enumerate(profile.packages)
    ]
    subscriber_id = f"{msisdn.removeprefix('+')}-{holder_index}"
    subscriber = Subscriber(subscriber_id, msisdn, profile, Decimal(profile.balance), packages)
    get_state(SubscriberState).subscribers[msisdn] = subscriber
    return subscriber


def get_subscriber(msisdn: str) -> Subscriber:
    with lock:
        subscriber = get_state(SubscriberState).subscribers.get(msisdn)
        if subscriber:
            return subscriber
        if (
            phonenumbers.number_type(phonenumbers.parse(msisdn))
            != phonenumbers.PhoneNumberType.MOBILE
        ):
            raise Refusal("subscriber_not_found")
        return create_subscriber(msisdn, holder_index=1)


def get_subscriber_by_id(subscriber_id: str) -> Subscriber:
    subscriber = get_subscriber("+" + subscriber_id.split("-")[0])
    if subscriber.id != subscriber_id:
        raise Refusal("subscriber_not_found")
    return subscriber


def reassign_number(msisdn: str) -> None:
    """Pass `msisdn` to a new subscriber."""
    create_subscriber(msisdn, holder_index=int(get_subscriber(msisdn).id.split("-")[1]) + 1)
