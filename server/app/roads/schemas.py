from collections.abc import Iterable
from datetime import datetime
from typing import Literal, Self

from pydantic import Field, model_validator

from app.schemas import ApiModel

RoadCategory = Literal["E", "R", "F", "K", "P", "S"]
RoadPhase = Literal["V", "A", "P", "F"]
ReferencePartKind = Literal["KD", "SD"]
TravelDirection = Literal["both", "forward", "backward"]
RoadType = Literal["road", "ramp", "roundabout", "footCycle", "ferry"]
StructureType = Literal["tunnel", "bridge"]

_MAX_INTEGER = 2**31 - 1


class ReferencePart(ApiModel):
    kind: ReferencePartKind
    number: int
    anchor_meter: int


class RoadLink(ApiModel):
    """One NVDB segment. The geometry, positions and nodes are oriented so that metres ascend."""

    id: str
    sequence_id: int
    start_pos: float
    end_pos: float
    road_category: RoadCategory | None
    phase: RoadPhase | None
    road_number: int | None
    section: int | None
    subsection: int | None
    from_meter: float | None
    to_meter: float | None
    geometry: list[tuple[float, float]]
    """Latitude and longitude."""
    county: int
    changed_at: datetime
    municipality_number: int
    reference_part: ReferencePart | None
    start_node_id: str
    end_node_id: str
    travel_direction: TravelDirection
    road_type: RoadType
    structure_type: StructureType | None
    street_name: str | None


class LinkBody(ApiModel):
    links: list[RoadLink]

    def encode_with_links(self, documents: Iterable[str]) -> str:
        """Returns the JSON body with `documents`, which are encoded RoadLinks, as its links."""
        other_members = self.model_dump_json(exclude={"links"}).removeprefix("{")
        return f'{{"links":[{",".join(documents)}],{other_members}'


class CorridorTile(ApiModel):
    key: str
    county: int | None
    """The county with most links in the tile, or the nearest one; null far from Norway."""
    is_complete: bool
    """False if a county that is not imported yet might reach the tile. No links are sent."""


class Corridor(LinkBody):
    tiles: list[CorridorTile]
    """The first of the requested tiles. The others did not fit and must be requested again."""
    deleted_ids: list[str]
    is_delta: bool
    """False without a usable `since`: `links` is then the full content of the complete tiles."""
    change_token: str


class CoverageArea(ApiModel):
    counties: list[int]
    """The tiles are complete once all of these counties are downloaded."""
    runs: list[tuple[int, int, int]]
    """Row, first column and last column."""


class CountyPage(LinkBody):
    deleted_ids: list[str]
    starts_full_reload: bool
    """If true, the county consists only of the links from this page on."""
    progress: int
    """Percent, including this page."""
    next_cursor: str | None
    change_token: str | None
    """Set on the last page."""
    coverage: list[CoverageArea] | None
    """Set on the last page, unless it is unchanged since `since`."""


class County(ApiModel):
    number: int
    name: str
    link_count: int
    download_bytes: int
    """Estimated size of a compressed full download."""
    storage_bytes: int
    """Size of the links as JSON."""
    change_token: str | None
    """Null until the county is imported."""


class CountyList(ApiModel):
    counties: list[County]
    tile_county: int | None
    """The county of the `tile` parameter."""


class Municipality(ApiModel):
    number: int
    name: str
    county: int


class ReferenceQuery(ApiModel):
    road_category: RoadCategory
    phase: RoadPhase
    road_number: int = Field(ge=1, le=99_999)
    section: int = Field(ge=0, le=_MAX_INTEGER)
    subsection: int = Field(ge=0, le=_MAX_INTEGER)
    meter: float = Field(ge=0, allow_inf_nan=False)
    municipality_number: int | None = Field(None, ge=1, le=9999)
    part_kind: ReferencePartKind | None = None
    part_number: int | None = Field(None, ge=0, le=_MAX_INTEGER)
    part_meter: float | None = Field(None, ge=0, allow_inf_nan=False)

    @model_validator(mode="after")
    def check_part(self) -> Self:
        if [self.part_kind, self.part_number, self.part_meter].count(None) not in (0, 3):
            raise ValueError("partKind, partNumber and partMeter must be given together")
        return self


class ReferenceLinks(LinkBody):
    is_complete: bool
    """False if a county that is not imported yet might have the reference."""
