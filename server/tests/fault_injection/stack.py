"""The processes and the database of one run. Faults reach nothing that the run did not create."""

import os
import signal
import subprocess
import sys
import uuid

import psycopg
import requests

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.settings import BASE_PORT, get_api_url, get_database_url, get_simulator_url
from tests.support.concurrency import wait_until

SECOND_API_PORT = BASE_PORT + 4
REDIS_PORT = BASE_PORT + 5
API_URLS = [get_api_url(), f"http://127.0.0.1:{SECOND_API_PORT}"]
SIMULATOR_URL = get_simulator_url()
GATEWAY_TIMEOUT_SECONDS = 2


def build_gunicorn_command(port, entry):
    options = "--worker-class gevent --timeout 120 --log-level warning --no-control-socket"
    # A reused connection that closes at its idle timeout would be a fault that nobody injected.
    options += " --keep-alive 600"
    return [sys.executable, "-m", "gunicorn", *options.split(), f"--bind=127.0.0.1:{port}", entry]


def is_answering(url):
    try:
        return requests.get(url, timeout=5).ok
    except requests.RequestException:
        return False


class Stack:
    def __init__(self, log_directory):
        name = f"navo_faults_{uuid.uuid4().hex[:8]}"
        self.database_url = replace_database_name(get_database_url(name), name)
        self.log_directory = log_directory
        self.processes = {}
        self.environment = {
            **os.environ,
            "DATABASE_NAME": name,
            "DATABASE_URL": self.database_url,
            "DATABASE_POOL_SIZE": "6",
            "REDIS_URL": f"redis://127.0.0.1:{REDIS_PORT}/0",
            "GATEWAY_TIMEOUT_SECONDS": str(GATEWAY_TIMEOUT_SECONDS),
        }
        celery = [sys.executable, "-m", "celery", "--quiet", "--app", "dev.entry:celery"]
        self.commands = {
            "redis": [
                "redis-server",
                "--bind",
                "127.0.0.1",
                "--port",
                f"{REDIS_PORT}",
                "--save",
                "",
            ],
            "simulator": build_gunicorn_command(
                BASE_PORT + 1, "tests.fault_injection.simulator:app"
            ),
            "first_api": build_gunicorn_command(BASE_PORT, "dev.entry:app"),
            "second_api": build_gunicorn_command(SECOND_API_PORT, "dev.entry:app"),
            "worker": [*celery, "worker", "--pool", "threads", "--concurrency", "6"],
            "scheduler": [*celery, "beat", "--schedule", str(log_directory / "schedule")],
        }

    def start(self):
        create_database_if_missing(self.database_url)
        self.start_process("redis")
        self.run_module("dev.prepare").check_returncode()
        for name in self.commands.keys() - {"redis"}:
            self.start_process(name)
        for url in [SIMULATOR_URL, *(f"{api_url}/ready" for api_url in API_URLS)]:
            wait_until(lambda url=url: is_answering(url), timeout_seconds=90)

    def stop(self):
        for name in list(self.processes):
            self.kill_process(name)
        drop_database(self.database_url)

    def run_module(self, *arguments):
        return subprocess.run([sys.executable, "-m", *arguments], env=self.environment, check=False)

    def start_process(self, name):
        with (self.log_directory / f"{name}.log").open("a") as log:
            self.processes[name] = subprocess.Popen(
                self.commands[name],
                env=self.environment,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )

    def send_signal(self, name, signal_number):
        os.killpg(self.processes[name].pid, signal_number)

    def kill_process(self, name):
        self.send_signal(name, signal.SIGKILL)
        self.processes.pop(name).wait()

    def query(self, statement, parameters=None):
        with psycopg.connect(self.database_url) as connection:
            return connection.execute(statement, parameters).fetchall()

    def cut_database_connections(self):
        self.query(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )
