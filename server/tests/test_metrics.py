from datetime import timedelta

import pytest
from prometheus_client import REGISTRY
from redis import Redis

from dev.simulator.faults import set_fault
from navo.jobs import BULK_QUEUE
from navo.metrics import StateCollector
from navo.schedules.tasks import MAX_QUEUED_TASKS
from tests.support.schedules import create_schedule, get_schedule, run_scheduler
from tests.support.users import make_payment, request_quote


def read_gauges(app):
    return {gauge.name: gauge.samples[0].value for gauge in StateCollector(app).collect()}


def read_sample(name, **labels):
    return REGISTRY.get_sample_value(name, labels) or 0


@pytest.fixture
def full_bulk_queue(app, settings):
    key = f"{settings.redis_namespace}:{BULK_QUEUE}"
    app.extensions["redis"].lpush(key, *["task"] * MAX_QUEUED_TASKS)
    yield
    app.extensions["redis"].delete(key)


def test_api_does_not_serve_metrics(user):
    assert user.get("/metrics").status_code == 404


def test_request_duration_is_recorded_by_endpoint(user):
    labels = {"endpoint": "home.get_home", "status": "200"}
    initial_count = read_sample("navo_request_duration_seconds_count", **labels)
    user.get("/home")
    assert read_sample("navo_request_duration_seconds_count", **labels) == initial_count + 1


def test_gateway_error_is_counted(user):
    labels = {"gateway": "billers", "error": "HTTPError"}
    initial_count = read_sample("navo_gateway_errors_total", **labels)
    set_fault("billers", "server_error")
    request_quote(user, "10")
    assert read_sample("navo_gateway_errors_total", **labels) == initial_count + 1


def test_age_of_the_oldest_pending_transaction(app, clock, funded_user):
    assert read_gauges(app)["navo_oldest_pending_transaction_age_seconds"] == 0
    set_fault("billers", "server_error", path_suffix="/payments")
    make_payment(funded_user, "10")
    clock.shift(timedelta(hours=1))
    age = read_gauges(app)["navo_oldest_pending_transaction_age_seconds"]
    assert age == pytest.approx(3600, abs=30)


def test_queue_depth(app, full_bulk_queue):
    assert read_gauges(app)["navo_queue_depth"] == MAX_QUEUED_TASKS


def test_due_schedule_stays_in_the_database_while_the_queue_is_full(
    clock, funded_user, full_bulk_queue
):
    schedule = create_schedule(funded_user)
    run_scheduler(clock, day_offset=2)
    assert get_schedule(funded_user)["nextRun"] == schedule["nextRun"]


def test_database_gauges_are_served_without_redis(app, monkeypatch, tmp_path):
    monkeypatch.setitem(app.extensions, "redis", Redis(unix_socket_path=str(tmp_path / "missing")))
    gauges = read_gauges(app)
    assert "navo_queue_depth" not in gauges
    assert "navo_oldest_pending_transaction_age_seconds" in gauges
