# The hero collects three treasures, gives each away, and receives something back.
themes: nature, treasure, kindness, adventure, holiday, night
title: {hero}'s Day {place.in}
title: One, Two, Three {place.in}
title: One for You
setting: {Place}, with treasures to find
place: any = forest, beach, park
extra: first = local
extra: turtle = turtle
extra: mouse = mouse
define: give = "One for you," said {hero}.

page: 6
scene: place day wide | hero hold happy +basket
text: {hero} went {place.to} with a basket. {premise} [What would {hero.they} find?]

page: 9
scene: place day medium | hero stand curious +basket
text: {hero} had a look. There were {place.sight}! {hero} had a sniff. Mmm! {hero} had a listen. [{Place.sound}.]

page: 6
scene: place day close | hero hold happy +basket
text: Look! {Place.finds}! One, two, three. Plip, plop, plunk, into the basket. [Three for {hero}!] {aside}
helper: {helper} helped to count.
pet: {pet} peeped in.

page: 6
scene: place day medium | hero hold content +basket | first stand sad | turtle stand sad
text: A {first.kind} and a turtle had none. {give} "And one for you." {aside}
helper: {helper} smiled.
item: They {item.used}, too.

page: 7
scene: place day wide | first cheer laughing | turtle cheer happy | hero stand laughing +basket
text: The {first.kind} gave a twirl. The turtle wore his as a hat. How many were left? Just one. [The best one.]

page: 10
scene: place day close | hero hold content +basket
text: {hero} gave it a rub. {hero} gave it a pat. "I will keep this one," said {hero}. [On {hero.they} went.]

page: 6
scene: place sunset medium | mouse stand sad | hero think curious +basket
text: Then came a mouse. "It is my birthday," she said. {hero} had a long think. {give}

page: 8
scene: place sunset wide | hero sit sad +basket
text: How many were left? {hero} tipped the basket up. Shake, shake. None at all. [Oh.] {aside}
pet: {pet} came close.
helper: {helper} stayed near.

page: 6
scene: place sunset wide | mouse cheer laughing | turtle cheer happy | first cheer happy | hero cheer laughing | all | props cake
text: "Come to my party!" said the mouse. Now {hero} had three friends! [One, two, three!] {aside}
item: They all {item.used}.
helper: {helper} came too.
pet: {pet} had a treat.

page: 11
scene: place sunset close | hero hold laughing +cake | mouse stand happy
text: There was a tiny cake, with tiny plates. "One for you," said the mouse. Yum! [It was gone in one bite.]

page: 12
scene: place night wide | hero wave sleepy +basket | all
text: Bye-bye, {place.locals}. Bye-bye, turtle. Bye-bye, mouse. The basket was empty, but {hero} felt full right up to the top.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: One warm bed. Two sleepy eyes. Three soft kisses. One, two, three. [And they are all for you.] Good night, {hero}.
