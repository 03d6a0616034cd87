"""Lists the counties and municipalities."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.roads.changes import encode_token
from app.roads.counties import COUNTIES
from app.roads.coverage import describe_tiles
from app.roads.mirror import get_county_states, get_mirror
from app.roads.models import StoredMunicipality
from app.roads.schemas import County, CountyList, Municipality
from app.roads.tiles import Tile

# Compressed size over JSON size, as `python -m benchmarks.recorded_roads` measures it.
COMPRESSION_RATIO = 0.14


def get_county_list(session: Session, tile: Tile | None) -> CountyList:
    states = get_county_states(session)
    mirror = get_mirror(session)
    counties = []
    for number, area in COUNTIES.items():
        state = states[number] if number in states and states[number].imported_at else None
        document_bytes = state.document_bytes if state else 0
        counties.append(
            County(
                number=number,
                name=area.name,
                link_count=state.link_count if state else 0,
                download_bytes=round(document_bytes * COMPRESSION_RATIO),
                storage_bytes=document_bytes,
                change_token=encode_token(mirror, state.revision) if state else None,
            )
        )
    tile_county = describe_tiles(session, [tile])[0].county if tile else None
    return CountyList(counties=counties, tile_county=tile_county)


def get_municipalities(session: Session) -> list[Municipality]:
    query = select(StoredMunicipality).order_by(StoredMunicipality.number)
    return [Municipality.model_validate(row) for row in session.scalars(query)]
