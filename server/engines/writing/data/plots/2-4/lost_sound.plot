# The friend has lost its sound and tries on other ones, until a hug squeezes it out.
themes: lost, noise, music, mixup, shy, nature
title: The {friend.label} Who Lost a Sound
title: {hero} and the Very Quiet {friend.kind}
title: That's Not Your Noise, {friend}!
setting: {Place}, where one sound is missing
place: any = farm, meadow, jungle
friend: any = lion, owl, train
about: who has lost {friend.their} own special sound
extra: baby = baby
define: no = <"No, no, no! That's not how you go!"|"Oh dear me! That's not it, you see!">

page: 6
scene: place day wide | hero wave happy | friend stand worried
text: {Place.in}, {hero} met {friend.intro}. {premise} [But something was wrong.]

page: 6
scene: place day close | friend stand sad | hero think curious
text: "I have lost my sound," said {friend}. "We will find it," said {hero}. [Off they went.] {aside}
helper: {helper} came to help.
pet: {pet} listened hard.

page: 6
scene: place day medium | friend cheer surprised | hero stand laughing | props bell
text: They found a sound by {place.spot1}. {friend} tried it. "Ding-dong!" {no} {aside}
helper: {helper} giggled.

page: 7
scene: place day wide | friend cheer surprised | hero point laughing
text: They found one by {place.spot2}. {friend} tried it. "Boing, boing, boing!" {no} [Try again.]

page: 9
scene: place day medium | friend cheer surprised | baby stand laughing | hero stand laughing
text: A baby had a sound to spare. {friend} tried it. "Goo-goo, ga-ga!" {no} [The baby clapped.]

page: 10
scene: place day close | friend stand surprised | hero cheer laughing
text: {friend} tried a very small one. "Hic." {friend} tried a very big one. "BURP!" Oh, {friend}! [Say pardon!]

page: 6
scene: place sunset wide | friend sit sad | hero stand worried
text: They looked high. They looked low. No sound. {friend} was so sad. [Drip, drop went the tears.] {aside}
item: They {item.used}. Still no sound!
pet: {pet} was sad too.

page: 8
scene: place sunset close | hero hug content | friend stand sad
text: "What if it is gone for good?" said {friend}. "I will still love you," said {hero}. ["Loud or quiet."]

page: 6
scene: place sunset medium | hero hug laughing | friend cheer laughing | all
text: So {hero} gave {friend} a big, big squeeze. And out popped... "{friend.sound}!" [It was inside all along!] {aside}
helper: {helper} cheered.
item: Then they {item.used}.

page: 11
scene: place sunset wide | friend cheer laughing | hero cheer laughing | all
text: {friend} did it loud. "{friend.sound}!" {friend} did it soft. "{friend.sound}." Can you do it too? [Yes! That is how it goes!]

page: 12
scene: place night medium | friend wave content | hero wave content
text: They put all the other sounds back. Then {friend} went home to {friend.their} {friend.home}, and kept that sound safe. [Night night!]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: There was one sound left, and it was for {hero}. It was soft and slow. It went, "Shhh." [Good night, {hero}.]
