"""The demo account's saved and recurring payments."""

from datetime import timedelta
from decimal import Decimal

from dev.seeds.history import DAD_PHONE, ELECTRICITY, INTERNET, WATER
from navo.accounts.models import Account
from navo.market import get_operator_date
from navo.schedules.models import Frequency, ScheduleMode
from navo.schedules.service import ScheduleTerms, create_schedule, pause_schedule
from navo.schedules.templates import save_template

# Name, destination, mode, amount, and days until the next run.
SCHEDULE_ROWS = [
    ("Electricity · Home", ELECTRICITY, ScheduleMode.FULL_BILL, Decimal(300), 5),
    ("Home internet", INTERNET, ScheduleMode.FIXED, Decimal(150), 10),
    ("Dad's phone", DAD_PHONE, ScheduleMode.FIXED, Decimal(20), 14),
    ("Water", WATER, ScheduleMode.FIXED, Decimal(25), 20),
]


def seed_schedules(account: Account) -> None:
    for name, destination, mode, amount, day_count in SCHEDULE_ROWS:
        template_amount = amount if mode == ScheduleMode.FIXED else None
        template = save_template(account.id, name, destination, template_amount)
        next_run = get_operator_date() + timedelta(days=day_count)
        schedule = create_schedule(
            template, ScheduleTerms(Frequency.MONTHLY, next_run, mode, amount)
        )
    pause_schedule(account.id, schedule.id)
