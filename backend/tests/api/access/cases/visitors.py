from app.rules.permissions import Module, Permission
from tests.api.access.table import Audience, RouteCase

CASES = [
    RouteCase("get_visitor_catalog", Audience.ANYONE),
    RouteCase("list_visitor_slots", Audience.ANYONE),
    RouteCase("create_visitor_booking", Audience.ANYONE),
    RouteCase("get_visitor_booking", Audience.ANYONE),
    RouteCase("cancel_visitor_booking", Audience.ANYONE),
    RouteCase("get_calendar_file", Audience.ANYONE),
    RouteCase("get_booking_settings", Audience.BRANCH_MEMBER, Module.VISITOR_BOOKING),
    RouteCase("regenerate_booking_code", Permission.SETTINGS_EDIT, Module.VISITOR_BOOKING),
    RouteCase(
        "update_booking_settings",
        Permission.SETTINGS_EDIT,
        Module.VISITOR_BOOKING,
        body={"slot_interval_minutes": 15, "booking_window_days": 30},
    ),
]
