"""Turns text, as people type it, into the lower-case tokens that rules match."""

import re
import unicodedata
from collections.abc import Collection, Set
from dataclasses import dataclass

from engines.moderation.patterns import SENTENCE_END

NAME_TOKEN = "<name>"

# Quotes, clause separators, and Cyrillic letters that look like Latin ones.
_TYPOGRAPHIC_CHARACTERS = str.maketrans("’‘ʼ`´—–;:аеорсхіу", "''''',,,,aeopcxiy")
_SYMBOL_LETTERS = str.maketrans("013457@$!", "oieastasi")
_SENTENCE_BREAK = re.compile(r"[.?\n]|!(?![a-z])")
_SPELLED_OUT_WORD = re.compile(r"(?<![\w'])[a-z]([ ._-])(?:[a-z]\1)+[a-z](?![\w'])", re.IGNORECASE)
_TOKEN = re.compile(r"'s\b|[\w@$]+(?:(?:[*#!]+|'(?!s\b))[\w@$]+)*\**|[^\w\s\"'*()-]", re.IGNORECASE)
_REPEATED_LETTER = re.compile(r"(.)\1{2,}")
_MASK_CHARACTER = re.compile(r"[*#]")


@dataclass(frozen=True)
class Tokenizer:
    """`vocabulary` holds every word of the rules, and `banned_words` those flagged on their own.

    `given_names` are real names that are spelt like a word of the rules.
    """

    vocabulary: Set[str]
    banned_words: Set[str]
    given_names: Set[str]
    determiners: Set[str]

    def tokenize_text(self, text: str, allowed_names: Collection[str]) -> list[str]:
        """Return tokens in which `SENTENCE_END` closes each sentence and names are `NAME_TOKEN`."""
        name_words = {
            word.lower()
            for name in allowed_names
            for word in _TOKEN.findall(_normalize_characters(name))
            if word.isalpha() and word.lower() not in self.determiners
        }
        text = _SPELLED_OUT_WORD.sub(self._join_letters, _normalize_characters(text))
        tokens = []
        for sentence in _SENTENCE_BREAK.split(text):
            tokens += self._tokenize_sentence(_TOKEN.findall(sentence), name_words)
            tokens.append(SENTENCE_END)
        return tokens

    def _tokenize_sentence(self, words: list[str], name_words: Set[str]) -> list[str]:
        is_title_case = not any(word.islower() and len(word) > 3 for word in words)
        tokens: list[str] = []
        for word in words:
            token = self._undo_disguise(word.lower())
            follows_determiner = bool(tokens) and tokens[-1] in self.determiners
            is_given_name = token in self.given_names and not follows_determiner
            is_unknown_name = bool(tokens) and not is_title_case and token not in self.vocabulary
            is_name = word.istitle() and (is_given_name or is_unknown_name)
            tokens.append(NAME_TOKEN if is_name or word.lower() in name_words else token)
        return tokens

    def _join_letters(self, match: re.Match[str]) -> str:
        """Read "g u n" and "a g u n" as words, and leave other letter sequences as they are."""
        letters = match[0][::2].lower()
        if letters in self.vocabulary:
            return letters
        return f"{letters[0]} {letters[1:]}" if letters[1:] in self.vocabulary else match[0]

    def _undo_disguise(self, word: str) -> str:
        """Return the rule word that `word` spells with symbols or repeated letters, or `word`."""
        is_plain = word.isalpha() and not _REPEATED_LETTER.search(word)
        if is_plain or word in self.vocabulary or word.isdigit():
            return word
        letters = word.translate(_SYMBOL_LETTERS).replace("'", "")
        if _MASK_CHARACTER.search(letters):
            mask = re.compile(".".join(map(re.escape, _MASK_CHARACTER.split(letters))))
            return min(filter(mask.fullmatch, self.banned_words), default=word.rstrip("*"))
        for replacement in (r"\1\1", r"\1"):
            candidate = _REPEATED_LETTER.sub(replacement, letters)
            if candidate in self.vocabulary:
                return candidate
        return word


def _normalize_characters(text: str) -> str:
    """Drop accents and invisible characters, and map look-alike characters to ASCII."""
    decomposed = unicodedata.normalize("NFKD", text.translate(_TYPOGRAPHIC_CHARACTERS))
    ignored = {char for char in set(decomposed) if unicodedata.category(char) in ("Mn", "Cf")}
    return decomposed.translate(dict.fromkeys(map(ord, ignored)))
