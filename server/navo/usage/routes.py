from datetime import datetime

from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.database import JsonObject
from navo.extensions import limiter
from navo.lines.service import get_line, get_primary_line
from navo.usage.forecasts import forecast_packages
from navo.usage.schemas import ForecastSchema, UsageQuerySchema, UsageSchema
from navo.usage.service import Usage, fetch_usage

# Each request reaches billing.
RATE_LIMIT = "60/minute"

blueprint = create_user_blueprint("usage")


@blueprint.get("/usage")
@limiter.limit(RATE_LIMIT, key_func=get_account_key)
@blueprint.arguments(UsageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, UsageSchema)
def get_usage(
    msisdn: str | None = None, start: datetime | None = None, end: datetime | None = None
) -> Usage:
    account_id = get_current_account().id
    line = get_line(account_id, msisdn) if msisdn else get_primary_line(account_id)
    return fetch_usage(line, start, end)


@blueprint.get("/lines/<msisdn:msisdn>/forecast")
@limiter.limit(RATE_LIMIT, key_func=get_account_key)
@blueprint.response(200, ForecastSchema)
def get_forecast(msisdn: str) -> JsonObject:
    return {"items": forecast_packages(get_line(get_current_account().id, msisdn))}
