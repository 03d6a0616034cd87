"""Norway's counties since 2024. The bounds include the sea and are rounded outwards."""

from dataclasses import dataclass

from app.roads.tiles import Bounds


@dataclass(frozen=True)
class CountyArea:
    name: str
    bounds: Bounds


COUNTIES = {
    3: CountyArea("Oslo", Bounds(10.48, 59.80, 10.96, 60.14)),
    11: CountyArea("Rogaland", Bounds(4.45, 58.02, 7.22, 59.85)),
    15: CountyArea("Møre og Romsdal", Bounds(4.81, 61.92, 9.37, 63.77)),
    18: CountyArea("Nordland", Bounds(10.57, 64.93, 18.16, 69.60)),
    31: CountyArea("Østfold", Bounds(10.53, 58.76, 11.83, 59.78)),
    32: CountyArea("Akershus", Bounds(10.19, 59.45, 11.95, 60.61)),
    33: CountyArea("Buskerud", Bounds(7.43, 59.40, 10.61, 61.10)),
    34: CountyArea("Innlandet", Bounds(7.34, 59.84, 12.88, 62.70)),
    39: CountyArea("Vestfold", Bounds(9.75, 58.72, 10.68, 59.68)),
    40: CountyArea("Telemark", Bounds(7.09, 58.60, 9.97, 60.19)),
    42: CountyArea("Agder", Bounds(6.14, 57.75, 9.67, 59.68)),
    46: CountyArea("Vestland", Bounds(4.08, 59.47, 8.33, 62.39)),
    50: CountyArea("Trøndelag", Bounds(7.64, 62.25, 14.33, 65.48)),
    55: CountyArea("Troms", Bounds(15.59, 68.35, 22.90, 70.71)),
    56: CountyArea("Finnmark", Bounds(20.47, 68.55, 31.77, 71.39)),
}

NATIONAL_BOUNDS = Bounds(4.0, 57.7, 31.8, 71.4)
