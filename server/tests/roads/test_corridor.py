import pytest

from app.roads.schemas import Corridor
from tests.roads.phone import get_link_ids
from tests.segments import BORDER_TILE, EAST_TILE, HOME_TILE, TROMS, create_segment, create_segments

STOCKHOLM_TILE = "5932:903"


def get_tile_keys(corridor):
    return [tile["key"] for tile in corridor["tiles"]]


def test_a_bbox_returns_the_whole_tile_that_it_touches(mirror, phone):
    mirror.import_segments(create_segment(), create_segment("2-1-1", tile=EAST_TILE))

    corridor = phone.fetch_body("/roads/corridor", bbox="27.001,70.001,27.002,70.002")

    assert corridor["tiles"] == [{"key": "7000:1350", "county": 56, "isComplete": True}]
    assert get_link_ids(corridor) == ["1-1-1"]


def test_the_body_matches_the_declared_schema(mirror, phone):
    mirror.import_segments(create_segment(name='Čáhppes "geaidnu" \\ \0'))

    corridor = phone.fetch_corridor()

    assert Corridor.model_validate(corridor).model_dump(mode="json") == corridor


def test_lists_the_tiles_of_a_bbox_from_its_center(phone):
    corridor = phone.fetch_body("/roads/corridor", bbox="27.01,70.005,27.05,70.005")

    assert get_tile_keys(corridor) == ["7000:1351", "7000:1350", "7000:1352"]


def test_a_tile_list_skips_the_other_tiles_of_the_bbox(mirror, phone):
    mirror.import_segments(create_segment(), create_segment("2-1-1", tile=EAST_TILE))

    assert get_link_ids(phone.fetch_corridor([HOME_TILE, "7000:1352"])) == ["1-1-1"]


def test_a_link_belongs_to_every_tile_of_its_bounding_box(mirror, phone):
    mirror.import_segments(create_segment(tile="7000:1350", end_tile="7002:1352"))

    assert get_link_ids(phone.fetch_corridor(["7002:1350"])) == ["1-1-1"]


def test_a_link_in_two_tiles_is_sent_once(mirror, phone):
    mirror.import_segments(create_segment(end_tile=EAST_TILE))

    assert get_link_ids(phone.fetch_corridor([HOME_TILE, EAST_TILE])) == ["1-1-1"]


@pytest.mark.parametrize(
    ("target_count", "expected_tile_count", "expected_link_count"),
    [(2, 1, 3), (3, 1, 3), (5, 3, 4)],
)
def test_ends_with_the_tile_that_reaches_the_target_link_count(
    mirror, phone, monkeypatch, target_count, expected_tile_count, expected_link_count
):
    monkeypatch.setattr("app.roads.corridor.TARGET_LINK_COUNT", target_count)
    mirror.import_segments(*create_segments(3, tile=EAST_TILE), create_segment("4-1-1"))
    tile_keys = [EAST_TILE, HOME_TILE, "7000:1349"]

    corridor = phone.fetch_corridor(tile_keys)

    assert get_tile_keys(corridor) == tile_keys[:expected_tile_count]
    assert len(corridor["links"]) == expected_link_count


def test_no_norwegian_tile_is_complete_before_the_first_import(phone):
    assert phone.fetch_corridor()["tiles"][0]["isComplete"] is False


def test_withholds_a_tile_that_a_missing_county_might_reach(mirror, phone):
    mirror.import_segments(create_segment(tile=BORDER_TILE))

    corridor = phone.fetch_corridor([BORDER_TILE])

    assert (corridor["tiles"][0]["isComplete"], corridor["links"]) == (False, [])


def test_serves_a_border_tile_once_both_counties_are_imported(mirror, phone):
    mirror.import_segments(
        create_segment(tile=BORDER_TILE), create_segment("2-1-1", tile=BORDER_TILE, fylke=TROMS)
    )

    assert get_link_ids(phone.fetch_corridor([BORDER_TILE])) == ["1-1-1", "2-1-1"]


@pytest.mark.parametrize("tile_key", [STOCKHOLM_TILE, "-3460:-2919"])
def test_a_tile_abroad_is_complete_and_has_no_county(phone, tile_key):
    corridor = phone.fetch_corridor([tile_key])

    assert corridor["tiles"] == [{"key": tile_key, "county": None, "isComplete": True}]


def test_a_refresh_has_only_the_changes_in_its_tiles(mirror, upstream, phone):
    mirror.import_segments(*create_segments(3), create_segment("4-1-1", tile=EAST_TILE))
    token = phone.fetch_corridor()["changeToken"]
    upstream.put_segment(create_segment("1-1-1", name="Nyveien"))
    upstream.delete_segment("2-1-1")
    upstream.delete_segment("4-1-1")
    mirror.sync_changes()

    corridor = phone.fetch_corridor(since=token)

    assert (get_link_ids(corridor), corridor["deletedIds"]) == (["1-1-1"], ["2-1-1"])
    assert corridor["isDelta"] is True


def test_a_refresh_omits_the_deletions_of_a_tile_that_did_not_fit(
    mirror, upstream, phone, monkeypatch
):
    monkeypatch.setattr("app.roads.corridor.TARGET_LINK_COUNT", 1)
    mirror.import_segments(create_segment(), create_segment("2-1-1", tile=EAST_TILE))
    token = phone.fetch_corridor()["changeToken"]
    upstream.put_segment(create_segment(name="Nyveien"))
    upstream.delete_segment("2-1-1")
    mirror.sync_changes()

    assert phone.fetch_corridor([HOME_TILE, EAST_TILE], since=token)["deletedIds"] == []


def test_a_link_that_left_the_tile_arrives_with_its_new_geometry(mirror, upstream, phone):
    mirror.import_segments(create_segment())
    token = phone.fetch_corridor()["changeToken"]
    upstream.put_segment(create_segment(tile=EAST_TILE))
    mirror.sync_changes()

    (link,) = phone.fetch_corridor(since=token)["links"]

    assert link["geometry"] == [[70.005, 27.025], [70.005, 27.035]]


@pytest.mark.parametrize(
    "parameters",
    [
        pytest.param({"bbox": "10.01,60.005,10.31,60.075"}, id="128 tiles"),
        pytest.param({"bbox": "10,60,12,61", "tiles": "6000:500"}, id="largest bbox"),
    ],
)
def test_accepts_a_request_at_the_size_limit(trial_client, parameters):
    assert trial_client.get("/roads/corridor", params=parameters).status_code == 200


@pytest.mark.parametrize(
    ("parameters", "expected_message"),
    [
        ({}, "bbox: Field required"),
        ({"bbox": "10,60,11"}, "four numbers"),
        ({"bbox": "a,b,c,d"}, "four numbers"),
        ({"bbox": "nan,60,10,60"}, "west <= east"),
        ({"bbox": "11,60,10,60"}, "west <= east"),
        ({"bbox": "10,90,10,90.1"}, "north <= 90"),
        ({"bbox": "10,60,12.01,60"}, "bbox exceeds"),
        ({"bbox": "10,60,10,61.01"}, "bbox exceeds"),
        ({"bbox": "10.01,60.005,10.85,60.025"}, "covers 129 tiles"),
        ({"bbox": "10,60,10,60", "tiles": "6001:500"}, "6001:500 lies outside bbox"),
        ({"bbox": "10,60,10,60", "tiles": "6000"}, "tiles: String should match"),
    ],
)
def test_rejects_an_invalid_or_oversized_request(trial_client, parameters, expected_message):
    response = trial_client.get("/roads/corridor", params=parameters)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


@pytest.mark.parametrize(("accepted_encoding", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_a_corridor_is_compressed_on_request(mirror, trial_client, accepted_encoding, expected):
    mirror.import_segments(create_segment())

    response = trial_client.get(
        "/roads/corridor?bbox=27.01,70.005,27.01,70.005",
        headers={"Accept-Encoding": accepted_encoding},
    )

    assert response.headers.get("Content-Encoding") == expected
    assert get_link_ids(response.json()) == ["1-1-1"]
