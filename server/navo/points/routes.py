from navo.accounts.authentication import (
    create_user_blueprint,
    get_account_key,
    get_current_account,
    get_current_session,
)
from navo.database import JsonObject, release_connection
from navo.extensions import limiter
from navo.gateways.rewards import fetch_rewards
from navo.lines.service import get_line
from navo.pagination import Cursor, Page
from navo.pin.service import require_pin_confirmation
from navo.points import exchanges, service
from navo.points.models import PointsEntry, PointsExchange
from navo.points.schemas import (
    ExchangeHeaderSchema,
    ExchangeRequestSchema,
    PointsEntryPageSchema,
    PointsEntryQuerySchema,
    PointsExchangeSchema,
    RewardListSchema,
)

blueprint = create_user_blueprint("points")


@blueprint.get("/rewards")
@limiter.limit("60/minute", key_func=get_account_key)
@blueprint.response(200, RewardListSchema)
def list_rewards() -> JsonObject:
    release_connection()
    return {"items": fetch_rewards()}


@blueprint.get("/lines/<msisdn:msisdn>/points/entries")
@blueprint.arguments(PointsEntryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, PointsEntryPageSchema)
def list_points_entries(
    msisdn: str, kind: str | None = None, cursor: Cursor | None = None
) -> Page[PointsEntry]:
    line = get_line(get_current_account().id, msisdn)
    return service.list_entries(line.subscriber_id, kind, cursor)


@blueprint.post("/lines/<msisdn:msisdn>/points/exchanges")
@blueprint.arguments(ExchangeHeaderSchema, location="headers", as_kwargs=True)
@blueprint.arguments(ExchangeRequestSchema, as_kwargs=True)
@blueprint.response(200, PointsExchangeSchema)
def exchange_points(
    msisdn: str, idempotency_key: str, reward_id: str, cost_points: int
) -> PointsExchange:
    require_pin_confirmation(get_current_session())
    line = get_line(get_current_account().id, msisdn)
    return exchanges.exchange_points(line, reward_id, cost_points, idempotency_key)
