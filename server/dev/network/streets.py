"""Grows residential streets from a network's main roads."""

from collections.abc import Sequence
from itertools import product
from math import cos, pi, sin
from random import Random
from typing import NamedTuple

from shapely import LineString, MultiLineString, Point, STRtree, get_coordinates, multilinestrings
from shapely.geometry.base import BaseGeometry

from dev.network.roads import Road, create_curve, cut_line, get_angle, get_position

NAME_STEMS = (
    "Bjørke", "Furu", "Gran", "Eike", "Lønne", "Rogne", "Hassel", "Selje", "Osp", "Linde",
    "Kirke", "Skole", "Mølle", "Sag", "Smie", "Prestegårds", "Seter", "Bekke", "Kvern", "Varde",
    "Blåbær", "Kløver", "Lyng", "Konvall", "Blåveis", "Trost", "Svale", "Lerke", "Ugle", "Tiur",
    "Elg", "Rådyr", "Hare", "Reve", "Gaupe", "Sol", "Utsikts", "Teglverks", "Fjell", "Enge",
)  # fmt: skip
NAME_ENDINGS = (
    "veien", "bakken", "lia", "svingen", "stien", "faret", "åsen", "stubben", "toppen", "kroken",
)  # fmt: skip

STEP_METERS = 70
MIN_LENGTH_METERS = 105
CLEARANCE_METERS = 42


class _Level(NamedTuple):
    spacing_range_meters: tuple[int, int]
    length_range_meters: tuple[int, int]


# Streets off a main road, streets off those, and so on.
LEVELS = (
    _Level((80, 230), (500, 1100)),
    _Level((35, 85), (250, 650)),
    _Level((60, 140), (110, 280)),
)


def grow_streets(main_roads: Sequence[Road], area: BaseGeometry, seed: int) -> list[Road]:
    """Returns named streets inside `area`, each connected to `main_roads`."""
    random = Random(seed)
    names = ["".join(parts) for parts in product(NAME_STEMS, NAME_ENDINGS)]
    random.shuffle(names)
    lines = [road.line for road in main_roads]
    parents = list(lines)
    for level in LEVELS:
        first_index = len(lines)
        candidates = [
            candidate
            for parent in parents
            for candidate in _create_branches(parent, level, area, random)
        ]
        random.shuffle(candidates)
        for candidate in candidates:
            tree = STRtree(lines)
            nearby_indexes = tree.query(candidate.envelope.buffer(CLEARANCE_METERS))
            line = _fit_street(candidate, multilinestrings(tree.geometries[nearby_indexes]), area)
            if line is not None:
                lines.append(line)
        parents = lines[first_index:]
    return [
        Road(
            line,
            category="K" if line.length > 150 else "P",
            number=1001 + index,
            name=name,
            meter_direction="MOT" if index % 10 == 0 else "MED",
        )
        for index, (line, name) in enumerate(zip(lines[len(main_roads) :], names, strict=False))
    ]


def _create_branches(
    parent: LineString, level: _Level, area: BaseGeometry, random: Random
) -> list[LineString]:
    """Returns winding lines that leave `parent` at a right angle, on alternating sides."""
    branches = []
    distance, side = 20, 1
    while (distance := distance + random.randint(*level.spacing_range_meters)) < parent.length - 30:
        side = -side
        points = [get_position(parent, distance)]
        if not area.contains(Point(points[0])):
            continue
        angle = get_angle(parent, distance) + side * pi / 2
        curvature = 0.0
        for _ in range(random.randint(*level.length_range_meters) // STEP_METERS + 1):
            x, y = points[-1]
            points.append((x + STEP_METERS * cos(angle), y + STEP_METERS * sin(angle)))
            curvature = 0.4 * curvature + random.gauss(0, 0.22)
            angle += curvature
        branches.append(create_curve(points))
    return branches


def _fit_street(
    candidate: LineString, existing: MultiLineString, area: BaseGeometry
) -> LineString | None:
    """Ends `candidate` at the first road that it meets, or as a dead end clear of other roads."""
    junction_meters = _find_first_crossing(candidate, existing)
    end_meters = min(
        junction_meters, _find_first_crossing(candidate, area.boundary), candidate.length
    )
    margin_meters = CLEARANCE_METERS + 10
    while end_meters >= MIN_LENGTH_METERS:
        end_margin_meters = margin_meters if end_meters == junction_meters else 0
        interior = cut_line(candidate, margin_meters, end_meters - end_margin_meters)
        if interior.distance(existing) > CLEARANCE_METERS:
            return cut_line(candidate, 0, end_meters)
        end_meters -= STEP_METERS
    return None


def _find_first_crossing(line: LineString, other: BaseGeometry) -> float:
    distances = [line.project(Point(xy)) for xy in get_coordinates(line.intersection(other))]
    return min((distance for distance in distances if distance > 1), default=float("inf"))
