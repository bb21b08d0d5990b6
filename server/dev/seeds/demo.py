from dev.seeds.accounts import create_demo_account
from dev.seeds.calls import seed_calls
from dev.seeds.cards import seed_cards
from dev.seeds.history import seed_history
from dev.seeds.schedules import seed_schedules
from dev.seeds.self_service import seed_self_service


def seed_demo_data() -> None:
    account = create_demo_account()
    seed_self_service(account)
    seed_cards(account)
    seed_calls(account)
    seed_history(account)
    seed_schedules(account)
