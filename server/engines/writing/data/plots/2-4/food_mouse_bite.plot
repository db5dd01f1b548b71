# The hero meets a new food by looking, sniffing and one mouse-sized bite.
lessons: food
title: {hero} and the {topic}
title: Hello, {topic}!
title: One Mouse Bite
setting: {Place}, at teatime
place: any = kitchen
topic: any = peas, broccoli
extra: mouse = mouse, Mouse, she
extra: lion = lion, Lion, he
define: no = <"No, no, no! Off you go!"|"Not for me! Not for tea!">

page: 6
scene: place day wide | hero sit curious | props bowl
text: It was teatime {place.in}. What was that? {Topic}! {premise} [Hmm.]

page: 6
scene: place day close | hero point worried | props bowl
text: {hero} gave the plate a push. {no} [The plate just sat there.] {aside}
helper: "That's all right," said {helper}.
pet: {pet} looked hopeful.

page: 7
scene: place day medium | hero think curious | props hat
text: {hero} hid the {topic} under a hat. Gone! {hero} had a peep. Oh. Still there. [{no}]

page: 6
scene: place day wide | mouse wave happy | hero sit surprised | props bowl
text: Up popped {mouse}. "You don't have to eat. Just say hello." ["Hello, {topic}."] {aside}
helper: {helper} said hello, too.
item: First they {item.used}.

page: 8
scene: place day close | hero think curious | mouse point happy | props bowl
text: {mouse} had a look. So did {hero}. {mouse} had a sniff. So did {hero}. Sniff, sniff! [Not so bad.]

page: 9
scene: place day medium | hero point laughing | mouse cheer laughing | props bowl
text: {mouse} had a poke. So did {hero}. {mouse} had a tiny lick. So did {hero}. [That tickled!]

page: 6
scene: place day close | hero hold curious +bowl | mouse stand happy
text: "I will try a mouse bite," said {hero}. It was teeny. It was tiny. Nibble, nibble, nibble. [Hmm!]

page: 10
scene: place day wide | hero think happy | mouse think curious
text: Was it yum? Was it yuck? {hero} had a think. It was a bit of both. It was... yuckum!

page: 6
scene: place sunset medium | hero cheer laughing | mouse cheer laughing | all
text: "I tried it!" said {hero}. "You did!" said {mouse}. "That was brave." [Squeak, squeak, hooray!] {aside}
helper: {helper} had a bite, too.
item: Then they {item.used}.
pet: {pet} looked proud.

page: 11
scene: place sunset wide | lion stand worried | hero point happy | mouse stand laughing | props bowl
text: In came {lion}. "Eek! {Topic}!" He hid behind the chair. "It's all right," said {hero}. "Just say hello."

page: 12
scene: place sunset close | lion cheer laughing | hero stand laughing
text: {lion} had a mouse bite. Then he had a lion bite. CHOMP! "Oh, {lion}! Not the plate!" [Burp.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Now {hero}'s tummy was warm and full. A mouse yawn. A lion yawn. And off to sleep. [Good night, {hero}.]
