# The hero is mistaken for an old hand by somebody even more lost, and has to own up.
lessons: first_day
title: {hero}'s Guide to {topic}
title: {hero} and the First Day at {topic}
title: Room Forty-One
setting: {Place}, which has far too many corridors
place: any = school
topic: any = secondary school
extra: newboy = boy, Osric, he
extra: cool = girl, Zadie, she
extra: caretaker = old man, Mr Baptiste, he
extra: teacher = teacher, Dr Moss, she

page: 12
scene: bedroom day medium | hero stand worried +backpack
text: {hero} had prepared for {hero.their} first day at {topic} as other people prepare for the South Pole. {premise} {Hero.they} had packed {hero.their} bag four times, and had practised an expression in the mirror, slightly bored, with one eyebrow up. The plan was simple. If {hero.they} never asked a question, never looked surprised and never stopped moving, nobody would be able to tell that {hero.they_were} new. It could be kept up, {hero.they} reckoned, for about five years.

page: 12
scene: place day wide | hero walk worried +backpack
text: Nothing had prepared {hero.them} for the noise. There seemed to be more people {place.in} than {hero} had met in {hero.their} entire life, and some of them had moustaches. They all poured along together, shouting, like a river that knew where it was going. At {hero.their} old school, {hero} had known which tap dripped and which dinner lady gave extra. Here {hero.they} didn't even know how to be early. {Hero.they} put on the expression, and plunged in.
helper: {helper} had said, "Just be yourself," which was no help to somebody in disguise.
pet: {pet} was at home, with no idea how lucky that was.

page: 13
scene: place day close | hero hold worried +map
text: The timetable appeared to be in code. It said that {hero} should be in Room 41, for something called "Hum", with somebody called "DMo". There was a map, but looking at it would have given the game away, so {hero} had to take it in by glimpses, inside {hero.their} bag, like a spy eating a sandwich. Room 40 was easy to find, and so was Room 42. Between them was a stretch of blank wall, with a poster about resilience.

page: 12
scene: place day medium | newboy stand worried | hero stand content
text: The expression worked, and that was the trouble. "Excuse me," said a boy whose blazer came down to his knuckles. "You look as if you know your way around. I'm {newboy}. Could you take me to Room 41?" It was the very room that {hero} had been failing to find. This was the moment to say so. But nobody had ever told {hero} that {hero.they} looked as if {hero.they} knew anything, and it went straight to {hero.their} head. "Follow me," {hero.they} said.

page: 14
scene: place day wide | hero point happy | newboy walk curious
text: {newboy} asked questions all the way, and {hero} heard {hero.themself} answering them. That was the old science block, {hero.they} said, and you got used to the smell. The fish was best avoided on Fridays. No, it wasn't true about the initiation ceremony, or not any more. He wrote it all down gratefully on his hand. It was a strange thing, but with somebody more frightened to look after, {hero} had almost stopped feeling sick.

page: 12
scene: place day medium | hero walk worried | newboy walk happy | cool walk content
text: By the second staircase, they had collected three more. The last was a tall girl called {cool}, who looked so thoroughly bored that {hero} was terrified of her. They all trailed along behind, like ducklings, while {hero} turned left and right with a firm, confident air and no idea whatsoever. The corridors emptied. A bell rang, and then there was that awful hush which means that everybody else in the world is where they are supposed to be.
item: They passed a room where some older pupils were {item.using}, and {hero} pretended that this was the scenic route.

page: 12
scene: place day wide | hero point worried | newboy walk curious | cool walk content
text: They went past the library, and a room full of sewing machines, and the library. "Is there more than one library?" asked {newboy}. "Yes," said {hero}. They went up some stairs that turned out to lead only to some other stairs, going down. A teacher came by and asked if they were all right, and it would have been so easy, but four trusting pairs of eyes were on the back of {hero}'s neck. "Fine, thanks," {hero.they} said, and watched the only rescue ship for miles go sailing away round the corner.

page: 17
scene: place day close | hero think worried
text: {hero}'s mind was racing. Perhaps {hero.they} could lose them, or faint. Perhaps, if {hero.they} kept going for long enough, it would be home time. {Hero.they} thought with longing of {hero.their} old classroom, where there was only one door, and {hero.their} name was over a peg. {Hero.they} had been somebody there, without even trying. It had not occurred to {hero.them} that you could leave that behind, like a coat, and have to start growing a new one.

page: 12
scene: place day wide | hero stand surprised | newboy stand surprised | cool stand curious | props bucket
text: "Here we are," said {hero}, in desperation, and flung open a door. It was a cupboard. It contained some mops, a floor polisher and half a pantomime horse. Four faces looked at the cupboard, and then at {hero}. {Hero.they} could still have said that the room must have been moved, and they would probably have believed it. {newboy} was already getting ready to write it on his hand. It was the trustful way he did it that {hero} couldn't stand.

page: 15
scene: place day close | hero think sad
text: It had seemed such a good plan, in the bedroom. But {hero} saw now what it would mean if it worked. {Hero.they} would have to go on being this person, with the eyebrow, every day, and any friends that {hero.they} made would be that person's friends. {Hero.they} would never be able to ask where the toilets were. Five years suddenly looked like a very long time to hold your stomach in, and it was still only twenty past nine.

page: 12
scene: place day medium | hero stand worried | cool stand surprised | newboy stand surprised
text: {hero} let the eyebrow down. "I'm new," {hero.they} said. "I've never been here before in my life. I don't know where Room 41 is, and I made up everything I told you, and I've felt sick since Sunday." There was a silence. Then {cool}'s bored expression wobbled, and slid off, and underneath was somebody about eleven. "Oh, thank goodness," she said. "I've been doing this face since seven o'clock, and I've got cramp."

page: 12
scene: place day wide | hero sit laughing | cool sit laughing | newboy sit laughing
text: After that, they all had something to confess. One had been carrying his lunch money in his sock, and another had said "Love you" to the bus driver. They laughed until they had to hold on to the horse. They were late, and lost, and probably in trouble, and {hero} felt better than {hero.they} had for weeks. "Right," {hero.they} said. "I'm going to try something drastic. I'm going to ask somebody."
helper: {helper} had suggested this at breakfast, {hero} now remembered.

page: 18
scene: place day medium | caretaker stand content | hero wave worried
text: The nearest somebody was coming down the corridor with a ladder, and looked about as approachable as a cliff. {hero}'s voice took two tries to start. "Please, we're new, and we're completely lost." The cliff put down its ladder and broke into a beautiful smile. "Cupboard, was it?" he said. "I get a batch every September. I found the head teacher in there, her first morning. She'd been too proud to ask, and she'd been there for some time."

page: 12
scene: place day medium | caretaker point happy | hero stand happy | cool stand happy | newboy stand happy
text: {caretaker}, the caretaker, took them there himself. Room 41 was across a yard and behind the kitchens, for historical reasons. "Nobody has ever found it without asking," he said. "I've offered to put up a sign, but they won't have it. They say it's the most useful thing that anybody learns here." On the way, he showed them which radiator was the warmest, and which tap dripped. {hero} felt the place shrink very slightly, like a jumper beginning to fit.

page: 12
scene: place day wide | teacher wave happy | hero stand content | cool stand happy | newboy stand happy
text: They went in together, braced for the worst. There were only six people in the room. "Well done, you're the second lot," said {teacher}. "The rest should turn up by break." There was a table with five empty chairs, and they sat down at it without needing to discuss the matter. The remainder of the day was a blur of names and stairs. {hero} asked fourteen questions, and looked surprised whenever {hero.they} felt like it.
item: At lunch they {item.used}, and it turned out that they all liked that.

page: 16
scene: place day close | hero sit happy | cool sit laughing | props apple
text: Not all of it was good. {hero} went to the wrong lunch sitting, got shouted at for using an Up staircase downwards, and had a bad five minutes in the afternoon when {hero.they} missed {hero.their} old friends so sharply that it was like a stitch. But when {hero.they} came out of the last lesson, somebody was waiting by the door, and it took a moment to realise what for. "Come on, Cupboard," said {cool}. {hero} had a nickname.

page: 12
scene: living_room sunset medium | hero sit sleepy | all | props backpack
text: {hero} got home feeling as though {hero.they} had been away for about a year, and was surprised to find everybody the same age. "How was it?" they asked. {Hero.they} had been planning to say, "Fine," with the eyebrow. "I led four people into a cupboard," {hero.they} said instead, and it turned out to be a good story, which got better as it went along. It was odd to think that this morning, it had been the worst thing that could possibly happen.
helper: {helper} made {hero.them} tell the part about the horse again.
pet: {pet} inspected the new shoes, which had been to such interesting places.

page: 19
scene: place day wide | hero walk happy | cool walk happy | newboy walk happy
text: By half-term, {hero} was part of the river. {Hero.they} poured along with everybody else, shouting, and couldn't remember how it had ever seemed difficult. The building had shrunk to about a third of its original size. {newboy}'s hand had been washed, and his wrists had begun to appear. Now and then they would pass a certain door, and one of them would give a soft whinny, and the others would have to go and lean on something.

page: 20
scene: place day medium | hero wave content
text: Next September, {hero} intends to spend the first morning hanging about between Rooms 40 and 42. There is bound to be somebody, going by for the third time with a very bored expression and a very new bag. {hero} won't tell them where the room is, because that would spoil it. {Hero.they} will just lean on the wall, looking as easy to ask as possible, and wait for them to get up the courage.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, the bag stood by the door, packed only once. There would be a second day tomorrow, but nobody has ever lain awake about a second day. Across town, the long corridors were dark and quiet, with the moon shining on the polished floors, and half a horse keeping watch. {hero} wandered along them for a while, turning left and right, in no hurry to arrive. Somewhere around the second staircase, {hero.they} fell asleep.
