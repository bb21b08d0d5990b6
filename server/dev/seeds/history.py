"""Past operations of the demo account."""

from dev.seeds.accounts import run_operation
from dev.simulator.subscribers import get_subscriber
from navo.accounts.models import Account
from navo.lines.service import get_primary_line


def seed_history(account: Account) -> None:
    get_subscriber(get_primary_line(account.id).msisdn).balance += 1400
    run_operation(account, {"type": "phone_balance"}, {"type": "wallet"}, "1400")
    destination = {
        "type": "provider",
        "provider_id": "home-internet",
        "field_values": {"accountNumber": "550214"},
    }
    run_operation(account, {"type": "wallet"}, destination, "150")
