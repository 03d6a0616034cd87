import socket

import pytest

from dev.databases import prepare_dev_database


def test_unreachable_database_gives_one_sentence_with_the_remedy(monkeypatch):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{closed_socket.getsockname()[1]}"
        monkeypatch.setenv("DATABASE_URL", f"postgresql://developer:secret@{address}/rodestein_dev")

        with pytest.raises(SystemExit) as error:
            prepare_dev_database()

    [line] = str(error.value).splitlines()
    assert line.startswith(f"Cannot use PostgreSQL at postgresql://developer:***@{address}/")
    assert "start it, or set DATABASE_URL" in line


def test_malformed_url_gives_an_example(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "rodestein_dev")

    with pytest.raises(SystemExit, match="must be a PostgreSQL URL such as postgresql://"):
        prepare_dev_database()
