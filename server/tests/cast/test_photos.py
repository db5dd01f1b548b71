import io

import pytest
from PIL import ExifTags, Image

from cast.errors import PhotoInvalidError
from cast.photos import normalize_photo
from tests.support.images import encode_image

GREY = (128, 128, 128)
# The transposition that a camera's sensor applied, for each EXIF orientation.
SENSOR_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def normalize(content):
    return Image.open(io.BytesIO(normalize_photo(io.BytesIO(content))))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize(("orientation", "transposition"), SENSOR_TRANSPOSITIONS.items())
def test_photo_is_stored_upright(image_format, orientation, transposition):
    upright = Image.new("RGB", (80, 120), "white")
    upright.paste("black", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    photo = normalize(
        encode_image(upright.transpose(transposition), image_format, exif=exif.tobytes())
    )

    assert photo.size == upright.size
    assert photo.getpixel((10, 10)) == pytest.approx((0, 0, 0), abs=8)


@pytest.mark.parametrize(
    ("mode", "color", "image_format"),
    [
        ("RGB", GREY, "HEIF"),
        ("RGB", GREY, "WEBP"),
        ("CMYK", (0, 0, 0, 127), "JPEG"),
        ("L", 128, "JPEG"),
        ("P", GREY, "PNG"),
        ("I;16", 128 * 257, "PNG"),
    ],
)
def test_each_encoding_keeps_its_colour(mode, color, image_format):
    photo = normalize(encode_image(Image.new(mode, (64, 64), color), image_format))

    assert photo.getpixel((32, 32)) == pytest.approx(GREY, abs=4)


def test_transparency_becomes_white():
    photo = normalize(encode_image(Image.new("RGBA", (64, 64), (0, 0, 0, 0)), "PNG"))

    assert photo.getpixel((32, 32)) == (255, 255, 255)


def test_48_megapixel_photo_is_reduced_to_1024_px():
    assert normalize(encode_image(Image.new("L", (8000, 6000)))).size == (1024, 768)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    content = encode_image(exif=exif, comment="private", xmp=b"private")

    assert b"private" not in normalize_photo(io.BytesIO(content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_truncated_file_is_refused(image_format):
    content = encode_image(Image.effect_noise((256, 256), 60).convert("RGB"), image_format)

    with pytest.raises(PhotoInvalidError):
        normalize(content[: len(content) // 2])


@pytest.mark.parametrize("content", [b"", b"text", b"<svg/>", b"%!PS-Adobe-3.0 EPSF-3.0"])
def test_file_that_is_not_a_photo_is_refused(content):
    with pytest.raises(PhotoInvalidError):
        normalize(content)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_px", [10_500, 16_000])
def test_photo_above_110_megapixels_is_refused(side_px):
    with pytest.raises(PhotoInvalidError):
        normalize(encode_image(Image.new("1", (side_px, side_px)), "PNG"))
