"""A small network for each county that the town does not reach."""

from dataclasses import dataclass
from random import Random

from shapely import Point

from dev.network.graph import UTM33, Network, split_roads
from dev.network.roads import Road, create_curve
from dev.network.streets import grow_streets


@dataclass(frozen=True)
class Village:
    municipality_number: int
    lat: float
    lon: float
    radius_meters: int


VILLAGES = (
    Village(301, 59.94, 10.80, 300),
    Village(1103, 58.95, 5.70, 450),
    Village(1506, 62.75, 7.18, 460),
    Village(1804, 67.29, 14.45, 520),
    Village(3105, 59.29, 11.10, 390),
    Village(3403, 60.81, 11.08, 900),
    Village(3905, 59.28, 10.42, 340),
    Village(4003, 59.21, 9.61, 480),
    Village(4204, 58.17, 7.98, 540),
    Village(4601, 60.35, 5.35, 660),
    Village(5001, 63.40, 10.42, 700),
    Village(5501, 69.67, 18.95, 410),
    Village(5601, 69.96, 23.28, 350),
)


def create_village(village: Village) -> Network:
    random = Random(village.municipality_number)
    radius = village.radius_meters
    distances = range(-2 * radius, 2 * radius + 1, radius)
    west_east_line = create_curve([(x, random.uniform(-0.3, 0.3) * radius) for x in distances])
    south_north_line = create_curve([(random.uniform(-0.3, 0.3) * radius, y) for y in distances])
    main_roads = [
        Road(west_east_line, "F", village.municipality_number, "Bygdeveien"),
        Road(south_north_line, "K", 1000, "Stasjonsveien"),
    ]
    streets = grow_streets(main_roads, Point(0, 0).buffer(radius), village.municipality_number)
    return Network(
        UTM33(village.lon, village.lat),
        split_roads(main_roads + streets),
        lambda _edge: village.municipality_number,
    )
