"""What the features add to the application."""

from marshmallow import Schema

from navo import purging
from navo.accounts import sockets as account_sockets
from navo.auth import routes as auth_routes
from navo.calls import routes as call_routes
from navo.calls import sockets as call_sockets
from navo.calls import tasks as call_tasks
from navo.calls.schemas import SOCKET_SCHEMAS as CALL_SOCKET_SCHEMAS
from navo.cards import routes as card_routes
from navo.chat import operator_routes as chat_operator_routes
from navo.chat import routes as chat_routes
from navo.chat import sockets as chat_sockets
from navo.chat import tasks as chat_tasks
from navo.chat.schemas import SOCKET_SCHEMAS as CHAT_SOCKET_SCHEMAS
from navo.contacts import routes as contact_routes
from navo.fines import routes as fine_routes
from navo.health import routes as health_routes
from navo.history import routes as history_routes
from navo.home import routes as home_routes
from navo.lines import operator_routes as line_operator_routes
from navo.lines import routes as line_routes
from navo.merchants import routes as merchant_routes
from navo.notifications import routes as notification_routes
from navo.notifications import tasks as notification_tasks
from navo.operator import tasks as operator_tasks
from navo.payments import operator_routes as payment_operator_routes
from navo.payments import routes as payment_routes
from navo.payments import tasks as payment_tasks
from navo.payments import transfer_routes as payment_transfer_routes
from navo.payments.schemas import TransactionEventSchema
from navo.pin import routes as pin_routes
from navo.points import operator_routes as point_operator_routes
from navo.points import routes as point_routes
from navo.points import tasks as point_tasks
from navo.profile import routes as profile_routes
from navo.providers import routes as provider_routes
from navo.providers import tasks as provider_tasks
from navo.schedules import routes as schedule_routes
from navo.schedules import tasks as schedule_tasks
from navo.schedules import template_routes
from navo.schedules.schemas import ScheduleEventSchema
from navo.security import ledger_verification, request_checks
from navo.security import operator_routes as security_operator_routes
from navo.security import routes as security_routes
from navo.usage import routes as usage_routes

BLUEPRINTS = [
    auth_routes.blueprint,
    auth_routes.session_blueprint,
    call_routes.blueprint,
    card_routes.blueprint,
    chat_operator_routes.blueprint,
    chat_routes.blueprint,
    contact_routes.blueprint,
    fine_routes.blueprint,
    health_routes.blueprint,
    history_routes.blueprint,
    home_routes.blueprint,
    ledger_verification.blueprint,
    line_operator_routes.blueprint,
    line_routes.blueprint,
    merchant_routes.blueprint,
    notification_routes.blueprint,
    payment_operator_routes.blueprint,
    payment_routes.blueprint,
    payment_transfer_routes.blueprint,
    pin_routes.blueprint,
    point_operator_routes.blueprint,
    point_routes.blueprint,
    profile_routes.blueprint,
    provider_routes.blueprint,
    request_checks.blueprint,
    schedule_routes.blueprint,
    security_operator_routes.blueprint,
    security_routes.blueprint,
    template_routes.blueprint,
    usage_routes.blueprint,
]

# Importing these modules registers their Celery tasks and Socket.IO handlers.
HANDLER_MODULES = [
    account_sockets,
    call_sockets,
    call_tasks,
    chat_sockets,
    chat_tasks,
    notification_tasks,
    operator_tasks,
    payment_tasks,
    point_tasks,
    provider_tasks,
    purging,
    schedule_tasks,
]

# Payloads that no route mentions. The OpenAPI file lists them, so the app gets their types.
SOCKET_SCHEMAS: list[type[Schema]] = [
    *CALL_SOCKET_SCHEMAS,
    *CHAT_SOCKET_SCHEMAS,
    ScheduleEventSchema,
    TransactionEventSchema,
]
