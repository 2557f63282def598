"""Collects the `router` of every module under `app.api.routes`."""

from importlib import import_module
from pkgutil import walk_packages

from fastapi import APIRouter

from app.api import routes


def list_routers() -> list[APIRouter]:
    return [
        import_module(module_info.name).router
        for module_info in walk_packages(routes.__path__, prefix=f"{routes.__name__}.")
        if not module_info.ispkg
    ]
