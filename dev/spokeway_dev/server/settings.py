"""Development defaults for every setting."""

import os
import re
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import URL, make_url

from spokeway.region.config import load_region_config

DEFAULT_API_PORT = 5050
DATA_ROOT = Path(__file__).parents[2] / ".data"


@dataclass(frozen=True)
class DevSettings:
    database_url: URL
    data_directory: Path
    # None selects the generated demo region.
    region_config_path: Path | None
    host: str
    port: int


def load_dev_settings() -> DevSettings:
    config_path = os.environ.get("REGION_CONFIG_PATH")
    region_config_path = Path(config_path).resolve() if config_path else None
    region_key = get_region_key(region_config_path)
    database_url = os.environ.get("DATABASE_URL") or f"postgresql:///spokeway_dev_{region_key}"
    return DevSettings(
        database_url=make_url(database_url).set(drivername="postgresql+psycopg"),
        data_directory=Path(os.environ.get("DATA_DIRECTORY") or DATA_ROOT / region_key),
        region_config_path=region_config_path,
        host=os.environ.get("API_HOST", "127.0.0.1"),
        port=int(os.environ.get("API_PORT", DEFAULT_API_PORT)),
    )


def get_region_key(region_config_path: Path | None) -> str:
    if region_config_path is None:
        return "demo"
    return re.sub(r"\W+", "_", load_region_config(region_config_path).name.lower())
