# A tired friend cannot drop off, until the hero thinks of saying good night to everything.
themes: sleepy, night, grumpy
title: {hero} and the {friend.label}
title: Good Night, {friend.label}
title: The {friend.label} Who Could Not Sleep
setting: {Place}, just as the stars come out
place: any = meadow, garden, forest
friend: any = bear, rabbit, digger
about: who is very tired, but wide awake
define: awake = <One eye shut. Two eyes shut. POP! Wide awake!|Wriggle this way. Wriggle that way. POP! Wide awake!>

page: 6
scene: place sunset wide | hero wave happy | friend stand sleepy
text: It was bedtime {place.in}. {hero} met {friend.intro}. {premise} [What a big yawn!]

page: 7
scene: place sunset close | friend stand sad | hero think curious
text: "I am so tired," said {friend}. "But I can't get to sleep." "I will help," said {hero}. ["I am good at beds."] {aside}
helper: {helper} came to help, too.

page: 6
scene: place sunset medium | hero hold happy +blanket | friend sit sleepy
text: {friend} could not sleep. {hero} got a blanket. {aside} {awake}
helper: {helper} tucked it in.
pet: {pet} hid under it.

page: 6
scene: place night close | hero hold happy +cup | friend sit surprised
text: {hero} got some {friend.food}. Yum, yum. {aside} {awake}
helper: {helper} brought more.
item: Next they {item.used}.

page: 8
scene: place night medium | hero cheer laughing | friend sit surprised
text: {hero} sang a song. "LA, LA, LA!" Oops! Too loud. {aside} {awake}
helper: {helper} sang, too.

page: 10
scene: place night wide | hero point curious | friend sit curious
text: They counted {place.finds}. One, two, three, four. {aside} {awake}
pet: {pet} dozed off.

page: 6
scene: place night close | friend sit worried | hero think content
text: "What is wrong?" asked {hero}. "If I sleep, I might miss things," said {friend}. {aside} [Oh! So that was it.]
pet: {pet} snuggled up.
item: "We could {item.use}!"

page: 11
scene: place night medium | hero hug content | friend sit curious
text: "It will all be here when you wake," said {hero}. "All of it?" "All of it. And so will I."

page: 6
scene: place night wide | hero point content | friend sit sleepy | all
text: "Look," said {hero}. "It is all going to sleep. Good night, {place.finds}. Good night, {place.locals}." {aside} [Hush, hush.]
helper: "Good night," said {helper}.

page: 9
scene: place night medium | friend sleep sleepy | hero stand content
text: "Good night, {friend.home}," said {friend}. "Good night, {friend.part}. Good night, good... night..." [One eye shut. Two eyes shut. And no pop!]

page: 12
scene: place night wide | hero walk content | friend sleep sleepy
text: Tiptoe, tiptoe went {hero}. Not a bump. Not a squeak. {aside} [Tiptoe, tiptoe, all the way home.]
helper: {helper} tiptoed, too.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: At last, {friend} was fast asleep. Now it was {hero}'s turn. One eye shut. Two eyes shut. Shh. [Good night, {hero}.]
