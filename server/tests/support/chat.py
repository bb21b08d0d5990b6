import uuid

from tests.support.users import send_operator_request


def send_message(socket, user, text, **fields):
    payload = {"msisdn": user.msisdn, "clientId": uuid.uuid4().hex, "text": text, **fields}
    return socket.call("message:send", payload)


def list_texts(socket, user, **query):
    history = socket.call("thread:history", {"msisdn": user.msisdn, **query})["data"]
    return [message["text"] for message in history["messages"]]


def list_waiting_threads(app):
    return send_operator_request(app, "GET", "/operator/chat/threads").json


def post_reply(app, thread_id, text):
    body = {"clientId": uuid.uuid4().hex, "text": text}
    return send_operator_request(app, "POST", f"/operator/chat/threads/{thread_id}/messages", body)
