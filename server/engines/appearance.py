"""The stored parameters from which the illustrator draws a character."""

from dataclasses import dataclass
from typing import Literal

AgeGroup = Literal["baby", "toddler", "child", "teen", "adult", "elder"]

HUMAN_SPECIES = "human"

SKIN_TONES = {
    "porcelain": "#fbdcc6",
    "peach": "#f5c4a0",
    "golden": "#e8b07c",
    "olive": "#d19a68",
    "tan": "#c0824f",
    "brown": "#a5653e",
    "umber": "#865033",
    "deep": "#683d2a",
}
HAIR_COLORS = {
    "black": "#2c1c2a",
    "brown": "#5c3526",
    "chestnut": "#8a5c38",
    "auburn": "#93432a",
    "ginger": "#d9692e",
    "blond": "#eab854",
    "grey": "#b9b4c0",
    "white": "#f4efe9",
}
OUTFIT_COLORS = {
    "yellow": "#ffc62e",
    "orange": "#f08a3c",
    "red": "#e8604c",
    "pink": "#f08cb0",
    "purple": "#9a72cc",
    "blue": "#3f7fc0",
    "teal": "#3f9f9a",
    "green": "#5aa468",
}
COAT_COLORS = {
    "white": "#f7f1ea",
    "cream": "#f2dcb0",
    "golden": "#e2a552",
    "ginger": "#e07a34",
    "brown": "#8a5636",
    "grey": "#9a98ac",
    "black": "#3a3044",
    **{name: OUTFIT_COLORS[name] for name in ("yellow", "red", "pink", "purple", "blue", "green")},
}
HAIR_STYLES = (
    "short",
    "crop",
    "spiky",
    "curls",
    "afro",
    "puffs",
    "locs",
    "braids",
    "pigtails",
    "ponytail",
    "bun",
    "bob",
    "long",
    "bald",
    "hijab",
)
OUTFITS = ("jumper", "t_shirt", "raincoat", "dress", "dungarees", "cardigan", "pyjamas")
# Further values of `outfit`, which the writer gives to invented people.
COSTUMES = (
    "chef",
    "doctor",
    "firefighter",
    "gown",
    "knight",
    "pirate",
    "royal",
    "superhero",
    "wizard",
)
PET_SPECIES = (
    "dog",
    "cat",
    "rabbit",
    "hamster",
    "guinea_pig",
    "mouse",
    "bird",
    "parrot",
    "fish",
    "turtle",
    "lizard",
    "snake",
    "horse",
    "chicken",
)


@dataclass(frozen=True)
class Appearance:
    """Equal values draw the same character on every page of every book.

    `species` is `HUMAN_SPECIES` or a creature's artwork id. A creature uses only `coat_color`,
    where None selects the artwork's own colour. A person uses every other field.
    """

    species: str = HUMAN_SPECIES
    age_group: AgeGroup = "child"
    skin_tone: str = "tan"
    hair_style: str = "short"
    hair_color: str = "brown"
    outfit: str = "jumper"
    outfit_color: str = "yellow"
    has_glasses: bool = False
    has_beard: bool = False
    has_freckles: bool = False
    has_wheelchair: bool = False
    coat_color: str | None = None
