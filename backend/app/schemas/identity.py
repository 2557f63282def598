from uuid import UUID

from app.schemas.common import ResponseModel


class EmployeePhoto(ResponseModel):
    employee_id: UUID
    file_id: UUID
