from navo.accounts.models import Account
from navo.database import db


def update_profile(account: Account, name: str | None, language: str | None) -> Account:
    if name is not None:
        account.name = " ".join(name.split()) or None
    if language is not None:
        account.language = language
    db.session.commit()
    return account
