# The hero investigates an outburst like an air crash, and catches the next one in time.
lessons: anger
title: {hero} and the Black Box
title: Nought to Sixty
title: {hero} Investigates an Explosion
setting: {Place}, shortly after an explosion
place: any = school, park
extra: pal = boy, Mattias, he
extra: aunt = woman, Ms Okonjo, she

page: 12
scene: place day wide | hero stand worried | pal stand surprised
text: People said that {hero} had a short fuse, but as far as {hero} could tell, there wasn't any fuse at all. {premise} One moment {hero.they} would be perfectly all right, and the next there would be a white, roaring gap, and then a lot of people looking at {hero.them}. That was how it was on Tuesday, {place.in}. All that {pal} had done was to say, "You're holding it upside down," about a piece of their model bridge.

page: 12
scene: place day medium | hero stand sad | pal stand sad | props blocks
text: When the gap was over, the bridge was on the floor in a great many pieces, and {hero} had said something about {pal} that {hero.they} only knew because he had trusted {hero.them} with it. They had been building that bridge for three weeks. Instead of shouting back, he just began picking up the bits, with the tips of his ears very red, and {hero} saw that he was being careful not to make any sudden movements.
helper: {helper} heard about it later, and was more sad than cross, which was worse.
pet: Even {pet} seemed to be keeping an eye on the exits.

page: 13
scene: bedroom sunset close | hero sit sad
text: Afterwards was always the same. The anger went off wherever it lived, and left {hero} to deal with the mess, like a guest who has been sick. {Hero.they} had promised so many times that it wouldn't happen again, and had meant it every time. {Hero.they} had tried counting to ten, but that was like being told to put up an umbrella after you have been struck by lightning. Perhaps this was simply what {hero.they_were} like, and the rest was only the gaps.

page: 12
scene: garden day medium | aunt stand content | hero sit sad
text: {aunt}, next door, investigated aeroplane accidents for a living, and it was she who found {hero} kicking the fence. "It just came out of nowhere," {hero.they} said. "They always tell me that," she said, "and I've never found one that did. It's generally six or seven small things, lining up." She fetched a clipboard. "I'm not interested in whose fault it was; that's another department. I want to know what happened. Start from when you woke up."

page: 14
scene: garden day close | aunt hold curious +book | hero think curious
text: She was extremely thorough. She wanted to know what time {hero} had gone to sleep, and what {hero.they} had had for breakfast, and whether {hero.their} shoes were comfortable. She didn't say "Oh dear" or "You shouldn't have", but only "And then?" It was strangely soothing to be treated as wreckage. Nobody had ever been curious about {hero}'s temper before; they had just wanted it to stop, and so {hero} had never liked to look at it either.

page: 12
scene: garden day wide | aunt point content | hero think surprised | props book
text: They laid the day out on the lawn, in order. {hero} had slept badly and missed breakfast, and at ten {hero.they} had got a test back, with a mark that {hero.they} had told nobody about. At eleven, somebody had laughed, possibly at something else. At lunch, {hero.they} had said "I'm fine" twice. "So by two o'clock, you were flying on one engine, with ice on the wings," said {aunt}, "and then a sparrow hit you. And everybody blames the sparrow."
item: {hero} had also been hoping to {item.use} that day, and it had been cancelled.

page: 17
scene: garden day medium | aunt think curious | hero think worried
text: "Now, the instruments," she said. "There are always warning lights. What did your body do?" {hero} said that it hadn't done anything, and then, thinking back, that {hero.their} jaw might have been a bit tight. {Hero.their} neck had been hot since about noon. Sounds had got sharper, and everybody had begun to seem as if they were doing it on purpose. "That's four," said {aunt}. "You've got an excellent warning system. You just fly with a coat over it."

page: 12
scene: garden sunset close | hero think sad | aunt sit content
text: "Last of all, the black box," she said. "What did you hear, just before? Not what he said. What you heard." {hero} shut {hero.their} eyes, and played it back, and there it was, very small and quick, underneath the roar. He had said, "You're holding it upside down," and {hero} had heard, "You're stupid, and now everybody knows." It had not been anger at all, to begin with, but fright, and the anger had come charging out in front of it.

page: 15
scene: garden sunset medium | aunt stand content | hero stand worried
text: "So it wasn't my fault," said {hero} hopefully. "I said that was another department; I didn't say that it was closed." She capped her pen. "You don't choose the weather, and there's nothing wrong with being angry. It's useful stuff, and some things deserve it. But you are the pilot. If you know that you're icing up, it's your job to tell somebody, and to land." She tore off the page and handed it over. "And you still owe that boy a bridge."

page: 12
scene: place day medium | hero stand worried | pal stand worried
text: {hero} had always apologised in a mumble, with a "but" in it. This time {hero.they} gave a full report. "I broke our bridge, and I used something that you told me in private. You hadn't done anything. I'd had a bad mark, and I felt stupid, and I took it out on you." {pal} listened without smiling. "You've said sorry before," he said. "I know. So I'm not going to promise that I won't get angry. I'm going to tell you when I am."
helper: {helper} had helped to rehearse this, and had taken out three "buts".

page: 12
scene: place day wide | hero sit content | pal sit worried | props blocks
text: They started the bridge again, because it had to be handed in whatever anybody felt. It was quiet work, and although {pal} was perfectly friendly, he had stopped making suggestions, and when {hero} did something wrong, he waited until {hero.they} had looked away and then corrected it. {hero} noticed, and it was horrible, like finding that somebody has put all the ornaments on a high shelf because you are coming. There was nothing that {hero.they} could say to fix it. {Hero.they} would just have to be safe for long enough that he believed it.

page: 12
scene: place day close | hero think worried | pal stand curious | props blocks
text: The test came nine days later, when the new bridge was nearly finished. It had been a bad morning, and the glue wouldn't take, and somebody behind was clicking a pen. {hero} noticed that {hero.their} jaw was tight. Then {hero.they} noticed that {hero.their} neck was hot, and that the clicking was obviously deliberate. So there was a fuse! It was quite a long one, in fact. "That bit's crooked," said {pal}, and the edges of everything began to go white.

page: 18
scene: place day wide | hero stand worried
text: What nobody tells you is how much you want to. It was all there, ready, like a sneeze, and {hero} knew that for about three seconds it would feel absolutely glorious. {Hero.they} even had the sentence picked out. But now that {hero.they} could see it coming, there was a tiny space in front of it, about as wide as a coin, and in that space there was somebody who could choose. {hero} had never met this person before. It appeared to be the pilot.

page: 12
scene: place day medium | hero walk worried | pal stand surprised
text: {hero} put down the glue. "I'm icing up," {hero.they} said, through {hero.their} teeth. "It isn't you. Back in five minutes." {Hero.they} went off as far as {place.spot1}, and pushed against it as hard as {hero.they} could, and breathed out until there was nothing left. It was not peaceful or dignified, and for two minutes it didn't seem to be working. Then the roar thinned, and the colours came back, and {hero} found that {hero.they_were} mainly hungry.

page: 12
scene: place sunset wide | hero stand happy | pal cheer happy | props blocks
text: When {hero.they} got back, the bridge was still standing, and so was everything else. There was nothing to pick up, and nobody to apologise to. {hero} had never seen this part before. "All right?" said {pal}. "Yes. It is crooked, isn't it?" "A bit." They straightened it together, and at one point he reached across quite suddenly for the scissors, without checking {hero}'s face first. He didn't notice that he had done it, but {hero} did.
item: Afterwards they {item.used}, and {hero} lost at something, and survived.
pet: That evening, {pet} settled down right beside {hero}.

page: 16
scene: garden sunset medium | aunt wave happy | hero wave happy
text: {hero} reported to {aunt} over the fence. "Nothing happened," {hero.they} said. She put down her trowel and shook {hero.their} hand. "That's what we call a near miss," she said, "and it's the best thing in the business. Nobody will ever thank you for it, because they won't know. There are thousands of people walking about, having their tea, because of some pilot's nothing." She looked quite misty. "I do love a good nothing," she said.

page: 12
scene: living_room night medium | hero sit content | all
text: There have been crashes since, though fewer, and from lower down. Each time, {hero} gets out the clipboard and lays the day on the lawn. The odd thing is that the rest of the family has started doing it too. It is not unusual now for a grown-up to come in from work, drop their keys, and announce that they have ice on the wings and will be landing in the bath. Everybody just clears the runway.
helper: {helper} turned out to have warning lights as well.

page: 19
scene: place day wide | hero point content | pal stand happy
text: And once, {hero} got angry on purpose. Some older children had taken a small one's bag, and {hero} felt the heat come up, and checked the instruments, and found that it wasn't hunger or fright. It was just the correct response. So {hero.they} kept hold of the controls, and said, "Give that back," in a level voice, with the whole engine behind it. They gave it back. It was remarkable what the thing could do, when it was pointing the right way.

page: 20
scene: place day close | pal stand laughing | hero stand laughing | props blocks
text: The bridge was tested at the end of term, by hanging weights from it, and held eleven kilos, which was the second best in the class. The teacher said that the secret of a strong bridge is not being stiff. It has to be able to feel the load, and move a little, and pass it along to something else. {pal} looked at {hero}, and {hero} told him, quite calmly, that if he said one word, there would be an incident.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: At night, {hero} goes through the checks. Jaw: loose. Neck: cool. Hands: open. Anything that went wrong today has been written down, and can be looked into tomorrow. The engines have dropped to a murmur, and far below, the lights of the town are laid out like a necklace. There is no wind at all. {hero} comes in low and slow over the pillow, and touches down so gently that none of the passengers even wakes.
