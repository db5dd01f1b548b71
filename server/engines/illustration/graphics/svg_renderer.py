"""Draws loaded artwork on a canvas, with colour tokens, variants, joints and slots applied."""

from collections.abc import Callable, Collection, Mapping
from contextlib import ExitStack
from dataclasses import dataclass, field, replace
from os.path import normpath

from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.colors import apply_tone
from engines.illustration.graphics.paints import Paint, Shading, filter_paint
from engines.illustration.graphics.shapes import Shape
from engines.illustration.graphics.svg_loader import Artwork, Node, load_artwork

DrawFunction = Callable[[Canvas], None]


@dataclass(frozen=True)
class DrawOptions:
    """`colors` is keyed by token, `joint_angles` by `data-joint` and `slots` by `data-slot`."""

    colors: Mapping[str, str] = field(default_factory=dict)
    flags: Collection[str] = ()
    joint_angles: Mapping[str, float] = field(default_factory=dict)
    slots: Mapping[str, DrawFunction] = field(default_factory=dict)
    opacity: float = 1
    tone: float = 0


def draw_artwork(
    canvas: Canvas, artwork: Artwork, part_id: str | None = None, options: DrawOptions | None = None
) -> None:
    """Draw `artwork`, or only the element `part_id` without its ancestors' transforms."""
    options = options or DrawOptions()
    node = artwork.parts[part_id] if part_id else artwork.root
    _Renderer(canvas, artwork, options).draw_node(node, options.opacity, options.tone)


class _Renderer:
    def __init__(self, canvas: Canvas, artwork: Artwork, options: DrawOptions) -> None:
        self.canvas, self.artwork, self.options = canvas, artwork, options
        self.replacements = {
            color: options.colors[token]
            for token, color in artwork.colors.items()
            if token in options.colors
        }

    def draw_node(self, node: Node, opacity: float, tone: float) -> None:
        if not self._is_visible(node):
            return
        opacity *= node.opacity
        tone += node.tone
        if node.matrix or "data-joint" in node.attributes or "emissive" in node.classes:
            with ExitStack() as stack:
                self._enter_node(node, stack)
                self._draw_content(node, opacity, tone)
        else:
            self._draw_content(node, opacity, tone)

    def _draw_content(self, node: Node, opacity: float, tone: float) -> None:
        if node.tag == "use":
            self._draw_reference(node.attributes["href"], opacity, tone)
        elif node.shape:
            self._draw_shape(node, node.shape, opacity, tone)
            self._draw_crescents(node, node.shape, tone)
        elif "clip" in node.classes:
            self._draw_clip_group(node, opacity, tone)
        else:
            for child in node.children:
                self.draw_node(child, opacity, tone)
        if draw_slot := self.options.slots.get(node.attributes.get("data-slot", "")):
            draw_slot(self.canvas)

    def _is_visible(self, node: Node) -> bool:
        if node.tag == "defs" or "marker" in node.classes:
            return False
        if "data-unless" in node.attributes and self._has_any_flag(node.attributes["data-unless"]):
            return False
        return "data-if" not in node.attributes or self._has_any_flag(node.attributes["data-if"])

    def _has_any_flag(self, flags: str) -> bool:
        return any(flag in self.options.flags for flag in flags.split())

    def _enter_node(self, node: Node, stack: ExitStack) -> None:
        if node.matrix:
            stack.enter_context(self.canvas.apply_matrix(node.matrix))
        if degrees := self.options.joint_angles.get(node.attributes.get("data-joint", "")):
            x, y = node.get_numbers("data-pivot") or (0, 0)
            stack.enter_context(self.canvas.apply_transform(x, y, degrees=degrees))
            stack.enter_context(self.canvas.apply_transform(-x, -y))
        if "emissive" in node.classes:
            stack.enter_context(self.canvas.use_color_filter(None))

    def _draw_reference(self, href: str, opacity: float, tone: float) -> None:
        """Draw a `<use>` target. Another file inherits this file's colour tokens."""
        file_name, _, part_id = href.partition("#")
        if not file_name:
            self.draw_node(self.artwork.parts[part_id], opacity, tone)
            return
        artwork = load_artwork(normpath(f"{self.artwork.path}/../{file_name}"))
        colors = {**self.artwork.colors, **self.options.colors}
        options = replace(self.options, colors=colors, opacity=opacity, tone=tone)
        draw_artwork(self.canvas, artwork, part_id, options)

    def _draw_clip_group(self, group: Node, opacity: float, tone: float) -> None:
        """Draw the first child, the other children clipped to it, and its crescents on top."""
        form, *markings = group.children
        if not form.shape or form.matrix:
            raise ValueError(
                f"{self.artwork.path}: the first child of a clip group must be a shape "
                "without a transform"
            )
        form_tone = tone + form.tone
        self._draw_shape(form, form.shape, opacity * form.opacity, form_tone)
        with self.canvas.clip_to(form.shape):
            for marking in markings:
                self.draw_node(marking, opacity, tone)
        self._draw_crescents(form, form.shape, form_tone)

    def _draw_shape(self, node: Node, shape: Shape, opacity: float, tone: float) -> None:
        if node.fill:
            fill = self._resolve_paint(node.fill, tone)
            self._fill_shape(node, shape, fill, opacity * node.get_number("fill-opacity", 1))
        if node.stroke:
            self.canvas.stroke_shape(
                shape,
                self._resolve_paint(node.stroke, tone),
                node.get_number("stroke-width", 1),
                opacity * node.get_number("stroke-opacity", 1),
            )

    def _fill_shape(self, node: Node, shape: Shape, fill: Paint, opacity: float) -> None:
        if isinstance(fill, str) and "glow" in node.classes:
            box = shape.bounds
            self.canvas.draw_glow(*box.center, box.width / 2, fill, opacity, box.height / box.width)
            return
        if isinstance(fill, str) and "shade" in node.classes:
            fill = self.canvas.build_form_gradient(fill)
        is_even_odd = node.attributes.get("fill-rule") == "evenodd"
        self.canvas.fill_shape(shape, fill, opacity, is_even_odd=is_even_odd)

    def _draw_crescents(self, node: Node, shape: Shape, tone: float) -> None:
        if node.fill and "shade" in node.classes:
            fill = self._resolve_paint(node.fill, tone)
            color = fill if isinstance(fill, str) else fill.stops[-1].color
            values = node.get_numbers("data-shade")
            self.canvas.draw_crescents(shape, color, Shading(*values) if values else None)

    def _resolve_paint(self, paint: Paint, tone: float) -> Paint:
        if not tone and not self.replacements:
            return paint
        return filter_paint(
            paint, lambda color: apply_tone(self.replacements.get(color, color), tone)
        )
