# The hero says hello to each shape in the dark and finds an old friend.
lessons: dark
title: {hero} Says Hello to the Dark
title: Who Is That in the Dark?
title: It's Only Me!
setting: {Place}, when the light goes click
place: any = bedroom
extra: ted = teddy, Teddy, he
extra: moon = moon
define: who = <"Hello! Who are you?"|"Hello, hello! Who's there?">

page: 6
scene: bedroom night wide | hero sit worried | in bed
text: Click! Off went the light. In came the dark. {premise} [{hero} held on tight.]

page: 6
scene: bedroom night close | hero hug worried | ted stand worried
text: "I don't like it," said {ted}. "I will look after you," said {hero}. [Click went the torch.] {aside}
helper: {helper} {helper.was} close by.
pet: {pet} was near.

page: 6
scene: bedroom night medium | hero hold curious +torch | ted stand worried
text: What was that, long and floppy? {who} It was just {hero}'s coat! [Good night, coat.] {aside}
helper: "Just a coat," said {helper}.

page: 7
scene: bedroom night wide | hero point laughing +torch | ted stand surprised | props ball
text: What was that, round and lumpy? {who} It was just {hero}'s ball! [Good night, ball.]

page: 9
scene: bedroom night close | hero think curious | ted stand curious | props clock
text: What was that, going tick, tick, tick? {who} It was just the clock! [Good night, clock.]

page: 10
scene: bedroom night medium | hero sit laughing | ted stand laughing | in bed
text: What was that, wiggling in the bed? {who} It was {hero}'s own toes! [Good night, toes.]

page: 6
scene: place night wide | hero wave happy | moon wave content | ted stand happy
text: What was that, big and bright? {who} The moon, shining on {place}! {aside}
item: Softly, they {item.used}.

page: 8
scene: garden night medium | moon stand content | hero point happy
text: "I love the dark," said the moon. "It helps me shine." The stars all twinkled. ["So do we! So do we!"]

page: 6
scene: bedroom night close | hero sit content | ted stand content
text: So {hero} put the torch down. "Hello, dark." The dark was soft. [Soft as a blanket.] {aside}
helper: {helper} blew a kiss.
pet: {pet} slept.
item: {hero} could {item.use} in dreams.

page: 11
scene: bedroom night wide | hero sit content | ted sit content | props ball clock
text: The coat was still a coat. The ball was still a ball. It was the same old room, having a rest.

page: 12
scene: bedroom night close | ted sleep sleepy | hero hug sleepy
text: What was that, going snore, snore, snore? It was {ted}! "There," said {hero}. "I said I would look after you."

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: And who is that, so brave and snug? It's only {hero}, fast asleep. [Good night, dark.] Good night, {hero}.
