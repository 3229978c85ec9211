from collections.abc import Callable
from typing import Any

from spokeway.accounts.authentication import require_editor
from spokeway.api import Blueprint


class EditorBlueprint(Blueprint):
    """Serves its views under /back-office, and every one of them to editors only.

    `cache_tags` names the blueprints whose responses its views change.
    """

    def __init__(self, name: str, import_name: str, cache_tags: list[str]) -> None:
        super().__init__(name, import_name, url_prefix="/back-office")
        self.cache_tags = cache_tags

    def add_url_rule(
        self, rule: str, endpoint: str | None, view_func: Callable[..., Any], **options: Any
    ) -> None:
        options["tags"] = self.cache_tags
        super().add_url_rule(rule, endpoint, require_editor(view_func), **options)
