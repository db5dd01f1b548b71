"""Arranges drawings and images in a labelled grid for review."""

import math
import textwrap
from collections.abc import Sequence

from PIL import Image, ImageDraw, ImageOps

from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import enclose_boxes
from engines.illustration.graphics.shapes import build_rectangle
from engines.illustration.graphics.svg_renderer import DrawFunction

SHEET_COLOR = "#fbf3e4"
GAP_PX = 8
LINE_HEIGHT_PX = 19
CHARACTER_WIDTH_PX = 8


def render_drawing(
    draw: DrawFunction, size_px: int = 330, background_color: str = "#dbe6d6"
) -> Image.Image:
    """Render `draw` scaled to fit a square."""
    probe = Canvas(0, 0)
    draw(probe)
    bounds = enclose_boxes(probe.drawn_boxes)
    scale = 0.9 * size_px / max(bounds.width, bounds.height)
    canvas = Canvas(size_px, size_px)
    canvas.fill_shape(build_rectangle(0, 0, size_px, size_px), background_color)
    x, y = (size_px / 2 - value * scale for value in bounds.center)
    with canvas.apply_transform(x, y, scale):
        draw(canvas)
    return canvas.export_image()


def build_sheet(
    cells: Sequence[tuple[str, Image.Image]], column_count: int, width_px: int = 2000
) -> Image.Image:
    """Lay out `cells`, each a label and an image, at the first image's aspect ratio."""
    cell_width = (width_px - GAP_PX) // column_count - GAP_PX
    cell_height = round(cell_width * cells[0][1].height / cells[0][1].width)
    labels = [textwrap.wrap(label, cell_width // CHARACTER_WIDTH_PX) for label, _ in cells]
    row_height = cell_height + GAP_PX + LINE_HEIGHT_PX * max(len(lines) for lines in labels)
    height_px = math.ceil(len(cells) / column_count) * row_height + GAP_PX
    sheet = Image.new("RGB", (width_px, height_px), SHEET_COLOR)
    for index, (lines, (_, image)) in enumerate(zip(labels, cells, strict=True)):
        row, column = divmod(index, column_count)
        x, y = GAP_PX + column * (cell_width + GAP_PX), GAP_PX + row * row_height
        sheet.paste(ImageOps.pad(image, (cell_width, cell_height), color=SHEET_COLOR), (x, y))
        ImageDraw.Draw(sheet).text((x, y + cell_height), "\n".join(lines), "#2a1626", font_size=15)
    return sheet
