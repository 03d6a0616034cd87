"""Requests that several test modules make."""

import asyncio

import httpx

from dev.logins import PASSWORD


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def submit_password(client, link, password=PASSWORD):
    return client.post(link, data={"password": password})


def delete_account(client, password=PASSWORD):
    return client.post("/auth/delete-account", json={"password": password})


def get_user(client):
    return client.get("/license").json()["user"]


def request_quote(client, **fields):
    body = {"company": "Contractor AS", "seats": 25, "message": "From May.", **fields}
    return client.post("/quotes", json=body)


def add_seat(client, email, language="en"):
    return client.post("/org/seats", json={"email": email, "language": language})


def get_members(client):
    return {member["email"]: member for member in client.get("/org/seats").json()["members"]}


def remove_seat(client, email):
    return client.delete(f"/org/seats/{get_members(client)[email]['id']}")


def set_admin(client, email, *, is_admin):
    return client.patch(
        f"/org/seats/{get_members(client)[email]['id']}", json={"isAdmin": is_admin}
    )


def add_domain(client, domain):
    return client.post("/org/domains", json={"domain": domain})


def get_error(response):
    return response.status_code, response.json()["code"]


def send_concurrently(app, requests):
    """Sends all `requests` (arguments of httpx's `request`) at once. Returns sorted statuses."""

    async def send_all():
        transport = httpx.ASGITransport(app)
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
            return await asyncio.gather(*(client.request(**request) for request in requests))

    return sorted(response.status_code for response in asyncio.run(send_all()))
