import pytest

from app.settings import load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://rodestein:database-password@localhost/rodestein",
    "PUBLIC_URL": "https://api.example.com",
    "TOKEN_SECRET": "t" * 32,
    "ADDRESS_HASH_SECRET": "a" * 32,
    "SMTP_HOST": "smtp.example.com",
    "MAIL_FROM": "no-reply@example.com",
    "QUOTE_RECIPIENT": "sales@example.com",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_defaults_encrypt_mail_and_use_twelve_bcrypt_rounds():
    settings = load_settings()

    assert (settings.smtp_security, settings.bcrypt_rounds) == ("starttls", 12)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_variable_stops_the_server(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


def test_short_token_secret_stops_the_server_without_being_printed(monkeypatch):
    monkeypatch.setenv("TOKEN_SECRET", "t" * 31)

    with pytest.raises(SystemExit, match=r"TOKEN_SECRET: .* at least 32 characters") as error:
        load_settings()

    assert "t" * 31 not in str(error.value)


@pytest.mark.parametrize("secret", ["database-password", "t" * 32, "a" * 32])
def test_representation_omits_secrets(secret):
    assert secret not in repr(load_settings())
