# Something that is always there has gone, and the hero sees that it only needed a rest.
genre: missing
themes: lost
title: Where Did {topic} Go?
title: {hero} Finds {topic}
title: Come Back, Come Back!
setting: {Place}, where something is missing
place: any = garden, park, meadow
topic: any = the colours, the music
extra: duck = duck
extra: sheep = sheep
extra: mouse = mouse
define: call = <Yoo-hoo|Coo-ee>!

page: 6
scene: place day wide | hero stand surprised
text: {premise} Oh no! Where could {topic.they} be? ["I will go and look," said {hero}.] [And off {hero.they} went.]

page: 6
scene: place day medium | hero point curious | duck stand surprised
text: {call} {Topic.was} {topic} behind {place.spot1}? No. That was a duck. Quack! {aside} [Duck came to look, too.]
helper: {helper} looked high.
pet: {pet} looked low.

page: 6
scene: place day wide | hero point curious | sheep stand surprised | duck walk happy
text: {call} {Topic.was} {topic} behind {place.spot2}? No. That was a sheep. Baa! {aside} [Sheep came to look, too.]
item: They {item.used}. No luck!
helper: {helper} called, too.

page: 7
scene: place day close | hero sit sad | duck sit sad | sheep sit sad
text: "I miss {topic}," said Duck. "So do I," said Sheep. It was just not the same without {topic.them}. [Not one bit.]

page: 9
scene: place day medium | hero think curious | mouse point happy
text: Then a mouse popped up. "Have you seen {topic}?" said {hero}. "Shh," said Mouse. "That way. Go on tiptoe." [Tip, tip, toe.]

page: 6
scene: place sunset wide | hero point surprised | duck stand surprised | sheep stand surprised
text: {call} {Topic.was} {topic} behind {place.spot3}? YES! "So busy," yawned {topic}. "So tired." {aside} [Oh dear!]
pet: {pet} kept very still.

page: 10
scene: place sunset close | duck point worried | sheep point worried | hero think curious
text: "Get up!" said Duck. "Come back now!" said Sheep. But {topic} just curled up small. [{hero} knew how that felt.]

page: 6
scene: place sunset medium | hero hold content +blanket | all
text: "Have a nap," said {hero}. "We can wait." And {hero.they} tucked {topic} in. [Pat, pat, pat.] {aside}
helper: {helper} hummed a song.
item: Softly, they {item.used}.

page: 8
scene: place sunset close | hero sit content | duck sit content | sheep sit content | props blanket
text: They waited. Duck did not quack. Sheep did not baa. Then the blanket gave a wiggle. Then it gave a BIG stretch...

page: 11
scene: place sunset wide | hero cheer laughing | duck cheer laughing | sheep cheer laughing | mouse cheer happy
text: WHOOSH! Up jumped {topic}! Round Duck. Round Sheep. Round and round {hero}. [That tickled!] ["Thank you!" sang {topic}.]

page: 12
scene: place night medium | hero walk sleepy | duck walk sleepy | sheep walk sleepy | all
text: They all went home, with {topic} in front. Now who was yawning? Duck was. Sheep was. [And so was {hero}.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: So {topic} came back, as good as new. That is what a sleep can do. Your turn now, {hero}. [Good night.]
