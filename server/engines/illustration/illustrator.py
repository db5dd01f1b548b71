"""The illustrator that composes pictures from the vector artwork in `artwork/`."""

import io

from PIL import Image

from engines.appearance import Appearance
from engines.illustration.contracts import COVER, LANDSCAPE, PORTRAIT
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.svg_loader import preload_artwork
from engines.illustration.graphics.texture import render_textured_image
from engines.illustration.interface import CoverImages, IllustrationPrompt, PageImages
from engines.illustration.layout.page import PageLayout, lay_out_scene
from engines.illustration.page_renderer import render_page
from engines.illustration.portrait_renderer import render_portrait
from engines.illustration.scenery.drawing import list_locations
from engines.illustration.scenery.locations import load_location
from engines.scene import Expression

PIXEL_SCALE = 1.08
THUMBNAIL_SIZE_PX = (540, 720)
MAX_IMAGE_BYTES = 170_000
RETRY_TARGET_BYTES = 164_000
PAGE_QUALITY = 70
REFERENCE_PORTRAIT_QUALITY = 90
# The fastest method. Method 2 takes twice as long for files that are a fifth smaller.
WEBP_METHOD = 0


class VectorIllustrator:
    """A character is drawn from its `Appearance` alone, so `cast_references` is not needed."""

    def __init__(self) -> None:
        """Fill the process-wide caches, which forked workers then share."""
        preload_artwork()
        for location in list_locations():
            load_location(location)
        for page_format in (PORTRAIT, LANDSCAPE, COVER):
            render_textured_image(Canvas(page_format.width, page_format.height, PIXEL_SCALE))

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
        image = render_portrait(appearance, size_px, expression).export_image()
        return _encode_webp(image, REFERENCE_PORTRAIT_QUALITY)


def _render_image(layout: PageLayout) -> Image.Image:
    return render_textured_image(render_page(layout, PIXEL_SCALE))


def _encode_webp(image: Image.Image, quality: int = PAGE_QUALITY) -> bytes:
    """Lower `quality` until the file fits in `MAX_IMAGE_BYTES`."""
    buffer = io.BytesIO()
    image.save(buffer, "WEBP", quality=quality, method=WEBP_METHOD)
    if buffer.tell() <= MAX_IMAGE_BYTES or quality == 0:
        return buffer.getvalue()
    # The size falls about as the square root of the quality, so one retry is usually enough.
    return _encode_webp(image, int(quality * (RETRY_TARGET_BYTES / buffer.tell()) ** 2))
