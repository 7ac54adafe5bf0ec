import math

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from amical.places.communes import find_nearest_commune, load_communes
from amical.places.distance import compute_distance_km
from amical.places.regions import Region


def test_table_covers_every_region():
    assert {commune.region for commune in load_communes()} == set(Region)


def test_every_commune_has_postcode():
    assert all(commune.postcodes for commune in load_communes())


def test_coordinates_of_each_commune_resolve_to_it():
    for commune in load_communes():
        assert find_nearest_commune(commune.lat, commune.lng) is commune


@settings(max_examples=20)
@given(lat=st.floats(42, 51), lng=st.floats(-5, 8))
def test_nearest_commune_equals_linear_scan(lat, lng):
    def compute_commune_distance(commune):
        return compute_distance_km(lat, lng, commune.lat, commune.lng)

    nearest = min(load_communes(), key=compute_commune_distance)
    expected = nearest if compute_commune_distance(nearest) <= 50 else None

    assert find_nearest_commune(lat, lng) == expected


@pytest.mark.parametrize(("lat", "lng"), [(51.5, -0.13), (0, 0), (90, 180), (math.nan, 2)])
def test_point_outside_france_has_no_commune(lat, lng):
    assert find_nearest_commune(lat, lng) is None
