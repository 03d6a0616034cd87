"""The NVDB routes that the importer uses, with NVDB's paging and refusals.

The routes are coroutines, so the store is only accessed from the event loop.
"""

from datetime import UTC, datetime
from typing import Annotated, Any

from fastapi import APIRouter, Depends, FastAPI, Header, Query, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import AwareDatetime, BaseModel, ConfigDict, Field

from dev.nvdb.segments import RawSegment
from dev.nvdb.store import MUNICIPALITY_NAMES, FeedEntry, NvdbStore

_DETAIL_LEVEL_CODES = {
    "Vegtrase": "VT",
    "Kjørebane": "KB",
    "Kjørefelt": "KF",
    "Vegtrase og kjørebane": "VTKB",
}


class PageQuery(BaseModel):
    model_config = ConfigDict(extra="forbid")

    page_size: int = Field(1000, alias="antall", ge=1)


class SegmentQuery(PageQuery):
    sequence_ids: str | None = Field(None, alias="ider")
    counties: str | None = Field(None, alias="fylke")
    detail_levels: str | None = Field(None, alias="detaljniva")
    road_types: str | None = Field(None, alias="typeveg")
    srid: int = 5973
    includes_total: bool = Field(False, alias="inkluderAntall")
    start: str = ""

    def matches_segment(self, segment: RawSegment) -> bool:
        filters = [
            (self.sequence_ids, segment["veglenkesekvensid"]),
            (self.counties, segment["fylke"]),
            (self.detail_levels, _DETAIL_LEVEL_CODES[segment["detaljnivå"]]),
            (self.road_types, segment["typeVeg_sosi"]),
        ]
        return all(values is None or str(value) in values.split(",") for values, value in filters)


class ChangeQuery(PageQuery):
    start: str


class EventQuery(PageQuery):
    start_time: AwareDatetime = Field(datetime.fromtimestamp(0, UTC), alias="startDato")
    start: int = 0


async def get_store(request: Request) -> NvdbStore:
    store: NvdbStore = request.app.state.store
    return store


async def require_client_header(x_client: Annotated[str, Header()]) -> None:
    """FastAPI refuses a request that lacks the header."""


Store = Annotated[NvdbStore, Depends(get_store)]

router = APIRouter(dependencies=[Depends(require_client_header)])


@router.get("/vegnett/api/v4/veglenkesekvenser/segmentert")
async def list_segments(
    request: Request, store: Store, query: Annotated[SegmentQuery, Query()]
) -> JSONResponse:
    segments = [item for _, item in sorted(store.segments.items()) if query.matches_segment(item)]
    page_size = min(query.page_size, store.max_page_size)
    page = [segment for segment in segments if segment["referanse"] > query.start][:page_size]
    # NVDB sends a cursor on the last page too, and repeats it on the empty page after it.
    cursor = page[-1]["referanse"] if page else query.start
    metadata = _create_metadata(request, len(page), cursor) | {"sidestørrelse": page_size}
    if query.includes_total:
        metadata["antall"] = len(segments)
    return JSONResponse({"objekter": page, "metadata": metadata})


@router.get("/vegnett/api/v4/veglenkesekvenser/endringer")
async def list_changes(
    request: Request, store: Store, query: Annotated[ChangeQuery, Query()]
) -> dict[str, Any]:
    timestamp, _, sequence_id = query.start.partition(",")
    start = FeedEntry(datetime.fromisoformat(timestamp), int(sequence_id or 0))
    page_size = min(query.page_size, store.max_page_size)
    page = sorted(entry for entry in store.changes if entry > start)[:page_size]
    cursor = f"{page[-1].time.isoformat()},{page[-1].sequence_id}" if page else query.start
    latest_times = {entry.sequence_id: entry.time for entry in page}
    segmented: list[dict[str, Any]] = []
    removed: list[dict[str, Any]] = []
    for changed_id, time in latest_times.items():
        changes = segmented if store.list_sequence_segments(changed_id) else removed
        changes.append({"id": changed_id, "tidspunkt": time})
    metadata = _create_metadata(request, len(latest_times), cursor)
    return {
        "veglenkesekvenserSegmentert": segmented,
        "veglenkesekvenserFjernet": removed,
        "metadata": metadata | {"sidestørrelse": page_size},
    }


@router.get("/uberiket/api/v1/hendelser/veglenkesekvenser")
async def list_events(
    request: Request, store: Store, query: Annotated[EventQuery, Query()]
) -> dict[str, Any]:
    events = [
        {
            "hendelseId": event_id,
            "nettelementId": entry.sequence_id,
            "nettelementType": 1,
            "tidspunkt": entry.time,
            "hendelseType": "VeglenkesekvensOpprettet",
        }
        for event_id, entry in enumerate(store.events, start=1)
        if event_id > query.start and entry.time >= query.start_time
    ]
    page_size = min(query.page_size, store.max_page_size)
    page = events[:page_size]
    # This service omits the cursor on the last page, and spells the page size without ø.
    cursor = str(page[-1]["hendelseId"]) if len(events) > page_size else None
    metadata = _create_metadata(request, len(page), cursor) | {"sidestorrelse": page_size}
    return {"hendelser": page, "metadata": metadata}


@router.get("/omrader/api/v4/kommuner")
async def list_municipalities() -> list[dict[str, Any]]:
    return [
        {"nummer": number, "navn": name, "fylke": number // 100}
        for number, name in MUNICIPALITY_NAMES.items()
    ]


def create_nvdb_app(store: NvdbStore) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.store = store
    app.include_router(router)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        body = {"status": 400, "detail": str(error.errors())}
        return JSONResponse(body, 400, media_type="application/problem+json")

    return app


def _create_metadata(request: Request, item_count: int, cursor: str | None) -> dict[str, Any]:
    if cursor is None:
        return {"returnert": item_count}
    next_url = request.url.include_query_params(start=cursor)
    return {"returnert": item_count, "neste": {"start": cursor, "href": str(next_url)}}
