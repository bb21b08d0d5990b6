"""Tests run the API on real PostgreSQL and Redis, with the simulator as every gateway."""

import uuid

import pytest
import time_machine
from flask_migrate import upgrade
from sqlalchemy import text

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.servers import serve_in_thread
from dev.settings import create_dev_settings
from dev.simulator.app import create_simulator
from dev.simulator.state import reset_state
from navo.app import create_app
from navo.database import db
from navo.extensions import limiter
from navo.jobs import celery
from navo.market import get_current_time
from navo.providers.service import sync_catalogue
from tests.support.ledger import assert_ledger_consistent
from tests.support.sockets import SocketClient
from tests.support.users import fund_wallet, sign_in


@pytest.fixture(scope="session")
def settings():
    name = f"navo_test_{uuid.uuid4().hex[:8]}"
    with serve_in_thread(create_simulator()) as simulator_url:
        settings = create_dev_settings(simulator_url)
        settings.database_url = replace_database_name(settings.database_url, name)
        settings.redis_namespace = name
        create_database_if_missing(settings.database_url)
        yield settings
        drop_database(settings.database_url)


@pytest.fixture(scope="session")
def session_app(settings):
    app = create_app(settings)
    celery.conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        upgrade()
        sync_catalogue()
    return app


@pytest.fixture
def app(session_app):
    """The application with no user data. The ledger must be consistent after every test."""
    reset_state()
    limiter.reset()
    with session_app.app_context():
        db.session.execute(text("ALTER TABLE ledger_entries DISABLE TRIGGER USER"))
        for table in reversed(db.metadata.sorted_tables):
            if table.name != "providers":
                db.session.execute(table.delete())
        db.session.execute(text("ALTER TABLE ledger_entries ENABLE TRIGGER USER"))
        db.session.commit()
    yield session_app
    with session_app.app_context():
        assert_ledger_consistent()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock():
    """A ticking clock that a test moves with `shift` and `move_to`."""
    with time_machine.travel(get_current_time()) as traveller:
        yield traveller


@pytest.fixture
def user(app):
    return sign_in(app, "+992935550101")


@pytest.fixture
def other_user(app):
    return sign_in(app, "+992935550202")


@pytest.fixture
def funded_user(user):
    """A user with 100.00 in the wallet and 400.00 on the phone balance."""
    fund_wallet(user, "100")
    return user


@pytest.fixture(scope="session")
def api_url(session_app):
    with serve_in_thread(session_app) as url:
        yield url


@pytest.fixture
def connect_socket(app, api_url):
    """Connects a real Socket.IO client with the given access token."""
    sockets = []

    def open_socket(access_token):
        sockets.append(SocketClient(api_url, access_token))
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        socket.close()
