import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from engines.narration.script import split_sentences


def get_spoken_texts(text):
    return [sentence.spoken_text for sentence in split_sentences(text)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Zoë and José", "zoe and jose"),
        ("Zoe\u0308y", "zoey"),
        ("Маша", "masha"),
        ("小明", "xiaoming"),
        ("O’Brien can’t", "o'brien can't"),
        ("SPLASH", "splash"),
        ("a dog 🐶 and a 👩‍👩‍👧 family❤️", "a dog and a family"),
        ("*big* #wish @home <b> ~ ^ | \\ _ ™", "big wish home b"),
        ("21 cats", "twenty one cats"),
        ("1,000 stars", "one thousand stars"),
        ("her 3rd birthday", "her third birthday"),
        ("2.5 miles", "two point five miles"),
        ("at 7:30", "at seven thirty"),
        ("at 7:00", "at seven o'clock"),
        ("agent 007", "agent zero zero seven"),
        ("R2-D2", "r two d two"),
        ("£1 & $5", "one pound and five dollars"),
        ("100%", "one hundred percent"),
        ("Shhh Zzz Grrr", "shush snore gurr"),
        ("Whooooosh", "whoosh"),
        ("biiiig", "big"),
    ],
)
def test_text_is_converted_to_plain_words(text, expected):
    assert get_spoken_texts(text) == [expected]


def test_sentences_keep_their_final_mark():
    assert get_spoken_texts("“Who is it?” It is Pip! Hello…") == [
        "who is it?",
        "it is pip!",
        "hello.",
    ]


def test_dialogue_tag_continues_its_sentence():
    assert get_spoken_texts("“Hello!” said Maya.") == ["hello, said maya."]


def test_title_does_not_end_a_sentence():
    assert get_spoken_texts("Mr. Fox met a T. rex.") == ["mister fox met a t rex."]


def test_dash_between_words_is_a_pause():
    assert get_spoken_texts("She waited — and waited.") == ["she waited, and waited."]


def test_text_without_words_has_no_sentences():
    assert split_sentences("🌙 ... !") == []


@settings(derandomize=True, deadline=None)
@given(st.text(), st.text())
def test_every_item_has_one_token(prefix, suffix):
    text = f"{prefix} moon {suffix}"
    assert sum(len(sentence.tokens) for sentence in split_sentences(text)) == len(text.split())


@settings(derandomize=True, deadline=None)
@given(st.text())
def test_spoken_text_has_only_letters_and_basic_punctuation(text):
    assert re.fullmatch(r"[a-z' ,.?!]*", "".join(get_spoken_texts(text)))
