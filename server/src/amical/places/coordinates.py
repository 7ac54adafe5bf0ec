"""Validation of the coordinates that a request gives for a ground or a venue."""

from typing import Annotated

from pydantic import Field

from amical.places.communes import Commune, find_nearest_commune
from amical.places.errors import OutsideFranceError

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


def resolve_commune(field: str, lat: float, lng: float) -> Commune:
    """Return the commune at (`lat`, `lng`), or reject the request field `field`."""
    commune = find_nearest_commune(lat, lng)
    if commune is None:
        raise OutsideFranceError(field, f"No French commune is near lat={lat}, lng={lng}")
    return commune
