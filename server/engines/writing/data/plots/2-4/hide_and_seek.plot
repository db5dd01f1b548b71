# The friend hides badly, then too well, and the hero thinks of calling.
themes: silly, friendship, lost, big, shy
title: Where Is the {friend.label}?
title: {hero} and the {friend.label} Play Hide-and-Seek
title: I Can See You, {friend}!
setting: {Place}, with lots of places to hide
place: any = garden, forest, park
friend: any = elephant, giraffe, hippo
about: who is not very good at hiding
thing: any = ball, box, cake
extra: little = local
define: count = <One, two, three! Where can you be|Ready or not! Have you found a spot>?

page: 6
scene: place day wide | hero wave happy | friend wave happy
text: {Place.in}, {hero} met {friend.intro}. {premise} "Let's play hide-and-seek!"

page: 6
scene: place day medium | hero point laughing | friend stand surprised
text: "{count}" What was that, behind {place.spot1}? A {friend.part}! ["Found you!"] {aside}
helper: {helper} helped to count.
pet: {pet} did not peep.

page: 7
scene: place day close | hero point laughing | friend stand laughing | props thing
text: {friend} hid behind {thing.a}. But {thing} began to giggle. Hee, hee, hee! "Found you!" said {hero}. [Silly {friend}!]

page: 6
scene: place day wide | friend stand content | hero think laughing
text: Next, {friend} just shut both eyes. "You can't see me!" "Oh yes I can!" [Can you?] {aside}
item: So they {item.used}.
helper: "So can we!" said {helper}.

page: 9
scene: place day medium | friend stand happy +hat | hero stand laughing
text: {friend} put on a hat. "I am not {friend}. I am a lamp." But lamps do not say, "{friend.sound}!" ["Found you!"]

page: 6
scene: place day wide | hero think worried
text: {friend} had one more go. "{count}" No {friend}! [Not here. Not there.] {aside}
helper: {helper} looked high and low.
pet: {pet} looked too.

page: 8
scene: place day medium | hero point curious | little stand surprised
text: Was that {friend}, by {place.spot2}? No! That was a little {little.kind}. ["Oops! Sorry!" said {hero}.] {aside}
helper: {helper} looked again.

page: 10
scene: place day close | friend stand worried
text: {friend} had found a very good spot. It was very still. It was very quiet. It was a bit too good.

page: 11
scene: place sunset wide | hero think curious
text: {hero} looked up at {place.high}. {hero} looked down at {place.ground}. Then {hero} had a think. [Think, think, think.]

page: 6
scene: place sunset medium | hero cheer happy | friend cheer laughing
text: So {hero} sang out, "{friend.sound}?" And a small voice sang back, "{friend.sound}!" Found you! [What a hug!] {aside}
item: Then they {item.used}.

page: 12
scene: place sunset close | hero hug content | friend hug content | all | props thing
text: "I like to hide," said {friend}. "But I like to be found best." "I will always find you," said {hero}.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Now who is hiding in this bed? Two feet. One nose. One sleepy head. [Found you!] Good night, {hero}.
