from dataclasses import replace

import pytest

from dev.plot_validation import find_plot_problems, find_template_problems
from dev.sample_briefs import FAMILY_CAST, build_brief
from engines.appearance import HUMAN_SPECIES, PET_SPECIES
from engines.illustration.creatures.species import list_species
from engines.illustration.props.drawing import list_props
from engines.illustration.scenery.drawing import list_locations
from engines.illustration.vehicles.drawing import list_vehicles
from engines.moderation.moderator import RuleModerator
from engines.writing.bands import AGE_BANDS
from engines.writing.caster import Caster
from engines.writing.casting import build_default_subject
from engines.writing.catalogue import read_catalogue
from engines.writing.data_files import DataFileError, split_list
from engines.writing.fields import build_fields
from engines.writing.lexicon import (
    ACTIVITIES,
    BRANDS,
    CHARACTERS,
    NAME_POOLS,
    PLACE_NAME_BY_CUE,
    PLACES,
    THINGS,
)
from engines.writing.parsing.idea import ParsedIdea
from engines.writing.parsing.lessons import LESSONS
from engines.writing.plots import list_plot_paths, read_plot
from engines.writing.selection import list_general_plots
from engines.writing.templates import resolve_variants

PLOT_PATHS = [path for band in AGE_BANDS for path in list_plot_paths(band)]
CATALOGUES = [read_catalogue(band) for band in AGE_BANDS]
SCENE_SPECS = [
    page.scene
    for catalogue in CATALOGUES
    for page in (
        *(page for plot in catalogue.plots.values() for page in plot.pages),
        *(frame.page for frame in catalogue.frames),
    )
]
FRAME_PLACEHOLDERS = (
    *("aside", "item.use", "item.used", "event", "witness", "witness.their", "trail", "echo"),
    *("actor", "action", "action.did", "action.doing", "occasion", "occasion.label"),
)
each_catalogue = pytest.mark.parametrize("catalogue", CATALOGUES, ids=lambda c: c.band.id)


@pytest.mark.parametrize("path", PLOT_PATHS, ids=lambda path: f"{path.parent.name}/{path.stem}")
def test_plot_file_is_valid(path):
    assert find_plot_problems(path) == []


@each_catalogue
def test_band_has_enough_general_plots_for_ten_different_books(catalogue):
    assert len(list_general_plots(catalogue)) >= 10


@each_catalogue
def test_band_has_a_plot_for_a_hero_alone_in_any_place(catalogue):
    assert any(
        "friend" not in plot.slots and "any" in plot.slots["place"].kinds
        for plot in list_general_plots(catalogue)
    )


@each_catalogue
def test_frames_use_only_known_placeholders(catalogue):
    casting = Caster(build_brief("", 4, FAMILY_CAST), ParsedIdea()).cast_plot(catalogue.retelling)
    casting = replace(casting, friend=casting.hero, thing=build_default_subject("thing", "kite"))
    names = {*build_fields(casting, {}), *FRAME_PLACEHOLDERS}
    names |= {f"{kind}{field}" for kind in ("helper", "pet") for field in ("", ".was", ".moved")}
    templates = [
        template
        for frame in catalogue.frames
        for templates in (frame.page.texts, *frame.page.asides.values())
        for template in templates
    ]

    assert [p for template in templates for p in find_template_problems(template, names)] == []


def test_species_ids_have_artwork():
    species = {entry.artwork for entry in CHARACTERS.values()} - {"", HUMAN_SPECIES}

    assert species <= set(list_species())


def test_prop_ids_have_artwork():
    props = {entry.prop for entry in (*THINGS.values(), *ACTIVITIES.values())}
    props |= {prop for spec in SCENE_SPECS for prop in spec.props}
    props |= {figure.held_prop for spec in SCENE_SPECS for figure in spec.figures}

    assert props - {"", None, "thing", "activity"} <= {*list_props(), *list_vehicles()}


def test_location_ids_have_artwork():
    locations = {entry.location for entry in (*PLACES.values(), *SCENE_SPECS)}

    assert locations - {"place"} <= set(list_locations())


def test_vehicle_ids_have_artwork():
    vehicles = {entry.vehicle for entry in (*THINGS.values(), *SCENE_SPECS)}

    assert vehicles - {"", None, "thing"} <= set(list_vehicles())


def test_every_habitat_is_a_place():
    places = {entry.place for entry in (*CHARACTERS.values(), *ACTIVITIES.values())}

    assert places | set(PLACE_NAME_BY_CUE.values()) <= PLACES.keys()


def test_every_creature_that_the_data_names_is_a_character():
    nouns = {entry.local for entry in PLACES.values()} | {brand.kind for brand in BRANDS.values()}
    nouns |= {species.replace("_", " ") for species in PET_SPECIES}
    for label, pool in NAME_POOLS.items():
        nouns |= set(pool) if label.startswith(("local", "resident", "companion")) else set()

    assert nouns <= CHARACTERS.keys()


def test_every_place_has_three_spots():
    assert {len(split_list(entry.spots)) for entry in PLACES.values()} == {3}


def test_every_person_has_an_age_group():
    looks = {entry.look for entry in CHARACTERS.values() if entry.artwork == HUMAN_SPECIES}

    assert {look.split()[0] for look in looks} <= {"baby", "child", "adult", "elder"}


def test_lessons_refer_to_known_lessons():
    ids = {name for lesson in LESSONS.values() for name in lesson.related_ids + lesson.similar_ids}

    assert ids <= LESSONS.keys()


def write_altered_plot(tmp_path, original, replacement):
    source = next(path for path in PLOT_PATHS if path.stem == "big_rumble")
    path = tmp_path / source.parent.name / source.name
    path.parent.mkdir()
    path.write_text(source.read_text().replace(original, replacement, 1))
    return path


@pytest.mark.parametrize(
    ("original", "replacement", "expected_problem"),
    [
        ("{friend.moved}", "{friend.walked}", "unknown placeholder {friend.walked}"),
        ("page: 7", "page: 8", "expected 6 pages numbered 6"),
        ("{hero} took", "{hero.they} was", "use .they_were"),
        ("= bear,", "= snorfle,", "no friend named 'snorfle'"),
        ("hero wave happy", "hero dance happy", "unknown pose or expression"),
        ("[Round and", "[[Round and", "unbalanced or nested brackets"),
    ],
)
def test_validation_names_an_authors_mistake(tmp_path, original, replacement, expected_problem):
    problems = find_plot_problems(write_altered_plot(tmp_path, original, replacement))

    assert expected_problem in problems[0]


def test_a_malformed_line_is_reported_with_its_file(tmp_path):
    with pytest.raises(DataFileError, match=r"big_rumble\.plot"):
        read_plot(write_altered_plot(tmp_path, "themes:", "themes"))


@each_catalogue
def test_no_frame_wording_is_flagged(catalogue):
    is_flagged = RuleModerator().is_flagged
    texts = {
        resolve_variants(text, variant_number)
        for frame in catalogue.frames
        for text in frame.page.texts
        for variant_number in range(4)
    }

    assert [text for text in texts if is_flagged(text)] == []
