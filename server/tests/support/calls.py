import uuid


def dial_user(socket, callee):
    """Return the acknowledgement of a new call to `callee`."""
    return socket.call("call:start", {"callId": str(uuid.uuid4()), "msisdn": callee.msisdn})


def start_call(socket, callee):
    return dial_user(socket, callee)["data"]["call"]


def accept_call(socket, call):
    return socket.call("call:accept", {"callId": call["id"]})


def end_call(socket, call, reason="completed"):
    return socket.call("call:end", {"callId": call["id"], "reason": reason})


def send_offer(socket, call):
    signal = {"callId": call["id"], "type": "offer", "revision": 1, "data": '{"sdp":"v=0"}'}
    return socket.call("call:signal", signal)


def wait_for_end_reason(socket, call):
    return socket.wait_for_event("call:updated", id=call["id"], status="ended")["endReason"]


def list_logs(user, call_type="internet"):
    return [log for log in user.get("/calls").json["items"] if log["type"] == call_type]


def list_directions(user):
    return [log["direction"] for log in list_logs(user)]
