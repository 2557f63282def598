"""Development entry point: `uvicorn dev.main:app`. Anyone who reaches it can sign in as anyone."""

import logging
import os

from fastapi.middleware.cors import CORSMiddleware

from app.factory import create_app
from app.jobs.scheduler import CLOCK_JOBS
from dev.adapters import DevAdapters
from dev.clock import TimeHeaderMiddleware
from dev.routes import create_dev_router
from dev.scripted_events import replace_event_socket
from dev.settings import create_dev_settings, get_database_url

logging.basicConfig(format="%(message)s")
logging.getLogger("dev").setLevel(logging.INFO)

adapters = DevAdapters()
# A job has no request, so it would act on the real date in a test that sets another one.
clock_jobs = {} if os.environ.get("DEV_SKIP_CLOCK_JOBS") else CLOCK_JOBS
app = create_app(create_dev_settings(get_database_url()), adapters, clock_jobs)
if os.environ.get("DEV_SCRIPTED_EVENTS"):
    replace_event_socket(app)
app.include_router(create_dev_router(adapters))
app.add_middleware(TimeHeaderMiddleware)
# The browser preview is served from another port.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
)
