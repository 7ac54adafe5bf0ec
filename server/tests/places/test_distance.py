import pytest
from sqlalchemy import Double, bindparam, column, select, values

from amical.places.distance import (
    build_bounding_box_filter,
    build_distance_expression,
    compute_distance_km,
)

PARIS = (48.8534, 2.3488)
PARIS_ANTIPODE = (-48.8534, -177.6512)
MARSEILLE = (43.297, 5.3811)


def select_distance(api, origin, destination):
    statement = select(build_distance_expression(bindparam("lat"), bindparam("lng"), *destination))
    with api.begin_transaction() as session:
        return session.scalar(statement, {"lat": origin[0], "lng": origin[1]})


def select_points_in_box(api, points, center, radius_km):
    table = values(column("lat", Double), column("lng", Double), name="points").data(points)
    condition = build_bounding_box_filter(table.c.lat, table.c.lng, *center, bindparam("radius_km"))
    with api.begin_transaction() as session:
        rows = session.execute(select(table).where(condition), {"radius_km": radius_km})
        return {tuple(row) for row in rows}


def test_paris_is_660_km_from_marseille():
    assert compute_distance_km(*PARIS, *MARSEILLE) == pytest.approx(660, abs=1)


@pytest.mark.parametrize("destination", [MARSEILLE, PARIS, PARIS_ANTIPODE])
def test_sql_distance_equals_python_distance(api, destination):
    expected = compute_distance_km(*PARIS, *destination)

    assert select_distance(api, PARIS, destination) == pytest.approx(expected)


def test_sql_distance_from_null_origin_is_null(api):
    assert select_distance(api, (None, None), PARIS) is None


def test_bounding_box_contains_every_point_within_radius(api):
    grid = [(46 + row / 10, -1 + index / 10) for row in range(60) for index in range(70)]
    points = [point for point in grid if compute_distance_km(*PARIS, *point) <= 200]

    assert select_points_in_box(api, points, PARIS, 200) == set(points)


def test_bounding_box_excludes_points_beyond_each_edge(api):
    points = [(49.0, 2.35), (48.7, 2.35), (48.85, 2.2), (48.85, 2.5)]

    assert select_points_in_box(api, points, PARIS, 10) == set()
