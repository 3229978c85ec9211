"""Tells train stations from tram and funicular stops that carry the same tags."""

import shapely

from spokeway.places.importing.features import Feature

# Subway tracks are absent, because they often pass directly beneath a train station.
STATION_TAGS_BY_RAILWAY = {
    "rail": "train",
    "light_rail": "light_rail",
    "narrow_gauge": "light_rail",
    "tram": "tram",
    "funicular": "funicular",
    "miniature": "miniature",
    "preserved": "miniature",
}
# About 50 m.
MAX_TRACK_DISTANCE_DEG = 0.0005


def is_track(feature: Feature) -> bool:
    return feature.line is not None and feature.tags["railway"] in STATION_TAGS_BY_RAILWAY


def tag_stations_by_track(features: list[Feature]) -> None:
    """Set the `station` tag, where it is missing, from the nearest track."""
    tracks = [feature for feature in features if is_track(feature)]
    track_tree = shapely.STRtree([track.line for track in tracks if track.line])
    for feature in features:
        tags = feature.tags
        if tags.get("railway") in ("station", "halt") and "station" not in tags:
            point = shapely.Point(feature.lon, feature.lat)
            for index in track_tree.query_nearest(point, MAX_TRACK_DISTANCE_DEG, all_matches=False):
                tags["station"] = STATION_TAGS_BY_RAILWAY[tracks[index].tags["railway"]]
