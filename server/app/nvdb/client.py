"""HTTP client for NVDB API Les V4."""

import logging
import time
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Any, TypeVar

import httpx
import tenacity
from pydantic import BaseModel, RootModel, ValidationError

from app.nvdb.conversion import DETAIL_LEVELS, ROAD_TYPES
from app.nvdb.schemas import ChangePage, EventPage, Municipality, SegmentPage
from app.nvdb.settings import NvdbSettings

logger = logging.getLogger(__name__)

SEGMENTS_PATH = "/vegnett/api/v4/veglenkesekvenser/segmentert"
CHANGES_PATH = "/vegnett/api/v4/veglenkesekvenser/endringer"
EVENTS_PATH = "/uberiket/api/v1/hendelser/veglenkesekvenser"
MUNICIPALITIES_PATH = "/omrader/api/v4/kommuner"

PAGE_SIZE = 1000
UTM33_SRID = 5973
# Half of NVDB's limit.
MAX_REQUESTS_PER_SECOND = 20
MAX_ATTEMPT_COUNT = 4
TIMEOUT = httpx.Timeout(60, connect=10)

Parameters = dict[str, str | int | bool]
Body = TypeVar("Body", bound=BaseModel)


class NvdbError(Exception):
    """NVDB is unreachable, refused a request or returned unusable data."""


class TransientNvdbError(NvdbError):
    pass


class NvdbClient:
    def __init__(
        self, http_client: httpx.Client, sleep: Callable[[float], None] = time.sleep
    ) -> None:
        self._http_client = http_client
        self._sleep = sleep
        self._retrying = tenacity.Retrying(
            retry=tenacity.retry_if_exception_type(TransientNvdbError),
            stop=tenacity.stop_after_attempt(MAX_ATTEMPT_COUNT),
            wait=tenacity.wait_exponential(),
            sleep=sleep,
            before_sleep=tenacity.before_sleep_log(logger, logging.WARNING),
            reraise=True,
        )

    def fetch_county_page(self, county_number: int, cursor: str | None) -> SegmentPage:
        filters: Parameters = {
            "fylke": county_number,
            "detaljniva": ",".join(DETAIL_LEVELS.values()),
            "typeveg": ",".join(ROAD_TYPES),
        }
        return self._fetch_segment_page(filters, cursor)

    def fetch_sequence_segments(self, sequence_ids: Iterable[int]) -> list[Any]:
        """Returns all current segments of `sequence_ids`. A removed sequence has none."""
        filters: Parameters = {"ider": ",".join(map(str, sequence_ids))}
        page = self._fetch_segment_page(filters, None)
        segments, total_count = list(page.segments), page.total_count
        while page.next_cursor is not None:
            page = self._fetch_segment_page(filters, page.next_cursor)
            segments += page.segments
        if page.is_premature_end(len(segments), total_count):
            raise NvdbError(
                f"Sequences {filters['ider']}: {len(segments)} of {total_count} segments received"
            )
        return segments

    def fetch_changed_sequence_ids(self, since: datetime) -> set[int]:
        """One feed reports new segmentation; the other, created and edited sequences."""
        timestamp = since.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")
        segmented_ids = self._fetch_feed(ChangePage, CHANGES_PATH, {"start": timestamp})
        edited_ids = self._fetch_feed(EventPage, EVENTS_PATH, {"startDato": timestamp})
        return segmented_ids | edited_ids

    def fetch_municipalities(self) -> list[Municipality]:
        return self._fetch_body(RootModel[list[Municipality]], MUNICIPALITIES_PATH, {}).root

    def _fetch_segment_page(self, filters: Parameters, cursor: str | None) -> SegmentPage:
        """`total_count` is set on the first page, and `next_cursor` is None on the last."""
        parameters = filters | {"srid": UTM33_SRID, "antall": PAGE_SIZE}
        parameters |= {"inkluderAntall": True} if cursor is None else {"start": cursor}
        page = self._fetch_body(SegmentPage, SEGMENTS_PATH, parameters)
        # NVDB sends a cursor on the last page too, and may repeat it on the empty page after it.
        if not page.segments or page.next_cursor == cursor:
            page.next_cursor = None
        return page

    def _fetch_feed(
        self, page_type: type[ChangePage | EventPage], path: str, parameters: Parameters
    ) -> set[int]:
        sequence_ids: set[int] = set()
        while True:
            page: ChangePage | EventPage = self._fetch_body(
                page_type, path, parameters | {"antall": PAGE_SIZE}
            )
            sequence_ids.update(change.sequence_id for change in page.changes)
            cursor = page.next_cursor
            # A short page is not the end, because NVDB merges the changes of one sequence.
            if not page.changes or cursor is None or cursor == parameters.get("start"):
                return sequence_ids
            parameters = {"start": cursor}

    def _fetch_body(self, body_type: type[Body], path: str, parameters: Parameters) -> Body:
        response = self._retrying(self._send_request, path, parameters)
        try:
            return body_type.model_validate_json(response.content)
        except ValidationError as error:
            raise NvdbError(f"GET {path} returned an unexpected body: {error}") from error

    def _send_request(self, path: str, parameters: Parameters) -> httpx.Response:
        self._sleep(1 / MAX_REQUESTS_PER_SECOND)
        try:
            response = self._http_client.get(path, params=parameters)
        except httpx.RequestError as error:
            raise TransientNvdbError(f"GET {path} failed: {error!r}") from error
        if response.is_success:
            return response
        message = f"GET {path} returned {response.status_code}: {response.text:.300}"
        if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            raise TransientNvdbError(message)
        raise NvdbError(message)


@contextmanager
def open_nvdb_client(settings: NvdbSettings) -> Iterator[NvdbClient]:
    headers = {"X-Client": "Rodestein", "Accept": "application/json"}
    if settings.nvdb_contact_email:
        headers["X-Kontaktperson"] = settings.nvdb_contact_email
    with httpx.Client(base_url=str(settings.nvdb_url), headers=headers, timeout=TIMEOUT) as client:
        yield NvdbClient(client)
