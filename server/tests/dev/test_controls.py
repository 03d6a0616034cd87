import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from app.error_handlers import add_error_handlers
from app.nvdb.conversion import convert_segments
from dev.nvdb.controls import create_control_router
from dev.nvdb.store import NvdbStore
from tests.segments import create_segment


@pytest.fixture
def store(clock):
    return NvdbStore([create_segment()], lambda: clock.now)


@pytest.fixture
def controls(store):
    app = FastAPI()
    app.include_router(create_control_router(store, drives=[]))
    add_error_handlers(app)
    return TestClient(app)


def test_an_edit_renames_a_segment_and_shifts_its_meters(controls, store):
    controls.patch("/dev/segments/1-1-1", json={"streetName": "Nyveien", "meterOffset": 500})

    (link,) = convert_segments(store.segments.values()).links
    assert (link.street_name, link.from_meter, link.to_meter) == ("Nyveien", 1500, 1600)


def test_a_deletion_appears_in_the_change_feed(controls, store):
    controls.delete("/dev/segments/1-1-1")

    assert (store.segments, [entry.sequence_id for entry in store.changes]) == ({}, [1])


def test_an_unknown_segment_is_not_found(controls):
    assert controls.delete("/dev/segments/2-1-1").status_code == 404
