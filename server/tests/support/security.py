from dev.simulator.subscribers import get_subscriber
from navo.market import get_current_time
from tests.support.users import sign_in


def change_sim(msisdn):
    get_subscriber(msisdn).sim_changed_at = get_current_time()


def sign_in_again(user):
    return sign_in(user.app, user.msisdn, id="installation-2")


def sign_in_after_sim_change(user):
    change_sim(user.msisdn)
    return sign_in_again(user)


def get_error_code(response):
    return (
        (response.get_json(silent=True) or {}).get("code") if response.status_code >= 400 else None
    )
