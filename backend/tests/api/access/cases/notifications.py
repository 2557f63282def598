from tests.api.access.table import Audience, Level, RecordId, RouteCase
from tests.support.notifications import create_notification

NOTIFICATION_ID = RecordId("notification", Level.ORGANIZATION, create_notification)

CASES = [
    RouteCase("list_notifications", Audience.SIGNED_IN_USER),
    RouteCase("get_unread_summary", Audience.SIGNED_IN_USER),
    RouteCase("mark_all_notifications_read", Audience.SIGNED_IN_USER),
    RouteCase(
        "mark_notification_read", Audience.SIGNED_IN_USER, path={"notification_id": NOTIFICATION_ID}
    ),
    RouteCase(
        "register_device_token", Audience.SIGNED_IN_USER, body={"token": "abc", "platform": "ios"}
    ),
    RouteCase("remove_device_token", Audience.SIGNED_IN_USER),
]
