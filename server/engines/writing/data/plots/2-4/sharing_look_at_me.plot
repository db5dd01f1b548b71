# The hero keeps the thing from everybody, and finds that some games need two.
lessons: sharing
title: {hero} Shares the {thing.name}
title: Room for You, Too
title: {hero}, the {thing.name} and a Friend
setting: {Place}, on a day for two
place: any = garden, beach
thing: any = blocks, ball, cake
extra: playmate = rabbit, Bun, she
extra: frog = frog
define: no = <"No! Just for me!"|"No, no! All for me!">

page: 6
scene: place day wide | hero stand happy | props thing
text: {hero} took {thing} {place.to}. {premise} [{hero} loved {thing} so much.] [So, so much.]

page: 6
scene: place day medium | playmate wave happy | hero stand worried | props thing
text: "Can I have a turn?" said {playmate}. {no} So off {playmate} went. {aside}
helper: {helper} asked, too. No!
pet: {pet} got a no, too.

page: 7
scene: place day close | frog wave happy | hero point worried | props thing
text: "Can I have a turn?" said a frog. {no} So off he went. Hop, hop, hop. [Bye-bye, frog.]

page: 6
scene: place day wide | hero sit curious | props thing
text: {hero} {thing.used}. "Look at me!" But who was there to look? No one. {aside}
item: The others {item.used}.

page: 9
scene: place day medium | hero think sad | props thing
text: {hero} told a joke. No one laughed. {hero} played hide-and-seek. No one came. It was very, very quiet.

page: 10
scene: place day wide | playmate cheer laughing | frog cheer laughing | hero stand sad
text: Hee, hee! Ha, ha! Who was that? It was {playmate} and the frog. They had just a stick. But oh, what fun!

page: 6
scene: place day close | hero wave content | playmate stand surprised | props thing
text: So {hero} called, "Come back! Let's share and take turns." {aside} [Back came {playmate}, as quick as quick.]
helper: {helper} came, too.

page: 8
scene: place sunset medium | playmate cheer happy | hero think curious | props thing
text: Would {playmate} give {thing} back? {hero} counted. One, two, three, four, five. "Here you are!" [Yes!]

page: 6
scene: place sunset wide | hero cheer laughing | playmate cheer laughing | all | props thing
text: "Look at me!" said {hero}. "I see you!" said {playmate}. Much better! {aside} [Hee, hee! Ha, ha!]
helper: {helper} clapped.
pet: {pet} looked, too.
item: Then they {item.used}.

page: 11
scene: place sunset close | frog cheer laughing | hero stand laughing | playmate stand happy
text: The frog had a go, too. Then he shared his stick. It was a very good stick. [A bit wet, but good.]

page: 12
scene: place night medium | hero hug content | playmate hug content
text: Then {playmate} had something to share. It was a yawn. Now {hero} had it. Now the frog had it. [Have you got it, too?]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: One moon for everyone. Lots of stars to share. And one warm bed, just for you. [Good night, {hero}.]
