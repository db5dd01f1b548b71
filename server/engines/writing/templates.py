"""The template language of plot files: `<a|b>` variants, `[optional]` parts and `{placeholders}`.

Only data files are templates. A value is inserted once and never scanned.
"""

import hashlib
import re
from collections.abc import Collection, Mapping

from engines.writing.grammar import WORD_CLASSES, capitalize_first, get_article

VARIANT_PATTERN = re.compile(r"<([^<>]*)>")
OPTIONAL_PATTERN = re.compile(r"\[([^\[\]]*)\]")
PLACEHOLDER_PATTERN = re.compile(r"(?:\b([Aa])n? )?\{([\w.]+)\}")
SENTENCE_START_PATTERN = re.compile(r"(?:^|[.!?] |\.” |(?<!, )“)$")


def get_stable_hash(*parts: object) -> int:
    digest = hashlib.blake2b(ascii(parts).encode(), digest_size=4).digest()
    return int.from_bytes(digest)


def curl_quotes(template: str) -> str:
    template = re.sub(r"(?<=[\s\"])'(?=\w)", "‘", template)
    return re.sub(r'(^|(?<=[\s\[<|(]))"(?=[^\s|>\]])', "“", template).translate(
        str.maketrans("\"'", "”’")
    )


def resolve_variants(template: str, variant_number: int) -> str:
    """Choose from each `<a|b>`. Successive numbers use every variant before repeating one."""

    def choose_variant(match: re.Match[str]) -> str:
        variants = match[1].split("|")
        cycle_number, step = divmod(variant_number, len(variants))
        return variants[(get_stable_hash(match[1], cycle_number) + step) % len(variants)]

    return VARIANT_PATTERN.sub(choose_variant, template)


def list_placeholders(template: str) -> list[str]:
    return [match[2].lower() for match in PLACEHOLDER_PATTERN.finditer(template)]


def can_fill(template: str, values: Collection[str]) -> bool:
    return all(name in values for name in list_placeholders(template))


def keep_optional_parts(template: str, kept_indexes: Collection[int]) -> str:
    pieces = OPTIONAL_PATTERN.split(template)
    return "".join(
        piece for index, piece in enumerate(pieces) if index % 2 == 0 or index // 2 in kept_indexes
    )


def is_sentence_start(preceding_text: str, following_text: str) -> bool:
    if preceding_text.endswith(("!” ", "?” ")):
        next_word = re.match(r" ?(\w*)", following_text)
        return not next_word or next_word[1] not in WORD_CLASSES["speech_verb"]
    return bool(SENTENCE_START_PATTERN.search(preceding_text[-4:]))


def is_vocative(name: str, preceding_text: str, following_text: str) -> bool:
    """Return whether a character is being addressed, which makes "the sun" into "Sun"."""
    is_character = name.lower() in {"friend", "helper"}
    return is_character and preceding_text.endswith(", ") and following_text[:1] in {*".!?"}


def fill_template(template: str, values: Mapping[str, str]) -> str:
    """Insert `values` into `template`, whose variants and optional parts are resolved."""
    text, position = "", 0
    for match in PLACEHOLDER_PATTERN.finditer(template):
        text = re.sub(r" +", " ", text + template[position : match.start()]).lstrip()
        position = match.end()
        article, name = match.groups()
        value = values[name.lower()]
        if value.startswith("the ") and is_vocative(name, text, template[position:]):
            value = capitalize_first(value.removeprefix("the "))
        elif article:
            value = f"{article}{get_article(value)[1:]} {value}"
        elif name != name.lower() or is_sentence_start(text, template[position:]):
            value = capitalize_first(value)
        text += value
    return " ".join((text + template[position:]).split())
