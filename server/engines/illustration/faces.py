"""The expression system that people, animals and objects share, for a head of radius 100."""

import tomllib
from dataclasses import dataclass
from functools import cache

from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Point
from engines.illustration.graphics.svg_loader import ARTWORK_DIRECTORY, load_artwork
from engines.illustration.graphics.svg_renderer import DrawOptions, draw_artwork
from engines.scene import Expression, Pose

FEATURES_PATH = "faces/features.svg"


@dataclass(frozen=True)
class Features:
    """`eyes`, `mouth` and `eyebrows` select parts of `FEATURES_PATH`."""

    eyes: str
    mouth: str
    eyebrows: str
    far_eyebrow_lift: float = 0
    has_tear: bool = False


@dataclass(frozen=True)
class EyeStyle:
    """`spacing` is the distance from the centre line to each eye."""

    spacing: float = 40
    size: float = 1
    has_sclera: bool = False
    has_lashes: bool = False
    line_color: str = "#2a1626"
    eyebrow_color: str | None = None
    eyebrow_lift: float = 0


@cache
def get_features(expression: Expression, pose: Pose = "stand") -> Features:
    """The `sleep` pose closes the eyes, whatever `expression` is."""
    table = tomllib.loads((ARTWORK_DIRECTORY / "faces/expressions.toml").read_text())
    return Features(**table["asleep" if pose == "sleep" else expression])


def draw_eyes(canvas: Canvas, features: Features, gaze: Point, style: EyeStyle) -> None:
    for side in (-1, 1):
        with canvas.apply_transform(side * style.spacing, 0, style.size):
            draw_eye(canvas, features, gaze, style, side)


def draw_eye(canvas: Canvas, features: Features, gaze: Point, style: EyeStyle, side: int) -> None:
    """Draw one eye at the origin, with its outer corner towards `side` (-1 or 1)."""
    artwork = load_artwork(FEATURES_PATH)

    def draw_pupil(canvas: Canvas) -> None:
        with canvas.apply_transform(side * gaze[0] * 3.6, gaze[1] * 3.2, is_flipped=side < 0):
            draw_artwork(canvas, artwork, "pupil", options)

    flags = {
        features.eyes,
        "sclera" if style.has_sclera else "dot",
        "lashes" if style.has_lashes else "plain",
    }
    colors = {"line": style.line_color, "eyebrow": style.eyebrow_color or style.line_color}
    options = DrawOptions(colors, flags, slots={"pupil": draw_pupil})
    with canvas.apply_transform(is_flipped=side < 0):
        draw_artwork(canvas, artwork, f"eye-{features.eyes}", options)
        if features.has_tear and side < 0:
            draw_artwork(canvas, artwork, "tear")
        if style.eyebrow_color:
            lift = style.eyebrow_lift + (features.far_eyebrow_lift if side > 0 else 0)
            with canvas.apply_transform(0, -lift):
                draw_artwork(canvas, artwork, f"eyebrow-{features.eyebrows}", options)


def draw_mouth(
    canvas: Canvas, features: Features, *, has_teeth: bool = False, line_color: str = "#521c2c"
) -> None:
    """Draw a mouth about 44 wide, with the middle of the upper lip at the origin."""
    options = DrawOptions({"lip": line_color}, ["teeth"] if has_teeth else [])
    draw_artwork(canvas, load_artwork(FEATURES_PATH), f"mouth-{features.mouth}", options)


def draw_cheeks(
    canvas: Canvas, spacing: float, y: float, size: float = 1, opacity: float = 0.5
) -> None:
    for side in (-1, 1):
        with canvas.apply_transform(side * spacing, y, size):
            draw_artwork(canvas, load_artwork(FEATURES_PATH), "cheek", DrawOptions(opacity=opacity))
