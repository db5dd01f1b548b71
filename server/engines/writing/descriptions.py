"""Reading of the character descriptions and the setting that a parent edits."""

from collections.abc import Sequence
from dataclasses import replace

from engines.appearance import Appearance
from engines.writing.characters import Character, build_appearance, build_invented_character
from engines.writing.grammar import capitalize_first
from engines.writing.interface import OutlineCharacter, StoryBrief
from engines.writing.lexicon import CHARACTERS, PLACES, CharacterEntry, PlaceEntry
from engines.writing.outlines import KIND_SEPARATOR
from engines.writing.parsing.clauses import find_clauses
from engines.writing.parsing.events import PRONOUNS_BY_WORD, join_parts
from engines.writing.parsing.idea import Subject
from engines.writing.parsing.mentions import Mention, get_token
from engines.writing.parsing.parser import read_phrase
from engines.writing.parsing.subjects import find_noun_entry, resolve_name
from engines.writing.parsing.tagger import get_verb_form
from engines.writing.parsing.tense import get_past_text
from engines.writing.parsing.tokens import Token

BREAK_TAGS = frozenset({"conjunction", "relative", "subordinator", "preposition", "punctuation"})
NON_KIND_TAGS = frozenset({"verb", "preposition", "to", "relative"})


def find_kind(tokens: Sequence[Token], mentions: Sequence[Mention]) -> Subject | None:
    """Return what the description says the character is: "a fox", but not "loves foxes"."""
    for mention in mentions:
        is_object = any(token.tag in NON_KIND_TAGS for token in tokens[: mention.start])
        is_owner = get_token(tokens, mention.end).tag == "genitive"
        subject = mention.subject
        if is_object:
            return None
        if is_owner or (subject.name and not subject.modifiers and subject.noun == "friend"):
            continue
        has_article = tokens[mention.start].word in {"a", "an", "the"}
        if subject.entry and (has_article or isinstance(subject.entry, CharacterEntry)):
            entry = find_noun_entry(subject.noun, "", is_animate=True, is_first=True)
            return replace(subject, entry=entry, name=None)
    return None


def read_character(brief: StoryBrief, outlined: OutlineCharacter, key: str) -> Character:
    """Build an invented character from its description, else its outline key, else its name."""
    tokens, mentions = read_phrase(outlined.description)
    words = [token.word for token in tokens]
    _, key_pronouns, key_noun = ["", "", "", *(outlined.key or "").split(KIND_SEPARATOR)][-3:]
    subject = find_kind(tokens, mentions)
    if key_pronouns and (subject is None or key_noun in " ".join(words[:6])):
        entry = find_noun_entry(key_noun, "", is_animate=True, is_first=True)
        modifiers = tuple(w for w in subject.modifiers if w not in key_noun) if subject else ()
        subject = Subject(key_noun, key_noun, entry, modifiers)
    subject = subject or resolve_name(outlined.name.strip() or "Friend", "")
    if not isinstance(subject.entry, CharacterEntry):
        subject = Subject("friend", "friend", CHARACTERS["friend"])
    stated = [PRONOUNS_BY_WORD[word] for word in words if word in PRONOUNS_BY_WORD]
    is_same_kind = subject.noun == key_noun and key_pronouns in {"he", "she", "they"}
    pronouns = key_pronouns if is_same_kind and words[:1] not in (["he"], ["she"]) else None
    name = " ".join(outlined.name.split())
    subject = replace(subject, name=name, pronouns=pronouns or next(iter(stated), subject.pronouns))
    seed = f"{brief.request_id}/{outlined.key or name}"
    is_nameless = name.lower() == f"the {subject.noun}"
    character = build_invented_character(key, name.lower() if is_nameless else name, subject, seed)
    return replace(character, appearance=draw_character(character, words, seed))


def draw_character(character: Character, words: Sequence[str], seed: str) -> Appearance | None:
    is_person = character.entry.artwork == "human"
    cues = words if is_person else character.modifiers
    return build_appearance(character.entry, character.pronouns, cues, seed)


def retell_tokens(tokens: Sequence[Token], max_word_count: int) -> str:
    """Return `tokens` in the past tense, cut at a phrase boundary to fit `max_word_count`."""
    end = len(tokens)
    if end > max_word_count:
        breaks = [i for i in range(3, max_word_count + 1) if tokens[i].tag in BREAK_TAGS]
        end = breaks[-1] if breaks else max_word_count
    while end > 1 and tokens[end - 1].tag in BREAK_TAGS - {"preposition"} | {"determiner"}:
        end -= 1
    words = [get_past_text(token) for token in tokens[:end] if token.text != '"']
    return join_parts(["’s" if word == "'s" else word for word in words])


def write_description_note(name: str, description: str, max_word_count: int) -> str:
    """Turn "A shy fox", "Loves jam" or "She is tall" into sentences about `name`."""
    tokens, _ = read_phrase(description)
    sentences = []
    for clause in find_clauses(tokens):
        words = join_parts([token.text for token in tokens[clause.start : clause.stop]])
        first = tokens[clause.start]
        words = words.replace(" 's", "'s")
        if first.tag == "subject_pronoun":
            words = words.partition(" ")[2]
        elif first.text != name.split()[0] or get_token(tokens, clause.start + 1).tag == "genitive":
            is_verb = first.tag in {"auxiliary", "modal"} or get_verb_form(first.word) == "present"
            words = words if is_verb else f"is {words}"
        else:
            words = words.removeprefix(name).strip()
        predicate_tokens = read_phrase(f"she {words}")[0][1:]
        remaining_word_count = max_word_count - len(" ".join(sentences).split()) - 1
        if predicate_tokens and (not sentences or len(predicate_tokens) <= remaining_word_count):
            predicate = retell_tokens(predicate_tokens, remaining_word_count)
            sentences.append(f"{capitalize_first(name)} {predicate}.")
    return " ".join(sentences)


def read_place(setting: str, current_place: Subject) -> Subject:
    """Return the place that `setting` names. A noun with no entry keeps generic scenery."""
    tokens, mentions = read_phrase(f"in {setting[:1].lower()}{setting[1:]}")
    subjects = [mention.subject for mention in mentions]
    for subject in subjects:
        if isinstance(subject.entry, PlaceEntry):
            return subject
        if subject.noun in PLACES:
            return replace(subject, entry=PLACES[subject.noun])
    concrete = [s for s in subjects[:1] if s.entry and not s.name and tokens[1].word != "with"]
    if concrete:
        return replace(concrete[0], entry=replace(PLACES["~outdoors"], phrase="by the *"))
    return current_place


def write_setting_phrase(setting: str, place_phrase: str, max_word_count: int) -> str:
    """Return `setting` as a phrase of place, or "" if `place_phrase` already says all of it."""
    tokens, _ = read_phrase(setting)
    content_words = [t.word for t in tokens if t.tag in {"noun", "name", "adjective", "verb"}]
    if all(word in place_phrase.lower() for word in content_words):
        return ""
    tokens = [Token(",", token.tag) if token.text in ".!?" else token for token in tokens]
    phrase = retell_tokens(tokens, max_word_count)
    if tokens[0].tag == "preposition" or tokens[0].word.startswith(("under", "deep", "high")):
        return phrase
    return f"{place_phrase.split()[0]} {phrase}"
