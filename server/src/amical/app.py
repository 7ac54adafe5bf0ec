"""The FastAPI application, assembled from the routers of all features."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from amical.account.pages import router as account_pages_router
from amical.account.router import router as account_router
from amical.announcements.pages import router as announcements_pages_router
from amical.announcements.router import router as announcements_router
from amical.auth.pages import router as auth_pages_router
from amical.auth.router import router as auth_router
from amical.challenges.router import router as challenges_router
from amical.coaches.router import router as coaches_router
from amical.core.adapters import Adapters
from amical.core.context import create_context
from amical.core.error_responses import BodyLimitMiddleware, ErrorResponse, add_error_handlers
from amical.core.health import router as health_router
from amical.core.schemas import MAX_BODY_BYTES
from amical.core.settings import Settings
from amical.matches.router import router as matches_router
from amical.messages.router import router as messages_router
from amical.moderation.router import router as moderation_router
from amical.notifications.pages import router as notifications_pages_router
from amical.notifications.router import router as notifications_router
from amical.places.router import router as places_router
from amical.realtime.router import router as realtime_router
from amical.search.router import router as search_router
from amical.statistics.router import router as statistics_router
from amical.teams.router import router as teams_router
from amical.website.router import router as website_router

ROUTERS = [
    health_router,
    auth_router,
    auth_pages_router,
    coaches_router,
    places_router,
    teams_router,
    notifications_router,
    notifications_pages_router,
    messages_router,
    matches_router,
    announcements_router,
    announcements_pages_router,
    challenges_router,
    statistics_router,
    search_router,
    moderation_router,
    account_router,
    account_pages_router,
    realtime_router,
    website_router,
]


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    context = create_context(settings, adapters)

    @asynccontextmanager
    async def manage_connection_pool(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await context.database.engine.dispose()

    app = FastAPI(
        title="Amical",
        version=version("amical"),
        lifespan=manage_connection_pool,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # Both pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = context
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("amical", "static")]))
    return app
