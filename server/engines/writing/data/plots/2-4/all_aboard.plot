# The vehicle stops for everybody, and the hero asks the passengers to help when it tires.
genre: ride
themes: journey
title: {hero} and the {thing.label}
title: All Aboard the {thing.name}!
title: {hero}'s {thing.name} Ride
setting: {Place}, there and back again
place: any = meadow, farm, town
thing: vehicle = train, boat, car
extra: little = local
extra: penguin = penguin
extra: hippo = hippo
define: go = <Off we go|Hold on tight>!

page: 6
scene: place day wide | hero wave happy | in thing
text: {premise} All aboard the {thing.label}! {thing.sound}! {thing.sound}! {go} [Who will {hero} meet?]

page: 6
scene: place day medium | hero wave happy | little wave happy | in thing
text: "Stop!" called a {little.kind}. "Room for me?" "Hop in!" said {hero}. {thing.sound}! {thing.sound}! [{go}] {aside}
helper: {helper} hopped in.
pet: In came {pet}.

page: 7
scene: place day wide | hero point happy | little sit happy | penguin wave happy | in thing
text: "Stop!" called a penguin, by {place.spot1}. "Room for me?" "Hop in!" said {hero}. {thing.sound}! {thing.sound}! [{go}]

page: 9
scene: place day close | hero point laughing | little sit laughing | penguin sit laughing | in thing
text: Up went {thing}. Wheee! Down went {thing}. Whoooo! Past {place.sight}, and round the bend. [All lean this way!]

page: 6
scene: place day wide | hero stand surprised | hippo wave happy | little sit surprised | in thing
text: "Stop!" called a hippo. "Room for me?" Um... "Hop in!" Squish. Squash. SQUEEZE. {aside} [What a tight fit!]
helper: {helper} budged up.
item: They {item.used} first.

page: 6
scene: place day close | hero think worried | hippo sit worried | little sit worried | in thing
text: But {thing} went slow... slow... stop. Oh no! Too tired to go! {aside} ["Is it me?" said Hippo.]
pet: {pet} looked at {hero}.

page: 10
scene: place day medium | hippo sit sad | hero hug content | in thing
text: "I will get out," said Hippo, with a sniff. "No," said {hero}. "We ALL go." [And {hero.they} had a big think.]

page: 6
scene: place sunset wide | hero cheer laughing | hippo cheer laughing | little cheer laughing | all | in thing
text: "We can help," said {hero}. "Everybody shout!" {thing.sound}! Hippo was loudest. And ZOOM went {thing}! {aside}
helper: {helper} cheered.
item: Then they {item.used}.

page: 8
scene: place sunset medium | hero point happy | hippo sit content | little sit content | in thing
text: On they went, as far as {place.high}. What a lot they could see! [And look! There was home, far away.]

page: 11
scene: place sunset wide | hero wave happy | hippo wave happy | little wave happy | penguin wave happy
text: Then back they came. Stop! Out got Hippo. Stop! Out got Penguin. Stop! Out got the {little.kind}. ["Thanks for the ride!"]

page: 12
scene: place night medium | hero hug sleepy | props thing
text: {hero} gave {thing} a wash and a pat. "Well done," {hero.they} said. "{thing.sound}," said {thing}, in a small, sleepy voice.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Last stop: bed! Room for {hero}? Yes. Hop in. Good night, {thing.name}. Good night, {hero}. [Off we go, to sleep.]
