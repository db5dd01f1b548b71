import pytest

from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.svg_loader import ARTWORK_DIRECTORY, load_artwork
from engines.illustration.graphics.svg_renderer import DrawOptions, draw_artwork

RED, BLUE, BLACK = (255, 0, 0), (0, 0, 255), (0, 0, 0)
LEFT_HALF = '<rect width="10" height="20" fill="#ff0000"/>'


@pytest.fixture
def write_svg(tmp_path):
    def write(content, name="drawing.svg"):
        root = '<svg xmlns="http://www.w3.org/2000/svg" data-colors="coat:#ff0000">'
        (tmp_path / name).write_text(f"{root}{content}</svg>")
        return str(tmp_path / name)

    return write


def render_halves(path, color_filter=None, **options):
    """Return the colours in the middle of the left and the right half of a black page."""
    canvas = Canvas(20, 20)
    with canvas.use_color_filter(color_filter):
        draw_artwork(canvas, load_artwork(path), options=DrawOptions(**options))
    image = canvas.export_image()
    return image.getpixel((5, 10)), image.getpixel((15, 10))


def test_every_artwork_file_loads():
    paths = list(ARTWORK_DIRECTORY.rglob("*.svg"))
    assert paths
    assert all(load_artwork(str(path)).root.children for path in paths)


def test_a_token_replaces_its_colour(write_svg):
    assert render_halves(write_svg(LEFT_HALF), colors={"coat": "#0000ff"}) == (BLUE, BLACK)


def test_a_style_attribute_from_a_vector_editor_is_read(write_svg):
    path = write_svg('<rect width="10" height="20" style="fill: #00F; stroke: none"/>')
    assert render_halves(path) == (BLUE, BLACK)


def test_a_reference_to_another_file_receives_the_tokens(write_svg):
    write_svg(f'<g id="part">{LEFT_HALF}</g>', "parts.svg")
    path = write_svg('<use href="parts.svg#part" x="10"/>')
    assert render_halves(path, colors={"coat": "#0000ff"}) == (BLACK, BLUE)


@pytest.mark.parametrize(("flags", "expected_color"), [(["sit"], RED), (["walk"], BLACK)])
def test_a_variant_is_drawn_only_with_its_flag(write_svg, flags, expected_color):
    path = write_svg(f'<g data-if="sit sleep">{LEFT_HALF}</g>')
    assert render_halves(path, flags=flags)[0] == expected_color


def test_a_joint_rotates_around_its_pivot(write_svg):
    path = write_svg(f'<g data-joint="arm" data-pivot="10 10">{LEFT_HALF}</g>')
    assert render_halves(path, joint_angles={"arm": 180}) == (BLACK, RED)


def test_markings_are_clipped_to_their_form(write_svg):
    path = write_svg(f'<g class="clip">{LEFT_HALF}<rect width="20" height="20" fill="#00f"/></g>')
    assert render_halves(path) == (BLUE, BLACK)


def test_an_emissive_shape_skips_the_colour_filter(write_svg):
    path = write_svg(f'<g class="emissive">{LEFT_HALF}</g><rect x="10" width="10" height="20"/>')
    assert render_halves(path, color_filter=lambda _: "#0000ff") == (RED, BLUE)


def test_an_unsupported_element_is_named(write_svg):
    with pytest.raises(ValueError, match="<text>"):
        load_artwork(write_svg("<text>Hello</text>"))
