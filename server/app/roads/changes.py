"""What corridors and county pages share: change tokens and the query for tombstones."""

import re

from sqlalchemy import select

from app.roads.models import Mirror, StoredLink, Tombstone

# The document is null if the link is deleted, and its current state if it has only moved.
SELECT_DEPARTED_LINKS = select(Tombstone.link_id, StoredLink.document).outerjoin(
    StoredLink, StoredLink.id == Tombstone.link_id
)


def encode_token(mirror: Mirror, *numbers: int) -> str:
    return ".".join([mirror.id, *map(str, numbers)])


def decode_token(mirror: Mirror, token: str | None, number_count: int) -> list[int] | None:
    """Returns None if `token` is absent, malformed or from another mirror."""
    pattern = re.escape(mirror.id) + r"\.([0-9]{1,18})" * number_count
    match = re.fullmatch(pattern, token or "")
    return [int(group) for group in match.groups()] if match else None


def has_history_since(mirror: Mirror, revision: int, current_revision: int) -> bool:
    """Whether the mirror has issued `revision` and still has every tombstone after it."""
    return min(mirror.expired_revision, current_revision) <= revision <= current_revision


def decode_since(mirror: Mirror, since: str | None, current_revision: int) -> int | None:
    """Returns the revision of the token `since`, or None if it requires a full reload."""
    numbers = decode_token(mirror, since, 1)
    if numbers and has_history_since(mirror, numbers[0], current_revision):
        return numbers[0]
    return None
