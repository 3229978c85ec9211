"""Write openapi.json from the registered views. No service is contacted."""

import json
from pathlib import Path

from spokeway import create_app

PLACEHOLDER_SETTINGS = {
    "DATABASE_URL": "postgresql:///unused",
    "DATA_DIRECTORY": "unused",
    "REDIS_URL": "memory://",
    "SECRET_KEY": "unused-placeholder-for-the-openapi-export",
}

if __name__ == "__main__":
    api = create_app(PLACEHOLDER_SETTINGS).extensions["flask-smorest"]["apis"][""]["ext_obj"]
    document = json.dumps(api.spec.to_dict(), indent=2)
    Path(__file__).with_name("openapi.json").write_text(document + "\n", encoding="utf-8")
