from dev.seeds.accounts import create_demo_account
from dev.seeds.history import seed_history


def seed_demo_data() -> None:
    account = create_demo_account()
    seed_history(account)
