# The friend packs too much to move, and the hero gives it all away along the road.
themes: journey, holiday, adventure, big, kindness, job
title: The {friend.label} Packs a Bag
title: {hero} and the {friend.label} Set Off
title: Just One More Thing, {friend}!
setting: {Place}, at the start of a big trip
place: any = town, farm, beach
friend: any = bear, truck, turtle
about: who likes to be ready for anything
goal: any = see the sea, find the rainbow
extra: little = local
extra: duck = duck
define: more = <"Wait! Just one more thing!"|"Stop! One more thing!">

page: 6
scene: place day wide | hero wave happy | friend wave happy | props backpack
text: {Place.in} lived {friend.intro}. {premise} [{hero} came to call.] ["{friend.sound}! Come in!"]

page: 6
scene: place day medium | friend stand happy | hero stand happy | props backpack
text: {friend} was off to {goal}. "Let's go!" said {hero}. [But {friend} had to pack.] {aside}
helper: {helper} came too.
pet: {pet} was ready.

page: 6
scene: place day close | friend think curious | hero stand surprised | props backpack cup umbrella
text: {more} In went a cup, a mop and a bath. [A bath? Oh, {friend}!] {aside}
helper: {helper} gasped.
item: "We could {item.use}, too!"

page: 7
scene: place day medium | friend point happy | hero think surprised | props backpack drum clock
text: {more} In went a drum, a clock and six pairs of pants. [The bag got bigger and bigger.]

page: 9
scene: place day wide | friend cheer happy | hero stand laughing | duck stand surprised | props backpack
text: {more} In went some {friend.food}, and a duck. "Quack!" said the duck. "I was just going by!"

page: 6
scene: place day wide | friend stand worried | hero stand surprised | props backpack box
text: {friend} went huff. {friend} went puff. But the bag would not budge. Then... POP! [Out it all fell!] {aside}
pet: {pet} got a sock on the head.

page: 10
scene: place day close | friend sit sad | hero think curious | props cup drum clock
text: There were things up here. There were things down there. "But what if I need them?" said {friend}. [{hero} had a think.]

page: 8
scene: place day medium | hero hold happy +cup | little cheer happy | duck cheer happy | friend stand curious
text: {hero} gave the cup to a little {little.kind}. A duck had the bath. Splish, splash! [They were so pleased.]

page: 6
scene: place sunset wide | friend cheer laughing | hero cheer laughing | all
text: "Just bring me," said {hero}. So off they went, and {friend} {goal.did}! [Hooray!] {aside}
item: Then they {item.used}.
helper: {helper} cheered.

page: 11
scene: place sunset close | friend stand content | hero sit content
text: Did they need a mop? No. Did they need a bath? No. "{friend.sound}!" said {friend}. "I have all I need."

page: 12
scene: place night medium | friend hug content | hero hug content
text: It was time to say bye-bye. {more} Oh no! What now? It was a hug. [There is always room for that.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: In went {hero}, into bed. In went Teddy. Wait! Just one more thing. A kiss. [There.] Good night, {hero}.
