# Everybody has a place to go, and the hero learns to stop playing and listen.
lessons: potty
title: {hero} and the Potty
title: {hero} Gets the Feeling
title: Stop! Potty Time!
setting: {Place}, on a big pants day
place: any = garden, living_room
extra: ted = teddy, Teddy, he
extra: duck = duck
define: feel = <Wiggle, jiggle, tickle|Wriggle, wriggle, squirm>!

page: 6
scene: bedroom day medium | hero cheer happy
text: {hero} had new pants, and a new potty, too. {premise} [Ta-da!] [How smart! How grown-up!]

page: 7
scene: bedroom day close | ted stand happy | hero stand laughing
text: "Is it a hat?" said {ted}. No! "Is it a boat?" No! "It is for wee and poo," said {hero}.

page: 6
scene: place day wide | hero sit happy | props blocks
text: {hero} was playing {place.in}. {feel} "Not now. I am busy!" {aside}
item: {hero} {item.used}.
pet: {pet} looked up.
helper: "Potty?" said {helper}.

page: 6
scene: place day close | hero stand surprised | props puddle
text: Oops! A puddle. Never mind! Wipe, wipe. Dry pants. All better. [It happens to us all.] {aside}
helper: "Next time," said {helper}.

page: 9
scene: place day medium | duck wave happy | hero think curious
text: "I go in the pond," said a duck. "Where do you go?" "In my potty," said {hero}. ["Very smart," said the duck.]

page: 10
scene: place day wide | ted sit content | hero point happy
text: {ted} had a go. He sat, and he sat. Just fluff! "Good try, {ted}," said {hero}. [Trying is good.]

page: 6
scene: place day medium | hero point surprised | ted stand curious | props blocks
text: Then... {feel} That feeling! "STOP!" said {hero}. "Toys, you wait here. It is potty time!" [Quick, quick, quick!]

page: 8
scene: bedroom day close | hero sit content +book
text: Pants down. Sit down. {hero} had a book. {hero} had a hum. [Wait... wait... wait...] {aside}
helper: {helper} hummed too.

page: 6
scene: bedroom day wide | hero cheer laughing | ted cheer laughing | all
text: Tinkle, tinkle, plink! "I did it!" Wipe, pants up, wash hands. [Hooray for {hero}!] {aside}
helper: {helper} did a dance.
pet: {pet} looked proud.
item: Then they {item.used}.

page: 11
scene: place sunset medium | hero sit happy | ted sit happy | props blocks
text: And were the toys still there? Yes! They had all waited. Toys are good at that. [On with the game!]

page: 12
scene: place sunset wide | hero wave happy | all
text: Some days, there is a puddle. Some days, there is a plink. And every day, {hero} is loved just the same.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: One last wee, and into bed. Now here comes a new feeling. Warm and slow and sleepy. [Good night, {hero}.]
