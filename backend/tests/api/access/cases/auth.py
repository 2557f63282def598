from tests.api.access.table import Audience, RouteCase

CASES = [
    RouteCase("check_health", Audience.ANYONE),
    RouteCase("get_public_file", Audience.ANYONE),
    RouteCase("request_code", Audience.ANYONE),
    RouteCase("verify_code", Audience.ANYONE),
    RouteCase("sign_out", Audience.SIGNED_IN_USER),
    RouteCase("get_account", Audience.SIGNED_IN_USER),
]
