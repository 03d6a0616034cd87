import json

import pytest

from tests.segments import create_segment, create_segments

ROAD_PATHS = ["corridor", "county/56", "counties", "municipalities", "reference"]


@pytest.mark.parametrize("path", ROAD_PATHS)
def test_a_road_route_needs_a_token(client, path):
    assert client.get(f"/roads/{path}").status_code == 401


@pytest.mark.parametrize("path", ROAD_PATHS)
def test_a_road_route_needs_a_license(expired_client, path):
    assert expired_client.get(f"/roads/{path}").json()["code"] == "license_expired"


def test_lists_15_counties_before_any_import(phone):
    counties = phone.fetch_body("/roads/counties")["counties"]

    assert len(counties) == 15
    assert counties[0] == {
        "number": 3,
        "name": "Oslo",
        "linkCount": 0,
        "downloadBytes": 0,
        "storageBytes": 0,
        "changeToken": None,
    }


def test_the_size_of_a_county_follows_its_changes(mirror, upstream, phone):
    mirror.import_segments(*create_segments(2))
    upstream.delete_segment("2-1-1")
    upstream.put_segment(create_segment(name="Øvre Pasvikvei"))
    mirror.sync_changes()

    county = phone.fetch_county()

    document = json.dumps(mirror.get_links()["1-1-1"], ensure_ascii=False, separators=(",", ":"))
    assert (county["linkCount"], county["storageBytes"]) == (1, len(document.encode()))


def test_lists_the_municipalities_of_imported_counties(mirror, phone):
    mirror.import_segments(create_segment())

    municipalities = phone.fetch_body("/roads/municipalities")

    assert municipalities == [{"number": 5601, "name": "Alta", "county": 56}]
