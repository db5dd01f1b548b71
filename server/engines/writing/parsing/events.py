"""Retelling of clauses in the story's voice: past tense, with "I" and "me" as the child."""

from collections.abc import Sequence

from engines.writing.data_files import DATA_DIRECTORY, read_word_lists
from engines.writing.grammar import WORD_CLASSES, get_article, get_pronoun_forms, join_words
from engines.writing.interface import CastProfile
from engines.writing.lexicon import CharacterEntry, ThingEntry
from engines.writing.parsing.clauses import find_main_verb, find_stray_relative, is_noun_phrase
from engines.writing.parsing.idea import Event, Reference, Subject
from engines.writing.parsing.mentions import Mention
from engines.writing.parsing.pronouns import PRONOUNS_BY_WORD, PronounResolver
from engines.writing.parsing.tense import get_past_text, promote_gerund
from engines.writing.parsing.tokens import Token, get_token
from engines.writing.parsing.word_forms import get_verb_lemma

BEAT_WORDS = read_word_lists(DATA_DIRECTORY / "parsing" / "beats.txt")
ARTICLE_CONTEXT_TAGS = frozenset({"punctuation", "conjunction", "preposition", "to"})
IMPERSONAL_VERBS = frozenset({"be", "rain", "snow", "get", "start", "turn", "seem", "take"})
DEFAULT_BEAT = "other"
FIRST_PERSON_FIELDS = {
    "i": "they",
    "me": "them",
    "my": "their",
    "mine": "theirs",
    "myself": "themself",
}
GROUP_PRONOUNS = {"we": "they", "us": "them", "our": "their", "ourselves": "themselves"}

Part = str | Reference


def is_character(subject: Subject) -> bool:
    return subject.cast_id is not None or isinstance(subject.entry, CharacterEntry)


def classify_beat(clause: Sequence[Token]) -> str:
    """Ignore an adjective before its noun: "a broken compass" is not trouble."""
    clause = [
        token
        for index, token in enumerate(clause)
        if not (token.tag == "adjective" and get_token(clause, index + 1).tag == "noun")
    ]
    words = {get_past_text(token).lower() for token in clause} | {token.word for token in clause}
    words |= {get_verb_lemma(token.word) or "" for token in clause if token.tag == "verb"}
    return next((beat for beat, cues in BEAT_WORDS.items() if words & set(cues)), DEFAULT_BEAT)


class EventBuilder:
    """Builds the events of one idea in order. `parts` holds the event in progress."""

    def __init__(
        self, tokens: Sequence[Token], mentions: Sequence[Mention], cast: Sequence[CastProfile]
    ) -> None:
        self.tokens = tokens
        self.mentions_by_start = {mention.start: mention for mention in mentions}
        self.hero = Reference(cast[0].id, cast[0].name)
        self.hero_forms = get_pronoun_forms(cast[0].pronouns)
        self.resolver = PronounResolver(cast)
        self.parts: list[Part] = []

    def retell_word(self, index: int) -> str:
        token = self.tokens[index]
        if token.is_quoted or token.tag == "name":
            return token.text
        if token.word in {"a", "an"}:
            return get_article(get_token(self.tokens, index + 1).text)
        if token.word in FIRST_PERSON_FIELDS:
            return self.hero_forms[FIRST_PERSON_FIELDS[token.word]]
        if token.word in PRONOUNS_BY_WORD and self.resolver.agent:
            is_object = token.tag == "pronoun" and not token.word.endswith("self")
            self.resolver.resolve_pronoun(token.word, is_object)
        return GROUP_PRONOUNS.get(token.word, get_past_text(token)).replace("'", "’")

    def retell_mention(self, mention: Mention, is_agent: bool) -> list[Part]:
        subject, opener = mention.subject, self.tokens[mention.start]
        words = [self.retell_word(index) for index in range(mention.start, mention.end)]
        has_no_antecedent = opener.word in {"his", "her"} and not self.resolver.antecedents
        if (opener.word in {"my", "our"} or has_no_antecedent) and self.hero not in self.parts:
            words[0] = f"{self.hero.text}’s"
        is_bare = opener.tag in {"noun", "adjective"} and not (subject.name or subject.is_plural)
        is_bare &= get_token(self.tokens, mention.start - 1).tag in ARTICLE_CONTEXT_TAGS
        if not is_character(subject) or subject.is_plural or mention.is_descriptive:
            is_countable = isinstance(subject.entry, ThingEntry) and not subject.entry.number
            return [*["the"] * (is_bare and is_countable and is_agent), *words]
        self.resolver.add_antecedent(subject, is_agent)
        if subject.name and len(words) == 1:
            words = [subject.name]
        return [Reference(subject.key, join_words(["the"] * is_bare + words))]

    def retell_pronoun(self, index: int, is_agent: bool) -> list[Part]:
        """Name the referent of a pronoun whose antecedent may be on an earlier page."""
        word = self.tokens[index].word
        if word in {"i", "me"}:
            self.resolver.add_antecedent(self.resolver.hero, is_agent)
            is_clear = self.hero in self.parts and self.hero_forms["they"] != "they"
            return [self.retell_word(index) if is_clear else self.hero]
        if word == "but":
            self.resolver.release_new_agent()
        is_impersonal = get_verb_lemma(get_token(self.tokens, index + 1).word) in IMPERSONAL_VERBS
        if word == "it" and is_agent and not is_impersonal and self.resolver.topic:
            return [Reference(self.resolver.topic.key, f"the {self.resolver.topic.text}")]
        if word == "we" and not self.resolver.antecedents:
            self.resolver.add_antecedent(self.resolver.hero, is_agent)
            return [self.hero, "and", self.hero_forms["their"], "family"]
        if word in {"he", "she", "him"} and is_agent:
            subject = self.resolver.resolve_pronoun(word)
            self.resolver.add_antecedent(subject, is_agent)
            return [Reference(subject.key, subject.name or f"the {subject.text}")]
        return [self.retell_word(index)]

    def build_event(self, clause: range) -> Event | None:
        """Return None when `clause` has no subject or no finite verb."""
        tokens = self.tokens[clause.start : clause.stop]
        promote_gerund(tokens)
        verb_offset = find_main_verb(tokens)
        if verb_offset is None:
            return None
        verb_index = clause.start + verb_offset
        self.parts, subjects = [], []
        self.resolver.agent = None
        if is_noun_phrase(tokens):
            self.parts += ["there", "was"]
        skipped_indexes = {clause.start + offset for offset in find_stray_relative(tokens)}
        for index in clause:
            if index in skipped_indexes:
                continue
            if self.tokens[index].is_quoted:
                self.parts.append(self.tokens[index].text)
            elif mention := self.mentions_by_start.get(index):
                subjects.append(mention.subject)
                self.parts += self.retell_mention(mention, index < verb_index)
                skipped_indexes.update(range(index, mention.end))
            else:
                self.parts += self.retell_pronoun(index, index < verb_index)
        self.resolver.update_topic(subjects)
        verb = tokens[verb_offset].word
        is_state = (
            get_verb_lemma(verb) in WORD_CLASSES["stative_verb"]
            and get_token(tokens, verb_offset + 1).tag != "verb"
            and get_token(tokens, verb_offset - 1).word != "there"
        )
        return Event(tuple(self.parts), tuple(subjects), classify_beat(tokens), is_state)
