from functools import partial
from queue import Queue

import requests
import socketio

WAIT_TIMEOUT_SECONDS = 30


class Device:
    """One signed-in phone that uses a running server, by HTTP and by socket."""

    def __init__(self, server_url, token):
        self.server_url = server_url
        self.token = token
        self.received_events = Queue()
        self.socket = socketio.Client(reconnection=False, handle_sigint=False)
        self.socket.on("*", self.record_event)
        self.socket.on("disconnect", partial(self.record_event, "disconnect"))
        self.socket.on("connect_error", partial(self.record_event, "connect_error"))

    def record_event(self, event_name, payload):
        self.received_events.put((event_name, payload))

    def connect_socket(self):
        self.socket.connect(
            self.server_url,
            auth={"token": self.token},
            transports=["websocket"],
            wait_timeout=WAIT_TIMEOUT_SECONDS,
        )
        return self

    def wait_for_event(self, expected_name):
        """Return the payload of the next event named `expected_name`."""
        events = iter(partial(self.received_events.get, timeout=WAIT_TIMEOUT_SECONDS), None)
        return next(payload for event_name, payload in events if event_name == expected_name)

    def send_message(self, event_name, message):
        """Return the error code in the server's acknowledgement, or None on success."""
        return self.socket.call(event_name, message, timeout=WAIT_TIMEOUT_SECONDS)["code"]

    def send_request(self, method, path, body=None):
        response = requests.request(
            method,
            self.server_url + path,
            json=body,
            headers={"Authorization": f"Bearer {self.token}"},
            timeout=WAIT_TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        return response.json() if response.content else None
