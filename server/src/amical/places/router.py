from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from amical.auth.dependencies import CurrentCoachId
from amical.core.dependencies import Session
from amical.core.pagination import Page
from amical.core.schemas import SearchText
from amical.places import search
from amical.places.distance import compute_distance_km
from amical.places.index import load_place_index
from amical.places.schemas import Place
from amical.teams.location import locate_coach


@asynccontextmanager
async def preload_place_index(_app: FastAPI) -> AsyncIterator[None]:
    """Build the index at startup, so that the first search does not block the event loop."""
    load_place_index()
    yield


router = APIRouter(tags=["places"], lifespan=preload_place_index)


@router.get("/places")
async def search_places(
    query: SearchText, session: Session, coach_id: CurrentCoachId
) -> Page[Place]:
    region, ground_lat, ground_lng = await locate_coach(session, coach_id)
    results = search.search_places(query, region)
    return Page(items=[_build_place(result, ground_lat, ground_lng) for result in results])


def _build_place(
    result: search.PlaceResult, ground_lat: float | None, ground_lng: float | None
) -> Place:
    commune = result.commune
    distance_km = None
    if ground_lat is not None and ground_lng is not None:
        distance_km = compute_distance_km(ground_lat, ground_lng, commune.lat, commune.lng)
    return Place(
        code=commune.code,
        name=commune.name,
        postcode=result.postcode,
        department_code=commune.department_code,
        department_name=commune.department_name,
        region=commune.region,
        lat=commune.lat,
        lng=commune.lng,
        address=result.address,
        distance_km=distance_km,
    )
