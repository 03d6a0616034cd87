from collections import defaultdict

import pytest
from shapely import LineString, MultiLineString

from app.nvdb.conversion import convert_segments
from app.roads.counties import COUNTIES
from dev.network.drives import create_drives
from dev.network.town import create_town
from dev.network.villages import VILLAGES
from dev.nvdb.segments import encode_networks


@pytest.fixture(scope="module")
def town():
    return create_town()


@pytest.fixture(scope="module")
def links(town):
    return convert_segments(encode_networks([town])).links


def test_every_edge_converts_to_a_link(town, links):
    assert len(links) == len(town.edges)


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        ("county", {32, 33}),
        ("road_type", {"road", "ramp", "roundabout", "footCycle", "ferry"}),
        ("structure_type", {None, "bridge", "tunnel"}),
        ("travel_direction", {"both", "forward", "backward"}),
    ],
)
def test_the_town_has_every_kind_of_link(links, field, expected):
    assert {getattr(link, field) for link in links} == expected


def test_the_town_is_connected(links):
    neighbors = defaultdict(set)
    for link in links:
        neighbors[link.start_node_id].add(link.end_node_id)
        neighbors[link.end_node_id].add(link.start_node_id)

    pending_nodes = [links[0].start_node_id]
    while pending_nodes:
        pending_nodes += neighbors.pop(pending_nodes.pop(), [])

    assert neighbors == {}


def test_no_bridge_shares_a_node_with_the_motorway(links):
    def get_node_ids(selected_links):
        return {node for link in selected_links for node in (link.start_node_id, link.end_node_id)}

    bridge_nodes = get_node_ids(link for link in links if link.structure_type == "bridge")

    assert bridge_nodes.isdisjoint(get_node_ids(link for link in links if link.road_number == 18))


def test_every_drive_stays_on_the_links(town, links):
    road_surface = MultiLineString([link.geometry for link in links]).buffer(0.00001, quad_segs=2)

    drives = create_drives(town)

    assert [drive.id for drive in drives if road_surface.contains(LineString(drive.path))] == [
        "motorway",
        "ramp",
        "tunnel",
        "streets",
        "walk",
    ]


def test_every_other_county_has_a_village_within_its_bounds():
    county_numbers = {
        village.municipality_number // 100
        for village in VILLAGES
        if COUNTIES[village.municipality_number // 100].bounds.contains_point(
            village.lat, village.lon
        )
    }

    assert COUNTIES.keys() - county_numbers == {32, 33}
