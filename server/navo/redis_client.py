"""Redis access. Every client has timeouts, so that a frozen Redis blocks no request."""

import json
import time
from collections.abc import Iterator

import structlog
from redis import Redis, RedisError
from redis.client import PubSub
from socketio import PubSubManager

from navo.database import JsonObject

REDIS_OPTIONS: JsonObject = {"socket_timeout": 1, "socket_connect_timeout": 1}
HEALTH_CHECK_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


def create_redis_client(url: str) -> Redis:
    return Redis.from_url(url, health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS, **REDIS_OPTIONS)


class RedisSocketManager(PubSubManager):  # type: ignore[misc]  # python-socketio is untyped
    """Relays Socket.IO events between processes.

    python-socketio's RedisManager applies `socket_timeout` to its idle subscription too, and
    loses the events that are published while it reconnects.
    """

    def __init__(self, client: Redis, channel: str) -> None:
        super().__init__(channel=channel)
        self.client = client

    def _publish(self, data: JsonObject) -> None:
        try:
            self.client.publish(self.channel, json.dumps(data))
        except RedisError as error:
            logger.error("socket_publish_failed", error=str(error))

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                with PubSub(
                    self.client.connection_pool, ignore_subscribe_messages=True
                ) as subscription:
                    subscription.subscribe(self.channel)  # type: ignore[no-untyped-call]  # untyped in redis-py
                    while True:
                        message = subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                        if message:
                            yield message["data"]
            except RedisError as error:
                logger.error("socket_subscription_failed", error=str(error))
                time.sleep(RECONNECT_DELAY_SECONDS)
