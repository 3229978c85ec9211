"""Exits with status 1 unless every dependency in server/pyproject.toml is installed."""

import re
import sys
import tomllib
from importlib import metadata
from pathlib import Path

PYPROJECT_PATH = Path(__file__).parents[2] / "server" / "pyproject.toml"

if __name__ == "__main__":
    for requirement in tomllib.loads(PYPROJECT_PATH.read_text())["project"]["dependencies"]:
        package_name = re.split(r"[^\w.-]", requirement)[0]
        try:
            metadata.version(package_name)
        except metadata.PackageNotFoundError:
            sys.exit(1)
