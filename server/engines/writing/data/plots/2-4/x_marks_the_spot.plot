# Two crosses are false and the third is under the friend, as the hero notices.
genre: treasure
themes: treasure
title: {hero} and the Treasure of {place}
title: {hero} and the {friend.label}
title: X Marks the Spot
setting: {Place}, where treasure is hiding
place: outdoor, indoor, underwater, space = island, beach
friend: any = pirate
about: who has a treasure map
extra: little = local
define: dig = <Dig, dig, dig|Scoop, scoop, scoop>!

page: 6
scene: place day wide | hero hold happy +map | friend wave happy
text: {Place.in}, {hero} met {friend.intro}. {premise} Look! A treasure map! [X marks the spot.]

page: 6
scene: place day medium | hero hold curious +map | friend point happy | props bucket
text: Was the X by {place.spot1}? {dig} Treasure? No! A smelly sock. {aside} [Pooh!] [On they went.]
helper: {helper} dug, too.
pet: {pet} had a sniff.

page: 6
scene: place day wide | hero stand laughing | friend stand surprised | props hat bucket
text: Was the X by {place.spot2}? {dig} Treasure? No! A floppy hat. {aside} [{friend} put it on.]
item: So they {item.used}.
helper: {helper} giggled.

page: 7
scene: place day close | little stand surprised | hero stand laughing | friend stand surprised
text: Was the X by {place.spot3}? {dig} Treasure? No! A {little.kind}, in the bath. "Do you MIND?" [Oops. Sorry!]

page: 9
scene: place day wide | hero walk happy +map | friend walk happy
text: Up they went, to {place.high}. Puff, puff, puff. Down they came. Wheee! But no X. [No X at all.]

page: 6
scene: place day medium | friend sit sad | hero think curious
text: "I give up," said {friend}, and flopped down. CLONK! [What went clonk?] [{hero} had a think.] {aside}
pet: {pet} heard it.

page: 10
scene: place day close | friend sit surprised | hero point laughing
text: "Do that again," said {hero}. Up went {friend}. Down went {friend}. CLONK! [Up. Down. CLONK!] "What a hard seat," said {friend}.

page: 6
scene: place sunset wide | hero cheer laughing | friend cheer laughing | all | props treasure_chest
text: "Move over!" said {hero}. "You are ON the X!" {dig} Treasure? YES! {aside} [Gold, gold, gold!]
helper: {helper} pulled it out.
item: Then they {item.used}.

page: 8
scene: place sunset close | hero hold happy +gem | friend cheer laughing | little cheer happy | props treasure_chest
text: Creak went the lid. One for {friend}. One for {hero}. One for the {little.kind}, all clean now. ["{friend.sound}!" said {friend}.]

page: 11
scene: place sunset medium | hero cheer laughing +crown | friend cheer laughing | props treasure_chest
text: And what was that, right at the bottom? A crown? A ring? No! It was the other smelly sock. [POOH!]

page: 12
scene: place night wide | hero walk sleepy +map | friend wave sleepy | all
text: There was one more X on the map. They went along {place.path}. In at the door. Up the stairs...

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Now, what is this, deep down in the bed? Two feet. One nose. Treasure? Yes! It is {hero}. [Kiss marks the spot.] Good night.
