"""Exchange of points: debit first, then deliver through billing under the exchange's id."""

import uuid
from datetime import timedelta

from flask_babel import gettext
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from navo.database import db, release_connection
from navo.errors import ApiError
from navo.gateways import rewards
from navo.gateways.client import GatewayRefusedError, GatewayUnavailableError
from navo.lines.models import Line
from navo.lines.snapshots import expire_snapshots
from navo.localization import localize_text
from navo.market import get_current_time
from navo.notifications.service import add_notification
from navo.points.models import EntryKind, ExchangeStatus, PointsEntry, PointsExchange
from navo.points.service import build_points_route, decrease_balance, increase_balance

MIN_RETRY_DELAY = timedelta(seconds=10)


def find_exchange(line: Line, reward_id: str, idempotency_key: str) -> PointsExchange | None:
    exchange = db.session.scalar(
        select(PointsExchange).filter_by(
            account_id=line.account_id, idempotency_key=idempotency_key
        )
    )
    if exchange and (exchange.subscriber_id, exchange.reward_id) != (line.subscriber_id, reward_id):
        message = gettext("Something went wrong. Please try again.")
        raise ApiError(409, "idempotency_key_reused", message)
    return exchange


def require_reward(reward_id: str, cost_points: int) -> rewards.Reward:
    release_connection()
    reward = next((item for item in rewards.fetch_rewards() if item.id == reward_id), None)
    if reward is None or not reward.available:
        raise ApiError(422, "reward_unavailable", gettext("This reward isn't available now."))
    if reward.cost_points != cost_points:
        message = gettext("The price of this reward has changed. Check it and try again.")
        raise ApiError(409, "reward_price_changed", message)
    return reward


def exchange_points(
    line: Line, reward_id: str, cost_points: int, idempotency_key: str
) -> PointsExchange:
    """Debit once per `idempotency_key`. `cost_points` is the price that the user confirmed."""
    if previous_exchange := find_exchange(line, reward_id, idempotency_key):
        return previous_exchange
    reward = require_reward(reward_id, cost_points)
    exchange = db.session.scalar(
        insert(PointsExchange)
        .values(
            account_id=line.account_id,
            idempotency_key=idempotency_key,
            subscriber_id=line.subscriber_id,
            msisdn=line.msisdn,
            reward_id=reward.id,
            reward_name=reward.name,
            cost_points=reward.cost_points,
            status=ExchangeStatus.PENDING,
            next_attempt_at=get_current_time() + MIN_RETRY_DELAY,
        )
        .on_conflict_do_nothing()
        .returning(PointsExchange)
    )
    if exchange is None:
        # A concurrent request with the same key has committed its exchange.
        return exchange_points(line, reward_id, cost_points, idempotency_key)
    decrease_balance(line.subscriber_id, reward.cost_points)
    add_entry(exchange, EntryKind.SPENT, -reward.cost_points)
    db.session.commit()
    return deliver_exchange(exchange.id, should_notify=False)


def add_entry(exchange: PointsExchange, kind: EntryKind, delta: int) -> None:
    db.session.add(
        PointsEntry(
            subscriber_id=exchange.subscriber_id,
            kind=kind,
            delta=delta,
            reason=exchange.reward_name,
            exchange_id=exchange.id,
        )
    )


def deliver_exchange(exchange_id: uuid.UUID, *, should_notify: bool) -> PointsExchange:
    """Ask billing for the reward. Without an answer the exchange stays pending."""
    exchange = db.session.get_one(PointsExchange, exchange_id)
    release_connection()
    try:
        rewards.deliver_reward(exchange.subscriber_id, exchange.reward_id, str(exchange.id))
    except GatewayUnavailableError:
        return exchange
    except GatewayRefusedError:
        settle_exchange(exchange, ExchangeStatus.FAILED, should_notify=should_notify)
    else:
        settle_exchange(exchange, ExchangeStatus.SUCCESS, should_notify=should_notify)
    return exchange


def settle_exchange(
    exchange: PointsExchange, status: ExchangeStatus, *, should_notify: bool
) -> None:
    settled_id = db.session.scalar(
        update(PointsExchange)
        .filter_by(id=exchange.id, status=ExchangeStatus.PENDING)
        .values(status=status)
        .returning(PointsExchange.id)
    )
    db.session.refresh(exchange)
    if settled_id and status == ExchangeStatus.FAILED:
        increase_balance(exchange.subscriber_id, exchange.cost_points)
        add_entry(exchange, EntryKind.RETURNED, exchange.cost_points)
    if settled_id and should_notify:
        add_result_notification(exchange)
    db.session.commit()
    expire_snapshots(exchange.subscriber_id)


def add_result_notification(exchange: PointsExchange) -> None:
    is_successful = exchange.status == ExchangeStatus.SUCCESS
    add_notification(
        exchange.account_id,
        "reward_delivered" if is_successful else "reward_failed",
        render_title=lambda: (
            gettext("Reward added")
            if is_successful
            else gettext("Reward not added. Your points are back")
        ),
        render_body=lambda: localize_text(exchange.reward_name),
        route=build_points_route(exchange.msisdn),
    )
