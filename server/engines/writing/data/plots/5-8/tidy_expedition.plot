# The hero leads a dig through the layers of the mess, to find what is at the bottom.
lessons: tidy
title: {hero} and the Lost Floor
title: The Great Bedroom Expedition
title: {hero} Digs Deep
setting: {Place}, somewhere under all that
place: any = bedroom
extra: prof = badger, Professor Trowel, she
extra: ted = teddy, Wilfred, he

page: 8
scene: place day wide | hero sit happy | props blocks ball book
text: It was not a mess {place.in}, according to {hero}. It was just that everything was out. {premise} There was said to be a floor under there somewhere, but nobody had seen it since <Easter|the summer>. [Some people thought that it was only a legend.]

page: 9
scene: place day medium | hero think worried | props blocks drum box
text: {hero} did try. {Hero.they} picked up one sock, looked at everything else, and had to lie down. The trouble with "tidy up" is that it doesn't tell you where to start. {aside} [It is like being asked to drink a swimming pool.]
helper: {helper} called encouragement from the doorway.

page: 8
scene: place day close | hero stand worried | props box blanket
text: Then, one morning, {hero} couldn't find {ted}, the bear who had been with {hero.them} from the very beginning. {Hero.they} called and called, but the heap only shifted slightly and swallowed a slipper. {aside} [This was serious.]
pet: {pet} had a narrow escape as well.
helper: {helper} had last seen him on a Thursday.

page: 8
scene: place day medium | prof wave happy +torch | hero stand surprised | props blocks
text: Up popped a badger in a helmet. "{prof}, explorer," she said. "What a magnificent ruin! I shall put a rope round it and sell tickets, and nobody must ever touch it again." [It was exactly what {hero} had always wanted to hear.] {aside}
item: She thought that the ancient people here had once {item.used}.

page: 11
scene: place day wide | prof point happy | hero stand laughing | props cup apple
text: "Observe the layers," she said. "On top, we have the Age of Pyjamas. Below that come the Felt Pen People, who never discovered the lid. And this is a very early banana." [{hero} said that it had been quite a late banana, at the time.]

page: 8
scene: place day close | hero think worried | prof stand content
text: "But what about {ted}?" asked {hero}. "Oh, he'll be at the very bottom," said the Professor. "He should keep beautifully for a thousand years." {hero} thought of {ted} down there in the dark, waiting. [A thousand years is a lot of bedtimes.] {aside}
pet: {pet} looked worried too.

page: 13
scene: place day medium | hero cheer worried | props blocks ball
text: {hero} dived in and began flinging things over {hero.their} shoulder. After ten minutes, {hero.they} had made a deep hole and a large hill, and then the hill fell into the hole. "That's what happened to the Romans," said {prof}. ["You need a system."]

page: 8
scene: place day wide | hero point happy +basket | prof stand surprised | props box
text: "No tickets," said {hero}. "We're going to dig, and we'll do one sort of thing at a time. Clothes first!" That wasn't nearly so frightening as everything at once. [Soon the basket was full, and the heap was down to their knees.] {aside}
helper: {helper} carried things back to base camp.

page: 10
scene: place day medium | hero hold happy +book | prof hold happy +blocks
text: Next came books, and then things with wheels, and then things that hurt when you tread on them. They raced against a song, and beat it by half a chorus. {aside} [The Professor labelled everything, including {hero}.]
item: At half-time they {item.used}, and put it all away afterwards.

page: 12
scene: place day close | hero hold surprised +gem | prof stand happy
text: And what treasures they found! There was the last piece of the jigsaw, and the other walkie-talkie, and a birthday present that {hero} had forgotten all about. "It's like shopping," said {hero}, "except that I already like everything." [Even the slipper was returned unharmed.]

page: 8
scene: place sunset medium | hero hug laughing | ted cheer laughing | prof stand surprised
text: At last, under one final jumper, there was a small, furry ear. "{ted}!" cried {hero}. He was a little flat, but he had been very brave. And he was lying on something smooth and wide. {aside} ["The floor!" gasped the Professor. "It's real!"]
helper: {helper} came to see the wonder.

page: 14
scene: place sunset wide | hero cheer laughing | ted sit happy | all
text: It went all the way from one wall to the other. {hero} rolled across it, and rolled back, and nothing crunched. It turned out that a floor is the biggest toy of all, because you can do absolutely anything on it. {aside}
item: There was even room to {item.use}.

page: 8
scene: place sunset close | prof wave happy | hero hug content | ted sit happy
text: "You've ruined my ruin," said {prof}, "but it's the discovery of the century." She promised to come back for a five-minute dig every evening, before the layers could get started. {aside} [Then she went off to investigate the back of the sofa.]
item: To celebrate, {hero} {item.used}.

page: 15
scene: place night medium | hero hold content +box | ted sit happy
text: There was a box left over, full of things that {hero} had grown out of. {Hero.they} kept one for old times' sake, and sent the others off to be discovered by somebody smaller. The banana went to a museum. [At least, that is what everybody called the bin.]

page: 16
scene: place night wide | hero stand sleepy | ted sit sleepy
text: That evening, the room seemed to be breathing more easily. The books leaned together on their shelf, and the socks had been reunited with their husbands and wives. Everything knew where it was. [{hero} left one brick out, so that it would still feel like home.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: If any explorers had come by that night, they would have found some very interesting layers. First there was a blanket, and then a sheet, and then one rescued bear. And right at the bottom, warm and perfectly preserved, was {hero}, who was not to be disturbed until morning.
