# Somebody keeps wrecking the friend's attempts, and the hero works out who is afraid of success.
themes: invention, building, wish, flying, mystery, race
title: The {friend.label} and the Saboteur
title: {hero} and the {friend.label}'s Last Attempt
title: Attempt Number Twelve
setting: {Place}, where a great plan keeps going wrong
place: any = meadow, beach, town
friend: any = penguin, robot, badger
about: who has been nearly ready for a very long time
goal: any = fly to the moon, break the world record
extra: rival = parrot, Dr Vane, he

page: 12
scene: place day wide | hero stand curious | friend stand happy | props box map
text: {hero} had answered an advertisement that said: "Assistant wanted, must not laugh." That was how {hero.they} came to be {place.in} one morning, being shown round by {friend.intro}. {premise} {friend} had one great ambition, which was to {goal}, and to do it so well that nobody would ever forget it. There were charts, models and eleven boxes of equipment. "There's just one difficulty," said {friend}. "I have an enemy."

page: 12
scene: place day close | friend point worried | hero hold curious +book
text: There had been ten attempts so far, and every one had been wrecked on the night before. A vital rope had been untied. The charts had been swapped for a knitting pattern. Once, the entire store of {friend.food} had been posted to Norway. "Whoever it is knows my every move," said {friend}, with what sounded almost like pride. {hero}, who had read a great many detective stories and had been waiting all {hero.their} life for this, turned to a fresh page.
helper: {helper} offered to guard the equipment in shifts.
pet: {pet} was ruled out as a suspect, and seemed insulted.

page: 12
scene: place day wide | friend cheer laughing | hero cheer happy | props rope box
text: In the meantime, they trained for attempt number eleven, and {hero} discovered something unexpected: {friend} was good. {Friend.they} could {friend.skill} without even thinking about it, and knew more about the subject than any book. They worked from breakfast until dusk, arguing happily and eating at odd times. In the evenings, {friend} would describe how it was going to be, on the great day, until {hero} could practically see it. They were the best weeks of the year.
item: As part of the training they {item.used}, for reasons that {friend} said would become clear.

page: 13
scene: town day medium | rival stand surprised | hero point curious
text: The obvious suspect was {rival}, who had once called {friend} "a hobbyist" in a magazine. {hero} followed him for three days, and learned only that he was having singing lessons, and needed them. Finally {hero.they} accused him outright. "Sabotage?" he said. "My dear child, I'd give anything to see it done. I only wrote that article to annoy {friend} into getting on with it. {Friend.they} could have managed it six years ago, you know."

page: 12
scene: place day medium | hero stand surprised | friend stand content | props box
text: On the morning of the eleventh attempt, they arrived to find everything covered in treacle. {hero} could have howled. {Hero.they} turned to comfort {friend}, and caught, just for an instant, an expression that didn't belong there. It was the look of somebody who has been told that the test is cancelled. Then it was gone, and {friend} was shaking a {friend.part} at the sky. "Foiled again! Ah, well. We'll just have to start from the beginning."

page: 12
scene: place day close | hero hold curious +magnifier | props box
text: {hero} searched the scene inch by inch. The lock had not been forced, and none of the alarms had gone off, although there were nine of them and only two people knew where they were. There were no strange tracks on {place.ground}, only the ones that were always there. {Hero.they} wrote "Leaves no trace" in the notebook, and looked at it for a while. Then, slowly, and rather wishing that {hero.they} hadn't thought of it, {hero.they} added, "Or doesn't need to."

page: 14
scene: place sunset wide | hero hold curious +bucket | friend stand happy
text: Cleaning up took a week, and it gave {hero} time to notice things. The treacle had gone everywhere except on the one chart that would have been impossible to replace. The enemy had also been careful of a family of {place.locals}, and had put the lid back on the tin. When {hero} went through the records, it was the same each time: nothing had ever been harmed that couldn't be mended. It was the most considerate villain that {hero.they} had ever heard of.

page: 17
scene: bedroom night close | hero think worried | props book
text: {hero} wrote down what {hero.they} knew. The enemy had a key. The enemy knew the date of every attempt, even the secret ones. The enemy loved the equipment. There was only one name that fitted, and {hero} spent an hour trying to think of another, in the way that you keep looking for your shoes in the same cupboard. In books, the detective always enjoyed this part. The books did not mention what it was like when you were fond of the answer.

page: 12
scene: place night wide | hero sit worried +torch | props box
text: Before attempt number twelve, {hero} announced loudly that {hero.they_were} going home for an early night. Then {hero.they} doubled back and hid behind {place.spot1}, with a flask and a torch. Hours went by. Somewhere in the darkness, {place.sound}. {hero} had lost all feeling in one foot, and had almost begun to hope that {hero.they_were} wrong, when a shape came {friend.moving} softly out of the shadows, pushing a large bag of feathers.
helper: {helper}, on guard, had been sent a mysterious free ticket to the cinema.
pet: {pet} recognised the shape at once.

page: 12
scene: place night close | hero hold sad +torch | friend stand surprised
text: {hero} switched on the torch. For a while, neither of them spoke, and a single feather came down between them. "I expect you're wondering," said {friend}, "why I'm disguised as myself." {hero} didn't laugh; it had been in the advertisement. "I spent a week scrubbing off that treacle," {hero.they} said. "I lay awake worrying about you. You might at least tell me why." {friend} seemed to shrink, like a tent when the pole is taken out.

page: 12
scene: place night medium | friend stand sad | hero sit curious
text: "You think I'm afraid that it won't work," said {friend}. "I was, the first time. But now I'm afraid that it will. I've always been the one who is going to {goal}. What am I, the day after?" {Friend.they} looked round at the boxes. "And when it's over, nobody needs an assistant. You'll go home, and there won't be any reason for you to come back. It's been so nice, you see, being nearly ready."

page: 15
scene: place night wide | hero think sad | friend stand sad
text: {hero} wanted to say that this was ridiculous. But {hero.they} thought of a certain notebook at home, a beautiful one with a marbled cover, which {hero.they} had been given two birthdays ago and had never written in. As long as it stayed empty, it had the best story in the world inside it. Perhaps everybody had a bag of feathers somewhere. {friend} had simply been more organised about it than most people, and had bought in bulk.

page: 12
scene: place night close | hero point content | friend stand surprised
text: It would have been easy to keep the secret, and go on having lovely weeks for ever. "I resign," said {hero}. {friend} flinched. "So I'm not your assistant now, and I'll be here on Thursday anyway. I'll be here if it works, and if it doesn't. That's just called being friends, and you don't need any equipment." {Hero.they} held out the torch. "I'm going to bed. I won't guard anything. It's up to you what I find in the morning."

page: 18
scene: bedroom night wide | hero think worried | in bed
text: Leaving was the hardest thing that {hero} had ever done. All night {hero.they} itched to go back, to sit on the boxes and make sure. But if {friend} only went ahead because somebody was watching, it would be {hero}'s attempt, with {friend} as a passenger. Some things can't be done for people, however much better you would be at it. {hero} turned the pillow over eleven times, and dreamed about being chased by a mattress.

page: 12
scene: place day wide | friend cheer happy | hero cheer laughing | all | props box
text: In the morning, everything was exactly where they had left it, apart from a new and very plump cushion. {friend} looked dreadful, and completely determined. There was a moment at the start when nothing seemed to be happening, and a moment in the middle when far too much was. And then, at eight minutes past ten, in front of everybody, {friend} {goal.did}. It was not quite how either of them had imagined it. It was real, which was better.
helper: {helper} made enough noise for a whole stadium.
item: Afterwards they {item.used}, purely for fun this time.

page: 16
scene: place sunset medium | friend stand content | hero sit content
text: "How do you feel?" asked {hero}, when the crowd had gone. {friend} checked carefully. "Marvellous," {friend.they} said, "and a bit empty, like a house after a party." "Is it as bad as you thought?" "It's about as bad. But I had thought that it would be the only feeling, and there's quite a lot else." They shared some {friend.food}, or at any rate {friend} did, and watched the light fade on eleven boxes that nobody needed any more.

page: 19
scene: town day close | friend stand worried | hero stand laughing | props letter
text: There were some apologies to make. {friend} wrote to everybody who had ever been suspected, which took most of a week, and also to a puzzled family in Norway. {hero} had thought that people would be angry, and a few were. But a surprising number wrote back to say that they had an enemy of just the same sort, who kept hiding their running shoes or their half-finished novels, and to ask how {friend} had got rid of {friend.theirs}.

page: 12
scene: place day medium | hero wave happy | friend cheer surprised
text: On Thursday, {hero} went {place.to} at the usual time. {friend} was there, pretending not to be looking out for anybody. There were no charts and there was nothing to test, and for a few minutes they were both rather shy. Then {hero} wondered aloud what was underneath {place.ground}, and {friend} said that there must be a way of finding out. "It might not work," {hero} warned. "It might," said {friend}. "I'm prepared to risk it."

page: 20
scene: bedroom night close | hero hold content +book
text: That evening, {hero} hunted out a notebook that {hero.they} had always thought too good to use. The first page was as smooth and white as a fresh fall of snow, and {hero.they} could think of several excellent reasons for leaving it until the weekend. {Hero.they} recognised the voice at once. "Not tonight, thank you," {hero} told it, and wrote a sentence. It was not the best sentence in the world, but it was there, and it wanted another one.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: Getting into bed, {hero} found a small white feather caught in one sleeve. {Hero.they} held it up, and blew, and watched it climb into the dark and hang there, as if making up its mind. Then it began to come down, rocking gently from side to side, in no hurry at all. It was nearly ready to land, and nearly ready, and nearly ready. {hero} was asleep before it did.
