"""Prometheus metrics. Each process serves its own on METRICS_PORT, never on the API's port."""

from collections.abc import Callable, Iterator

import structlog
from flask import Flask
from prometheus_client import REGISTRY, Counter, Histogram, start_http_server
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from navo.settings import Settings

GaugeReader = Callable[[], float]

REQUEST_DURATION = Histogram(
    "navo_request_duration_seconds", "Time to answer a request.", ["endpoint", "status"]
)
GATEWAY_ERRORS = Counter(
    "navo_gateway_errors", "Gateway calls whose outcome is unknown.", ["gateway", "error"]
)

logger = structlog.get_logger()
state_gauges: dict[str, tuple[str, GaugeReader]] = {}


def define_state_gauge(name: str, documentation: str) -> Callable[[GaugeReader], GaugeReader]:
    """Register a function that reads a value from PostgreSQL or Redis.

    The scheduler calls it at every scrape, in an application context, so it must be cheap.
    """

    def register_reader(read_value: GaugeReader) -> GaugeReader:
        state_gauges[name] = (documentation, read_value)
        return read_value

    return register_reader


class StateCollector(Collector):
    def __init__(self, app: Flask) -> None:
        self.app = app

    def collect(self) -> Iterator[GaugeMetricFamily]:
        """Omit a gauge whose store is unreachable, so that the other gauges are still served."""
        for name, (documentation, read_value) in state_gauges.items():
            try:
                with self.app.app_context():
                    value = read_value()
            except (SQLAlchemyError, RedisError) as error:
                logger.warning("gauge_unavailable", gauge=name, error=type(error).__name__)
            else:
                yield GaugeMetricFamily(name, documentation, value=value)


def register_state_collector(app: Flask) -> None:
    REGISTRY.register(StateCollector(app))


def start_metrics_server(settings: Settings) -> None:
    if settings.metrics_port is not None:
        start_http_server(settings.metrics_port, addr=settings.metrics_host)
