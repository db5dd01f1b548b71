# The hero writes a report on the baby and turns out to be the one expert that it needs.
lessons: new_baby
title: {hero} and the New {topic}
title: {hero}'s Guide to Having a {topic}
title: The World Expert
setting: {Place}, where somebody small is moving in
place: any = living_room
topic: any = baby
extra: baby = baby, the baby

page: 8
scene: place day wide | hero think curious
text: There was big news in {hero}'s family: a new {topic}. {premise} {hero} had not ordered one. {Hero.they} had asked for a <trampoline|tortoise|telescope>, quite clearly, several times. [But apparently it was too late to swap.] [Everybody kept saying how exciting it was, and then looking at {hero} sideways.]

page: 9
scene: bedroom day medium | hero think surprised | props box blanket
text: For somebody who hadn't even arrived, the baby had a great deal of luggage. There were tiny vests and tiny hats, and socks that would just about fit a thumb. "I used to wear those," said {hero}. It seemed very unlikely. {aside}
pet: {pet} tried out the cot, and was asked to leave.

page: 8
scene: place day medium | hero stand surprised | baby sleep sleepy | all
text: Then one day, the baby arrived, right there {place.in}. {hero} had been promised somebody to play with. This looked more like a cross <beetroot|tomato|potato> in a blanket. ["Is it finished?" asked {hero}.] [Everybody laughed, although it had been a perfectly serious question.] {aside}
helper: {helper} said, "Aaah," for about an hour.
pet: {pet} kept a safe distance.

page: 8
scene: place day close | hero hold curious +book | baby stand content
text: {hero} decided to write a report. "Teeth: none. Hair: not really. Jokes: none. Hobbies: <milk|milk and yelling>." When the baby burped, everybody said, "Well done!" {hero} did a much better one, and got no thanks at all. [It seemed that there was one rule for babies, and another for everybody else.] {aside}
item: "Want to {item.use}?" {hero} asked. The baby dribbled.

page: 11
scene: place day wide | hero stand sad | baby stand happy | props gift balloon
text: Visitors came with presents, and every present was the wrong size. "And how do you like being the big one?" they asked, without waiting to find out. {hero} tried being the small one again, but the little hat wouldn't go past {hero.their} ears. [That went in the report, too.]

page: 8
scene: place sunset medium | hero sit sad | props blocks
text: The worst part was "in a minute". Everything was in a minute now. {hero} built the tallest tower of {hero.their} life, and by the time the minute came, it had fallen down. [{hero} wrote, "Not recommended."] [Then {hero.they} underlined it, and went to sit behind the curtain.] {aside}
helper: {helper} had fallen asleep halfway through a sentence.

page: 10
scene: place sunset close | hero hug content | grownup hug content
text: "Is there enough love for both of us?" asked {hero}. "Or do I get half?" {grownup} pulled {hero.them} close. "It isn't like cake. The baby brought a whole new lot. Yours is still yours, and nobody else can ever have it." [{hero} checked, and it did feel the same size.]
text: {hero} asked the big question at last. "Do I only get half the love now?" The answer came with an enormous hug. Love wasn't like cake, it turned out. The baby had brought a whole new lot, and {hero}'s was still {hero}'s. [It did feel the same size.]

page: 8
scene: place night wide | baby stand sad | hero think worried | all
text: One evening, the baby would not stop crying. The grown-ups tried milk. They tried jiggling, and a song about a <duck|sheep|bus>. "WAAAH!" said the baby. [The windows rattled.] [It was astonishing that so much noise could come out of something so small.] {aside}
helper: {helper} tried a funny face, which made it worse.
item: Somebody even {item.used}.
pet: {pet} hid.

page: 13
scene: place night close | hero think curious | baby stand sad
text: {hero} was on the way out, with a cushion over each ear. But then {hero.they} looked back at the small, red, bewildered face. Everything had changed for the baby too, and nobody had asked the baby, either. [{hero} knew exactly how that felt.]

page: 8
scene: place night medium | hero sit content | baby stand curious
text: {hero} put down the report and leaned over. "I know," {hero.they} said quietly. "It's all new, and it's a bit much. But I've been here for years, and it's a good family. I'll show you round." The baby stopped, right in the middle of a WAH.

page: 12
scene: place night wide | hero point happy | baby stand curious | all
text: So {hero} gave the tour. "That's the ceiling, which you know. That's where the biscuits are hidden. Those are your feet, and they go everywhere with you." The baby listened as though {hero} was the cleverest person alive. {aside}
helper: "And here we have {helper}. You'll get used to it."

page: 8
scene: place night close | baby stand happy | hero hug laughing
text: Five tiny fingers closed round one of {hero}'s, and held on tight. Then the baby did something new. It was gummy and lopsided, and it was the very first smile, and {hero} got all of it. [Nobody had to say "in a minute". Everybody was looking.]

page: 14
scene: place day medium | hero cheer laughing | baby cheer laughing
text: After that, {hero} was the family expert. Only {hero} knew that the baby liked <sneezes|the word "pickle"|being hummed at>, and couldn't stand hats. Of course, there was still a lot of yelling, and some truly astonishing smells. [Experts are allowed to leave the room for those.] {aside}
item: One day, they would {item.use} together.

page: 15
scene: park day wide | hero cheer laughing | grownup stand happy | props ball
text: There were still things that only a big one could do. {hero} could eat ice cream, tell jokes and stay up for one more chapter. And on Saturday there was a whole hour just for {hero}, with no "in a minute" in it anywhere.

page: 16
scene: bedroom night close | hero hold content +book
text: That night, {hero} got out the report and made a few changes. "Teeth: still none. Grip: excellent. Favourite person: me." At the bottom, there was a space for the final decision. {hero} chewed the pencil for a while, and then wrote, "We'll keep this one."

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: At last the whole house was quiet. In one bed was somebody very small, with everything still to learn. In another was somebody just the right size, who had been loved first and would be loved always. They both gave exactly the same yawn, and they both fell fast asleep.
