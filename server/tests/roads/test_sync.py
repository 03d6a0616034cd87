import httpx
import pytest

from app.nvdb.client import NvdbError
from tests.segments import create_reference, create_segment, create_segments


@pytest.fixture(autouse=True)
def two_links(mirror):
    mirror.import_segments(*create_segments(2))


def test_applies_an_edit(mirror, upstream):
    upstream.put_segment(create_segment(name="Nyveien"))

    mirror.sync_changes()

    assert mirror.get_links()["1-1-1"]["streetName"] == "Nyveien"


def test_adds_a_sequence_that_only_the_event_feed_reports(mirror, upstream):
    upstream.put_segment(create_segment("3-1-1"))

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["1-1-1", "2-1-1", "3-1-1"]


def test_replaces_the_links_of_a_resegmented_sequence(mirror, upstream):
    upstream.put_segment(create_segment("1-1-2"))
    upstream.delete_segment("1-1-1")

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["1-1-2", "2-1-1"]


def test_deletes_the_links_of_a_removed_sequence(mirror, upstream):
    upstream.delete_segment("1-1-1")

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["2-1-1"]


def test_deletes_a_link_that_has_become_fictitious(mirror, upstream):
    upstream.put_segment(create_segment(vegsystemreferanse=create_reference(phase="F")))

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["2-1-1"]


def test_keeps_a_link_whose_segment_has_become_malformed(mirror, upstream):
    upstream.put_segment(create_segment(geometri={}))

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["1-1-1", "2-1-1"]


def test_a_malformed_segment_does_not_keep_the_other_links_of_its_sequence(mirror, upstream):
    upstream.put_segment(create_segment("1-2-1", geometri={}))
    upstream.delete_segment("1-1-1")

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["2-1-1"]


def test_a_segment_with_a_malformed_id_prevents_deletions(mirror, upstream):
    upstream.put_segment(create_segment(referanse="1/1/1"))
    upstream.delete_segment("1-1-1")

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["1-1-1", "2-1-1"]


def test_fetches_100_sequences_at_a_time(mirror, upstream):
    for segment in create_segments(101):
        upstream.put_segment(segment)

    mirror.sync_changes()

    batches = {url.params["ider"] for url in mirror.request_urls if "ider" in url.params}
    assert sorted(len(batch.split(",")) for batch in batches) == [1, 100]


def test_fetches_every_page_of_a_sequence(mirror, upstream):
    upstream.max_page_size = 1
    upstream.put_segment(create_segment("1-0-1"))

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["1-0-1", "1-1-1", "2-1-1"]


def test_a_truncated_sequence_deletes_nothing(mirror, upstream):
    first_segment = create_segment("1-0-1")
    upstream.put_segment(first_segment)
    page = {"objekter": [first_segment], "metadata": {"antall": 2, "sidestørrelse": 1}}
    mirror.intercept_request = lambda url: "ider" in url.params and httpx.Response(200, json=page)

    with pytest.raises(NvdbError, match="1 of 2 segments received"):
        mirror.sync_changes()

    assert mirror.get_link_ids() == ["1-1-1", "2-1-1"]


def test_applies_a_change_that_appears_in_the_feed_late(mirror, upstream, clock):
    clock.advance(minutes=-14)
    upstream.delete_segment("1-1-1")
    clock.advance(minutes=20)

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["2-1-1"]


@pytest.mark.parametrize("failing_path", ["endringer", "hendelser", "segmentert"])
def test_a_failed_sync_loses_no_change(mirror, upstream, clock, failing_path):
    upstream.delete_segment("1-1-1")
    clock.advance(hours=1)
    mirror.fail_requests(lambda url: failing_path in url.path)
    with pytest.raises(NvdbError):
        mirror.sync_changes()
    mirror.restore_requests()

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["2-1-1"]


def test_a_failing_sequence_does_not_block_the_others(mirror, upstream):
    upstream.delete_segment("1-1-1")
    upstream.delete_segment("2-1-1")
    mirror.fail_requests(lambda url: "1" in url.params.get("ider", "").split(","))

    for _ in range(3):
        with pytest.raises(NvdbError):
            mirror.sync_changes()

    assert mirror.get_link_ids() == ["1-1-1"]
