"""Records what became of a run, and tells the user. The caller holds the schedule's row lock."""

from collections.abc import Callable
from datetime import timedelta

from flask_babel import gettext
from sqlalchemy.dialects.postgresql import insert

from navo.database import db
from navo.market import get_current_time, get_operator_date
from navo.money import format_money
from navo.notifications.service import add_notification
from navo.payments.models import Quote, Transaction
from navo.schedules.dates import get_run_time, skip_to_date_after
from navo.schedules.models import RunProblem, Schedule, ScheduleRun, ScheduleStatus

UNPAID_RUN_RETRY_DELAY = timedelta(hours=24)

INSERT_RUN = insert(ScheduleRun)
UPSERT_RUN = INSERT_RUN.on_conflict_do_update(
    index_elements=["schedule_id", "due_on"],
    set_={name: INSERT_RUN.excluded[name] for name in ("problem", "transaction_id")},
).execution_options(dml_strategy="raw")


def notify_user(schedule: Schedule, notification_type: str, render_body: Callable[[], str]) -> None:
    add_notification(
        schedule.account_id,
        notification_type,
        render_title=lambda: schedule.name,
        render_body=render_body,
        route="/schedules",
    )


def record_run(
    schedule: Schedule, problem: RunProblem | None, transaction: Transaction | None = None
) -> None:
    schedule.problem = problem
    values = {
        "schedule_id": schedule.id,
        "due_on": schedule.next_run,
        "problem": problem,
        "transaction_id": transaction.id if transaction else None,
    }
    db.session.execute(UPSERT_RUN, values)


def finish_run(schedule: Schedule) -> None:
    schedule.status = ScheduleStatus.ACTIVE
    skip_to_date_after(schedule, get_operator_date())


def record_reminder(schedule: Schedule, quote: Quote | None) -> None:
    schedule.due_at = get_run_time(schedule.next_run)
    if quote is None or quote.amount > schedule.amount:
        return

    def render_body() -> str:
        total = format_money(quote.total)
        if quote.shortfall:
            shortfall = format_money(quote.shortfall)
            return gettext(
                "%(total)s is due tomorrow. Add %(shortfall)s to your wallet.",
                total=total,
                shortfall=shortfall,
            )
        return gettext("%(total)s will be paid tomorrow. Your wallet covers it.", total=total)

    notify_user(schedule, "schedule_reminder", render_body)


def record_payment(schedule: Schedule, transaction: Transaction) -> None:
    record_run(schedule, None, transaction)
    if schedule.status == ScheduleStatus.ACTIVE:
        notify_user(
            schedule,
            "schedule_paid",
            lambda: gettext("Paid %(total)s automatically.", total=format_money(transaction.total)),
        )
    finish_run(schedule)


def record_nothing_due(schedule: Schedule) -> None:
    record_run(schedule, RunProblem.NOTHING_DUE)
    finish_run(schedule)


def record_bill_above_maximum(schedule: Schedule, quote: Quote) -> None:
    record_run(schedule, RunProblem.ABOVE_MAXIMUM)
    notify_user(
        schedule,
        "schedule_skipped",
        lambda: gettext(
            "The bill of %(amount)s is above your maximum of %(maximum)s, so it wasn't paid.",
            amount=format_money(quote.amount),
            maximum=format_money(schedule.amount),
        ),
    )
    finish_run(schedule)


def record_short_funds(schedule: Schedule) -> None:
    record_run(schedule, RunProblem.SHORT_FUNDS)
    retry_once(
        schedule,
        lambda: gettext("Not enough money in the wallet. We'll try once more in 24 hours."),
        lambda: gettext("Recurring payment failed: not enough money in the wallet."),
    )


def record_daily_limit(schedule: Schedule) -> None:
    record_run(schedule, RunProblem.DAILY_LIMIT)
    retry_once(
        schedule,
        lambda: gettext("This is over your daily limit. We'll try once more in 24 hours."),
        lambda: gettext("Recurring payment failed: it is over your daily limit."),
    )


def retry_once(
    schedule: Schedule, render_retry_body: Callable[[], str], render_failure_body: Callable[[], str]
) -> None:
    if schedule.first_shortfall_on:
        fail_schedule(schedule, render_failure_body)
        return
    schedule.first_shortfall_on = get_operator_date()
    schedule.due_at = get_current_time() + UNPAID_RUN_RETRY_DELAY
    notify_user(schedule, "schedule_retry", render_retry_body)


def record_decline(schedule: Schedule, transaction: Transaction | None = None) -> None:
    record_run(schedule, RunProblem.DECLINED, transaction)
    fail_schedule(schedule, lambda: gettext("Recurring payment failed: it was declined."))


def fail_schedule(schedule: Schedule, render_body: Callable[[], str]) -> None:
    schedule.status = ScheduleStatus.FAILED
    schedule.due_at = None
    notify_user(schedule, "schedule_failed", render_body)
