import pytest

from engines.writing.templates import curl_quotes, fill_template, resolve_variants


@pytest.mark.parametrize(
    ("template", "value", "expected_text"),
    [
        ("It was a {noun}.", "owl", "It was an owl."),
        ("An {noun} came.", "unicorn", "A unicorn came."),
        ("Hush. {noun} came.", "the owl", "Hush. The owl came."),
        ("“Oh!” {noun} said.", "the owl", "“Oh!” the owl said."),
        ("“Oh!” {noun} flew off.", "the owl", "“Oh!” The owl flew off."),
        ("Before {noun} after.", "", "Before after."),
        ("Hello, {noun}.", "{noun} <a|b> [c] \\1", "Hello, {noun} <a|b> [c] \\1."),
    ],
)
def test_value_is_fitted_to_its_sentence(template, value, expected_text):
    assert fill_template(template, {"noun": value}) == expected_text


def test_nameless_character_is_addressed_without_its_article():
    assert fill_template("Bless you, {friend}!", {"friend": "the sun"}) == "Bless you, Sun!"


def test_quotation_marks_are_curled_inside_variants():
    assert curl_quotes('<"It\'s me!"|"Hi," he said.>') == "<“It’s me!”|“Hi,” he said.>"


def test_successive_numbers_use_every_variant():
    assert {resolve_variants("<a|b|c>", number) for number in range(3)} == {"a", "b", "c"}
