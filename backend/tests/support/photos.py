from app.schemas.identity import EmployeePhoto
from tests.support.images import encode_image
from tests.support.organization import create_employee
from tests.support.server import get_body


async def upload_photo(client, employee, content=None):
    files = {"file": content or encode_image()}
    return await client.put(f"/employees/{employee.id}/photo", files=files)


async def list_photos(client):
    return [EmployeePhoto(**photo) for photo in get_body(await client.get("/employee-photos"))]


async def create_photo(branch, employee=None, content=None):
    """Let `employee` upload the only photo of the organization."""
    employee = employee or await create_employee(branch)
    get_body(await upload_photo(employee.client, employee, content))
    [photo] = await list_photos(employee.client)
    return photo
