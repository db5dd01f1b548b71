# Each sneeze blows something away, until the hero sees that the friend is cold.
themes: weather, noise, silly, kindness, big
title: The {friend.label} Says Achoo!
title: {hero}, the {friend.label} and the Great Big Sneeze
title: Bless You, {friend}!
setting: {Place}, on a chilly, sneezy day
place: any = park, snow, meadow
friend: any = dragon, elephant, mouse
about: who has a very big sneeze
thing: small, food = kite, cake, ball
define: sneeze = <Ah... ah... ACHOO|Ah... ah... ATISHOO>!

page: 6
scene: place day wide | hero stand happy +hat | friend stand curious | props thing
text: {Place.in}, {hero} met {friend.intro}. {premise} [Uh-oh! {friend} had a tickle.]

page: 6
scene: place day medium wind | friend cheer surprised | hero stand surprised | props hat
text: {sneeze} Off flew {hero}'s hat! "Bless you, {friend}!" [Up, up and away it went.] {aside}
helper: {helper} went after it.
pet: {pet} blinked.

page: 7
scene: place day wide wind | friend stand surprised | hero point laughing
text: {sneeze} Off flew the {place.finds}! Off flew the {place.locals}! "Bless you, {friend}!" [Wheee!] {aside}
helper: Off flew {helper}!

page: 6
scene: place day close | hero hold surprised +thing | friend stand worried
text: {hero} held on to {thing}. {sneeze} Off flew {thing}! And off flew {hero}! [Bump!] {aside}
helper: {helper} spun round and round.

page: 9
scene: place day medium | friend think worried | hero think curious
text: "I will keep it in," said {friend}. Mmm. Mmmm. MMMMM. Did that work? {sneeze} [No, it did not.]

page: 10
scene: place day wide | hero point laughing | friend stand surprised
text: Now there was a sock on {place.high}. There was a shoe on {place.spot1}. What a mess! ["Bless you, {friend}!"]

page: 8
scene: place day close | friend stand sad | hero think curious
text: "Sorry," sniffed {friend}. {hero} had a good look. {friend} was all shivery. Brrr! [Poor {friend}!] {aside}
pet: {pet} came close.

page: 6
scene: place sunset medium | hero hold happy +scarf | friend stand content
text: "You are cold!" said {hero}. "Have my scarf." Round and round it went. [Snug and warm.] {aside}
item: To warm up, they {item.used}.

page: 6
scene: place sunset wide | friend cheer laughing | hero cheer laughing | all | props thing
text: Ah... ah... ahhh. No sneeze! Down came {thing}. Down came the hat. [Plop, plop!] {aside}
item: Then they {item.used}.
helper: {helper} said, "Phew!"
pet: {pet} peeped out.

page: 11
scene: place sunset close | hero stand surprised | friend stand laughing
text: Then {hero} got a tickle. Look out! Hold on tight! Ah... ah... choo. It was tiny. "Bless you, {hero}!"

page: 12
scene: place sunset medium | friend wave content | hero wave content
text: "Keep the scarf," said {hero}. "{friend.sound}!" said {friend}, and off {friend.they} {friend.moved}, as warm as toast. [Bye-bye, {friend}!]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: In bed, {hero} went, "Ah... ah..." Was it a sneeze? No, it was a yawn. [Ahhh.] Good night, {hero}.
