from app.rules.permissions import Module, ReportGroup
from tests.api.access.table import Level, RecordId, RouteCase
from tests.support.organization import create_branch

QUERY = {"month": "2027-03", "branch_ids": [RecordId("branch", Level.ORGANIZATION, create_branch)]}

CASES = [
    RouteCase(f"get_{group}_report", group, Module.REPORTS, query=QUERY) for group in ReportGroup
]
