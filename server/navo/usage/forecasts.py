"""When a line's packages run out, at the pace of the last 72 hours."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from navo.gateways.billing import Package, UsageRecord
from navo.lines.models import Line
from navo.lines.snapshots import load_line_state
from navo.market import get_current_time
from navo.usage.service import USAGE_WINDOW, fetch_usage

DAY = timedelta(days=1)
KILOBYTES_PER_MEGABYTE = 1024


@dataclass(frozen=True)
class PackageForecast:
    type: str
    daily_usage: float
    runs_out_at: datetime | None


def calculate_daily_usage(records: list[UsageRecord]) -> dict[str, float]:
    """Average use per package type, in its unit. A started minute counts as a whole one."""
    totals = {"data": 0.0, "voice": 0.0, "sms": 0.0}
    for record in records:
        if record.type == "data":
            totals["data"] += record.volume / KILOBYTES_PER_MEGABYTE
        elif record.direction == "out" and record.type == "call":
            totals["voice"] += math.ceil(record.volume / 60)
        elif record.direction == "out":
            totals["sms"] += record.volume
    return {package_type: total / (USAGE_WINDOW / DAY) for package_type, total in totals.items()}


def calculate_depletion_time(packages: list[Package], daily_usage: float) -> datetime | None:
    """Spend the packages in order of expiry; None if the last one expires before it is spent."""
    time, is_spent = get_current_time(), False
    for package in sorted(packages, key=lambda item: item.expires_at):
        days_to_expiry = max((package.expires_at - time) / DAY, 0)
        days_to_spend = math.inf if package.remaining is None else package.remaining / daily_usage
        is_spent = days_to_spend < days_to_expiry
        time += DAY * min(days_to_spend, days_to_expiry)
    return time if is_spent else None


def forecast_packages(line: Line) -> list[PackageForecast]:
    """One forecast for each package type that is in use and has a limited amount left."""
    usage_by_type = calculate_daily_usage(fetch_usage(line).records)
    all_packages = load_line_state(line).subscriber.packages
    forecasts = []
    for package_type, daily_usage in usage_by_type.items():
        packages = [package for package in all_packages if package.type == package_type]
        if daily_usage and any(package.remaining for package in packages):
            runs_out_at = calculate_depletion_time(packages, daily_usage)
            forecasts.append(PackageForecast(package_type, daily_usage, runs_out_at))
    return forecasts
