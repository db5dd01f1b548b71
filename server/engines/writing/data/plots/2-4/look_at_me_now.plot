# The hero learns a role from somebody who has it, and adds the part that was left out.
genre: role
themes: job
title: {hero} the {friend.kind}
title: A {friend.kind} Called {hero}
title: Just Like a {friend.kind}
setting: {Place}, on a big, busy day
place: any = town, park, castle
friend: any = superhero, pirate, knight
about: who shows {hero} how it is done
extra: little = local

page: 6
scene: place day wide | hero cheer happy | friend wave happy
text: {premise} Along came {friend.intro}. ["Me too!" said {friend}. "Do what I do!"]

page: 6
scene: place day medium | friend cheer laughing | hero cheer laughing
text: What does a {friend.kind} say? "{friend.sound}!" said {friend}. "{friend.sound}!" said {hero}. [Just like a {friend.kind}!] {aside}
helper: {helper} jumped.
pet: {pet} blinked.

page: 6
scene: place day wide | friend walk happy | hero walk laughing
text: How does a {friend.kind} go? {Friend.move}, {friend.move}, {friend.move}! Off went {hero}. [Just like a {friend.kind}!] {aside}
helper: {helper} came, too.
item: They {item.used}, too.

page: 7
scene: place day close | friend cheer happy | hero cheer laughing
text: What can a {friend.kind} do? {friend} {friend.skilled}. {hero} had a go. Wibble, wobble... YES! [Just like a {friend.kind}!]

page: 9
scene: place day medium | friend sit happy | hero sit laughing | props basket
text: What does a {friend.kind} have for lunch? {Friend.food}! {hero} had some, too. Yum, yum, all gone. [Just like a {friend.kind}!]

page: 6
scene: place day medium | little sit sad | friend think worried | hero stand curious
text: But who was that? A little {little.kind}, lost and sad. "{friend.sound}!" said {friend}. Too loud! [The {little.kind} hid.] {aside}
pet: {pet} stayed close.

page: 10
scene: place day wide | friend cheer worried | little sit sad | hero think curious
text: {friend} {friend.moved} this way. {friend} {friend.moved} that way. But the {little.kind} just cried more. "Oh, help," said {friend}. ["What now?"]

page: 6
scene: place sunset close | hero hug content | little hug happy | friend stand happy | all
text: {hero} got down low. "I am a {friend.kind}. I will take you home." And {hero.they} did. {aside}
helper: {helper} cheered.
item: Then they {item.used}.

page: 8
scene: place sunset medium | friend hug happy | hero cheer laughing | little wave happy
text: "Show me how you did that," said {friend}. So {friend} got down low. {friend} was soft and kind. Just like {hero}!

page: 11
scene: place sunset wide | hero cheer laughing +trophy | friend cheer laughing | little cheer laughing | all
text: All the {place.locals} came out to clap. "Who is the best {friend.kind}?" they sang. "{hero} is! {hero} is!" [Take a bow!]

page: 12
scene: place night medium | friend wave sleepy | hero wave sleepy
text: How does a {friend.kind} yawn? Very, very wide. "Time I went back to my {friend.home}," said {friend}. ["Night-night, {hero}."]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: And how does a {friend.kind} sleep? All snug, with both eyes shut. Just like {hero}. [Shh!] Good night.
