import pytest

from tests.roads.phone import get_link_ids
from tests.segments import create_part_reference, create_reference, create_segment

SUBSECTION = {"roadCategory": "E", "phase": "V", "roadNumber": 6, "section": 78, "subsection": 1}


def fetch_reference(phone, **parameters):
    return phone.fetch_body("/roads/reference", **SUBSECTION | parameters)


def create_road(sequence_id, create_road_reference=create_reference, **fields):
    """Returns five segments of 100 m; the link numbers 1 to 5 follow the metres."""
    return [
        create_segment(
            f"{sequence_id}-{index + 1}-1",
            vegsystemreferanse=create_road_reference(meters=(index * 100, index * 100 + 100)),
            **fields,
        )
        for index in range(5)
    ]


def create_municipal_reference(meters):
    return create_reference("K", meters=meters)


@pytest.mark.parametrize(
    ("meter", "expected_ids"),
    [
        (202, ["1-1-1", "1-3-1", "1-5-1"]),
        (201, ["1-1-1", "1-2-1", "1-3-1", "1-5-1"]),
        (9000, ["1-1-1", "1-5-1"]),
    ],
)
def test_returns_the_links_at_the_meter_and_at_both_ends(mirror, phone, meter, expected_ids):
    mirror.import_segments(*create_road(1))

    assert get_link_ids(fetch_reference(phone, meter=meter)) == expected_ids


def test_returns_both_carriageways(mirror, phone):
    mirror.import_segments(*create_road(1), *create_road(2))

    assert {"1-3-1", "2-3-1"} <= set(get_link_ids(fetch_reference(phone, meter=250)))


@pytest.mark.parametrize(
    "difference",
    [{"roadCategory": "R"}, {"phase": "A"}, {"roadNumber": 7}, {"section": 7}, {"subsection": 7}],
)
def test_returns_nothing_for_another_subsection(mirror, phone, difference):
    mirror.import_segments(*create_road(1))

    assert fetch_reference(phone, meter=250, **difference)["links"] == []


@pytest.mark.parametrize(
    ("municipality_number", "expected_ids"),
    [(5603, ["2-1-1", "2-2-1"]), (None, ["1-1-1", "1-5-1", "2-1-1", "2-2-1"])],
)
def test_municipal_roads_are_distinct_per_municipality(
    mirror, phone, municipality_number, expected_ids
):
    mirror.import_segments(
        *create_road(1, create_municipal_reference, kommune=5601),
        *create_road(2, create_municipal_reference, kommune=5603)[:2],
    )

    body = fetch_reference(phone, roadCategory="K", meter=0, municipalityNumber=municipality_number)

    assert get_link_ids(body) == expected_ids


def test_a_national_road_ignores_the_municipality(mirror, phone):
    mirror.import_segments(*create_road(1))

    assert "1-3-1" in get_link_ids(fetch_reference(phone, meter=250, municipalityNumber=301))


def test_a_part_adds_its_links_to_those_of_the_main_line(mirror, phone):
    mirror.import_segments(*create_road(1), *create_road(2, create_part_reference))

    body = fetch_reference(phone, meter=397, partKind="KD", partNumber=3, partMeter=150)

    assert get_link_ids(body) == ["1-1-1", "1-4-1", "1-5-1", "2-1-1", "2-2-1", "2-5-1"]


def test_a_main_line_reference_omits_parts(mirror, phone):
    mirror.import_segments(*create_road(2, create_part_reference))

    assert fetch_reference(phone, meter=397)["links"] == []


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, False),
        ({"roadCategory": "K", "municipalityNumber": 5501}, False),
        ({"roadCategory": "K", "municipalityNumber": 5601}, True),
    ],
)
def test_is_complete_only_if_no_missing_county_can_have_it(mirror, phone, parameters, expected):
    mirror.import_segments(create_segment())

    assert fetch_reference(phone, meter=0, **parameters)["isComplete"] is expected


@pytest.mark.parametrize(
    "parameters",
    [{"meter": -1}, {"meter": "inf"}, {"roadNumber": 0}, {"section": 2**31}, {"partKind": "KD"}],
)
def test_rejects_invalid_parameters(trial_client, parameters):
    response = trial_client.get("/roads/reference", params=SUBSECTION | {"meter": 0} | parameters)

    assert response.status_code == 422
