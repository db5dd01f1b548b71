"""Correction of misspelt words, with a preference for the lexicon's own."""

from functools import lru_cache

from jellyfish import metaphone
from rapidfuzz import process
from rapidfuzz.distance import OSA
from wordfreq import top_n_list, zipf_frequency

from engines.writing.grammar import CACHE_SIZE, get_lemmas, list_singular_candidates
from engines.writing.lexicon import (
    BRANDS,
    CHARACTERS,
    DOMINANT_PARTS_OF_SPEECH,
    NOUN_CATEGORIES,
    TERMS,
)

COMMON_WORD_COUNT = 6000
KNOWN_WORD_ZIPF_FREQUENCY = 4.0
MIN_WORD_LENGTH = 3
LONG_WORD_LENGTH = 7
MAX_EDIT_DISTANCE = 3
LEXICON_BONUS = 1.2
HOMOPHONE_BONUS = 2.2
MIN_ZIPF_GAIN = 1.0
RARE_WORD_ZIPF_FREQUENCY = 2.0
EDIT_PENALTY = 2.0

SINGLE_WORD_TERMS = {term for term in TERMS if term.isalpha()}
TERMS_BY_JOINED_FORM = {term.replace(" ", ""): term for term in sorted(TERMS) if " " in term}
SOUND_WORDS = {word for entry in CHARACTERS.values() for word in entry.sound.lower().split("-")}
CANDIDATES = sorted(
    SINGLE_WORD_TERMS
    | {term + "s" for term in SINGLE_WORD_TERMS if not term.endswith("s")}
    | {word for word in top_n_list("en", COMMON_WORD_COUNT) if get_lemmas(word)}
    | {"the", "and", "with", "who", "that", "because", "about", "their", "they", "when", "where"}
)


def is_dictionary_word(word: str) -> bool:
    forms = [word, *list_singular_candidates(word)]
    return bool(get_lemmas(word)) or any(form in TERMS or form in NOUN_CATEGORIES for form in forms)


def score_candidate(word: str, candidate: str, distance: int) -> float | None:
    """Return None when `candidate` is too far from `word` to be what the parent meant."""
    is_term = candidate in TERMS or candidate.removesuffix("s") in TERMS
    is_homophone = metaphone(word) == metaphone(candidate)
    is_long_term = is_term and len(word) >= LONG_WORD_LENGTH
    allowed_distance = 1 + (is_homophone or is_long_term) + (is_homophone and is_term)
    word_frequency, candidate_frequency = (zipf_frequency(w, "en") for w in (word, candidate))
    is_rare = word_frequency < RARE_WORD_ZIPF_FREQUENCY
    if (
        distance > (allowed_distance if is_rare or is_term else 1)
        or (word[0] != candidate[0] and not (is_homophone and is_rare))
        or candidate_frequency < word_frequency + MIN_ZIPF_GAIN
        or word in {f"{candidate}y", f"{candidate}{candidate[-1]}y"}
    ):
        return None
    bonus = LEXICON_BONUS * is_term + HOMOPHONE_BONUS * is_homophone
    is_anagram = sorted(word) == sorted(candidate)
    return candidate_frequency / 2 + bonus + is_anagram - EDIT_PENALTY * distance


@lru_cache(CACHE_SIZE)
def correct_word(word: str, is_nominal: bool = False) -> str:
    """Return the lower-case `word` itself if it is known or nothing is near it.

    `is_nominal` limits the correction to nouns and adjectives.
    """
    if (
        len(word) < MIN_WORD_LENGTH
        or not (word.isascii() and word.isalpha())
        or word in BRANDS
        or word in SOUND_WORDS
        or word in DOMINANT_PARTS_OF_SPEECH
        or is_dictionary_word(word)
        or zipf_frequency(word, "en") >= KNOWN_WORD_ZIPF_FREQUENCY
    ):
        return word
    joined = process.extractOne(
        word, TERMS_BY_JOINED_FORM.keys(), scorer=OSA.distance, score_cutoff=1
    )
    if joined and len(word) >= LONG_WORD_LENGTH:
        return TERMS_BY_JOINED_FORM[joined[0]]
    matches = process.extract(
        word, CANDIDATES, scorer=OSA.distance, score_cutoff=MAX_EDIT_DISTANCE, limit=60
    )
    scored = [
        (score, candidate)
        for candidate, distance, _ in matches
        if (score := score_candidate(word, candidate, distance)) is not None
        and (not is_nominal or candidate in TERMS or {"NOUN", "ADJ"} & get_lemmas(candidate).keys())
    ]
    return max(scored)[1] if scored else word
