from navo.database import JsonObject, LocalizedText
from navo.operator.authentication import create_operator_blueprint
from navo.points import service
from navo.points.schemas import PointsCreditResultSchema, PointsCreditSchema

blueprint = create_operator_blueprint("points")


@blueprint.post("/points")
@blueprint.arguments(PointsCreditSchema, as_kwargs=True)
@blueprint.response(200, PointsCreditResultSchema)
def credit_points(
    event_id: str, subscriber_id: str, points: int, reason: LocalizedText
) -> JsonObject:
    """Credit points to a subscriber, once per `eventId`."""
    is_credited = service.credit_points(event_id, subscriber_id, points, reason)
    return {"balance": service.get_points_balance(subscriber_id), "is_duplicate": not is_credited}
