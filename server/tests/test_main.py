from dataclasses import replace
from unittest.mock import Mock

import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, text
from sqlalchemy.orm import Session

from tests.api import get_error, request_quote, send_concurrently

JSON_HEADERS = {"Content-Type": "application/json"}


def test_validation_error_names_the_field(trial_client):
    assert request_quote(trial_client, seats=0).json() == {
        "code": "invalid_request",
        "message": "body.seats: Input should be greater than or equal to 1",
    }


def test_validation_error_does_not_echo_the_password(client):
    response = client.post("/auth/login", json={"password": "secret-password"})

    assert "secret-password" not in response.text


@pytest.mark.parametrize(
    "content", [b"", b"{", b"[]", rb'{"email": "worker@example.com", "password": "\ud800"}']
)
def test_malformed_body_is_an_invalid_request(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_unknown_path_has_the_same_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize(("byte_count", "expected_status"), [(32_768, 422), (32_769, 413)])
def test_body_is_limited_to_32_kibibytes(client, byte_count, expected_status):
    response = client.post("/auth/login", content=b" " * byte_count, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/auth/login", "/auth/set-password"])
def test_oversized_body_error_names_the_limit(client, path):
    assert client.post(path, data={"password": "x" * 40_000}).json() == {
        "code": "invalid_request",
        "message": "The request body exceeds 32768 bytes",
    }


def test_body_without_content_length_is_limited_too(client):
    response = client.post("/auth/login", content=iter([b" " * 32_769]), headers=JSON_HEADERS)

    assert response.status_code == 413


def test_large_response_is_compressed(client):
    assert client.get("/auth/set-password").headers["Content-Encoding"] == "gzip"


def test_failed_commit_is_reported_to_the_client(app, trial_client, monkeypatch):
    client = TestClient(app, headers=trial_client.headers, raise_server_exceptions=False)
    monkeypatch.setattr(Session, "commit", Mock(side_effect=RuntimeError))

    assert get_error(client.get("/license")) == (500, "internal_error")


def test_burst_larger_than_the_thread_and_connection_pools_completes(app, admin_client):
    request = {"method": "GET", "url": "/org/seats", "headers": dict(admin_client.headers)}

    assert send_concurrently(app, [request] * 80) == [200] * 80


def test_burst_of_corridor_requests_waits_for_the_read_connections(app, trial_client):
    url = "/roads/corridor?bbox=10.40,59.81,10.41,59.82"
    request = {"method": "GET", "url": url, "headers": dict(trial_client.headers)}

    assert send_concurrently(app, [request] * 80) == [200] * 80


def test_health_reports_a_reachable_database(client):
    assert client.get("/health").json()["status"] == "ok"


def disconnect_database(app):
    connect = Mock(side_effect=psycopg.OperationalError("Connection refused"))
    engine = create_engine("postgresql+psycopg://", creator=connect)
    app.state.context = replace(app.state.context, engine=engine)


@pytest.mark.parametrize("path", ["/health", "/license"])
def test_unreachable_database_gives_503(app, trial_client, path):
    disconnect_database(app)

    assert get_error(trial_client.get(path)) == (503, "database_unavailable")


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_password_link_gives_a_page_when_the_database_is_unreachable(app, client, method):
    disconnect_database(app)

    response = client.request(method, "/auth/set-password?token=token&language=nb")

    assert response.status_code == 503
    assert "<h1>Noe gikk galt hos oss</h1>" in response.text


def test_request_succeeds_after_the_database_closed_its_connections(app, client, session):
    send_concurrently(app, [{"method": "GET", "url": "/health"}] * 3)
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )

    assert client.get("/health").status_code == 200
