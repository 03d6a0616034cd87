"""A fictional fjord town on the E18, on the border between Akershus and Buskerud."""

from dataclasses import replace

from shapely import LineString, Point, Polygon, union_all
from shapely.geometry.base import BaseGeometry

from dev.network.graph import UTM33, Edge, Network, split_roads
from dev.network.roads import (
    Part,
    Position,
    Road,
    Structure,
    create_curve,
    get_position,
    trace_parallel,
)
from dev.network.streets import grow_streets

ASKER = 3203
LIER = 3312
BORDER_X = -1300

# Metres ascend westwards, so the right-hand side is the north side.
MOTORWAY = create_curve([
    (3400, 1500), (2600, 750), (1700, 620), (900, 60), (-300, -20), (-1100, 330),
    (-2000, 160), (-2700, -420), (-3700, -560), (-4500, -1100),
])  # fmt: skip
MOTORWAY_SECTION = 50
CARRIAGEWAY_OFFSET_METERS = 7
OVERPASS_METER = 1750
INTERCHANGE_METER = 3550
LAY_BY_METER = 5600
TUNNEL = Structure("U", 6900, 7750)

NORTH_ROUNDABOUT = get_position(MOTORWAY, INTERCHANGE_METER, 105)
SOUTH_ROUNDABOUT = get_position(MOTORWAY, INTERCHANGE_METER, -105)
TOWN_SQUARE = (260.0, -820.0)
QUAY = (420.0, -1560.0)
ISLAND_QUAY = (1050.0, -2650.0)


def create_town() -> Network:
    old_highway = _create_old_highway()
    shore_road = _create_shore_road()
    harbour_road = _create_harbour_road()
    main_roads = [
        old_highway,
        shore_road,
        harbour_road,
        *_create_collector_roads(old_highway, shore_road),
    ]
    motorway_roads = [*_create_carriageways(), *_create_ramps(), _create_lay_by()]
    roundabouts = [
        _create_roundabout(center, harbour_road)
        for center in (TOWN_SQUARE, SOUTH_ROUNDABOUT, NORTH_ROUNDABOUT)
    ]
    streets = grow_streets(main_roads, _get_built_up_area(motorway_roads + roundabouts), seed=7)
    roads = [
        *motorway_roads,
        *main_roads,
        *roundabouts,
        _create_cycle_path(shore_road),
        *_create_outlying_roads(harbour_road),
        *streets,
    ]
    border = LineString([(BORDER_X, -5000), (BORDER_X, 5000)])
    return Network(UTM33(10.37, 59.815), split_roads(roads, [border]), _get_municipality_number)


def _get_municipality_number(edge: Edge) -> int:
    return ASKER if edge.line.centroid.x > BORDER_X else LIER


def _get_built_up_area(excluded_roads: list[Road]) -> BaseGeometry:
    outline = Polygon([
        (2750, 1350), (1700, 1400), (900, 1050), (100, 1150), (-900, 1000), (-2100, 950),
        (-2350, 400), (-2100, -750), (-1100, -1150), (-200, -1450), (900, -1430),
        (1700, -900), (2400, -250), (2800, 500),
    ])  # fmt: skip
    return outline.difference(
        union_all([road.line.buffer(27) for road in excluded_roads])
    ).simplify(1)


def _get_nearest_position(road: Road, position: Position) -> Position:
    return get_position(road.line, road.line.project(Point(position)))


def _add_motorway_bridge(road: Road) -> Road:
    crossing_meters = road.line.project(road.line.intersection(MOTORWAY).centroid)
    return replace(road, structures=(Structure("L", crossing_meters - 24, crossing_meters + 24),))


def _create_motorway_road(line: LineString) -> Road:
    return Road(line, "E", 18, section=MOTORWAY_SECTION, lanes=(1,))


def _create_carriageways() -> list[Road]:
    """Both are drawn westwards, as in NVDB, so the eastbound one runs against its geometry."""
    return [
        replace(
            _create_motorway_road(
                LineString(trace_parallel(MOTORWAY, 0, int(MOTORWAY.length), right_meters))
            ),
            name="Drammensveien",
            road_type="kanalisertVeg",
            lanes=lanes,
            center_line=MOTORWAY,
            structures=(TUNNEL,),
        )
        for right_meters, lanes in (
            (CARRIAGEWAY_OFFSET_METERS, (1, 3)),
            (-CARRIAGEWAY_OFFSET_METERS, (2, 4)),
        )
    ]


def _create_ramps() -> list[Road]:
    """Returns the exit and the entry of each carriageway: a diamond interchange."""
    profile = ((400, CARRIAGEWAY_OFFSET_METERS), (300, 14), (170, 28), (70, 85), (0, 105))
    ramps = []
    for number, (side, direction) in enumerate(((1, -1), (1, 1), (-1, 1), (-1, -1)), start=1):
        points = [
            get_position(MOTORWAY, INTERCHANGE_METER + direction * along, side * right)
            for along, right in profile
        ]
        is_entry = side == direction
        road = _create_motorway_road(create_curve(points[::-1] if is_entry else points))
        ramps.append(replace(road, road_type="rampe", part=Part("KD", number, INTERCHANGE_METER)))
    return ramps


def _create_lay_by() -> Road:
    offset = CARRIAGEWAY_OFFSET_METERS
    profile = ((0, offset), (50, 16), (85, 30), (165, 30), (200, 16), (250, offset))
    line = create_curve(
        [get_position(MOTORWAY, LAY_BY_METER + along, right) for along, right in profile]
    )
    return replace(_create_motorway_road(line), part=Part("SD", 1, LAY_BY_METER))


def _create_old_highway() -> Road:
    """It runs 30 m beside the westbound carriageway for 1.5 km, and all of it is MOT."""
    east_half = create_curve([
        (3150, 1750), get_position(MOTORWAY, 600, 70),
        *trace_parallel(MOTORWAY, 900, 2500, 37)[::4],
        get_position(MOTORWAY, 2750, 60), (600, 390), (300, 370),
    ])  # fmt: skip
    west_half = create_curve(
        [(300, 370), (-150, 350), (-800, 640), (-1500, 600), (-2200, 520), (-3000, 750)]
    )
    line = LineString([*east_half.coords, *west_half.coords[1:]])
    return Road(line, "F", 1420, "Gamle Drammensvei", section=2, meter_direction="MOT")


def _create_shore_road() -> Road:
    x, y = TOWN_SQUARE
    line = create_curve([
        (3100, 150), (2300, 50), (1700, -420), (1100, -860), (x + 300, y), (x - 300, y),
        (-600, -900), (-1200, -520), (-1900, -520), (-2500, -1100), (-3200, -1350),
    ])  # fmt: skip
    return Road(line, "F", 165, "Strandveien", section=3)


def _create_harbour_road() -> Road:
    x, y = TOWN_SQUARE
    line = create_curve([
        QUAY, (400, -1300), (x, y - 200), (x, y + 200),
        get_position(MOTORWAY, INTERCHANGE_METER, -300), SOUTH_ROUNDABOUT, NORTH_ROUNDABOUT,
        get_position(MOTORWAY, INTERCHANGE_METER, 300), (330, 750), (50, 1250), (250, 1900),
    ])  # fmt: skip
    return _add_motorway_bridge(Road(line, "F", 203, "Storgata"))


def _create_collector_roads(old_highway: Road, shore_road: Road) -> list[Road]:
    """Returns the two municipal roads that cross the motorway without ramps."""
    east_line = create_curve([
        _get_nearest_position(shore_road, (2050, -150)),
        get_position(MOTORWAY, OVERPASS_METER + 40, -420),
        get_position(MOTORWAY, OVERPASS_METER, -150),
        get_position(MOTORWAY, OVERPASS_METER, 200),
        (1950, 1150), (1700, 1600),
    ])  # fmt: skip
    west_line = create_curve([
        _get_nearest_position(shore_road, (-850, -750)), (-680, -420), (-800, -50), (-640, 330),
        _get_nearest_position(old_highway, (-560, 540)),
    ])  # fmt: skip
    return [
        _add_motorway_bridge(Road(east_line, "K", 1794, "Høgdaveien")),
        _add_motorway_bridge(Road(west_line, "K", 1630, "Grenseveien")),
    ]


def _create_roundabout(center: Position, main_road: Road) -> Road:
    counterclockwise_ring = LineString(Point(center).buffer(19).exterior.coords[::-1])
    return replace(
        main_road,
        line=counterclockwise_ring,
        road_type="rundkjøring",
        lanes=(1,),
        part=Part("KD", 1, main_road.line.project(Point(center))),
        structures=(),
    )


def _create_cycle_path(main_road: Road) -> Road:
    line = LineString([
        get_position(main_road.line, 885),
        *trace_parallel(main_road.line, 900, 2950, -11),
        get_position(main_road.line, 2965),
    ])  # fmt: skip
    return replace(main_road, line=line, subsection=100, road_type="gangOgSykkelveg")


def _create_outlying_roads(harbour_road: Road) -> list[Road]:
    """Returns the ferry, the island's road and a forest road with a partial reference."""
    ferry_line = create_curve([QUAY, (450, -2000), (980, -2300), ISLAND_QUAY])
    island_line = create_curve([ISLAND_QUAY, (1080, -2850), (1450, -2900), (1700, -3200)])
    forest_line = create_curve([
        _get_nearest_position(harbour_road, (140, 1500)),
        (-200, 1560), (-380, 1380), (-700, 1500), (-820, 1800), (-1200, 1850),
    ])  # fmt: skip
    return [
        Road(ferry_line, "F", harbour_road.number, section=2, road_type="bilferje"),
        Road(island_line, "F", harbour_road.number, "Øyveien", section=3),
        Road(forest_line, "S", 40, section=None),
    ]
