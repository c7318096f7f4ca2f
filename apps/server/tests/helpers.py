import json
from contextlib import contextmanager

from websockets.sync.client import connect

from dev.local_deployment import TIMEOUT_SECONDS


@contextmanager
def open_socket(server, access_token):
    with connect(server.socket_url, proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:
        socket.send(json.dumps({"type": "authenticate", "accessToken": access_token}))
        assert receive_message(socket) == {"type": "ready"}
        yield socket


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))
