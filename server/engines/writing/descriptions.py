"""Reading of the character descriptions that a parent edits."""

from collections.abc import Sequence
from dataclasses import replace

from engines.appearance import Appearance
from engines.writing.characters import (
    Character,
    build_appearance,
    build_invented_character,
    vary_hair,
)
from engines.writing.grammar import capitalize_first, join_words
from engines.writing.interface import OutlineCharacter, StoryBrief
from engines.writing.lexicon import CHARACTERS, CharacterEntry
from engines.writing.outlines import KIND_SEPARATOR
from engines.writing.parsing.clauses import find_clauses, find_main_verb
from engines.writing.parsing.idea import Subject
from engines.writing.parsing.normalization import FUNCTION_WORDS
from engines.writing.parsing.noun_phrases import Mention
from engines.writing.parsing.parser import read_phrase
from engines.writing.parsing.pronouns import PRONOUNS_BY_WORD
from engines.writing.parsing.spelling import is_dictionary_word
from engines.writing.parsing.subjects import find_noun_entry, resolve_name
from engines.writing.parsing.tense import get_past_text
from engines.writing.parsing.tokens import Token, get_token
from engines.writing.parsing.word_forms import get_verb_form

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
    character = replace(character, appearance=draw_character(character, words, seed))
    return vary_hair(character, brief.cast)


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
    return join_words(words)


def get_predicate(clause: Sequence[Token], character: Character) -> str:
    """Return what `clause` says about `character`, in the present tense and without a subject."""
    texts = [token.text for token in clause]
    first = clause[0]
    if first.tag == "subject_pronoun" or (first.tag == "name" and first.text in character.name):
        return join_words(texts[1:]).replace("’s", "is", 1 if texts[1:2] == ["'s"] else 0)
    if first.tag in {"auxiliary", "modal"} or get_verb_form(first.word) == "present":
        return join_words(texts)
    # The introduction already says "a purple dragon", so only "who loves jam" is news.
    end = next((i + 1 for i, token in enumerate(clause) if token.word == character.noun), 0)
    if end and not character.is_self_explanatory:
        if end == len(clause):
            return ""
        if clause[end].tag == "relative" or clause[end].word == "with":
            return join_words(["has"] * (clause[end].word == "with") + texts[end + 1 :])
    return join_words(["is", *texts])


def write_notes(character: Character, description: str, max_word_count: int) -> tuple[str, ...]:
    """Turn "Loves jam" or "She is tall" into past-tense sentences about `character`."""
    tokens, _ = read_phrase(lower_first_word(description))
    notes = []
    for clause in find_clauses(tokens):
        own_tokens = tokens[clause.start : clause.stop]
        name = capitalize_first(character.name)
        if own_tokens[0].tag == "possessive" and find_main_verb(own_tokens):
            notes.append(f"{name}’s {retell_tokens(own_tokens[1:], max_word_count - 1)}.")
        elif predicate_tokens := read_phrase(f"she {get_predicate(own_tokens, character)}")[0][1:]:
            notes.append(f"{name} {retell_tokens(predicate_tokens, max_word_count - 1)}.")
    return tuple(notes)


def lower_first_word(text: str) -> str:
    """Undo the keyboard's capital, except on a name or an owner ("Grandma's garden")."""
    first_word = text.strip().partition(" ")[0].lower()
    is_ordinary = first_word in FUNCTION_WORDS or is_dictionary_word(first_word)
    return text.strip()[:1].lower() + text.strip()[1:] if is_ordinary else text
