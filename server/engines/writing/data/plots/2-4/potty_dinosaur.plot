# The hero keeps a nervous dinosaur from the wrong places and shows him the potty.
lessons: potty
title: {hero} and the Dinosaur's Potty
title: {hero} Knows Where to Go
title: Not There, Dinosaur!
setting: {Place}, with a very wiggly dinosaur
place: any = garden, park
extra: dino = dinosaur, Dino, he
define: no = <"No, {dino}! Not there!"|"Oh no! Not in there!">

page: 6
scene: place day wide | hero wave happy | dino wave happy
text: {hero} had a potty. {hero} had a dinosaur, too. {premise} [They both had big pants on.]

page: 6
scene: place day medium | dino stand worried | hero think curious
text: {Place.in}, {dino} did a funny dance. "I need a wee! Where do I go?" {aside}
helper: {helper} looked up.
pet: {pet} kept clear.

page: 6
scene: place day close | dino hold curious +hat | hero point laughing
text: "In this hat?" {no} "In this boot?" No, no, no! {aside} [Silly {dino}!]
helper: {helper} hid the boots.
item: No time to {item.use}!

page: 7
scene: kitchen day medium | dino point curious | hero point laughing | props cup bowl
text: "In the teapot?" {no} "In the toy box?" No, no, NO! [Hop, hop, hop went {dino}.]

page: 9
scene: place day wide | dino stand sad | hero hug content | props puddle
text: Oops. A drip. "Never mind," said {hero}. "I do drips, too. We just get dry pants." [Wipe, wipe. All gone.]

page: 6
scene: bedroom day medium | hero sit happy | dino stand curious
text: "Watch me," said {hero}. Pants down. Sit down. Wait a bit. Tinkle, tinkle! "That is where it goes!"

page: 10
scene: bedroom day close | dino sit worried | hero hold happy +book
text: "It feels funny," said {dino}. "That is because it is new," said {hero}. "I will read you a book."

page: 6
scene: bedroom day wide | dino cheer laughing | hero cheer laughing | all
text: {dino} had a go. Wait... wait... WHOOSH! "Hooray for us!" {aside} [What a big one!]
helper: {helper} cheered.
pet: {pet} looked amazed.
item: Then they {item.used}.

page: 8
scene: bedroom day close | hero cheer happy | dino cheer happy
text: Wipe, wipe. Pants up. Bye-bye, wee! Then soap for hands, and soap for claws. Rub-a-dub-dub! [All clean.]

page: 11
scene: place sunset wide | hero cheer laughing | dino cheer laughing
text: Then they did the Big Pants Dance. Stomp, stomp, wiggle! "Do you need to go again?" "No, this one is just a dance."

page: 12
scene: place sunset medium | dino wave content | hero wave content
text: "Where does a wee go?" said {hero}. "In the potty!" said {dino}. "And a poo?" "In the hat!" [Oh, {dino}!]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: And where does a sleepy {hero} go? In a boot? In a hat? No. In a bed. [Good night.]
