from navo.accounts.models import Account


def seed_cards(account: Account) -> None:
    pass
