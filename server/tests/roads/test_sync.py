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


def test_applies_a_change_that_appears_in_the_feed_late(mirror, upstream, clock):
    clock.advance(minutes=-14)
    upstream.delete_segment("1-1-1")
    clock.advance(minutes=20)

    mirror.sync_changes()

    assert mirror.get_link_ids() == ["2-1-1"]


@pytest.mark.parametrize("failing_path", ["endringer", "hendelser", "segmentert/1"])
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
    mirror.fail_requests(lambda url: url.path.endswith("segmentert/1"))

    for _ in range(2):
        with pytest.raises(NvdbError):
            mirror.sync_changes()

    assert mirror.get_link_ids() == ["1-1-1"]
