"""Mail through the operator's SMTP relay."""

import smtplib
import ssl

import structlog
from flask import current_app
from flask_mail import Connection, Message

from navo.gateways.client import GatewayUnavailableError
from navo.settings import get_settings

logger = structlog.get_logger()


class MailConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the relay's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(
            settings.mail_server, settings.mail_port, timeout=settings.gateway_timeout_seconds
        )
        if settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password)
        return host


def send_mail(email: str, subject: str, text: str) -> None:
    message = Message(subject, recipients=[email], body=text, sender=get_settings().mail_sender)
    try:
        with MailConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        logger.warning("gateway_unavailable", gateway="mail", error=type(error).__name__)
        raise GatewayUnavailableError("mail") from None
