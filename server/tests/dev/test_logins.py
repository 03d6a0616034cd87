import pytest

from dev.logins import seed_logins
from tests.api import sign_in


@pytest.mark.parametrize(
    ("email", "expected"),
    [
        ("worker@example.com", ("trial", False)),
        ("expired@example.com", ("expired", False)),
        ("admin@contractor.example.com", ("active", True)),
        ("driver@contractor.example.com", ("active", False)),
    ],
)
def test_seeding_again_restores_each_login(context, client, clock, email, expected):
    seed_logins(context)
    clock.advance(days=400)

    seed_logins(context)

    user = sign_in(client, email, "rodestein-dev").json()["user"]
    assert (user["licenseState"], user["isAdmin"]) == expected
