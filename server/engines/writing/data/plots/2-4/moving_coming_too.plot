# The hero asks what is coming to the new house, and makes it home.
lessons: moving
title: {hero}'s New House
title: {hero} Is Coming Too
title: Bye-Bye, House! Hello, House!
setting: {Place}, and a big, big van
place: any = garden, park
extra: ted = teddy, Teddy, he
extra: van = truck
define: yes = <Yes! In it goes|Yes! Into the van>!

page: 6
scene: living_room day wide | hero stand curious | props box
text: Boxes here. Boxes there. {hero} was going to a new house. {premise} [So many boxes!]

page: 6
scene: town day medium | van stand happy | hero point curious | props box
text: Beep, beep! A big van. "Is my bed coming?" {yes} [Bump, bump.] {aside}
helper: {helper} helped to pack.
pet: {pet} was coming, too.

page: 7
scene: bedroom day close | hero hold curious +cup | props box ball
text: "Is my cup coming?" {yes} "Is my ball coming?" {yes} ["Is my left sock?" Yes, that too.]

page: 9
scene: place day wide | hero wave sad
text: "Can we take {place}?" No. That has to stay. {hero} felt sad, and gave a wave. ["Bye-bye. Thank you."]

page: 6
scene: living_room day close | hero hug worried | ted stand worried
text: "Am I coming?" said {ted}. "Yes," said {hero}. "We all go together." [Bye-bye, old house!] {aside}
helper: "All of us," said {helper}.
item: First they {item.used}.

page: 10
scene: town day wide | hero wave happy | ted sit happy | all | in car
text: Brrm, brrm! Up the hill. Down the hill. Round the bend. Are we there yet? [Yes, we are!]

page: 6
scene: bedroom sunset medium | hero stand worried | ted stand sad | props box
text: The new room was bare. "I don't like it," said {ted}. "I can fix it," said {hero}. [Open the box!]

page: 8
scene: bedroom sunset close | hero hold laughing +ball | props box cup
text: Out came the cup. Hello, cup! Out came the ball. Hello, ball! [And hello, left sock!] {aside}
helper: {helper} found the books.

page: 6
scene: bedroom sunset wide | hero cheer laughing | ted cheer happy | all | props blanket
text: {hero} put the blanket on the bed. There! Now it was home. [Hello, new house!] {aside}
helper: {helper} cheered.
pet: {pet} liked it.
item: Then they {item.used}.

page: 11
scene: place sunset medium | hero point happy | ted walk happy
text: There was a new door to knock on. Knock, knock! There was a new tap to try. Splish! [So much to find!]

page: 12
scene: garden night wide | hero point surprised | all
text: {hero} looked up at the sky. "Look! The moon came too!" And it did not even need a box.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: New room. Same bed. Same kiss. Same {hero}. Did the sweet dreams come too? Yes. [Here they are.] Good night.
