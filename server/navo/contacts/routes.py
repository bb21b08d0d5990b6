from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.contacts.schemas import ContactHashesSchema, DiscoverabilitySchema
from navo.contacts.service import is_account_discoverable, match_hashes, set_discoverability
from navo.database import JsonObject
from navo.extensions import limiter

# A number's hash can be reversed by enumeration, so this bounds what one account can learn.
MAX_DAILY_HASH_COUNT = 50_000

blueprint = create_user_blueprint("contacts")


@blueprint.post("/contacts/match")
@blueprint.arguments(ContactHashesSchema, as_kwargs=True)
@blueprint.response(200, ContactHashesSchema)
def match_contacts(hashes: list[str]) -> JsonObject:
    """Return the hashes that belong to Navo users."""
    limit = f"{MAX_DAILY_HASH_COUNT}/day"
    with limiter.limit(limit, key_func=get_account_key, cost=max(len(hashes), 1)):
        return {"hashes": match_hashes(get_current_account().id, hashes)}


@blueprint.get("/contacts/discoverability")
@blueprint.response(200, DiscoverabilitySchema)
def get_discoverability() -> JsonObject:
    return {"is_discoverable": is_account_discoverable(get_current_account().id)}


@blueprint.put("/contacts/discoverability")
@blueprint.arguments(DiscoverabilitySchema, as_kwargs=True)
@blueprint.response(200, DiscoverabilitySchema)
def update_discoverability(is_discoverable: bool) -> JsonObject:
    set_discoverability(get_current_account().id, is_discoverable)
    return {"is_discoverable": is_discoverable}
