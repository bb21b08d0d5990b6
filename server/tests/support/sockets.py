import socketio

from tests.support.concurrency import wait_until


class SocketClient:
    """A Socket.IO client that records every event that it receives."""

    def __init__(self, url, access_token):
        self.events = []
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda event, payload: self.events.append((event, payload)))
        self.client.connect(
            url, auth={"token": access_token}, transports=["websocket"], wait_timeout=10
        )

    def call(self, event, payload=None):
        """Emit and return the acknowledgement: `{data}` or `{error}`."""
        return self.client.call(event, payload, timeout=10)

    def list_payloads(self, event):
        return [payload for name, payload in self.events if name == event]

    def wait_for_event(self, event, **expected_fields):
        def list_matches():
            payloads = self.list_payloads(event)
            return [payload for payload in payloads if expected_fields.items() <= payload.items()]

        return wait_until(list_matches)[0]

    def wait_for_disconnect(self):
        return wait_until(lambda: not self.client.connected)

    def close(self):
        self.client.disconnect()
