from datetime import UTC, datetime

import httpx
import pytest

from app.nvdb.client import NvdbClient, NvdbError

SINCE = datetime(2030, 1, 1, 12, tzinfo=UTC)


class ScriptedNvdb:
    """Answers each request with the next of `responses`, or raises it."""

    def __init__(self, *responses):
        self.requests = []
        self.delays = []
        self._responses = list(responses)
        transport = httpx.MockTransport(self._handle_request)
        http_client = httpx.Client(base_url="http://nvdb.test", transport=transport)
        self.client = NvdbClient(http_client, sleep=self.delays.append)

    def _handle_request(self, request):
        self.requests.append(request)
        response = self._responses.pop(0)
        if isinstance(response, Exception):
            raise response
        return response


def create_page(cursor=None, **members):
    metadata = {"neste": {"start": cursor}} if cursor else {}
    return httpx.Response(200, json={**members, "metadata": metadata})


def create_change_page(cursor=None, segmented_ids=(), removed_ids=()):
    return create_page(
        cursor,
        veglenkesekvenserSegmentert=[{"id": number} for number in segmented_ids],
        veglenkesekvenserFjernet=[{"id": number} for number in removed_ids],
    )


def test_requests_carriageways_in_utm33_with_the_total():
    nvdb = ScriptedNvdb(create_page(objekter=[]))

    nvdb.client.fetch_county_page(32, None)

    expected = {"fylke": "32", "detaljniva": "VTKB,KB,KF", "srid": "5973", "inkluderAntall": "true"}
    assert expected.items() <= dict(nvdb.requests[0].url.params).items()


@pytest.mark.parametrize(
    ("page", "expected_cursor"),
    [
        pytest.param(create_page("b", objekter=[{}]), "b", id="short page"),
        pytest.param(create_page("b", objekter=[]), None, id="empty page"),
        pytest.param(create_page("a", objekter=[{}]), None, id="repeated cursor"),
        pytest.param(create_page(objekter=[{}]), None, id="no cursor"),
    ],
)
def test_detects_the_last_county_page(page, expected_cursor):
    assert ScriptedNvdb(page).client.fetch_county_page(32, "a").next_cursor == expected_cursor


def test_unites_all_pages_of_both_feeds():
    nvdb = ScriptedNvdb(
        create_change_page("a", segmented_ids=[1]),
        create_change_page("b", removed_ids=[2]),
        create_change_page("b"),
        create_page("7", hendelser=[{"hendelseId": 7, "nettelementId": 1}]),
        create_page(hendelser=[{"hendelseId": 8, "nettelementId": 3}]),
    )

    assert nvdb.client.fetch_changed_sequence_ids(SINCE) == {1, 2, 3}


def test_the_event_cursor_replaces_the_start_date():
    nvdb = ScriptedNvdb(
        create_change_page(),
        create_page("7", hendelser=[{"hendelseId": 7, "nettelementId": 1}]),
        create_page(hendelser=[]),
    )

    nvdb.client.fetch_changed_sequence_ids(SINCE)

    assert [dict(request.url.params) for request in nvdb.requests[1:]] == [
        {"startDato": "2030-01-01T12:00:00Z", "antall": "1000"},
        {"start": "7", "antall": "1000"},
    ]


def test_limits_the_request_rate():
    nvdb = ScriptedNvdb(create_change_page(), create_page(hendelser=[]))

    nvdb.client.fetch_changed_sequence_ids(SINCE)

    assert nvdb.delays == [0.05, 0.05]


@pytest.mark.parametrize(
    "failure", [httpx.Response(429), httpx.Response(504), httpx.ReadTimeout("timeout")]
)
def test_retries_a_transient_failure(failure):
    nvdb = ScriptedNvdb(failure, create_page(objekter=[{}]))

    assert nvdb.client.fetch_sequence_segments([1]) == [{}]


def test_fails_after_four_attempts_with_growing_delays():
    nvdb = ScriptedNvdb(*[httpx.Response(503)] * 4)

    with pytest.raises(NvdbError, match="returned 503"):
        nvdb.client.fetch_sequence_segments([1])

    assert [delay for delay in nvdb.delays if delay >= 1] == [1, 2, 4]


def test_reports_a_refusal_without_retrying():
    nvdb = ScriptedNvdb(httpx.Response(400, json={"detail": "Ukjente parametre"}))

    with pytest.raises(NvdbError, match="Ukjente parametre"):
        nvdb.client.fetch_county_page(32, None)


@pytest.mark.parametrize("body", ["<html>Maintenance</html>", "{}", '{"objekter": [{'])
def test_rejects_a_body_that_is_not_a_page(body):
    with pytest.raises(NvdbError, match="unexpected body"):
        ScriptedNvdb(httpx.Response(200, text=body)).client.fetch_county_page(32, None)


def test_a_404_is_a_failure_and_not_a_removed_sequence():
    nvdb = ScriptedNvdb(httpx.Response(404, json={"status": 404}))

    with pytest.raises(NvdbError, match="returned 404"):
        nvdb.client.fetch_sequence_segments([1])
