from navo.accounts.models import Account


def seed_calls(account: Account) -> None:
    pass
