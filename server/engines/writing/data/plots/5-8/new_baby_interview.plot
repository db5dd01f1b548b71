# The hero advertises the baby, interviews the applicants and finds that none will do.
lessons: new_baby
title: {hero} and the Spare {topic}
title: One {topic}, Hardly Used
title: {hero} Changes the Notice
setting: {Place}, with a notice on the gate
place: any = garden, living_room
topic: any = baby
extra: baby = baby, the baby
extra: pirate = pirate, Captain Barnacle, she
extra: penguin = penguin
extra: king = king, King Basil, he

page: 8
scene: place day wide | hero stand worried | baby stand sad
text: Everybody had promised that {hero} would love having a {topic}. {premise} Then the baby arrived, along with the noise and the smells, and all the best laps were taken. [{hero} had given it three whole weeks, which seemed more than fair.]

page: 9
scene: living_room day medium | hero think sad | baby sleep sleepy | props blanket
text: It was always "Shh, the baby's asleep," although nobody ever told the baby to shh when {hero} was asleep. The baby had even been given {hero}'s old blanket. {hero} hadn't looked at it for years, but {hero.they} had been just about to. {aside}
pet: {pet} felt much the same way.

page: 8
scene: place day medium | hero hold content +letter | baby stand curious
text: So {hero} put up a notice {place.in}. "One baby, hardly used," it said. "Leaks a bit. Free to a good home." {Hero.they} would interview everybody carefully, of course. [It was only pretend, but it felt extremely satisfying.] {aside}
helper: {helper} read it, and decided to stay nearby.
pet: {pet} checked that it said nothing about pets.

page: 8
scene: place day wide | pirate wave laughing | hero think curious | baby stand surprised
text: First came {pirate}. "I need a foghorn," she said, "and that one sounds perfect." "What would you do about bedtime?" asked {hero}. "Bedtime? We sing until dawn!" "That's no good," said {hero}. "This baby needs a nap at two." [The pirate stumped away.] {aside}
item: She had even offered to {item.use}.

page: 11
scene: place day close | hero think surprised | baby stand content
text: {hero} wrote "Too noisy" on the list. It was odd that {hero.they} had known about the nap, because {hero.they} certainly hadn't been paying attention. It must have just gone in by accident, like the words of an advert. [The baby blew a bubble, and looked at it.]

page: 8
scene: place day medium | penguin stand happy | hero point worried | baby stand worried
text: Next came a penguin. "I'd keep it on my feet," he said, "and give it lovely cold fish." "No, no, no," said {hero}. "It has to be milk, and it has to be warm, and afterwards you pat just here." [The baby burped, to show that this was correct.] {aside}
helper: {helper} agreed that {hero} was quite right.
pet: {pet} did not think much of him either.

page: 13
scene: place day wide | hero point laughing | baby stand laughing | props ball
text: There was a juggler, who was turned down immediately. There was an octopus, who would have been marvellous at nappies but lived somewhere too damp. There was a cuckoo, who turned out to be trying to leave one. [{hero} was amazed at how unsuitable people were.]

page: 8
scene: place sunset medium | king stand content | hero stand worried | baby stand curious
text: Last came {king}. He had a golden cot, nineteen nannies and a warm palace. {hero} went through the whole list, and couldn't find anything wrong at all. "Splendid," said the King. "I'll take it with me now." [{hero}'s tummy dropped like a lift.]

page: 10
scene: place sunset close | baby stand sad | hero think sad
text: The baby looked at {hero} over the King's shoulder, with one sock coming off. Who would notice that sock, in a palace? Who would know about the sneezing game, or that the ceiling needed to be looked at every morning? [Nineteen nannies, and not one of them would know.]

page: 8
scene: place sunset wide | hero point surprised | king stand surprised | baby cheer happy
text: "WAIT!" said {hero}. "There's one more question. Have you got somebody who's been a child in this family, and knows how it all works?" "Well, no," said the King. "Then I'm sorry," said {hero}, "but the position is filled." {aside}
helper: "Hear, hear," said {helper}.

page: 12
scene: living_room sunset close | hero hug sad | grownup hug content
text: Afterwards, {hero} owned up about the notice, and about the laps. Nobody was cross. It turned out that you can be fed up with somebody and still want to keep them, and that most families are made that way. [It also turned out that a lap has two sides.]

page: 8
scene: place sunset medium | hero hug laughing | baby cheer laughing | all
text: {hero} turned the notice over, and wrote, "NOT AVAILABLE." Then {hero.they} asked for a cuddle of {hero.their} own, and got an enormous one. [The baby was sick on {hero}'s sleeve, which is how babies say thank you.] {aside}
item: Then {hero} {item.used}, while the baby watched admiringly.

page: 14
scene: living_room night medium | hero hold content +blanket | baby sleep content
text: That evening, {hero} tucked the old blanket round the baby's feet. "It's only a loan," {hero.they} explained. "This is the best corner for chewing, and that stain is from before your time." [The baby tried the corner, and seemed to agree.]

page: 15
scene: living_room night wide | hero sit happy | all | props book
text: When the baby was finally asleep, there was half an hour that belonged only to {hero}. There was a story with no pictures of ducks in it, and a snack that needed teeth. {aside} [Being the oldest had certain advantages.]
helper: {helper} did all the voices.

page: 16
scene: bedroom night close | hero hold laughing +letter
text: A letter came from the palace. The King had settled for a tortoise, and was very happy, but he wondered whether {hero} would like a job as Chief Nanny. {hero} wrote back to say no, thank you. [{Hero.they_were} needed at home.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: If there had been a notice on {hero}'s door that night, it would have said, "One child, very much loved. Kind, funny, and the only one of its sort. Not available at any price, ever." But there was no need, because everybody knew. So the house grew quiet, and they all slept.
