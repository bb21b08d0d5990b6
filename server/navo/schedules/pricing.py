"""The quote for a schedule's current run."""

from decimal import Decimal

from flask_babel import gettext

from navo.database import JsonObject
from navo.errors import ApiError
from navo.payments.contracts import QuoteRequest
from navo.payments.models import Quote
from navo.payments.quotes import build_quote
from navo.providers.service import get_provider, look_up_account
from navo.schedules.models import Schedule, ScheduleMode
from navo.schedules.templates import WALLET_SOURCE


def fetch_bill(destination: JsonObject) -> Decimal | None:
    """Return the amount due, or None if nothing that the provider would accept is due."""
    if destination["type"] == "provider":
        provider = get_provider(destination["provider_id"])
        amount_due = look_up_account(provider, destination["field_values"]).amount_due
        if amount_due is not None:
            return amount_due if amount_due >= provider.min_amount else None
    message = gettext("This payment has no bill. Choose a fixed amount.")
    raise ApiError(422, "bill_not_reported", message)


def quote_run(schedule: Schedule) -> Quote | None:
    """Return an unstored quote, or None when the schedule pays a full bill and none is due."""
    is_fixed = schedule.mode == ScheduleMode.FIXED
    amount = schedule.amount if is_fixed else fetch_bill(schedule.destination)
    if amount is None:
        return None
    run_key = schedule.run_key
    quote = build_quote(
        QuoteRequest(schedule.account_id, WALLET_SOURCE, schedule.destination, amount)
    )
    if quote.destination.get("subscriber_id") != schedule.destination.get("subscriber_id"):
        raise ApiError(422, "holder_changed", gettext("This number has a new owner."))
    quote.exclusion_key = run_key
    return quote
