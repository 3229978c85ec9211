"""The import steps of the street map."""

from collections.abc import Iterator
from itertools import islice

import numpy as np
import shapely
from sqlalchemy import delete, text

from spokeway.database import copy_rows, db
from spokeway.maps import generalization
from spokeway.maps.models import MapFeature
from spokeway.maps.reader import SourceFeature, read_features
from spokeway.region.bounding_box import BoundingBox
from spokeway.region.context import ImportContext

BATCH_SIZE = 20_000
INPUT_COLUMNS = ("layer", "kind", "min_zoom", "name", "is_area", "geometry")

CREATE_INPUT_TABLE = """
    CREATE TEMPORARY TABLE map_input (
        layer text, kind text, min_zoom int, name text, is_area boolean, geometry geometry
    ) ON COMMIT DROP
"""

# Closes outlines into polygons, clips what crosses the box, and projects.
CREATE_SOURCE_TABLE = """
    CREATE TEMPORARY TABLE map_source ON COMMIT DROP AS
    SELECT layer, kind, min_zoom, name, projected AS geometry, ST_Area(projected) AS area,
        ST_Dimension(projected) AS dimension, ST_XMin(projected) AS x, ST_YMin(projected) AS y
    FROM (
        SELECT *, CASE
            WHEN NOT is_area OR ST_Dimension(geometry) = 2 THEN geometry
            WHEN ST_NPoints(geometry) < 3 THEN NULL
            WHEN ST_IsClosed(geometry) AND ST_NPoints(geometry) > 3 THEN ST_MakePolygon(geometry)
            ELSE ST_MakePolygon(ST_AddPoint(geometry, ST_StartPoint(geometry)))
        END AS shape
        FROM map_input OFFSET 0
    ) AS shapes,
    ST_MakeEnvelope(:west, :south, :east, :north) AS box,
    LATERAL (
        SELECT shape WHERE shape @ box
        UNION ALL
        SELECT (ST_Dump(ST_CollectionExtract(
            ST_Intersection(ST_MakeValid(shape), box), ST_Dimension(shape) + 1
        ))).geom
        WHERE NOT shape @ box
    ) AS parts (part),
    ST_Transform(ST_SetSRID(part, 4326), 3857) AS projected
    WHERE NOT ST_IsEmpty(projected)
"""


def import_map_features(context: ImportContext) -> None:
    """Replace every map feature with those of the OSM file."""
    db.session.execute(delete(MapFeature))
    db.session.execute(text(CREATE_INPUT_TABLE))
    rows = select_rows_in_box(read_features(context.osm_path), context.clip_box)
    copy_rows("map_input", INPUT_COLUMNS, rows)
    db.session.execute(text(CREATE_SOURCE_TABLE), vars(context.clip_box))
    db.session.execute(text("CREATE INDEX ON map_source (dimension, min_zoom)"))
    db.session.execute(text("ANALYZE map_source"))
    generalization.insert_source_features()


def import_network_features(context: ImportContext) -> None:
    """Add the node network, from the lines that the routing import has stored."""
    generalization.insert_network_features()


def select_rows_in_box(
    features: Iterator[SourceFeature], box: BoundingBox
) -> Iterator[tuple[object, ...]]:
    while batch := list(islice(features, BATCH_SIZE)):
        geometries = shapely.from_wkb([bytes.fromhex(feature.wkb) for feature in batch])
        west, south, east, north = shapely.bounds(geometries).T
        is_inside = (
            (west <= box.east) & (east >= box.west) & (south <= box.north) & (north >= box.south)
        )
        for index in np.flatnonzero(is_inside).tolist():
            feature_class, name, wkb, is_area = batch[index]
            yield *feature_class, name, is_area, wkb
