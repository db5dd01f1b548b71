"""Conversion of page text to sentences of plain ASCII words that a synthesiser reads safely."""

import json
import re
import unicodedata
from dataclasses import dataclass
from pathlib import Path

import inflect
from anyascii import anyascii

_PRONUNCIATIONS = json.loads(Path(__file__).with_name("pronunciations.json").read_text("utf-8"))
TITLES: dict[str, str] = _PRONUNCIATIONS["titles"]
WORDS: dict[str, str] = TITLES | _PRONUNCIATIONS["words"]
# Synthesisers spell out "Shh" and "Zzz" letter by letter, so such patterns map to real words.
SOUNDS: dict[str, str] = _PRONUNCIATIONS["sounds"]

CURRENCIES = {"$": "dollar", "£": "pound", "€": "euro"}
MAX_CARDINAL_DIGITS = 9
MAX_WORD_LENGTH = 30


@dataclass(frozen=True)
class Token:
    """One `text.split()` item. `words` is empty for an unspoken item, such as an emoji."""

    words: tuple[str, ...]
    punctuation: str


@dataclass(frozen=True)
class Sentence:
    tokens: tuple[Token, ...]

    @property
    def word_count(self) -> int:
        return sum(len(token.words) for token in self.tokens)

    @property
    def spoken_text(self) -> str:
        items = (" ".join(token.words) + token.punctuation for token in self.tokens)
        return " ".join(filter(None, items)).replace(" ,", ",").strip(" ,")


def split_sentences(text: str) -> list[Sentence]:
    """Every sentence has a spoken word, so the result is empty when `text` has none."""
    items = [unicodedata.normalize("NFC", item) for item in text.split()]
    groups: list[list[Token]] = []
    is_sentence_open = False
    for item, next_item in zip(items, [*items[1:], ""], strict=False):
        words = convert_to_words(item)
        if not groups or (words and not is_sentence_open and any(t.words for t in groups[-1])):
            groups.append([])
        punctuation = _get_punctuation(item, next_item)
        if words:
            is_sentence_open = punctuation in ("", ",")
        elif punctuation:
            punctuation = "," if is_sentence_open else ""
        groups[-1].append(Token(words, punctuation))
    sentences = [Sentence(tuple(group)) for group in groups]
    return [sentence for sentence in sentences if sentence.word_count]


def convert_to_words(item: str) -> tuple[str, ...]:
    """Lower case stops the synthesiser from spelling out words in capitals."""
    text = re.sub(r"([$£€])(\d+(?:[,.]\d+)*)", _expand_currency, item)
    text = re.sub(r"(?<=\d)%", " percent", text).replace("&", " and ")
    text = "".join(map(_transliterate_character, text)).lower()
    text = re.sub(r"(?<=\d),(?=\d{3})", "", text)
    text = re.sub(r"(?<=\d)\.(?=\d)", " point ", text)
    text = re.sub(r"(?<=\d):00", " o'clock", text)
    text = re.sub(r"(\d+)((?:st|nd|rd|th)\b)?", _expand_number, text)
    words = re.findall(r"[a-z]+(?:'[a-z]+)*", text)
    return tuple(part for word in words for part in _respell_word(word).split())


def _transliterate_character(character: str) -> str:
    category = unicodedata.category(character)
    if character in "'’":
        return "'"
    if character in ",.:":
        return character
    if category.startswith("L") or category in ("Nd", "Mc"):
        return anyascii(character)
    # Combining marks and joiners belong to their word; every other symbol separates words.
    return "" if category in ("Mn", "Cf") else " "


def _expand_currency(match: re.Match[str]) -> str:
    symbol, amount = match.groups()
    return f"{amount} {CURRENCIES[symbol]}{'' if amount == '1' else 's'}"


def _expand_number(match: re.Match[str]) -> str:
    digits, ordinal_suffix = match.groups()
    engine = inflect.engine()
    if len(digits) > MAX_CARDINAL_DIGITS or digits.startswith("0"):
        return f" {engine.number_to_words(digits, group=1)} "
    cardinal = str(engine.number_to_words(digits))
    return f" {engine.ordinal(cardinal) if ordinal_suffix else cardinal} "


def _respell_word(word: str) -> str:
    if word in WORDS:
        return WORDS[word]
    for pattern, replacement in SOUNDS.items():
        if re.fullmatch(pattern, word):
            return replacement
    # "Whoooosh" keeps a double "o" or "e"; any other stretched letter becomes single.
    word = re.sub(r"([eo])\1{2,}", r"\1\1", word)
    return re.sub(r"(.)\1{2,}", r"\1", word)[:MAX_WORD_LENGTH]


def _get_punctuation(item: str, next_item: str) -> str:
    """Returns "" or the one mark of ",.?!" that gives the intonation after `item`."""
    suffix = re.split(r"[^\W_]", item)[-1]
    abbreviation = re.search(r"(\w+)\.$", item)
    if abbreviation and _is_abbreviation(abbreviation[1]):
        return ""
    if re.search(r"[.?!…。]", suffix):
        # A lower-case word continues the sentence, as in: "Hello!" said Maya.
        if next_item[:1].islower():
            return ","
        return next((mark for mark in "?!" if mark in suffix), ".")
    return "," if re.search(r"[,;:)—–]", suffix) else ""


def _is_abbreviation(word: str) -> bool:
    is_initial = len(word) == 1 and word.isupper() and word != "I"
    return is_initial or word.lower() in TITLES
