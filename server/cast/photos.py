"""Conversion of a photo, as any phone saves it, to the one form that is stored."""

import io
from typing import IO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from cast.errors import PhotoInvalidError

ACCEPTED_FORMATS = ("JPEG", "HEIF", "AVIF", "PNG", "WEBP")
MAX_PIXEL_COUNT = 110_000_000
MAX_SIDE_PX = 1024

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


def normalize_photo(upload: IO[bytes]) -> bytes:
    """Return `upload` as an upright sRGB JPEG of at most `MAX_SIDE_PX`, with no metadata."""
    try:
        image = _decode_image(upload)
    except (OSError, ValueError, SyntaxError, EOFError, Image.DecompressionBombError) as error:
        raise PhotoInvalidError from error
    # Pasting onto a new image flattens transparency and drops all metadata.
    photo = Image.new("RGB", image.size, "white")
    photo.paste(image, mask=image)
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=88)
    return output.getvalue()


def _decode_image(upload: IO[bytes]) -> Image.Image:
    image: Image.Image = Image.open(upload, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise PhotoInvalidError
    if image.mode == "I;16":
        image = image.point(lambda value: value / 257).convert("L")
    image.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX))
    ImageOps.exif_transpose(image, in_place=True)
    return _convert_to_srgb(image).convert("RGBA")


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded profile, such as Display P3, which would otherwise shift skin tones."""
    profile = image.info.get("icc_profile")
    if not profile or image.mode not in ("RGB", "CMYK"):
        return image
    srgb_profile = ImageCms.createProfile("sRGB")
    try:
        converted = ImageCms.profileToProfile(
            image, io.BytesIO(profile), srgb_profile, outputMode="RGB"
        )
    except ImageCms.PyCMSError:
        return image
    return converted or image
