from navo.accounts.models import Session
from navo.accounts.sessions import revoke_sessions
from navo.database import JsonObject
from navo.errors import NotFoundError
from navo.lines.service import find_primary_line
from navo.operator.authentication import create_operator_blueprint
from navo.security.schemas import SessionRevocationRequestSchema, SessionRevocationSchema

blueprint = create_operator_blueprint("security")


@blueprint.post("/session-revocations")
@blueprint.arguments(SessionRevocationRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionRevocationSchema)
def revoke_account_sessions(msisdn: str) -> JsonObject:
    """Sign out every device of the account whose primary line is `msisdn`."""
    line = find_primary_line(msisdn)
    if line is None:
        raise NotFoundError
    revoke_sessions(Session.account_id == line.account_id)
    return {"account_id": line.account_id}
