"""The fields of NVDB's responses that the mirror reads. The aliases are NVDB's names."""

from datetime import date
from typing import Annotated, Any, Literal

from pydantic import AliasChoices, AliasPath, BaseModel, Field, FiniteFloat

# The range of the mirror's integer columns.
Number = Annotated[int, Field(ge=0, lt=2**31)]
SequenceId = Annotated[int, Field(ge=0, lt=2**53)]


class RoadSystem(BaseModel):
    category: Literal["E", "R", "F", "K", "P", "S", "U"] = Field(alias="vegkategori")
    phase: Literal["V", "A", "P", "F"] = Field(alias="fase")
    number: Number | None = Field(None, alias="nummer")


class MeteredPart(BaseModel):
    direction: Literal["MED", "MOT"] = Field(alias="retning")
    traffic_group: Literal["K", "G"] = Field(alias="trafikantgruppe")
    from_meter: FiniteFloat | None = Field(None, alias="fra_meter")
    to_meter: FiniteFloat | None = Field(None, alias="til_meter")


class Section(MeteredPart):
    number: Number = Field(alias="strekning")
    subsection: Number = Field(alias="delstrekning")
    anchor_meter: float | None = Field(None, alias="meter", ge=0, lt=2**30)


class JunctionOrFacilityPart(MeteredPart):
    number: Number = Field(validation_alias=AliasChoices("kryssdel", "sideanleggsdel"))


class Reference(BaseModel):
    road_system: RoadSystem | None = Field(None, alias="vegsystem")
    section: Section | None = Field(None, alias="strekning")
    junction_part: JunctionOrFacilityPart | None = Field(None, alias="kryssystem")
    facility_part: JunctionOrFacilityPart | None = Field(None, alias="sideanlegg")


class SegmentIdentity(BaseModel):
    id: str = Field(alias="referanse", pattern=r"^\d+-\d+-\d+$")


class Segment(SegmentIdentity):
    sequence_id: SequenceId = Field(alias="veglenkesekvensid")
    start_position: FiniteFloat = Field(alias="startposisjon")
    end_position: FiniteFloat = Field(alias="sluttposisjon")
    start_node: str = Field(alias="startnode")
    end_node: str = Field(alias="sluttnode")
    start_date: date = Field(validation_alias=AliasPath("metadata", "startdato"))
    detail_level: str = Field(alias="detaljnivå")
    road_type: str = Field(alias="typeVeg_sosi")
    lanes: list[str] | None = Field(None, alias="feltoversikt")
    carriageway_lanes: list[str] | None = Field(
        None, validation_alias=AliasPath("superstedfesting", "kjørefelt")
    )
    wkt: str = Field(validation_alias=AliasPath("geometri", "wkt"))
    medium: str | None = Field(None, validation_alias=AliasPath("geometri", "medium"))
    county: Number = Field(alias="fylke")
    municipality: Number = Field(alias="kommune")
    street_name: str | None = Field(None, validation_alias=AliasPath("adresse", "navn"))
    reference: Reference = Field(alias="vegsystemreferanse")


class Page(BaseModel):
    next_cursor: str | None = Field(None, validation_alias=AliasPath("metadata", "neste", "start"))


class SegmentPage(Page):
    # Validated one by one later, so that a malformed segment does not fail its page.
    segments: list[Any] = Field(alias="objekter")
    total_count: int | None = Field(None, validation_alias=AliasPath("metadata", "antall"))
    page_size: int | None = Field(None, validation_alias=AliasPath("metadata", "sidestørrelse"))

    def is_premature_end(self, received_count: int, total_count: int | None) -> bool:
        """Whether this last page ends a listing below `total_count` and at a page boundary.

        A listing that ends in a short page has reached its end, and `total_count` is then
        outdated or inexact.
        """
        is_at_page_boundary = not self.page_size or received_count % self.page_size == 0
        return is_at_page_boundary and received_count < (total_count or 0)


class SequenceChange(BaseModel):
    sequence_id: SequenceId = Field(validation_alias=AliasChoices("nettelementId", "id"))


class ChangePage(Page):
    segmented: list[SequenceChange] = Field(alias="veglenkesekvenserSegmentert")
    removed: list[SequenceChange] = Field(alias="veglenkesekvenserFjernet")

    @property
    def changes(self) -> list[SequenceChange]:
        return self.segmented + self.removed


class EventPage(Page):
    changes: list[SequenceChange] = Field(alias="hendelser")


class Municipality(BaseModel):
    number: Number = Field(alias="nummer")
    name: str = Field(alias="navn")
    county: Number = Field(alias="fylke")
