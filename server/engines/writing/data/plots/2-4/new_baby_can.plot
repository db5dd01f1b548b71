# The baby cannot do anything yet, but the hero can do the one thing that is needed.
lessons: new_baby
title: {hero} and the New {topic}
title: Hello, {topic}!
title: {hero} Can!
setting: {Place}, with someone very small
place: any = living_room
topic: any = baby
extra: baby = baby, the baby
define: can = <But {hero} can|But guess who can? {hero}>!

page: 6
scene: place day wide | hero stand curious | all
text: Someone new was on the way. A {topic} for {hero}! {premise} [Wait, wait, wait.]

page: 6
scene: place day close | baby sleep sleepy | hero stand surprised
text: And here was the baby! Tiny nose. Tiny toes. <Tiny, tiny|Teeny, weeny> ears. ["Hello," said {hero}.] {aside}
helper: "Aww," said {helper}.
pet: {pet} had a peep.

page: 6
scene: place day medium | hero cheer laughing | baby stand curious
text: Can the baby <sing a song|count to three>? No! {can} [Just like this.] {aside}
item: And {hero} can {item.use}.
helper: {helper} clapped.

page: 7
scene: kitchen day medium | hero hold laughing +ice_cream | baby stand curious
text: Can the baby eat <ice cream|toast>? No! Just milk, milk, milk. {can} [Yum, yum, yum.]

page: 9
scene: place day wide | hero stand surprised | baby stand content
text: What can the baby do? Sleep. Burp. And... what is that smell? Pooh! [The baby is very good at that.]

page: 8
scene: place sunset close | hero hug content | grownup hug content
text: "Am I still yours?" said {hero}. "Always," said {grownup}. "There is only one {hero}." [And there was a big, long hug.]
text: {hero} felt a bit left out. Was there still a hug for {hero}? Yes! There is always a hug for {hero}.

page: 6
scene: place sunset wide | baby stand sad | hero stand worried | all
text: "WAH! WAH! WAH!" Who can make the baby stop? No one can! [Oh, what a noise!] {aside}
helper: {helper} tried a song.
pet: {pet} hid.
item: {hero} {item.used}. "WAH!"

page: 10
scene: place sunset medium | baby stand sad | hero think curious | props blanket
text: Was it milk? No. Was it a nappy? No. Was it a hat? No, no, no! [{hero} had a think.]

page: 6
scene: place sunset close | hero hug content | baby stand happy
text: {hero} held out one finger. "Shh. I am here." The baby held on tight, and smiled. [{hero} can!]

page: 11
scene: place sunset wide | hero point happy | baby stand laughing | all
text: "When you are big, I will show you how to play," said {hero}. "Goo," said the baby. [That means yes.]

page: 12
scene: bedroom night close | hero hold content +book | baby sleep sleepy
text: A little bath for the baby. A big bath for {hero}. A little kiss. A big kiss. [Lots of love for both.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Can the baby sleep all night long? Not yet. But who can? Snug and safe and loved? [{hero} can.] Good night.
