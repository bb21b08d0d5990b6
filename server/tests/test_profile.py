import re
import socket

import pytest

from dev.simulator.faults import set_fault
from dev.simulator.mail import list_mail, start_smtp_server
from dev.simulator.push import list_push_messages
from navo.notifications.tasks import send_notifications
from tests.support.notifications import list_notification_types, register_push_token
from tests.support.users import build_provider_destination, make_payment, sign_in

EMAIL = "farid@example.com"


@pytest.fixture(scope="module", autouse=True)
def smtp_server(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.mail_port = listener.getsockname()[1]
    server = start_smtp_server(settings.billing_url.removesuffix("/billing"), settings.mail_port)
    yield
    server.stop()


@pytest.fixture
def second_device(app, user):
    return sign_in(app, user.msisdn, id="installation-2", name="iPhone 13")


def request_email_otp(user, email=EMAIL):
    assert user.post("/profile/email/otp", {"email": email}).status_code == 200
    return re.search(r"\d{6}", list_mail(EMAIL)[0]["text"]).group()


def confirm_email(user, email=EMAIL):
    body = {"email": email, "otp": request_email_otp(user, email)}
    return user.send("PUT", "/profile/email", json=body)


def request_receipt(user, transaction, **options):
    return user.post(f"/payments/{transaction['id']}/receipt-email", **options)


def get_other_device_id(user):
    return user.get("/devices").json["items"][1]["id"]


@pytest.mark.parametrize(
    ("name", "expected_name"), [("  Фарид \n Раҳимов ", "Фарид Раҳимов"), (" ", None)]
)
def test_name_is_normalized(user, name, expected_name):
    user.send("PATCH", "/profile", json={"name": name})

    assert user.get("/profile").json["name"] == expected_name


@pytest.mark.parametrize("body", [{"name": "a" * 61}, {"language": "de"}])
def test_invalid_profile_change_is_refused(user, body):
    assert user.send("PATCH", "/profile", json=body).status_code == 422


@pytest.mark.parametrize("email", [EMAIL, " Farid@Example.COM "])
def test_email_is_stored_after_its_code(user, email):
    assert confirm_email(user, email).json["email"] == EMAIL


def test_email_is_not_stored_before_its_code(user):
    request_email_otp(user)

    assert user.get("/profile").json["email"] is None


def test_code_confirms_only_the_address_that_received_it(user):
    body = {"email": "other@example.com", "otp": request_email_otp(user)}

    assert user.send("PUT", "/profile/email", json=body).status_code == 422


@pytest.mark.parametrize("email", ["farid", "a@b", "a@example.com\nBcc: b@example.com", "я@я.рф"])
def test_invalid_email_is_refused(user, email):
    assert user.post("/profile/email/otp", {"email": email}).json["code"] == "email_invalid"


def test_mail_outage_is_named(user):
    set_fault("mail", "server_error")

    assert user.post("/profile/email/otp", {"email": EMAIL}).json["code"] == "mail_unavailable"


def test_receipt_is_mailed_in_the_language_of_the_user(funded_user):
    confirm_email(funded_user)
    transaction = make_payment(funded_user, "40")

    request_receipt(funded_user, transaction, headers={"Accept-Language": "ru"})

    mail = list_mail(EMAIL)[0]
    assert transaction["receiptNo"] in mail["subject"]
    assert "Итого: 41,00 TJS" in mail["text"]


def test_receipt_is_not_mailed_to_a_removed_address(funded_user):
    confirm_email(funded_user)
    funded_user.send("DELETE", "/profile/email")

    assert (
        request_receipt(funded_user, make_payment(funded_user, "40")).json["code"]
        == "email_missing"
    )


def test_failed_payment_has_no_receipt(funded_user):
    transaction = make_payment(
        funded_user, "40", destination=build_provider_destination("10429999")
    )

    assert request_receipt(funded_user, transaction).json["code"] == "receipt_unavailable"


def test_receipt_of_another_account_is_not_found(funded_user, other_user):
    confirm_email(other_user)

    assert request_receipt(other_user, make_payment(funded_user, "40")).status_code == 404


def test_devices_list_the_current_one_first(user, second_device, other_user):
    devices = user.get("/devices").json["items"]

    assert [(device["name"], device["isCurrent"]) for device in devices] == [
        ("Galaxy A15", True),
        ("iPhone 13", False),
    ]


def test_signing_out_a_device_ends_its_requests_and_socket(connect_socket, user, second_device):
    device_socket = connect_socket(second_device.access_token)

    user.send("DELETE", f"/devices/{get_other_device_id(user)}")

    assert second_device.get("/home").status_code == 401
    assert device_socket.wait_for_disconnect()


def test_device_of_another_account_cannot_be_signed_out(user, second_device, other_user):
    assert other_user.send("DELETE", f"/devices/{get_other_device_id(user)}").status_code == 404


def test_signing_out_other_devices_keeps_this_one(user, second_device, other_user):
    user.post("/devices/sign-out-others")

    statuses = [client.get("/home").status_code for client in (user, second_device, other_user)]
    assert statuses == [200, 401, 200]


def test_new_device_alert_is_pushed_to_the_other_devices_only(user, second_device):
    first_token, second_token = register_push_token(user), register_push_token(second_device)

    send_notifications.delay()

    assert "iPhone 13" in list_push_messages(first_token)[0]["body"]
    assert list_push_messages(second_token) == []


def test_new_device_cannot_see_or_dismiss_its_own_alert(user, second_device):
    second_device.post("/notifications/read", {})

    assert list_notification_types(second_device) == []
    assert user.get("/home").json["unreadNotificationCount"] == 1


def test_repeated_installation_id_still_raises_the_alert(app, user):
    sign_in(app, user.msisdn)

    assert list_notification_types(user) == ["new_device"]
