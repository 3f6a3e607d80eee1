from contextlib import contextmanager


@contextmanager
def open_socket(user):
    """Yield the user's event socket once it is ready."""
    with user.client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": user.access_token})
        assert socket.receive_json()["type"] == "ready"
        yield socket
