from navo.accounts.authentication import create_user_blueprint, get_account_key
from navo.extensions import limiter
from navo.merchants.schemas import MerchantBillSchema, MerchantLookupRequestSchema
from navo.merchants.service import MerchantBill, look_up_bill

blueprint = create_user_blueprint("merchants")


@blueprint.post("/merchants/lookup")
@limiter.limit("60/minute", key_func=get_account_key)
@blueprint.arguments(MerchantLookupRequestSchema, as_kwargs=True)
@blueprint.response(200, MerchantBillSchema)
def look_up_merchant(payload: str) -> MerchantBill:
    return look_up_bill(payload)
