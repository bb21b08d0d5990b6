from navo.accounts.authentication import create_user_blueprint, get_current_account
from navo.accounts.models import Account
from navo.profile import service
from navo.profile.schemas import ProfileChangeSchema, ProfileSchema

blueprint = create_user_blueprint("profile")


@blueprint.get("/profile")
@blueprint.response(200, ProfileSchema)
def get_profile() -> Account:
    return get_current_account()


@blueprint.patch("/profile")
@blueprint.arguments(ProfileChangeSchema, as_kwargs=True)
@blueprint.response(200, ProfileSchema)
def update_profile(name: str | None = None, language: str | None = None) -> Account:
    return service.update_profile(get_current_account(), name, language)
