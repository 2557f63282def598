from app.rules.permissions import Module, Permission
from tests.api.access.table import RouteCase
from tests.support.imports import encode_csv

FILES = {"file": encode_csv("name,sessions", "Mei Lin,3")}
MAPPING = {"fields": ["name", "session_count"]}

CASES = [
    case
    for permission in (Permission.DATA_IMPORT, Permission.CUSTOMERS_ALL)
    for case in (
        RouteCase("inspect_import_file", permission, files=FILES),
        RouteCase("preview_import", permission, Module.PROGRAMS, query=MAPPING, files=FILES),
        RouteCase("commit_import", permission, Module.PROGRAMS, query=MAPPING, files=FILES),
    )
]
