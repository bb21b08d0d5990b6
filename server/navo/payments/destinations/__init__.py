from navo.payments.destinations import (
    card,
    fine,
    merchant,
    phone_balance,
    provider,
    recipient_wallet,
    wallet,
)

DESTINATION_TYPES = {
    "card": card.DESTINATION,
    "fine": fine.DESTINATION,
    "merchant": merchant.DESTINATION,
    "phone_balance": phone_balance.DESTINATION,
    "provider": provider.DESTINATION,
    "recipient_wallet": recipient_wallet.DESTINATION,
    "wallet": wallet.DESTINATION,
}
