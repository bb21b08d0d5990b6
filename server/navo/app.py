"""The application factory."""

from datetime import timedelta
from pathlib import Path

from flask import Flask
from gevent.monkey import is_module_patched
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from navo.database import db
from navo.errors import register_error_handlers
from navo.extensions import babel, compress, jwt, limiter, mail, migrate, socketio
from navo.features import BLUEPRINTS, SOCKET_SCHEMAS
from navo.jobs import configure_celery
from navo.localization import select_request_language
from navo.logs import configure_logging, register_request_logging
from navo.openapi import create_api
from navo.redis_client import REDIS_OPTIONS, RedisSocketManager, create_redis_client
from navo.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
MAX_BODY_BYTES = 64 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings) -> Flask:
    configure_logging()
    app = Flask(__name__, static_folder=None)
    app.extensions["settings"] = settings
    app.extensions["redis"] = create_redis_client(settings.redis_url)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        JWT_SECRET_KEY=settings.secret_key,
        JWT_ACCESS_TOKEN_EXPIRES=ACCESS_TOKEN_LIFETIME,
        # Each request carries the token, so it omits the two claims that only lengthen it.
        JWT_COOKIE_CSRF_PROTECT=False,
        JWT_ENCODE_NBF=False,
        SQLALCHEMY_DATABASE_URI=make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "hide_parameters": True,
            "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
        },
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            **REDIS_OPTIONS,
            "key_prefix": f"{settings.redis_namespace}:limits",
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    register_request_logging(app)
    init_extensions(app, settings)
    register_features(app)
    register_error_handlers(app)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]  # Flask's documented way to add middleware
    return app


def init_extensions(app: Flask, settings: Settings) -> None:
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    babel.init_app(app, locale_selector=select_request_language)
    compress.init_app(app)
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    configure_celery(app, settings)
    socketio.init_app(  # type: ignore[call-arg]  # the stubs omit `transports`
        app,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        client_manager=RedisSocketManager(
            app.extensions["redis"], channel=f"{settings.redis_namespace}:sockets"
        ),
        transports=["websocket"],
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_BODY_BYTES,
        # One client's events are handled in the order in which it sent them.
        async_handlers=False,
    )


def register_features(app: Flask) -> None:
    api = create_api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    for schema in SOCKET_SCHEMAS:
        api.spec.components.schema(schema.__name__.removesuffix("Schema"), schema=schema)
