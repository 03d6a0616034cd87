"""Routes of the development server that list the drives and change the stand-in NVDB."""

from fastapi import APIRouter, status

from app.dependencies import AppContext
from app.errors import NotFoundError
from app.nvdb.client import open_nvdb_client
from app.roads.jobs import open_exclusive_session
from app.roads.sync import apply_all_changes
from app.schemas import ApiModel
from dev.network.drives import Drive
from dev.nvdb.segments import RawSegment
from dev.nvdb.store import NvdbStore


class SegmentEdit(ApiModel):
    street_name: str | None = None
    meter_offset: float = 0


def create_control_router(store: NvdbStore, drives: list[Drive]) -> APIRouter:
    router = APIRouter(prefix="/dev")

    def get_segment(link_id: str) -> RawSegment:
        if link_id not in store.segments:
            raise NotFoundError(f"The stand-in NVDB has no segment {link_id}")
        return store.segments[link_id]

    @router.get("/drives")
    async def list_drives() -> list[Drive]:
        return drives

    @router.patch("/segments/{link_id}", status_code=status.HTTP_204_NO_CONTENT)
    async def edit_segment(link_id: str, edit: SegmentEdit) -> None:
        segment = get_segment(link_id)
        _apply_edit(segment, edit)
        store.put_segment(segment)

    @router.delete("/segments/{link_id}", status_code=status.HTTP_204_NO_CONTENT)
    async def delete_segment(link_id: str) -> None:
        store.delete_segment(get_segment(link_id)["referanse"])

    @router.post("/sync", status_code=status.HTTP_204_NO_CONTENT)
    def sync_mirror(context: AppContext) -> None:
        with open_exclusive_session(context) as session, open_nvdb_client(context.settings) as nvdb:
            apply_all_changes(session, nvdb, context.get_current_time)

    return router


def _apply_edit(segment: RawSegment, edit: SegmentEdit) -> None:
    if edit.street_name is not None:
        segment["adresse"] = {"id": 1, "navn": edit.street_name, "adressekode": 1}
    for part in segment["vegsystemreferanse"].values():
        if isinstance(part, dict) and "fra_meter" in part:
            part["fra_meter"] += edit.meter_offset
            part["til_meter"] += edit.meter_offset
