"""NVDB segments for tests, in the far north, where the bounds of few counties overlap."""

from pyproj import Proj

from app.roads.tiles import Tile

TROMS = 55
FINNMARK = 56

# Within the bounds of Finnmark only.
HOME_TILE = "7000:1350"
EAST_TILE = "7000:1351"
# Within the bounds of both counties.
BORDER_TILE = "6980:1100"

_UTM33 = Proj("EPSG:25833")


def create_wkt(start_tile, end_tile):
    """Returns a line from the west half of `start_tile` to the east half of `end_tile`."""
    start, end = Tile.from_key(start_tile), Tile.from_key(end_tile)
    points = [
        _UTM33((start.column + 0.25) / 50, (start.row + 0.5) / 100),
        _UTM33((end.column + 0.75) / 50, (end.row + 0.5) / 100),
    ]
    return f"LINESTRING Z ({','.join(f'{x:.3f} {y:.3f} 10' for x, y in points)})"


def create_reference(category="E", phase="V", meters=(1000, 1100), **section_fields):
    return {
        "vegsystem": {"vegkategori": category, "fase": phase, "nummer": 6},
        "strekning": {
            "strekning": 78,
            "delstrekning": 1,
            "trafikantgruppe": "K",
            "retning": "MED",
            "fra_meter": meters[0],
            "til_meter": meters[1],
            **section_fields,
        },
    }


def create_part_reference(kind="KD", anchor_meter=397, meters=(0, 50), direction="MED"):
    system_key, number_key = {
        "KD": ("kryssystem", "kryssdel"),
        "SD": ("sideanlegg", "sideanleggsdel"),
    }[kind]
    part = {"trafikantgruppe": "K", "retning": direction, number_key: 3}
    return {
        **create_reference(meters=(None, None), meter=anchor_meter),
        system_key: {**part, "fra_meter": meters[0], "til_meter": meters[1]},
    }


def create_segment(
    segment_id="1-1-1", *, tile=HOME_TILE, end_tile=None, name="Tanaveien", **nvdb_fields
):
    return {
        "referanse": segment_id,
        "veglenkesekvensid": int(segment_id.split("-")[0]),
        "metadata": {"startdato": "2024-05-01"},
        "startposisjon": 0.0,
        "sluttposisjon": 0.4,
        "startnode": "10",
        "sluttnode": "0.4@1",
        "detaljnivå": "Vegtrase og kjørebane",
        "typeVeg_sosi": "enkelBilveg",
        "feltoversikt": ["1", "2"],
        "geometri": {"wkt": create_wkt(tile, end_tile or tile)},
        "fylke": FINNMARK,
        "kommune": 5601,
        "adresse": {"navn": name},
        "vegsystemreferanse": create_reference(),
        **nvdb_fields,
    }


def create_segments(count, **fields):
    """Returns the segments 1-1-1, 2-1-1 and so on, each in a sequence of its own."""
    return [create_segment(f"{number}-1-1", **fields) for number in range(1, count + 1)]
