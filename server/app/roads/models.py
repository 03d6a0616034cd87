from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Mirror(Base):
    """A single row. Every writer locks it, so revisions commit in ascending order."""

    __tablename__ = "mirror"

    # Random, so that a token from another database is recognized.
    id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # The tile runs reflect the links up to this revision.
    coverage_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Tombstones up to this revision may have been deleted.
    expired_revision: Mapped[int] = mapped_column(BigInteger, default=0)


class CountyState(Base):
    __tablename__ = "county_states"

    number: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # The latest revision of the county's links, tombstones and coverage.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    coverage_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    link_count: Mapped[int] = mapped_column(default=0)
    document_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    # The start of the last import that finished.
    imported_at: Mapped[datetime | None]
    import_failed_at: Mapped[datetime | None]
    # NVDB's changes before this time are applied or queued.
    synced_at: Mapped[datetime | None]


class StoredLink(Base):
    __tablename__ = "road_links"
    __table_args__ = (
        Index(None, "county", "revision"),
        Index("ix_road_links_reference", "road_number", "road_category", "section", "subsection"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    sequence_id: Mapped[int] = mapped_column(BigInteger, index=True)
    county: Mapped[int]
    municipality_number: Mapped[int]
    road_category: Mapped[str | None]
    phase: Mapped[str | None]
    road_number: Mapped[int | None]
    section: Mapped[int | None]
    subsection: Mapped[int | None]
    part_kind: Mapped[str | None]
    part_number: Mapped[int | None]
    anchor_meter: Mapped[int | None]
    from_meter: Mapped[float | None]
    to_meter: Mapped[float | None]
    content_hash: Mapped[bytes]
    # The RoadLink as JSON, which responses include without parsing it.
    document: Mapped[str]


class LinkTile(Base):
    """A tile that the bounding box of a link touches."""

    __tablename__ = "road_link_tiles"

    link_id: Mapped[str] = mapped_column(
        ForeignKey(StoredLink.id, ondelete="CASCADE"), primary_key=True
    )
    tile_id: Mapped[int] = mapped_column(primary_key=True, index=True)
    county: Mapped[int]


class Tombstone(Base):
    """The former county and tiles of a link that was deleted or has left one of them."""

    __tablename__ = "road_link_tombstones"
    __table_args__ = (
        Index(None, "county", "revision"),
        Index(None, "tile_ids", postgresql_using="gin"),
    )

    revision: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    link_id: Mapped[str]
    county: Mapped[int]
    tile_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    created_at: Mapped[datetime]


class TileRun(Base):
    """Adjacent tiles of one row that have the same counties."""

    __tablename__ = "tile_runs"

    row: Mapped[int] = mapped_column(primary_key=True)
    first_column: Mapped[int] = mapped_column(primary_key=True)
    last_column: Mapped[int]
    county: Mapped[int]
    # The counties that a phone needs in order to have every link of these tiles.
    required_counties: Mapped[tuple[int, ...]] = mapped_column(ARRAY(Integer, as_tuple=True))
    # Whether all of required_counties are imported.
    is_complete: Mapped[bool]


class CountyImport(Base):
    """An import that has started and not finished."""

    __tablename__ = "county_imports"

    county: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    started_at: Mapped[datetime]
    cursor: Mapped[str | None]
    total_count: Mapped[int | None]
    received_count: Mapped[int] = mapped_column(default=0)
    malformed_count: Mapped[int] = mapped_column(default=0)


class UnconfirmedLink(Base):
    """A link that a running import has not received yet."""

    __tablename__ = "unconfirmed_links"

    county: Mapped[int] = mapped_column(
        ForeignKey(CountyImport.county, ondelete="CASCADE"), primary_key=True
    )
    link_id: Mapped[str] = mapped_column(primary_key=True)
    sequence_id: Mapped[int] = mapped_column(BigInteger)


class QueuedSequence(Base):
    """A link sequence that must be fetched again."""

    __tablename__ = "queued_sequences"
    __table_args__ = (Index(None, "failure_count", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    queued_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)


class StoredMunicipality(Base):
    __tablename__ = "municipalities"

    number: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    county: Mapped[int]
