"""Splitting of tagged tokens into the clauses that become events."""

from collections.abc import Iterator, Sequence

from engines.writing.parsing.tokens import SENTENCE_ENDS, Token, get_token
from engines.writing.parsing.word_forms import get_verb_lemma

LONG_SENTENCE_TOKEN_COUNT = 14
SPEECH_VERBS = frozenset({"say", "ask", "shout", "cry", "whisper", "reply"})
CLAUSE_OPENERS = frozenset({"so", "but", "when", "because", "while", "if"})
DEPENDENT_OPENERS = frozenset({"every", "each", "as", "after", "before", "whatever", "whoever"})
SUBJECT_HEAD_TAGS = frozenset({"noun", "name", "pronoun", "subject_pronoun"})
SUBJECT_TAGS = frozenset(
    {"determiner", "possessive", "adjective", "noun", "name", "subject_pronoun", "pronoun"}
    | {"adverb", "number", "genitive"}
)


def is_quoted_sentence_end(tokens: Sequence[Token], index: int) -> bool:
    """Return whether the quotation mark at `index` ends its sentence, with no "she says" after."""
    previous = get_token(tokens, index - 1)
    following = tokens[index + 1 : index + 4]
    is_continued = any(get_verb_lemma(token.word) in SPEECH_VERBS for token in following) or (
        get_token(tokens, index + 1).tag == "conjunction"
    )
    is_closing = tokens[index].text == '"' and previous.is_quoted
    return is_closing and previous.text in SENTENCE_ENDS and not is_continued


def split_sentences(tokens: Sequence[Token]) -> Iterator[range]:
    start = 0
    for index, token in enumerate(tokens):
        is_quote_end = is_quoted_sentence_end(tokens, index)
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
    # In "she sees Dad and Mum waves", the "and" may join two nouns.
    is_name_pair = get_token(tokens, index - 1).word != "but" and (
        get_token(tokens, index - 2).tag == get_token(tokens, index).tag == "name"
    )
    return has_subject and not is_name_pair and get_token(tokens, verb_index).is_finite


def ends_clause(tokens: Sequence[Token]) -> bool:
    """Return whether `tokens` have a finite verb, and do not stop at a subject as in "so Mia"."""
    openers = [i for i, token in enumerate(tokens) if token.word in CLAUSE_OPENERS]
    return any(token.is_finite for token in tokens[max(openers, default=0) :])


def is_dependent(opener: Token) -> bool:
    """Return whether a clause that starts with `opener` needs the clause after it."""
    return opener.tag == "subordinator" or opener.word in DEPENDENT_OPENERS


def split_clauses(tokens: Sequence[Token], sentence: range) -> Iterator[range]:
    """Split `sentence` at "then" and at comma splices, and also at conjunctions if it is long."""
    start = sentence.start
    is_long = len(sentence) > LONG_SENTENCE_TOKEN_COUNT
    for index in sentence:
        token = tokens[index]
        is_boundary = token.word in {"then", ","} or (is_long and token.word in {"and", "but"})
        is_complete = ends_clause(tokens[start:index])
        is_subordinate = is_dependent(tokens[start])
        can_split = is_boundary and is_complete and not is_subordinate and not token.is_quoted
        if can_split and starts_clause(tokens, index + 1):
            yield range(start, index)
            start = index
    yield range(start, sentence.stop)


def skip_verbless_opening(tokens: Sequence[Token], clause: range) -> range:
    """Drop the fragment before "but" in "Christmas Eve but Santa has a cold"."""
    for index in clause:
        if tokens[index].is_finite:
            break
        if (
            tokens[index].word == "but"
            and index > clause.start
            and starts_clause(tokens, index + 1)
        ):
            is_contrast = tokens[index - 1].tag == "adjective"
            return clause if is_contrast else range(index + 1, clause.stop)
    return clause


def trim_clause(tokens: Sequence[Token], clause: range) -> range:
    start, stop = clause.start, clause.stop
    while start < stop and tokens[start].word in {"and", ",", ":", "or"}:
        start += 1
    while start < stop and (tokens[stop - 1].tag == "conjunction" or tokens[stop - 1].text in ",:"):
        stop -= 1
    return range(start, stop)


def find_clauses(tokens: Sequence[Token]) -> list[range]:
    clauses = [
        trim_clause(tokens, skip_verbless_opening(tokens, clause))
        for sentence in split_sentences(tokens)
        for clause in split_clauses(tokens, sentence)
    ]
    return [clause for clause in clauses if clause]


def starts_predicate(tokens: Sequence[Token], start: int, index: int) -> bool:
    """Return whether the verb after the "and" at `index` is a new action of the same subject."""
    earlier, verb = tokens[start:index], get_token(tokens, index + 1)
    is_simple = not any(
        token.tag in {"relative", "subordinator"} or token.is_quoted for token in earlier
    )
    verb_count = sum(token.is_finite for token in earlier)
    is_substantial = len(earlier) > 1 and not earlier[-1].is_finite
    has_complement = get_token(tokens, index + 2).tag not in {"punctuation", "conjunction"}
    is_action = verb.is_finite and verb.tag == "verb" and has_complement
    return is_simple and verb_count == 1 and is_substantial and is_action


def split_steps(tokens: Sequence[Token], clause: range) -> Iterator[range]:
    """Split `clause` at each "and", "but" or comma that starts a new clause or a new action."""
    start = clause.start
    for index in clause:
        if tokens[index].word not in {"and", "but", ","} or tokens[index].is_quoted:
            continue
        is_complete = ends_clause(tokens[start:index]) and not is_dependent(tokens[start])
        if is_complete and (
            starts_clause(tokens, index + 1) or starts_predicate(tokens, start, index)
        ):
            yield trim_clause(tokens, range(start, index))
            start = index
    yield trim_clause(tokens, range(start, clause.stop))


def find_steps(tokens: Sequence[Token]) -> list[range]:
    return [step for clause in find_clauses(tokens) for step in split_steps(tokens, clause) if step]


def find_main_verb(clause: Sequence[Token]) -> int | None:
    """Return the index of the first finite verb, or None if no subject comes before it."""
    index = next(
        (i for i, token in enumerate(clause) if token.is_finite and not token.is_quoted), 0
    )
    has_subject = any(token.tag in SUBJECT_HEAD_TAGS or token.is_quoted for token in clause[:index])
    return index if has_subject else None


def has_main_clause(clause: Sequence[Token], dependent_verb_index: int) -> bool:
    """Return whether a main verb follows, as in "a fox who is shy FINDS a hat"."""
    for token in clause[dependent_verb_index + 1 :]:
        if token.tag in {"relative", "subordinator", "conjunction", "subject_pronoun"}:
            return False
        if token.is_finite:
            return True
    return False


def find_stray_relative(clause: Sequence[Token]) -> list[int]:
    """Return the index of "who" in "a snail who delivers the post", which has no main verb."""
    verb_index = find_main_verb(clause) or 0
    tags = [token.tag for token in clause[:verb_index]]
    if "relative" not in tags[1:] or has_main_clause(clause, verb_index):
        return []
    index = tags.index("relative", 1)
    is_subject = set(tags[index + 1 :]) <= {"adverb"}
    is_about_first_noun = tags[0] == "determiner" or "preposition" not in tags
    return [index] if is_subject and is_about_first_noun else []


def is_noun_phrase(clause: Sequence[Token]) -> bool:
    """Return whether `clause` is like "a library where the books whisper", with no main verb."""
    verb_index = find_main_verb(clause) or 0
    is_modified = any(
        token.tag in {"relative", "subordinator"} or token.word == "whose"
        for token in clause[1:verb_index]
    )
    is_indefinite = clause[0].word in {"a", "an"} or clause[0].tag in {"adjective", "noun"}
    has_verb = has_main_clause(clause, verb_index) or bool(find_stray_relative(clause))
    return is_indefinite and is_modified and not has_verb
