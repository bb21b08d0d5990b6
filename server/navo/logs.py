"""JSON logs with a request id. Bodies, headers, query strings and paths are never logged."""

import logging
import time
import uuid

import structlog
from flask import Flask, Response, g, request

from navo.metrics import REQUEST_DURATION

logger = structlog.get_logger()


def configure_logging() -> None:
    shared_processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO)


def register_request_logging(app: Flask) -> None:
    @app.before_request
    def bind_request_id() -> None:
        g.request_id = uuid.uuid4().hex
        g.request_start_time = time.monotonic()
        structlog.contextvars.clear_contextvars()
        structlog.contextvars.bind_contextvars(request_id=g.request_id)

    @app.after_request
    def log_request(response: Response) -> Response:
        response.headers["X-Request-Id"] = g.request_id
        duration = time.monotonic() - g.request_start_time
        REQUEST_DURATION.labels(request.endpoint, response.status_code).observe(duration)
        logger.info(
            "request",
            endpoint=request.endpoint,
            status=response.status_code,
            duration_ms=round(duration * 1000),
        )
        return response
