"""Network sockets to production API processes."""

import json

from websockets.sync.client import connect

from tests.factories.sockets import REPLY_TYPES

RECEIVE_TIMEOUT_SECONDS = 30


def connect_socket(process, coach):
    process.wait_for_startup()
    subprotocols = ["bearer", coach.token]
    return connect(process.socket_url, subprotocols=subprotocols, proxy=None, close_timeout=1)


def receive_frame(connection, *frame_types):
    """Return the next frame on `connection` whose type is one of `frame_types`."""
    while True:
        frame = json.loads(connection.recv(RECEIVE_TIMEOUT_SECONDS))
        if frame["type"] in frame_types:
            return frame


def request_reply(connection, frame):
    connection.send(json.dumps(frame))
    return receive_frame(connection, *REPLY_TYPES)
