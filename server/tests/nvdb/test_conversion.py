import pytest

from app.nvdb.conversion import convert_segments
from tests.segments import (
    HOME_TILE,
    create_part_reference,
    create_reference,
    create_segment,
    create_wkt,
)


def convert_segment(**fields):
    (link,) = convert_segments([create_segment(**fields)]).links
    return link


def test_converts_every_field():
    assert convert_segment().model_dump(mode="json") == {
        "id": "1-1-1",
        "sequenceId": 1,
        "startPos": 0,
        "endPos": 0.4,
        "roadCategory": "E",
        "phase": "V",
        "roadNumber": 6,
        "section": 78,
        "subsection": 1,
        "fromMeter": 1000,
        "toMeter": 1100,
        "geometry": [[70.005, 27.005], [70.005, 27.015]],
        "county": 56,
        "changedAt": "2024-05-01T00:00:00Z",
        "municipalityNumber": 5601,
        "referencePart": None,
        "startNodeId": "10",
        "endNodeId": "0.4@1",
        "travelDirection": "both",
        "roadType": "road",
        "structureType": None,
        "streetName": "Tanaveien",
    }


def test_reverses_a_mot_segment_so_that_meters_ascend():
    link = convert_segment(vegsystemreferanse=create_reference(retning="MOT"), feltoversikt=["1"])

    assert link.geometry == [(70.005, 27.015), (70.005, 27.005)]
    assert (link.start_pos, link.end_pos) == (0.4, 0)
    assert (link.start_node_id, link.end_node_id) == ("0.4@1", "10")
    assert (link.from_meter, link.to_meter) == (1000, 1100)
    assert link.travel_direction == "backward"


@pytest.mark.parametrize("kind", ["KD", "SD"])
def test_takes_the_meters_of_a_part_from_the_part(kind):
    link = convert_segment(vegsystemreferanse=create_part_reference(kind, meters=(22, 558)))

    assert link.reference_part.model_dump() == {"kind": kind, "number": 3, "anchorMeter": 397}
    assert (link.from_meter, link.to_meter) == (22, 558)


def test_orients_a_part_by_its_own_direction():
    link = convert_segment(vegsystemreferanse=create_part_reference(direction="MOT"))

    assert link.start_node_id == "0.4@1"


@pytest.mark.parametrize(("anchor_meter", "expected"), [(396.499, 396), (396.5, 397)])
def test_rounds_the_anchor_half_up(anchor_meter, expected):
    link = convert_segment(vegsystemreferanse=create_part_reference(anchor_meter=anchor_meter))

    assert link.reference_part.anchor_meter == expected


def test_omits_the_meters_of_a_part_without_an_anchor():
    link = convert_segment(vegsystemreferanse=create_part_reference(anchor_meter=None))

    assert (link.reference_part, link.from_meter, link.to_meter) == (None, None, None)


def test_keeps_the_road_number_of_a_partial_reference():
    link = convert_segment(vegsystemreferanse={"vegsystem": create_reference()["vegsystem"]})

    assert (link.road_number, link.section, link.from_meter) == (6, None, None)


@pytest.mark.parametrize("reference", [{}, create_reference(category="U")])
def test_keeps_a_car_road_without_a_category(reference):
    assert convert_segment(vegsystemreferanse=reference).road_category is None


@pytest.mark.parametrize(
    ("lanes", "expected"),
    [
        (["1", "3K", "1H1"], "forward"),
        (["2", "2V1", "10"], "backward"),
        (["1", "2"], "both"),
        pytest.param(["1", "2S"], "forward", id="contraflow cycle lane"),
        pytest.param([], "both", id="connector"),
    ],
)
def test_derives_the_travel_direction_from_the_lanes(lanes, expected):
    assert convert_segment(feltoversikt=lanes).travel_direction == expected


def test_takes_the_lanes_of_a_carriageway_from_its_center_line():
    link = convert_segment(feltoversikt=[], superstedfesting={"kjørefelt": ["2", "4"]})

    assert link.travel_direction == "backward"


@pytest.mark.parametrize(
    ("nvdb_type", "expected"),
    [
        ("kanalisertVeg", "road"),
        ("rampe", "ramp"),
        ("rundkjøring", "roundabout"),
        ("bilferje", "ferry"),
        ("gangOgSykkelveg", "footCycle"),
    ],
)
def test_maps_the_road_type(nvdb_type, expected):
    assert convert_segment(typeVeg_sosi=nvdb_type).road_type == expected


def test_treats_a_road_referenced_for_pedestrians_as_a_path():
    link = convert_segment(vegsystemreferanse=create_reference(trafikantgruppe="G"))

    assert link.road_type == "footCycle"


@pytest.mark.parametrize(
    ("medium", "expected"),
    [
        ("L", "bridge"),
        ("U", "tunnel"),
        ("W", "tunnel"),
        ("B", "tunnel"),
        ("J", "tunnel"),
        ("T", None),
    ],
)
def test_maps_the_medium(medium, expected):
    geometry = {"wkt": create_wkt(HOME_TILE, HOME_TILE), "medium": medium}

    assert convert_segment(geometri=geometry).structure_type == expected


@pytest.mark.parametrize(("offset_meters", "expected_count"), [(0.09, 2), (0.11, 3)])
def test_removes_vertices_within_the_tolerance(offset_meters, expected_count):
    wkt = f"LINESTRING Z (9e5 78e5 0,{9e5 + offset_meters} 7800050 -999999,9e5 7800100 0)"

    assert len(convert_segment(geometri={"wkt": wkt}).geometry) == expected_count


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"detaljnivå": "Vegtrase"}, id="center line"),
        pytest.param({"typeVeg_sosi": "sti"}, id="trail"),
        pytest.param({"vegsystemreferanse": create_reference(phase="P")}, id="planned"),
        pytest.param({"vegsystemreferanse": create_reference(phase="F")}, id="fictitious"),
        pytest.param({"typeVeg_sosi": "gangveg", "vegsystemreferanse": {}}, id="unreferenced path"),
    ],
)
def test_omits_a_segment_that_the_app_does_not_use(fields):
    conversion = convert_segments([create_segment(**fields)])

    assert (conversion.links, conversion.malformed_ids) == ([], [])


def test_keeps_a_road_under_construction():
    assert convert_segment(vegsystemreferanse=create_reference(phase="A")).phase == "A"


@pytest.mark.parametrize(
    "segment",
    [
        None,
        {"referanse": "1-1-1"},
        create_segment(fylke=30),
        create_segment(kommune=2**31),
        create_segment(geometri={"wkt": "LINESTRING Z (1 2"}),
        create_segment(geometri={"wkt": "LINESTRING Z EMPTY"}),
        create_segment(geometri={"wkt": "POINT Z (9e5 78e5 0)"}),
        create_segment(geometri={"wkt": "LINESTRING Z (0 0 0,9e5 78e5 0)"}),
    ],
)
def test_counts_and_logs_a_malformed_segment_and_continues(segment, caplog):
    conversion = convert_segments([segment, create_segment("2-1-1")])

    assert [link.id for link in conversion.links] == ["2-1-1"]
    assert len(conversion.malformed_ids) == 1
    assert "Skipped malformed NVDB segment" in caplog.text
