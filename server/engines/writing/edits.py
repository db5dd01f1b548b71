"""The application of a parent's outline edits to a casting."""

from collections.abc import Sequence
from dataclasses import replace

from engines.writing.bands import AgeBand
from engines.writing.casting import Casting
from engines.writing.characters import Character, build_cast_character
from engines.writing.descriptions import read_character, write_notes
from engines.writing.interface import OutlineCharacter, StoryBrief
from engines.writing.outlines import list_outline_characters, write_about
from engines.writing.plots import Plot


def edit_character(
    brief: StoryBrief, outlined: OutlineCharacter, original: Character | None, index: int
) -> Character:
    name = " ".join(outlined.name.split())
    for member in brief.cast:
        if member.id == outlined.cast_id:
            return build_cast_character(replace(member, name=name or member.name))
    character = read_character(brief, outlined, original.key if original else f"added {index}")
    if original is None or original.noun != character.noun:
        return character
    # The outline describes a plain noun with a stock trait, which the text leaves out.
    is_stock_trait = character.modifiers == (original.entry.trait,) or not character.modifiers
    modifiers = original.modifiers if is_stock_trait else character.modifiers
    return replace(character, role=original.role, modifiers=modifiers)


def edit_characters(
    brief: StoryBrief,
    outlined_characters: Sequence[OutlineCharacter],
    plot: Plot,
    casting: Casting,
    band: AgeBand,
) -> Casting:
    """Return `casting` with the outline's characters. A removed friend leaves `friend` None."""
    proposals = list_outline_characters(plot, casting)
    originals = {p.key: (p, c) for p, c in zip(proposals, casting.characters, strict=True)}
    about = write_about(plot, casting)[1:]
    characters = {casting.hero.key: casting.hero}
    for index, outlined in enumerate(outlined_characters):
        proposal, original = originals.get(outlined.cast_id or outlined.key, (None, None))
        character = edit_character(brief, outlined, original, index)
        description = outlined.description.strip()
        if proposal is None or description != proposal.description:
            if about and description.endswith(about):
                description = description[: -len(about) - 1]
            notes = write_notes(character, description, band.max_note_word_count)
            character = replace(character, notes=notes)
        elif original:
            character = replace(character, modifiers=original.modifiers)
        if character.name.startswith(f"{casting.hero.name}’s "):
            hero_name = characters[casting.hero.key].name
            character = replace(
                character, name=character.name.replace(casting.hero.name, hero_name, 1)
            )
        if character.name:
            characters[character.key] = character
    return replace(
        casting,
        characters=tuple(characters.values()),
        friend=characters.get(casting.friend.key) if casting.friend else None,
        lost=characters.get(casting.lost.key) if casting.lost else None,
    )
