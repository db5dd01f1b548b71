import hashlib
import io
import os
import pickle
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from pathlib import Path

import pytest
from PIL import Image

import engines
from engines.appearance import Appearance
from engines.illustration.illustrator import VectorIllustrator
from engines.illustration.interface import IllustrationPrompt
from engines.scene import Scene, SceneCharacter

CAST = (SceneCharacter(Appearance(), "wave"), SceneCharacter(Appearance("fox"), "sit"))
PROMPT = IllustrationPrompt(Scene("forest", "day", "medium", CAST, ("basket",), "rain"), "seed")
PRINT_COVER_HASH = """
import hashlib, pickle, sys
from engines.illustration.illustrator import VectorIllustrator
print(hashlib.sha256(VectorIllustrator().draw_cover(pickle.load(sys.stdin.buffer)).full).hexdigest())
"""

illustrator = VectorIllustrator()


def get_format_and_size(data):
    image = Image.open(io.BytesIO(data))
    return image.format, image.size


@pytest.fixture(scope="module")
def page():
    return illustrator.draw_page(PROMPT)


@pytest.fixture(scope="module")
def cover():
    return illustrator.draw_cover(PROMPT)


def test_a_page_is_drawn_in_both_orientations(page):
    assert get_format_and_size(page.portrait) == ("WEBP", (1080, 2337))
    assert get_format_and_size(page.landscape) == ("WEBP", (2337, 1080))


def test_a_page_fits_the_size_budget(page):
    assert max(len(page.portrait), len(page.landscape)) <= 170_000


def test_a_page_over_the_size_budget_is_encoded_at_a_lower_quality():
    page = illustrator.draw_page(
        IllustrationPrompt(Scene("fair", "day", "wide", CAST * 3, weather="rain"), "seed")
    )
    assert max(len(page.portrait), len(page.landscape)) <= 170_000


def test_a_cover_and_its_thumbnail_are_three_by_four(cover):
    assert get_format_and_size(cover.full) == ("WEBP", (1080, 1440))
    assert get_format_and_size(cover.thumbnail) == ("WEBP", (540, 720))


def test_each_seed_gives_its_own_cover(cover):
    assert illustrator.draw_cover(replace(PROMPT, seed="other seed")).full != cover.full


def test_another_process_draws_the_same_bytes(cover):
    result = subprocess.run(
        [sys.executable, "-c", PRINT_COVER_HASH],
        input=pickle.dumps(PROMPT),
        cwd=Path(engines.__file__).parent.parent,
        env=os.environ | {"PYTHONHASHSEED": "1"},
        capture_output=True,
        check=True,
    )
    assert result.stdout.decode().strip() == hashlib.sha256(cover.full).hexdigest()


def test_concurrent_threads_draw_the_same_bytes(cover):
    with ThreadPoolExecutor(3) as executor:
        assert set(executor.map(illustrator.draw_cover, [PROMPT] * 3)) == {cover}


def test_a_scene_with_no_drawable_character_shows_its_location():
    scene = Scene("park", "day", "close", (SceneCharacter(Appearance("axolotl")),))
    expected = illustrator.draw_cover(IllustrationPrompt(replace(scene, characters=()), "seed"))
    assert illustrator.draw_cover(IllustrationPrompt(scene, "seed")) == expected


def test_a_blue_creature_has_a_warm_portrait_background():
    portrait = Image.open(io.BytesIO(illustrator.draw_portrait(Appearance("dolphin"), 64)))
    red, _, blue = portrait.getpixel((62, 62))
    assert red > blue


@pytest.mark.parametrize("species", ["human", "cat", "axolotl"])
def test_a_portrait_has_the_requested_size(species):
    portrait = illustrator.draw_portrait(Appearance(species), 150)
    assert get_format_and_size(portrait) == ("WEBP", (150, 150))
