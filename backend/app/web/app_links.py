"""The files by which iOS and Android verify that the app may open our booking links."""

from typing import Any

from fastapi import APIRouter

from app.api.dependencies import AppRuntime
from app.services.visitors.links import SITE_PATH

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(runtime: AppRuntime) -> dict[str, Any]:
    settings = runtime.settings
    if not settings.apple_team_id:
        return {}
    app_id = f"{settings.apple_team_id}.{settings.application_id}"
    return {
        "applinks": {"details": [{"appIDs": [app_id], "components": [{"/": f"{SITE_PATH}/*"}]}]}
    }


@router.get("/assetlinks.json")
async def list_android_statements(runtime: AppRuntime) -> list[dict[str, Any]]:
    settings = runtime.settings
    if not settings.android_certificate_sha256:
        return []
    target = {
        "namespace": "android_app",
        "package_name": settings.application_id,
        "sha256_cert_fingerprints": [settings.android_certificate_sha256],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
