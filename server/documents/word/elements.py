"""Access to WordprocessingML by local name, since strict and transitional files have different namespaces."""

from collections.abc import Iterator

from lxml.etree import _Element as Element

# Tracked deletions, the second copy of a text box, and the pronunciation above Japanese text.
OMITTED_NAMES = ("del", "moveFrom", "Fallback", "rt")


def get_name(element: Element) -> str:
    return str(element.tag).rpartition("}")[2]


def find_element(element: Element, path: str) -> Element | None:
    """`path` has local names, such as "pPr/pStyle"."""
    return element.find("{*}" + path.replace("/", "/{*}"))


def get_attribute(element: Element, name: str) -> str:
    namespace = str(element.tag).rpartition("}")[0]
    return element.get(f"{namespace}}}{name}", "") if namespace else ""


def get_property(element: Element, path: str) -> str | None:
    """Returns None when the property is absent, and "" when it has no value."""
    found = find_element(element, path)
    return None if found is None else get_attribute(found, "val")


def is_enabled(element: Element, path: str) -> bool:
    return get_property(element, path) not in (None, "0", "false", "off")


def iterate_outermost(element: Element, *names: str) -> Iterator[Element]:
    """Yields the descendants with one of `names`, through wrappers such as links, insertions and content controls."""
    for child in element:
        name = get_name(child)
        if name in names:
            yield child
        elif name not in OMITTED_NAMES:
            yield from iterate_outermost(child, *names)
