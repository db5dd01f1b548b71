import re
from dataclasses import replace
from itertools import pairwise
from pathlib import Path

from hypothesis import assume, given, settings
from hypothesis import strategies as st

from dev.sample_briefs import build_brief, parse_member
from dev.story_measures import FOREIGN_KIND, read_ideas
from engines.scene import MAX_SCENE_CHARACTER_COUNT
from engines.writing.bands import get_age_band
from engines.writing.interface import OutlineCharacter, UnsupportedLanguageError
from engines.writing.lexicon import TERMS

IDEAS_PATH = Path(__file__).parents[3] / "benchmarks" / "data" / "story_ideas.json"
SAMPLE_IDEAS = [idea.text for idea in read_ideas(IDEAS_PATH) if idea.kind != FOREIGN_KIND]
WORDS = sorted({word for text in SAMPLE_IDEAS for word in text.split()} | TERMS)
NAMES = ["Ro", "Zoë-Mae", "D'Arcy", "Grandpa Joe", "Ana de la Cruz y San Martín", "B C D E F G H J"]
OTHER_MEMBERS = ["sibling:he", "parent:she", "grandparent:he", "other:they", "pet:she:fish"]
SEEDED = settings(derandomize=True, deadline=None, max_examples=60, database=None)

sample_ideas = st.sampled_from(SAMPLE_IDEAS)
long_ideas = st.lists(sample_ideas, min_size=2, max_size=14).map(". ".join)
word_salads = st.lists(st.sampled_from([*WORDS, ".", '"', "'s"]), max_size=40).map(" ".join)
any_text = st.one_of(sample_ideas, long_ideas, word_salads, st.text(max_size=200))


@st.composite
def briefs(draw, idea_texts=sample_ideas, hero_pronouns=("she", "he", "they")):
    names = draw(st.lists(st.sampled_from(NAMES), min_size=1, max_size=5, unique=True))
    roles = [f"child:{draw(st.sampled_from(hero_pronouns))}", *draw(st.permutations(OTHER_MEMBERS))]
    members = tuple(parse_member(i, f"{name}:{roles[i]}") for i, name in enumerate(names))
    age = draw(st.integers(2, 12))
    band = get_age_band(age)
    return replace(
        build_brief(draw(idea_texts)[:1000], age, members, str(draw(st.integers(0, 999)))),
        page_count=draw(st.integers(band.min_page_count, band.max_page_count)),
        regeneration_count=draw(st.integers(0, 3)),
        attempt_number=draw(st.integers(1, 3)),
    )


def write_outline(writer, brief):
    try:
        return writer.write_outline(brief)
    except UnsupportedLanguageError:
        assume(False)


def write_pages(writer, brief):
    return writer.write_story(brief, write_outline(writer, brief)).pages


def assert_within_limits(pages, brief):
    max_word_count = get_age_band(brief.target_age).max_word_count
    assert len(pages) == brief.page_count
    assert all(0 < len(page.text.split()) <= max_word_count for page in pages)


@SEEDED
@given(briefs(any_text))
def test_any_idea_gives_the_page_count_within_the_word_limit(writer, brief):
    assert_within_limits(write_pages(writer, brief), brief)


@SEEDED
@given(briefs(any_text))
def test_any_outline_is_within_the_field_limits(writer, brief):
    outline = write_outline(writer, brief)

    assert 0 < len(outline.title) <= 80
    assert 0 < len(outline.setting) <= 200
    assert len(brief.cast) <= len(outline.characters) <= 8
    assert all(0 < len(c.name) <= 30 and 0 < len(c.description) <= 200 for c in outline.characters)


@SEEDED
@given(briefs(), st.data())
def test_any_edit_gives_the_page_count_within_the_word_limit(writer, brief, data):
    field_text = any_text.map(lambda text: text[:200])
    outline = writer.write_outline(brief)
    hero, *others = outline.characters
    kept = [
        replace(other, description=data.draw(field_text))
        for other in others
        if data.draw(st.booleans())
    ]
    added = data.draw(
        st.lists(
            st.builds(OutlineCharacter, st.text(min_size=1, max_size=30), field_text), max_size=7
        )
    )
    edited = replace(outline, setting=data.draw(field_text), characters=(hero, *kept, *added)[:8])

    assert_within_limits(writer.write_story(brief, edited).pages, brief)


@SEEDED
@given(briefs(any_text))
def test_no_template_syntax_reaches_a_page(writer, brief):
    assert not any(re.search(r"[{}<>\[\]|]", page.text) for page in write_pages(writer, brief))


@SEEDED
@given(briefs(hero_pronouns=("they",)))
def test_singular_they_takes_a_plural_verb(writer, brief):
    text = " ".join(page.text for page in write_pages(writer, brief))

    assert not re.search(r"\b[Tt]hey (was|is|has|does)(n’t)?\b", text)


@SEEDED
@given(briefs(hero_pronouns=("she", "he")))
def test_he_and_she_take_a_singular_verb(writer, brief):
    text = " ".join(page.text for page in write_pages(writer, brief))

    assert not re.search(
        r"(?<!if )(?<!though )\b([Ss]he|[Hh]e) (were|are|have)\b(?<!would he have)", text
    )


@SEEDED
@given(briefs())
def test_every_outline_character_is_named(writer, brief):
    outline = writer.write_outline(brief)
    text = " ".join(page.text for page in writer.write_story(brief, outline).pages).lower()

    assert [
        c.name
        for c in outline.characters
        if c.name.lower().removeprefix("the ").split()[0] not in text
    ] == []


@SEEDED
@given(briefs(any_text))
def test_scenes_vary_their_shot_and_end_in_bed(writer, brief):
    scenes = [page.scene for page in write_pages(writer, brief)]

    assert all(first.shot != second.shot for first, second in pairwise(scenes))
    assert all(len(scene.characters) <= MAX_SCENE_CHARACTER_COUNT for scene in scenes)
    assert (scenes[-1].vehicle, scenes[-1].characters[0].pose) == ("bed", "sleep")
