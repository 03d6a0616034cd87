import pytest

from app.roads.tiles import Tile
from tests.segments import BORDER_TILE, FINNMARK, TROMS, create_segment

TROMS_TILE = "6980:1090"
FINNMARK_TILE = "6980:1111"


def find_required_counties(page, tile_key):
    tile = Tile.from_key(tile_key)
    for area in page["coverage"]:
        for row, first_column, last_column in area["runs"]:
            if row == tile.row and first_column <= tile.column <= last_column:
                return area["counties"]
    return None


@pytest.fixture
def two_counties(mirror):
    mirror.import_segments(
        create_segment("1-1-1", tile=FINNMARK_TILE),
        create_segment("2-1-1", tile=TROMS_TILE, fylke=TROMS),
    )


@pytest.mark.parametrize(
    ("tile_key", "expected"),
    [
        pytest.param(FINNMARK_TILE, [56], id="own links"),
        pytest.param("6985:1101", [56], id="nearer to own links"),
        pytest.param("6985:1100", None, id="nearer to the other county's links"),
        pytest.param(TROMS_TILE, None, id="the other county's links"),
        pytest.param("6854:1300", None, id="outside the bounds"),
    ],
)
def test_a_county_covers_the_tiles_nearest_to_its_links(two_counties, phone, tile_key, expected):
    assert find_required_counties(phone.fetch_page(), tile_key) == expected


@pytest.mark.parametrize("county_number", [TROMS, FINNMARK])
def test_an_update_reports_a_tile_that_has_become_shared(
    two_counties, mirror, upstream, phone, county_number
):
    token = phone.fetch_token(county_number)
    upstream.put_segment(create_segment("3-1-1", tile=FINNMARK_TILE, fylke=TROMS))
    mirror.sync_changes()

    page = phone.fetch_page(county_number, since=token)

    assert find_required_counties(page, FINNMARK_TILE) == [55, 56]


def test_a_tile_requires_a_missing_county_that_might_reach_it(mirror, phone):
    mirror.import_segments(create_segment(tile=BORDER_TILE))

    assert find_required_counties(phone.fetch_page(), BORDER_TILE) == [55, 56]


def test_an_update_omits_unchanged_coverage(two_counties, mirror, upstream, phone):
    token = phone.fetch_token()
    upstream.put_segment(create_segment("1-1-1", tile=FINNMARK_TILE, name="Nyveien"))
    mirror.sync_changes()

    assert phone.fetch_page(since=token)["coverage"] is None


def test_a_shared_tile_lies_in_the_county_with_most_links(mirror, phone):
    mirror.import_segments(
        create_segment("1-1-1", tile=BORDER_TILE),
        create_segment("2-1-1", tile=BORDER_TILE, fylke=TROMS),
        create_segment("3-1-1", tile=BORDER_TILE, fylke=TROMS),
    )

    assert phone.fetch_body("/roads/counties", tile=BORDER_TILE)["tileCounty"] == 55
