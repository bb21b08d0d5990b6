"""Values of the market that Navo serves."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

REGION_CODE = "TJ"
CALLING_CODE = 992
CURRENCY = "TJS"
CURRENCY_NUMERIC_CODE = "972"
TIME_ZONE = ZoneInfo("Asia/Dushanbe")
LANGUAGES = ("en", "ru", "tg")
DEFAULT_LANGUAGE = "en"


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_operator_date() -> date:
    return datetime.now(TIME_ZONE).date()
