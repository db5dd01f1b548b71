# A friend has lost a favourite thing, and the hero thinks of going back the way they came.
themes: lost
title: {hero} and the {friend.label}
title: Looking for the {friend.label}'s {thing.name}
title: The {friend.label} and the Lost {thing.name}
setting: {Place}, where something has gone missing
place: any = garden, park, beach
friend: any = rabbit, duck, elephant
about: who has lost a very special thing
thing: small = blanket, ball, hat
extra: little = local
define: no = <"No, no, no! On we go!"|"Not here, not there! Oh where, oh where?">

page: 6
scene: place day wide | hero wave curious | friend stand sad
text: {Place.in}, {hero} met {friend.intro}. {premise} ["{friend.sound}," said {friend}, in a small, sad voice.]

page: 6
scene: place day close | friend stand sad | hero hug content
text: "I can't find my {thing.name}!" said {friend}. "We will look," said {hero}. ["Stay by me."] {aside}
helper: {helper} came to look, too.
pet: {pet} led the way.

page: 6
scene: place day medium | hero point curious | friend think curious
text: They looked behind {place.spot1}. Just a {place.find}! {no} {aside}
helper: {helper} looked twice.
item: They stopped to {item.use}.

page: 7
scene: place day wide | hero point laughing | friend stand surprised
text: They looked behind {place.spot2}. Just a smelly old sock! Pooh! {no}

page: 9
scene: place day medium | hero point curious | friend stand worried
text: They looked up at {place.high}. They looked down at their toes. {aside} {no}
pet: {pet} looked, too.

page: 10
scene: place day close | hero hold happy +flower | friend stand sad
text: "Will this flower do?" asked {hero}. "It is nice," said {friend}. "But it is not my {thing.name}." [Sniff, sniff.]

page: 8
scene: place day close | friend sit sad | hero think curious
text: {friend} began to cry. Drip, drop, drip. {hero} gave {friend.them} a hug. {aside} [Then {hero} had a good, long think.]
helper: {helper} found a hanky.

page: 6
scene: place sunset wide | hero walk happy | friend walk curious
text: "Where did you play last?" asked {hero}. "Let's go back!" Back, back, back they went. {aside} [Tiptoe, tiptoe, shh.]
helper: {helper} came along.
item: On the way, they {item.used}.

page: 6
scene: place sunset medium | friend cheer laughing | hero cheer laughing | little sit happy | props thing
text: And there, by {place.spot3}: {thing}! A little {little.kind} had kept {thing.them} safe. {aside} ["{friend.sound}! Thank you!"]
pet: {pet} did a dance.

page: 11
scene: place sunset close | friend hold happy +thing | hero stand happy | little cheer happy
text: {friend} hugged {thing}. {friend} hugged the {little.kind}. And {hero} got the biggest hug of all. [Squeeze, squeeze, squeeze!]

page: 12
scene: place sunset wide | hero wave content | friend wave content +thing | all
text: "Hold on tight this time," said {hero}. "I will," said {friend}. {aside} [And {friend} did, all the way home.]
helper: {helper} waved bye-bye.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Now, where is {hero}? Not here. Not there. Look under the covers. Found you! [Safe and snug.] Good night, {hero}.
