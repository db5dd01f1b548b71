# Everybody pulls, and the hero invites the one who was thought too small.
themes: rescue, big, small, kindness, job
title: The {friend.label} Is Stuck!
title: {hero} and the Stuck {friend.kind}
title: Heave-Ho, {friend}!
setting: {Place}, with one very sticky spot
place: any = farm, meadow, park
friend: any = tractor, pig, hippo
about: who never looks where {friend.they_are} going
thing: any = cake, ball, drum
extra: cow = cow
extra: bear = bear
extra: mouse = mouse
define: pull = <Heave-ho! Heave-ho|Pull and tug! Pull and tug>!

page: 6
scene: place day wide | friend walk happy | hero wave happy | props thing
text: {Place.in}, {hero} saw {friend.intro}. {premise} [Look out, {friend}!] [Mind that big, wet puddle!]

page: 6
scene: place day medium | friend stand surprised | hero stand surprised | props puddle
text: <Squish, squash, SQUELCH|Slip, slop, SPLODGE>! {friend} was stuck in the goo. "{friend.sound}! Help!" [Stuck, stuck, stuck.] {aside}
pet: {pet} kept out of the goo.
helper: "Oh dear!" said {helper}.

page: 9
scene: place day close | friend think worried | hero hold curious +thing
text: {friend} gave a wiggle. {friend} gave a jiggle. "Come on! I have {thing.a}!" said {hero}. But it was no good. [Still stuck!]

page: 6
scene: place day wide | hero hold worried +rope | friend stand worried | cow stand curious
text: {hero} pulled. A cow pulled too. {pull} Did {friend} come out? No! [Moo! Still stuck.] {aside}
helper: {helper} pulled too.
item: They {item.used}. Still stuck!

page: 7
scene: place day medium | bear hold worried +rope | cow stand worried | hero hold worried +rope | friend stand worried
text: Along came a big, big bear. "I am strong!" {pull} Did {friend} come out? No! [Grrr! Still stuck.]

page: 10
scene: place day wide | hero sit laughing | cow sit surprised | bear sit surprised | friend stand worried
text: They pulled so hard that they all fell down. Bump went the bear. Bump went the cow. Bump went {hero}!

page: 6
scene: place day close | mouse wave happy | hero point happy | cow stand laughing
text: "Can I help?" said a mouse. "Too small!" said the cow. But {hero} said, "Yes, please! We need you."

page: 8
scene: place day medium | mouse hold happy +rope | hero hold happy +rope | cow stand curious | friend stand curious
text: The mouse took the very end of the rope. Ready? Steady? {pull} [And one tiny... squeak!] {aside}
helper: {helper} got ready too.

page: 6
scene: place sunset wide | friend cheer laughing | hero cheer laughing | mouse cheer happy | cow cheer happy | props thing
text: {pull} POP! Out came {friend}! Then they all {thing.used}. [Well done, mouse!] {aside}
item: And they {item.used}.
helper: {helper} cheered.
pet: {pet} got splashed.

page: 11
scene: place sunset medium | friend stand laughing | hero hold laughing +bucket
text: {friend} had goo on top. {friend} had goo below. So {hero} gave {friend.them} a wash. Splish, splash, splosh! [All clean.]

page: 12
scene: place sunset close | friend wave content | mouse sleep sleepy | hero wave content
text: "Thank you, big friends," said {friend}. "Thank you, small friend. And thank you, {hero}." Then home {friend.they} went, round the goo.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Now {hero} was stuck, too. Stuck in a warm, soft bed. Shall we pull? No. [Let {hero.them} stay.] Good night.
