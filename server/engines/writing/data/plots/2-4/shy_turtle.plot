# The hero is shy, and coaxes out someone who is shyer.
lessons: shy, worry
title: {hero} and the Very Small Hello
title: {hero} Peeps Out
title: A Little Bit Brave
setting: {Place}, where it is all a bit much
place: any = park, garden
extra: turtle = turtle, Turtle, she
extra: rabbit = rabbit
define: peep = <Peep out. Pop back|Peep... and hide>!

page: 6
scene: place day wide | hero stand worried | rabbit cheer laughing
text: It was busy {place.in}. {hero} felt small. {premise} [Flutter, flutter went {hero.their} tummy.]

page: 6
scene: place day medium | hero sit worried
text: So {hero} hid behind {place.spot1}. {peep} [Not yet. Not yet.] {aside}
helper: "Take your time," said {helper}.
pet: {pet} stayed close.

page: 7
scene: place day wide | rabbit wave happy | hero stand worried
text: "Come and play!" said a rabbit. But {hero}'s words got stuck. That is all right. [Watching is fine.] {aside}
item: The others {item.used}.

page: 6
scene: place day close | turtle stand worried | hero think surprised
text: Next to {hero} was a stone. It had a nose! {peep} [It was {turtle}.] {aside}
helper: {helper} kept very still.
item: She wanted to {item.use}.

page: 9
scene: place day medium | turtle stand sad | hero sit content
text: "My tummy is all fluttery," said {turtle}. "Mine too," said {hero}. And that made it a bit better. [Just a bit.]

page: 8
scene: place day close | hero sit content | turtle stand content
text: They took a slow breath in. They let a slow breath out. Out came one leg. Out came two. [Three, four!]

page: 6
scene: place day medium | hero wave content | turtle walk curious
text: "We can go together," said {hero}. A little way. A little more. Then a very small, "Hello." [Just like that.]

page: 10
scene: place day wide | rabbit wave happy | hero stand happy | turtle stand happy
text: It was as small as a crumb. But the rabbit had big ears. "Hello!" he said. "I am glad you came."

page: 6
scene: place sunset wide | hero cheer laughing | turtle cheer laughing | rabbit cheer laughing | all | props ball
text: They played and played. Where did the flutters go? They flew away! [Bye-bye, flutters!] {aside}
helper: {helper} played, too.
item: They {item.used}.
pet: {pet} looked proud.

page: 11
scene: place sunset close | turtle cheer laughing | hero stand laughing
text: And who was the loudest of all? "WHEEE!" It was {turtle}! She was so surprised, she popped back in. [Just for a bit.]

page: 12
scene: place night medium | hero wave content | turtle wave content
text: "Will you come next time?" said {turtle}. "Yes," said {hero}. "We can hide first. Then we can play." [Good plan.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: {hero} tucked in like a turtle. In went the arms. In went the legs. Safe and snug. [Good night, brave {hero}.]
