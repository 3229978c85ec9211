"""The classification of places. The values are those of the API and of the table."""

from enum import StrEnum


class Category(StrEnum):
    SIGHT = "sight"
    TRANSIT_STOP = "transitStop"
    OTHER = "other"


class Subcategory(StrEnum):
    # Category.SIGHT
    ATTRACTION = "attraction"
    MUSEUM = "museum"
    CASTLE = "castle"
    INDUSTRIAL_HERITAGE = "industrialHeritage"
    VIEWPOINT = "viewpoint"
    CHURCH = "church"
    MILL = "mill"
    MONUMENT = "monument"
    HISTORIC_SITE = "historicSite"
    PARK = "park"
    NATURE = "nature"
    ZOO = "zoo"
    ARTWORK = "artwork"
    # Category.TRANSIT_STOP
    TRAIN_STATION = "trainStation"
    TRAM_STOP = "tramStop"
    BUS_STOP = "busStop"
    FERRY_TERMINAL = "ferryTerminal"
    # Category.OTHER
    DRINKING_WATER = "drinkingWater"
    TOILETS = "toilets"
    BIKE_REPAIR = "bikeRepair"
    CAFE = "cafe"
    SHELTER = "shelter"


SIGHT_SUBCATEGORIES = (
    Subcategory.ATTRACTION,
    Subcategory.MUSEUM,
    Subcategory.CASTLE,
    Subcategory.INDUSTRIAL_HERITAGE,
    Subcategory.VIEWPOINT,
    Subcategory.CHURCH,
    Subcategory.MILL,
    Subcategory.MONUMENT,
    Subcategory.HISTORIC_SITE,
    Subcategory.PARK,
    Subcategory.NATURE,
    Subcategory.ZOO,
    Subcategory.ARTWORK,
)


class VehicleType(StrEnum):
    TRAIN = "train"
    SUBURBAN_TRAIN = "suburbanTrain"
    METRO = "metro"
    TRAM = "tram"
    BUS = "bus"
    FERRY = "ferry"
    OTHER = "other"
