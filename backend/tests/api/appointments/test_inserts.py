from uuid import uuid4

import pytest
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.appointments import Appointment
from app.services.inserts import insert_rows


async def test_rows_without_a_generated_field_are_refused():
    with pytest.raises(ValueError, match="check_in_code"):
        await insert_rows(AsyncSession(), Appointment, [{"id": uuid4()}])
