from marshmallow import fields

from navo.market import CURRENCY
from navo.schemas import AmountField, ApiSchema


class WalletSchema(ApiSchema):
    id = fields.UUID(required=True)
    account_id = fields.UUID(required=True, attribute="id", dump_only=True)
    balance = AmountField(required=True)
    cashback_balance = AmountField(required=True)
    currency = fields.Function(lambda _: CURRENCY, required=True, metadata={"type": "string"})
