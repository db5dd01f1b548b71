# A see-saw of a song turns a tug into turns.
lessons: sharing
title: {hero} and the {thing.name}
title: Two Friends and the {thing.name}
title: My Turn, Your Turn
setting: {Place}, with one thing that everyone wants
place: any = park, garden
thing: any = ball, drum, scooter
extra: playmate = bear, Little Bear, he
extra: duck = duck
define: song = <"My turn, your turn, one, two, three!"|"One for you, and one for me!">

page: 6
scene: place day wide | hero cheer happy | props thing
text: {Place.in}, {hero} had {thing.a}. {premise} [Oh, what fun!] [Just for {hero}, and no one else.]

page: 6
scene: place day medium | hero point worried | playmate point worried | props thing
text: Along came {playmate}. "Mine!" {playmate.they} said. "Mine!" said {hero}. Tug, tug, tug. [Mine, mine, MINE!] {aside}
helper: "Oh dear," said {helper}.
pet: {pet} kept out of it.

page: 7
scene: place day wide | hero sit surprised | playmate sit surprised | props thing
text: They tugged this way. They tugged that way. Then BUMP! Down went {playmate}. And BUMP! Down went {hero}. [Ouch.]

page: 6
scene: place day close | hero sit sad | playmate sit sad | props thing
text: Now {hero} was cross. {playmate} was sad. Was that fun? No. [Not one bit.] {aside}
item: They {item.used}. Still no fun.
helper: {helper} waited.

page: 9
scene: place day medium | hero think curious | playmate sit sad
text: {hero} had a peep at {playmate}. One big tear ran down {playmate.their} nose. Drip. [{hero} did not like that.]

page: 6
scene: place day wide | hero point happy | playmate cheer happy | props thing
text: So {hero} said, "Let's share. You, then me." And they sang, {song}

page: 8
scene: place day close | hero think content | playmate cheer laughing | props thing
text: Waiting was hard. {hero} had a wiggle. {hero} had a hum. [And then... "Your turn!"] {aside}
helper: {helper} hummed too.
item: {hero} {item.used}.

page: 6
scene: place sunset medium | hero cheer laughing | playmate cheer laughing | all | props thing
text: {playmate} {thing.used}. Then {hero} did! Was that fun? YES! [Twice the fun!] {aside}
helper: {helper} had a turn.
pet: {pet} watched.
item: Then they {item.used}.

page: 10
scene: place sunset wide | duck wave happy | hero wave happy | playmate stand happy | props thing
text: Along came a duck. "Mine!" she said. "We know a song for that," said {hero}. [{song}]

page: 11
scene: place sunset close | hero hug laughing | playmate hug laughing
text: They took turns to <clap|wave>. They took turns to roar. But for a hug, you both go at once. [Squeeze!]

page: 12
scene: place night wide | hero wave content | playmate wave content
text: "Bye-bye," said {playmate}. "My turn," said {hero}. "Bye-bye!" "My turn! Bye-bye!" It took a long time to get home.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: The sun has had a turn. Now it is the moon's turn. And it's your turn to sleep, {hero}. [Good night.]
