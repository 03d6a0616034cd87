import httpx
import pytest

from app.nvdb.client import NvdbError
from tests.segments import create_segment, create_segments


def end_after_first_page(url):
    return httpx.Response(200, json={"objekter": []}) if "start" in url.params else None


def serve_single_page(mirror, received_count, total_count, page_size=1000):
    metadata = {"antall": total_count, "sidestørrelse": page_size}
    page = {"objekter": create_segments(received_count), "metadata": metadata}
    mirror.intercept_request = lambda url: "fylke" in url.params and httpx.Response(200, json=page)


@pytest.fixture
def five_segments(mirror, upstream):
    upstream.max_page_size = 2
    mirror.add_unreported_segments(create_segments(5))


def test_imports_every_page(mirror, five_segments):
    mirror.import_county()

    assert mirror.get_link_ids() == ["1-1-1", "2-1-1", "3-1-1", "4-1-1", "5-1-1"]


def test_counts_a_malformed_segment_and_imports_the_others(mirror):
    mirror.add_unreported_segments([create_segment(geometri={}), create_segment("2-1-1")])

    assert mirror.import_county().malformed_count == 1
    assert mirror.get_link_ids() == ["2-1-1"]


def test_an_interrupted_import_resumes_at_its_cursor(mirror, five_segments):
    mirror.import_county(max_page_count=2)
    mirror.request_urls.clear()

    mirror.import_county()

    assert [url.params["start"] for url in mirror.request_urls] == ["4-1-1", "5-1-1"]


def test_an_import_interrupted_for_over_a_day_starts_over(mirror, five_segments, clock):
    mirror.import_county(max_page_count=2)
    clock.advance(days=1, seconds=1)

    assert mirror.import_county(max_page_count=1).received_count == 2


def test_a_partly_imported_county_has_no_token(mirror, five_segments, phone):
    mirror.import_county(max_page_count=2)

    assert phone.fetch_token() is None


def test_a_truncated_first_import_leaves_the_county_unavailable(mirror, five_segments, phone):
    mirror.intercept_request = end_after_first_page

    with pytest.raises(NvdbError, match="2 of 5 segments received"):
        mirror.import_county()

    assert phone.fetch_token() is None


def test_accepts_90_percent_of_the_total_if_the_last_page_is_short(mirror, phone):
    serve_single_page(mirror, received_count=18, total_count=20)

    mirror.import_county()

    assert phone.fetch_county()["linkCount"] == 18


def test_rejects_less_than_90_percent_of_the_total(mirror):
    serve_single_page(mirror, received_count=17, total_count=20)

    with pytest.raises(NvdbError, match="17 of 20 segments received"):
        mirror.import_county()


def test_rejects_less_than_the_total_if_the_last_page_is_full(mirror):
    serve_single_page(mirror, received_count=19, total_count=20, page_size=19)

    with pytest.raises(NvdbError, match="19 of 20 segments received"):
        mirror.import_county()


@pytest.mark.parametrize(
    "segments", [[], [*create_segments(2, geometri={}), create_segment("3-1-1")]]
)
def test_an_empty_or_mostly_malformed_import_fails(mirror, segments):
    mirror.add_unreported_segments(segments)

    with pytest.raises(NvdbError, match="incomplete"):
        mirror.import_county()


@pytest.mark.parametrize(
    "intercept_request",
    [end_after_first_page, lambda url: httpx.Response(500) if "start" in url.params else None],
    ids=["truncated", "failed"],
)
def test_an_unsuccessful_reimport_deletes_nothing(mirror, five_segments, intercept_request):
    mirror.import_county()
    mirror.intercept_request = intercept_request

    with pytest.raises(NvdbError):
        mirror.import_county()
    mirror.restore_requests()
    mirror.sync_changes()

    assert len(mirror.get_link_ids()) == 5


def test_keeps_a_link_that_only_the_county_pages_lack(mirror, five_segments):
    mirror.import_county()
    serve_single_page(mirror, received_count=1, total_count=1)

    mirror.import_county()
    mirror.sync_changes()

    assert len(mirror.get_link_ids()) == 5


def test_a_reimport_finds_a_deletion_that_the_feeds_missed(mirror, upstream):
    mirror.import_segments(*create_segments(2))
    del upstream.segments["1-1-1"]

    mirror.import_county()
    mirror.sync_changes()

    assert mirror.get_link_ids() == ["2-1-1"]


def test_a_change_to_unused_fields_keeps_the_token(mirror, phone):
    mirror.import_segments(create_segment())
    token = phone.fetch_token()

    mirror.import_segments(create_segment(metadata={"startdato": "2029-01-01"}, lengde=12))

    assert phone.fetch_token() == token
