"""The printed form of an invoice number, such as RIV-000128."""

import re

from app.rules.customer_details import normalize_search_text

PREFIX_LENGTH = 3
# For a branch whose name has no Latin letter.
DEFAULT_PREFIX = "INV"


def build_invoice_prefix(branch_name: str) -> str:
    letters = re.sub("[^a-z]", "", normalize_search_text(branch_name))
    return letters[:PREFIX_LENGTH].upper() or DEFAULT_PREFIX


def format_invoice_number(prefix: str, sequence_number: int) -> str:
    return f"{prefix}-{sequence_number:06d}"
