# Everybody gets used to the impossible within a week, except the hero, who makes them look again.
genre: oddity
themes: silly
title: The Day {topic}
title: When {topic}
title: The Last Person to Be Amazed
setting: {Place}, where the impossible has just happened
place: any = town, park
thing: any =
topic: any = it rained marbles, the sky was made of glass
extra: scientist = scientist, Dr Quill, she
extra: boy = boy, Barnaby, he

page: 12
scene: place day wide | hero point surprised | props thing
text: There was no warning, and nothing about it in the forecast. {premise} {hero} was {place.in} at the time, thinking about something else, and was probably the first person in the world to notice. {Hero.they} stood perfectly still, and felt every hair on {hero.their} arms rise. All {hero.their} life, {hero.they} had privately suspected that the world was keeping something back. It was eleven minutes past eight, on a school day, and here at last was the proof.

page: 12
scene: town day wide | hero cheer laughing | boy cheer surprised | all | props thing
text: By nine o'clock, the whole town knew. This was the day {topic}. Buses stopped in the middle of the road. Total strangers clutched one another's sleeves and said, "Are you seeing this?" School was cancelled, because the head teacher was outside with her mouth open. {hero}'s friend {boy}, who had been bored since the age of seven, said "No way" forty times in a row. It was the best day that anyone could remember, and they all agreed that nothing would ever be the same.
helper: {helper} laughed out loud, and kept having to stop and look again.
pet: {pet} took it more calmly than anybody.

page: 12
scene: town day medium | scientist hold curious +magnifier | hero stand curious | props thing
text: On the second day, the experts arrived. One said that it was caused by the tides, and another blamed young people. A third proved that it couldn't be happening, and asked everyone to stop encouraging it. Only {scientist}, who was the oldest and had the worst coat, offered no opinion at all. She just walked about, taking readings. "Why do you think it is?" {hero} asked her. "I haven't the faintest idea," she said. "Isn't it marvellous?"

page: 13
scene: town day close | hero think curious | boy hold happy +phone | props thing
text: On the third day, there were T-shirts. On the fourth, there was a song, with a dance that went with it, and a man on television explained how to make money from the fact that {topic}. {boy} had taken six hundred photographs, and was so busy sorting them that he hadn't looked up since Tuesday. {hero} had taken none. It would have meant putting something in between, and {hero.they} didn't want to miss any.

page: 12
scene: school day medium | hero sit surprised | boy sit sleepy | props book
text: On the fifth day, school reopened, and there was a worksheet. "Give three ways in which life changed when {topic}," it said. "Use full sentences." That was the beginning of the end. By the following week, people were grumbling about it, the way they grumbled about parking. By the week after, they had stopped mentioning it. It was still going on, exactly as impossible as ever, and they walked past with their shopping and didn't turn their heads.
item: {hero} {item.used}, and tried to be as sensible as everybody else.

page: 12
scene: place day medium | hero point happy | boy stand content | props thing
text: Only {hero} couldn't get over it. Every morning {hero.they} remembered all over again that {topic}, and every morning it was like missing a stair. "But look," {hero.they} kept saying. "Just look at it!" "Are you still on about that?" said {boy}. He said it quite kindly, which was worse. "It's a bit last month. People are starting to think you're odd." {hero} felt {hero.their} face go hot. It had not occurred to {hero.them} that you could be amazed for too long.
helper: Even {helper} had gone back to talking about the weather.

page: 14
scene: school day close | hero stand sad | boy stand happy
text: So {hero} practised not caring. It is a skill like any other, and mostly done with the eyelids. {Hero.they} learned to shrug, and to say "Oh, that," in a tired voice. {Hero.they} turned out to be rather good at it, and {boy} said that it was nice to have {hero.them} back. The trouble was that it wouldn't stay in one place. By Friday, {hero.they} had caught {hero.themself} shrugging at a rainbow, a new puppy and a really excellent sandwich.

page: 12
scene: place sunset medium | scientist sit content | hero sit curious | props radio thing
text: One evening {hero.they} found {scientist} beside {place.spot1}, packing up her instruments. The other experts had left long ago. "It's fading," she said. "I give it until Saturday night." She showed {hero} a graph, which sloped down like a slide. "Will anyone mind?" asked {hero}. "They won't notice. They never do, and then in twenty years they'll say, 'Do you remember when {topic}?' and wish that they had paid attention."

page: 17
scene: place sunset close | scientist sit content | hero sit surprised
text: "You said they never do," said {hero} slowly. "Has it happened before?" {scientist} gave {hero.them} a sideways look. "Sometimes they fade, and sometimes they stay," she said. "What do you suppose people said on the first day of giraffes? Or the first time that the water went hard, and you could walk across it? They talked of nothing else for a fortnight." She snapped the case shut. "There's no such thing as ordinary. There's only old news."

page: 12
scene: bedroom night close | hero think worried
text: {hero} lay awake, working out the cost. To make people look, {hero.they} would have to stand up in public and be enthusiastic, and there is nothing more dangerous that a person of that age can do. It would be remembered. There might be a nickname. On the other hand, there had been a morning when {topic} and strangers held on to each other's sleeves, and it was going to slip away without anybody saying goodbye. {Hero.they} got up and found some paper.
pet: {pet} watched {hero.them} work, and had clearly never been bored by anything.

page: 15
scene: town day wide | hero hold worried +letter | boy stand surprised
text: {Hero.they} made two hundred notices. The first draft had a lot of facts in it, and the second had a lot of exclamation marks. The final one just said, "LAST CHANCE. Saturday, sunset. Bring nothing." {Hero.they} put one through every door in the district. {boy} read his at the bus stop, and winced. "You've put your name on it," he said. "Your actual name." "I know," said {hero}, who had been feeling sick about that since breakfast.

page: 12
scene: place sunset wide | hero stand worried | boy stand curious | all | props box thing
text: On Saturday, a fair-sized crowd gathered {place.in}, mostly in the hope of free food. {hero} climbed on a box. "It ends tonight," {hero.they} said, and {hero.their} voice cracked. "I know it's not cool any more, but I think it's the most wonderful thing that has ever happened. So please shut your eyes, and pretend that nobody has told you. It's an ordinary day. It's ten past eight." Somebody sniggered. {hero} waited, scarlet, until the last eyes had closed. "Now open them."
helper: {helper} had been the first to obey.

page: 12
scene: place sunset medium | hero stand content | boy stand surprised | all | props thing
text: Nobody spoke. Two hundred people stood there and saw, for the first time in weeks, that {topic}. It really was so. It had been so all along, while they were doing the washing-up. A large man took off his hat. A woman reached out, without looking, and got hold of a stranger's sleeve. And next to the box, very quietly, in a voice that {hero} had not heard since they were both seven, {boy} said, "No way."

page: 18
scene: place night wide | hero sit content | boy sit content | scientist stand content | props thing
text: They stayed until the end. Nobody took a photograph, and so there are none of the best part, when it grew stronger for a minute, as a candle does. Small children were lifted on to shoulders and told to remember. {scientist} had unpacked none of her instruments. When {hero} asked whether she oughtn't to be measuring something, she said that she had been measuring for fifty years, and felt that she was due an evening off.

page: 12
scene: place night wide | hero point happy | boy stand surprised | all
text: It stopped just after nine, with no fuss at all. But a curious thing happened. Having got their eyes open, people couldn't immediately get them shut again. "Look at that," said somebody, pointing, and it was only the moon. It was only an enormous rock, hanging in the sky with nothing holding it up. They looked at {place.sight}. They looked at their own hands. It was past midnight before anybody could be persuaded to go home.
item: On the way, some of them {item.used}, as though it had just been invented.

page: 16
scene: school day medium | hero stand laughing | boy stand happy
text: There was a nickname, of course. By Monday, {hero} was known throughout the school as Now-Open-Them, and probably will be for life. It turned out not to hurt very much. People say it in the corridor, in a silly voice, but {hero} has noticed that they always shut their eyes first. And twice already, somebody older has stopped {hero.them} by the bike shed, checked that no one was listening, and shown {hero.them} a beetle.

page: 19
scene: town day close | hero hold happy +letter
text: A postcard came from {scientist}, who had been called away to a village in Portugal where the shadows were running ten minutes late. "Already selling T-shirts," she wrote. "Could use you here. In my experience there is about one person in every town who doesn't get used to things, and it is uncomfortable for them, but the rest of us would be lost without it. Keep it up. P.S. Have you ever really thought about eggs?"

page: 20
scene: kitchen day close | hero hold surprised +egg
text: {hero} had not, and went down to the kitchen to do so. It was smooth and cool, and fitted {hero.their} hand exactly. It had no door, no hinge and no join of any kind. Somebody had made it overnight, without tools, out of corn and water, and that somebody was a hen. {Hero.they} stood there for so long that the toast went cold. On the whole, {hero.they} thought, it was harder to believe than the time when {topic}.

page: 12
scene: town day wide | hero walk happy | boy walk happy
text: Most of it wore off, naturally. People have to get to work, and you can't do that if you are astonished by every pigeon. The worksheet is still set each autumn, for children who were too young to remember that {topic}. But on the way to school, at about eleven minutes past eight, {boy} will sometimes stop dead on the pavement, and shut his eyes, and open them. {hero} waits for him. They are quite often late.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: And every night, something happens that is odder than all the rest. Everyone in the town lies down, in a special soft place that they keep for the purpose. They close their eyes and go somewhere else for hours, and see things that aren't there, and nobody thinks it worth mentioning. {hero} pulled up the covers, and resolved to pay attention this time, and catch the exact moment when it began. It was coming now. It was really quite remarkable. It was...
