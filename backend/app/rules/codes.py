"""Random codes that a person can read aloud and type, and the secret tokens in links."""

import secrets
import unicodedata

# No 0, O, 1, I or L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 10
TOKEN_BYTE_COUNT = 16


def generate_code() -> str:
    # One draw for the whole code, because each draw is a system call.
    base = len(CODE_ALPHABET)
    number = secrets.randbelow(base**CODE_LENGTH)
    characters = []
    for _ in range(CODE_LENGTH):
        number, digit = divmod(number, base)
        characters.append(CODE_ALPHABET[digit])
    return "".join(characters)


def normalize_code(text: str) -> str:
    """Return typed `text` as a code is stored: upper case, half width and without spaces."""
    return "".join(unicodedata.normalize("NFKC", text).upper().split())


def format_code(code: str) -> str:
    """Split `code` into two groups, for reading aloud."""
    group_length = CODE_LENGTH // 2
    return f"{code[:group_length]} {code[group_length:]}"


def generate_link_token() -> str:
    return secrets.token_hex(TOKEN_BYTE_COUNT)
