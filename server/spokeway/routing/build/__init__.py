"""The import: from OSM data and elevation rasters to graph arrays and network tables."""
