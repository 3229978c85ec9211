"""Search by name in list queries."""

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import InstrumentedAttribute

from spokeway.database import db


def build_words_condition(
    key_column: InstrumentedAttribute[str], search_text: str, fallback: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Every word occurs in `key_column`, in any order. A text without words gets `fallback`."""
    # A search key holds only letters, digits and spaces, so no word has a LIKE wildcard.
    words = db.session.scalars(select(func.to_search_key(search_text))).one().split()
    return and_(*(key_column.like(f"%{word}%") for word in words)) if words else fallback
