# The hero overhears the sugar bugs planning a party, and cancels it.
lessons: teeth
title: {hero} and the Sugar Bugs
title: {hero} Cancels the Party
title: Two Whole Minutes
setting: {Place}, and then the bathroom sink
place: any = park, garden
extra: bug = monster, Mr Gunge, he

page: 8
scene: place sunset wide | hero walk sleepy
text: {hero} had been busy {place.in} all day, and was far too tired for brushing teeth. {premise} So {hero.they} ran the tap, and made a swishing noise, and showed the toothbrush to the mirror. [It had worked perfectly well yesterday.] [It is amazing how much trouble a person will go to, to save trouble.]

page: 9
scene: bedroom sunset medium | hero stand content +toothbrush
text: It wasn't that {hero} disliked teeth. It was just that brushing them was so dreadfully boring, and then you had to do it all over again in the morning. [Nobody ever asked you to polish your elbows twice a day.] {aside}
helper: "All done?" called {helper}. "Mmm," said {hero}.

page: 8
scene: bedroom night close | bug wave happy | hero sit surprised | in bed
text: {hero} was nearly asleep when somebody tiny climbed on to the pillow. He was greenish, and he was carrying a bunch of flowers. "{bug}," he said, "from the sugar bugs. We just wanted to say thank you." [Nobody had ever brought {hero} flowers before, and these ones smelled of old cheese.] {aside}
pet: {pet} did not like the smell of him.

page: 8
scene: bedroom night medium | bug cheer laughing | hero think worried
text: "It's the best hotel we've ever stayed in," he said. "There's <biscuit|raisin> in every corner, and the cleaner never comes! We've invited ten million relations for a party." [{hero} ran {hero.their} tongue round, and everything felt slightly furry.] {aside}
item: "We moved in while you {item.used}," he added.
helper: He had tried staying with {helper}, but it was much too minty.

page: 11
scene: bedroom night wide | bug point happy | hero sit curious | props letter
text: He showed {hero} the brochure. There was a picture of a back tooth, with deckchairs on it. "Sticky all year round," it said. "Lovely views of the tonsils. Famous for its morning breeze, which can knock over a cat." [{hero} didn't know where to look.]

page: 8
scene: bedroom night close | bug hold happy +map | hero stand surprised
text: "You won't mind a little drilling, will you?" said {bug}. "We're putting in a swimming pool." "In my TOOTH?" said {hero}. "Only a small hole, to start with. You weren't using it, were you?" [{hero} was planning to use it for about ninety years.] {aside}
helper: Luckily, {helper} had left the bathroom light on.

page: 13
scene: bedroom night medium | hero think sleepy | bug stand happy | in bed
text: The bed was beautifully warm, and the bathroom was a very long way away. "That's right," murmured {bug}. "You stay there, and leave everything to us." Somewhere at the back of {hero}'s mouth, a tiny band began tuning up. [It had a tiny cement mixer.]

page: 8
scene: bedroom night wide | hero point content +toothbrush | bug stand worried
text: {hero} threw back the covers, and marched to the sink. "I'm the manager of this hotel," {hero.they} said, "and it's closing for cleaning." {Hero.they} squeezed out a blob the size of a pea. ["Not MINT!" shrieked {bug}.] {aside}
pet: {pet} came along to supervise.

page: 10
scene: bedroom night close | hero hold laughing +toothbrush | bug stand surprised
text: After ten seconds, {bug} started smiling again. "Most people stop about now," he said. "We just wait round the back until it's over." "Thank you for telling me," said {hero}, through the foam, and went round the back. [He could have kicked himself, with all six feet.]

page: 8
scene: bedroom night medium | hero hold happy +toothbrush | bug cheer surprised
text: {hero} did the upstairs and the downstairs, the outsides and the insides, in little circles, for two whole minutes. Out went the deckchairs! Out went the band! [Out went somebody's auntie, still holding a crumb of toast.] {aside}
helper: {helper} kept time.

page: 12
scene: bedroom night close | hero think curious +toothbrush | bug stand worried
text: "Is that everybody?" asked {hero}. "Yes," said {bug}. "There is certainly nobody hiding along the edge of the gums." So {hero} did the edge of the gums, very gently, and eleven thousand cousins came out with their hands up. [It wasn't boring at all, once you knew who was there.]

page: 8
scene: bedroom night wide | hero cheer laughing | bug wave sad | all
text: Then {hero} spat, and the whole party went whirling down the plughole. "We'll be back tomorrow!" gurgled {bug}. "So will I," said {hero}. "Twice." [{Hero.their} teeth felt as smooth as pebbles.] {aside}
item: Tomorrow {hero.they} would {item.use}, with a dazzling smile.

page: 14
scene: bedroom night medium | hero stand laughing
text: From far down the pipe came a faint cheer. It seemed that the sugar bugs had never been on a water slide before, and thought that it was even better than a swimming pool. [Some of them were already asking whether they could have another go.]

page: 15
scene: bedroom day medium | hero hold laughing +letter
text: A few days later, a very small postcard arrived. "Terrible hotel," it said. "Spotlessly clean, nothing to eat, and the manager chases you out morning and night. No stars. We shall tell all our friends." [{hero} was so proud that {hero.they} stuck it on the mirror.]

page: 16
scene: bedroom night close | hero hold content +toothbrush
text: There were still evenings when {hero} felt too tired. But then {hero.they} would listen carefully, and hear the tiniest sound of somebody unfolding a deckchair. And somehow, after that, {hero.they} always found that {hero.they} could manage two more minutes. {aside}
helper: {helper} had started listening out, too.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, the hotel was cool and quiet, and smelled faintly of mint. All the little white rooms were shining in their rows, upstairs and down, with nobody in them at all. The manager gave one last yawn, closed the front door, and went peacefully to sleep.
