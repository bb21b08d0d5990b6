"""Development settings: every gateway points at the simulator."""

import getpass
import os

from navo.settings import Settings

BASE_PORT = int(os.environ.get("BASE_PORT", "8000"))
SMTP_PORT = BASE_PORT + 2
OPERATOR_SECRET = "development-operator-secret-0123456789"


def get_database_url(database_name: str) -> str:
    default_url = f"postgresql://{getpass.getuser()}@127.0.0.1:5432/{database_name}"
    return os.environ.get("DATABASE_URL", default_url)


def get_api_url() -> str:
    return f"http://127.0.0.1:{BASE_PORT}"


def get_simulator_url() -> str:
    return f"http://127.0.0.1:{BASE_PORT + 1}"


def create_dev_settings(simulator_url: str) -> Settings:
    database_name = os.environ.get("DATABASE_NAME", "navo_dev")
    return Settings(
        database_url=get_database_url(database_name),
        redis_url=os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
        redis_namespace=database_name,
        secret_key="development-secret-key-0123456789abcdef",
        operator_secret=OPERATOR_SECRET,
        sms_url=f"{simulator_url}/cgi-bin/sendsms",
        sms_username="navo",
        sms_password="development",
        push_url=f"{simulator_url}/gorush",
        mail_server="127.0.0.1",
        mail_port=SMTP_PORT,
        mail_use_tls=False,
        mail_sender="Navo <navo@example.com>",
        billing_url=f"{simulator_url}/billing",
        billing_token="development",
        billers_url=f"{simulator_url}/billers",
        billers_token="development",
        cards_url=f"{simulator_url}/cards",
        cards_token="development",
        turn_urls=f"turn:127.0.0.1:{BASE_PORT + 3}",
        turn_secret="development-turn-secret",
    )
