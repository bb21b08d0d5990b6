"""What the features add to the application."""

from marshmallow import Schema

from navo.accounts import sockets as account_sockets
from navo.auth import routes as auth_routes
from navo.health import routes as health_routes
from navo.history import routes as history_routes
from navo.home import routes as home_routes
from navo.lines import routes as line_routes
from navo.operator import tasks as operator_tasks
from navo.payments import routes as payment_routes
from navo.payments import tasks as payment_tasks
from navo.payments.schemas import TransactionEventSchema
from navo.providers import routes as provider_routes
from navo.providers import tasks as provider_tasks

BLUEPRINTS = [
    auth_routes.blueprint,
    auth_routes.session_blueprint,
    health_routes.blueprint,
    history_routes.blueprint,
    home_routes.blueprint,
    line_routes.blueprint,
    payment_routes.blueprint,
    provider_routes.blueprint,
]

# Importing these modules registers their Celery tasks and Socket.IO handlers.
HANDLER_MODULES = [
    account_sockets,
    operator_tasks,
    payment_tasks,
    provider_tasks,
]

# Payloads that no route mentions. The OpenAPI file lists them, so the app gets their types.
SOCKET_SCHEMAS: list[type[Schema]] = [
    TransactionEventSchema,
]
