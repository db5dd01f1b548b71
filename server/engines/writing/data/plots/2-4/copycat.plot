# The friend copies everything and will not stop, so the hero chooses what to be copied.
themes: silly, dance, sleepy, friendship, music
title: The {friend.label} Did It Too
title: {hero} and the Copycat {friend.kind}
title: Me Too, Said {friend}
setting: {Place}, where everything happens twice
place: any = jungle, garden, beach
friend: any = monkey, parrot, robot
about: who wants to be just like {hero}
thing: any = drum, ball, trampoline
define: too = <And {friend} did it too|And so did {friend}>!

page: 6
scene: place day wide | hero wave happy | friend wave happy
text: {Place.in} was {friend.intro}. {premise} {hero} waved. [{friend} waved back.]

page: 6
scene: place day medium | hero cheer laughing | friend cheer laughing
text: {hero} went wiggle, wiggle, wiggle. {too} [{hero} went jiggle, jiggle, jiggle.] {aside}
helper: {helper} wiggled as well.
pet: {pet} just stared.

page: 7
scene: place day close | hero stand laughing | friend stand laughing
text: {hero} said, "<Bibble|Wibble> bobble boo!" {too} {hero} blew a big, wet raspberry. {too} [How rude!]

page: 6
scene: place day wide | hero cheer happy | friend cheer happy | props thing
text: {hero} {thing.used}. {too} [Again and again and again.] {aside}
item: Then they both {item.used}.
helper: {helper} had a go.

page: 9
scene: place day medium | hero sit surprised | friend sit laughing
text: {hero} bumped into {place.spot1}. Oops! {too} "That was not part of the game," said {hero}. [Bump, bump.]

page: 6
scene: place sunset close | hero point worried | friend point laughing
text: Now {hero} was tired. "Stop!" "Stop!" said {friend}. "No, you stop!" "No, YOU stop!" [Oh dear.] {aside}
helper: "Oh my," said {helper}.
pet: {pet} hid.

page: 10
scene: place sunset wide | hero walk curious | friend walk happy
text: {hero} went fast. {friend} went fast. {hero} went slow. {friend} went slow. Round and round {place.spot2} they went. [Puff, puff!]

page: 8
scene: place sunset medium | hero hug content | friend hug content
text: "Why do you copy me?" said {hero}. "Because I like you," said {friend}. So {hero} gave a big hug. [{too}]

page: 6
scene: place sunset wide | hero sit sleepy | friend stand sleepy | all
text: Then {hero} had a plan. {hero} did a great big yawn. {too} [Yaaawn.] {aside}
item: No more {item.using}.
helper: {helper} yawned as well.

page: 11
scene: place night close | hero sit content | friend sleep sleepy
text: {hero} shut one eye. {too} {hero} shut two eyes. {too} [Then {hero} had a peep.]

page: 12
scene: place night medium | friend sleep content | hero wave content | props blanket
text: Shh! {friend} was fast asleep. {hero} tucked {friend.them} in and crept away. And {friend} did not do it too.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Far away, {friend} was snoring. Soft and slow, soft and slow. And guess what? {hero} did it too. [Good night.]
