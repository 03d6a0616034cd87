import json

from tests.segments import create_segment, create_segments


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
