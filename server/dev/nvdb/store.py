"""The state of the stand-in NVDB: its segments and its two change feeds."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime

from dev.nvdb.segments import RawSegment

MUNICIPALITY_NAMES = {
    301: "Oslo",
    1103: "Stavanger",
    1506: "Molde",
    1804: "Bodø",
    3105: "Sarpsborg",
    3201: "Bærum",
    3203: "Asker",
    3312: "Lier",
    3403: "Hamar",
    3905: "Tønsberg",
    4003: "Skien",
    4204: "Kristiansand",
    4601: "Bergen",
    5001: "Trondheim",
    5501: "Tromsø",
    5601: "Alta",
}


@dataclass(frozen=True, order=True)
class FeedEntry:
    time: datetime
    sequence_id: int


class NvdbStore:
    def __init__(
        self,
        segments: Iterable[RawSegment],
        get_current_time: Callable[[], datetime],
        max_page_size: int = 1000,
    ) -> None:
        self.segments = {segment["referanse"]: segment for segment in segments}
        self.max_page_size = max_page_size
        # As in NVDB, only the event feed reports a new sequence.
        self.changes: list[FeedEntry] = []
        self.events: list[FeedEntry] = []
        self._get_current_time = get_current_time

    def list_sequence_segments(self, sequence_id: int) -> list[RawSegment]:
        segments = self.segments.values()
        return [segment for segment in segments if segment["veglenkesekvensid"] == sequence_id]

    def put_segment(self, segment: RawSegment) -> None:
        sequence_id = segment["veglenkesekvensid"]
        feed = self.changes if self.list_sequence_segments(sequence_id) else self.events
        self.segments[segment["referanse"]] = segment
        feed.append(FeedEntry(self._get_current_time(), sequence_id))

    def delete_segment(self, segment_id: str) -> None:
        segment = self.segments.pop(segment_id)
        self.changes.append(FeedEntry(self._get_current_time(), segment["veglenkesekvensid"]))
