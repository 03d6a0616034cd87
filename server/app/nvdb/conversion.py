"""Converts NVDB segments to RoadLinks."""

import logging
import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, time
from math import floor
from typing import Any

import shapely
from pydantic import ValidationError
from pyproj import Transformer

from app.nvdb.schemas import MeteredPart, Reference, Segment, SegmentIdentity
from app.roads.counties import COUNTIES, NATIONAL_BOUNDS
from app.roads.schemas import ReferencePart, RoadLink, RoadType, StructureType, TravelDirection

logger = logging.getLogger(__name__)

SIMPLIFICATION_TOLERANCE_METERS = 0.1
COORDINATE_DECIMALS = 6

# Without `Vegtrase`, the abstract centre line that duplicates a divided road's carriageways.
DETAIL_LEVELS = {"Vegtrase og kjørebane": "VTKB", "Kjørebane": "KB", "Kjørefelt": "KF"}
ROAD_TYPES: dict[str, RoadType] = {
    "enkelBilveg": "road",
    "kanalisertVeg": "road",
    "gatetun": "road",
    "rampe": "ramp",
    "rundkjøring": "roundabout",
    "bilferje": "ferry",
    "gangOgSykkelveg": "footCycle",
    "sykkelveg": "footCycle",
    "gangveg": "footCycle",
    "gågate": "footCycle",
}
_STRUCTURE_TYPES: dict[str | None, StructureType] = {
    "L": "bridge",  # In the air
    "U": "tunnel",  # Underground
    "B": "tunnel",  # In a building
    "W": "tunnel",  # Under the seabed
    "J": "tunnel",  # Under a glacier
}
_OPPOSITE_DIRECTIONS: dict[TravelDirection, TravelDirection] = {
    "both": "both",
    "forward": "backward",
    "backward": "forward",
}

# EPSG:4326 has latitude first, like RoadLink.geometry.
_TO_WGS84 = Transformer.from_crs("EPSG:25833", "EPSG:4326")


@dataclass(frozen=True)
class Conversion:
    links: list[RoadLink]
    # None for a segment whose id is unreadable too.
    malformed_ids: list[str | None]


def convert_segments(raw_segments: Iterable[Any]) -> Conversion:
    """Converts the segments that the mirror holds. A malformed one is logged and skipped."""
    links = []
    malformed_ids = []
    for raw_segment in raw_segments:
        try:
            segment = Segment.model_validate(raw_segment)
            if _is_mirrored(segment):
                links.append(_convert_segment(segment))
        except (ValueError, shapely.errors.ShapelyError) as error:
            malformed_ids.append(_read_segment_id(raw_segment))
            logger.warning("Skipped malformed NVDB segment %.200r: %s", raw_segment, error)
    return Conversion(links, malformed_ids)


def _read_segment_id(raw_segment: Any) -> str | None:
    try:
        return SegmentIdentity.model_validate(raw_segment).id
    except ValidationError:
        return None


def _is_mirrored(segment: Segment) -> bool:
    if segment.detail_level not in DETAIL_LEVELS or segment.road_type not in ROAD_TYPES:
        return False
    road_system = segment.reference.road_system
    if road_system is None:
        return ROAD_TYPES[segment.road_type] != "footCycle"
    return road_system.phase in ("V", "A")


def _convert_segment(segment: Segment) -> RoadLink:
    road_system, section = segment.reference.road_system, segment.reference.section
    metered_part, reference_part = _get_parts(segment.reference)
    is_closed_to_cars = metered_part is not None and metered_part.traffic_group == "G"
    link = RoadLink(
        id=segment.id,
        sequence_id=segment.sequence_id,
        start_pos=segment.start_position,
        end_pos=segment.end_position,
        road_category=road_system.category if road_system and road_system.category != "U" else None,
        phase=road_system.phase if road_system else None,
        road_number=road_system.number if road_system else None,
        section=section.number if section else None,
        subsection=section.subsection if section else None,
        from_meter=metered_part.from_meter if metered_part else None,
        to_meter=metered_part.to_meter if metered_part else None,
        geometry=_convert_geometry(segment.wkt),
        county=_check_county(segment.county),
        changed_at=datetime.combine(segment.start_date, time(), UTC),
        municipality_number=segment.municipality,
        reference_part=reference_part,
        start_node_id=segment.start_node,
        end_node_id=segment.end_node,
        travel_direction=_get_travel_direction(segment.lanes or segment.carriageway_lanes or []),
        road_type="footCycle" if is_closed_to_cars else ROAD_TYPES[segment.road_type],
        structure_type=_STRUCTURE_TYPES.get(segment.medium),
        street_name=segment.street_name,
    )
    return _reverse_link(link) if metered_part and metered_part.direction == "MOT" else link


def _get_parts(reference: Reference) -> tuple[MeteredPart | None, ReferencePart | None]:
    """Returns the part that has the segment's metres, and the KD or SD part, if any."""
    part = reference.junction_part or reference.facility_part
    if part is None:
        return reference.section, None
    # Without the anchor, the part's metres would be read as metres of the main line.
    if reference.section is None or reference.section.anchor_meter is None:
        return None, None
    return part, ReferencePart(
        kind="KD" if reference.junction_part else "SD",
        number=part.number,
        # NVDB rounds half up, and round() rounds half to even.
        anchor_meter=floor(reference.section.anchor_meter + 0.5),
    )


def _check_county(county_number: int) -> int:
    if county_number not in COUNTIES:
        raise ValueError(f"fylke {county_number} is not a current county")
    return county_number


def _convert_geometry(wkt: str) -> list[tuple[float, float]]:
    line = shapely.from_wkt(wkt)
    if not isinstance(line, shapely.LineString) or line.is_empty:
        raise ValueError(f"geometri.wkt is not a line: {wkt:.40}")
    simplified = line.simplify(SIMPLIFICATION_TOLERANCE_METERS, preserve_topology=False)
    eastings, northings = shapely.get_coordinates(simplified).T.tolist()
    geometry = [
        (round(lat, COORDINATE_DECIMALS), round(lon, COORDINATE_DECIMALS))
        for lat, lon in zip(*_TO_WGS84.transform(eastings, northings), strict=True)
    ]
    if not all(NATIONAL_BOUNDS.contains_point(lat, lon) for lat, lon in geometry):
        raise ValueError(f"geometri.wkt lies outside Norway: {wkt:.80}")
    return geometry


def _get_travel_direction(lane_codes: list[str]) -> TravelDirection:
    """Odd lanes run along the geometry. Cycle lanes (suffix S) can run against a one-way street."""
    matches = [re.match(r"\d+", code) for code in lane_codes if "S" not in code]
    parities = {int(match[0]) % 2 for match in matches if match}
    if parities == {1}:
        return "forward"
    if parities == {0}:
        return "backward"
    return "both"


def _reverse_link(link: RoadLink) -> RoadLink:
    return link.model_copy(
        update={
            "geometry": link.geometry[::-1],
            "start_pos": link.end_pos,
            "end_pos": link.start_pos,
            "start_node_id": link.end_node_id,
            "end_node_id": link.start_node_id,
            "travel_direction": _OPPOSITE_DIRECTIONS[link.travel_direction],
        }
    )
