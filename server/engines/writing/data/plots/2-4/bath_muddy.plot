# The hero gets so mucky that nobody knows who it is, and chooses the bath to be found again.
lessons: bath
title: {hero} and the Bubble Bath
title: Where Did {hero} Go?
title: Splish, Splash, {hero}!
setting: {Place}, on a very mucky day
place: any = garden, park, farm
extra: duck = duck, Duck, she
extra: ted = teddy, Teddy, he
define: splash = <Splish, splash, splosh|Swish, swash, slosh>!

page: 6
scene: place day wide | hero cheer laughing | props puddle
text: {hero} had a mucky day {place.in}. {premise} [Squish, squash, squelch!] [The muckier, the better!]

page: 6
scene: place day medium | hero stand laughing | props paintbrush puddle
text: Mud on the knees. Jam on the chin. Bath time? "No!" said {hero}. {aside}
item: {hero} {item.used} instead.
helper: {helper} sighed.
pet: {pet} kept clear.

page: 7
scene: place sunset close | hero stand happy | props leaf
text: Paint on the tummy. Glue in the hair. A leaf on top. Bath time? "No, no, NO!" [Stick, stick, stick.]

page: 6
scene: bedroom sunset medium | ted stand surprised | hero wave surprised
text: "Who are you?" said {ted}. "It's me!" "No, you are a mud pie." [Oh dear!] {aside}
helper: "Where is {hero}?" said {helper}.

page: 9
scene: bedroom sunset close | duck wave happy | hero think worried
text: "Will it go in my eyes?" said {hero}. "Look up at the sky," said {duck}. "Then it runs down the back."

page: 6
scene: bedroom sunset wide | hero cheer happy | duck cheer happy | props bucket
text: "I will show you it's me," said {hero}. One toe in. Ooh, warm! Two toes in. {splash}

page: 8
scene: bedroom sunset close | hero sit laughing | duck stand laughing | props bucket
text: Rub, rub. There was a knee! Scrub, scrub. There was a chin! [Who could it be?] {aside}
helper: {helper} found an ear.

page: 10
scene: bedroom sunset medium | hero cheer laughing | duck cheer laughing
text: {hero} had a bubble hat. {hero} had a bubble beard. {duck} had bubble pants. {splash} [Pop, pop, pop!]

page: 6
scene: bedroom night wide | hero cheer laughing | ted cheer laughing | all
text: Off came the mud. "It's {hero}!" said {ted}. "There you are!" [All clean and new.] {aside}
helper: {helper} cheered.
pet: {pet} got splashed.
item: Next day, they {item.used}.

page: 11
scene: bedroom night close | hero point laughing | duck stand happy
text: Time to get out? "No!" said {hero}. "No, no, NO!" But the water went glug, glug, glug. [Bye-bye, bubbles.]

page: 12
scene: bedroom night wide | hero hug content +blanket | ted hug content
text: Here came the big, soft towel. Round and round. Pat, pat, pat. Now {hero} was a warm sausage roll.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Clean toes. Clean nose. Clean, warm {hero}, in a clean, warm bed. Float away to sleep. [Good night.]
