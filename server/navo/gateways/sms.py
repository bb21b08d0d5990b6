"""SMS through Kannel's `sendsms` interface."""

from navo.gateways.client import GatewayRefusedError, send_request
from navo.settings import get_settings

UCS2_CODING = 2


def send_sms(msisdn: str, text: str) -> None:
    """Return once Kannel has accepted the message, which is before it is delivered."""
    settings = get_settings()
    parameters = {
        "username": settings.sms_username,
        "password": settings.sms_password,
        "from": settings.sms_sender,
        "to": msisdn,
        "text": text,
        # Kannel garbles Cyrillic unless it is given both.
        "coding": UCS2_CODING,
        "charset": "UTF-8",
    }
    response = send_request("sms", "GET", settings.sms_url, params=parameters)
    if not response.ok:
        raise GatewayRefusedError("sms", "refused")
