"""Saved payments."""

import uuid
from collections.abc import Sequence
from decimal import Decimal

from flask_babel import gettext
from sqlalchemy import select

from navo.database import JsonObject, db
from navo.errors import ApiError, NotFoundError
from navo.money import DEFAULT_MIN_AMOUNT
from navo.payments.contracts import DestinationTerms, QuoteRequest
from navo.payments.destinations import DESTINATION_TYPES
from navo.payments.quotes import raise_if_outside_limits
from navo.schedules.models import Template

MAX_TEMPLATES = 30
REPEATABLE_DESTINATION_TYPES = ("provider", "phone_balance")
WALLET_SOURCE = {"type": "wallet"}


def resolve_destination(
    account_id: uuid.UUID, destination: JsonObject, amount: Decimal | None
) -> DestinationTerms:
    """Check a destination and an amount as a quote would."""
    if destination["type"] not in REPEATABLE_DESTINATION_TYPES:
        message = gettext("Only provider payments and top-ups can be saved.")
        raise ApiError(422, "destination_not_repeatable", message)
    request = QuoteRequest(account_id, WALLET_SOURCE, destination, amount or DEFAULT_MIN_AMOUNT)
    terms = DESTINATION_TYPES[destination["type"]].resolve_terms(request)
    if amount:
        raise_if_outside_limits(amount, terms)
    return terms


def list_templates(account_id: uuid.UUID) -> Sequence[Template]:
    return db.session.scalars(
        select(Template).filter_by(account_id=account_id).order_by(Template.created_at)
    ).all()


def get_template(account_id: uuid.UUID, template_id: uuid.UUID) -> Template:
    template = db.session.scalar(select(Template).filter_by(id=template_id, account_id=account_id))
    if template is None:
        raise NotFoundError
    return template


def save_template(
    account_id: uuid.UUID, name: str, destination: JsonObject, amount: Decimal | None
) -> Template:
    """Create a template, or update the one that has this destination."""
    terms = resolve_destination(account_id, destination, amount)
    templates = list_templates(account_id)
    template = next((item for item in templates if item.destination == terms.destination), None)
    if template is None and len(templates) >= MAX_TEMPLATES:
        message = gettext("You can keep up to %(count)d saved payments.", count=MAX_TEMPLATES)
        raise ApiError(422, "template_limit_reached", message)
    return store_template(template or Template(account_id=account_id), name, terms, amount)


def update_template(
    template: Template, name: str, destination: JsonObject, amount: Decimal | None
) -> Template:
    terms = resolve_destination(template.account_id, destination, amount)
    return store_template(template, name, terms, amount)


def store_template(
    template: Template, name: str, terms: DestinationTerms, amount: Decimal | None
) -> Template:
    template.name = name
    template.amount = amount
    template.destination = terms.destination
    template.category = terms.category
    template.counterparty = terms.counterparty
    template.account_number = terms.account_number
    db.session.add(template)
    db.session.commit()
    return template


def delete_template(template: Template) -> None:
    db.session.delete(template)
    db.session.commit()
