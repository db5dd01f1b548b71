"""From a parent's idea to a `ParsedIdea`."""

from collections.abc import Sequence
from dataclasses import replace
from functools import lru_cache

from engines.writing.data_files import DATA_DIRECTORY, read_word_lists
from engines.writing.grammar import WORD_CLASSES, get_lemmas
from engines.writing.interface import CastProfile
from engines.writing.lexicon import (
    ACTIVITIES,
    ACTIVITY_NAME_BY_VERB,
    PLACES,
    CharacterEntry,
    PlaceEntry,
)
from engines.writing.parsing.clauses import find_clauses, find_steps
from engines.writing.parsing.events import EventBuilder, is_character
from engines.writing.parsing.exclusions import extract_exclusions
from engines.writing.parsing.genres import apply_genre
from engines.writing.parsing.goals import find_goal
from engines.writing.parsing.idea import Event, ParsedIdea, Subject
from engines.writing.parsing.lesson_subjects import find_lost, list_lesson_subjects
from engines.writing.parsing.lessons import Lesson, find_feeling_clause, find_lesson
from engines.writing.parsing.mentions import find_mentions, is_description
from engines.writing.parsing.normalization import apply_rewrites, clean_characters, normalize_text
from engines.writing.parsing.noun_phrases import Mention
from engines.writing.parsing.tagger import tag_tokens
from engines.writing.parsing.tokens import Token, get_token, is_term, tokenize_text
from engines.writing.parsing.word_forms import get_verb_form, get_verb_lemma

THEME_WORDS = read_word_lists(DATA_DIRECTORY / "parsing" / "themes.txt")
GENERIC_CHARACTER_NOUNS = frozenset({"friend", "best friend", "creature", "pet", "animal"})
PARENT_VOICE_WORDS = frozenset({"we", "our", "us", "help", "teach"})
TRAIT_DISTANCE = 5
MIN_PLOT_EVENT_COUNT = 3
PARSE_CACHE_SIZE = 256


def read_tokens(text: str, cast: Sequence[CastProfile]) -> list[Token]:
    tokens = tokenize_text(text, cast)
    tag_tokens(tokens)
    return tokens


def read_phrase(text: str) -> tuple[list[Token], list[Mention]]:
    """Analyse a field of the outline, which has none of an idea's framing."""
    tokens = read_tokens(normalize_text(clean_characters(text), ()), ())
    return tokens, find_mentions(tokens, ())


def add_implied_subject(text: str, cast: Sequence[CastProfile]) -> str:
    """Make the child the subject of an idea such as "jumping in leaves", which has none."""
    tokens = read_tokens(text, cast)
    first, second = get_token(tokens, 0), get_token(tokens, 1)
    is_gerund = get_verb_form(first.word) == "gerund" and not is_term(first.word)
    is_action = first.tag == "verb" or (is_gerund and second.word == "and")
    is_fragment = not any(token.is_finite for token in tokens)
    is_predicate = first.word.endswith("ing") and is_action and is_fragment
    return f"I {text}" if is_predicate else text


def list_colours(tokens: Sequence[Token], mentions: Sequence[Mention]) -> list[Subject]:
    """Return the colour words that describe no noun, as abstract subjects."""
    indexes = {index for mention in mentions for index in range(mention.start, mention.end)}
    return [
        Subject(token.word, token.word)
        for index, token in enumerate(tokens)
        if token.word in WORD_CLASSES["colour"] and index not in indexes
    ]


def is_empty(subject: Subject) -> bool:
    is_vague_place = subject.noun in {"world", "land", "room"} and not subject.modifiers
    is_named_day = subject.noun in {"day", "night"} and bool(subject.modifiers)
    return is_vague_place or (subject.noun in WORD_CLASSES["empty_noun"] and not is_named_day)


def apply_stated_trait(mention: Mention, tokens: Sequence[Token]) -> Subject:
    """Replace the stock trait of the character in "the moon is a bit grumpy"."""
    subject = mention.subject
    following = tokens[mention.end : mention.end + TRAIT_DISTANCE]
    traits = [t.word for t in following if t.word in WORD_CLASSES["animate_adjective"]]
    is_stated = traits and any(token.tag == "auxiliary" for token in following[:2])
    if is_stated and isinstance(subject.entry, CharacterEntry):
        return replace(subject, entry=replace(subject.entry, trait=traits[0]))
    return subject


def collect_subjects(mentions: Sequence[Mention], tokens: Sequence[Token]) -> list[Subject]:
    """Return each subject once. "X is the mayor" describes X and adds no character."""
    subjects: dict[str, Subject] = {}
    previous: Subject | None = None
    for mention in mentions:
        subject = apply_stated_trait(mention, tokens)
        is_repeat = subject.name is None and any(
            subject.noun == earlier.noun for earlier in subjects.values()
        )
        if (
            is_description(tokens, mention)
            and isinstance(subject.entry, CharacterEntry)
            and not subject.name
        ):
            if previous and previous.noun in GENERIC_CHARACTER_NOUNS and previous.key in subjects:
                subjects[previous.key] = replace(subject, name=previous.name)
        elif not is_repeat and not is_empty(subject):
            subjects.setdefault(subject.key, subject)
        for word in subject.modifiers:
            if word in PLACES and not isinstance(subject.entry, PlaceEntry):
                subjects.setdefault(word, Subject(word, word, PLACES[word]))
        previous = subject
    for token in tokens:
        name = ACTIVITY_NAME_BY_VERB.get(get_verb_lemma(token.word) or "")
        if name and token.tag == "verb":
            subjects.setdefault(name, Subject(name, name, ACTIVITIES[name]))
    return [*subjects.values(), *list_colours(tokens, mentions)]


def find_themes(tokens: Sequence[Token]) -> frozenset[str]:
    words = {form for token in tokens for form in (token.word, *get_lemmas(token.word).values())}
    return frozenset(theme for theme, cues in THEME_WORDS.items() if words.intersection(cues))


def build_events(builder: EventBuilder, clauses: Sequence[range]) -> tuple[Event, ...]:
    return tuple(filter(None, map(builder.build_event, clauses)))


def is_about_invented_character(mentions: Sequence[Mention], tokens: Sequence[Token]) -> bool:
    """Return whether the idea opens with a creature ("a dragon who is scared of the dark")."""
    if not mentions or any(token.tag != "punctuation" for token in tokens[: mentions[0].start]):
        return False
    subject = mentions[0].subject
    is_creature = isinstance(subject.entry, CharacterEntry) and subject.entry.artwork != "human"
    is_indefinite = tokens[mentions[0].start].word in {"a", "an", "the"}
    is_relative = subject.noun.startswith(("baby", "new")) or subject.noun in {"child", "toddler"}
    return (
        is_character(subject)
        and not is_relative
        and (is_creature or is_indefinite)
        and not subject.is_pet
    )


def apply_lesson(
    idea: ParsedIdea, lesson: Lesson, text: str, cast: Sequence[CastProfile]
) -> ParsedIdea:
    """Keep only the child's own feeling as an event, since the rest is the parent's framing."""
    tokens = read_tokens(find_feeling_clause(text), cast)
    lost = find_lost(idea, lesson, text, cast[0])
    return replace(
        idea,
        subjects=tuple(list_lesson_subjects(idea, lesson, text)),
        events=build_events(
            EventBuilder(tokens, find_mentions(tokens, cast), cast), find_clauses(tokens)
        ),
        goal=None,
        lesson=lesson.id,
        topic=lesson.find_topic(text),
        lost=lost,
    )


@lru_cache(PARSE_CACHE_SIZE)
def parse_idea(idea_text: str, cast: tuple[CastProfile, ...]) -> ParsedIdea:
    """`cast[0]` is the child whom "I" and "me" mean."""
    text = normalize_text(clean_characters(idea_text), [member.name for member in cast])
    text, excluded_words = extract_exclusions(text)
    story_text = add_implied_subject(apply_rewrites(text, "framing"), cast)
    tokens = read_tokens(story_text, cast)
    mentions = find_mentions(tokens, cast)
    builder = EventBuilder(tokens, mentions, cast)
    clauses = find_clauses(tokens)
    events = build_events(builder, clauses)
    subjects = [
        replace(
            subject, pronouns=subject.pronouns or builder.resolver.pronouns_by_key.get(subject.key)
        )
        for subject in collect_subjects(mentions, tokens)
    ]
    goal, is_goal_stated = find_goal(tokens[clauses[0].start : clauses[0].stop] if clauses else [])
    is_fiction = is_about_invented_character(mentions, tokens)
    idea = ParsedIdea(
        subjects=tuple(subjects),
        events=events,
        steps=build_events(EventBuilder(tokens, mentions, cast), find_steps(tokens)),
        themes=find_themes(tokens),
        excluded_words=excluded_words - {subject.noun for subject in subjects},
        goal=goal if is_fiction else None,
        is_goal_stated=is_goal_stated,
    )
    lesson = find_lesson(text)
    if lesson is None or (is_fiction and lesson.needs_child):
        is_premise = len(idea.events) <= 1 and idea.goal is None
        return apply_genre(idea, story_text, cast[0].name) if is_premise else idea
    words = {token.word for token in tokens}
    is_parents_voice = "then" not in words and bool(words & PARENT_VOICE_WORDS)
    is_plot = sum(not event.is_state for event in events) >= MIN_PLOT_EVENT_COUNT
    return idea if is_plot and not is_parents_voice else apply_lesson(idea, lesson, text, cast)
