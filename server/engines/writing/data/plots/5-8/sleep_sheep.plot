# The counting sheep are worn out, so the hero puts them to bed.
lessons: sleep
title: {hero} and the Very Tired Sheep
title: Sheep Number Nine Hundred
title: {hero} Can't Sleep
setting: {Place}, long after bedtime
place: any = meadow, farm
extra: sheep = sheep, Brenda, she
extra: lamb = sheep, Little Trevor, he

page: 8
scene: bedroom night wide | hero sit curious | in bed
text: Everybody in the world was asleep, except for {hero}. {premise} {Hero.their} legs felt fizzy, {hero.their} pillow felt <lumpy|boiling>, and {hero.their} brain had chosen this moment to wonder <whether worms have fronts|who invented elbows>. [It was going to be another long night.]

page: 9
scene: bedroom night medium | hero wave happy | grownup stand sleepy
text: {hero} had already been downstairs about a drink, a noise, an itch, and a different sort of itch. {Hero.they} had tried lying upside down, with {hero.their} feet on the pillow, but it only kept {hero.their} feet awake as well. {aside}
helper: "Try counting sheep," yawned {helper}.

page: 8
scene: bedroom night medium | sheep stand sleepy | hero sit surprised | in bed
text: So {hero} counted sheep. They jumped over the bed, one after another, until number nine hundred, whose name was {sheep}, landed on the duvet. "That's it," she panted. "I can't do any more." [She had a dreadful stitch.] {aside}
pet: {pet} had never seen anything like it.

page: 8
scene: place night wide | sheep point sleepy | hero stand surprised | lamb stand sleepy
text: "There are only twelve of us," said {sheep}. "We run round the back." She showed {hero} the others, flopped about {place.in}. "We can't go to sleep until you do, and we've forgotten how." [They had bags under their eyes, and bags under the bags.] {aside}
helper: Even {helper} had never looked so tired.

page: 11
scene: place night medium | lamb sit sad | hero think worried
text: {lamb} was so exhausted that he had put his wool on inside out. Another sheep was trying to eat a picture of some grass. "Couldn't you count something else?" asked {sheep}. "We hear that kangaroos are very good." [But the kangaroos were all booked up.]

page: 8
scene: place night close | hero think worried | sheep stand curious
text: "I'll go to sleep right now," promised {hero}. {Hero.they} screwed up {hero.their} eyes, clenched {hero.their} fists, and tried with all {hero.their} might. "Has it worked?" "No," said {sheep}. [It is the only thing in the world that gets harder the more you try.] {aside}
item: They {item.used}, to tire themselves out, but that woke everybody up.

page: 13
scene: place night wide | sheep cheer surprised | hero cheer laughing | props drum
text: They tried chasing sleep round {place.spot1} with a net. They tried shouting for it, and leaving out a saucer of milk. But sleep is like a shy cat, and the more noise they made, the further away it went. [They could just see its tail, disappearing into Thursday.]

page: 8
scene: place night medium | hero point content | sheep sit curious | lamb sit sleepy
text: "Never mind about me," said {hero}. "I'm going to put you to bed instead. Nobody has to sleep, so don't even try. We're only going to lie here and be comfortable." [The sheep looked at each other, because nobody had ever tucked them in before.] {aside}
helper: {helper} turned the moon down low.

page: 10
scene: place night close | hero hold content +box | lamb stand worried
text: "But my head's full of thinks," said {lamb}. So {hero} passed round a box, and everybody put their thinks in it, to be collected in the morning. {hero} dropped in several of {hero.their} own, just to show them how. [The one about tomorrow took a bit of squashing.]

page: 8
scene: place night close | hero sit content | sheep sleep content | lamb sleep sleepy
text: "First, let your hooves go heavy," whispered {hero}, demonstrating. "Now your knees, and now your woolly middles. Breathe in, as if you're smelling clover. Breathe out, as if you're blowing a dandelion, very slowly." {aside} [One by one, the bleating stopped.]
pet: {pet} was the first to drop off.
helper: {helper} breathed along with them.

page: 14
scene: place night wide | hero sit sleepy | lamb sleep sleepy
text: "Now think of somewhere nice," said {hero}, "and have a slow look round." {Hero.they} told them about {place.sight}, and the smell of {place.smell}, and how {place.sound}. It was a very boring story, and {hero.they_were} proud of it. [Nothing happened in it for ages.]

page: 12
scene: place night medium | lamb stand sleepy | hero hug sleepy
text: {lamb} opened one eye. "What if I wake up in the night?" "Everybody does," murmured {hero}. "You just turn over, and notice that everything is still all right, and start again at the hooves." [It was such good advice that {hero.they} decided to remember it.]

page: 8
scene: place night wide | hero sit sleepy | sheep sleep sleepy | lamb sleep sleepy
text: Soon there were twelve soft heaps, rising and falling like clouds. It was odd, but after all that demonstrating, {hero}'s own hooves felt extremely heavy. [{Hero.they} gave a yawn so enormous that it nearly turned {hero.them} inside out.] {aside}
item: In their dreams, the sheep {item.used}.

page: 15
scene: bedroom night medium | hero walk sleepy
text: {hero} crept back to bed, carrying {hero.their} arms and legs like heavy shopping. Somebody had been in and swapped the pillow for a cool, soft one, although it looked exactly the same. {aside} [The fizz had all gone flat, like yesterday's lemonade.]
helper: Down the hall, {helper} slept on.

page: 16
scene: bedroom night close | hero sit sleepy | in bed
text: {hero} lay quite still, not trying to do anything at all. And because nobody was chasing it, something came padding quietly across the carpet. It jumped up on to the bed, turned round twice, and settled down warmly on {hero}'s chest. [{hero} pretended not to notice.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: Back under the covers, {hero} thought that {hero.they} had better count the sheep, just to be sure that they were all there. One was snoring. Two was smiling. Three was dreaming about clover. Four was... four was... But we shall never know about four, because {hero} was asleep.
