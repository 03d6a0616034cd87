import pytest

from app.organizations import domains
from app.organizations.public_domains import is_public_domain
from tests.api import add_domain, get_error


@pytest.mark.parametrize("text", ["contractor.example.com", " @Contractor.Example.com "])
def test_administrator_adds_the_domain_of_the_own_address(admin_client, text):
    assert add_domain(admin_client, text).json()["domains"] == ["contractor.example.com"]


def test_adding_a_domain_twice_keeps_one(admin_client):
    add_domain(admin_client, "contractor.example.com")

    response = add_domain(admin_client, "contractor.example.com")

    assert response.json()["domains"] == ["contractor.example.com"]


@pytest.mark.parametrize(
    ("domain", "expected_code"),
    [
        ("other.example.com", "domain_not_own"),
        ("example.com", "domain_not_own"),
        ("gmail.com", "public_domain"),
        ("contractor", "invalid_domain"),
        ("https://contractor.example.com", "invalid_domain"),
    ],
)
def test_administrator_cannot_add_any_other_domain(admin_client, domain, expected_code):
    assert get_error(add_domain(admin_client, domain)) == (422, expected_code)


def test_own_domain_is_rejected_if_it_is_a_public_provider(create_client, organization):
    client = create_client("admin@mailinator.com", organization=organization, is_admin=True)

    assert get_error(add_domain(client, "mailinator.com")) == (422, "public_domain")


def test_domain_belongs_to_one_organization(other_admin_client, organization, session):
    domains.add_domain(session, organization, "other.example.com")
    session.commit()

    assert get_error(add_domain(other_admin_client, "other.example.com")) == (422, "domain_taken")


def test_administrator_removes_a_domain(admin_client):
    add_domain(admin_client, "contractor.example.com")

    assert admin_client.delete("/org/domains/contractor.example.com").json()["domains"] == []


@pytest.mark.parametrize(
    ("domain", "expected"),
    [
        ("online.no", True),
        ("icloud.com", True),
        ("hotmail.no", True),
        ("yahoo.co.uk", True),
        ("live.example.com", False),
        ("vegvesen.no", False),
    ],
)
def test_recognizes_public_mail_providers(domain, expected):
    assert is_public_domain(domain) is expected
