"""Fills `map_features` with one simplified copy of `map_source` per stored zoom.

Lengths are Web Mercator meters. Small features that share a grid cell share a row, which
keeps the indexes small and removes most of a tile's per-feature overhead.
"""

from sqlalchemy import text

from spokeway.database import db
from spokeway.maps.models import MAX_TILE_ZOOM, STORED_ZOOMS

WORLD_SIZE_M = 40_075_016.686
TILE_SIZE_PX = 512
MIN_NAME_ZOOM = 13
MIN_AREA_LABEL_ZOOM = 12
# Up to this zoom, neighbouring areas merge, so that a wood made of small parcels stays visible.
MAX_DISSOLVE_ZOOM = 11
MIN_AREA_PX2 = 6
MIN_BUILDING_AREA_PX2 = 2
MIN_LABELED_AREA_PX2 = 3000
MAX_POLYGON_POINT_COUNT = 512

INSERT = "INSERT INTO map_features (zoom, layer, kind, name, geometry)"

INSERT_POINTS = f"""{INSERT}
    SELECT :zoom, layer, kind, name, geometry FROM map_source
    WHERE dimension = 0 AND min_zoom <= :zoom
"""

INSERT_LINES = f"""{INSERT}
    SELECT :zoom, layer, kind, CASE WHEN :zoom >= {MIN_NAME_ZOOM} THEN name END AS label,
        ST_Simplify(ST_LineMerge(ST_Collect(geometry)), :tolerance, true)
    FROM map_source
    WHERE dimension = 1 AND min_zoom <= :zoom
    GROUP BY layer, kind, label, floor(x / :tile_size), floor(y / :tile_size)
"""

# ST_AsMVTGeom repairs what simplification makes invalid, so only ST_Subdivide needs ST_MakeValid.
INSERT_AREAS = f"""{INSERT}
    SELECT :zoom, layer, kind, NULL, part
    FROM map_source, ST_Simplify(geometry, :tolerance) AS simplified, LATERAL (
        SELECT simplified WHERE ST_NPoints(simplified) <= {MAX_POLYGON_POINT_COUNT}
        UNION ALL
        SELECT ST_Subdivide(ST_CollectionExtract(ST_MakeValid(simplified), 3),
            {MAX_POLYGON_POINT_COUNT})
        WHERE ST_NPoints(simplified) > {MAX_POLYGON_POINT_COUNT}
    ) AS parts (part)
    WHERE dimension = 2 AND layer <> 'building' AND min_zoom <= :zoom
        AND area >= {MIN_AREA_PX2} * :pixel_area
"""

INSERT_BUILDINGS = f"""{INSERT}
    SELECT :zoom, layer, kind, NULL,
        ST_Simplify(ST_CollectionExtract(ST_Collect(geometry), 3), :tolerance, true)
    FROM map_source
    WHERE layer = 'building' AND area >= {MIN_BUILDING_AREA_PX2} * :pixel_area
    GROUP BY layer, kind, floor(x / :tile_size * 16), floor(y / :tile_size * 16)
"""

INSERT_DISSOLVED_AREAS = f"""{INSERT}
    SELECT :zoom, layer, kind, NULL, ST_Subdivide(geom, {MAX_POLYGON_POINT_COUNT})
    FROM (
        SELECT layer, kind, ST_Buffer(
            ST_Collect(ST_Buffer(geometry, :tolerance, 'join=mitre mitre_limit=2')), 0
        ) AS grown
        FROM map_features
        WHERE zoom = :zoom + 1 AND ST_Dimension(geometry) = 2 AND kind IN (
            SELECT DISTINCT kind FROM map_source WHERE dimension = 2 AND min_zoom <= :zoom
        )
        GROUP BY layer, kind,
            floor(ST_XMin(geometry) / :tile_size * 4), floor(ST_YMin(geometry) / :tile_size * 4)
    ) AS groups, ST_Dump(
        ST_Buffer(ST_Simplify(grown, :tolerance), -:tolerance, 'join=mitre mitre_limit=2')
    )
    WHERE ST_Area(geom) >= {MIN_AREA_PX2 / 2} * :pixel_area
"""

INSERT_AREA_LABELS = f"""{INSERT}
    SELECT :zoom, 'area_label', kind, name, ST_PointOnSurface(ST_MakeValid(geometry))
    FROM map_source
    WHERE dimension = 2 AND name IS NOT NULL AND kind IN ('water', 'wood', 'park', 'heath')
        AND min_zoom <= :zoom AND area >= {MIN_LABELED_AREA_PX2} * :pixel_area
"""

INSERT_NETWORK = f"""{INSERT}
    SELECT :zoom, 'network', network, NULL,
        ST_Simplify(ST_LineMerge(ST_Collect(projected)), :tolerance, true)
    FROM network_lines, ST_Transform(geometry, 3857) AS projected
    WHERE network = 'tourist'
    GROUP BY network, floor(ST_XMin(projected) / :tile_size), floor(ST_YMin(projected) / :tile_size)
"""


def insert_source_features() -> None:
    # Downwards, because dissolved areas derive from the next higher zoom.
    for zoom in reversed(STORED_ZOOMS):
        insert_features(INSERT_POINTS, zoom)
        insert_features(INSERT_LINES, zoom)
        insert_features(INSERT_AREAS if zoom > MAX_DISSOLVE_ZOOM else INSERT_DISSOLVED_AREAS, zoom)
        if zoom >= MIN_AREA_LABEL_ZOOM:
            insert_features(INSERT_AREA_LABELS, zoom)
    insert_features(INSERT_BUILDINGS, MAX_TILE_ZOOM)


def insert_network_features() -> None:
    for zoom in STORED_ZOOMS:
        insert_features(INSERT_NETWORK, zoom)


def insert_features(statement: str, zoom: int) -> None:
    tile_size_m = WORLD_SIZE_M / 2**zoom
    pixel_m = tile_size_m / TILE_SIZE_PX
    # Clients magnify the last zoom, so it keeps more detail than half a pixel.
    tolerance_m = pixel_m / (6 if zoom == MAX_TILE_ZOOM else 2)
    db.session.execute(
        text(statement),
        {
            "zoom": zoom,
            "tile_size": tile_size_m,
            "pixel_area": pixel_m**2,
            "tolerance": tolerance_m,
        },
    )
