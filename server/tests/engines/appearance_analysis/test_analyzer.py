import pytest
from PIL import Image, ImageDraw, ImageFilter
from skimage import data

from benchmarks.appearance import LIGHTING_GAINS, relight_photo
from engines.appearance import Appearance
from engines.appearance_analysis.analyzer import PhotoAndNoteAnalyzer
from engines.appearance_analysis.interface import AppearanceRequest

PERSON = Appearance()
PET = Appearance(species="dog")
LIGHT_TONES = ("porcelain", "peach")
DARK_TONES = ("umber", "deep")
LIGHT_SKIN = (232, 190, 168)
DARK_SKIN = (96, 62, 46)
BLACK_HAIR = (28, 24, 24)


def derive_appearance(defaults, note="", photo=None, lighting="neutral"):
    jpeg = relight_photo(photo, lighting) if photo else None
    return PhotoAndNoteAnalyzer().derive_appearance(AppearanceRequest(defaults, note, jpeg))


def draw_face(skin, hair=BLACK_HAIR, background=(120, 140, 160)):
    """The eyes are the photo's only white."""
    shadow, feature, shine = (
        tuple(min(255, round(channel * gain)) for channel in skin) for gain in (0.75, 0.45, 1.08)
    )
    photo = Image.new("RGB", (300, 360), background)
    canvas = ImageDraw.Draw(photo)
    canvas.ellipse((60, 40, 240, 230), hair)
    canvas.ellipse((75, 95, 225, 290), skin)
    for x in (118, 182):
        canvas.ellipse((x - 22, 150, x + 22, 180), shadow)
        canvas.line((x - 20, 147, x + 20, 147), feature, 6)
        canvas.ellipse((x - 15, 159, x + 15, 173), (220, 216, 212))
        canvas.ellipse((x - 8, 158, x + 8, 174), (30, 22, 20))
    canvas.ellipse((142, 160, 158, 212), shine)
    canvas.ellipse((134, 210, 166, 220), shadow)
    canvas.ellipse((122, 238, 178, 252), feature)
    return photo.filter(ImageFilter.GaussianBlur(1.2))


def draw_pet(coat):
    photo = Image.new("RGB", (300, 300), (90, 140, 70))
    ImageDraw.Draw(photo).ellipse((90, 70, 210, 250), coat)
    return photo


@pytest.mark.parametrize("lighting", LIGHTING_GAINS)
def test_photographed_light_skin_stays_light(lighting):
    result = derive_appearance(PERSON, photo=Image.fromarray(data.astronaut()), lighting=lighting)
    assert result.appearance.skin_tone in LIGHT_TONES


@pytest.mark.parametrize("lighting", LIGHTING_GAINS)
@pytest.mark.parametrize(("skin", "expected"), [(LIGHT_SKIN, LIGHT_TONES), (DARK_SKIN, DARK_TONES)])
def test_drawn_skin_tone_is_independent_of_lighting(skin, expected, lighting):
    result = derive_appearance(PERSON, photo=draw_face(skin), lighting=lighting)
    assert result.appearance.skin_tone in expected


def test_dark_background_does_not_lighten_dark_skin():
    result = derive_appearance(PERSON, photo=draw_face(DARK_SKIN, background=(40, 44, 60)))
    assert result.appearance.skin_tone in DARK_TONES


@pytest.mark.parametrize(
    ("hair", "expected"),
    [(BLACK_HAIR, "black"), ((182, 92, 44), "ginger"), ((200, 170, 105), "blond")],
)
def test_hair_color_comes_from_the_photo(hair, expected):
    assert (
        derive_appearance(PERSON, photo=draw_face(LIGHT_SKIN, hair)).appearance.hair_color
        == expected
    )


def test_bald_head_keeps_the_default_hair_color():
    result = derive_appearance(Appearance(hair_color="grey"), photo=draw_face(DARK_SKIN, DARK_SKIN))
    assert (result.appearance.hair_color, result.is_face_missing) == ("grey", False)


def test_tilted_face_is_found():
    photo = Image.fromarray(data.astronaut()).rotate(25)
    assert derive_appearance(PERSON, photo=photo).appearance.skin_tone in LIGHT_TONES


def test_greyscale_photo_keeps_the_default_colors():
    photo = Image.fromarray(data.astronaut()).convert("L")
    assert derive_appearance(PERSON, photo=photo).appearance == PERSON


def test_note_overrides_the_photo():
    result = derive_appearance(PERSON, "red hair", draw_face(LIGHT_SKIN))
    assert result.appearance.hair_color == "ginger"


@pytest.mark.parametrize(
    "photo",
    [Image.fromarray(data.rocket()), Image.new("RGB", (1, 1)), Image.new("RGB", (1024, 2), "red")],
    ids=["rocket", "one_pixel", "strip"],
)
def test_photo_without_a_face_uses_the_note_and_defaults(photo):
    result = derive_appearance(PERSON, "glasses", photo)
    assert (result.appearance, result.is_face_missing) == (Appearance(has_glasses=True), True)


def test_absent_photo_is_not_a_missing_face():
    assert not derive_appearance(PERSON).is_face_missing


@pytest.mark.parametrize(
    ("coat", "expected"),
    [((30, 28, 30), "black"), ((235, 232, 225), "white"), ((205, 155, 95), "golden")],
)
def test_coat_color_comes_from_the_photo(coat, expected):
    assert derive_appearance(PET, photo=draw_pet(coat)).appearance.coat_color == expected


def test_photographed_tabby_is_brown():
    result = derive_appearance(PET, "cat", Image.fromarray(data.chelsea()))
    assert result.appearance == Appearance(species="cat", coat_color="brown")


def test_note_overrides_the_coat_in_the_photo():
    result = derive_appearance(PET, "black labrador", draw_pet((235, 232, 225)))
    assert result.appearance.coat_color == "black"


def test_breed_color_applies_without_a_photo():
    assert derive_appearance(PET, "a westie").appearance.coat_color == "white"


def test_known_coat_colour_overrides_the_breeds_colour():
    black_dog = Appearance(species="dog", coat_color="black")

    assert derive_appearance(black_dog, "a pug").appearance.coat_color == "black"


def test_photo_overrides_the_breed_color():
    assert derive_appearance(PET, "a pug", draw_pet((30, 28, 30))).appearance.coat_color == "black"
