# A museum of first tries shows the hero what every expert's beginning looked like.
lessons: trying_again
title: {hero} Gives Up {activity}
title: {activity} and the Museum of Flops
title: Not Yet, {hero}!
setting: {Place}, and a very unusual museum
place: any = park, garden
activity: any = cycling, football, skating
extra: guide = beaver, Ms Splinter, she
define: flop = <Whoops, wobble, FLUMP|Oops, whoops, SPLAT|Wibble, wobble, BONK>

page: 8
scene: place day wide | hero cheer happy +activity
text: {hero} had decided to be brilliant at {activity}. {premise} {Hero.they} had allowed the whole of <Saturday|Sunday> morning for it, which seemed like plenty. [After all, it looked perfectly easy when other people did it. The afternoon was for signing autographs.]

page: 8
scene: place day medium | hero sit surprised +activity
text: {Place.in}, {hero} got ready to {activity.trick}. {flop}! {Hero.they} tried again. {flop}! The third try was so bad that some {place.locals} came over specially to watch. [One of them had brought sandwiches, and another went back to fetch his grandmother.] {aside}
helper: "Nearly!" called {helper}, which was kind, but not true.
pet: {pet} politely looked the other way.

page: 9
scene: place day wide | hero stand worried +activity
text: {hero} blamed the weather. Then {hero.they} blamed {activity.gear}, and {place.ground}, and somebody a long way off who had coughed. Then a much smaller child came by and did it perfectly, while eating a banana. [That was the last straw.]

page: 8
scene: place day close | hero sit sad
text: "I can't do it," said {hero}, "and I'm never trying again." {Hero.they} went behind {place.spot1} to be a failure in private. But there was a little door there, marked MUSEUM OF FLOPS. [It was rather crooked, and somebody had put the handle on upside down.] {aside}
item: {hero} had meant to {item.use} instead, but this looked interesting.

page: 8
scene: castle day wide | guide wave happy | hero stand curious | props box
text: "Welcome!" said {guide}, the beaver in charge. "We keep everybody's first tries. Here is the first wheel." It was square. "And here is my first dam." It was one stick. ["It let a certain amount of water through," she admitted.] {aside}
helper: {helper} recognised one or two things, and hurried past.

page: 11
scene: castle day medium | guide point happy | hero stand laughing
text: They saw a spider's first web, which looked like a dropped cardigan. They saw a great painter's first horse, which had five legs and a label saying NOT A DOG. They heard a nightingale's first song. [It sounded like somebody sitting on a duck.]

page: 10
scene: castle day close | hero think curious | guide stand content
text: One whole room was piled to the ceiling with wobbles and bumps. "Whoever did all these must be hopeless," said {hero}. "That's the world champion of {activity}," said {guide}. "Eleven thousand flops. She sends us some more every week." [{hero} had only done three.]

page: 8
scene: castle day medium | hero stand surprised | guide point content | props cup
text: The last room had {hero}'s name on the door. Inside were hundreds of jumbled words and spoonfuls that had missed. "That's you learning to talk and eat," said {guide}. "You were dreadful, and you never gave up." [There was one empty shelf.]

page: 13
scene: castle day close | hero think worried | guide stand content
text: "But it feels horrible when I get it wrong," said {hero}. "It does," said {guide}. "That's the feeling of your brain stretching. You can stop whenever you like, you know. I only wondered what I should put on that shelf." [She gave it a hopeful dust.]

page: 8
scene: place day wide | hero cheer happy +activity | guide hold happy +basket
text: {hero} looked at the empty shelf, and went back outside. "I'm going to get you twenty flops," {hero.they} said. "Good ones." {flop}! "Lovely!" called {guide}. [Each one went wrong a little bit later than the last.] {aside}
item: After ten, {hero} {item.used} for a rest.
helper: {helper} kept count.

page: 12
scene: place sunset medium | hero think curious +activity
text: Number twelve taught {hero} to slow down. Number fifteen taught {hero.them} where to look. Number seventeen didn't teach {hero.them} anything, but it was so spectacular that {guide} wanted it for the entrance hall. [Number nineteen was very nearly not a flop at all.]

page: 8
scene: place sunset wide | hero cheer laughing +activity | guide stand surprised | all
text: On the twentieth try, {hero} {activity.tricked}. It was wobbly, but it was real! "I'm sorry," said {guide}, "but I can't accept that one. You'll have to keep it." [{hero} had never been so delighted to have something turned down. {Hero.they} felt about three metres tall.] {aside}
pet: {pet} had been watching after all.
helper: {helper} went wild.

page: 14
scene: place sunset close | hero sit laughing +activity
text: {hero} tried it again straight away, to show everybody. {flop}! This morning, that would have been the end of the world. Now it was just number twenty-one. "There you are," {hero} told {guide}. "That makes up for the one you couldn't have."

page: 15
scene: place sunset medium | hero wave content +activity
text: On the way home, {hero} passed somebody small and furious, who had just flopped for the very first time. "That was a really good one," said {hero}. "Have you ever been to the museum? It's just behind {place.the_spot1}." [Somebody had to keep the place going.]

page: 16
scene: living_room night medium | hero hold happy +letter | all
text: That evening, a card came through the door. "Thank you for your generous gift," it said. "You are now a Friend of the Museum. We look forward to many more years of your mistakes." [{hero} put it up on the fridge.] {aside}
item: Tomorrow, {hero.they} might try to {item.use} as well.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: {hero} was tired all over, in the best way. While {hero.they} slept, {hero.their} brain would go on quietly practising, as brains do. There was just one more flop to go, and this one was perfect first time. It went right into the middle of the pillow. Flump.
