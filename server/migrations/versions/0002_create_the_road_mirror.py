"""Create the road mirror"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "county_imports",
        sa.Column("county", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cursor", sa.Text(), nullable=True),
        sa.Column("total_count", sa.Integer(), nullable=True),
        sa.Column("received_count", sa.Integer(), nullable=False),
        sa.Column("malformed_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("county", name=op.f("pk_county_imports")),
    )
    op.create_table(
        "county_states",
        sa.Column("number", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("coverage_revision", sa.BigInteger(), nullable=False),
        sa.Column("link_count", sa.Integer(), nullable=False),
        sa.Column("document_bytes", sa.BigInteger(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("import_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_county_states")),
    )
    op.create_table(
        "mirror",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("coverage_revision", sa.BigInteger(), nullable=False),
        sa.Column("expired_revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mirror")),
    )
    op.create_table(
        "municipalities",
        sa.Column("number", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("county", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_municipalities")),
    )
    op.create_table(
        "queued_sequences",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_sequences")),
    )
    op.create_index(
        op.f("ix_queued_sequences_failure_count_id"),
        "queued_sequences",
        ["failure_count", "id"],
        unique=False,
    )
    op.create_table(
        "road_link_tombstones",
        sa.Column("revision", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("link_id", sa.Text(), nullable=False),
        sa.Column("county", sa.Integer(), nullable=False),
        sa.Column("tile_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("revision", name=op.f("pk_road_link_tombstones")),
    )
    op.create_index(
        op.f("ix_road_link_tombstones_county_revision"),
        "road_link_tombstones",
        ["county", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_road_link_tombstones_tile_ids"),
        "road_link_tombstones",
        ["tile_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "road_links",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("sequence_id", sa.BigInteger(), nullable=False),
        sa.Column("county", sa.Integer(), nullable=False),
        sa.Column("municipality_number", sa.Integer(), nullable=False),
        sa.Column("road_category", sa.Text(), nullable=True),
        sa.Column("phase", sa.Text(), nullable=True),
        sa.Column("road_number", sa.Integer(), nullable=True),
        sa.Column("section", sa.Integer(), nullable=True),
        sa.Column("subsection", sa.Integer(), nullable=True),
        sa.Column("part_kind", sa.Text(), nullable=True),
        sa.Column("part_number", sa.Integer(), nullable=True),
        sa.Column("anchor_meter", sa.Integer(), nullable=True),
        sa.Column("from_meter", sa.Double(), nullable=True),
        sa.Column("to_meter", sa.Double(), nullable=True),
        sa.Column("content_hash", sa.LargeBinary(), nullable=False),
        sa.Column("document", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_road_links")),
    )
    op.create_index(
        op.f("ix_road_links_county_revision"), "road_links", ["county", "revision"], unique=False
    )
    op.create_index(
        "ix_road_links_reference",
        "road_links",
        ["road_number", "road_category", "section", "subsection"],
        unique=False,
    )
    op.create_index(op.f("ix_road_links_sequence_id"), "road_links", ["sequence_id"], unique=False)
    op.create_table(
        "tile_runs",
        sa.Column("row", sa.Integer(), nullable=False),
        sa.Column("first_column", sa.Integer(), nullable=False),
        sa.Column("last_column", sa.Integer(), nullable=False),
        sa.Column("county", sa.Integer(), nullable=False),
        sa.Column(
            "required_counties", postgresql.ARRAY(sa.Integer(), as_tuple=True), nullable=False
        ),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("row", "first_column", name=op.f("pk_tile_runs")),
    )
    op.create_table(
        "road_link_tiles",
        sa.Column("link_id", sa.Text(), nullable=False),
        sa.Column("tile_id", sa.Integer(), nullable=False),
        sa.Column("county", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["road_links.id"],
            name=op.f("fk_road_link_tiles_link_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("link_id", "tile_id", name=op.f("pk_road_link_tiles")),
    )
    op.create_index(
        op.f("ix_road_link_tiles_tile_id"), "road_link_tiles", ["tile_id"], unique=False
    )
    op.create_table(
        "unconfirmed_links",
        sa.Column("county", sa.Integer(), nullable=False),
        sa.Column("link_id", sa.Text(), nullable=False),
        sa.Column("sequence_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["county"],
            ["county_imports.county"],
            name=op.f("fk_unconfirmed_links_county"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("county", "link_id", name=op.f("pk_unconfirmed_links")),
    )


def downgrade() -> None:
    op.drop_table("unconfirmed_links")
    op.drop_index(op.f("ix_road_link_tiles_tile_id"), table_name="road_link_tiles")
    op.drop_table("road_link_tiles")
    op.drop_table("tile_runs")
    op.drop_index(op.f("ix_road_links_sequence_id"), table_name="road_links")
    op.drop_index("ix_road_links_reference", table_name="road_links")
    op.drop_index(op.f("ix_road_links_county_revision"), table_name="road_links")
    op.drop_table("road_links")
    op.drop_index(
        op.f("ix_road_link_tombstones_tile_ids"),
        table_name="road_link_tombstones",
        postgresql_using="gin",
    )
    op.drop_index(
        op.f("ix_road_link_tombstones_county_revision"), table_name="road_link_tombstones"
    )
    op.drop_table("road_link_tombstones")
    op.drop_index(op.f("ix_queued_sequences_failure_count_id"), table_name="queued_sequences")
    op.drop_table("queued_sequences")
    op.drop_table("municipalities")
    op.drop_table("mirror")
    op.drop_table("county_states")
    op.drop_table("county_imports")
