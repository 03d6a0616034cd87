"""Named routes through the town, from which the dev app's track player makes fixes."""

from collections import defaultdict
from heapq import heappop, heappush
from itertools import count, groupby, pairwise
from math import dist
from typing import NamedTuple

from shapely import Point, STRtree

from app.schemas import ApiModel
from dev.network import town
from dev.network.graph import UTM33, Edge, Network
from dev.network.roads import Position, get_position


class Drive(ApiModel):
    id: str
    name: str
    speed_meters_per_second: float
    path: list[tuple[float, float]]
    """Latitude and longitude."""
    tunnel_ranges: list[tuple[float, float]]
    """Metres along `path`."""


class _Plan(NamedTuple):
    id: str
    name: str
    speed_meters_per_second: float
    waypoints: list[Position]
    is_on_foot: bool = False


class _Step(NamedTuple):
    edge: Edge
    # In the direction of travel.
    positions: list[Position]


def _get_westbound_position(meter: float) -> Position:
    return get_position(town.MOTORWAY, meter, town.CARRIAGEWAY_OFFSET_METERS)


_PLANS = (
    _Plan(
        "motorway",
        "E18 under the overpass and across the county border",
        25,
        [_get_westbound_position(meter) for meter in (town.OVERPASS_METER - 550, 6500)],
    ),
    _Plan(
        "ramp",
        "Ramp and roundabouts",
        11,
        [_get_westbound_position(town.INTERCHANGE_METER - 600), town.QUAY],
    ),
    _Plan(
        "tunnel",
        "Tunnel",
        22,
        [
            _get_westbound_position(town.TUNNEL.start_meters - 400),
            _get_westbound_position(town.TUNNEL.end_meters + 600),
        ],
    ),
    _Plan("streets", "Town streets", 8, [(900, -1100), (600, -450), (-300, -350), (-300, -1200)]),
    _Plan("walk", "Walk on the cycle path", 1.4, [(600, -830), (1500, -570)], is_on_foot=True),
)


def create_drives(network: Network) -> list[Drive]:
    return [_create_drive(network, plan) for plan in _PLANS]


def _create_drive(network: Network, plan: _Plan) -> Drive:
    edges = [
        edge
        for edge in network.edges
        if (edge.road.road_type == "gangOgSykkelveg") == plan.is_on_foot
    ]
    nodes = [_find_nearest_node(edges, waypoint) for waypoint in plan.waypoints]
    steps_by_node = _index_steps(edges)
    steps = [
        step for start, end in pairwise(nodes) for step in _find_path(steps_by_node, start, end)
    ]
    positions = [nodes[0], *(position for step in steps for position in step.positions[1:])]
    easting, northing = network.origin
    lon_lats = [UTM33(easting + x, northing + y, inverse=True) for x, y in positions]
    return Drive(
        id=plan.id,
        name=plan.name,
        speed_meters_per_second=plan.speed_meters_per_second,
        path=[(round(lat, 7), round(lon, 7)) for lon, lat in lon_lats],
        tunnel_ranges=_find_tunnel_ranges(steps),
    )


def _find_nearest_node(edges: list[Edge], position: Position) -> Position:
    """Finds the nearest edge first, because the nearest node may be on the other carriageway."""
    edge: Edge = edges[STRtree([edge.line for edge in edges]).nearest(Point(position))]
    return min(edge.start, edge.end, key=lambda node: dist(node, position))


def _index_steps(edges: list[Edge]) -> dict[Position, list[_Step]]:
    steps_by_node = defaultdict(list)
    for edge in edges:
        positions = list(edge.line.coords)
        for parity in {lane % 2 for lane in edge.road.lanes}:
            step = _Step(edge, positions if parity else positions[::-1])
            steps_by_node[step.positions[0]].append(step)
    return steps_by_node


def _find_path(
    steps_by_node: dict[Position, list[_Step]], start: Position, end: Position
) -> list[_Step]:
    """Dijkstra's algorithm."""
    tie_breaker = count()
    queue: list[tuple[float, int, Position, list[_Step]]] = [(0, next(tie_breaker), start, [])]
    visited_nodes = set()
    while queue:
        length, _, node, path = heappop(queue)
        if node == end:
            return path
        if node not in visited_nodes:
            visited_nodes.add(node)
            for step in steps_by_node[node]:
                next_length = length + step.edge.line.length
                heappush(queue, (next_length, next(tie_breaker), step.positions[-1], [*path, step]))
    raise ValueError(f"No path leads from {start} to {end}")


def _find_tunnel_ranges(steps: list[_Step]) -> list[tuple[float, float]]:
    ranges = []
    start_meters = 0.0
    for medium, group in groupby(steps, key=lambda step: step.edge.medium):
        end_meters = start_meters + sum(step.edge.line.length for step in group)
        if medium == "U":
            ranges.append((round(start_meters, 1), round(end_meters, 1)))
        start_meters = end_meters
    return ranges
