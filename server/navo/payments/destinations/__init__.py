from navo.payments.destinations import phone_balance, provider, wallet

DESTINATION_TYPES = {
    "phone_balance": phone_balance.DESTINATION,
    "provider": provider.DESTINATION,
    "wallet": wallet.DESTINATION,
}
