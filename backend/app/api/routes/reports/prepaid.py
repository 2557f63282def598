from app.api.dependencies import DatabaseSession, MemberAccess
from app.api.routing import create_branch_router
from app.schemas.events import Topic
from app.schemas.prepaid_report import PrepaidReport
from app.services.reports import prepaid

router = create_branch_router(Topic.REPORTS, "/reports")


@router.get("/prepaid")
async def get_prepaid_report(session: DatabaseSession, access: MemberAccess) -> PrepaidReport:
    """Requires the report group `revenue`, and the module `programs` or `tickets`."""
    return await prepaid.get_prepaid_report(session, access)
