"""The curated creatures, people, things, activities and places, extended by WordNet."""

from dataclasses import dataclass

from engines.writing.data_files import DATA_DIRECTORY, read_table, read_word_lists, split_list

LEXICON_DIRECTORY = DATA_DIRECTORY / "lexicon"
TEMPLATE_PREFIX = "~"


@dataclass(frozen=True)
class CharacterEntry:
    """`look` holds any of an age group, pronouns, a role, an outfit, a prop and a colour."""

    kind: str
    artwork: str
    place: str
    sound: str
    move: str
    part: str
    food: str
    home: str
    skill: str
    trait: str
    look: str


@dataclass(frozen=True)
class ThingEntry:
    kind: str
    prop: str
    vehicle: str
    number: str
    use: str
    sound: str


@dataclass(frozen=True)
class ActivityEntry:
    verbs: str
    do: str
    gear: str
    prop: str
    trick: str
    place: str


@dataclass(frozen=True)
class PlaceEntry:
    kind: str
    location: str
    phrase: str
    spots: str
    high: str
    ground: str
    path: str
    sight: str
    find: str
    local: str
    sound: str
    smell: str


@dataclass(frozen=True)
class BrandEntry:
    kind: str
    pronouns: str


Entry = CharacterEntry | ThingEntry | ActivityEntry | PlaceEntry


def read_entries(file_name: str) -> list[tuple[str, dict[str, str]]]:
    return list(read_table(LEXICON_DIRECTORY / file_name))


def invert_word_lists(file_name: str) -> dict[str, str]:
    word_lists = read_word_lists(DATA_DIRECTORY / "wordnet" / file_name)
    return {word: label for label, words in word_lists.items() for word in words}


CHARACTERS = {name: CharacterEntry(**cells) for name, cells in read_entries("characters.csv")}
THINGS = {name: ThingEntry(**cells) for name, cells in read_entries("things.csv")}
ACTIVITIES = {name: ActivityEntry(**cells) for name, cells in read_entries("activities.csv")}
PLACES = {name.lower(): PlaceEntry(**cells) for name, cells in read_entries("places.csv")}
BRANDS = {name.lower(): BrandEntry(**cells) for name, cells in read_entries("brands.csv")}
PROPER_NAMES = {
    name.lower(): name
    for name, _ in read_entries("places.csv") + read_entries("brands.csv")
    if name[0].isupper()
}
ACTIVITY_NAME_BY_VERB = {
    verb: name for name, entry in reversed(ACTIVITIES.items()) for verb in split_list(entry.verbs)
}
PLACE_NAME_BY_CUE = {
    cue: place
    for place, cues in read_word_lists(LEXICON_DIRECTORY / "place_cues.txt").items()
    for cue in cues
}
NAME_POOLS = read_word_lists(LEXICON_DIRECTORY / "names.txt")
NOUN_CATEGORIES = invert_word_lists("noun_categories.txt")
DOMINANT_PARTS_OF_SPEECH = invert_word_lists("parts_of_speech.txt")

TABLES: dict[str, dict[str, Entry]] = {
    "character": {**CHARACTERS},
    "activity": {**ACTIVITIES},
    "thing": {**THINGS},
    "place": {**PLACES},
}
TERMS = frozenset(
    name for table in TABLES.values() for name in table if not name.startswith(TEMPLATE_PREFIX)
)


def find_curated_entry(noun: str) -> Entry | None:
    return next((table[noun] for table in TABLES.values() if noun in table), None)


def find_entry(noun: str) -> Entry | None:
    """Return the entry of the lower-case singular `noun`, or else of its WordNet category."""
    table_name, _, row_name = NOUN_CATEGORIES.get(noun, "").partition("/")
    return find_curated_entry(noun) or (TABLES[table_name][row_name] if row_name else None)
