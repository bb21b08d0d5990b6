"""One resource of each kind that a path can name."""

import io

from PIL import Image

from tests.support.cards import add_card
from tests.support.chat import list_waiting_threads, send_message
from tests.support.lines import link_line
from tests.support.schedules import create_schedule
from tests.support.users import create_quote, make_payment, sign_in

PLATE = "1234AB01"


def upload_photo(user):
    content = io.BytesIO()
    Image.new("RGB", (8, 8)).save(content, "JPEG")
    data = {"file": (io.BytesIO(content.getvalue()), "photo.jpg")}
    return user.post("/chat/upload", data=data, query_string={"msisdn": user.msisdn}).json


def create_resources(user, connect_socket):
    """Create them for `user`, whose wallet has money, and return each path parameter's value."""
    link_line(sign_in(user.app, "+992935550404"), user.msisdn)
    send_message(connect_socket(user.access_token), user, "Hello")
    user.post("/vehicles", {"number": PLATE})
    schedule = create_schedule(user)
    second_session = sign_in(user.app, user.msisdn, id="installation-2")
    return {
        "card_id": add_card(user)["id"],
        "device_id": second_session.get("/devices").json["items"][0]["id"],
        "grant_id": user.get("/line-grants").json["items"][0]["id"],
        "msisdn": user.msisdn,
        "number": PLATE,
        "photo_id": upload_photo(user)["url"].rpartition("/")[2],
        "provider_id": "electricity",
        "quote_id": create_quote(user, "10")["id"],
        "schedule_id": schedule["id"],
        "template_id": schedule["templateId"],
        "thread_id": list_waiting_threads(user.app)[0]["id"],
        "transaction_id": make_payment(user, "10")["id"],
    }
