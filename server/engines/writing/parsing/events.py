"""Retelling of clauses in the story's voice: past tense, with "I" and "me" as the child."""

import re
from collections.abc import Sequence

from engines.writing.grammar import get_article, get_pronoun_forms, join_words
from engines.writing.interface import CastProfile
from engines.writing.lexicon import CharacterEntry, ThingEntry
from engines.writing.parsing.beats import classify_beat, is_state
from engines.writing.parsing.clauses import find_main_verb, find_stray_relative, is_noun_phrase
from engines.writing.parsing.goals import find_action
from engines.writing.parsing.idea import Event, Reference, Subject
from engines.writing.parsing.noun_phrases import Mention
from engines.writing.parsing.pronouns import PRONOUNS_BY_WORD, PronounResolver
from engines.writing.parsing.tense import get_past_text, promote_gerund
from engines.writing.parsing.tokens import Token, get_token
from engines.writing.parsing.word_forms import get_verb_lemma

ARTICLE_CONTEXT_TAGS = frozenset({"punctuation", "conjunction", "preposition", "to"})
IMPERSONAL_VERBS = frozenset({"be", "rain", "snow", "get", "start", "turn", "seem", "take"})
FIRST_PERSON_FIELDS = {
    "i": "they",
    "me": "them",
    "my": "their",
    "mine": "theirs",
    "myself": "themself",
}
CONTINUATION_WORDS = frozenset({"and", "but", ",", "."})
GROUP_PRONOUNS = {"we": "they", "us": "them", "our": "their", "ourselves": "themselves"}

Part = str | Reference


def is_character(subject: Subject) -> bool:
    return subject.cast_id is not None or isinstance(subject.entry, CharacterEntry)


def summarize_agent(parts: Sequence[Part]) -> list[Part]:
    """Return how a following step refers to the subject in `parts`."""
    references = [part for part in parts if isinstance(part, Reference)]
    if len(references) == 1 and not {"and", "’s"}.intersection(parts):
        return [Reference(references[0].key, re.sub("^an? ", "the ", references[0].text))]
    if pronouns := [part for part in parts if part in {"he", "she"}]:
        return [pronouns[-1]]
    is_plural = bool({"and", "they"}.intersection(parts)) or str(parts[-1]).endswith("s")
    return ["they" if is_plural else "it"]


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
        self.agent_parts: list[Part] = []

    def is_plural_existential(self, index: int) -> bool:
        """Return whether the verb at `index` is the one in "there IS monkeys"."""
        mention = self.mentions_by_start.get(index + 1)
        is_plural = mention is not None and mention.subject.is_plural
        return is_plural and get_token(self.tokens, index - 1).word == "there"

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
        if token.word == "is" and self.is_plural_existential(index):
            return "were"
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
        topic = self.resolver.get_certain_topic()
        if word == "it" and is_agent and topic and not is_impersonal:
            return [Reference(topic.key, f"the {topic.text}")]
        has_group = len(self.resolver.antecedents) > (word == "us")
        if word in {"we", "us"} and not has_group:
            self.resolver.add_antecedent(self.resolver.hero, is_agent)
            return [self.hero, "and", self.hero_forms["their"], "family"]
        if word in {"he", "she", "him"} and is_agent:
            subject = self.resolver.resolve_pronoun(word)
            self.resolver.add_antecedent(subject, is_agent)
            if self.resolver.is_ambiguous(word):
                return ["he" if word == "him" else word]
            return [Reference(subject.key, subject.name or f"the {subject.text}")]
        return [self.retell_word(index)]

    def start_event(self, clause: range) -> int | None:
        """Begin `parts`, and return the index of the main verb, or None for a fragment."""
        tokens = self.tokens[clause.start : clause.stop]
        promote_gerund(tokens)
        verb_offset = find_main_verb(tokens)
        self.resolver.agent = None
        self.parts = ["there", "was"] if is_noun_phrase(tokens) else []
        if verb_offset is not None:
            return clause.start + verb_offset
        verb_index = clause.start + (tokens[0].word == "but")
        is_continuation = get_token(self.tokens, verb_index - 1).word in CONTINUATION_WORDS
        if not (
            is_continuation and get_token(self.tokens, verb_index).is_finite and self.agent_parts
        ):
            return None
        self.parts = list(self.agent_parts)
        return verb_index

    def build_event(self, clause: range) -> Event | None:
        verb_index = self.start_event(clause)
        if verb_index is None:
            return None
        tokens = self.tokens[clause.start : clause.stop]
        subjects, core_subjects = [], []
        skipped_indexes = {clause.start + offset for offset in find_stray_relative(tokens)}
        if find_main_verb(tokens) is None:
            skipped_indexes.update(range(clause.start, verb_index))
        for index in clause:
            if index == verb_index:
                self.agent_parts = summarize_agent(self.parts)
            if index in skipped_indexes:
                continue
            if self.tokens[index].is_quoted:
                self.parts.append(self.tokens[index].text)
            elif mention := self.mentions_by_start.get(index):
                is_description = mention.is_descriptive and is_character(mention.subject)
                subjects += [] if is_description else [mention.subject]
                if get_token(self.tokens, index - 1).tag not in {"preposition", "to"}:
                    core_subjects.append(mention.subject)
                self.parts += self.retell_mention(mention, index < verb_index)
                skipped_indexes.update(range(index, mention.end))
            else:
                self.parts += self.retell_pronoun(index, index < verb_index)
        if all(token.word != "it" for token in tokens):
            self.resolver.update_topic(core_subjects)
        predicate = self.tokens[verb_index : clause.stop]
        has_character = any(
            mention.start in range(verb_index, clause.stop) and is_character(mention.subject)
            for mention in self.mentions_by_start.values()
            if not mention.subject.is_plural
        )
        return Event(
            parts=tuple(self.parts),
            subjects=tuple(subjects),
            beat=classify_beat(tokens),
            is_state=is_state(self.tokens, verb_index),
            action=None if has_character else find_action(predicate),
        )
