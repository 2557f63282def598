from io import BytesIO

from PIL import ExifTags, Image
from sqlmodel import select

from app.models.files import StoredFile
from app.rules.permissions import EmployeeStatus, Permission
from app.services.files import MAX_UPLOAD_BYTES
from tests.support.images import encode_image
from tests.support.organization import assign_role, create_branch, create_employee
from tests.support.photos import create_photo, list_photos, upload_photo
from tests.support.server import get_body, get_error_code


def encode_camera_photo():
    """Return a sideways JPEG whose EXIF holds its orientation and a location."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    return encode_image((1600, 800), "JPEG", exif=exif)


async def download_photo(client, photo):
    response = await client.get(f"/employee-photos/{photo.file_id}")
    return Image.open(BytesIO(response.content))


async def test_stored_photo_has_no_exif(branch, client):
    photo = await create_photo(branch, content=encode_camera_photo())

    assert dict((await download_photo(client, photo)).getexif()) == {}


async def test_stored_photo_is_upright_and_scaled_down(branch, client):
    photo = await create_photo(branch, content=encode_camera_photo())

    assert (await download_photo(client, photo)).size == (200, 400)


async def test_photo_is_not_a_public_file(server, branch):
    photo = await create_photo(branch)

    response = await server.create_client().get(f"/public/files/{photo.file_id}")

    assert get_error_code(response) == "not_found"


async def test_onboarding_employee_uploads_their_own_photo(branch):
    new_hire = await create_employee(branch, status=EmployeeStatus.ONBOARDING)

    photo = await create_photo(branch, new_hire)

    assert photo.employee_id == new_hire.id


async def test_file_that_is_no_image_is_refused_and_the_photo_stays(branch, client, coach):
    photo = await create_photo(branch, coach)

    response = await upload_photo(client, coach, b"%PDF-1.7")

    assert get_error_code(response) == "invalid_image"
    assert await list_photos(client) == [photo]


async def test_oversized_upload_is_refused(client, coach):
    response = await upload_photo(client, coach, bytes(MAX_UPLOAD_BYTES + 1))

    assert response.status_code == 413


async def test_replaced_photo_is_deleted(server, branch, coach):
    first_photo = await create_photo(branch, coach)

    await create_photo(branch, coach)

    statement = select(StoredFile).where(StoredFile.id == first_photo.file_id)
    assert await server.fetch_all(statement) == []


async def test_removed_photo_is_not_listed(branch, client, coach):
    await create_photo(branch, coach)

    get_body(await coach.client.delete(f"/employees/{coach.id}/photo"))

    assert await list_photos(client) == []


async def test_editor_needs_the_permission_at_the_home_branch(branch, coach):
    other_branch = await create_branch(branch)
    await assign_role(other_branch, coach)
    editor = await create_employee(other_branch, Permission)

    assert get_error_code(await upload_photo(editor.client, coach)) == "permission_denied"


async def test_editor_cannot_change_the_photo_of_someone_with_more_access(branch, coach):
    editor = await create_employee(branch, [Permission.EMPLOYEES_EDIT])

    assert get_error_code(await upload_photo(editor.client, coach)) == "permission_escalation"
