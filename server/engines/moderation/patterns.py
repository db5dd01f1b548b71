"""The pattern language of the rule files, and its matcher. See docs/moderation.md."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass

SENTENCE_END = "."
MAX_REPEAT_COUNT = 3

_PHRASE_REFERENCE = re.compile(r"\{(\w+)\}")
_SINGLE_CONSONANT_ENDING = re.compile(r"[^aeiou]*[aeiou][^aeiouwxy]")
_CONSONANT_Y_ENDING = re.compile(r".*[^aeiou]y")


@dataclass(frozen=True)
class Term:
    """Matches `min_count` to `max_count` tokens that are in `words`, or absent if `is_negated`."""

    words: frozenset[str]
    min_count: int = 1
    max_count: int = 1
    is_negated: bool = False


Pattern = tuple[Term, ...]


def inflect_word(word: str) -> set[str]:
    """Return `word` with its regular -s, -ed and -ing forms."""
    if _CONSONANT_Y_ENDING.fullmatch(word):
        return {word, f"{word[:-1]}ies", f"{word[:-1]}ied", f"{word}ing"}
    plural = f"{word}es" if word.endswith(("s", "x", "z", "ch", "sh")) else f"{word}s"
    has_doubled_consonant = _SINGLE_CONSONANT_ENDING.fullmatch(word)
    stem = word + word[-1] if has_doubled_consonant else word.removesuffix("e")
    return {word, plural, f"{stem}ed", f"{stem}ing"}


@dataclass(frozen=True)
class PatternParser:
    word_classes: Mapping[str, str]
    phrases: Mapping[str, Sequence[str]]
    irregular_forms: Mapping[str, str]

    def parse_patterns(self, sources: Iterable[str]) -> list[Pattern]:
        expansions = [text.split() for source in sources for text in self._expand_phrases(source)]
        term_sources = {source for expansion in expansions for source in expansion}
        terms = {source: self._parse_term(source) for source in term_sources}
        return [tuple(terms[source] for source in expansion) for expansion in expansions]

    def expand_words(self, entries: Iterable[str]) -> frozenset[str]:
        """Resolve `@class` references and `word+` inflections to the tokens that they match."""
        words: set[str] = set()
        for entry in entries:
            if entry.startswith("@"):
                words |= self.expand_words(self.word_classes[entry[1:]].split())
            elif entry.endswith("+"):
                words |= inflect_word(entry[:-1])
                words.update(self.irregular_forms.get(entry[:-1], "").split())
            else:
                words.add(entry)
        return frozenset(words)

    def _expand_phrases(self, source: str) -> Iterator[str]:
        reference = _PHRASE_REFERENCE.search(source)
        if reference is None:
            yield source
            return
        for phrase in self.phrases[reference[1]]:
            yield from self._expand_phrases(source.replace(reference[0], phrase, 1))

    def _parse_term(self, source: str) -> Term:
        if source.startswith("~"):
            return Term(frozenset({SENTENCE_END}), 0, int(source[1:]), is_negated=True)
        return Term(
            words=self.expand_words(source.strip("!?*").split("|")),
            min_count=0 if source.endswith(("?", "*")) else 1,
            max_count=MAX_REPEAT_COUNT if source.endswith("*") else 1,
            is_negated=source.startswith("!"),
        )


class PatternSet:
    """Patterns indexed by first word, so that matching is linear in the token count."""

    def __init__(self, patterns: Iterable[Pattern]) -> None:
        self._patterns_by_word: dict[str, list[Pattern]] = defaultdict(list)
        self.vocabulary: set[str] = set()
        for pattern in patterns:
            if pattern[0].is_negated or pattern[0].min_count == 0:
                raise ValueError(f"A pattern must start with a required word: {pattern[0]}")
            for word in pattern[0].words:
                self._patterns_by_word[word].append(pattern)
            self.vocabulary.update(*(term.words for term in pattern))

    def find_matches(self, tokens: Sequence[str]) -> Iterator[range]:
        """Yield the token indexes of each match."""
        for start, token in enumerate(tokens):
            for pattern in self._patterns_by_word.get(token, ()):
                end = _match_terms(pattern[1:], tokens, start + 1)
                if end is not None:
                    yield range(start, end)

    def has_match(self, tokens: Sequence[str]) -> bool:
        return any(self.find_matches(tokens))


def _match_terms(terms: Pattern, tokens: Sequence[str], start: int) -> int | None:
    """Return the end index of the shortest match of `terms` at `start`, or None."""
    if not terms:
        return start
    term = terms[0]
    for count in range(term.max_count + 1):
        index = start + count
        if count >= term.min_count and (end := _match_terms(terms[1:], tokens, index)) is not None:
            return end
        if index == len(tokens) or (tokens[index] in term.words) == term.is_negated:
            break
    return None
