"""What a user does with schedules."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from flask_babel import gettext
from sqlalchemy import select

from navo.database import db
from navo.errors import ApiError, NotFoundError
from navo.market import get_current_time, get_operator_date
from navo.pagination import Cursor, Page, fetch_page
from navo.payments.models import Quote
from navo.payments.quotes import store_quote
from navo.schedules.dates import set_next_run, skip_to_date_after
from navo.schedules.models import (
    Frequency,
    Payee,
    Schedule,
    ScheduleMode,
    ScheduleRun,
    ScheduleStatus,
    Template,
)
from navo.schedules.pricing import fetch_bill, quote_run
from navo.schedules.templates import resolve_destination

MAX_SCHEDULES = 30
MAX_LEAD_TIME = timedelta(days=366)


@dataclass(frozen=True)
class ScheduleTerms:
    frequency: Frequency
    next_run: date
    mode: ScheduleMode
    amount: Decimal


def list_schedules(account_id: uuid.UUID) -> Sequence[Schedule]:
    return db.session.scalars(
        select(Schedule).filter_by(account_id=account_id).order_by(Schedule.next_run, Schedule.id)
    ).all()


def get_schedule(
    account_id: uuid.UUID, schedule_id: uuid.UUID, *, should_lock: bool = False
) -> Schedule:
    schedule = db.session.get(
        Schedule, schedule_id, with_for_update=should_lock or None, populate_existing=True
    )
    if schedule is None or schedule.account_id != account_id:
        raise NotFoundError
    return schedule


def check_terms(payee: Payee, terms: ScheduleTerms) -> None:
    today = get_operator_date()
    if not today <= terms.next_run <= today + MAX_LEAD_TIME:
        raise ApiError(422, "date_invalid", gettext("Choose a date within the next year."))
    resolve_destination(payee.account_id, payee.destination, terms.amount)
    if terms.mode == ScheduleMode.FULL_BILL:
        fetch_bill(payee.destination)


def apply_terms(schedule: Schedule, terms: ScheduleTerms) -> None:
    # An edit on 28 February must not forget that the schedule runs on the 31st.
    if (terms.next_run, terms.frequency) != (schedule.next_run, schedule.frequency):
        schedule.anchor_day = terms.next_run.day
    schedule.frequency = terms.frequency
    schedule.mode = terms.mode
    schedule.amount = terms.amount
    set_next_run(schedule, terms.next_run)
    if schedule.status == ScheduleStatus.PAUSED:
        schedule.due_at = None
    else:
        schedule.status = ScheduleStatus.ACTIVE


def create_schedule(template: Template, terms: ScheduleTerms) -> Schedule:
    """Create a schedule. A repeated request returns the schedule that the first one created."""
    check_terms(template, terms)
    db.session.refresh(template, with_for_update=True)
    schedules = list_schedules(template.account_id)
    for schedule in schedules:
        saved_terms = ScheduleTerms(
            schedule.frequency, schedule.next_run, schedule.mode, schedule.amount
        )
        if (schedule.destination, saved_terms) == (template.destination, terms):
            return schedule
    if len(schedules) >= MAX_SCHEDULES:
        message = gettext("You can have up to %(count)d recurring payments.", count=MAX_SCHEDULES)
        raise ApiError(422, "schedule_limit_reached", message)
    schedule = Schedule(
        **{name: getattr(template, name) for name in Payee.__annotations__}, template_id=template.id
    )
    apply_terms(schedule, terms)
    db.session.add(schedule)
    db.session.commit()
    return schedule


def update_schedule(
    account_id: uuid.UUID, schedule_id: uuid.UUID, terms: ScheduleTerms
) -> Schedule:
    check_terms(get_schedule(account_id, schedule_id), terms)
    schedule = get_schedule(account_id, schedule_id, should_lock=True)
    apply_terms(schedule, terms)
    db.session.commit()
    return schedule


def pause_schedule(account_id: uuid.UUID, schedule_id: uuid.UUID) -> Schedule:
    schedule = get_schedule(account_id, schedule_id, should_lock=True)
    schedule.status = ScheduleStatus.PAUSED
    schedule.due_at = None
    db.session.commit()
    return schedule


def resume_schedule(account_id: uuid.UUID, schedule_id: uuid.UUID) -> Schedule:
    """Continue from the next date. Missed dates, and a run that failed today, stay unpaid."""
    schedule = get_schedule(account_id, schedule_id, should_lock=True)
    if schedule.status != ScheduleStatus.ACTIVE:
        today = get_operator_date()
        skip_to_date_after(schedule, today if schedule.problem else today - timedelta(days=1))
        schedule.status = ScheduleStatus.ACTIVE
    db.session.commit()
    return schedule


def delete_schedule(account_id: uuid.UUID, schedule_id: uuid.UUID) -> None:
    db.session.delete(get_schedule(account_id, schedule_id, should_lock=True))
    db.session.commit()


def quote_failed_run(account_id: uuid.UUID, schedule_id: uuid.UUID) -> Quote:
    """Price Pay now. The worker watches for the quote's payment, and then resumes the schedule."""
    schedule = get_schedule(account_id, schedule_id)
    quote = quote_run(schedule) if schedule.status == ScheduleStatus.FAILED else None
    if quote is None:
        raise ApiError(422, "nothing_due", gettext("There's nothing to pay right now."))
    store_quote(quote)
    schedule = get_schedule(account_id, schedule_id, should_lock=True)
    if schedule.status == ScheduleStatus.FAILED:
        schedule.pay_now_expires_at = quote.expires_at
        schedule.due_at = get_current_time()
    db.session.commit()
    return quote


def list_runs(schedule: Schedule, cursor: Cursor | None) -> Page[ScheduleRun]:
    return fetch_page(select(ScheduleRun).filter_by(schedule_id=schedule.id), cursor)
