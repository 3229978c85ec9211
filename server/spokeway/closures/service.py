from datetime import UTC, datetime
from typing import Any

import numpy as np
from sqlalchemy import select

from spokeway.backoffice.edits import commit_content
from spokeway.closures.errors import ClosureNotFoundError
from spokeway.closures.models import Closure
from spokeway.closures.tracing import trace_closure
from spokeway.database import db
from spokeway.pagination import Page, SortKey, fetch_page
from spokeway.routing.closures import MatchedClosure
from spokeway.routing.geometry import measure_point_distances_m
from spokeway.routing.router import get_router


def list_current_closures() -> list[MatchedClosure]:
    """Return those in force and those still to come."""
    now = datetime.now(UTC)
    return [closure for closure in get_router().searches.closures if closure.ends_at > now]


def list_all_closures(cursor: str | None, limit: int) -> Page[dict[str, Any]]:
    sort_key = SortKey(Closure.ends_at, Closure.id, is_descending=True)
    page = fetch_page(select(Closure), sort_key, cursor, limit)
    return Page(describe_closures([row.Closure for row in page.items]), page.next_cursor)


def describe_closures(closures: list[Closure]) -> list[dict[str, Any]]:
    unmatched_ids = {match.id for match in list_current_closures() if not match.edge_stretches}
    return [
        {"closure": closure, "is_unmatched": closure.id in unmatched_ids}
        | describe_line(closure.coordinates)
        for closure in closures
    ]


def describe_line(coordinates: list[list[float]]) -> dict[str, Any]:
    length_m = measure_point_distances_m(np.array(coordinates))[-1]
    return {"coordinates": coordinates, "length_m": round(length_m)}


def get_closure(closure_id: str, *, lock: bool = False) -> Closure:
    closure = db.session.get(Closure, closure_id, with_for_update=lock)
    if closure is None:
        raise ClosureNotFoundError(f"closure_id={closure_id!r} does not exist")
    return closure


def save_closure(closure: Closure, values: dict[str, Any]) -> Closure:
    """The stored line is kept unless `values` has other points."""
    if values["points"] != closure.points:
        closure.coordinates = trace_closure(values["points"]).tolist()
    for name, value in values.items():
        setattr(closure, name, value)
    db.session.add(closure)
    commit_content()
    return closure


def delete_closure(closure_id: str) -> None:
    db.session.delete(get_closure(closure_id, lock=True))
    commit_content()
