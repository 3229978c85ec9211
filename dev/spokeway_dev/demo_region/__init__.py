"""A seeded generator of a fictional region, as ordinary OSM and GeoTIFF files."""
