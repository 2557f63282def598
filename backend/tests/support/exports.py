from io import BytesIO

from openpyxl import load_workbook

from app.models.auth import User


async def export_workbook(client, path, **params):
    response = await client.post(f"/exports/{path}", params=params)
    assert response.is_success, response.text
    return load_workbook(BytesIO(response.content))


def list_sheet_rows(sheet):
    """Return each row's values by header."""
    headers, *rows = sheet.values
    return [dict(zip(headers, row, strict=True)) for row in rows]


async def export_rows(client, path, **params):
    """Return the rows of an export's first sheet."""
    return list_sheet_rows((await export_workbook(client, path, **params)).active)


async def set_owner_language(branch, language):
    async with branch.server.begin_transaction() as session:
        (await session.get_one(User, branch.owner.employee.user_id)).language = language
