from navo.accounts.models import Account
from navo.database import db
from navo.ledger.service import create_wallet


def create_account(language: str) -> Account:
    account = Account(language=language)
    db.session.add(account)
    db.session.flush()
    create_wallet(account.id)
    return account
