# The toys are lost in the mess, and the hero takes each one home.
lessons: tidy
title: {hero} and the Great Big Mess
title: {hero} Takes the Toys Home
title: Home You Go!
setting: {Place}, under a lot of toys
place: any = living_room, bedroom
extra: ted = teddy, Teddy, he
define: home = <Home you go! Plip, plop|In you pop! Flip, flop>!

page: 6
scene: place day wide | hero cheer laughing | props blocks ball book
text: {hero} got out ALL the toys {place.in}. {premise} [Tip, tip, CRASH!]

page: 6
scene: place day medium | hero sit happy | props blocks drum
text: Toys up here. Toys down there. Tidy up? "Not now!" said {hero}. [What a mess!] {aside}
item: {hero} {item.used}.
helper: {helper} could not get in.
pet: {pet} was under a hat.

page: 6
scene: place sunset close | hero think worried | props blocks box
text: Then came a small voice. "Help!" It was {ted}. But where was he? [Oh no!] {aside}
helper: {helper} could not see him.

page: 9
scene: place sunset wide | hero point worried | props blocks ball drum
text: {hero} dug like a dog. Dig, dig, dig! But that just made more mess. ["Mmf!" said {ted}.]

page: 6
scene: place sunset medium | hero hold happy +blocks | props box
text: "I know!" said {hero}. "I will take you all home." Blocks in the box. {home}

page: 7
scene: place sunset close | hero hold happy +book
text: Books on the shelf. {home} Was {ted} there? No. [Keep going!] {aside}
helper: {helper} helped.

page: 8
scene: place sunset wide | hero hold laughing +ball | props basket
text: Balls in the basket. {home} Was {ted} there? No. But look! A floor! [Hello, floor!]

page: 10
scene: place sunset medium | hero stand laughing | props basket
text: Socks in the fridge? No! Socks on your ears? No! Socks in the drawer. {home} [That's better.]

page: 6
scene: place sunset wide | hero hug laughing | ted cheer laughing | all
text: One last hat. And under it... {ted}! "You found me!" [What a hug!] {aside}
helper: {helper} cheered.
item: Now they could {item.use}.
pet: {pet} had room again.

page: 11
scene: place night close | hero stand content | ted stand happy | props box
text: Listen. The blocks were snoring. The books were snoring. They like to be in their own beds. [Shh!]

page: 12
scene: place night wide | hero think sleepy | ted point happy
text: "One thing is still out," said {ted}. "It has a nose and a big yawn." What could it be?

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: And where does {hero} go? In the bed! Home you go, {hero}. All tidy, all tucked in. [Good night.]
