from collections.abc import Sequence

from navo.accounts.authentication import create_user_blueprint, get_account_key
from navo.extensions import limiter
from navo.gateways.billers import ProviderAccount
from navo.providers import service
from navo.providers.models import Provider
from navo.providers.schemas import AccountLookupRequestSchema, ProviderAccountSchema, ProviderSchema

blueprint = create_user_blueprint("providers")


@blueprint.get("/providers")
@blueprint.response(200, ProviderSchema(many=True))
def list_providers() -> Sequence[Provider]:
    return service.list_active_providers()


@blueprint.post("/providers/<slug:provider_id>/lookup")
@limiter.limit("60/minute", key_func=get_account_key)
@blueprint.arguments(AccountLookupRequestSchema, as_kwargs=True)
@blueprint.response(200, ProviderAccountSchema)
def look_up_provider_account(provider_id: str, field_values: dict[str, str]) -> ProviderAccount:
    provider = service.get_provider(provider_id)
    return service.look_up_account(provider, service.normalize_field_values(provider, field_values))


@blueprint.cli.command("sync")
def sync_providers() -> None:
    """Copy the provider catalogue from the aggregator now."""
    service.sync_catalogue()
