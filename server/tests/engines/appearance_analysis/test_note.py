import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from engines import appearance
from engines.appearance_analysis.note import extract_person_traits, extract_pet_traits
from engines.appearance_analysis.vocabulary import HAIR_STYLE_PRIORITY, TERMS

ALLOWED_VALUES = {
    "species": appearance.PET_SPECIES,
    "skin_tone": appearance.SKIN_TONES,
    "hair_style": appearance.HAIR_STYLES,
    "hair_color": appearance.HAIR_COLORS,
    "outfit": appearance.OUTFITS,
    "outfit_color": appearance.OUTFIT_COLORS,
    "coat_color": appearance.COAT_COLORS,
    "has_glasses": (True, False),
    "has_beard": (True, False),
    "has_freckles": (True, False),
    "has_wheelchair": (True, False),
}


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        (
            "red curls and round glasses",
            {"hair_color": "ginger", "hair_style": "curls", "has_glasses": True},
        ),
        (
            "two afro puffs and a yellow raincoat",
            {"hair_style": "puffs", "outfit": "raincoat", "outfit_color": "yellow"},
        ),
        ("uses a wheelchair", {"has_wheelchair": True}),
        ("Long, RED and curly hair", {"hair_color": "ginger", "hair_style": "curls"}),
        ("long brown hair in a ponytail", {"hair_color": "brown", "hair_style": "ponytail"}),
        ("Her hair is black, blue eyes", {"hair_color": "black"}),
        ("hair is long and black", {"hair_color": "black", "hair_style": "long"}),
        ("Hair: red\nEyes: brown", {"hair_color": "ginger"}),
        (
            "dark-skinned, grey beard",
            {"skin_tone": "umber", "hair_color": "grey", "has_beard": True},
        ),
        ("light brown skin", {"skin_tone": "tan"}),
        ("blonde 👓❤️ with freckles", {"hair_color": "blond", "has_freckles": True}),
        ("a red and white T-shirt", {"outfit": "t_shirt", "outfit_color": "red"}),
        ("purple hijab", {"hair_style": "hijab", "outfit_color": "purple"}),
        ("no hair", {"hair_style": "bald"}),
    ],
)
def test_note_sets_person_traits(note, expected):
    assert extract_person_traits(note) == expected


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("no glasses", {"has_glasses": False}),
        ("doesn’t wear glasses", {"has_glasses": False}),
        ("no beard or glasses", {"has_beard": False, "has_glasses": False}),
        ("no glasses, has freckles", {"has_glasses": False, "has_freckles": True}),
        ("never wears glasses", {"has_glasses": False}),
        ("hates dresses", {}),
    ],
)
def test_negation_applies_to_its_clause(note, expected):
    assert extract_person_traits(note) == expected


@pytest.mark.parametrize(
    "note", ["brown eyes", "loves red trucks", "short and cheeky", "has a black labrador", ""]
)
def test_unrelated_words_set_no_person_traits(note):
    assert extract_person_traits(note) == {}


@pytest.mark.parametrize(
    ("note", "species", "coat_color"),
    [
        ("black labrador", "dog", "black"),
        ("yellow lab", "dog", "golden"),
        ("yellow budgie", "parrot", "yellow"),
        ("ginger tabby with white paws", "cat", "ginger"),
        ("red collar, grey cat", "cat", "grey"),
        ("a brown guinea-pig", "guinea_pig", "brown"),
        ("small, white and fluffy", "dog", "white"),
        ("black with white paws", "dog", "black"),
        ("bearded dragon", "lizard", None),
        ("a cat who thinks he is a dog", "cat", None),
    ],
)
def test_note_sets_pet_traits(note, species, coat_color):
    traits = extract_pet_traits(note, default_species="dog")
    assert (traits["species"], traits.get("coat_color")) == (species, coat_color)


def test_vocabulary_has_only_drawable_values():
    traits = [trait for term in TERMS.values() for trait in term.traits.items()]
    traits += [("coat_color", term.breed_color) for term in TERMS.values() if term.breed_color]
    assert [(name, value) for name, value in traits if value not in ALLOWED_VALUES[name]] == []


def test_every_hair_style_has_a_priority():
    assert sorted(HAIR_STYLE_PRIORITY) == sorted(appearance.HAIR_STYLES)


def test_every_pet_species_has_a_term():
    species = {term.traits["species"] for term in TERMS.values() if "species" in term.traits}
    assert species == set(appearance.PET_SPECIES)


@settings(derandomize=True, deadline=None)
@given(st.lists(st.sampled_from(sorted(TERMS)) | st.text(max_size=5)).map(" ".join))
def test_any_note_gives_drawable_traits(note):
    traits = {**extract_person_traits(note), **extract_pet_traits(note, "dog")}
    assert all(value in ALLOWED_VALUES[name] for name, value in traits.items())
