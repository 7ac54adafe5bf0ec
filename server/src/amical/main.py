"""Production entry of the API: `amical serve`."""

import gc

import uvicorn
from fastapi import FastAPI

from amical.app import create_app
from amical.core.logs import LOGGING_CONFIG
from amical.core.schemas import MAX_BODY_BYTES
from amical.places.index import load_place_index
from amical.production import create_adapters, load_settings

GARBAGE_COLLECTION_THRESHOLD = 20_000
SHUTDOWN_TIMEOUT_SECONDS = 10


def create_production_app() -> FastAPI:
    settings = load_settings()
    app = create_app(settings, create_adapters(settings))
    load_place_index()
    # Modules and the place index live until exit. A collection that scans them blocks the event
    # loop for 0.2 s, and at the default threshold of 700 the requests in progress trigger many.
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    return app


def run_api(host: str, port: int, process_count: int) -> None:
    uvicorn.run(
        "amical.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        log_config=LOGGING_CONFIG,
        # uvicorn trusts these headers from FORWARDED_ALLOW_IPS only, by default the loopback.
        proxy_headers=True,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_BODY_BYTES,
        # Compression doubles the memory of an idle socket.
        ws_per_message_deflate=False,
    )
