"""Story briefs for previews, measures, benchmarks and tests."""

from typing import cast

from engines.appearance import HUMAN_SPECIES, Appearance
from engines.writing.bands import get_age_band
from engines.writing.interface import CastProfile, Pronouns, Role, StoryBrief


def parse_member(index: int, text: str) -> CastProfile:
    name, role, pronouns, species = [*text.split(":"), HUMAN_SPECIES][:4]
    is_adult = role in {"parent", "grandparent", "other"}
    appearance = Appearance(species=species, age_group="adult" if is_adult else "child")
    return CastProfile(
        f"cast-{index}", name, cast(Role, role), cast(Pronouns, pronouns), appearance
    )


def parse_cast(text: str) -> tuple[CastProfile, ...]:
    """Parse "Mia:child:she,Rex:pet:he:dog", whose first member is the hero."""
    return tuple(parse_member(index, member) for index, member in enumerate(text.split(",")))


SOLO_CAST = parse_cast("Mia:child:she")
FAMILY_CAST = parse_cast(
    "Sam:child:they,Mum:parent:she,Leo:sibling:he,Gran:grandparent:she,Rex:pet:he:dog"
)


def build_brief(
    idea_text: str, age: int, members: tuple[CastProfile, ...] = SOLO_CAST, seed: str = "0"
) -> StoryBrief:
    """Return a brief for a book of the default length for `age`."""
    return StoryBrief(
        f"request-{seed}", idea_text, members, age, get_age_band(age).default_page_count
    )
