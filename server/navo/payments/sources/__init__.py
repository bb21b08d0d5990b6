from navo.payments.sources import cashback, phone_balance, wallet

SOURCE_TYPES = {
    "cashback": cashback.SOURCE,
    "phone_balance": phone_balance.SOURCE,
    "wallet": wallet.SOURCE,
}
