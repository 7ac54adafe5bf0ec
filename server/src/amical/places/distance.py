"""Great-circle distances, in Python and as SQL expressions."""

import math

from sqlalchemy import (
    ColumnElement,
    Double,
    SQLColumnExpression,
    and_,
    func,
    literal_column,
    type_coerce,
)

EARTH_RADIUS_KM = 6371.0
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)
_DEGREES_PER_KM_ROUNDED_UP = 0.009

# A column, a bind parameter or a constant.
FloatExpression = SQLColumnExpression[float] | float


def compute_distance_km(lat1: float, lng1: float, lat2: float, lng2: float) -> float:
    """Return the haversine distance between two points given in degrees."""
    lat_term = math.sin(math.radians(lat2 - lat1) / 2) ** 2
    lng_term = math.sin(math.radians(lng2 - lng1) / 2) ** 2
    haversine = lat_term + math.cos(math.radians(lat1)) * math.cos(math.radians(lat2)) * lng_term
    # For antipodal points, rounding can exceed the domain of asin.
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1)))


def build_distance_expression(
    lat1: FloatExpression, lng1: FloatExpression, lat2: FloatExpression, lng2: FloatExpression
) -> ColumnElement[float]:
    """Return `compute_distance_km` as a SQL expression, which is NULL if an argument is NULL."""
    lat1, lng1, lat2, lng2 = map(_coerce_to_double, (lat1, lng1, lat2, lng2))
    lat_term, lng_term = _build_haversine(lat2 - lat1), _build_haversine(lng2 - lng1)
    haversine = lat_term + func.cosd(lat1) * func.cosd(lat2) * lng_term
    # The factor keeps rounding errors in the domain of asin. LEAST would turn NULL into 1.
    half_angle = func.asin(func.sqrt(haversine * _coerce_to_double(1 - 1e-15)))
    return _coerce_to_double(2 * EARTH_RADIUS_KM) * half_angle


def build_bounding_box_filter(
    lat_column: SQLColumnExpression[float],
    lng_column: SQLColumnExpression[float],
    center_lat: FloatExpression,
    center_lng: FloatExpression,
    radius_km: FloatExpression,
) -> ColumnElement[bool]:
    """Return an indexable condition that holds for every point within `radius_km` of the centre.

    The corners of the box are outside the radius: recheck with `build_distance_expression`.
    The box does not wrap at the poles or the antimeridian, which no French region is near.
    """
    lat, lng = _coerce_to_double(center_lat), _coerce_to_double(center_lng)
    lat_delta = _coerce_to_double(radius_km) * _coerce_to_double(_DEGREES_PER_KM_ROUNDED_UP)
    # A degree of longitude is shortest on the poleward edge of the box.
    poleward_lat = func.least(func.abs(lat) + lat_delta, _coerce_to_double(89.0))
    lng_delta = lat_delta / func.cosd(poleward_lat, type_=Double[float]())
    return and_(
        lat_column.between(lat - lat_delta, lat + lat_delta),
        lng_column.between(lng - lng_delta, lng + lng_delta),
    )


def _build_haversine(degrees: ColumnElement[float]) -> ColumnElement[float]:
    return func.pow(func.sind(degrees * _coerce_to_double(0.5)), _coerce_to_double(2.0))


def _coerce_to_double(value: FloatExpression) -> ColumnElement[float]:
    """Render a constant inline, since a bind parameter is converted on every execution."""
    if isinstance(value, float):
        return literal_column(repr(value), Double[float]())
    return type_coerce(value, Double[float]())
