# Nobody can put the odd thing right, so the hero decides to enjoy it.
genre: oddity
themes: silly
title: The Day {topic}
title: When {topic}
title: What a Funny Day, {hero}!
setting: {Place}, on a very funny day
place: any = garden, park, town
thing: any =
topic: any = it rained jelly, the sky was green
extra: hen = chicken
extra: cow = cow
extra: pig = pig
define: fuss = <Oh my, oh me|Oh dear, oh no>!

page: 6
scene: place day wide | hero point surprised | props thing
text: {hero} woke up. What was this? {premise} [Yes, really!] [What a funny day.] [{hero} ran to see.]

page: 6
scene: place day medium | hen point worried | hero stand curious | props thing
text: "{fuss}" said Hen. "Stop that!" She went flap, flap, flap. But still {topic}. {aside}
helper: {helper} flapped, too.
pet: {pet} just stared.

page: 6
scene: place day wide | cow stand worried | hen stand worried | hero stand curious | props thing
text: "{fuss}" said Cow. "Stop that!" She went stamp, stamp, stamp. But still {topic}. {aside}
helper: {helper} stamped, too.
item: So they {item.used}.

page: 7
scene: place day close | pig stand worried | hero stand laughing | props thing
text: "{fuss}" said Pig. He hid his head and counted to three. But still {topic}. [Silly Pig!]

page: 9
scene: place day medium | hen cheer worried | cow cheer worried | pig cheer worried | props thing
text: They all tried at once. Flap! Stamp! One, two, three! And did it work? No! Still {topic}.

page: 10
scene: place day wide | hen sit sad | cow sit sad | hero think curious
text: Hen sat down. Cow sat down. "It is all wrong," they said. "It was not like this before." [{hero} had a think.]

page: 6
scene: place day close | hero cheer laughing | props thing
text: {hero} had a good, long look. Out came a giggle. "I LIKE it," said {hero}. "Come and play!" {aside}
pet: {pet} came first.

page: 8
scene: place day medium | hen cheer laughing | cow cheer laughing | hero stand happy | props thing
text: Hen had a peep. "Tee-hee," said Hen. Cow had a peep. "Moo-hoo-hoo!" said Cow. [It was a bit funny.] [It was VERY funny!]

page: 6
scene: place sunset wide | hero cheer laughing | hen cheer laughing | cow cheer laughing | all | props thing
text: So they all sang, "Hip, hip, hooray for a funny old day!" And still {topic}. {aside}
helper: {helper} sang loudest.
item: They {item.used}, too.

page: 11
scene: place sunset medium | hero stand surprised | hen stand surprised | cow stand surprised
text: Then, just at bedtime... POP! It all went back the way it was. "Oh," said Hen. "Do it again!" [Maybe one day, Hen.]

page: 12
scene: place night wide | hero wave sleepy | hen sleep sleepy | cow sleep sleepy
text: Hen was too tired to flap. Cow was too tired to stamp. Pig was asleep before he got to three. [One... two... snore.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: That was the day {topic}. But bed was still bed, soft and warm. Good night, {hero}. [Good night, funny day.]
