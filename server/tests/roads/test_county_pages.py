import pytest

from tests.roads.phone import get_link_ids
from tests.segments import BORDER_TILE, EAST_TILE, TROMS, create_segment, create_segments


def test_pages_a_county_with_progress(mirror, phone, small_pages):
    mirror.import_segments(*create_segments(5))

    pages = phone.fetch_pages()

    assert [(get_link_ids(page), page["progress"]) for page in pages] == [
        (["1-1-1", "2-1-1"], 40),
        (["3-1-1", "4-1-1"], 80),
        (["5-1-1"], 100),
    ]


def test_only_the_first_page_starts_a_full_reload(mirror, phone, small_pages):
    mirror.import_segments(*create_segments(4))

    assert [page["startsFullReload"] for page in phone.fetch_pages()] == [True, False]


def test_only_the_last_page_has_the_token_of_the_county_list(mirror, phone, small_pages):
    mirror.import_segments(*create_segments(4))

    assert [page["changeToken"] for page in phone.fetch_pages()] == [None, phone.fetch_token()]


def test_a_page_ends_at_400_kilobytes(mirror, phone):
    mirror.import_segments(*create_segments(5, name="x" * 100_000))

    assert [len(page["links"]) for page in phone.fetch_pages()] == [4, 1]


def test_a_page_is_compressed(mirror, trial_client):
    mirror.import_segments(create_segment())

    assert trial_client.get("/roads/county/56").headers["Content-Encoding"] == "gzip"


def test_an_update_has_only_the_changes(mirror, upstream, phone):
    mirror.import_segments(*create_segments(3))
    token = phone.fetch_token()
    upstream.put_segment(create_segment("1-1-1", name="Nyveien"))
    upstream.delete_segment("2-1-1")
    mirror.sync_changes()

    page = phone.fetch_page(since=token)

    assert (get_link_ids(page), page["deletedIds"]) == (["1-1-1"], ["2-1-1"])
    assert page["startsFullReload"] is False


def test_an_update_without_changes_is_empty(mirror, phone):
    mirror.import_segments(create_segment())
    token = phone.fetch_token()

    assert phone.fetch_page(since=token) == {
        "links": [],
        "deletedIds": [],
        "startsFullReload": False,
        "progress": 100,
        "nextCursor": None,
        "changeToken": token,
        "coverage": None,
    }


def test_pages_the_deletions_of_an_update(mirror, upstream, phone, small_pages):
    mirror.import_segments(*create_segments(4))
    token = phone.fetch_token()
    for segment_id in ("1-1-1", "2-1-1", "3-1-1"):
        upstream.delete_segment(segment_id)
    mirror.sync_changes()

    pages = phone.fetch_pages(since=token)

    assert [(page["deletedIds"], page["progress"]) for page in pages] == [
        (["1-1-1", "2-1-1"], 66),
        (["3-1-1"], 100),
    ]


def test_a_full_download_omits_earlier_deletions(mirror, upstream, phone):
    mirror.import_segments(*create_segments(2))
    upstream.delete_segment("1-1-1")
    mirror.sync_changes()

    assert phone.fetch_page()["deletedIds"] == []


def test_a_download_includes_changes_to_pages_already_sent(mirror, upstream, phone, small_pages):
    mirror.import_segments(*create_segments(4))
    cursor = phone.fetch_page()["nextCursor"]
    upstream.put_segment(create_segment("1-1-1", name="Nyveien"))
    upstream.delete_segment("2-1-1")
    mirror.sync_changes()

    last_page = phone.fetch_pages(cursor=cursor)[-1]

    assert (get_link_ids(last_page), last_page["deletedIds"]) == (["1-1-1"], ["2-1-1"])


def test_a_link_that_left_the_county_arrives_with_its_new_county(mirror, upstream, phone):
    mirror.import_segments(create_segment(tile=BORDER_TILE))
    token = phone.fetch_token()
    upstream.put_segment(create_segment(tile=BORDER_TILE, fylke=TROMS))
    mirror.sync_changes()

    assert [link["county"] for link in phone.fetch_page(since=token)["links"]] == [55]


def test_a_link_that_moved_within_the_county_is_sent_once(mirror, upstream, phone):
    mirror.import_segments(create_segment())
    token = phone.fetch_token()
    upstream.put_segment(create_segment(tile=EAST_TILE))
    mirror.sync_changes()

    page = phone.fetch_page(since=token)

    assert (get_link_ids(page), page["deletedIds"]) == (["1-1-1"], [])


def test_an_edit_in_another_county_keeps_the_token(mirror, upstream, phone):
    troms_segment = create_segment("2-1-1", tile=BORDER_TILE, fylke=TROMS)
    mirror.import_segments(create_segment(), troms_segment)
    token = phone.fetch_token()
    upstream.put_segment(troms_segment | {"feltoversikt": ["1"]})

    mirror.sync_changes()

    assert phone.fetch_token() == token


@pytest.mark.parametrize(
    ("county_number", "expected"),
    [(55, (409, "county_not_imported")), (30, (404, "county_not_found"))],
)
def test_an_unavailable_county_is_an_error(mirror, trial_client, county_number, expected):
    mirror.import_segments(create_segment())

    response = trial_client.get(f"/roads/county/{county_number}")

    assert (response.status_code, response.json()["code"]) == expected
