from typing import Any


def add_head_operations(endpoints: list[tuple[str, str, str, Any]]) -> list[tuple[str, str, str, Any]]:
    """drf-spectacular leaves out HEAD, even where a view defines it, as tus requires."""
    head_endpoints = {
        path: (path, path_regex, "HEAD", callback)
        for path, path_regex, _, callback in endpoints
        if hasattr(callback.cls, "head")
    }
    return [*endpoints, *head_endpoints.values()]
