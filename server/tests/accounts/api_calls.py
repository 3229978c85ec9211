"""Calls of the accounts API with valid default fields."""

EMAIL = "alex@example.com"
PASSWORD = "correct horse battery"


def register(client, **fields):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Alex", **fields}
    return client.post("/auth/register", json=body)


def log_in(client, headers=None, **fields):
    body = {"email": EMAIL, "password": PASSWORD, **fields}
    return client.post("/auth/login", json=body, headers=headers)


def refresh(client, session):
    return client.post("/auth/refresh", json={"refreshToken": session["refreshToken"]})


def get_profile(client, session):
    return client.get("/me", headers=build_headers(session))


def build_headers(session):
    return {"Authorization": f"Bearer {session['accessToken']}"}


def get_error(response):
    return response.status_code, response.json["code"]
