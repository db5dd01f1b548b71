# Two children divide everything exactly, until the hero gives more than half and stops counting.
lessons: sharing
title: {hero} and the Treaty of the {thing.name}
title: Exactly Half
title: The Book of Turns
setting: {Place}, divided exactly down the middle
place: any = living room, garden
thing: any = telescope, guitar, skateboard
extra: playmate = boy, Felix, he
extra: aunt = old woman, Great-Aunt Vi, she

page: 12
scene: place day wide | hero stand worried | playmate stand worried | props thing
text: The trouble began with two words: "to share". They were said in a bright, hopeful voice, about {thing.a}, to {hero} and {playmate}. {premise} Until then, the two of them had got on fairly well. But each of them could see at a glance that the other was not to be trusted. Within ten minutes, there had been a tug of war. Within twenty, both had said, "That's not fair," and both had been right.

page: 12
scene: place day medium | hero hold content +book | playmate hold content +clock | props thing
text: It was {hero} who thought of the Treaty. It ran to <four|five> pages, and gave each of them the right to {thing.use} for exactly fifteen minutes at a time. There was a stopwatch. There was a Book of Turns, in which every second was written down, and any that were owed were carried over to the next day. They both signed it, and shook hands without warmth. {hero} was very proud. It was perfectly fair, and so there could never be another argument.
helper: {helper} agreed to act as referee, and regretted it almost at once.
pet: {pet} was declared neutral.

page: 12
scene: place day close | hero point worried +clock | playmate stand surprised | props thing
text: There were eleven arguments on the first day. Did a turn begin when you touched {thing}, or when the other person let go? Did sneezing count? If {playmate} went to the toilet, did the clock stop, and if so, was {playmate.they} going on purpose? Each answer became a new rule, and each rule had a hole in it. By the weekend, the Treaty was nineteen pages long, and they were speaking to each other mainly in numbers.

page: 13
scene: place day wide | hero stand worried | playmate stand worried | props rope cake
text: It spread. They measured their drinks with a ruler. They counted peas. A line of string appeared down the middle of the sofa, and there was a serious incident involving an elbow. When there was one slice of cake left, they trimmed the halves so many times, to get them even, that they ended up with two identical heaps of crumbs. "There," said {hero}. They ate them in silence, each watching the other's spoon.

page: 12
scene: place day medium | hero sit sad | playmate hold content +clock | props thing
text: The odd thing was that {hero} no longer enjoyed {hero.their} turns. {Hero.they} spent the beginning of each one feeling cross about the one before, and the end of it dreading the beep. In between, {hero.they} {thing.used} with grim determination, so as not to leave a second unused. {Hero.they} had never been so certain of getting everything that {hero.they_were} owed. It was strange that it should feel so much like losing.
item: Between turns {hero.they} {item.used}, with one eye on the clock.

page: 14
scene: kitchen day medium | aunt sit content +cup | hero stand curious +book
text: {aunt} came to tea, and asked to see the Treaty. She read it right through. "My sister and I had one of these," she said. "It was about a piano. We kept it up for forty years, and I finished eleven minutes ahead." {hero} asked what she had done with them. "I've still got them," said {aunt}. "She moved to Canada. I often think that I'd give the whole eleven to hear her play that dreadful waltz again."

page: 12
scene: place sunset medium | hero hold happy +book | props clock
text: Then {hero} found the mistake. It was on page six of the Book of Turns, where a one had been read as a seven, and it had been carried forward ever since. {Hero.they} checked it three times, with a beating heart. With the penalties, {playmate} owed {hero.them} a whole day. {hero} could have {thing} from breakfast until bedtime on Saturday, and there was not a thing that anybody could do. {Hero.they} went to break the news, walking slowly, to make it last.
helper: {helper} checked the figures, and sadly had to agree.

page: 12
scene: place day wide | hero sit content | props thing
text: {playmate} didn't argue. {Playmate.they} just looked at the page, said, "That's right," and went away. So on Saturday, {hero} had {thing} entirely to {hero.themself}. It was wonderful for about twenty minutes. Then something funny happened, and {hero.they} said, "Did you see that?" and nobody had. By eleven o'clock, {hero.they} had run out of things to do. It is hard to go on winning when the other side has gone home.
pet: {pet} stayed for a while, and then went to find {playmate}.

page: 17
scene: place day close | hero think sad | props thing clock
text: {hero} tried to remember what they had done before the Treaty. There had been a game with cushions, which had no rules at all, and a long-running joke about a goose. Who had had more goes at the goose? It was a ridiculous question. Nobody had been counting, and so {hero.they} might have been cheated for years. {Hero.they} examined this thought for some time, and couldn't make it hurt. Those had been rather good years.

page: 12
scene: place day medium | hero hold surprised +book
text: For something to do, {hero.they} leafed through the Book. {Hero.they} had only ever read {hero.their} own column. Now {hero.they} noticed that {playmate} had been writing tiny notes in the other one. "{hero} nearly smiled," said one. "Let it run forty seconds over, {hero} was in the middle of something," said another. There were a lot like that, and none of those seconds had been claimed. Against today's date, written weeks ago, it said, "Ask if we can do it together?"

page: 15
scene: place day close | hero think worried +book
text: {hero} felt {hero.their} ears grow warm. {Hero.they} added up the unclaimed seconds, out of habit, and they came to a good deal more than a day. So the fair thing was to pay them back. {Hero.they} had actually picked up the pencil, to work out a timetable, when {hero.they} saw what was wrong with that. Those seconds had not been lent. They had been given, and if you pay somebody back for a present, it's a way of returning it.

page: 12
scene: garden day medium | hero hold content +thing | playmate sit sad
text: There were still nine hours left, and every one of them was legally {hero}'s. {Hero.they} went and found {playmate}, who was outside, poking a wall with a stick. "It's your day," said {playmate}. "I know. So I can do what I like with it, and I'd like you to be there." {playmate} looked suspicious. "What would I owe you?" "Nothing." "What rule is that?" "It isn't one," said {hero}, and held out the stopwatch. "Do you know how to turn this off?"

page: 12
scene: place sunset wide | hero cheer laughing | playmate cheer laughing | all | props thing
text: They were stiff at first, like people carrying a wardrobe. "After you." "No, after you." Then {playmate} had an idea that needed two, and {hero} had a better one, and there was a disagreement of the old, enjoyable kind. They {thing.used} until the light went. It turned out that there were all sorts of things to be done with {thing} that take longer than fifteen minutes. To this day, neither of them has any idea who had more.
helper: {helper} resigned as referee, with great relief, and joined in.
item: Afterwards they {item.used}, and nobody timed that either.

page: 18
scene: kitchen night medium | hero sit laughing | playmate sit laughing | props pizza
text: At supper, there was one piece left. They both looked at it, and {hero} felt the old arithmetic start up, like a fridge. "How hungry are you?" {hero.they} asked instead. It was a question that the Treaty had never thought of. "Starving," said {playmate}. "I'm only greedy," said {hero}, and took a corner. It was nowhere near half. It was the first time in weeks that {hero.they} had noticed what anything tasted like.

page: 12
scene: place day medium | hero stand happy | playmate stand laughing | props thing
text: It would be nice to say that they never quarrelled again. They did so on Tuesday. There are still days when {playmate} is a hog, and days when {hero} is, and then one of them has to say so, and they go back to turns for a bit. Turns are useful, in the way that a plaster is, but {hero} has stopped thinking of fairness as a line down the middle. It is more like a seesaw, which is no fun at all when it's level.

page: 16
scene: garden day wide wind | hero cheer laughing | playmate cheer laughing | props kite
text: There remained the question of what to do with the Treaty. It could only be cancelled by a procedure on page seventeen, which neither of them could understand, although they had written it. In the end they folded it into aeroplanes. There were nineteen pages, so that one of them got ten and the other nine. They both noticed. They both noticed the other one noticing. Then {hero} threw the odd one straight up in the air, and they ran.

page: 19
scene: living_room day close | aunt hold happy +phone | hero stand happy
text: {hero} told {aunt} all about it, the next time she came. She listened without a word, and then asked what time it was in Canada. She was on the telephone for most of the afternoon. Towards the end, she held the receiver away from her ear, and {hero} could hear somebody, very small and far off, playing a waltz extremely badly. "She's had twelve minutes," {aunt} whispered. Her eyes were shining. "I shan't say anything."

page: 20
scene: kitchen day medium | hero hold happy +clock | playmate hold happy +egg
text: The stopwatch lives in the kitchen now, and is used for eggs. It seems happier. Now and then it goes off by itself, in the drawer, at what would have been the end of somebody's turn, and {hero} and {playmate} both jump, and then look at each other like old soldiers. "Whose go was that?" one of them will ask. "Yours," says the other. "You can owe me." It has become almost as good as the goose.

page: 12
scene: bedroom night close | hero hold content +book
text: {hero} kept the Book of Turns, because of the notes. Most of its pages are still blank. That night, {hero.they} turned to the last entry, and found that somebody had been there first. Under Saturday, right across both columns, where the minutes and seconds should have gone, {playmate} had written, "Ages." {hero} got out a pencil, and went over the figures carefully, as {hero.they} always did. Then {hero.they} put a tick beside it.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: Outside, the night was being shared out. Half the world had it, and the other half was having a go with the sun, and in the morning they would swap without a word. It wasn't even exact. Some got more in summer, and some in winter, and it all came right in the end. {hero} stretched out until {hero.they_were} taking up the whole bed. It was {hero.their} turn for the dark, and nobody was timing it.
