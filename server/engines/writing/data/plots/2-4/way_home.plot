# The friend is lost; other homes do not fit, and the hero thinks of listening.
themes: lost, lonely, journey, rescue, nature, adventure
title: The {friend.label} Goes Home
title: {hero} and the Lost {friend.kind}
title: Is This Your Home, {friend}?
setting: {Place}, a long way from home
place: any = forest, meadow, beach
friend: any = duck, rabbit, star
about: who has lost {friend.their} way
extra: snail = snail
extra: bee = bee
extra: worm = caterpillar
define: ask = <"Is this your home?"|"Do you live here?">

page: 6
scene: place day wide | hero stand curious | friend stand sad
text: Sniff, sniff. {Place.in}, {hero} found {friend.intro}. {premise} [Oh dear!]

page: 6
scene: place day close | hero hug content | friend stand worried
text: "I am lost," said {friend}. "Stay with me," said {hero}. "I will help." [So off they went.] {aside}
helper: {helper} came too.
pet: {pet} kept watch.

page: 6
scene: place day medium | hero point curious | friend think worried | snail stand surprised | props shell
text: They found a shell. {ask} "No! Too curly!" Out popped a snail. ["Do you mind?"] {aside}
helper: "Sorry!" said {helper}.
item: So they {item.used}.

page: 7
scene: place day wide | hero point curious | friend stand surprised | bee wave happy
text: They found a honey pot. {ask} "No! Too sticky!" Out popped a bee. ["Buzz, buzz! Do you mind?"]

page: 9
scene: place day close | hero hold curious +apple | friend think surprised | worm wave happy
text: They found an apple. {ask} "No! Too crunchy!" Out popped a caterpillar. ["Munch, munch! Do you mind?"]

page: 10
scene: place day medium | hero point laughing | friend stand laughing
text: They found an old boot. {ask} "No! Too smelly! Pooh!" And no one popped out. [No one at all.]

page: 8
scene: place sunset wide | friend stand sad | hero think curious
text: The light was going. "I want my own {friend.home}," said {friend}. [{hero} stayed very close.] {aside}
helper: {helper} said, "There, there."

page: 6
scene: place sunset close | hero think curious | friend stand surprised
text: "Let's stop and listen," said {hero}. Shh. From far away came a call. "{friend.sound}! {friend.sound}!" [Who could that be?]

page: 11
scene: place sunset wide | friend walk happy | hero walk happy | all
text: They went past {place.spot1}. They went past {place.spot2}. The call got louder and louder. ["{friend.sound}!"]

page: 6
scene: place sunset medium | friend cheer laughing | hero cheer happy | all
text: {ask} "YES!" There was {friend}'s {friend.home}, and all {friend.their} family. [Just right!] {aside}
item: They all {item.used}.
helper: {helper} waved.
pet: {pet} looked pleased.

page: 12
scene: place night wide | friend wave content | hero wave content
text: {friend} had a hug, and some {friend.food}, and one more hug. "Thank you, {hero}. Now you go home, too."

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Here is a door. Here is a bed. Is this your home, {hero}? Yes. [Not too big, not too small.] Just right.
