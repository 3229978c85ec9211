from http import HTTPStatus

from spokeway.accounts.authentication import allow_anonymous
from spokeway.pagination import Page
from spokeway.tours.blueprint import blueprint, get_viewer_id
from spokeway.tours.feed import schemas, service


@blueprint.get("/feed")
@allow_anonymous
@blueprint.arguments(schemas.FeedQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.FeedPageSchema)
def list_feed(
    cursor: str | None, limit: int, category: service.FeedCategory | None = None
) -> Page[service.FeedItem]:
    """Suggested tours and sights, featured first.

    Without `category`, one page holds up to 8 items of each category, grouped by category.
    """
    if category is None:
        return service.list_overview(get_viewer_id(), limit)
    return service.list_category(category, get_viewer_id(), cursor, limit)
