import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import OperationalError

from app.roads.mirror import write_links
from app.roads.models import Tombstone
from tests.roads.phone import Phone
from tests.segments import create_segments


@pytest.fixture(autouse=True)
def four_links(mirror):
    mirror.import_segments(*create_segments(4))


@pytest.fixture
def age_deletion(mirror, upstream, clock, create_client):
    """Returns a function that deletes a link, lets `days` pass and returns a licensed phone."""

    def delete_and_advance(days):
        upstream.delete_segment("1-1-1")
        mirror.sync_changes()
        clock.advance(days=days)
        mirror.run_expiry_job()
        return Phone(create_client("later@example.com"))

    return delete_and_advance


@pytest.mark.parametrize("template", ["other.1", "{mirror_id}.999", "{mirror_id}.-1", "æ\0"])
def test_a_foreign_or_malformed_token_starts_a_full_reload(phone, template):
    token = template.format(mirror_id=phone.fetch_token().split(".")[0])

    assert phone.fetch_page(since=token)["startsFullReload"] is True
    assert phone.fetch_corridor(since=token)["isDelta"] is False


def test_a_foreign_cursor_starts_a_full_reload_despite_a_valid_token(phone):
    page = phone.fetch_page(since=phone.fetch_token(), cursor="other.0.2.5.2.4")

    assert page["startsFullReload"] is True


@pytest.mark.parametrize(("days", "is_expired"), [(90, False), (91, True)])
def test_a_token_expires_with_the_first_tombstone_after_it(phone, age_deletion, days, is_expired):
    token = phone.fetch_token()

    later_phone = age_deletion(days)

    assert later_phone.fetch_page(since=token)["startsFullReload"] is is_expired
    assert later_phone.fetch_corridor(since=token)["isDelta"] is not is_expired


def test_a_cursor_expires_like_a_token(phone, age_deletion, small_pages):
    cursor = phone.fetch_page()["nextCursor"]

    assert age_deletion(91).fetch_page(cursor=cursor)["startsFullReload"] is True


def test_a_download_of_links_older_than_the_expiry_completes(age_deletion, small_pages):
    pages = age_deletion(91).fetch_pages()

    assert [page["startsFullReload"] for page in pages] == [True, False]


def test_an_expired_tombstone_is_deleted_by_the_following_run(mirror, age_deletion, session):
    count_query = select(func.count()).select_from(Tombstone)
    age_deletion(91)
    assert session.scalar(count_query) == 1

    mirror.run_expiry_job()

    assert session.scalar(count_query) == 0


def test_a_token_does_not_skip_a_change_that_commits_after_it(phone, session, clock):
    write_links(session, [], ["1-1-1"], clock.now)
    token = phone.fetch_page()["changeToken"]

    session.commit()

    assert phone.fetch_page(since=token)["deletedIds"] == ["1-1-1"]


def test_a_later_revision_cannot_commit_before_an_earlier_one(context, session, clock):
    write_links(session, [], ["1-1-1"], clock.now)

    with context.open_session() as other_session:
        other_session.execute(text("SET LOCAL lock_timeout = '10ms'"))
        with pytest.raises(OperationalError, match="lock timeout"):
            write_links(other_session, [], ["2-1-1"], clock.now)
