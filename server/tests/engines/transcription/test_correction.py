import pytest

from engines.transcription.correction import correct_text


@pytest.mark.parametrize(
    ("text", "name", "expected"),
    [
        ("Maya finds a dragon.", "Maia", "Maia finds a dragon."),
        ("A story about Zoe's cat.", "Zoë", "A story about Zoë's cat."),
        ("A story about Chloe.", "Khloe", "A story about Khloe."),
        ("Sophia goes camping.", "Sofía", "Sofía goes camping."),
        ("A trip with Grandpa John.", "Grandpa Jon", "A trip with Grandpa Jon."),
        ("Then Jackson flew.", "Jaxon", "Then Jaxon flew."),
        ("A walk with oluwasen.", "Oluwaseun", "A walk with Oluwaseun."),
    ],
)
def test_name_gets_the_cast_spelling(text, name, expected):
    assert correct_text(text, [name], []) == expected


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("She picks a rose.", "Rose"),
        ("My dog can fly.", "Mai"),
        ("The moon is lost.", "Theo"),
        ("A race with Tim.", "Tom"),
        ("A race with Mia.", "Maya"),
        ("A race with Mia.", "🐶"),
    ],
)
def test_other_words_are_unchanged(text, name):
    assert correct_text(text, [name], []) == text


def test_similar_cast_names_stay_distinct():
    assert correct_text("Sara and Sarah", ["Sara", "Sarah"], []) == "Sara and Sarah"


def test_unknown_word_becomes_a_vocabulary_word():
    assert correct_text("a tryseratops", [], ["triceratops", "tractor"]) == "a triceratops"


def test_english_word_does_not_become_a_vocabulary_word():
    assert correct_text("a red wagon", [], ["dragon"]) == "a red wagon"


def test_split_word_is_joined():
    assert correct_text("a tricer atops", [], ["triceratops"]) == "a triceratops"


def test_english_words_are_not_joined():
    assert correct_text("a car pet", [], ["carpet"]) == "a car pet"
