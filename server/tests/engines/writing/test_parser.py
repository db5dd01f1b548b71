import pytest

from dev.sample_briefs import parse_cast
from engines.writing.event_text import list_event_words, write_sentence
from engines.writing.parsing.language import is_english
from engines.writing.parsing.parser import parse_idea

CAST = parse_cast("Mia:child:she,Papa Joe:parent:he,Rex:pet:he:dog")


def list_labels(text):
    return [subject.name or subject.label for subject in parse_idea(text, CAST).subjects]


def retell(text):
    events = parse_idea(text, CAST).events
    return " ".join(write_sentence(list_event_words(event, (), False)) for event in events)


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("a brave little cloud", ["brave little cloud"]),
        ("otter, kite, noodles", ["otter", "kite", "noodles"]),
        ("sleepy walrus pizza", ["sleepy walrus", "pizza"]),
        ("a pangolin and a snorfle", ["pangolin", "snorfle"]),
        ("a elefant and a jiraf", ["elephant", "giraffe"]),
        ("A PENGWIN ON A SCOOTER", ["penguin", "scooter"]),
        ("The Fox And The Kite", ["fox", "kite"]),
        ("🦄⛄🌈", ["unicorn", "snowman", "rainbow"]),
        ("a dragon 🐉", ["dragon"]),
        ("Tell me a story about a yak please", ["yak"]),
        ("um a a bunny no wait a kitten", ["kitten"]),
        ("Siobhán and a hamster called Ratt", ["Siobhán", "Ratt"]),
        ("Batman at the zoo", ["Batman", "zoo"]),
        ("our parrot is secretly a detective", ["parrot"]),
    ],
)
def test_subjects_are_read_as_the_parent_meant(text, expected_labels):
    assert list_labels(text) == expected_labels


@pytest.mark.parametrize(
    "text", ["Daddy and a fox", "mia and a fox", "me and daddy see a fox", "our dog and a fox"]
)
def test_cast_members_are_found_by_name_or_relation(text):
    assert parse_idea(text, CAST).subjects[0].cast_id is not None


@pytest.mark.parametrize(
    ("text", "expected_story"),
    [
        ("A fox finds a hat. He wears it.", "A fox found a hat. The fox wore it."),
        ("Mia can’t whistle and doesn't know why", "Mia couldn’t whistle and didn’t know why."),
        ("i ride my bike and then i fall off", "Mia rode her bike. Then Mia fell off."),
        ("A wizard helps me find the key", "A wizard helped Mia find the key."),
        ("a goose who paints fences", "A goose painted fences."),
        ("a dog riding a bike", "A dog rode a bike."),
        ("The owl wants to sing but she is shy", "The owl wanted to sing but she was shy."),
        ("A girl says “I can fly!” and jumps", "A girl said “I can fly!” and jumped."),
        ("Mia finds an egg. It hatches.", "Mia found an egg. The egg hatched."),
        ("Mia wins. End with everyone dancing.", "Mia won. At last, everyone danced."),
        ("a shop where the toys talk", "There was a shop where the toys talked."),
        ("A rival swaps the kids' hats", "A rival swapped the kids’ hats."),
        ("why do cats purr?", "Mia wondered why cats purred."),
    ],
)
def test_events_are_retold_in_the_past_tense(text, expected_story):
    assert retell(text) == expected_story


@pytest.mark.parametrize(
    ("text", "expected_goal"),
    [
        ("a hen who wants to see the ocean", "see the ocean"),
        ("a dragon that can't fly", "fly"),
        ("a mole who bakes pies", "bake pies"),
        ("a bear loses his roar", "find his roar"),
        ("Mia wants to see the ocean", None),
    ],
)
def test_goal_is_the_invented_characters_wish(text, expected_goal):
    assert parse_idea(text, CAST).goal == expected_goal


@pytest.mark.parametrize(
    ("text", "expected_lesson"),
    [
        ("Mia starts nursery next week", "first_day"),
        ("we are having another baby in June", "new_baby"),
        ("she's afraid of the dark", "dark"),
        ("our hamster died yesterday", "loss_pet"),
        ("Grandma's cat died", "loss_pet"),
        ("Grandpa passed away", "loss_person"),
        ("she won't eat her peas", "food"),
        ("Mia lied about the vase", "honesty"),
        ("a dragon who is afraid of the dark", None),
        ("two penguins argue over a fish", None),
        ("her best friend is moving away", None),
    ],
)
def test_lesson_is_detected_only_when_it_is_the_childs(text, expected_lesson):
    assert parse_idea(text, CAST).lesson == expected_lesson


@pytest.mark.parametrize(
    "text",
    [
        "a castle. No dragons.",
        "a castle but no dragons or ghosts",
        "a castle, don't include a dragon",
    ],
)
def test_exclusion_is_not_a_subject(text):
    idea = parse_idea(text, CAST)

    assert (list_labels(text), "dragon" in idea.excluded_words) == (["castle"], True)


def test_something_that_a_character_lacks_is_not_an_exclusion():
    assert parse_idea("a shark with no teeth", CAST).excluded_words == frozenset()


@pytest.mark.parametrize(
    "text",
    [
        "Un conejo que tiene miedo de la lluvia",
        "Une baleine qui veut voler",
        "Ein kleiner Bär sucht seine Mama",
        "Mały smok, który nie umie latać",
        "Кошка и луна",
        "小さな雲の冒険",
    ],
)
def test_another_language_is_detected(text):
    assert not is_english(text, [])


@pytest.mark.parametrize(
    "text",
    [
        "yak",
        "teh dinasor adn teh baloon",
        "Juan Carlos de la Cruz and Nguyen Thi Mai",
        "tacos, piñata, abuela",
        "José Luis",
        "小明 finds a dragon",
        "🦄",
    ],
)
def test_short_misspelt_or_foreign_named_english_is_accepted(text):
    assert is_english(text, [])


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("jumping in leaves", "Mia jumped in leaves."),
        ("Let's go on a bear hunt", "Mia went on a bear hunt."),
        ("Mia as a superhero", "Mia was a superhero."),
        ("teach her to listen", "Mia was learning to listen."),
        ("Christmas Eve but Santa has a cold", "Santa had a cold."),
        ("a kind witch, her broom is broken", "A kind witch’s broom was broken."),
        ("there's monkeys", "There were monkeys."),
        ("the cat like jumps on the like moon", "The cat jumped on the moon."),
        ("teh dog n a cat dig unda a tree", "The dog and a cat dug under a tree."),
        ("the tide comes, Mia saves a crab", "The tide came. Mia saved a crab."),
        ("Mia shrinks. Rides a beetle.", "Mia shrank. Mia rode a beetle."),
        ("1. Mia finds a key 2. Mia opens a shed", "Mia found a key. Mia opened a shed."),
    ],
)
def test_informal_idea_becomes_whole_sentences(text, expected_text):
    assert retell(text) == expected_text
