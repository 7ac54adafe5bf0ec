"""Great-circle distances, in Python and as SQL expressions."""

import math

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, cast, func

EARTH_RADIUS_KM = 6371.0
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)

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
    lat1, lng1, lat2, lng2 = (cast(value, Double) for value in (lat1, lng1, lat2, lng2))
    lat_term = func.power(func.sin(func.radians((lat2 - lat1) * 0.5)), 2)
    lng_term = func.power(func.sin(func.radians((lng2 - lng1) * 0.5)), 2)
    haversine = lat_term + func.cos(func.radians(lat1)) * func.cos(func.radians(lat2)) * lng_term
    # The factor keeps rounding errors in the domain of asin. LEAST would turn NULL into 1.
    half_angle = func.asin(func.sqrt(haversine * (1 - 1e-15)), type_=Double[float]())
    return half_angle * (2 * EARTH_RADIUS_KM)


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
    lat, lng = cast(center_lat, Double), cast(center_lng, Double)
    lat_delta = cast(radius_km, Double) * (1 / KM_PER_DEGREE)
    # A degree of longitude is shortest on the poleward edge of the box.
    poleward_lat = func.least(func.abs(lat) + lat_delta, 89.0)
    lng_delta = lat_delta / func.cos(func.radians(poleward_lat), type_=Double[float]())
    return and_(
        lat_column.between(lat - lat_delta, lat + lat_delta),
        lng_column.between(lng - lng_delta, lng + lng_delta),
    )
