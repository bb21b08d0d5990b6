import uuid

from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.database import JsonObject
from navo.extensions import limiter
from navo.lines import links
from navo.lines.overview import load_line_states
from navo.lines.schemas import (
    LineGrantListSchema,
    LineLabelSchema,
    LineListSchema,
    LineSchema,
    LinkOtpRequestSchema,
    LinkRequestSchema,
    PackageListSchema,
)
from navo.lines.service import get_line, get_primary_line, set_line_label
from navo.lines.snapshots import LineState, load_line_state
from navo.otp.models import OtpChallenge
from navo.otp.schemas import OtpChallengeSchema

blueprint = create_user_blueprint("lines")


@blueprint.get("/lines")
@blueprint.response(200, LineListSchema)
def list_lines() -> JsonObject:
    return {"items": load_line_states(get_current_account().id), "max_count": links.MAX_LINES}


@blueprint.post("/lines/otp")
@limiter.limit("20/hour", key_func=get_account_key)
@blueprint.arguments(LinkOtpRequestSchema, as_kwargs=True)
@blueprint.response(200, OtpChallengeSchema)
def request_link_otp(msisdn: str) -> OtpChallenge:
    return links.send_link_otp(get_current_account().id, msisdn)


@blueprint.post("/lines")
@blueprint.arguments(LinkRequestSchema, as_kwargs=True)
@blueprint.response(200, LineSchema)
def link_line(msisdn: str, otp: str, label: str = "") -> LineState:
    return links.link_line(get_current_account().id, msisdn, otp, label)


@blueprint.patch("/lines/<msisdn:msisdn>")
@blueprint.arguments(LineLabelSchema, as_kwargs=True)
@blueprint.response(204)
def rename_line(msisdn: str, label: str) -> None:
    set_line_label(get_line(get_current_account().id, msisdn), label)


@blueprint.delete("/lines/<msisdn:msisdn>")
@blueprint.response(204)
def unlink_line(msisdn: str) -> None:
    links.unlink_line(get_line(get_current_account().id, msisdn))


@blueprint.get("/lines/<msisdn:msisdn>/packages")
@blueprint.response(200, PackageListSchema)
def list_packages(msisdn: str) -> LineState:
    return load_line_state(get_line(get_current_account().id, msisdn))


@blueprint.get("/line-grants")
@blueprint.response(200, LineGrantListSchema)
def list_line_grants() -> JsonObject:
    """List the accounts that have linked the primary line."""
    return {"items": links.list_grants(get_primary_line(get_current_account().id))}


@blueprint.delete("/line-grants/<uuid:grant_id>")
@blueprint.response(204)
def revoke_line_grant(grant_id: uuid.UUID) -> None:
    links.revoke_grant(get_primary_line(get_current_account().id), grant_id)
