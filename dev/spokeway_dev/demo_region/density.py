"""The parameters that distinguish a rural region from a metropolitan one."""

from dataclasses import dataclass

from spokeway_dev.demo_region.street_variants import METROPOLITAN_VARIANTS, RURAL_VARIANTS, Variants


@dataclass(frozen=True)
class Density:
    settlement_radius_factor: float
    old_town_radius_ratio: float
    max_old_town_block_area_m2: float
    max_town_block_area_m2: float
    max_field_area_m2: float
    # The area of a face decides whether the cut across it is a track, a street or an alley.
    min_track_face_area_m2: float
    min_street_face_area_m2: float
    # A dead end is an edge of at least `min_shortened_length_m`, shortened by `dead_end_gap_m`.
    dead_end_probability: float
    min_shortened_length_m: float
    dead_end_gap_m: float
    street_variants: Variants
    building_size_factor: float
    vacant_street_probability: float
    place_spacing_factor: float
    bus_stop_spacing_m: float


RURAL = Density(
    settlement_radius_factor=1,
    old_town_radius_ratio=0.22,
    max_old_town_block_area_m2=11_000,
    max_town_block_area_m2=34_000,
    max_field_area_m2=620_000,
    min_track_face_area_m2=330_000,
    min_street_face_area_m2=0,
    dead_end_probability=0.2,
    min_shortened_length_m=110,
    dead_end_gap_m=45,
    street_variants=RURAL_VARIANTS,
    building_size_factor=1,
    vacant_street_probability=0,
    place_spacing_factor=1,
    bus_stop_spacing_m=750,
)
# Fitted to the statistics of real OSM extracts: see docs/demo-region.md.
METROPOLITAN = Density(
    settlement_radius_factor=2.25,
    old_town_radius_ratio=0.1,
    max_old_town_block_area_m2=5_000,
    max_town_block_area_m2=8_500,
    max_field_area_m2=105_000,
    min_track_face_area_m2=65_000,
    min_street_face_area_m2=17_000,
    dead_end_probability=0.26,
    min_shortened_length_m=45,
    dead_end_gap_m=14,
    street_variants=METROPOLITAN_VARIANTS,
    building_size_factor=0.6,
    vacant_street_probability=0.36,
    place_spacing_factor=0.09,
    bus_stop_spacing_m=250,
)
DENSITIES = {"rural": RURAL, "metropolitan": METROPOLITAN}
