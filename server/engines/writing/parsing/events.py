"""Retelling of clauses in the story's voice: past tense, with "I" and "me" as the child."""

from collections.abc import Sequence

from engines.writing.data_files import DATA_DIRECTORY, read_word_lists
from engines.writing.grammar import WORD_CLASSES, get_article, get_pronoun_forms
from engines.writing.interface import CastProfile
from engines.writing.lexicon import CharacterEntry, PlaceEntry, ThingEntry
from engines.writing.parsing.idea import Event, Reference, Subject
from engines.writing.parsing.mentions import Mention, get_token
from engines.writing.parsing.tagger import get_verb_lemma
from engines.writing.parsing.tense import get_past_text, promote_gerund
from engines.writing.parsing.tokens import Token

BEAT_WORDS = read_word_lists(DATA_DIRECTORY / "parsing" / "beats.txt")
DEFAULT_BEAT = "other"
HERO_PRONOUN_FIELDS = {"i": "they", "me": "them", "my": "their", "mine": "theirs"}
GROUP_PRONOUNS = {"we": "they", "us": "them", "our": "their", "ourselves": "themselves"}
PRONOUNS_BY_WORD = {"he": "he", "him": "he", "his": "he", "she": "she", "her": "she"}

Part = str | Reference


def is_character(subject: Subject) -> bool:
    return subject.cast_id is not None or isinstance(subject.entry, CharacterEntry)


def join_parts(words: Sequence[str]) -> str:
    """Join `words` with spaces, except around punctuation, and curl the quotation marks."""
    text, is_quote_open = "", False
    for word in filter(None, words):
        is_closing = word in {",", ".", "!", "?", ":", "’s"} or (word == '"' and is_quote_open)
        separator = "" if is_closing or text.endswith("“") or not text else " "
        if word == '"':
            is_quote_open = not is_quote_open
            word = "“" if is_quote_open else "”"
        text += separator + word
    return text


def classify_beat(clause: Sequence[Token]) -> str:
    words = {get_past_text(token).lower() for token in clause} | {token.word for token in clause}
    words |= {get_verb_lemma(token.word) or "" for token in clause if token.tag == "verb"}
    return next((beat for beat, cues in BEAT_WORDS.items() if words & set(cues)), DEFAULT_BEAT)


class EventBuilder:
    """Builds the events of one idea in order, tracking whom its pronouns refer to."""

    def __init__(
        self, tokens: Sequence[Token], mentions: Sequence[Mention], cast: Sequence[CastProfile]
    ) -> None:
        self.tokens = tokens
        self.mentions_by_start = {mention.start: mention for mention in mentions}
        self.hero = cast[0]
        self.hero_subject = Subject("", "", name=self.hero.name, cast_id=self.hero.id)
        self.pronouns_by_key: dict[str, str] = {member.id: member.pronouns for member in cast}
        self.antecedents: list[Subject] = []

    def resolve_pronoun(self, word: str) -> Subject:
        """Return the latest agent that "he" or "she" can mean, or else the child."""
        pronouns = PRONOUNS_BY_WORD[word]
        for subject in reversed(self.antecedents):
            look = subject.entry.look.split() if isinstance(subject.entry, CharacterEntry) else []
            stated = subject.pronouns or next((w for w in look if w in {"he", "she"}), pronouns)
            if self.pronouns_by_key.setdefault(subject.key, stated) == pronouns:
                return subject
        return self.hero_subject

    def retell_mention(self, mention: Mention, is_agent: bool) -> list[Part]:
        subject = mention.subject
        words = [self.retell_word(index) for index in range(mention.start, mention.end)]
        if not is_character(subject) or subject.is_plural or mention.is_predicate:
            return list(words)
        self.antecedents.insert(len(self.antecedents) if is_agent else 0, subject)
        is_bare_noun = self.tokens[mention.start].tag in {"noun", "adjective"}
        if subject.name and mention.end - mention.start == 1:
            words = [subject.name]
        elif (
            is_bare_noun
            and not subject.name
            and get_token(self.tokens, mention.start - 1).tag != ("genitive")
        ):
            words.insert(0, "the")
        return [Reference(subject.key, join_parts(words))]

    def retell_word(self, index: int) -> str:
        token, following = self.tokens[index], get_token(self.tokens, index + 1)
        if token.is_quoted or token.tag == "name":
            return token.text
        if token.word in {"a", "an"}:
            return get_article(following.text)
        hero_forms = get_pronoun_forms(self.hero.pronouns)
        if token.word in {"my", "mine", "myself"}:
            return hero_forms[HERO_PRONOUN_FIELDS.get(token.word, "themself")]
        return GROUP_PRONOUNS.get(token.word, get_past_text(token)).replace("'", "’")

    def retell_pronoun(self, index: int, parts: Sequence[Part], is_agent: bool) -> list[Part]:
        """Name the referent of a pronoun whose antecedent may be on an earlier page."""
        token = self.tokens[index]
        hero = Reference(self.hero.id, self.hero.name)
        is_hero_named = hero in parts
        if token.word in {"i", "me"}:
            self.antecedents.append(self.hero_subject)
            is_pronoun_safe = is_hero_named and self.hero.pronouns != "they"
            field = HERO_PRONOUN_FIELDS[token.word]
            return [get_pronoun_forms(self.hero.pronouns)[field] if is_pronoun_safe else hero]
        if token.word in {"my", "our"} and not is_hero_named:
            return [hero, "’s"]
        if token.word == "we" and not self.antecedents:
            self.antecedents.append(self.hero_subject)
            return [hero, "and", get_pronoun_forms(self.hero.pronouns)["their"], "family"]
        if token.word in PRONOUNS_BY_WORD:
            subject = self.resolve_pronoun(token.word)
            if is_agent and token.tag != "possessive":
                return [Reference(subject.key, subject.name or f"the {subject.text}")]
        return [self.retell_word(index)]

    def find_skipped_indexes(self, clause: range) -> set[int]:
        """Return the index of "who" in "a snail who delivers the post", which has no main verb."""
        finite_indexes = [index for index in clause if self.tokens[index].is_finite]
        words = self.tokens[clause.start : finite_indexes[0]]
        relatives = [index for index, token in enumerate(words) if token.tag == "relative"]
        return {clause.start + index for index in relatives[:1] if index}

    def build_event(self, clause: range) -> Event | None:
        """Return None when `clause` has no subject or no finite verb."""
        tokens = self.tokens[clause.start : clause.stop]
        promote_gerund(tokens)
        verb_index = next((index for index in clause if self.tokens[index].is_finite), 0)
        if not any(
            token.tag in {"noun", "name", "pronoun", "subject_pronoun"}
            for token in self.tokens[clause.start : verb_index]
        ):
            return None
        skipped_indexes = self.find_skipped_indexes(clause)
        parts: list[Part] = []
        subjects = []
        for index in clause:
            mention = self.mentions_by_start.get(index)
            token = self.tokens[index]
            if index in skipped_indexes:
                continue
            if mention and not token.is_quoted:
                subjects.append(mention.subject)
                mention_parts = self.retell_mention(mention, index < verb_index)
                parts += self.adjust_opener(mention, mention_parts, parts)
                skipped_indexes.update(range(index, mention.end))
            elif token.is_quoted:
                parts.append(token.text)
            else:
                parts += self.retell_pronoun(index, parts, index < verb_index)
        verb = self.tokens[verb_index].word
        is_progressive = get_token(self.tokens, verb_index + 1).tag == "verb"
        is_state = get_verb_lemma(verb) in WORD_CLASSES["stative_verb"] and not is_progressive
        if tokens[0].word == "me" and parts[1:2] == ["and"] and is_state:
            parts = ["were" if part == "was" else part for part in parts]
        return Event(tuple(parts), tuple(subjects), classify_beat(tokens), is_state)

    def adjust_opener(
        self, mention: Mention, mention_parts: list[Part], earlier_parts: Sequence[Part]
    ) -> list[Part]:
        """Name the child in a first "my kite", and restore the article of a dictated noun."""
        opener, subject = self.tokens[mention.start], mention.subject
        if isinstance(mention_parts[0], Reference):
            return mention_parts
        if opener.word in {"my", "our"}:
            return [*self.retell_pronoun(mention.start, earlier_parts, False), *mention_parts[1:]]
        is_countable = isinstance(subject.entry, ThingEntry) and not subject.entry.number
        is_bare = (
            opener.tag in {"noun", "adjective"} and not subject.is_plural and not earlier_parts
        )
        needs_article = is_bare and (is_countable or isinstance(subject.entry, PlaceEntry))
        return ["the", *mention_parts] if needs_article and opener.text.islower() else mention_parts
