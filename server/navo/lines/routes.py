from navo.accounts.authentication import create_user_blueprint, get_current_account
from navo.lines.schemas import PackageListSchema
from navo.lines.service import get_line
from navo.lines.snapshots import LineState, load_line_state

blueprint = create_user_blueprint("lines")


@blueprint.get("/lines/<msisdn:msisdn>/packages")
@blueprint.response(200, PackageListSchema)
def list_packages(msisdn: str) -> LineState:
    return load_line_state(get_line(get_current_account().id, msisdn))
