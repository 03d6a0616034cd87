import logging
import socket
from threading import Thread

import httpx
import pytest
import uvicorn
from sqlalchemy import text
from sqlalchemy.exc import DataError


@pytest.fixture
def server_url(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.mark.parametrize(
    ("path", "query"),
    [("/roads/corridor", "bbox=10.5,59.8,10.6,59.9"), ("/auth/set-password", "token=secret")],
)
def test_access_log_omits_the_query_string(server_url, caplog, path, query):
    caplog.set_level(logging.INFO, "uvicorn.access")

    httpx.get(f"{server_url}{path}?{query}", trust_env=False)

    assert f'"GET {path} HTTP/1.1"' in caplog.text
    assert query not in caplog.text


def test_database_errors_omit_statement_parameters(session):
    with pytest.raises(DataError) as error:
        session.execute(text("SELECT :latitude / 0"), {"latitude": 59.8935})

    assert "59.8935" not in str(error.value)
