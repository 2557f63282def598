from collections.abc import Sequence

from fastapi import APIRouter, params

from app.schemas.events import Topic


def create_branch_router(
    topic: Topic, prefix: str = "", dependencies: Sequence[params.Depends] = ()
) -> APIRouter:
    """Create a router for staff routes. `topic` tells the app which queries a write outdates."""
    return APIRouter(
        prefix=f"/branches/{{branch_id}}{prefix}", tags=[topic], dependencies=dependencies
    )
