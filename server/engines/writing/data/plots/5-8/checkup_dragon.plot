# The hero goes first at the appointment to show a frightened dragon how it is done.
lessons: doctor, dentist
title: {hero} Goes to the {topic}
title: The Dragon Who Was Scared of the {topic}
title: After You, Said the Dragon
setting: {Place}, with something large in the waiting room
place: any = clinic
topic: any = doctor
extra: dragon = dragon, Bernard, he
extra: medic = doctor, Dr Anand, she

page: 8
scene: living_room day medium | hero think worried
text: Today {hero} was going to see the {topic}. {premise} {Hero.they} had explained that {hero.they_were} far too busy, and had even offered to send <a photograph|a teddy|a nice letter> instead. [But apparently you have to go in person.]

page: 9
scene: town day wide | hero walk worried | all
text: {hero} took as long as possible to get there. {Hero.they} lost a shoe, found it, and lost the other one. All the way, the what-ifs buzzed round {hero.their} head like flies round a bun. [The more {hero.they} flapped at them, the more of them there seemed to be.] {aside}
helper: "We'll be with you the whole time," said {helper}.
pet: {pet} had been to the vet, and understood.

page: 8
scene: place day wide | hero sit worried | dragon stand worried | props book
text: The waiting room {place.in} had six chairs, a pile of comics and a pot plant. The pot plant was trembling. It also had a long green tail. ["I'm not here," said the pot plant.] [A little curl of smoke drifted up from behind the leaves.] {aside}
helper: {helper} moved along to make room for the tail.
pet: {pet} stared.

page: 8
scene: place day medium | dragon stand worried | hero stand curious
text: It was a dragon called {dragon}. "I'm not scared," he said. "I've frightened eleven knights. I just happen to like it behind this plant." His knees were knocking so hard that the comics slid off the table. ["I'm a bit scared too," said {hero}.] [It was surprisingly comforting to say so to somebody the size of a caravan.]

page: 10
scene: place day close | dragon point worried | hero think curious
text: "I've heard that they turn you inside out," whispered {dragon}, "and hang you on a line." "I don't think they do," said {hero}. "Then why do they call it a check-UP?" It was funny, but the sillier {dragon}'s worries got, the smaller {hero}'s felt.

page: 11
scene: place day medium | hero sit content | dragon sit worried
text: "Try breathing out slowly," said {hero}, "as if you're cooling soup." {dragon} breathed out slowly, and toasted the noticeboard. "That's the idea," said {hero}. "Perhaps point it at the ceiling." [The receptionist, who had seen everything, quietly opened a window.] {aside}
item: To pass the time, they {item.used}.

page: 8
scene: place day wide | medic wave happy | dragon stand surprised | hero stand worried
text: The door opened. "Who's next?" asked {medic}. {dragon} tried to climb inside a comic. {hero}'s tummy turned over, but somebody had to show him. "I'll go first," {hero.they} said. "You can watch." [{Hero.their} legs were not at all sure about it, but they came along anyway.] {aside}
helper: {helper} came in too.

page: 8
scene: place day close | hero point curious | medic stand happy
text: "Please will you tell me everything before you do it?" asked {hero}. "And stop if I put my hand up?" "That's a deal," said {medic}. She showed them all her tools, and what each one was for. [Not one of them was for turning people inside out.]

page: 13
scene: place day medium | medic hold happy +torch | hero sit laughing | dragon stand curious
text: She shone a little light, and {hero} said, "Aaah." "What can you see?" called {dragon}, with his wings over his eyes. "One tongue," said {medic}, "and I think somebody had <toast|cereal|a banana> for breakfast." ["She's a wizard," breathed {dragon}.]

page: 8
scene: place day medium | hero sit content | medic stand content | dragon stand worried
text: One part was cold, and one part tickled. One part wasn't very nice, so {hero} wiggled {hero.their} toes and counted slowly to ten. It was over by seven. ["All done," said {medic}.] [{hero} was so surprised that {hero.they} carried on counting, all the way to twelve.] {aside}
item: {Hero.they} thought hard about the last time {hero.they} {item.used}.
helper: {helper} counted along.

page: 12
scene: place day close | dragon stand curious | hero stand happy
text: "Was it dreadful?" asked {dragon}. {hero} thought about it, because he deserved the truth. "There was one bit I didn't like," {hero.they} said. "But it was much shorter than the worrying." [{dragon} had been worrying since the Middle Ages.]

page: 8
scene: place day wide | dragon cheer laughing | hero hug laughing | medic hold happy +torch
text: So {dragon} had his turn, while {hero} held his claw. The trouble was only a bit of old shield, stuck behind a tooth. Ping! They each got a sticker saying I WAS BRAVE. [{dragon} had been putting up with that toothache for three hundred years.] {aside}
pet: {pet} got one for waiting.
item: Afterwards, they {item.used} to celebrate.

page: 14
scene: place day medium | dragon think curious | medic stand content | hero stand happy
text: "I can't take this," said {dragon}. "I wasn't brave. I was frightened the whole time." "That's the only way to get one," said {medic}. "If you aren't frightened, it's just a Tuesday." [{dragon} stuck it proudly on the end of his nose.]

page: 15
scene: town sunset wide | hero cheer laughing | dragon cheer happy | all
text: {dragon} gave {hero} a lift home, high over the rooftops. "I have to go back in six months," he shouted. "Will you be there?" "If you like," said {hero}. "But you're going first." [{dragon} wobbled a bit, and then said that he would.]

page: 16
scene: living_room sunset medium | hero hold happy +torch | all
text: After tea, {hero} gave all the toys a check-up. Some of them were nervous, so {hero.they} explained everything first, and promised to stop if they put a paw up. [They were all fine, apart from a slight case of fluff.] {aside}
helper: {helper} had to say "Aaah" as well.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: At bedtime, {hero} put the sticker where {hero.they} could see it, and breathed out slowly, as if cooling soup. Far away, on top of a mountain, a dragon was doing the same, and making a small, warm glow. They both counted to ten, and were asleep by seven.
