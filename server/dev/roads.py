"""Supplies the development server with roads.

By default they come from the stand-in NVDB's generated network. NVDB_RECORDING_DIRECTORY adds
recorded pages to it, and NVDB_URL replaces the stand-in.
"""

import os
from pathlib import Path
from secrets import token_hex

import httpx
from fastapi import FastAPI
from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.context import Context
from app.nvdb.client import NvdbClient
from app.roads import models
from app.roads.importer import import_county
from app.roads.jobs import open_exclusive_session
from app.roads.mirror import create_mirror_if_missing, get_mirror
from app.roads.sync import apply_all_changes
from dev.background_server import serve_in_background
from dev.network.drives import create_drives
from dev.network.town import create_town
from dev.network.villages import VILLAGES, create_village
from dev.nvdb.api import create_nvdb_app
from dev.nvdb.controls import create_control_router
from dev.nvdb.segments import encode_networks, read_recorded_segments
from dev.nvdb.store import NvdbStore
from dev.settings import STAND_IN_NVDB_PATH


def add_roads(app: FastAPI, context: Context) -> None:
    """Mounts the stand-in NVDB and its controls on `app`, and imports its counties."""
    town = create_town()
    segments = encode_networks([town, *map(create_village, VILLAGES)])
    source_name = "generated"
    if recording_directory := os.environ.get("NVDB_RECORDING_DIRECTORY"):
        segments += read_recorded_segments(Path(recording_directory))
        source_name = "recorded"
    store = NvdbStore(segments, context.get_current_time)
    app.include_router(create_control_router(store, create_drives(town)))
    app.mount(STAND_IN_NVDB_PATH, create_nvdb_app(store))

    with open_exclusive_session(context) as session:
        if os.environ.get("NVDB_URL"):
            # The scheduled job imports the counties, which takes hours.
            _clear_mirror_of_other_source(session, "live")
        else:
            _clear_mirror_of_other_source(session, source_name)
            import_store(context, session, store)


def import_store(context: Context, session: Session, store: NvdbStore) -> None:
    """Imports the counties that `store` has segments in, over HTTP and without a rate limit."""
    county_numbers = {segment["fylke"] for segment in store.segments.values()}
    with (
        serve_in_background(create_nvdb_app(store)) as url,
        httpx.Client(base_url=url, headers={"X-Client": "Rodestein"}) as http_client,
    ):
        nvdb = NvdbClient(http_client, sleep=lambda _seconds: None)
        for number in sorted(county_numbers):
            list(import_county(session, nvdb, number, context.get_current_time))
        apply_all_changes(session, nvdb, context.get_current_time)


def _clear_mirror_of_other_source(session: Session, source_name: str) -> None:
    """The mirror's id starts with the name of its source."""
    if get_mirror(session).id.startswith(source_name):
        return
    for model in (
        models.Mirror,
        models.CountyState,
        models.CountyImport,
        models.QueuedSequence,
        models.StoredLink,
        models.Tombstone,
        models.TileRun,
    ):
        session.execute(delete(model))
    session.add(models.Mirror(id=f"{source_name}-{token_hex(4)}"))
    create_mirror_if_missing(session)
