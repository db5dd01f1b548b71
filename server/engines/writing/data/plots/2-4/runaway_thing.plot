# The thing runs off and everybody chases, until the hero stops and asks nicely.
themes: race, silly, magic, adventure, food, lost
title: Come Back, {thing.name}!
title: {hero} and the Runaway {thing.name}
title: Stop, Stop, Stop!
setting: {Place}, where something will not keep still
place: any = park, town, farm
thing: any = ball, pancakes, balloon
extra: dog = dog
extra: pig = pig
extra: duck = duck
define: away = <Bumpety, bumpety, bump|Hoppity, skippity, hop>!

page: 6
scene: place day wide | hero stand happy | props thing
text: {Place.in}, {hero} found {thing.a}. {premise} [What a good thing to find!] [But wait. Did {thing} just move?]

page: 6
scene: place day medium | hero point surprised | props thing
text: But {thing} gave a wiggle, and off {thing.they} went! {away} "Come back!" {aside}
helper: {helper} gave chase.
pet: {pet} stared.

page: 6
scene: place day wide | dog walk laughing | hero walk surprised | props thing
text: Past {place.spot1}. {away} A dog joined in. "Woof! Stop!" [Did {thing} stop? No!] {aside}
item: On the way, they {item.used}.
helper: {helper} puffed along.

page: 7
scene: place day medium | pig walk laughing | dog walk happy | hero walk happy | props thing
text: Round {place.spot2}. {away} A pig joined in. "Oink! Stop!" Did {thing} stop? No! [On they all went.]

page: 9
scene: place day wide | duck walk laughing | pig walk happy | dog walk happy | hero walk happy | props thing
text: Over {place.spot3}. {away} A duck joined in. "Quack! Stop!" Did {thing} stop? No! [Faster and faster!]

page: 8
scene: place day close | hero sit laughing | dog sit surprised | pig sit surprised
text: Then they all tried to grab at once. CRASH! What a heap! [And no {thing.name}.] {aside}
helper: {helper} landed on top.

page: 6
scene: place sunset medium | hero sit content | props thing
text: {hero} stopped. {hero} did not chase. {hero} did not shout. {hero} said, very softly, "Please come back."

page: 10
scene: place sunset wide | hero sit curious | props thing
text: It went very quiet. Then... bump. Bump, bump. Who was that, peeping out? A bit closer. A bit closer still.

page: 6
scene: place sunset close | hero cheer laughing | dog cheer happy | all | props thing
text: {away} Back came {thing}! And {hero} {thing.used}. [Hooray!] {aside}
helper: {helper} had a turn.
item: Then they {item.used}.
pet: {pet} looked glad.

page: 11
scene: place sunset wide | dog cheer laughing | pig cheer laughing | duck cheer laughing | hero cheer happy | props thing
text: The dog said, "Woof, please." The pig said, "Oink, please." The duck said, "Quack, please." So they all had a turn.

page: 12
scene: place night medium | hero walk sleepy | dog walk sleepy | all
text: Then they all went home, very slowly. Back past {place.the_spot2}. Back past {place.the_spot1}. Plod, plod, plod. [What a lot of yawns!]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Up to bed went {hero}. No more chasing. No more racing. Did {hero} stop? Yes. [All still.] Good night.
