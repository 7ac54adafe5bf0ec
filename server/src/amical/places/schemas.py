from amical.core.schemas import ResponseModel
from amical.places.regions import Region


class Place(ResponseModel):
    code: str
    name: str
    postcode: str
    department_code: str
    department_name: str
    region: Region
    lat: float
    lng: float
    address: str
    distance_km: float | None
