# The hero shows a nervous lion cub what happens next, all through the first day.
lessons: first_day
title: {hero} and the Lion Start {topic}
title: A Lion at {topic}
title: What Comes Next, {hero}?
setting: {Place}, with one new lion
place: any = school
topic: any = nursery
extra: lion = lion, Leo, he
extra: teacher = teacher, Mr Ali, he
define: next = <"Is it home time now?" "Not yet, {lion}."|"Can we go home now?" "Not yet, {lion}.">

page: 6
scene: town day wide | hero walk curious +backpack | all
text: {hero} was starting {topic} today. {premise} [New bag. New box for lunch.] [Here we go!]

page: 6
scene: place day medium | lion stand worried | hero stand surprised
text: There was a lion {place.in}! "I am new," said {lion}. "Mew." {aside} [He had lost his roar.]
helper: {helper} said, "See you soon!"
pet: {pet} had to go home.

page: 6
scene: place day close | hero hug content | lion stand sad
text: "Me too," said {hero}. "Hold my hand. First we play. Then we eat. Then home." {aside}
helper: {helper} blew a kiss.

page: 7
scene: place day wide | hero sit happy | lion sit curious | props bucket sandcastle
text: First, they dug in the sand. Scoop, pat, plop! {next} [Sand in the shoes. Sand in the mane.] {aside}
item: Then they {item.used}.

page: 9
scene: place day medium | teacher cheer happy | hero cheer laughing | lion stand curious
text: Next, {teacher} sang a song. Clap, clap, stamp! {lion}'s tail began to swish. {next}

page: 6
scene: place day close | hero hold happy +apple | lion hold happy +cookie
text: They played. They had lunch. Munch, munch! {next} {aside}
item: They {item.used}, too.

page: 10
scene: place day wide | hero point happy | lion stand worried | teacher stand happy
text: {lion} needed a wee. "We just ask," said {hero}. So they did. And there was a loo, just their size!

page: 8
scene: place day medium | hero hold laughing +paintbrush | lion cheer laughing
text: Then they did hand prints. One small hand. One BIG paw. Splat! {lion} forgot to ask at all. [He was too busy.]

page: 6
scene: place sunset wide | hero cheer laughing | lion cheer surprised | teacher wave happy | all
text: "Home time!" said {teacher}. "Oh, not YET!" said {lion}. "ROAR!" {aside} [And there were the grown-ups!]
helper: And there {helper.was} {helper}.
pet: {pet} came, too.
item: Later, they {item.used}.

page: 11
scene: town sunset medium | hero hug laughing | all
text: A big hug for {lion}. A big hug for {hero}. "You came back!" Of course they did. [They always do.]

page: 12
scene: town sunset wide | hero wave happy | lion wave happy
text: "Will you be here next time?" said {lion}. "Yes," said {hero}. "First we play. Then we eat." ["Then home!"]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: First a bath. Then a book. Then a kiss. Is it sleep time now? Yes, {hero}. [Yes, it is.]
