"""Development entry point: `uvicorn dev.main:app`. Anyone who reaches it can sign in as anyone."""

import logging

from fastapi.middleware.cors import CORSMiddleware

from app.factory import create_app
from dev.adapters import DevAdapters
from dev.clock import TimeHeaderMiddleware
from dev.routes import create_dev_router
from dev.settings import create_dev_settings, get_database_url

logging.basicConfig(format="%(message)s")
logging.getLogger("dev").setLevel(logging.INFO)

adapters = DevAdapters()
app = create_app(create_dev_settings(get_database_url()), adapters)
app.include_router(create_dev_router(adapters))
app.add_middleware(TimeHeaderMiddleware)
# The browser preview is served from another port.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
)
