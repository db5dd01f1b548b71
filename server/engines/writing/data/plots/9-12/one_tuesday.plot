# The price of the thing is one ordinary day, which turns out to be holding up a good deal.
themes: treasure, wish, birthday, food, lost, magic
title: The Price of the {thing.name}
title: {hero} and the Tuesday {thing.name}
title: One Ordinary Tuesday
setting: {Place}, and a stall that was not there yesterday
place: any = town, park, beach
thing: any = skateboard, guitar, telescope
extra: dealer = fox, Mr Farthing, he
extra: pal = girl, Imogen, she

page: 12
scene: place day wide | hero stand surprised | dealer wave content | props thing tent
text: The stall had not been {place.in} the day before, and it had an air of not intending to be there for long. It was kept by a fox in fingerless gloves. {hero} would have gone straight past, if it hadn't been for {thing}. {premise} {Hero.they} had wanted things before, but never like this, with {hero.their} whole skin. {Hero.they} turned out {hero.their} pockets, and found forty pence and a button. "Oh, I don't take money," said the fox.

page: 12
scene: place day close | dealer point happy | hero think curious | props thing
text: His name was {dealer}, and he dealt in days. "Nothing that you'd miss," he said. "I don't touch birthdays. Just some ordinary Tuesday from a few years back, when nothing happened. You've got hundreds, and when did you last use one?" {hero} tried to remember a single Tuesday, and couldn't. It seemed almost unfair on him. They shook on it, and there was a tiny tug behind {hero.their} eyes, like a loose thread being pulled, and the fox corked a small bottle.
pet: {pet} had disliked the fox on sight, and made no secret of it.

page: 13
scene: place day medium | hero stand curious | dealer stand content | props box
text: The back of the stall was lined with bottles, all glowing faintly, like a chemist's shop at dusk. "Who buys them?" asked {hero}. "Older people, mostly," said {dealer}. "They'll pay anything. You would think that they'd want weddings and so forth, but no. It's always, ‘Have you got one where it's raining, and everybody's home, and somebody is looking for the scissors?'" He shrugged. {hero} thought that old people were very strange, and forgot about it.

page: 12
scene: place day wide | hero cheer laughing | props thing
text: For a week, it was the best bargain that anybody had ever made. {hero} {thing.used} before school and after school, and thought about {thing} in between. {Hero.they} checked {hero.their} memory from time to time, as you might feel for a gap with your tongue, but everything important seemed to be there: holidays, Christmases, the capital of Peru. {Hero.they} even began to wonder what {hero.they} might get for a few wet Wednesdays, or the whole of one February.
item: In between, {hero.they} {item.used}, and felt like the luckiest person alive.
helper: {helper} admired the bargain, but did ask what it had cost.

page: 14
scene: kitchen day medium | hero think curious | props cup bowl
text: The first sign was so small that {hero} hardly noticed. {Hero.they} had always cut {hero.their} toast into triangles, and one morning {hero.they} couldn't think why, and did squares. Then there was a tune that {hero.they} used to hum on the stairs, which now stopped after three notes. A grey pebble on the windowsill, which had been there for years, suddenly looked like any other pebble. {Hero.they} very nearly threw it out, but something made {hero.them} put it in a pocket instead.

page: 12
scene: school day medium | pal cheer laughing | hero stand worried
text: On Monday, it began to drizzle, and {hero}'s best friend, {pal}, turned round with shining eyes and said, "Good weather for snails, Your Majesty!" She waited. It was obviously {hero}'s turn to say something, and had been hundreds of times before. "What?" said {hero}. {pal} laughed, and then stopped laughing. "Very funny," she said. {hero} looked at her, and had the most peculiar thought. She seemed nice enough, but why exactly were they friends?

page: 12
scene: bedroom night close | hero think worried | props thing book
text: That night, {hero} went through {hero.their} memory properly, like somebody counting the spoons after a burglary. {Hero.they} could find the time before {pal}, when she had been merely a girl in the same class. {Hero.they} could find the time after, when they were inseparable. But between the two there was a small, clean gap, about the size of an afternoon, and everything on the far side of it had come slightly adrift. {hero} looked across the room at {thing}, and for the first time wondered why a fox would be so pleased with such a bad bargain.

page: 17
scene: park day wide | hero stand worried | pal stand sad
text: It spread like a ladder in a pair of tights. {hero} could remember all the things that they had done together, but it was like reading about them in somebody else's diary. {Hero.they} became very polite. {Hero.they} said, "Thank you so much," when {pal} passed the glue, and she looked as if she had been slapped. By Thursday, she had started having lunch with other people, and {hero} felt only a mild regret, which was the most frightening thing of all.

page: 12
scene: place sunset medium | hero point worried | dealer stand content | props tent
text: {hero} found the fox taking down his awning. "You said that nothing happened on that day!" "Nothing did," said {dealer}, consulting the label. "It rained. You were kept indoors with some child you hardly knew, and you watched a snail go up a window." He held the bottle to the light. "Of course, I can't be responsible for what people go and build on them afterwards. It's generally the dull ones that turn out to be holding up the roof."
helper: "We thought there would be a catch," said {helper}, who had insisted on coming.

page: 15
scene: place sunset close | dealer point happy | hero think worried | props thing gem
text: "I'll tell you what I'll do," the fox went on. "It's only the loose ends that are bothering you. Let me have the rest of her, the whole set, and you won't feel a thing. I'd throw in anything on the stall." He said it quite kindly, and that was what made {hero}'s skin creep, because it was true. It wouldn't hurt at all. There would just be a girl at school, with a slightly sad face, whose name kept slipping {hero.their} mind.

page: 12
scene: place sunset wide | hero think sad | props thing
text: He would swap back, he said, but only until sunset. And here was the difficulty: {hero} still wanted {thing}, as fiercely as ever, and didn't particularly want {pal}. The wanting had gone into the bottle with everything else. {Hero.they} would be giving up something {hero.they} loved for someone {hero.they} felt nothing about. All {hero.they} had to go on was her face, when she had waited for the other half of the joke. Nobody looks like that over nothing.
pet: {pet} had already turned towards the stall, and was waiting.

page: 12
scene: place sunset close | hero hold content +thing | dealer stand surprised
text: "I'll have my Tuesday, please," said {hero}. The fox raised his eyebrows. "You don't even know if it's any good." "No," said {hero}, "but she does." {Hero.they} {thing.used} one last time, quickly, and then handed {thing.them} over, and it felt just as bad as {hero.they} had thought it would. {dealer} looked almost respectful. "Most people keep the goods," he said. "It's how I stay in business." He pulled out the cork.

page: 18
scene: school day close rain | hero sit laughing | pal sit laughing
text: It smelled of wet coats. There was the classroom window, and the radiator ticking, and a girl with a plaster on her chin. There was the snail. They had decided that it was a king, on a royal tour, and had made up a national anthem for it, and shared a piece of toast, cut into triangles. Afterwards, she had given {hero} a grey pebble, for no reason. Absolutely nothing had happened. It was the best day of {hero}'s life.

page: 12
scene: town sunset wide rain | hero wave laughing | pal stand surprised
text: It all came back in a rush, the rain and the window and the snail, and five years of friendship dropped into place on top. {hero} didn't stop until {hero.they} reached {pal}'s front door. She opened it a few centimetres. "And excellent weather," panted {hero}, "for the royal slime!" There was a dreadful pause. "You took your time," said {pal}, and her chin wobbled, and then she opened the door the rest of the way.

page: 12
scene: bedroom sunset medium | hero sit content | pal sit curious | all
text: {hero} told her everything, including the part about not caring, which was the hardest. {pal} listened with her arms folded. "You sold me," she said, "for {thing.a}." "I didn't know that it was you." "And then you swapped back, when you didn't even like me?" {hero} nodded. She thought about this for some time. "That's either the worst thing that anybody's ever done to me or the nicest," she said. "I'll let you know."
item: In the meantime they {item.used}, and it was not at all polite.
helper: {helper} quietly made some toast.

page: 16
scene: place day wide | hero stand content | pal stand curious
text: They went back the next morning, because {pal} had a number of things that she wished to say to the fox. But there was only a pale square on {place.ground}, and a smell of cork. Pinned to {place.spot1} was a receipt. "One Tuesday, returned," it said. "Condition: well used." Underneath, in smaller writing, he had added, "Between ourselves, it was the finest I ever handled. I should not have got a tenth of what it was worth."

page: 12
scene: place day medium | hero sit happy | pal sit happy
text: {hero} is saving up for {thing.a} in the usual way now, and at the present rate will get there in about three years. {pal} has contributed eleven pence, to show that there are no hard feelings. Most afternoons, they hang about {place.in}, not doing anything much. Every so often, in the middle of it, {hero} gets a prickle at the back of the neck, and wonders whether this is one of the days that is holding up the roof.

page: 19
scene: kitchen night wide rain | hero sit content | all
text: There is no way of telling, of course, which is the whole trouble. They don't come with labels. So {hero} has taken to treating them all with a certain amount of care, as you would a box of eggs. Last week it rained, and everybody was at home, and somebody was going from room to room looking for the scissors. {hero} knew where they were, but waited a minute before saying so, just to let it go on.

page: 20
scene: bedroom night close | hero hold content +stone
text: On the windowsill, between a dead battery and a library book, there is a small grey pebble. Visitors sometimes pick it up and turn it over, to see if there is a fossil in it, and then ask what is special about it. "Nothing," says {hero}, and takes it back, and puts it down in exactly the same place. It is perfectly true. {Hero.they} wouldn't part with it for everything on the stall.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: Tonight, {hero} lay in bed and looked over the day that had just finished. Nothing had happened in it. There had been some weather, and some lunch, and somebody had said something that was only funny if you were there. {Hero.they} put it away carefully with all the others, rows and rows of them, glowing faintly in the dark. Outside, a snail was setting off up the window, with the whole night ahead of it, and {hero} slept.
