from collections.abc import Sequence

from navo.accounts.authentication import create_user_blueprint, get_current_account
from navo.fines import service
from navo.fines.models import Vehicle
from navo.fines.schemas import VehicleSchema

blueprint = create_user_blueprint("fines")


@blueprint.get("/vehicles")
@blueprint.response(200, VehicleSchema(many=True))
def list_vehicles() -> Sequence[Vehicle]:
    return service.list_vehicles(get_current_account().id)


@blueprint.post("/vehicles")
@blueprint.arguments(VehicleSchema, as_kwargs=True)
@blueprint.response(204)
def save_vehicle(number: str) -> None:
    service.save_vehicle(get_current_account().id, service.normalize_number(number))


@blueprint.delete("/vehicles/<slug:number>")
@blueprint.response(204)
def remove_vehicle(number: str) -> None:
    service.remove_vehicle(get_current_account().id, number)
