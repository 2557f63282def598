from uuid import uuid4

from tests.support.organization import DEFAULT_WEEKLY_HOURS


def build_setup_body(**overrides):
    """Return a body for setting up a business. Adding a brand or a branch accepts it too."""
    return {
        "idempotency_key": uuid4(),
        "owner_name": "Alex Chen",
        "brand": {
            "name": "Lumi",
            "primary_color": "#9C3D54",
            "currency": "TWD",
            "phone_region": "TW",
        },
        "branch": {"name": "Garden Street", "address": "", "timezone": "Asia/Taipei"},
        "weekly_hours": DEFAULT_WEEKLY_HOURS,
        "service": {"name": "Cut", "duration_minutes": 60, "price": "1200"},
    } | overrides
