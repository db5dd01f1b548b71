# A loud rumble turns out to be a very small, very hungry tummy.
themes: brave, noise, mystery, food
title: {hero} and the {friend.label}
title: The {friend.label} and the Great Big Rumble
title: Who Is That Rumbling, {friend}?
setting: {Place}, where something is going rumble, rumble, rumble
place: any = meadow, forest, park
friend: any = bear, rabbit, elephant
about: who wants to know what is making that noise
thing: food = apple, cookie, pancakes
extra: little = local
define: rumble = <Rumble, rumble, RUMBLE|Grumble, rumble, GRUM|Rumble, bumble, BOOM>!
define: refrain = <"Who can it be? Let's go and see!"|"What can it be? Come on with me!">

page: 6
scene: place day wide | hero wave happy | friend wave happy
text: {Place.in}, {hero} met {friend.intro}. {premise} ["{friend.sound}!" said {friend}.]
text: One day, {hero} met {friend.intro} {place.in}. {premise} ["{friend.sound}! Come and play!"]

page: 7
scene: place day medium | hero cheer laughing | friend walk laughing
text: {hero} <hopped|skipped>. {friend} {friend.moved}. Round and round they went! {aside} [Round and round, and down with a bump.]
helper: {helper} went round, too.
item: Then they {item.used}.

page: 6
scene: place day close | hero hold surprised +thing | friend stand surprised
text: They sat down with {thing.a}. But what was that? {rumble} {aside} [It was a very big noise.]
helper: "Not me!" said {helper}.
pet: {pet} hid behind {hero}.

page: 6
scene: place day wide | friend walk curious | hero walk curious
text: {friend} was brave and went first. {refrain} {aside} [They looked behind {place.spot1}. No one there!]
helper: {helper} tiptoed behind.
item: On the way, they {item.used}.

page: 8
scene: place day medium | hero point curious | friend think curious
text: {rumble} They looked behind {place.spot2}. {aside} Just {place.finds}! [And {place.finds} do not rumble.]
helper: {helper} looked twice.
pet: {pet} had a good sniff.

page: 10
scene: place day close | friend think surprised | hero stand laughing
text: "Is it you?" said {hero}. "No," said {friend}. "I go like this. {friend.sound}! {friend.sound}!"

page: 11
scene: place day wide | hero point curious | friend stand curious
text: They looked up, up, up at {place.high}. They looked down, down, down. {refrain}

page: 9
scene: place day close | friend stand worried | hero hug content
text: {rumble} {friend} wobbled. "I feel a bit small." "You can be small and brave," said {hero}. ["Stay with me."]

page: 6
scene: place day medium | hero wave curious | little sit sad | friend stand surprised
text: {hero} took a big breath. "Hello?" Out peeped a tiny {little.kind}, with a rumbly tummy! {aside}
helper: "Aww," said {helper}.
pet: {pet} came close.

page: 6
scene: place sunset close | hero hold happy +thing | little cheer laughing | friend cheer happy
text: "You are hungry!" said {hero}, and shared {thing}. Munch, munch. No more rumble! {aside} ["{friend.sound}!" sang {friend}.]
helper: {helper} had a bite, too.
item: Then they all {item.used}.

page: 12
scene: place sunset wide | hero wave content | friend wave content | little sleep sleepy | all
text: The tiny {little.kind} gave a tiny yawn. {friend} gave a big one. "Time for home," said {hero}. "Night night!"

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Now {hero} was snug in bed. No rumble. No grumble. Just one soft snore. [Good night, {friend}.] Good night, {hero}.
text: Home went {hero}, and into bed. No rumble now. Just hush, hush, hush. [Sleep tight, {friend}.] Sleep tight, {hero}.
