"""Finds the links that the app needs in order to resolve a road reference."""

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import Session

from app.roads.counties import COUNTIES
from app.roads.mirror import get_county_states
from app.roads.models import StoredLink
from app.roads.schemas import ReferenceLinks, ReferenceQuery

# A written reference is rounded to whole metres.
METER_TOLERANCE = 1
_CATEGORIES_NUMBERED_PER_MUNICIPALITY = ("K", "P", "S")


def encode_reference_links(session: Session, reference: ReferenceQuery) -> str:
    """Returns ReferenceLinks as JSON: the links at the metre, and at both ends of its range."""
    is_complete = _are_possible_counties_imported(session, reference)
    is_main_line = StoredLink.part_kind.is_(None)
    documents = _find_documents(session, reference, is_main_line, reference.meter)
    if reference.part_meter is not None:
        is_part = (StoredLink.part_kind == reference.part_kind) & (
            StoredLink.part_number == reference.part_number
        )
        documents += _find_documents(session, reference, is_part, reference.part_meter)
    return ReferenceLinks(links=[], is_complete=is_complete).encode_with_links(documents)


def _is_numbered_per_municipality(reference: ReferenceQuery) -> bool:
    return reference.road_category in _CATEGORIES_NUMBERED_PER_MUNICIPALITY


def _are_possible_counties_imported(session: Session, reference: ReferenceQuery) -> bool:
    states = get_county_states(session).values()
    missing_counties = COUNTIES.keys() - {state.number for state in states if state.imported_at}
    if _is_numbered_per_municipality(reference) and reference.municipality_number:
        # A municipality's number is its county's number followed by two digits.
        return reference.municipality_number // 100 not in missing_counties
    return not missing_counties


def _find_documents(
    session: Session, reference: ReferenceQuery, part_condition: ColumnElement[bool], meter: float
) -> list[str]:
    conditions = [
        StoredLink.road_category == reference.road_category,
        StoredLink.phase == reference.phase,
        StoredLink.road_number == reference.road_number,
        StoredLink.section == reference.section,
        StoredLink.subsection == reference.subsection,
        part_condition,
    ]
    # The links that share one range of metres.
    partition = [StoredLink.anchor_meter]
    if _is_numbered_per_municipality(reference):
        partition.append(StoredLink.municipality_number)
        if reference.municipality_number:
            conditions.append(StoredLink.municipality_number == reference.municipality_number)

    links = (
        select(
            StoredLink.document,
            StoredLink.from_meter,
            StoredLink.to_meter,
            func.min(StoredLink.from_meter).over(partition_by=partition).label("min_meter"),
            func.max(StoredLink.to_meter).over(partition_by=partition).label("max_meter"),
        )
        .where(*conditions)
        .subquery()
        .c
    )
    is_needed = or_(
        (links.from_meter <= meter + METER_TOLERANCE) & (links.to_meter >= meter - METER_TOLERANCE),
        links.from_meter == links.min_meter,
        links.to_meter == links.max_meter,
    )
    return list(session.scalars(select(links.document).where(is_needed).order_by(links.from_meter)))
