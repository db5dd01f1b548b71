"""Parses the SVG subset that docs/illustration.md describes into a tree of nodes."""

import math
import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from functools import cache, cached_property
from pathlib import Path
from xml.etree import ElementTree
from xml.etree.ElementTree import Element

from fontTools.misc.transform import Transform

from engines.illustration.graphics import shapes
from engines.illustration.graphics.colors import format_color, parse_color
from engines.illustration.graphics.geometry import Circle
from engines.illustration.graphics.paints import Gradient, Paint, Stop
from engines.illustration.graphics.shapes import Shape

ARTWORK_DIRECTORY = Path(__file__).parent.parent / "artwork"
NUMBER_PATTERN = re.compile(r"[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?")
GRADIENT_TAGS = ("linearGradient", "radialGradient")
IGNORED_TAGS = (*GRADIENT_TAGS, "title", "desc", "metadata", "namedview", "style")
GROUP_TAGS = ("svg", "g", "defs", "use")
INHERITED_ATTRIBUTES = ("fill", "stroke", "stroke-width", "fill-opacity", "stroke-opacity")


@dataclass(frozen=True)
class Node:
    """`attributes` includes the `style` properties and the inherited paint attributes."""

    tag: str
    attributes: Mapping[str, str]
    classes: frozenset[str]
    matrix: tuple[float, ...] | None
    shape: Shape | None
    fill: Paint | None
    stroke: Paint | None
    children: tuple["Node", ...]

    @cached_property
    def opacity(self) -> float:
        return self.get_number("opacity", 1)

    @cached_property
    def tone(self) -> float:
        return self.get_number("data-tone")

    def get_number(self, name: str, default: float = 0) -> float:
        return _get_number(self.attributes, name, default)

    def get_numbers(self, name: str) -> list[float]:
        return parse_numbers(self.attributes.get(name, ""))

    def iterate_nodes(self) -> Iterator["Node"]:
        yield self
        for child in self.children:
            yield from child.iterate_nodes()


@dataclass(frozen=True)
class Artwork:
    """`colors` maps each token of the root's `data-colors` to its colour in the file.

    `path` is relative to `ARTWORK_DIRECTORY`.
    """

    path: str
    root: Node
    parts: Mapping[str, Node]
    colors: Mapping[str, str]

    def get_marker(self, marker_id: str) -> Circle:
        """Return the `<circle>` with `marker_id`, in its parent's coordinates."""
        return Circle(*(self.parts[marker_id].get_number(name) for name in ("cx", "cy", "r")))


def list_artwork_ids(directory_name: str) -> list[str]:
    return sorted(path.stem for path in (ARTWORK_DIRECTORY / directory_name).glob("*.svg"))


@cache
def load_artwork(path: str) -> Artwork:
    """Load an SVG file by its path within `ARTWORK_DIRECTORY`."""
    element = ElementTree.parse(ARTWORK_DIRECTORY / path).getroot()
    gradients = {
        f"url(#{child.attrib['id']})": _parse_gradient(child)
        for child in element.iter()
        if _get_tag(child) in GRADIENT_TAGS
    }
    root = _parse_node(element, {"fill": "#000000"}, gradients)
    parts = {
        node.attributes["id"]: node for node in root.iterate_nodes() if "id" in node.attributes
    }
    colors = dict(token.split(":") for token in root.attributes.get("data-colors", "").split())
    return Artwork(path, root, parts, {name: _normalize_color(c) for name, c in colors.items()})


def preload_artwork() -> None:
    for path in ARTWORK_DIRECTORY.rglob("*.svg"):
        load_artwork(path.relative_to(ARTWORK_DIRECTORY).as_posix())


def parse_numbers(text: str) -> list[float]:
    return [float(number) for number in NUMBER_PATTERN.findall(text)]


def _get_number(attributes: Mapping[str, str], name: str, default: float = 0) -> float:
    if name not in attributes:
        return default
    return _parse_number(attributes[name])


@cache
def _parse_number(value: str) -> float:
    return parse_numbers(value)[0] / (100 if value.endswith("%") else 1)


def _get_tag(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def _get_attributes(element: Element) -> dict[str, str]:
    attributes = {name.rpartition("}")[2]: value for name, value in element.attrib.items()}
    properties = re.findall(r"([\w-]+)\s*:\s*([^;]+)", attributes.get("style", ""))
    return attributes | {name: value.strip() for name, value in properties}


def _normalize_color(color: str) -> str:
    return format_color(parse_color(color))


def _parse_node(
    element: Element, inherited: Mapping[str, str], gradients: Mapping[str, Gradient]
) -> Node:
    tag, attributes = _get_tag(element), {**inherited, **_get_attributes(element)}
    child_attributes = {name: attributes[name] for name in INHERITED_ATTRIBUTES & attributes.keys()}
    return Node(
        tag=tag,
        attributes=attributes,
        classes=frozenset(attributes.get("class", "").split()),
        matrix=_parse_matrix(tag, attributes),
        shape=None if tag in GROUP_TAGS else _parse_shape(tag, attributes),
        fill=_parse_paint(attributes["fill"], gradients),
        stroke=_parse_paint(attributes.get("stroke", "none"), gradients),
        children=tuple(
            _parse_node(child, child_attributes, gradients)
            for child in element
            if _get_tag(child) not in IGNORED_TAGS
        ),
    )


def _parse_paint(value: str, gradients: Mapping[str, Gradient]) -> Paint | None:
    if value == "none":
        return None
    return gradients[value] if value.startswith("url") else _normalize_color(value)


def _parse_gradient(element: Element) -> Gradient:
    stops = tuple(
        Stop(
            _get_number(stop, "offset"),
            _normalize_color(stop["stop-color"]),
            _get_number(stop, "stop-opacity", 1),
        )
        for stop in map(_get_attributes, element)
    )
    attributes = element.attrib
    is_relative = attributes.get("gradientUnits") != "userSpaceOnUse"
    if _get_tag(element) == "radialGradient":
        x, y, radius = (_get_number(attributes, name, 0.5) for name in ("cx", "cy", "r"))
        return Gradient(stops, (x, y), (x + radius, y), is_relative, is_radial=True)
    start = _get_number(attributes, "x1"), _get_number(attributes, "y1")
    end = _get_number(attributes, "x2", 1), _get_number(attributes, "y2")
    return Gradient(stops, start, end, is_relative)


def _parse_matrix(tag: str, attributes: Mapping[str, str]) -> tuple[float, ...] | None:
    transform = Transform()
    for name, arguments in re.findall(r"(\w+)\s*\(([^)]*)\)", attributes.get("transform", "")):
        values = parse_numbers(arguments)
        match name:
            case "translate":
                transform = transform.translate(*values)
            case "scale":
                transform = transform.scale(*values)
            case "rotate":
                x, y = values[1:] or (0, 0)
                transform = transform.translate(x, y).rotate(math.radians(values[0]))
                transform = transform.translate(-x, -y)
            case "skewX":
                transform = transform.skew(math.radians(values[0]), 0)
            case "skewY":
                transform = transform.skew(0, math.radians(values[0]))
            case _:
                transform = transform.transform(values)
    if tag == "use":
        transform = transform.translate(_get_number(attributes, "x"), _get_number(attributes, "y"))
    return tuple(transform) if transform else None


def _parse_shape(tag: str, attributes: Mapping[str, str]) -> Shape:
    def get_numbers(*names: str) -> list[float]:
        return [_get_number(attributes, name) for name in names]

    match tag:
        case "path":
            return shapes.parse_shape(attributes["d"])
        case "rect":
            return shapes.build_rectangle(*get_numbers("x", "y", "width", "height", "rx"))
        case "line":
            x1, y1, x2, y2 = get_numbers("x1", "y1", "x2", "y2")
            return shapes.build_polyline([(x1, y1), (x2, y2)])
        case "circle" | "ellipse":
            radius_names = ("r", "r") if tag == "circle" else ("rx", "ry")
            x, y, radius_x, radius_y = get_numbers("cx", "cy", *radius_names)
            if "data-lobes" in attributes:
                counts = map(int, attributes["data-lobes"].split())
                return shapes.build_scalloped_ellipse(x, y, radius_x, radius_y, *counts)
            return shapes.build_ellipse(x, y, radius_x, radius_y)
        case "polygon" | "polyline":
            values = parse_numbers(attributes["points"])
            points = list(zip(values[::2], values[1::2], strict=True))
            if "data-radii" in attributes:
                pairs = zip(points, parse_numbers(attributes["data-radii"]), strict=True)
                return shapes.build_tapered_shape([(*point, radius) for point, radius in pairs])
            return (shapes.build_polygon if tag == "polygon" else shapes.build_polyline)(points)
    raise ValueError(f"Unsupported SVG element: <{tag}>")
