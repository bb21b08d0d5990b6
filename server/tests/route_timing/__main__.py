"""`python -m tests.route_timing`: times every route once, for a new and for a large account."""

import logging
import secrets
import time

from flask import g, request
from sqlalchemy import insert, literal, select, text

from benchmarks.datasets import HEAVY_ACCOUNT_INDEX, LARGE, get_account_id
from dev.servers import serve_in_thread
from dev.settings import create_dev_settings
from dev.simulator.app import create_simulator
from dev.simulator.mail import start_smtp_server
from navo.app import create_app
from navo.database import db
from tests.route_timing.visits import visit_all_routes
from tests.support.users import sign_in

LARGE_TABLES = ["transactions", "notifications", "call_logs"]


def copy_large_history(user):
    """Give `user` the rows of the benchmark's largest account."""
    with user.app.app_context():
        for table in (db.metadata.tables[name] for name in LARGE_TABLES):
            skipped_names = {"serial_number", "search_text", "quote_id", "idempotency_key"}
            values = {column.name: column for column in table.c if column.name not in skipped_names}
            values |= {"id": text("gen_random_uuid()"), "account_id": literal(user.account_id)}
            is_large_account = table.c.account_id == get_account_id(HEAVY_ACCOUNT_INDEX)
            rows = select(*values.values()).where(is_large_account)
            db.session.execute(insert(table).from_select(list(values), rows))
        db.session.commit()
    with LARGE.connect() as connection:
        connection.execute(f"VACUUM ANALYZE {', '.join(LARGE_TABLES)}")


def measure_routes(app, url, durations_ms, *, is_large):
    """Return the longest successful request of each endpoint."""
    msisdns = [f"+99290{secrets.randbelow(10**7):07d}" for _ in range(3)]
    user = sign_in(app, msisdns[0])
    if is_large:
        copy_large_history(user)
    visit_all_routes(user, sign_in(app, msisdns[1]), msisdns[2], url)
    results = dict(durations_ms)
    durations_ms.clear()
    return results


def main(simulator_url):
    logging.disable(logging.ERROR)
    settings = create_dev_settings(simulator_url)
    settings.database_url, settings.redis_namespace = LARGE.url, "navo_route_timing"
    smtp_server = start_smtp_server(simulator_url, settings.mail_port)
    app = create_app(settings)
    durations_ms = {}

    @app.after_request
    def record_duration(response):
        if response.status_code < 300:
            duration_ms = (time.monotonic() - g.request_start_time) * 1000
            durations_ms[request.endpoint] = max(duration_ms, durations_ms.get(request.endpoint, 0))
        return response

    with serve_in_thread(app) as url:
        # The first pass fills the caches of compiled statements.
        _, small, large = [
            measure_routes(app, url, durations_ms, is_large=is_large)
            for is_large in (False, False, True)
        ]
    smtp_server.stop()
    for endpoint in sorted(large, key=large.get):
        print(f"{endpoint:<48} {small[endpoint]:6.0f} ms new {large[endpoint]:6.0f} ms large")
    if untimed_endpoints := app.view_functions.keys() - large.keys():
        raise SystemExit(f"no successful request: endpoints={sorted(untimed_endpoints)}")


with serve_in_thread(create_simulator()) as simulator_url:
    main(simulator_url)
