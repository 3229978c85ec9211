"""Each worker's in-memory routing state for the current import."""

from dataclasses import dataclass
from pathlib import Path
from threading import Condition

from cachetools import LRUCache, cached

from spokeway.places.service import load_sights
from spokeway.region.bounding_box import BoundingBox
from spokeway.region.service import get_current_region
from spokeway.routing.closures import load_closures
from spokeway.routing.content import ContentIndex, load_nodes
from spokeway.routing.graph import Graph
from spokeway.routing.search import SearchPool
from spokeway.routing.storage import GraphFiles


@dataclass(frozen=True)
class Router:
    """Immutable, and shared by a worker's threads."""

    planning_area: BoundingBox
    graph: Graph
    searches: SearchPool
    content: ContentIndex


def get_router() -> Router:
    """Return the router of the current import and content version, loading it on first use."""
    region = get_current_region()
    return load_router(region.directory, region.content_version, region.bounding_box)


@cached(LRUCache(maxsize=1), condition=Condition())
def load_router(import_directory: Path, content_version: int, planning_area: BoundingBox) -> Router:
    """`content_version` serves only as part of the cache key."""
    graph = load_graph(import_directory)
    content = ContentIndex(load_nodes(), load_sights(), graph.box)
    return Router(planning_area, graph, SearchPool(graph, load_closures(graph)), content)


@cached(LRUCache(maxsize=1), condition=Condition())
def load_graph(import_directory: Path) -> Graph:
    return GraphFiles(import_directory).load_graph()
