# A small friend stands up to the wind, and the hero sees what the wind really wants.
themes: brave, small, weather, flying
title: {hero} and the {friend.label}
title: The {friend.label} and the Big, Big Wind
title: Hold On, {friend.label}!
setting: {Place}, on the windiest day of the year
place: outdoor, sea = meadow, beach, park
friend: any = cloud, mouse, duckling
about: who will not be blown away
extra: little = local
define: brave = <"I am small, but here I stay. You cannot blow me away!"|"Blow all night and blow all day. Here I am, and here I stay!">
define: wind = <Hoo, hoo, HOOO|Huff, huff, HOOSH>!

page: 6
scene: place day wide | hero wave happy | friend wave happy
text: {Place.in} lived {friend.intro}. {premise} [Wherever {hero} went, {friend} {friend.moved} along, too.] [They were best friends.]

page: 6
scene: place day medium wind | hero stand surprised | friend stand surprised | props hat
text: One day, along came the Big Wind. {wind} It blew {hero}'s hat right off! {aside} ["Out of my way!" it roared.]
helper: {helper} spun round and round.
pet: {pet} went all ruffled.
item: It was too windy to {item.use}!

page: 9
scene: place day wide wind | hero point surprised | friend walk surprised
text: It blew the {place.finds} up. It blew the {place.finds} down. {aside} [It blew them round and round and round.] {wind}
helper: "Hold tight!" called {helper}.

page: 12
scene: place day close wind | friend stand worried | hero stand worried
text: Everyone ran to hide behind {place.spot1}. {aside} Well, nearly everyone. [Who was that, still out in the wind?]
helper: {helper} squeezed in, too.

page: 6
scene: place day medium wind | friend stand content | little sit surprised | hero stand curious
text: "Help!" cried a baby {little.kind}. {friend} got in front. {brave}

page: 10
scene: place day close wind | friend stand worried | hero think worried
text: The Big Wind blew harder. {wind} {friend} wibbled. {friend} wobbled. {aside} [But {friend} would not budge.]
helper: "Keep going!" called {helper}.

page: 7
scene: place day wide wind | hero hug content | friend stand content | little sit happy | all
text: The wind blew harder. So {hero} held on, too. {brave}

page: 6
scene: place day close wind | hero think curious | friend stand curious
text: {hero} listened. The wind sounded sad. "Big Wind, do you want to play?" {aside} ["Ye-e-es," it sighed. "No one ever asks."]
helper: {helper} waved hello.
pet: {pet} peeped out.

page: 6
scene: place sunset wide | hero hold laughing +kite | friend cheer laughing | little cheer happy
text: "Then blow softly," said {hero}. And up, up, up went a kite! {aside} [Up went {friend}, too. "{friend.sound}!"]
helper: {helper} held the string.
item: Then they all {item.used}.

page: 11
scene: place sunset medium | hero cheer laughing +hat | friend cheer laughing
text: And look what the wind brought back! Plop! It was {hero}'s hat. "Thank you, Wind," said {hero}. [It was only a bit upside down.]

page: 8
scene: place sunset close | hero hug happy | friend stand happy
text: "Were you scared?" asked {hero}. "A bit," said {friend}. "But I stayed." [{hero} gave {friend.them} a hug. "That is what brave is."]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, the wind sang soft and low. Hush, hush, hush. [{friend} stayed close by, all night long.] Sleep tight, {hero}.
