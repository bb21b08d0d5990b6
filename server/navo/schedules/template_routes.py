import uuid
from collections.abc import Sequence
from decimal import Decimal

from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.database import JsonObject
from navo.extensions import limiter
from navo.schedules import templates
from navo.schedules.models import Template
from navo.schedules.schemas import TemplateRequestSchema, TemplateSchema

blueprint = create_user_blueprint("templates")
# Saving looks the destination up, so it must not be a way around the limit on lookups.
limit_saves = limiter.shared_limit("30/minute", scope="templates", key_func=get_account_key)


@blueprint.get("/templates")
@blueprint.response(200, TemplateSchema(many=True))
def list_templates() -> Sequence[Template]:
    return templates.list_templates(get_current_account().id)


@blueprint.post("/templates")
@limit_saves
@blueprint.arguments(TemplateRequestSchema, as_kwargs=True)
@blueprint.response(200, TemplateSchema)
def save_template(name: str, destination: JsonObject, amount: Decimal | None) -> Template:
    """Create a template, or update the one that has this destination."""
    return templates.save_template(get_current_account().id, name, destination, amount)


@blueprint.put("/templates/<uuid:template_id>")
@limit_saves
@blueprint.arguments(TemplateRequestSchema, as_kwargs=True)
@blueprint.response(200, TemplateSchema)
def update_template(
    template_id: uuid.UUID, name: str, destination: JsonObject, amount: Decimal | None
) -> Template:
    template = templates.get_template(get_current_account().id, template_id)
    return templates.update_template(template, name, destination, amount)


@blueprint.delete("/templates/<uuid:template_id>")
@blueprint.response(204)
def delete_template(template_id: uuid.UUID) -> None:
    templates.delete_template(templates.get_template(get_current_account().id, template_id))
