from uuid import UUID

from app.api.dependencies import DatabaseSession, MemberAccess
from app.api.routing import create_branch_router
from app.schemas.events import Topic
from app.schemas.identity import IdCard
from app.services.identity import cards

router = create_branch_router(Topic.EMPLOYEES)


@router.get("/employees/{employee_id}/id-card")
async def get_id_card(employee_id: UUID, session: DatabaseSession, access: MemberAccess) -> IdCard:
    """What is printed on a card, and its holder's status. Any colleague may check it."""
    return await cards.get_id_card(session, access, employee_id)
