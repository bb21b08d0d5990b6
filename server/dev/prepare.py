"""Creates, migrates and seeds the development database: `python -m dev.prepare [--reset]`."""

import logging
import sys

from flask_migrate import upgrade
from redis import RedisError
from sqlalchemy import select

from dev.databases import create_database_if_missing, drop_database
from dev.seeds.demo import seed_demo_data
from dev.servers import serve_in_thread
from dev.settings import create_dev_settings
from dev.simulator.app import create_simulator
from navo.accounts.models import Account
from navo.app import create_app
from navo.database import db
from navo.providers.service import sync_catalogue


def prepare_database(*, should_reset: bool) -> None:
    with serve_in_thread(create_simulator()) as simulator_url:
        settings = create_dev_settings(simulator_url)
        app = create_app(settings)
        logging.getLogger().setLevel(logging.WARNING)
        try:
            app.extensions["redis"].ping()
        except RedisError as error:
            raise SystemExit(f"Redis is required (set REDIS_URL): {error}") from None
        if should_reset:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
        with app.app_context():
            upgrade()
            sync_catalogue()
            if db.session.scalar(select(Account.id).limit(1)) is None:
                seed_demo_data()


if __name__ == "__main__":
    prepare_database(should_reset="--reset" in sys.argv)
