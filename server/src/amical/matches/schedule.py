"""When and where a match is played: the rules shared by announcements, challenges and matches."""

import datetime as dt
from typing import Annotated

from pydantic import AfterValidator, PlainSerializer, WithJsonSchema
from sqlalchemy.orm import Mapped

from amical.core.schemas import Address, RequestModel, ResponseModel
from amical.matches.errors import KickoffInPastError, KickoffTooFarError, NonexistentTimeError
from amical.places.coordinates import Latitude, Longitude, resolve_commune
from amical.places.regions import get_time_zone

MAX_DAYS_AHEAD = 180


def _check_local_time(value: dt.time) -> dt.time:
    if value.tzinfo is not None or value.second or value.microsecond:
        raise ValueError("time must be HH:MM, local to the venue")
    return value


LocalTime = Annotated[
    dt.time,
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]


class ScheduleInput(RequestModel):
    """`date` and `time` are local to the venue at (`lat`, `lng`)."""

    date: dt.date
    time: Annotated[LocalTime, AfterValidator(_check_local_time)]
    place: Address
    lat: Latitude
    lng: Longitude


class Schedule(ResponseModel):
    kickoff: dt.datetime
    date: dt.date
    time: LocalTime
    utc_offset_minutes: int
    place: str
    lat: float
    lng: float
    commune: str
    department_code: str


class ScheduleColumns:
    """Model mixin that stores a `Schedule`."""

    kickoff: Mapped[dt.datetime]
    date: Mapped[dt.date]
    time: Mapped[dt.time]
    utc_offset_minutes: Mapped[int]
    place: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    commune: Mapped[str]
    department_code: Mapped[str]

    @property
    def local_kickoff(self) -> dt.datetime:
        return dt.datetime.combine(self.date, self.time)


def resolve_schedule(body: ScheduleInput, now: dt.datetime) -> Schedule:
    """Derive the commune and the kickoff instant of `body`, which must be in the allowed range."""
    commune = resolve_commune("place", body.lat, body.lng)
    time_zone = get_time_zone(commune.region)
    days_ahead = (body.date - now.astimezone(time_zone).date()).days
    if days_ahead < 0:
        raise KickoffInPastError("date", f"date {body.date} is in the past")
    if days_ahead > MAX_DAYS_AHEAD:
        raise KickoffTooFarError(
            "date", f"date {body.date} is more than {MAX_DAYS_AHEAD} days ahead", MAX_DAYS_AHEAD
        )

    kickoff = dt.datetime.combine(body.date, body.time, time_zone).astimezone(dt.UTC)
    if kickoff.astimezone(time_zone).time() != body.time:
        raise NonexistentTimeError(
            "time", f"time {body.time:%H:%M} does not exist on {body.date} in {time_zone}"
        )
    if kickoff <= now:
        raise KickoffInPastError("time", f"time {body.time:%H:%M} on {body.date} is in the past")

    utc_offset = dt.datetime.combine(body.date, body.time, dt.UTC) - kickoff
    return Schedule(
        kickoff=kickoff,
        date=body.date,
        time=body.time,
        utc_offset_minutes=utc_offset // dt.timedelta(minutes=1),
        place=body.place,
        lat=body.lat,
        lng=body.lng,
        commune=commune.name,
        department_code=commune.department_code,
    )
