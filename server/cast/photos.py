"""Conversion of a photo, as any phone saves it, to the one form that is stored."""

import io
import struct
from typing import IO

from PIL import ExifTags, Image, ImageCms
from pillow_heif import register_heif_opener

from cast.errors import PhotoInvalidError

ACCEPTED_FORMATS = ("JPEG", "HEIF", "AVIF", "PNG", "WEBP")
MAX_PIXEL_COUNT = 110_000_000
MAX_SIDE_PX = 1024
# Pillow's decoders and its EXIF parser share no exception type.
DECODING_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    LookupError,
    struct.error,
    Image.DecompressionBombError,
)
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


def normalize_photo(upload: IO[bytes]) -> bytes:
    """Return `upload` as an upright sRGB JPEG of at most `MAX_SIDE_PX`, with no metadata."""
    try:
        image = _decode_image(upload)
    except DECODING_ERRORS as error:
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
    if image.mode == "P":  # Pillow reduces a palette image by dropping pixels, not averaging them.
        image = image.convert("RGBA")
    image.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX))
    if 0 in image.size:
        raise PhotoInvalidError
    return _convert_to_srgb(_apply_orientation(image)).convert("RGBA")


def _apply_orientation(image: Image.Image) -> Image.Image:
    """`ImageOps.exif_transpose` also rewrites the EXIF data, and fails on any malformed tag."""
    image.load()
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except DECODING_ERRORS:
        return image
    transposition = TRANSPOSITION_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded profile, such as Display P3, which would otherwise shift skin tones."""
    profile = image.info.get("icc_profile")
    if not profile or image.mode not in ("RGB", "RGBA", "CMYK"):
        return image
    srgb_profile = ImageCms.createProfile("sRGB")
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    try:
        converted = ImageCms.profileToProfile(
            image, io.BytesIO(profile), srgb_profile, outputMode=output_mode
        )
    except ImageCms.PyCMSError:
        return image
    return converted or image
