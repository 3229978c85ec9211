from http import HTTPStatus

from spokeway.accounts.authentication import allow_anonymous, get_current_user, require_user
from spokeway.rate_limits import limit_rate
from spokeway.schemas import PageQuerySchema
from spokeway.tours.blueprint import blueprint, get_viewer_id
from spokeway.tours.experiences import schemas, service


@blueprint.get("/tours/<tour_id>/experiences")
@allow_anonymous
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ExperiencePageSchema)
def list_experiences(tour_id: str, cursor: str | None, limit: int) -> service.ExperiencePage:
    """A tour's experiences, newest first."""
    return service.list_experiences(tour_id, get_viewer_id(), cursor, limit)


@blueprint.post("/tours/<tour_id>/experience")
@require_user
@limit_rate("60 per hour")
@blueprint.arguments(schemas.ExperienceContentSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.ExperienceSchema)
def create_experience(tour_id: str, rating: int, text: str) -> service.ExperienceRow:
    """Add the user's one experience of a tour.

    Errors: 403 `terms_not_accepted`; 409 `experience_exists`.
    """
    return service.create_experience(tour_id, get_current_user(), rating=rating, text=text)


@blueprint.put("/tours/<tour_id>/experience")
@require_user
@blueprint.arguments(schemas.ExperienceContentSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ExperienceSchema)
def update_experience(tour_id: str, rating: int, text: str) -> service.ExperienceRow:
    """Replace the rating and text of the user's experience.

    Errors: 404 `experience_not_found`.
    """
    return service.update_experience(tour_id, get_current_user().id, rating=rating, text=text)


@blueprint.delete("/tours/<tour_id>/experience")
@require_user
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_experience(tour_id: str) -> None:
    """Delete the user's experience, if there is one."""
    service.delete_experience(tour_id, get_current_user().id)
