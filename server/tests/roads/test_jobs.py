from dataclasses import replace

import pytest

from app.jobs import run_job
from app.nvdb.client import NvdbError
from app.roads.jobs import UPDATE_MIRROR_JOB, open_exclusive_session
from tests.roads.phone import get_link_ids
from tests.segments import create_segment, create_segments


def get_mirror_age(client):
    return client.get("/health").raise_for_status().json()["mirrorAgeSeconds"]


def test_imports_a_missing_county_although_others_fail(mirror, phone, caplog):
    mirror.add_unreported_segments([create_segment()])

    mirror.run_update_job()

    assert get_link_ids(phone.fetch_page()) == ["1-1-1"]
    assert "The import of county 3 failed" in caplog.text


@pytest.mark.parametrize(("minutes", "expected_ids"), [(14, []), (15, ["1-1-1"])])
def test_retries_a_failed_import_after_15_minutes(mirror, clock, minutes, expected_ids):
    mirror.run_update_job()
    mirror.add_unreported_segments([create_segment()])
    clock.advance(minutes=minutes)

    mirror.run_update_job()

    assert mirror.get_link_ids() == expected_ids


def test_imports_a_county_that_has_failed_after_the_others(mirror, clock):
    with pytest.raises(NvdbError):
        mirror.import_county(3)
    clock.advance(minutes=15)

    mirror.run_update_job()

    assert mirror.request_urls[-1].params["fylke"] == "3"


def test_a_run_stops_after_20_seconds_and_the_next_continues(mirror, upstream, clock):
    upstream.max_page_size = 1
    mirror.add_unreported_segments(create_segments(5))
    mirror.intercept_request = lambda url: (
        clock.advance(seconds=10) if url.params.get("fylke") == "56" else None
    )

    link_counts = []
    for _ in range(3):
        mirror.run_update_job()
        link_counts.append(len(mirror.get_link_ids()))

    assert link_counts == [2, 4, 5]


@pytest.mark.parametrize(("minutes", "expected_count"), [(9, 2), (10, 1)])
def test_polls_the_feeds_every_10_minutes(mirror, upstream, clock, minutes, expected_count):
    mirror.import_segments(*create_segments(2))
    upstream.delete_segment("1-1-1")
    clock.advance(minutes=minutes)

    mirror.run_update_job()

    assert len(mirror.get_link_ids()) == expected_count


def test_a_reimport_deletes_links_although_a_feed_fails(mirror, upstream, clock):
    mirror.import_segments(*create_segments(2))
    upstream.delete_segment("1-1-1")
    mirror.import_county()
    mirror.fail_requests(lambda url: "hendelser" in url.path)
    clock.advance(minutes=10)

    mirror.run_update_job()

    assert mirror.get_link_ids() == ["2-1-1"]


def test_a_run_right_after_another_sends_no_request(mirror, clock):
    mirror.import_segments(create_segment())
    clock.advance(minutes=10)
    mirror.run_update_job()
    mirror.request_urls.clear()

    mirror.run_update_job()

    assert mirror.request_urls == []


def test_the_job_is_skipped_during_a_manual_import(context):
    runs = []

    with open_exclusive_session(context):
        run_job(context, replace(UPDATE_MIRROR_JOB, run=runs.append))

    assert runs == []


@pytest.mark.parametrize(("days", "expected_count"), [(14, 1), (14.1, 2)])
def test_reimports_a_county_after_14_days(mirror, clock, days, expected_count):
    mirror.import_segments(create_segment())
    mirror.add_unreported_segments([create_segment("2-1-1")])
    clock.advance(days=days)

    mirror.run_update_job()

    assert len(mirror.get_link_ids()) == expected_count


@pytest.mark.parametrize(("days", "expected_age_days"), [(25, 0), (26, 26)])
def test_the_feeds_alone_bridge_at_most_25_days(mirror, clock, client, days, expected_age_days):
    mirror.import_segments(create_segment())
    clock.advance(days=days)
    mirror.fail_requests(lambda url: "fylke" in url.params)

    mirror.run_update_job()

    assert get_mirror_age(client) == expected_age_days * 86_400


def test_the_mirror_has_no_age_before_the_first_import(client):
    assert get_mirror_age(client) is None


def test_the_mirror_serves_and_ages_while_nvdb_is_down(mirror, clock, client, phone):
    mirror.import_segments(create_segment())
    mirror.fail_requests()
    clock.advance(hours=2)

    mirror.run_update_job()

    assert get_link_ids(phone.fetch_corridor()) == ["1-1-1"]
    assert get_mirror_age(client) == 7200


def test_the_age_includes_a_sequence_that_cannot_be_fetched(mirror, upstream, clock, client):
    mirror.import_segments(create_segment())
    upstream.delete_segment("1-1-1")
    mirror.fail_requests(lambda url: "segmentert" in url.path)

    for _ in range(2):
        clock.advance(hours=1)
        mirror.run_update_job()

    assert get_mirror_age(client) == 3600
