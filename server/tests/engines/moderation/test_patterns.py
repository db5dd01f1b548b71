import pytest

from engines.moderation.patterns import PatternParser, PatternSet, inflect_word

PARSER = PatternParser(
    word_classes={"pet": "cat dog"},
    phrases={"target": ["the @pet", "it"]},
    irregular_forms={"feed": "fed"},
)


@pytest.mark.parametrize(
    ("word", "expected"),
    [
        ("scar", {"scar", "scars", "scarred", "scarring"}),
        ("bully", {"bully", "bullies", "bullied", "bullying"}),
        ("tease", {"tease", "teases", "teased", "teasing"}),
        ("push", {"push", "pushes", "pushed", "pushing"}),
    ],
)
def test_inflects_regular_words(word, expected):
    assert inflect_word(word) == expected


@pytest.mark.parametrize(
    ("source", "text", "expected"),
    [
        ("feed+ @pet", "fed dog", True),
        ("feed {target}", "feed it", True),
        ("feed the? cat", "feed cat", True),
        ("feed big* cat", "feed big big cat", True),
        ("feed ~2 cat", "feed the old cat", True),
        ("feed ~1 cat", "feed the old cat", False),
        ("feed ~2 cat", "feed . cat", False),
        ("feed !cat|dog", "feed dog", False),
    ],
)
def test_matches_pattern_syntax(source, text, expected):
    assert PatternSet(PARSER.parse_patterns([source])).has_match(text.split()) is expected


def test_rejects_an_optional_first_term():
    with pytest.raises(ValueError, match="must start with a required word"):
        PatternSet(PARSER.parse_patterns(["the? cat"]))
