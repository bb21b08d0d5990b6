"""The simulator, with the two reads that the run needs from another process."""

from dev.simulator.app import create_simulator
from dev.simulator.money import MoneyState
from dev.simulator.state import get_state
from tests.support.users import read_otp

app = create_simulator()


@app.get("/latest-otp/<msisdn>")
def get_latest_otp(msisdn):
    return {"otp": read_otp(msisdn)}


@app.get("/applied-references")
def list_applied_references():
    outcomes = get_state(MoneyState).refusal_codes_by_reference
    return [reference for reference, refusal_code in outcomes.items() if refusal_code is None]
