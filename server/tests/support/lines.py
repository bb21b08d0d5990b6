from tests.support.users import allow_otp_resend, read_otp


def request_link_otp(user, msisdn):
    allow_otp_resend(user.app)
    response = user.post("/lines/otp", {"msisdn": msisdn})
    assert response.status_code == 200, response.json
    return read_otp(msisdn)


def link_line(user, msisdn, **body):
    otp = request_link_otp(user, msisdn)
    response = user.post("/lines", {"msisdn": msisdn, "otp": otp, **body})
    assert response.status_code == 200, response.json
    return response.json


def list_msisdns(user):
    return [line["msisdn"] for line in user.get("/lines").json["items"]]
