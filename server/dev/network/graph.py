"""Cuts roads into edges that share a node wherever the roads meet on one level."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import pairwise
from math import ceil

from pyproj import Proj
from shapely import LineString, Point, Polygon, STRtree, get_coordinates

from dev.network.roads import Position, Road, cut_line

UTM33 = Proj("EPSG:25833")

SNAP_METERS = 0.5
MAX_EDGE_METERS = 220


@dataclass(frozen=True)
class Edge:
    """The part of `road` between two distances along it: one NVDB segment."""

    road: Road
    start_meters: float
    end_meters: float
    # Edges that share a node have identical end coordinates.
    line: LineString

    @property
    def start(self) -> Position:
        x, y = self.line.coords[0]
        return (x, y)

    @property
    def end(self) -> Position:
        x, y = self.line.coords[-1]
        return (x, y)

    @property
    def medium(self) -> str | None:
        return self.road.get_medium((self.start_meters + self.end_meters) / 2)


@dataclass(frozen=True)
class Network:
    # UTM33 easting and northing of position (0, 0).
    origin: Position
    edges: list[Edge]
    get_municipality_number: Callable[[Edge], int]


def split_roads(roads: Sequence[Road], borders: Sequence[LineString] = ()) -> list[Edge]:
    """Cuts `roads` at junctions, structures and `borders`, and removes roundabout interiors."""
    tree = STRtree([road.line for road in roads])
    islands = [Polygon(road.line).buffer(-1) for road in roads if road.road_type == "rundkjøring"]
    junctions: dict[Road, list[Point]] = {road: [] for road in roads}
    for index, other_index in tree.query(tree.geometries, "dwithin", SNAP_METERS).T:
        if index < other_index:
            points = _find_junctions(roads[index], roads[other_index])
            junctions[roads[index]] += points
            junctions[roads[other_index]] += points
    nodes = STRtree([point for points in junctions.values() for point in points])
    edges = [
        _create_edge(road, start_meters, end_meters, nodes)
        for road in roads
        for start_meters, end_meters in pairwise(_get_cuts(road, junctions[road], borders))
    ]
    return [edge for edge in edges if not any(island.intersects(edge.line) for island in islands)]


def _find_junctions(road: Road, other: Road) -> list[Point]:
    crossings = [Point(xy) for xy in get_coordinates(road.line.intersection(other.line))]
    ends = [Point(each.line.coords[index]) for each in (road, other) for index in (0, -1)]
    return [
        point
        for point in ends + crossings
        if all(
            each.line.distance(point) < SNAP_METERS
            and each.get_medium(each.line.project(point)) is None
            for each in (road, other)
        )
    ]


def _get_cuts(road: Road, junctions: list[Point], borders: Sequence[LineString]) -> list[float]:
    """Returns the ascending distances along `road` at which an edge starts or ends."""
    line = road.line
    border_points = [
        Point(xy) for border in borders for xy in get_coordinates(line.intersection(border))
    ]
    distances = [line.project(point) for point in junctions + border_points]
    for structure in road.structures:
        distances += [structure.start_meters, structure.end_meters]
    cuts = [0.0]
    for distance in [*sorted(distances), line.length]:
        previous = cuts[-1]
        gap = distance - previous
        if gap > SNAP_METERS:
            edge_count = ceil(gap / MAX_EDGE_METERS)
            cuts += [previous + gap * (index + 1) / edge_count for index in range(edge_count)]
    return cuts


def _create_edge(road: Road, start_meters: float, end_meters: float, nodes: STRtree) -> Edge:
    points = list(cut_line(road.line, start_meters, end_meters).coords)
    for index in (0, -1):
        node_indexes = nodes.query(Point(points[index]), "dwithin", 2 * SNAP_METERS)
        if len(node_indexes) > 0:
            points[index] = nodes.geometries[min(node_indexes)].coords[0]
    return Edge(road, start_meters, end_meters, LineString(points))
