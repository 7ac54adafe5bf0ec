"""The bundled table of French communes and municipal arrondissements."""

import csv
import math
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from amical.places.distance import KM_PER_DEGREE, compute_distance_km
from amical.places.regions import Region

_LIST_SEPARATOR = "|"
_GRID_CELL_DEGREES = 0.1
# Nearly every point on land is resolved by the first radius, which reads only a few grid cells.
_SEARCH_RADII_KM = (5, 15, 30, 50)


@dataclass(frozen=True, slots=True)
class Commune:
    code: str
    name: str
    postcodes: tuple[str, ...]
    department_code: str
    department_name: str
    region: Region
    population: int
    lat: float
    lng: float
    former_names: tuple[str, ...]


@cache
def load_communes() -> tuple[Commune, ...]:
    """Return every commune, ordered by INSEE code."""
    with (files("amical.places") / "communes.csv").open(encoding="utf-8") as csv_file:
        return tuple(_parse_row(row) for row in csv.DictReader(csv_file))


def find_nearest_commune(lat: float, lng: float) -> Commune | None:
    """Return the commune whose centre is nearest, or None if there is none within 50 km."""
    if not (-89 <= lat <= 89 and -180 <= lng <= 180):
        return None

    def compute_commune_distance(commune: Commune) -> float:
        return compute_distance_km(lat, lng, commune.lat, commune.lng)

    for radius_km in _SEARCH_RADII_KM:
        candidates = _list_communes_in_box(lat, lng, radius_km)
        nearest = min(candidates, key=compute_commune_distance, default=None)
        if nearest and compute_commune_distance(nearest) <= radius_km:
            return nearest
    return None


def _parse_row(row: dict[str, str]) -> Commune:
    return Commune(
        code=row["code"],
        name=row["name"],
        postcodes=_parse_list(row["postcodes"]),
        department_code=row["department_code"],
        department_name=row["department_name"],
        region=Region(row["region"]),
        population=int(row["population"]),
        lat=float(row["lat"]),
        lng=float(row["lng"]),
        former_names=_parse_list(row["former_names"]),
    )


def _parse_list(field: str) -> tuple[str, ...]:
    return tuple(field.split(_LIST_SEPARATOR)) if field else ()


def _compute_cell_index(degrees: float) -> int:
    return math.floor(degrees / _GRID_CELL_DEGREES)


def _compute_cell_range(center: float, delta: float) -> range:
    return range(_compute_cell_index(center - delta), _compute_cell_index(center + delta) + 1)


@cache
def _build_grid() -> dict[tuple[int, int], list[Commune]]:
    grid = defaultdict(list)
    for commune in load_communes():
        grid[_compute_cell_index(commune.lat), _compute_cell_index(commune.lng)].append(commune)
    return dict(grid)


def _list_communes_in_box(lat: float, lng: float, radius_km: float) -> list[Commune]:
    """Return a superset of the communes within `radius_km` of the point."""
    grid = _build_grid()
    lat_delta = radius_km / KM_PER_DEGREE
    lng_delta = lat_delta / math.cos(math.radians(abs(lat) + lat_delta))
    return [
        commune
        for row in _compute_cell_range(lat, lat_delta)
        for column in _compute_cell_range(lng, lng_delta)
        for commune in grid.get((row, column), ())
    ]
