from fastapi import Response

from app.api.dependencies import DatabaseSession, require_permission
from app.api.routes.customers.customers import CustomersAccess
from app.api.routes.exports import WorkbookResponse
from app.api.routing import create_branch_router
from app.rules.permissions import Permission
from app.schemas.events import Topic
from app.services.exports import prepaid

router = create_branch_router(
    Topic.REPORTS, "/exports", [require_permission(Permission.DATA_EXPORT)]
)


@router.post("/prepaid", response_class=WorkbookResponse)
async def export_prepaid_report(session: DatabaseSession, access: CustomersAccess) -> Response:
    return WorkbookResponse(await prepaid.export_prepaid_report(session, access))
