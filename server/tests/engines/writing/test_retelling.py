import pytest

each_age = pytest.mark.parametrize("age", [3, 7, 11])
OWN_PLOT = (
    "Mia finds a tiny door behind the fridge. A mouse invites her to a party but she is too big. "
    "She eats a magic blueberry and dances all night."
)


@each_age
def test_parents_events_are_told_in_order(write_text, age):
    text = write_text(OWN_PLOT, age)
    events = ["found a tiny door", "invited her", "was too big", "ate a magic", "danced all night"]

    assert sorted(events, key=text.index) == events


def test_pronoun_goes_to_the_child_before_a_creature_of_unknown_gender(write_text):
    assert "Mia ate a magic blueberry" in write_text(OWN_PLOT, 7)


def test_pronoun_that_two_characters_share_is_kept(write_text):
    text = write_text("Mia meets a witch. She casts a spell. A frog appears.", 7)

    assert "She cast a spell." in text


def test_object_implies_the_place(write_book):
    assert write_book(OWN_PLOT, 7).pages[1].scene.location == "kitchen"


def test_scene_follows_the_events_to_a_new_place_and_time(write_book):
    story = write_book("Mia plays in the park. She finds a rocket. At night she lands on Mars.", 7)
    scene = next(page.scene for page in story.pages if "landed on Mars" in page.text)

    assert (scene.location, scene.time_of_day) == ("space", "night")


@pytest.mark.parametrize("age", [7, 11])
def test_child_proposes_the_answer_to_the_problem(write_text, age):
    assert "What if I ate a magic blueberry?" in write_text(OWN_PLOT, age)


def test_connecting_pages_are_about_the_parents_own_subjects(write_book):
    pages = write_book(OWN_PLOT, 7).pages[1:-1]
    words = ("door", "mouse", "party", "too big", "blueberry", "danced")

    assert [page.text for page in pages if not any(word in page.text for word in words)] == []


def test_plot_too_long_for_the_book_keeps_its_first_and_last_events(write_text):
    middle = "The old mole carries a heavy sack of turnips up the long and winding hill. " * 11
    text = write_text(f"Mia plants a seed. {middle} Mia picks a flower.", 3, page_count=6)

    assert text.index("planted a seed") < text.index("picked a flower")


@each_age
def test_no_page_is_worded_like_another(write_book, age):
    idea_text = "A yak sneezes. A hen gasps. A bell rings. A pig wobbles. A fox bows. A bat nods."
    endings = [page.text[-40:] for page in write_book(idea_text, age).pages]

    assert len(set(endings)) == len(endings)
