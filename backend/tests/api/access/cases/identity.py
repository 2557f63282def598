from app.rules.permissions import Permission
from tests.api.access.records import EMPLOYEE_ID
from tests.api.access.table import Audience, Level, RecordId, RouteCase
from tests.support.images import encode_image
from tests.support.organization import create_employee
from tests.support.photos import create_photo

PHOTO_FILE_ID = RecordId("photo", Level.ORGANIZATION, create_photo, attribute="file_id")
COLLEAGUE_ID = RecordId("colleague", Level.ORGANIZATION, create_employee)
EMPLOYEE_PATH = {"employee_id": EMPLOYEE_ID}

CASES = [
    RouteCase("get_id_card", Audience.BRANCH_MEMBER, path={"employee_id": COLLEAGUE_ID}),
    RouteCase("list_employee_photos", Audience.BRANCH_MEMBER, admits_onboarding=True),
    RouteCase(
        "get_employee_photo",
        Audience.BRANCH_MEMBER,
        path={"file_id": PHOTO_FILE_ID},
        admits_onboarding=True,
    ),
    RouteCase(
        "upload_employee_photo",
        Permission.EMPLOYEES_EDIT,
        path=EMPLOYEE_PATH,
        files={"file": encode_image()},
    ),
    RouteCase("remove_employee_photo", Permission.EMPLOYEES_EDIT, path=EMPLOYEE_PATH),
]
