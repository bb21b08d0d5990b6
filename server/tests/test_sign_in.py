from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.simulator.faults import set_fault
from dev.simulator.sms import list_sms
from dev.simulator.subscribers import reassign_number
from navo.database import db
from navo.otp.models import OtpChallenge
from tests.support.concurrency import run_concurrently
from tests.support.users import DEVICE, create_wrong_otp, read_otp, sign_in

MSISDN = "+992935550101"


def request_otp(client, msisdn=MSISDN, **options):
    return client.post("/auth/otp", json={"msisdn": msisdn}, **options)


def verify_otp(client, otp):
    return client.post("/auth/verify", json={"msisdn": MSISDN, "otp": otp, "device": DEVICE})


def submit_wrong_otps(client, count):
    return [verify_otp(client, create_wrong_otp(MSISDN)) for _ in range(count)]


def test_second_sign_in_opens_the_same_account(app):
    first_user = sign_in(app, MSISDN)

    assert sign_in(app, MSISDN, id="installation-2").account_id == first_user.account_id


def test_otp_with_a_space_is_accepted(client):
    request_otp(client)
    otp = read_otp(MSISDN)

    assert verify_otp(client, f"{otp[:3]} {otp[3:]}").status_code == 200


def test_otp_is_single_use(client):
    request_otp(client)
    verify_otp(client, read_otp(MSISDN))

    assert verify_otp(client, read_otp(MSISDN)).json["code"] == "otp_expired"


def test_otp_is_not_stored_in_plain_text(app, client):
    request_otp(client)

    with app.app_context():
        code_hash = db.session.scalar(select(OtpChallenge.code_hash))
    assert len(code_hash) == 64


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(290, 200), (301, 422)])
def test_otp_is_valid_for_five_minutes(client, clock, elapsed_seconds, expected_status):
    request_otp(client)
    clock.shift(timedelta(seconds=elapsed_seconds))

    assert verify_otp(client, read_otp(MSISDN)).status_code == expected_status


def test_wrong_otp_reports_attempts_left(client):
    request_otp(client)

    [response] = submit_wrong_otps(client, 1)

    assert response.status_code == 422
    assert response.json["message"] == "That code didn't match. 4 attempts left."


def test_fifth_wrong_otp_answers_with_the_lock(client):
    request_otp(client)

    responses = submit_wrong_otps(client, 5)

    assert [response.status_code for response in responses] == [422, 422, 422, 422, 429]
    assert responses[-1].json["message"] == "Too many wrong attempts. Try again in 15 minutes."


def test_lock_refuses_the_correct_otp(client):
    request_otp(client)
    submit_wrong_otps(client, 5)

    assert verify_otp(client, read_otp(MSISDN)).json["code"] == "otp_locked"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
def test_lock_lasts_fifteen_minutes(client, clock, elapsed_minutes, expected_status):
    request_otp(client)
    submit_wrong_otps(client, 5)
    clock.shift(timedelta(minutes=elapsed_minutes))

    assert request_otp(client).status_code == expected_status


def test_new_otp_keeps_the_attempt_count(client, clock):
    request_otp(client)
    submit_wrong_otps(client, 4)
    clock.shift(timedelta(seconds=61))
    request_otp(client)

    assert submit_wrong_otps(client, 1)[0].json["code"] == "otp_locked"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(55, 429), (61, 200)])
def test_otp_is_sent_once_per_minute(client, clock, elapsed_seconds, expected_status):
    request_otp(client)
    clock.shift(timedelta(seconds=elapsed_seconds))

    assert request_otp(client).status_code == expected_status


def test_concurrent_otp_requests_send_one_sms(app):
    run_concurrently(lambda _: request_otp(app.test_client()), range(20))

    assert len(list_sms(MSISDN)) == 1


def test_concurrent_wrong_otps_get_five_attempts(app, client):
    request_otp(client)
    otp = create_wrong_otp(MSISDN)

    responses = run_concurrently(lambda _: verify_otp(app.test_client(), otp), range(30))

    codes = Counter(response.json["code"] for response in responses)
    assert codes == {"otp_invalid": 4, "otp_locked": 26}


def test_sms_outage_allows_an_immediate_resend(client):
    set_fault("sms", "server_error")
    assert request_otp(client).json["code"] == "sms_unavailable"
    set_fault("sms", "none")

    assert request_otp(client).status_code == 200


def test_billing_outage_refuses_sign_in_and_keeps_the_otp(client):
    request_otp(client)
    set_fault("billing", "server_error")
    assert verify_otp(client, read_otp(MSISDN)).status_code == 503
    set_fault("billing", "none")

    assert verify_otp(client, read_otp(MSISDN)).status_code == 200


def test_number_outside_the_network_gets_no_sms(client):
    response = request_otp(client, "+992372214455")

    assert response.json["code"] == "not_subscriber"
    assert list_sms(None) == []


def test_sms_uses_the_request_language(client):
    request_otp(client, headers={"Accept-Language": "tg"})

    assert "рамзи" in list_sms(MSISDN)[0]["text"]


def test_new_holder_of_a_number_gets_a_new_account(app, user):
    reassign_number(user.msisdn)

    assert sign_in(app, user.msisdn).account_id != user.account_id
    assert user.get("/home").status_code == 401


def test_successful_sign_in_resets_the_attempt_count(client, clock):
    request_otp(client)
    submit_wrong_otps(client, 4)
    verify_otp(client, read_otp(MSISDN))
    clock.shift(timedelta(seconds=61))
    request_otp(client)

    assert submit_wrong_otps(client, 1)[0].json["details"] == {"attemptsLeft": 4}
