"""Segments in NVDB's wire format, from a generated network or from recorded pages."""

import json
from collections.abc import Iterable
from itertools import groupby
from pathlib import Path
from typing import Any

from shapely import Point

from dev.network.graph import Edge, Network
from dev.network.roads import Position

RawSegment = dict[str, Any]

FIRST_SEQUENCE_ID = 9_000_001
FIRST_NODE_ID = 9_500_001
START_DATE = "2024-01-01"

_ROAD_TYPE_NAMES = {
    "enkelBilveg": "Enkel bilveg",
    "kanalisertVeg": "Kanalisert veg",
    "rampe": "Rampe",
    "rundkjøring": "Rundkjøring",
    "bilferje": "Bilferje",
    "gangOgSykkelveg": "Gang- og sykkelveg",
}
_HEIGHTS_BY_MEDIUM = {None: 40, "L": 46, "U": 25}


def read_recorded_segments(directory: Path) -> list[RawSegment]:
    """Reads each `*.json` as a page of segments. Pages may overlap."""
    pages = [json.loads(path.read_bytes()) for path in sorted(directory.glob("*.json"))]
    segments = {segment["referanse"]: segment for page in pages for segment in page["objekter"]}
    if not segments:
        raise SystemExit(f"{directory.resolve()} has no *.json page with NVDB segments.")
    return list(segments.values())


def encode_networks(networks: Iterable[Network]) -> list[RawSegment]:
    node_ids: dict[tuple[Position, Position], int] = {}

    def get_node_id(network: Network, position: Position) -> str:
        return str(node_ids.setdefault((network.origin, position), FIRST_NODE_ID + len(node_ids)))

    sequences = [
        (network, list(edges))
        for network in networks
        for _, edges in groupby(network.edges, key=lambda edge: edge.road)
    ]
    return [
        {
            **_encode_edge(network, edge, sequence_id, link_number),
            "startnode": get_node_id(network, edge.start),
            "sluttnode": get_node_id(network, edge.end),
        }
        for sequence_id, (network, edges) in enumerate(sequences, start=FIRST_SEQUENCE_ID)
        for link_number, edge in enumerate(edges, start=1)
    ]


def _encode_edge(network: Network, edge: Edge, sequence_id: int, link_number: int) -> RawSegment:
    road = edge.road
    municipality_number = network.get_municipality_number(edge)
    extent = {
        "veglenkesekvensid": sequence_id,
        "startposisjon": round(edge.start_meters / road.line.length, 8),
        "sluttposisjon": round(edge.end_meters / road.line.length, 8),
    }
    lanes = [str(lane) for lane in road.lanes]
    segment: RawSegment = {
        **extent,
        "href": f"/vegnett/veglenkesekvenser/segmentert/{sequence_id}",
        "metadata": {"startdato": START_DATE},
        "kortform": "{startposisjon}-{sluttposisjon}@{veglenkesekvensid}".format(**extent),
        "veglenkenummer": link_number,
        "segmentnummer": 1,
        "referanse": f"{sequence_id}-{link_number}-1",
        "type": "HOVED",
        "detaljnivå": "Vegtrase og kjørebane",
        "topologinivå": "Vegtrase",
        "typeVeg": _ROAD_TYPE_NAMES[road.road_type],
        "typeVeg_sosi": road.road_type,
        "målemetode": "Geometrisk",
        "feltoversikt": lanes,
        "geometri": _encode_geometry(edge, network.origin) | {"kommune": municipality_number},
        "lengde": round(edge.line.length, 3),
        "fylke": municipality_number // 100,
        "kommune": municipality_number,
        "vegsystemreferanse": _encode_reference(edge),
    }
    if road.center_line is not None:
        segment |= {
            "type": "DETALJERT",
            "detaljnivå": "Kjørebane",
            "topologinivå": "Kjørebane",
            "feltoversikt": [],
            "superstedfesting": {**extent, "retning": "MED", "kjørefelt": lanes},
        }
    if road.name:
        segment["adresse"] = {"id": sequence_id, "navn": road.name, "adressekode": road.number}
    return segment


def _encode_geometry(edge: Edge, origin: Position) -> dict[str, Any]:
    height = _HEIGHTS_BY_MEDIUM[edge.medium]
    points = [f"{origin[0] + x:.3f} {origin[1] + y:.3f} {height}" for x, y in edge.line.coords]
    geometry = {
        "wkt": f"LINESTRING Z ({','.join(points)})",
        "srid": 5973,
        "kvalitet": {},
        "datafangstdato": START_DATE,
        "temakode": 7001,
        "lengde": round(edge.line.length, 3),
    }
    return geometry | {"medium": edge.medium} if edge.medium else geometry


def _encode_reference(edge: Edge) -> dict[str, Any]:
    road = edge.road
    text = f"{road.category}V{road.number}"
    road_system = {"vegkategori": road.category, "fase": "V", "nummer": road.number}
    if road.section is None:
        return {"vegsystem": road_system, "kortform": text}

    text += f" S{road.section}D{road.subsection}"
    from_meter, to_meter = _get_meter_range(edge)
    meter_range = {"fra_meter": from_meter, "til_meter": to_meter}
    range_text = f"m{from_meter:.0f}-{to_meter:.0f}"
    metering = {
        "trafikantgruppe": "G" if road.road_type == "gangOgSykkelveg" else "K",
        "retning": road.meter_direction,
    }
    section = {
        "strekning": road.section,
        "delstrekning": road.subsection,
        "arm": False,
        "adskilte_løp": "Nei",
        **metering,
    }
    part = road.part
    if part is None:
        return {
            "vegsystem": road_system,
            "strekning": {**section, **meter_range},
            "kortform": f"{text} {range_text}",
        }

    system_key, part_key = (
        ("kryssystem", "kryssdel") if part.kind == "KD" else ("sideanlegg", "sideanleggsdel")
    )
    return {
        "vegsystem": road_system,
        "strekning": {**section, "meter": round(part.anchor_meter, 3)},
        system_key: {system_key: 1001, part_key: part.number, **metering, **meter_range},
        "kortform": f"{text} m{part.anchor_meter:.0f} {part.kind}{part.number} {range_text}",
    }


def _get_meter_range(edge: Edge) -> list[float]:
    road = edge.road
    meters = [edge.start_meters, edge.end_meters]
    if road.center_line is not None:
        meters = [road.center_line.project(Point(node)) for node in (edge.start, edge.end)]
    if road.meter_direction == "MOT":
        meters = [abs(road.line.length - meter) for meter in meters]
    return sorted(round(meter, 3) for meter in meters)
