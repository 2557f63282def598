from sqlmodel.ext.asyncio.session import AsyncSession

from app.rules.permissions import Permission
from app.schemas.events import EventType
from app.services.context import BranchContext
from app.services.events import publish_event


async def publish_sales_change(
    session: AsyncSession, context: BranchContext, *, is_brand_wide: bool = False
) -> None:
    """Pass `is_brand_wide` when a product or a balance changed, since those belong to the brand.

    The event holds no id, because its audience is wider than a customer's scope.
    """
    await publish_event(
        session,
        EventType.SALES_CHANGED,
        context.branch_id,
        permission=Permission.ORDERS_CHECKOUT,
        brand_id=context.brand_id if is_brand_wide else None,
    )
