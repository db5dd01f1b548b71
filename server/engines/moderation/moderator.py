"""A moderator that matches whole words and phrases against the rule files in data/."""

import tomllib
from collections.abc import Collection
from pathlib import Path
from typing import Any

from engines.moderation.patterns import SENTENCE_END, PatternParser, PatternSet
from engines.moderation.tokenizer import Tokenizer

DATA_DIRECTORY = Path(__file__).parent / "data"
MASKED_TOKEN = "<innocent>"


class RuleModerator:
    def __init__(self) -> None:
        words = _load_data_file("words.toml")
        context = _load_data_file("context.toml")
        categories = _load_data_file("rules.toml").values()
        parser = PatternParser(words["classes"], words["phrases"], words["irregular_forms"])
        severe = parser.parse_patterns(rule for rules in categories for rule in rules["severe"])
        mild = parser.parse_patterns(rule for rules in categories for rule in rules["mild"])

        self._severe_rules = PatternSet(severe)
        self._mild_rules = PatternSet(mild)
        self._innocent_phrases = PatternSet(parser.parse_patterns(context["innocent"]))
        self._caring_phrases = PatternSet(parser.parse_patterns(context["caring"]))
        self._tokenizer = Tokenizer(
            vocabulary=self._severe_rules.vocabulary
            | self._mild_rules.vocabulary
            | self._innocent_phrases.vocabulary
            | self._caring_phrases.vocabulary,
            banned_words={word for rule in severe if len(rule) == 1 for word in rule[0].words},
            given_names=parser.expand_words(["@given_name"]),
            determiners=parser.expand_words(["@determiner"]),
        )

    def is_flagged(self, text: str, allowed_names: Collection[str] = ()) -> bool:
        """Return True for any severe match, or a mild match in a text with no caring phrase."""
        tokens = self._mask_innocent_phrases(self._tokenizer.tokenize_text(text, allowed_names))
        if self._severe_rules.has_match(tokens):
            return True
        return not self._caring_phrases.has_match(tokens) and self._mild_rules.has_match(tokens)

    def _mask_innocent_phrases(self, tokens: list[str]) -> list[str]:
        """Mask the first and last token of each innocent phrase: a gap may hide other words."""
        masked_indexes = {
            index
            for match in self._innocent_phrases.find_matches(tokens)
            for index in (match[0], match[-1])
            if tokens[index] != SENTENCE_END
        }
        return [
            MASKED_TOKEN if index in masked_indexes else token for index, token in enumerate(tokens)
        ]


def _load_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
