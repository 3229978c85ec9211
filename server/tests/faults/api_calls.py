from tests.support.landscape import DOOR, OFFICE
from tests.support.routes import post_route

BROWSING_PATHS = ("/health", "/feed", "/tours", "/places", "/nodes", "/geocode?q=Long+Road")


def plan_and_browse(client):
    """Return the distinct status codes of a route request and of the browsing requests."""
    responses = [post_route(client, [DOOR, OFFICE]), *map(client.get, BROWSING_PATHS)]
    return {response.status_code for response in responses}
