"""The register of fines can lag behind a payment, so this server's transactions override it."""

from navo.database import JsonObject
from navo.fines.service import fetch_unpaid_fines
from navo.payments.destinations.fine import build_exclusion_key
from navo.payments.models import TransactionStatus
from navo.payments.quotes import find_exclusion_statuses


def list_payable_fines(number: str) -> list[JsonObject]:
    fines = {build_exclusion_key(fine.decree_no): fine for fine in fetch_unpaid_fines(number)}
    statuses = find_exclusion_statuses(fines)
    return [
        {**fine.model_dump(), "status": "pending" if key in statuses else "unpaid"}
        for key, fine in fines.items()
        if statuses.get(key) != TransactionStatus.SUCCESS
    ]
