"""The cast of the contact sheets and the illustration benchmark."""

from engines.appearance import Appearance
from engines.writing.interface import CastProfile

MAYA = Appearance(skin_tone="brown", hair_style="puffs", hair_color="black", outfit="raincoat")
FINN = Appearance(
    skin_tone="porcelain", hair_color="ginger", outfit_color="blue", has_freckles=True
)
NOOR = Appearance(
    skin_tone="olive", hair_style="hijab", outfit="dress", outfit_color="red", has_wheelchair=True
)
MUM = Appearance(
    age_group="adult", hair_style="long", hair_color="black", outfit="dress", outfit_color="pink"
)
GRANDPA = Appearance(
    age_group="elder",
    skin_tone="umber",
    hair_style="bald",
    hair_color="white",
    outfit="cardigan",
    outfit_color="teal",
    has_beard=True,
    has_glasses=True,
)
BABY = Appearance(age_group="baby", outfit="pyjamas", outfit_color="green")
DOG = Appearance(species="dog")

FAMILY = {
    profile.id: profile
    for profile in (
        CastProfile("maya", "Maya", "child", "she", MAYA, 5),
        CastProfile("finn", "Finn", "child", "he", FINN, 6),
        CastProfile("noor", "Noor", "child", "she", NOOR, 7),
        CastProfile("mum", "Mum", "parent", "she", MUM),
        CastProfile("grandpa", "Grandpa", "grandparent", "he", GRANDPA),
        CastProfile("baby", "Theo", "sibling", "he", BABY, 0),
        CastProfile("dog", "Biscuit", "pet", "she", DOG),
    )
}
