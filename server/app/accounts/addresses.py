"""Normalization of e-mail addresses and their domains."""

import re
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints

from app.hashing import compute_keyed_hash
from app.settings import Settings

MAX_ADDRESS_LENGTH = 254

# Narrower than RFC 5322. With `%`, `!` or `=?…?=`, mail software can deliver to another domain than
# the one after the @, and that recipient would take a seat of the domain's organization.
_LOCAL_PART_PATTERN = re.compile(r"[\w.+'&-]+")


def normalize_address(text: str) -> str:
    """Returns `text` trimmed and in lower case. Raises ValueError if it is not an address."""
    address = validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    if not _LOCAL_PART_PATTERN.fullmatch(address.local_part):
        raise ValueError("Only letters, digits and . _ + ' & - are supported before the @-sign.")
    return address.normalized.lower()


def normalize_domain(text: str) -> str:
    """Accepts `example.com` and `@example.com`. Raises ValueError if `text` is not a domain."""
    return get_domain(normalize_address(f"postmaster@{text.strip().removeprefix('@')}"))


def get_domain(address: str) -> str:
    return address.rpartition("@")[2]


def remove_subaddress(address: str) -> str:
    """Maps `worker+2@example.com` to `worker@example.com`, the mailbox that receives its mail."""
    local_part, _, domain = address.rpartition("@")
    return f"{local_part.partition('+')[0]}@{domain}"


def hash_address(settings: Settings, address: str) -> bytes:
    """Identifies the mailbox of `address` in records that outlive its account."""
    return compute_keyed_hash(settings, remove_subaddress(address))


_CONSTRAINTS = StringConstraints(strip_whitespace=True, max_length=MAX_ADDRESS_LENGTH)
EmailAddress = Annotated[str, _CONSTRAINTS, AfterValidator(normalize_address)]
EmailDomain = Annotated[str, _CONSTRAINTS, AfterValidator(normalize_domain)]
