# The friend guesses wrongly what the thing is for, and the hero shows how.
themes: silly, mixup, mystery, invention, food, treasure
title: The {friend.label} and the {thing.name}
title: {hero}, the {friend.kind} and the {thing.name}
title: That's Not a Hat, {friend}!
setting: {Place}, where something new has turned up
place: any = beach, meadow, garden
friend: any = penguin, alien, goat
about: who has a lot of funny ideas
thing: any = drum, pizza, umbrella
define: no = <No, {friend}, no|Oh, {friend}! No, no, no>!

page: 6
scene: place day wide | hero wave happy | friend stand curious
text: {hero} was {place.in} with {friend.intro}. {premise} [What a fine day!] ["{friend.sound}! What shall we do?"]

page: 6
scene: place day medium | friend point surprised | hero stand happy | props thing
text: Look! They found {thing.a}. "Ooh!" said {friend}. "What do we have here?" [Do you know?] {aside}
helper: {helper} came to see.
pet: {pet} had a look.

page: 6
scene: place day close | friend cheer happy +thing | hero stand laughing
text: "I know! A hat!" said {friend}. Wibble, wobble, PLOP! {no} [Not a hat.] {aside}
helper: {helper} giggled.
item: They {item.used} instead.

page: 7
scene: place day wide | friend sleep content | hero point laughing | props thing
text: "I know! A bed!" said {friend}. "Night night!" Slip, slide, BUMP! {no} [Not a bed.]

page: 8
scene: place day medium | friend think curious | hero stand laughing | props thing
text: "I know! A phone!" said {friend}. "Hello? Hello? Is that you, Granny?" {no} [Not a phone.]

page: 9
scene: place day close | friend hug content | hero think laughing | props thing
text: "I know! A baby!" said {friend}. "There, there. Do not cry." {no} [Not a baby.]

page: 10
scene: place day wide | friend point happy | hero cheer laughing | props thing
text: "I know! A dog!" said {friend}. "Sit! Stay!" And {thing} did stay. But... {no}

page: 6
scene: place sunset medium | friend stand sad | hero point happy | props thing
text: "I give up," said {friend}. "Don't be sad," said {hero}. "I will show you." And {hero} {thing.used}.

page: 6
scene: place sunset wide | friend cheer laughing | hero cheer laughing | all | props thing
text: Then {friend} had a go. "{friend.sound}!" Yes, {friend}, YES! [That is the way!] {aside}
helper: {helper} had a go, too.
item: Then they {item.used}.
pet: {pet} looked proud.

page: 11
scene: place sunset close | friend stand happy | hero hug laughing
text: "And what are you?" said {friend}. "Are you a hat?" "No!" said {hero}. "I am your friend." ["I knew that one."]

page: 12
scene: place night medium | friend wave content | hero wave sleepy | props thing
text: Then it was time to go. {friend} {friend.moved} off home. And what was that on top? Oh, {friend}! [Still not a hat.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: And what is this, so soft and warm? Is it a hat? No, it is a bed. [Good night, {hero}.]
