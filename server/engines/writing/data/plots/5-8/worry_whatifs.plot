# What-ifs multiply in secret and shrink when they are said aloud.
lessons: worry, shy
title: {hero} and the What-Ifs
title: A Pocketful of What-Ifs
title: What If It's Wonderful?
setting: {Place}, with a bag that keeps getting heavier
place: any = park, school
extra: whatif = monster, the What-If, it
extra: lady = old woman, Mrs Quill, she

page: 8
scene: bedroom day medium | hero think worried | whatif stand worried
text: {hero} had something on {hero.their} mind. {premise} And on <Monday|Tuesday> morning, there was something on {hero.their} pillow, too. It was small and fluffy, with anxious eyebrows, and it was a What-If. "What if it all goes wrong?" it said.

page: 8
scene: kitchen day medium | hero hold worried +backpack | whatif stand worried
text: {hero} hid it in {hero.their} bag. But What-Ifs love the dark, and by breakfast there were six. "What if everybody looks?" they squeaked. "What if nobody does?" ["I'm fine," said {hero}, over the noise.] [It is extremely difficult to eat cereal while your luggage is panicking.] {aside}
helper: "You're very quiet," said {helper}.
pet: {pet} gave the bag a suspicious look.

page: 9
scene: place day wide | hero walk worried +backpack
text: By the time {hero} got {place.to}, there were thirty. "What if you trip? What if your voice comes out as a quack? What if your trousers fall down?" "I'm not even moving," said {hero}. ["What if they fall UP?" said the What-Ifs.]

page: 8
scene: place day wide | hero sit sad +backpack | whatif stand worried
text: Everyone else {place.in} was having fun. {hero} wanted to join in, but the bag was too heavy now. So {hero.they} stayed beside {place.spot1} and watched. ["That's better," said the What-Ifs. "Nice and safe."] [It was certainly safe, but {hero} couldn't help noticing that it wasn't very nice.] {aside}
item: The others {item.used}, and it looked wonderful.

page: 11
scene: place day medium | hero point worried | whatif cheer surprised
text: {hero} tried arguing, but they had an answer for everything. {Hero.they} tried leaving the bag behind {place.spot2}, but it got home first. {Hero.they} tried not thinking about them, and they all had babies. [The babies could only say "Wha," but they said it all night.]

page: 8
scene: place day close | lady sit content | hero sit worried +backpack
text: "That looks heavy," said {lady}, who was knitting nearby. {hero} nearly said, "I'm fine." It was right on the tip of {hero.their} tongue. But instead, {hero.they} undid the zip a little way, and said, "I'm worried." [They were only two little words, but the bag felt lighter immediately.] {aside}
helper: {helper} came closer to listen.

page: 8
scene: place day medium | hero hold curious | whatif stand surprised | lady sit happy
text: {hero} took the What-Ifs out one at a time, and said each of them aloud. They didn't like the fresh air at all. The one about <quacking|being eaten by the carpet|turning into a pickle> got the giggles, and went pop. [So did most of the others.] {aside}
pet: {pet} watched them float away.

page: 10
scene: place day close | lady hold happy +basket | hero stand surprised
text: "Do you ever get them?" asked {hero}. {lady} opened her handbag, and there were three elderly What-Ifs, sucking peppermints. "Everybody does," she said. "They mean well. I let them come along, but I never let them drive." ["What if it rains?" said one. "Then we'll get wet, Arthur."]

page: 13
scene: place day medium | hero think content | whatif stand curious
text: She showed {hero} a trick for when they got loud. You find three things to see, two things to hear, and one slow breath. {hero} saw {place.high}, some {place.finds} and a woolly hat. [What-Ifs live in later on, so they go quiet when you notice now.]

page: 8
scene: place day close | whatif stand worried | hero hug content
text: At last, only the first one was left. "But what if it really does go wrong?" it whispered. "Then I'll feel bad for a bit, and somebody will help," said {hero}. "Now I've got one for you. What if it goes right?" [The What-If's eyebrows shot up.]

page: 12
scene: place day wide | hero walk worried | whatif walk worried
text: {hero} didn't wait to stop feeling nervous, because that might have taken years. {Hero.they} just went a little way along {place.path}, and then a little further. {Hero.their} heart was going like a drum. [But a drum is a good thing to march to.]

page: 8
scene: place sunset wide | hero cheer laughing | whatif cheer happy | all
text: With the What-If in one pocket, {hero} went and had a go. The first minute was wobbly, and the second was better. By the third, {hero} had forgotten to count. [The What-If peeped out, and for once it couldn't think of anything to say.] {aside}
item: {Hero.they} even {item.used}.
helper: {helper} could not have been prouder.

page: 14
scene: place sunset medium | hero stand laughing | whatif stand surprised
text: One thing did go a little bit wrong. {hero} froze, and the What-If covered its eyes. But the sky stayed up, and somebody said, "Oh, I always do that," and everything carried on. ["Is that it?" said the What-If. "I had prepared a speech."]

page: 15
scene: town sunset wide | hero walk happy +backpack | whatif walk happy
text: On the way home, the bag was so light that {hero} had to check it was still there. The What-If was practising. "What if... there's pudding?" it said slowly. "What if we make a friend? What if we're good at something?" ["Now you're getting it," said {hero}.]

page: 16
scene: living_room night medium | hero sit content | all
text: From then on, there was a special time after tea for airing What-Ifs. Anybody could bring one, however silly it was, and it would get a proper listen. At all other times, the office was closed.
helper: {helper} turned out to have a few as well.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} made the What-If a bed in an old sock. "What if I can't get to sleep?" it yawned. "What if you can?" said {hero}. "What if the bed is warm, and everyone is safe, and tomorrow is lovely?" But there was no answer, only two soft snores.
