import re
from collections.abc import Sequence

from flask_babel import gettext
from sqlalchemy import select, update

from navo.database import JsonObject, db, release_connection
from navo.errors import ApiError, NotFoundError
from navo.gateways import billers
from navo.localization import localize_text
from navo.msisdn import parse_msisdn
from navo.names import mask_name
from navo.providers.models import Provider


def sync_catalogue() -> None:
    """Copy the aggregator's catalogue. A provider that left it stays, inactive, for history."""
    catalogue = billers.fetch_providers()
    db.session.execute(update(Provider).values(is_active=False))
    for sort_index, entry in enumerate(catalogue):
        db.session.merge(Provider(**entry.model_dump(), sort_index=sort_index, is_active=True))
    db.session.commit()


def list_active_providers() -> Sequence[Provider]:
    return db.session.scalars(
        select(Provider).where(Provider.is_active).order_by(Provider.sort_index)
    ).all()


def get_provider(provider_id: str) -> Provider:
    provider = db.session.get(Provider, provider_id)
    if provider is None or not provider.is_active:
        raise NotFoundError
    return provider


def normalize_field_values(provider: Provider, field_values: dict[str, str]) -> dict[str, str]:
    return {
        field["key"]: normalize_field_value(field, field_values.get(field["key"], ""))
        for field in provider.fields
    }


def normalize_field_value(field: JsonObject, text: str) -> str:
    if field["input_type"] == "phone":
        value = parse_msisdn(text) or ""
    else:
        value = re.sub(r"[\s-]", "", text).upper()
    if not re.fullmatch(field["regex"], value, re.ASCII):
        message = gettext(
            "%(label)s should look like %(example)s.",
            label=localize_text(field["label"]),
            example=field["example"],
        )
        raise ApiError(422, "field_invalid", message, {"key": field["key"]})
    return value


def look_up_account(provider: Provider, field_values: dict[str, str]) -> billers.ProviderAccount:
    """Return the provider's account with its holder masked. `field_values` are normalized."""
    release_connection()
    account = billers.fetch_provider_account(provider.id, field_values)
    if account is None:
        message = gettext("This provider has no account with these details.")
        raise ApiError(422, "account_not_found", message)
    return billers.ProviderAccount(
        holder_name=mask_name(account.holder_name), amount_due=account.amount_due
    )
