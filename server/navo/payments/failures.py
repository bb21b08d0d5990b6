from flask_babel import gettext


def describe_failure(failure_code: str) -> str:
    """Explain a gateway's refusal code to the user."""
    descriptions: dict[str, str] = {
        "insufficient_funds": gettext("There wasn't enough money. Nothing was charged."),
        "account_not_found": gettext("The account wasn't found. Your money was returned."),
        "account_closed": gettext("The account is closed. Your money was returned."),
        "card_declined": gettext("Your bank declined the payment. Nothing was charged."),
        "payout_declined": gettext("The recipient's bank declined it. Your money was returned."),
        "already_paid": gettext("This was already paid. Your money was returned."),
        "refunded_to_wallet": gettext("The payment was declined. The money is in your wallet."),
    }
    default: str = gettext("The payment was declined. You haven't lost any money.")
    return descriptions.get(failure_code, default)
