"""Splitting of tagged tokens into the clauses that become events."""

from collections.abc import Iterator, Sequence

from engines.writing.parsing.mentions import get_token
from engines.writing.parsing.tokens import SENTENCE_ENDS, Token

LONG_SENTENCE_TOKEN_COUNT = 14
SUBJECT_TAGS = frozenset(
    {"determiner", "possessive", "adjective", "noun", "name", "subject_pronoun", "pronoun"}
    | {"adverb", "number", "genitive"}
)


def split_sentences(tokens: Sequence[Token]) -> Iterator[range]:
    start = 0
    for index, token in enumerate(tokens):
        is_quote_end = (
            token.text == '"'
            and get_token(tokens, index - 1).text in SENTENCE_ENDS
            and get_token(tokens, index - 1).is_quoted
            and not any(later.is_finite for later in tokens[index + 1 : index + 3][:1])
        )
        if is_quote_end or (token.text in SENTENCE_ENDS and not token.is_quoted):
            yield range(start, index + is_quote_end)
            start = index + 1
    yield range(start, len(tokens))


def starts_clause(tokens: Sequence[Token], index: int) -> bool:
    """Return whether a subject and its finite verb start at `index`."""
    verb_index = index
    while get_token(tokens, verb_index).tag in SUBJECT_TAGS:
        verb_index += 1
    has_subject = any(token.tag != "adverb" for token in tokens[index:verb_index])
    return has_subject and get_token(tokens, verb_index).is_finite


def split_clauses(tokens: Sequence[Token], sentence: range) -> Iterator[range]:
    """Split `sentence` at "then", and also at its other conjunctions if it is long."""
    start = sentence.start
    is_long = len(sentence) > LONG_SENTENCE_TOKEN_COUNT
    for index in sentence:
        token = tokens[index]
        is_boundary = token.word == "then" or (is_long and token.tag == "conjunction")
        is_complete = any(earlier.is_finite for earlier in tokens[start:index])
        is_subordinate = tokens[start].tag == "subordinator"
        if is_boundary and is_complete and not is_subordinate and not token.is_quoted:
            if starts_clause(tokens, index + 1):
                yield range(start, index)
                start = index
    yield range(start, sentence.stop)


def trim_clause(tokens: Sequence[Token], clause: range) -> range:
    start, stop = clause.start, clause.stop
    while start < stop and tokens[start].word in {"and", ",", ":", "or"}:
        start += 1
    while start < stop and (tokens[stop - 1].tag == "conjunction" or tokens[stop - 1].text in ",:"):
        stop -= 1
    return range(start, stop)


def find_clauses(tokens: Sequence[Token]) -> list[range]:
    clauses = [
        trim_clause(tokens, clause)
        for sentence in split_sentences(tokens)
        for clause in split_clauses(tokens, sentence)
    ]
    return [clause for clause in clauses if clause]
