import pytest

from app.accounts.addresses import normalize_address, normalize_domain


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Worker@Example.COM\n", "worker@example.com"),
        ("road.crew+night@example.com", "road.crew+night@example.com"),
        ("o'worker@example.com", "o'worker@example.com"),
        ("worker@BRØYTING.example.com", "worker@brøyting.example.com"),
        ("worker@xn--bryting-r1a.example.com", "worker@brøyting.example.com"),
    ],
)
def test_address_is_normalized(text, expected):
    assert normalize_address(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "",
        "worker",
        "worker@example",
        "road worker@example.com",
        "worker@example.com, other@example.com",
        "worker@example.com\r\nBcc: other@example.com",
        "sjåfør@example.com",
    ],
)
def test_malformed_address_is_rejected(text):
    with pytest.raises(ValueError, match="@-sign"):
        normalize_address(text)


@pytest.mark.parametrize(
    "local_part",
    ["worker%other.example.com", "other.example.com!worker", "=?utf-8?q?a=40example.org=2c?=b"],
)
def test_local_part_that_can_redirect_mail_is_rejected(local_part):
    with pytest.raises(ValueError, match="Only letters, digits"):
        normalize_address(f"{local_part}@example.com")


@pytest.mark.parametrize("text", ["example.com", " Example.COM ", "@example.com"])
def test_domain_is_normalized(text):
    assert normalize_domain(text) == "example.com"
