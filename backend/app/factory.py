from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.adapters import Adapters
from app.api.error_handlers import add_error_handlers
from app.api.router import find_routers
from app.config import Settings
from app.database import create_engine, create_session_factory
from app.schemas.common import ErrorResponse
from app.services.runtime import Runtime
from app.web.site import add_visitor_site

MAX_BODY_BYTES = 1024 * 1024


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    engine = create_engine(settings.database_url)
    runtime = Runtime(settings, adapters, engine, create_session_factory(engine))

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = FastAPI(
        title="Foyer",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Refusal"}},
        max_body_size=MAX_BODY_BYTES,
        openapi_url=None,
    )
    app.state.runtime = runtime
    add_error_handlers(app)
    for router in find_routers():
        app.include_router(router)
    add_visitor_site(app)
    return app
