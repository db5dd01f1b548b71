"""Draws a person's head at radius 100, centred on the origin."""

from dataclasses import replace

from engines.illustration.faces import EyeStyle, Features, draw_cheeks, draw_eyes, draw_mouth
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.colors import darken_color, get_luma
from engines.illustration.graphics.geometry import Point
from engines.illustration.graphics.svg_loader import load_artwork
from engines.illustration.graphics.svg_renderer import draw_artwork
from engines.illustration.people.model import PersonModel

HEAD_PATH = "people/head.svg"


def draw_back_hair(canvas: Canvas, model: PersonModel) -> None:
    draw_artwork(canvas, model.hair, "back", model.draw_options)


def draw_head(canvas: Canvas, model: PersonModel, features: Features, gaze: Point) -> None:
    canvas.mark_face(6, 16, 76)
    canvas.mark_head(*model.hair.get_marker("head"))
    offset = 5 + gaze[0] * 10, gaze[1] * 6 + model.proportions.face_y
    if not model.has_hair_attribute("covers-ears"):
        _draw_part(canvas, model, "ears")
    if model.has_hair_attribute("covers-head"):
        draw_artwork(canvas, model.hair, "front", model.draw_options)
        _draw_skin(canvas, model, "framed", offset)
    else:
        _draw_skin(canvas, model, model.face_shape, offset)
        if model.appearance.has_beard:
            _draw_part(canvas, model, "beard")
        draw_artwork(canvas, model.hair, "front", model.draw_options)
    with canvas.apply_transform(*offset):
        _draw_features(canvas, model, features, gaze)


def _draw_part(canvas: Canvas, model: PersonModel, part_id: str) -> None:
    draw_artwork(canvas, load_artwork(HEAD_PATH), part_id, model.draw_options)


def _draw_skin(canvas: Canvas, model: PersonModel, face_shape: str, offset: Point) -> None:
    def draw_markings(canvas: Canvas) -> None:
        with canvas.apply_transform(*offset):
            draw_cheeks(canvas, 60, 46, opacity=0.36 if model.proportions.is_grown else 0.5)
            _draw_part(canvas, model, "complexion")
        if face_shape != "framed":
            shadow_color = darken_color(model.colors["skin"], 0.3)
            with canvas.apply_transform(0, 6), canvas.use_color_filter(lambda _: shadow_color):
                draw_artwork(canvas, model.hair, "front", model.draw_options)

    options = replace(model.draw_options, slots={"markings": draw_markings})
    draw_artwork(canvas, load_artwork(HEAD_PATH), f"face-{face_shape}", options)


def _draw_features(canvas: Canvas, model: PersonModel, features: Features, gaze: Point) -> None:
    appearance, is_grown = model.appearance, model.proportions.is_grown
    has_beard = appearance.has_beard and not model.has_hair_attribute("covers-head")
    is_skin_dark = get_luma(model.colors["skin"]) < 0.4
    eye_style = EyeStyle(
        spacing=39 if appearance.has_glasses else model.eye_spacing,
        size=model.proportions.eye_size,
        has_sclera=True,
        has_lashes=model.has_hair_attribute("lashes") and not has_beard,
        line_color="#1c0c18" if is_skin_dark else "#2a1626",
        eyebrow_color=model.colors["eyebrow"],
        eyebrow_lift=7 if appearance.has_glasses else 0,
    )
    with canvas.apply_transform(0, 12):
        draw_eyes(canvas, features, gaze, eye_style)
    with canvas.apply_transform(gaze[0] * 2 + 1, 72 if has_beard else 61 if is_grown else 54):
        if has_beard:
            _draw_part(canvas, model, "lips")
        with canvas.apply_transform(scale=0.92):
            draw_mouth(
                canvas,
                features,
                has_teeth=appearance.age_group != "baby",
                line_color="#2c0c1c" if is_skin_dark else "#6a2434",
            )
        if has_beard:
            _draw_part(canvas, model, "moustache")
    with canvas.apply_transform(gaze[0] * 4 + 2, 40 if is_grown else 36, 1.25 if is_grown else 1):
        _draw_part(canvas, model, f"nose-{model.nose_shape}")
    if appearance.has_glasses:
        _draw_part(canvas, model, "glasses")
