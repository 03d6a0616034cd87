from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Response
from sqlalchemy.orm import Session
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import Receive, Scope, Send

from app.accounts.dependencies import BearerToken
from app.accounts.tokens import authenticate_token
from app.dependencies import AppContext, DatabaseSession
from app.errors import describe_errors
from app.licenses.dependencies import LICENSE_ERRORS, check_license, require_license
from app.roads.catalog import get_county_list, get_municipalities
from app.roads.corridor import encode_corridor, select_tiles
from app.roads.county_pages import encode_county_page
from app.roads.errors import CountyNotFoundError, CountyNotImportedError
from app.roads.references import encode_reference_links
from app.roads.schemas import (
    Corridor,
    CountyList,
    CountyPage,
    Municipality,
    ReferenceLinks,
    ReferenceQuery,
)
from app.roads.tiles import Tile

# Every driving phone calls the corridor route, so it runs in the event loop. It checks the license
# itself, because require_license needs worker threads, whose switches cost a third more CPU time.
corridor_router = APIRouter(
    prefix="/roads",
    tags=["roads"],
    responses=describe_errors(*LICENSE_ERRORS),
)
router = APIRouter(
    prefix="/roads",
    tags=["roads"],
    dependencies=[Depends(require_license)],
    responses=describe_errors(*LICENSE_ERRORS),
)

# Compression is the largest cost of the most frequent request, and this level halves it.
CORRIDOR_GZIP_LEVEL = 1

_TILE_KEY = "-?[0-9]{1,4}:-?[0-9]{1,4}"

Since = Annotated[str | None, Query(description="The `changeToken` of an earlier response")]


class EncodedJsonResponse(Response):
    media_type = "application/json"


class CorridorResponse(EncodedJsonResponse):
    """Compresses at CORRIDOR_GZIP_LEVEL. The application's middleware skips a compressed body."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        middleware = GZipMiddleware(super().__call__, compresslevel=CORRIDOR_GZIP_LEVEL)
        await middleware(scope, receive, send)


@corridor_router.get("/corridor", response_model=Corridor)
async def get_corridor(
    context: AppContext,
    token: BearerToken,
    bbox: Annotated[str, Query(description="west,south,east,north in degrees")],
    tiles: Annotated[
        str | None,
        Query(
            pattern=f"^{_TILE_KEY}(,{_TILE_KEY})*$",
            description="Comma-separated `row:column` keys within `bbox`, nearest first",
        ),
    ] = None,
    since: Since = None,
) -> Response:
    def read_corridor(session: Session) -> str:
        check_license(context, authenticate_token(session, context, token))
        return encode_corridor(session, select_tiles(bbox, tiles), since)

    return CorridorResponse(await context.run_reader(read_corridor))


@router.get(
    "/county/{countyNumber}",
    response_model=CountyPage,
    responses=describe_errors(CountyNotFoundError, CountyNotImportedError),
)
def get_county_page(
    session: DatabaseSession,
    county_number: Annotated[int, Path(alias="countyNumber")],
    since: Since = None,
    cursor: Annotated[str | None, Query(description="The `nextCursor` of the last page")] = None,
) -> Response:
    return EncodedJsonResponse(encode_county_page(session, county_number, since, cursor))


@router.get("/counties")
def list_counties(
    session: DatabaseSession,
    tile: Annotated[str | None, Query(pattern=f"^{_TILE_KEY}$", description="row:column")] = None,
) -> CountyList:
    return get_county_list(session, Tile.from_key(tile) if tile else None)


@router.get("/municipalities")
def list_municipalities(session: DatabaseSession) -> list[Municipality]:
    return get_municipalities(session)


@router.get("/reference", response_model=ReferenceLinks)
def get_reference_links(
    session: DatabaseSession, reference: Annotated[ReferenceQuery, Query()]
) -> Response:
    return EncodedJsonResponse(encode_reference_links(session, reference))
