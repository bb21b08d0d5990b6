import uuid


def register_push_token(user, token=None):
    token = token or uuid.uuid4().hex
    assert user.send("PUT", "/push-token", json={"token": token}).status_code == 204
    return token


def list_notification_types(user):
    return [item["type"] for item in user.get("/notifications").json["items"]]
