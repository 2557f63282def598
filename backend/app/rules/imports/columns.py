"""What a column can hold, and the mapping that is proposed from its header."""

from collections.abc import Iterable, Sequence
from enum import StrEnum, auto

from app.rules.customer_details import normalize_search_text

MAX_HEADER_LENGTH = 100


class ImportField(StrEnum):
    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    # "Lin, Mei" for Mei Lin.
    INVERTED_NAME = auto()
    PHONE = auto()
    # Read only where `PHONE` is empty.
    FALLBACK_PHONE = auto()
    EMAIL = auto()
    NOTES = auto()
    COACH = auto()
    OPTED_OUT = auto()
    CREATED_ON = auto()
    # The other system's id. It only distinguishes equal names, and is not stored.
    SOURCE_ID = auto()
    SESSION_COUNT = auto()
    PROGRAM = auto()
    EXPIRES_ON = auto()
    IGNORED = auto()


NAME_FIELDS = frozenset(
    {ImportField.NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME, ImportField.INVERTED_NAME}
)
BALANCE_FIELDS = frozenset({ImportField.SESSION_COUNT, ImportField.PROGRAM, ImportField.EXPIRES_ON})

# Each field's headers, the most specific first. They include those of the customer export.
FIELD_HEADERS = {
    ImportField.NAME: "full name, client name, customer name, member name, name, client, customer, "
    "member, 姓名, 顧客姓名, 客戶姓名, 會員姓名, 學員姓名, 客戶名稱, 顧客, 客戶, 會員, 學員",
    ImportField.FIRST_NAME: "first name, given name, forename, 名, 名字",
    ImportField.LAST_NAME: "last name, surname, family name, 姓, 姓氏",
    ImportField.PHONE: "mobile, mobile number, mobile no, mobile phone, cell, cell phone, 手機, "
    "手機號碼, 行動電話, phone, phone number, phone no, contact number, telephone, tel, 電話, "
    "電話號碼, 聯絡電話, 連絡電話, home phone, work phone, day phone, night phone, day, night, "
    "市話",
    ImportField.EMAIL: "email, email address, mail, 電子郵件, 電子信箱, 信箱, 電郵",
    ImportField.NOTES: "notes, note, comments, comment, remarks, memo, 備註, 附註",
    ImportField.COACH: "coach, trainer, stylist, 教練, 負責教練, 設計師",
    ImportField.OPTED_OUT: "no messages, opted out, unsubscribed, do not contact, 不接收訊息",
    ImportField.CREATED_ON: "customer since, client since, member since, added, date added, "
    "joined, join date, 加入日期, 入會日期, 建檔日期",
    ImportField.SOURCE_ID: "customer id, client id, member id, customer number, member number, "
    "顧客編號, 客戶編號, 會員編號",
    ImportField.SESSION_COUNT: "sessions left, sessions remaining, remaining sessions, "
    "visits left, visits remaining, remaining visits, classes remaining, credits remaining, "
    "uses left, remaining, sessions, 剩餘堂數, 剩餘次數, 剩餘課數, 堂數",
    ImportField.PROGRAM: "program, program name, pricing option, package, package name, plan, "
    "課程方案, 方案, 方案名稱, 課程名稱, 課程",
    ImportField.EXPIRES_ON: "expiry date, expiration date, last expiration date, expires on, "
    "expires, expiry, expiration, valid until, 到期日, 到期日期, 有效期限, 使用期限",
}


def normalize_header(text: str) -> str:
    """Fold letter case and character width, and drop spaces and punctuation."""
    return "".join(filter(str.isalnum, normalize_search_text(text[:MAX_HEADER_LENGTH])))


FIELDS_BY_HEADER = {
    normalize_header(header): field
    for field, headers in FIELD_HEADERS.items()
    for header in headers.split(",")
}
# What a field's second and later columns become. Those of other fields are ignored.
REPEATED_FIELDS = {
    ImportField.PHONE: ImportField.FALLBACK_PHONE,
    ImportField.NOTES: ImportField.NOTES,
}
# The customer export uses these, so a comma below them is part of the name.
PLAIN_NAME_HEADERS = ("name", "姓名")


def count_known_headers(cells: Iterable[str]) -> int:
    return len(FIELDS_BY_HEADER.keys() & map(normalize_header, cells))


def propose_fields(headers: Sequence[str], samples: Sequence[Sequence[str]]) -> list[ImportField]:
    """Return a field for each column. `samples` holds the first values of each."""
    keys = [normalize_header(header) for header in headers]
    fields = [ImportField.IGNORED] * len(keys)
    for known_header, field in FIELDS_BY_HEADER.items():
        for index, key in enumerate(keys):
            if key == known_header:
                is_repeated = field in fields
                fields[index] = (
                    REPEATED_FIELDS.get(field, ImportField.IGNORED) if is_repeated else field
                )

    if ImportField.NAME in fields:
        index = fields.index(ImportField.NAME)
        fields[index] = _classify_name_column(keys[index], samples[index], fields)
    return fields


def _classify_name_column(
    header_key: str, names: Sequence[str], fields: Sequence[ImportField]
) -> ImportField:
    if header_key in PLAIN_NAME_HEADERS:
        is_first_name = ImportField.LAST_NAME in fields and ImportField.FIRST_NAME not in fields
        return ImportField.FIRST_NAME if is_first_name else ImportField.NAME
    is_inverted = sum("," in name for name in names) > len(names) / 2
    return ImportField.INVERTED_NAME if is_inverted else ImportField.NAME
