"""Settings, read from environment variables of the same name in upper case."""

from decimal import Decimal

from flask import current_app
from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
VERSION_PATTERN = r"^[0-9]{1,6}\.[0-9]{1,6}\.[0-9]{1,6}$"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    redis_url: str
    redis_namespace: str = "navo"
    secret_key: str = Field(min_length=MIN_SECRET_LENGTH)
    operator_secret: str = Field(min_length=MIN_SECRET_LENGTH)
    trusted_proxy_count: int = 0
    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = None

    daily_outgoing_limit: Decimal = Field(default=Decimal("20000.00"), gt=0)
    min_app_version: str = Field(default="1.0.0", pattern=VERSION_PATTERN)
    android_store_url: str = "https://play.google.com/store/apps/details?id=tj.telecomsuper.navo"
    ios_store_url: str = "https://apps.apple.com"

    gateway_timeout_seconds: float = 5
    sms_url: str
    sms_username: str
    sms_password: str
    sms_sender: str = "Navo"
    push_url: str
    push_ios_topic: str = "tj.telecomsuper.navo"
    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str = ""
    mail_password: str = ""
    mail_sender: str
    billing_url: str
    billing_token: str
    billers_url: str
    billers_token: str
    cards_url: str
    cards_token: str

    turn_urls: str
    turn_secret: str


def load_settings() -> Settings:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("Invalid environment variables:\n" + "\n".join(lines)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
