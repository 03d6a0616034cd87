"""The roads of a generated network. Coordinates are metres east and north of its origin."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from math import atan2, cos, sin
from typing import Literal

import numpy as np
from shapely import LineString, get_coordinates, linestrings

Position = tuple[float, float]

SMOOTHING_PASS_COUNT = 4


@dataclass(frozen=True)
class Structure:
    """A bridge (medium L) or tunnel (U) between two distances along a road."""

    medium: Literal["L", "U"]
    start_meters: float
    end_meters: float


@dataclass(frozen=True)
class Part:
    kind: Literal["KD", "SD"]
    number: int
    anchor_meter: float


@dataclass(frozen=True, eq=False)
class Road:
    """One NVDB link sequence."""

    line: LineString
    category: str
    number: int
    name: str | None = None
    # None gives a partial reference.
    section: int | None = 1
    subsection: int = 1
    part: Part | None = None
    road_type: str = "enkelBilveg"
    # Odd lanes run along `line`, even lanes against it.
    lanes: tuple[int, ...] = (1, 2)
    # With MOT, metres descend along `line`.
    meter_direction: Literal["MED", "MOT"] = "MED"
    # Set on a carriageway, which takes its metres from this line.
    center_line: LineString | None = None
    structures: tuple[Structure, ...] = ()

    def get_medium(self, distance_meters: float) -> str | None:
        for structure in self.structures:
            if structure.start_meters < distance_meters < structure.end_meters:
                return structure.medium
        return None


def create_curve(control_points: Sequence[Position]) -> LineString:
    """Rounds the corners of a polyline with Chaikin's algorithm, keeping both ends."""
    points = list(control_points)
    for _ in range(SMOOTHING_PASS_COUNT):
        inner_points = [
            (x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction)
            for (x1, y1), (x2, y2) in pairwise(points)
            for fraction in (0.25, 0.75)
        ]
        points = [points[0], *inner_points, points[-1]]
    return linestrings(points).simplify(0.1)


def cut_line(line: LineString, start_meters: float, end_meters: float) -> LineString:
    """Equals shapely.ops.substring, which is too slow for thousands of candidate streets."""
    points = get_coordinates(line)
    distances = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(points, axis=0).T))])
    is_inside = (distances > start_meters) & (distances < end_meters)
    start, end = get_coordinates(line.interpolate([start_meters, end_meters]))
    return linestrings([start, *points[is_inside], end])


def get_angle(line: LineString, distance_meters: float) -> float:
    """Returns the direction of `line` in radians, counterclockwise from east."""
    before = line.interpolate(max(distance_meters - 5, 0))
    after = line.interpolate(distance_meters + 5)
    return atan2(after.y - before.y, after.x - before.x)


def get_position(line: LineString, distance_meters: float, right_meters: float = 0) -> Position:
    point = line.interpolate(distance_meters)
    angle = get_angle(line, distance_meters)
    return (point.x + right_meters * sin(angle), point.y - right_meters * cos(angle))


def trace_parallel(
    line: LineString, start_meters: int, end_meters: int, right_meters: float
) -> list[Position]:
    return [
        get_position(line, distance, right_meters)
        for distance in range(start_meters, end_meters + 1, 25)
    ]
