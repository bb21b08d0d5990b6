from flask import current_app
from marshmallow import fields
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from navo.database import db
from navo.openapi import create_public_blueprint
from navo.schemas import ApiSchema

blueprint = create_public_blueprint("health")


class ReadinessSchema(ApiSchema):
    database = fields.Boolean(required=True)
    redis = fields.Boolean(required=True)


@blueprint.get("/health")
@blueprint.response(204)
def get_health() -> None:
    """Answer while the process runs."""


@blueprint.get("/ready")
@blueprint.response(200, ReadinessSchema)
@blueprint.alt_response(503, schema=ReadinessSchema, success=True)
def get_readiness() -> tuple[dict[str, bool], int]:
    """Answer 503 without PostgreSQL. The API keeps working without Redis."""
    readiness = {"database": is_database_reachable(), "redis": is_redis_reachable()}
    return readiness, 200 if readiness["database"] else 503


def is_database_reachable() -> bool:
    try:
        db.session.execute(select(1))
    except OperationalError:
        return False
    return True


def is_redis_reachable() -> bool:
    try:
        current_app.extensions["redis"].ping()
    except RedisError:
        return False
    return True
