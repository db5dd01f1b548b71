# The hero explores noisily and meets nobody, then chooses to keep still.
genre: expedition
themes: adventure
title: {hero} Explores {place}
title: Off We Go {place.to}
title: Stomp, Stomp, Stomp!
setting: {Place}, on a big adventure
place: any = jungle, forest, mountain
extra: little = local
define: march = <Stomp, stomp, stomp|Tramp, tramp, tramp>!

page: 6
scene: place day wide | hero walk happy +backpack
text: {premise} Hat on. Bag on. Off we go, {place.to}! [Who lives here?] [Let's find out.]

page: 6
scene: place day medium | hero walk curious +telescope
text: Along {place.path}. {march} "HELLO! Who lives here?" But no one came. {aside} [Just {place.sight}.]
helper: {helper} marched, too.
pet: {pet} kept up.

page: 6
scene: place day wide | hero point curious +backpack
text: Round {place.spot1}. {march} "HELLO! Who lives here?" But no one came. {aside} [Was that a tail?]
helper: {helper} had a look.
item: So {hero} {item.used}.

page: 7
scene: place day close | hero hold surprised +magnifier
text: Look! A {place.find}. And look! Tiny, tiny tracks. {march} "HELLO! Who lives here?" But no one came.

page: 9
scene: place day wide | hero cheer happy +telescope
text: Up, up, up to {place.high}. Puff, puff, puff! "HELLO!" called {hero}. "Hello... hello..." But that was just the echo.

page: 6
scene: place sunset medium | hero sit content
text: {hero} had a think. No more stomps. No more shouts. {hero} sat very still. "Hello," {hero.they} whispered. {aside}
pet: {pet} kept still.
helper: {helper} hushed.

page: 10
scene: place sunset close | hero sit curious | little stand curious
text: Shh. What was that? Out came one nose. Out came two eyes. {hero} did not move. [Not one toe.]

page: 6
scene: place sunset wide | hero cheer laughing | little wave happy | all
text: "I live here!" said a {little.kind}. "So do we!" Out came lots and lots of {place.locals}! {aside}
helper: {helper} counted ten.
item: They all {item.used}.

page: 8
scene: place sunset medium | little point happy | hero walk laughing
text: "We thought you were a giant," they said. "It's only me," said {hero}. So they showed {hero.them} all round {place}.

page: 11
scene: place sunset close | hero hold happy +gift | little cheer happy
text: They gave {hero} the very best {place.find}, to keep. "Come again," they said. "And bring your quiet feet."

page: 12
scene: place night wide | hero walk sleepy +backpack | little wave sleepy | all
text: Back round {place.the_spot1}. Tip, tip, toe. Back along {place.path}. Tip, tip, toe. [All the way home.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Hat off. Bag off. Here is a warm, soft bed. Who lives here? Shh. It is {hero}. [Good night, brave explorer.]
