"""Resolution of a region's sources, which are paths or URLs, to validated local files."""

from pathlib import Path, PurePosixPath
from urllib.parse import urlsplit

import httpx
import osmium
import rasterio
from rasterio.errors import RasterioError
from tqdm import tqdm

from spokeway.region.errors import RegionImportError

DOWNLOAD_TIMEOUT_S = 60
WGS84_EPSG = 4326


def resolve_source(source: str, config_directory: Path, download_directory: Path) -> Path:
    url = urlsplit(source)
    if url.scheme in ("http", "https"):
        download_directory.mkdir(parents=True)
        # osmium selects its parser by the file name's suffix.
        return download_file(source, download_directory / PurePosixPath(url.path).name)
    path = config_directory / source
    if not path.is_file():
        raise RegionImportError(f"Source file {path} does not exist")
    return path


def download_file(url: str, output_path: Path) -> Path:
    try:
        with httpx.stream(
            "GET", url, follow_redirects=True, timeout=DOWNLOAD_TIMEOUT_S
        ) as response:
            response.raise_for_status()
            total_bytes = int(response.headers.get("Content-Length", 0))
            with (
                output_path.open("wb") as output_file,
                tqdm(desc=output_path.name, total=total_bytes, unit="B", unit_scale=True) as bar,
            ):
                for chunk in response.iter_bytes():
                    bar.update(output_file.write(chunk))
    except (httpx.HTTPError, OSError) as error:
        raise RegionImportError(f"Download of {url} failed: {error}") from error
    return output_path


def validate_osm_file(osm_path: Path) -> None:
    """Decode the whole file, so that a truncated one fails before any table changes."""
    try:
        osmium.apply(osm_path, osmium.filter.EntityFilter(osmium.osm.NOTHING))
    except RuntimeError as error:
        raise RegionImportError(f"{osm_path} is not a complete OSM file: {error}") from error


def validate_elevation_file(raster_path: Path) -> None:
    try:
        with rasterio.open(raster_path, driver="GTiff") as raster:
            if raster.crs is None or raster.crs.to_epsg() != WGS84_EPSG:
                raise RegionImportError(f"{raster_path} has crs={raster.crs}, expected EPSG:4326")
            for _, window in raster.block_windows(1):
                raster.read(1, window=window)
    except RasterioError as error:
        raise RegionImportError(f"{raster_path} is not a complete GeoTIFF: {error}") from error
