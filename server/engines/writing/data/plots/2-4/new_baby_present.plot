# The hero hunts for the right present for the baby, and it is the hero.
lessons: new_baby
title: A Present for {hero}'s {topic}
title: {hero} and the Tiny {topic}
title: Not Yet, Baby!
setting: {Place}, with a brand new baby
place: any = garden, living_room
topic: any = baby
extra: baby = baby, the baby
define: no = <Too big! Not yet|Oh no! Not yet>.

page: 6
scene: place day wide | hero think curious | all
text: {hero} was getting a {topic}. {premise} [A real one, to keep!] [What do babies like?]

page: 6
scene: place day close | baby sleep sleepy | hero stand curious
text: At last the baby came. So small! "I will find you a present," said {hero}. {aside}
helper: {helper} smiled.
pet: {pet} kept very quiet.

page: 6
scene: place day medium | hero hold happy +ball | baby stand surprised
text: A ball? The baby just blinked. {no} {aside} [The ball rolled away.]
item: Could the baby {item.use}? No.
helper: "Good try," said {helper}.

page: 7
scene: place day wide | hero point happy | baby stand curious | props scooter
text: A scooter? The baby just kicked. {no} [Those little legs can't scoot. They can only wiggle.]

page: 9
scene: place day close | hero hold laughing +drum | baby stand sad
text: A drum? BANG, BANG, BANG! "WAAAH!" Oops. Too loud! Not yet. [Shh, shh. Sorry, baby.]

page: 10
scene: kitchen day medium | hero hold happy +cookie | baby stand content
text: A biscuit? The baby had no teeth! Not yet. So {hero} ate it, just to help. [Crunch, crunch.]

page: 6
scene: place sunset wide | hero sit sad | baby sleep content | grownup sit content
text: {hero} felt sad. "I have nothing the baby wants." {aside} [And all the laps were full.]
helper: {helper} made room for {hero}.
pet: {pet} stayed close.

page: 8
scene: place sunset close | hero hug content | grownup hug content
text: But there is always room for {hero}. Budge up, snuggle in. "You were our baby first. We love you so."

page: 6
scene: place sunset medium | hero hug laughing | baby cheer happy | all
text: So {hero} sang a soft song. The baby cooed. The best present was... {hero}! {aside} [Just right.]
helper: {helper} hummed along.
item: Then {hero} {item.used}.

page: 11
scene: place sunset wide | hero point laughing | baby stand happy
text: And the baby had a present for {hero}. Here it came. Wait for it... BURP! ["Thank you very much," said {hero}.]

page: 12
scene: bedroom night close | hero hold content +ball | baby sleep sleepy
text: {hero} put the ball away, safe and sound. "We will play with it one day," {hero.they} said. ["I can wait."]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: One small bed. One big bed. Two sleepy heads. And all the love in the world for each. [Good night.]
