"""gunicorn's settings: `gunicorn --config python:navo.gunicorn_config navo.wsgi:app`."""

import gevent

worker_class = "gevent"
# Each open socket of the app is one connection.
worker_connections = 10_000
# Longer than nginx keeps an idle upstream connection, so that nginx is the one to close it.
keepalive = 75
# A payment's request can wait for two gateway calls.
graceful_timeout = 15
control_socket_disable = True


def pre_request(_worker: object, _request: object) -> None:
    """Yield, or a busy connection takes the database connection that another request waits for."""
    gevent.sleep(0)
