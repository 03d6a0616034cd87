"""Random upstream edits, failures and interrupted downloads never leave a replica different."""

from contextlib import suppress
from datetime import timedelta
from random import Random

import pytest

from app.nvdb.client import NvdbError
from app.nvdb.conversion import convert_segments
from app.roads.tiles import Bounds, Tile
from tests.segments import FINNMARK, TROMS, create_segment

COUNTY_NUMBERS = [TROMS, FINNMARK]
TILE_KEYS = ["6980:1100", "6980:1101", "6980:1102"]
STEP_COUNT = 120


class Replica:
    """The links of one county or tile, kept by the rules of the protocol."""

    def __init__(self, phone):
        self.phone = phone
        self.links = {}
        self.token = None
        self.cursor = None

    def apply_changes(self, body, is_full_reload):
        links = {} if is_full_reload else self.links
        links |= {link["id"]: link for link in body["links"]}
        for link_id in body["deletedIds"]:
            links.pop(link_id, None)
        self.links = self.select_links(links)
        self.token = body["changeToken"] or self.token

    def select_links(self, links):
        return {link_id: link for link_id, link in links.items() if self.contains_link(link)}


class CountyReplica(Replica):
    def __init__(self, phone, county_number):
        super().__init__(phone)
        self.county_number = county_number

    def contains_link(self, link):
        return link["county"] == self.county_number

    def fetch_changes(self):
        page = self.phone.fetch_page(self.county_number, since=self.token, cursor=self.cursor)
        self.apply_changes(page, page["startsFullReload"])
        self.cursor = page["nextCursor"]


class TileReplica(Replica):
    def __init__(self, phone, tile_key):
        super().__init__(phone)
        self.tile_key = tile_key

    def contains_link(self, link):
        return Bounds.from_geometry(link["geometry"]).touches_tile(Tile.from_key(self.tile_key))

    def fetch_changes(self):
        corridor = self.phone.fetch_corridor([self.tile_key], since=self.token)
        self.apply_changes(corridor, not corridor["isDelta"])


def edit_upstream(upstream, random):
    segment_id = f"{random.randint(1, 6)}-{random.randint(1, 3)}-1"
    if segment_id in upstream.segments and random.random() < 0.4:
        upstream.delete_segment(segment_id)
        return
    upstream.put_segment(
        create_segment(
            segment_id,
            tile=random.choice(TILE_KEYS),
            end_tile=random.choice(TILE_KEYS),
            fylke=random.choice(COUNTY_NUMBERS),
            name=random.choice(["Nyveien", "Gamleveien"]),
        )
    )


def fetch_and_compare(replica, mirror):
    replica.fetch_changes()
    if replica.cursor is None:
        assert replica.links == replica.select_links(mirror.get_links())


@pytest.mark.parametrize("seed", range(3))
def test_replicas_equal_the_mirror_and_the_mirror_equals_nvdb(
    mirror, upstream, phone, clock, small_pages, monkeypatch, seed
):
    random = Random(seed)
    monkeypatch.setattr("app.roads.mirror.TOMBSTONE_RETENTION", timedelta(minutes=30))
    upstream.max_page_size = 3
    for _ in range(12):
        edit_upstream(upstream, random)
    mirror.import_segments(
        *(create_segment(f"{n}-1-1", tile=TILE_KEYS[0], fylke=n) for n in COUNTY_NUMBERS)
    )
    mirror.fail_requests(lambda url: random.random() < 0.5)
    counties = [CountyReplica(phone, number) for number in COUNTY_NUMBERS]
    tiles = [TileReplica(phone, key) for key in TILE_KEYS]
    weighted_actions = {
        lambda: edit_upstream(upstream, random): 7,
        lambda: fetch_and_compare(random.choice(counties), mirror): 8,
        lambda: fetch_and_compare(random.choice(tiles), mirror): 3,
        lambda: mirror.import_county(random.choice(COUNTY_NUMBERS), max_page_count=2): 1,
        mirror.sync_changes: 2,
        mirror.run_expiry_job: 1,
    }

    for action in random.choices([*weighted_actions], [*weighted_actions.values()], k=STEP_COUNT):
        clock.advance(minutes=10)
        with suppress(NvdbError):
            action()
    mirror.restore_requests()
    mirror.sync_changes()

    upstream_links = convert_segments(upstream.segments.values()).links
    assert mirror.get_links() == {link.id: link.model_dump(mode="json") for link in upstream_links}
    for replica in counties + tiles:
        fetch_and_compare(replica, mirror)
        while replica.cursor:
            fetch_and_compare(replica, mirror)
