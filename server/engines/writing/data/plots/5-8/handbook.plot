# A handbook's advice gets sillier until the hero shuts it and asks what the friend can already do.
themes: wish, flying, invention, brave, job, small
title: The {friend.label} Who Went by the Book
title: {hero}, the {friend.label} and the Ninety-Nine Steps
title: Step One, {friend}!
setting: {Place}, with one very bossy book
place: any = meadow, beach, park
friend: any = penguin, pig, robot
about: who has a big plan and an even bigger handbook
goal: any = reach the stars, win a medal, lead the parade

page: 8
scene: place day wide | hero wave curious | friend stand happy | props book
text: {Place.in}, {hero} found an enormous book, and behind the book was {friend.intro}. {premise} Today, {friend} was determined to {goal}, and to do it perfectly. [There was just one little problem: {friend} didn't feel ready.] [{Friend.they} had been not feeling ready for about a year and a half.]

page: 8
scene: place day close | hero hold curious +book | friend stand happy
text: The book was called How to Do Anything in Ninety-Nine Easy Steps, by Professor Knowall. "It can't go wrong," said {friend}. "Will you read it out?" {hero} heaved it open. [A moth flew out, looking exhausted.] [It had been trying to get to the end of chapter one since Easter.] {aside}
helper: {helper} promised to count the steps.
pet: {pet} took one look and lost interest.

page: 8
scene: place day medium | friend stand worried +hat | hero hold laughing +book
text: "Step one," read {hero}. "Wear a serious hat." The only hat they could find was a <bucket|flowerpot|saucepan>, and it came right down over {friend}'s eyes. "How do I look?" "Serious," said {hero}. "I'm over here, by the way." [Clonk, went {friend}, into {place.spot1}.]

page: 9
scene: place day wide | friend walk worried | hero point laughing
text: "Step twelve. Always begin at the end and work backwards." So {friend} took a bow, thanked everybody for coming, and {friend.moved} backwards through a crowd of {place.locals}. "Am I nearly at the start?" {friend.they} called. {aside}
helper: {helper} went ahead, calling, "Mind your backs!"

page: 11
scene: place day close | friend think worried | hero hold curious +book
text: "Step twenty. Whatever you do, don't think about <pineapples|sausages|jellyfish>." "I wasn't," said {friend}. There was a short silence. "Oh no. Now I can't think about anything else!" {hero} turned the page. "Step twenty-one," {hero.they} read. "I told you not to."

page: 8
scene: place day medium | friend stand worried +hat | hero hold curious +book | props scarf
text: By step forty, {friend} was wearing three scarves, balancing a spoon and humming. "Step forty-one," read {hero}. "Relax." "I AM RELAXED!" squeaked {friend}, and the spoon fell off. [That meant going back to step six.]
item: For step forty-two, they {item.used}. That was the only good one.

page: 13
scene: place day wide | hero hold surprised +book | friend think curious
text: Step fifty-five said to go left. Step fifty-six said, "No, your other left." Step fifty-seven was a recipe for soup, which seemed to have got in by mistake, but they made it anyway, just to be on the safe side. {aside}
helper: {helper} said it needed salt.

page: 8
scene: place day wide | friend sit sad +hat | hero stand worried | props book
text: At last, {friend} tried to {goal} while remembering every step at once. Wobble, wobble, tangle, FLUMP! "It's no use," said a voice from under the hat. "The book is perfect, so it must be me that's wrong." [{hero} had a feeling that this was exactly the wrong way round.] {aside}
pet: {pet} came over to check for dents.
helper: {helper} untangled the scarves.

page: 10
scene: place day close | hero hold surprised +book
text: {hero} turned to the very last page, where there was some tiny writing. "About the author," it said. "Professor Knowall has never actually done anything, as he has been too busy writing this book. He lives indoors." [{hero} read it twice, to make sure.]

page: 8
scene: place day medium | hero point happy | friend think curious | props book
text: {hero} shut the book with a BANG. "The Professor has never even met you," {hero.they} said. "What can you do already?" "Well, I can {friend.skill}," said {friend}. "But that's easy." "Not for anybody else," said {hero}. "Take off the hat, and start with that."

page: 14
scene: place day close | friend stand worried | hero hug content
text: "What if it goes wrong?" asked {friend}. "Then we'll know one way not to do it," said {hero}. "And what if it goes wrong twice?" "Then we'll know more than the Professor." {friend} thought about that, and began to feel a tiny bit taller.

page: 12
scene: place sunset wide | friend walk happy | hero cheer happy
text: The first try was wobbly. The second try was wobbly in a new and interesting way. But on the third try, {friend} forgot all about being perfect, and something began to feel right. ["Keep going!" yelled {hero}.] {aside}
item: Between tries they {item.used}, for energy.

page: 8
scene: place sunset wide rainbow | friend cheer laughing | hero cheer laughing | all
text: So {friend} {friend.skilled}, and that felt so good that {friend.they} kept going. And then, in a way that wasn't in any book, {friend} really and truly {goal.did}. "{friend.sound}!" [You could hear the cheering all over {place}.] {aside}
item: To celebrate, they {item.used}.
helper: {helper} cheered the longest.

page: 15
scene: place sunset medium | friend stand happy | hero sit happy | props book
text: "It seems a shame to waste the book," said {friend}. But it turned out to be very useful after all. It was exactly the right height for sitting on, while you talked about how brilliant you had been, and went over the best parts again.

page: 16
scene: place sunset close | hero hold content +letter | friend stand content
text: Before they went home, they wrote a handbook of their own. It was quite a lot shorter than the Professor's. "Step one," it said. "Have a go. Step two: bring a friend." {friend} wanted to add something about hats, but there wasn't room.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: There is no handbook for falling asleep, but if there were, it might go like this. Step one, wriggle until the bed fits. Step two, think of the best bit of the day. Step three... But {hero} never found out about step three, and nobody ever has.
