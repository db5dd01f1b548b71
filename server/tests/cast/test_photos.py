import io
import random
import struct
from contextlib import suppress

import pytest
from PIL import ExifTags, Image, ImageCms

from cast.errors import PhotoInvalidError
from cast.photos import normalize_photo
from tests.support.images import encode_image

GREY = (128, 128, 128)
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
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


def open_normalized_photo(content):
    return Image.open(io.BytesIO(normalize_photo(io.BytesIO(content))))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize(("orientation", "transposition"), SENSOR_TRANSPOSITIONS.items())
def test_photo_is_stored_upright(image_format, orientation, transposition):
    upright = Image.new("RGB", (80, 120), "white")
    upright.paste("black", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    photo = open_normalized_photo(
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
    photo = open_normalized_photo(encode_image(Image.new(mode, (64, 64), color), image_format))

    assert photo.getpixel((32, 32)) == pytest.approx(GREY, abs=4)


@pytest.mark.parametrize("mode", ["RGB", "RGBA"])
def test_colour_profile_is_applied(mode):
    # Exchanging two tag signatures gives a profile whose red primary is sRGB's blue.
    profile = SRGB_PROFILE.replace(b"bXYZ", b"----").replace(b"rXYZ", b"bXYZ")
    profile = profile.replace(b"----", b"rXYZ")

    photo = open_normalized_photo(
        encode_image(Image.new(mode, (64, 64), "red"), "PNG", icc_profile=profile)
    )

    assert photo.getpixel((32, 32)) == pytest.approx((0, 0, 255), abs=8)


def test_exif_tag_of_the_wrong_type_does_not_prevent_rotation():
    orientation = struct.pack("<HHII", ExifTags.Base.Orientation, 3, 1, 6)
    mistyped_tag = struct.pack("<HHI4s", ExifTags.Base.YCbCrPositioning, 2, 3, b"72")
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2) + orientation + mistyped_tag + bytes(4)

    assert open_normalized_photo(encode_image(exif=exif)).size == (48, 64)


def test_unreadable_exif_is_ignored():
    assert open_normalized_photo(
        encode_image(image_format="WEBP", exif=b"Exif\0\0damaged!")
    ).size == (64, 48)


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "AVIF", "WEBP"])
def test_damaged_file_is_read_or_refused_with_no_other_error(image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.XResolution: 72.0})
    content = encode_image(image_format=image_format, exif=exif.tobytes())
    generator = random.Random(1)
    sizes = []

    for _ in range(100):
        damaged_content = bytearray(content)
        damaged_content[generator.randrange(len(content))] = generator.randrange(13)
        with suppress(PhotoInvalidError):
            sizes.append(open_normalized_photo(damaged_content).size)

    assert (48, 64) in sizes


@pytest.mark.parametrize("profile", [None, SRGB_PROFILE], ids=["no_profile", "srgb_profile"])
def test_transparency_becomes_white(profile):
    image = Image.new("RGBA", (64, 64), (0, 0, 0, 0))

    photo = open_normalized_photo(encode_image(image, "PNG", icc_profile=profile))

    assert photo.getpixel((32, 32)) == (255, 255, 255)


def test_48_megapixel_photo_is_reduced_to_1024_px():
    assert open_normalized_photo(encode_image(Image.new("L", (8000, 6000)))).size == (1024, 768)


def test_dithered_palette_image_is_reduced_to_its_average_colour():
    stripes = Image.frombytes("L", (2048, 64), bytes([0, 255]) * 1024 * 64).convert("P")

    assert open_normalized_photo(encode_image(stripes, "PNG")).getpixel((99, 9)) == pytest.approx(
        GREY, abs=4
    )


def test_image_too_thin_to_reduce_is_refused():
    with pytest.raises(PhotoInvalidError):
        open_normalized_photo(encode_image(Image.new("RGB", (5000, 3))))


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    content = encode_image(exif=exif, comment="private", xmp=b"private")

    assert b"private" not in normalize_photo(io.BytesIO(content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_truncated_file_is_refused(image_format):
    content = encode_image(Image.effect_noise((256, 256), 60).convert("RGB"), image_format)

    with pytest.raises(PhotoInvalidError):
        open_normalized_photo(content[: len(content) // 2])


@pytest.mark.parametrize("content", [b"", b"text", b"<svg/>", b"%!PS-Adobe-3.0 EPSF-3.0"])
def test_file_that_is_not_a_photo_is_refused(content):
    with pytest.raises(PhotoInvalidError):
        open_normalized_photo(content)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_px", [10_500, 16_000])
def test_photo_above_110_megapixels_is_refused(side_px):
    with pytest.raises(PhotoInvalidError):
        open_normalized_photo(encode_image(Image.new("1", (side_px, side_px)), "PNG"))
