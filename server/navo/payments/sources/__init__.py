from navo.payments.sources import card, cashback, phone_balance, wallet

SOURCE_TYPES = {
    "card": card.SOURCE,
    "cashback": cashback.SOURCE,
    "phone_balance": phone_balance.SOURCE,
    "wallet": wallet.SOURCE,
}
