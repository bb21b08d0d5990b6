import uuid
from collections.abc import Sequence
from decimal import Decimal

from flask import request

from navo.accounts.authentication import (
    create_user_blueprint,
    get_current_account,
    get_current_session,
)
from navo.database import JsonObject
from navo.lines.service import get_line
from navo.pagination import Cursor, Page, PageQuerySchema
from navo.payments.models import Quote
from navo.payments.schemas import QuoteSchema
from navo.pin.service import require_pin_confirmation
from navo.schedules import service, top_ups
from navo.schedules.models import AutoTopUp, Schedule, ScheduleRun
from navo.schedules.schemas import (
    AutoTopUpRequestSchema,
    AutoTopUpSchema,
    ScheduleRequestSchema,
    ScheduleRunPageSchema,
    ScheduleSchema,
    ScheduleTermsSchema,
)
from navo.schedules.templates import get_template

blueprint = create_user_blueprint("schedules")


@blueprint.before_request
def authorize_change() -> None:
    """A schedule is authorized when it is saved, so each change needs a PIN-confirmed session."""
    if request.method not in ("GET", "HEAD", "OPTIONS"):
        require_pin_confirmation(get_current_session())


@blueprint.get("/schedules")
@blueprint.response(200, ScheduleSchema(many=True))
def list_schedules() -> Sequence[Schedule]:
    return service.list_schedules(get_current_account().id)


@blueprint.post("/schedules")
@blueprint.arguments(ScheduleRequestSchema)
@blueprint.response(200, ScheduleSchema)
def create_schedule(body: JsonObject) -> Schedule:
    template = get_template(get_current_account().id, body.pop("template_id"))
    return service.create_schedule(template, service.ScheduleTerms(**body))


@blueprint.put("/schedules/<uuid:schedule_id>")
@blueprint.arguments(ScheduleTermsSchema)
@blueprint.response(200, ScheduleSchema)
def update_schedule(body: JsonObject, schedule_id: uuid.UUID) -> Schedule:
    terms = service.ScheduleTerms(**body)
    return service.update_schedule(get_current_account().id, schedule_id, terms)


@blueprint.delete("/schedules/<uuid:schedule_id>")
@blueprint.response(204)
def delete_schedule(schedule_id: uuid.UUID) -> None:
    service.delete_schedule(get_current_account().id, schedule_id)


@blueprint.post("/schedules/<uuid:schedule_id>/pause")
@blueprint.response(200, ScheduleSchema)
def pause_schedule(schedule_id: uuid.UUID) -> Schedule:
    return service.pause_schedule(get_current_account().id, schedule_id)


@blueprint.post("/schedules/<uuid:schedule_id>/resume")
@blueprint.response(200, ScheduleSchema)
def resume_schedule(schedule_id: uuid.UUID) -> Schedule:
    return service.resume_schedule(get_current_account().id, schedule_id)


@blueprint.post("/schedules/<uuid:schedule_id>/quotes")
@blueprint.response(200, QuoteSchema)
def quote_failed_run(schedule_id: uuid.UUID) -> Quote:
    """Price Pay now for a failed schedule. The quote is paid through POST /payments."""
    return service.quote_failed_run(get_current_account().id, schedule_id)


@blueprint.get("/schedules/<uuid:schedule_id>/runs")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ScheduleRunPageSchema)
def list_schedule_runs(schedule_id: uuid.UUID, cursor: Cursor | None = None) -> Page[ScheduleRun]:
    return service.list_runs(service.get_schedule(get_current_account().id, schedule_id), cursor)


@blueprint.get("/auto-top-ups")
@blueprint.response(200, AutoTopUpSchema(many=True))
def list_auto_top_ups() -> Sequence[AutoTopUp]:
    return top_ups.list_auto_top_ups(get_current_account().id)


@blueprint.put("/lines/<msisdn:msisdn>/auto-top-up")
@blueprint.arguments(AutoTopUpRequestSchema, as_kwargs=True)
@blueprint.response(204)
def save_auto_top_up(msisdn: str, threshold: Decimal, amount: Decimal) -> None:
    top_ups.save_auto_top_up(get_line(get_current_account().id, msisdn), threshold, amount)


@blueprint.delete("/lines/<msisdn:msisdn>/auto-top-up")
@blueprint.response(204)
def delete_auto_top_up(msisdn: str) -> None:
    top_ups.delete_auto_top_up(get_line(get_current_account().id, msisdn))
