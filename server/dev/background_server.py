import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

import uvicorn
from starlette.types import ASGIApp


def create_listener() -> socket.socket:
    """Listens on a free loopback port."""
    listener = socket.create_server(("127.0.0.1", 0))
    # asyncio does not set this on such a socket, and a small response then takes 40 ms.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def get_listener_url(listener: socket.socket) -> str:
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


@contextmanager
def serve_in_background(app: ASGIApp) -> Iterator[str]:
    """Serves `app` in a thread and yields its URL."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with create_listener() as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield get_listener_url(listener)
        finally:
            server.should_exit = True
            thread.join()
