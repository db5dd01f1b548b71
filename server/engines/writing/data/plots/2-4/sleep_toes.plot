# The hero is not sleepy, but puts each wide-awake part to bed.
lessons: sleep
title: {hero} Is Not Sleepy
title: Good Night, Toes
title: Not Sleepy, Not Me!
setting: {Place}, at the very end of the day
place: any = garden, park
extra: ted = teddy, Teddy, he
extra: owl = owl
define: not = <"Not sleepy! Not me!"|"No, no! Not sleepy yet!">

page: 6
scene: place sunset wide | hero cheer laughing
text: The day was done {place.in}. Time for bed, {hero}! {premise} [{not}]

page: 6
scene: place sunset medium | hero walk laughing | all
text: The {place.locals} went to bed. Did {hero}? {not} [Wiggle, jiggle, bounce!] {aside}
item: First, {hero} {item.used}.
pet: {pet} was sleepy.
helper: {helper} yawned.

page: 7
scene: bedroom night wide | hero wave happy | in bed
text: One more drink. One more song. One more wee. One more hug. Now was {hero} sleepy? [{not}]

page: 9
scene: garden night medium | owl wave happy | hero stand curious
text: "Stay up with me," said an owl. "What do you do?" "I sit." "Is that all?" "I blink, too." [Hmm.]

page: 6
scene: bedroom night close | hero sit curious | ted stand sleepy | in bed
text: "I can't sleep," said {ted}. "Your toes keep wiggling." "I will fix that," said {hero}. {aside}
helper: {helper} listened.

page: 6
scene: bedroom night medium | hero point content | ted sit sleepy | in bed
text: "Good night, toes. You had a busy day." One last wiggle, and... flop. [The toes were asleep.] {aside}
item: No more {item.using}.

page: 8
scene: bedroom night wide | hero sit content | ted sit sleepy | in bed
text: "Good night, knees. Good night, tummy." The tummy went up. The tummy went down. Slow, slow, and... flop.

page: 10
scene: bedroom night close | hero wave sleepy | in bed
text: "Good night, hands. No more clapping." One last squeeze. One last wave. And... flop. [The hands were asleep.]

page: 6
scene: bedroom night wide | hero hug sleepy | ted sleep sleepy | in bed
text: "Good night, arms. Good night, nose." Flop, flop. Now {ted} was asleep. [Shh!] {aside}
helper: {helper} crept away.
pet: So was {pet}.

page: 11
scene: bedroom night close | hero sit sleepy | in bed
text: "Good night, ears." The house was hush. "Good night, mouth." It did a great big yawn. ["Not... sleepy..."]

page: 12
scene: garden night wide | owl sleep sleepy
text: The moon was up. The stars were out. Even the owl had nodded off. Who was left? Just two little eyes.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Good night, one eye. Good night, two. All of {hero} was asleep, from top to toe. [Flop.] Sweet dreams.
