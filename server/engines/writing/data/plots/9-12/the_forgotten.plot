# A fading stranger is looking for whoever made it up, and the hero is slow to guess who.
themes: magic, lost, lonely, art, night, wish, sleepy
title: The {friend.label} Who Was Fading
title: {hero} and the Half-There {friend.label}
title: Whoever Made You Up
setting: {Place}, at the time of day when things look thin
place: any = forest, park, garden
friend: any = dragon, unicorn, tiger
about: who is looking for somebody from long ago
thing: any = kite, drum, lantern
extra: clerk = old man, Mr Tennant, he
extra: pal = girl, Saskia, she

page: 12
scene: place sunset wide | hero stand surprised | friend stand worried
text: {hero} had recently given up a number of things for being childish, and was finding life rather quiet. {Hero.they_were} dawdling {place.in} one evening, thinking about nothing, and almost went straight into {friend.intro}. {premise} What was really remarkable was that {hero} could see {place.spot1} quite clearly through {friend.their} middle. "Don't stare," said {friend}. "I know that I'm fading. I was hoping you might help me to find out why."

page: 12
scene: place sunset close | friend stand sad | hero think curious
text: It appeared that {friend} had been made up. Somebody had invented {friend.them}, years ago, and had then stopped, and without that person {friend.they} would be gone by the end of the week. "I can't remember who it was," said {friend}. "That was the first part to go." {hero} explained that {hero.they} didn't believe in that sort of thing. "No, I can tell," said {friend}, whose {friend.part} had just turned a little more transparent. "But are you busy?"
helper: {helper} could see only a sort of shimmer, but politely said hello to it.
pet: {pet} could see {friend} perfectly well, and behaved as though they had met before.

page: 13
scene: place day medium | hero hold curious +book | friend stand content
text: {hero} decided to treat it as a problem in logic. Whoever had invented {friend} must have left clues, the way that a painter leaves brushmarks, so {hero.they} made a careful examination. {friend} was much better on the left side than on the right, where the inventor had evidently got bored. {Friend.they} could count up to twelve, after which came "lots". "Somebody of about four," {hero} concluded, "and not very bright." {friend} said stiffly that {friend.they} remembered them as a genius.

page: 12
scene: place day wide | friend cheer happy | hero stand curious | props thing
text: "What did you do together?" asked {hero}. {friend} brightened, quite literally. "We {thing.used}, mostly. And whenever they were frightened, I {friend.skilled}, and said ‘{friend.sound}' until it went away." {Friend.they} demonstrated. It was an absurd performance, and {hero} was annoyed to find that {hero.their} shoulders had come down from around {hero.their} ears. There was something about it, like a smell that you can't place. {Hero.they} wrote down "Inventor easily pleased," and moved on.
item: "And on special days we {item.used}," {friend} added, so they tried that too, in case it jogged anything.

page: 14
scene: town day wide | hero wave worried | pal stand laughing | friend stand worried
text: Asking around was agony. {hero} had to go up to people of {hero.their} own age, and enquire whether they had ever owned an imaginary {friend.kind}. Most of them said, "No," very quickly, and looked to see who was listening. But {pal}, who was the most sophisticated person {hero} knew, caught up with {hero.them} afterwards. "Mine was a horse called Mr Biscuit," she muttered. "If you see him, tell him I didn't mean it. And if you tell anybody else, I'll deny it."

page: 12
scene: castle day medium | clerk stand content | hero stand curious | friend stand worried | props box book
text: On Wednesday they tried the Lost Property Office, which has a back room that most people don't ask about. {clerk} showed them along the shelves, past the invisible dogs and the kingdoms that used to be under tables. "It's nobody's fault," he said. "They grow up, and they think they have to choose." He looked {friend} up in a ledger, and then peered at {hero} over his glasses, for rather a long time. "I'm not allowed to give out names," he said.
helper: {helper} recognised something on a high shelf, and went very quiet.

page: 17
scene: castle day close | clerk point content | hero think worried
text: "What happens to them, if nobody comes?" {hero} asked, while {friend} was out of earshot. "Nothing dreadful," said {clerk}. "They turn into a feeling that you get on certain afternoons. It's the owners I'm sorry for. They throw out the toy, which is reasonable, and they don't notice that they've thrown out the thing that made the toy go." He blew the dust off the ledger. "Then they come here at forty-five, asking if anybody has handed in their ideas."

page: 12
scene: place sunset wide | friend stand sad | hero point worried
text: By Friday, {friend} was little more than an outline, like breath on a window, and {hero} had become furious with the inventor. "What sort of person makes somebody, and gets them to love them, and then just wanders off?" {hero.they} demanded. "Don't," said {friend}. "They had such a lot to do. There was reading, and shoelaces. I was proud every time they didn't need me." {Friend.their} voice was very faint. "I only wanted to see how they turned out."

page: 15
scene: place night medium | friend stand sleepy | hero sit sad
text: They stayed out until the first stars, because neither of them liked to say that there might not be another evening. {friend} had begun to lose words, and had to go round them. To keep {friend.them} company, {hero} talked about {hero.their} own life: who had said what at school, and how tiring it was to be always checking whether things were still all right to like. "You sound nice," said {friend} drowsily. "I hope mine turned out like you."

page: 12
scene: bedroom night close | hero hold surprised +letter | props box
text: That night, {hero} couldn't sleep, and went to move the box of childish things that was waiting by the door to be given away. The bottom fell out. There, among the rubble, was a drawing in wax crayon, much better on the left side than on the right. It showed a large, smiling {friend.kind}, next to a small person with enormous hands. Underneath, in letters that faced in various directions, somebody had written, "{friend} and ME."
pet: {pet} gave {hero.them} a look that plainly meant, "At last."

page: 12
scene: bedroom night medium | hero sit sad | props letter
text: It came back all at once, like the feeling in a cold hand. There had been a landing, with a shadow on it that {hero} didn't like, and {hero.they} had needed somebody large to go past it with. There had been hundreds of afternoons. And there had been no quarrel and no goodbye, just a day when {hero.they} had said, "Wait there, I'll be back in a minute," and had gone off to learn to ride a bicycle. All this week, {hero} had been hunting for a heartless villain. It had not crossed {hero.their} mind to try the mirror.

page: 12
scene: place night wide | hero walk worried +torch | pal stand surprised
text: {hero} was back {place.in} as soon as it was light, but there was nobody to be seen, except for some people from school, who were meeting for an early match. {Hero.they} knew what had to be done, and that it would have to be done out loud. It would be all round the class by Monday. {hero} thought about that for one full second. Then {hero.they} filled {hero.their} lungs, and bellowed, with all the actions, "{friend.sound}! {friend.sound}! It was me! I made you up!"

page: 18
scene: place day medium | hero stand worried | pal stand curious
text: Nothing happened, except that somebody sniggered. {hero} stayed where {hero.they_were}, with a burning face, and realised that shouting wasn't enough. {Hero.they} would have to do it properly, as {hero.they} used to. So {hero.they} shut {hero.their} eyes and imagined {friend}, slowly, from one end to the other, with all the skill of somebody who now knew about perspective. It was like using a leg that has gone to sleep. First it was numb, then it prickled, and then it took the weight.

page: 12
scene: place day wide | friend cheer laughing | hero hug laughing | props thing
text: The colour came back from the edges inwards, going over the lines a bit. {friend} looked down at {friend.themself}, and then for a long time at {hero}. "Oh," {friend.they} said. "It's you. You've got so many teeth." "I'm sorry," said {hero}. "I said that you were invented by somebody not very bright." "And you spent a whole week helping a stranger that you didn't even believe in," said {friend}. "So that's how you turned out. I knew you were a genius."

page: 12
scene: place day medium | hero sit content | friend stand content | props thing
text: For old times' sake, they {thing.used}, and it was lovely, and they both knew that it didn't quite fit any more. "I can't be four again," said {hero}. "Good heavens, no," said {friend}. "It was exhausting. I don't need you to play with me, you know. I just need a job." {hero} thought about it. There must be some use, even at {hero.their} age, for somebody who could look at an ordinary thing and see what else it might be.
item: To get into practice, they {item.used}, and {friend} suggested eleven improvements.
helper: {helper} could see {friend} quite clearly by now, and said that it explained a lot.

page: 16
scene: school day medium | hero stand content | pal stand happy
text: It was all round the class by Monday, as predicted. For two days, people said "{friend.sound}" whenever {hero} came into the room, and {hero} found that if {hero.they} said it back, cheerfully, there was nowhere much for the joke to go. On the third day, {pal} asked in an offhand way whether {hero.they} happened to know the opening hours of the Lost Property Office. She was carrying an apple, and she doesn't like apples.

page: 12
scene: bedroom sunset close | hero hold happy +book | friend stand happy
text: So {friend} moved in, somewhere just behind {hero}'s left ear, where there was plenty of room. {Friend.they} can't often be seen these days, but that is because {friend.they_are} working. When {hero} is stuck on a problem, and a ridiculous answer pops up that turns out to be right, that is {friend}. When a dull afternoon suddenly seems to have a door in it, that is {friend} too. Teachers have started writing "original" on {hero}'s work, not always as a compliment.

page: 19
scene: bedroom day medium | hero hold content +box
text: {hero} went through the box again, more slowly this time. Most of it really was finished with, and went off to be loved by somebody smaller, which is the proper thing. But {hero.they} kept back three or four items, for no reason that would stand up in court. Growing up, {hero.they} had begun to think, might be less like moving house and more like a tree. You get bigger by adding rings, and all the earlier trees are still inside.

page: 20
scene: bedroom night close | hero hold content +paintbrush | friend stand curious
text: One wet evening, {hero} got out some good pencils, and offered to redraw {friend} properly, with shading, and both sides the same. {friend} was touched, and thought it over. "Could you just do something about my {friend.part}?" {friend.they} said. "It's always been on backwards. But leave the rest. I like being able to see where you were trying." So the old drawing went up on the wall, with one small correction, in the place where the light falls last.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: {hero} is much too old to need anybody at bedtime, of course. It's just that sometimes, when the light is off and the day is still buzzing, there is a comfortable sort of weight at the end of the bed. Nothing needs to be said. The worries look in, see who is on duty, and decide to try somewhere else. And very softly, from behind one ear, comes a familiar, ridiculous sound, over and over, until {hero} is asleep.
