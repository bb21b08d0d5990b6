import re
import uuid
from collections.abc import Sequence

from flask_babel import gettext
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from navo.database import db, release_connection
from navo.errors import ApiError
from navo.fines.models import Vehicle
from navo.gateways.fines import Fine, fetch_fines

MAX_VEHICLE_COUNT = 20
PLATE_PATTERN = re.compile(r"[0-9]{3,4}[A-Z]{2}[0-9]{2}")
LICENCE_PATTERN = re.compile(r"[A-Z]{2}[0-9]{6,7}")
CYRILLIC_HOMOGLYPHS = str.maketrans("АВЕКМНОРСТУХ", "ABEKMHOPCTYX")


def normalize_number(text: str) -> str:
    number = re.sub(r"[\s-]", "", text).upper().translate(CYRILLIC_HOMOGLYPHS)
    if not PLATE_PATTERN.fullmatch(number) and not LICENCE_PATTERN.fullmatch(number):
        message = gettext("Enter a plate like 1234AB01, or a licence number like AA1234567.")
        raise ApiError(422, "vehicle_number_invalid", message)
    return number


def fetch_unpaid_fines(number: str) -> list[Fine]:
    release_connection()
    fines = fetch_fines("plate" if PLATE_PATTERN.fullmatch(number) else "licence", number)
    return [fine for fine in fines if fine.status == "unpaid"]


def list_vehicles(account_id: uuid.UUID) -> Sequence[Vehicle]:
    return db.session.scalars(
        select(Vehicle).filter_by(account_id=account_id).order_by(Vehicle.created_at)
    ).all()


def save_vehicle(account_id: uuid.UUID, number: str) -> None:
    saved_numbers = {vehicle.number for vehicle in list_vehicles(account_id)}
    if len(saved_numbers | {number}) > MAX_VEHICLE_COUNT:
        message = gettext(
            "You can save up to %(count)d numbers. Remove one first.", count=MAX_VEHICLE_COUNT
        )
        raise ApiError(422, "vehicle_limit_reached", message)
    db.session.execute(
        insert(Vehicle).values(account_id=account_id, number=number).on_conflict_do_nothing()
    )
    db.session.commit()


def remove_vehicle(account_id: uuid.UUID, number: str) -> None:
    db.session.execute(delete(Vehicle).filter_by(account_id=account_id, number=number))
    db.session.commit()
