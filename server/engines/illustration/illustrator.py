"""The illustrator that composes pictures from the vector artwork in `artwork/`."""

import io

from PIL import Image

from engines.appearance import Appearance
from engines.illustration.contracts import COVER, LANDSCAPE, PORTRAIT
from engines.illustration.graphics.texture import render_textured_image
from engines.illustration.interface import CoverImages, IllustrationPrompt, PageImages
from engines.illustration.layout.page import PageLayout, lay_out_scene
from engines.illustration.page_renderer import render_page
from engines.illustration.portrait_renderer import render_portrait
from engines.scene import Expression

PIXEL_SCALE = 1.08
THUMBNAIL_SIZE_PX = (540, 720)
MAX_IMAGE_BYTES = 170_000
WEBP_QUALITIES = (78, 68, 56, 40)
WEBP_METHOD = 2


class VectorIllustrator:
    """A character is drawn from its `Appearance` alone, so `cast_references` is not needed."""

    def draw_page(self, prompt: IllustrationPrompt) -> PageImages:
        layouts = lay_out_scene(prompt.scene, prompt.seed, prompt.page_index, [PORTRAIT, LANDSCAPE])
        portrait, landscape = (_encode_webp(_render_image(layout)) for layout in layouts)
        return PageImages(portrait, landscape)

    def draw_cover(self, prompt: IllustrationPrompt) -> CoverImages:
        [layout] = lay_out_scene(prompt.scene, prompt.seed, prompt.page_index, [COVER])
        image = _render_image(layout)
        thumbnail = image.resize(THUMBNAIL_SIZE_PX, Image.Resampling.LANCZOS)
        return CoverImages(_encode_webp(image), _encode_webp(thumbnail))

    def draw_portrait(
        self, appearance: Appearance, size_px: int, expression: Expression = "happy"
    ) -> bytes:
        return _encode_webp(render_portrait(appearance, size_px, expression).export_image(), (90,))


def _render_image(layout: PageLayout) -> Image.Image:
    return render_textured_image(render_page(layout, PIXEL_SCALE))


def _encode_webp(image: Image.Image, qualities: tuple[int, ...] = WEBP_QUALITIES) -> bytes:
    """Use the first of `qualities` that fits in `MAX_IMAGE_BYTES`, or else the last."""
    for quality in qualities:
        buffer = io.BytesIO()
        image.save(buffer, "WEBP", quality=quality, method=WEBP_METHOD)
        if buffer.tell() <= MAX_IMAGE_BYTES:
            break
    return buffer.getvalue()
