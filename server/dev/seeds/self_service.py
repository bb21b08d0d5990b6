from navo.accounts.models import Account


def seed_self_service(account: Account) -> None:
    pass
