# The hero turns an expedition back within sight of its goal, and learns what became of the last one.
genre: expedition
themes: adventure
title: The Expedition {place.to}
title: {hero} and the Heart of {place}
title: Two O'Clock
setting: {Place}, five days from the nearest road
place: any = mountain, jungle, desert
extra: leader = explorer, Captain Voss, she
extra: boy = boy, Idris, he

page: 12
scene: place day wide | hero walk happy +backpack | leader point content +map | boy walk happy
text: {premise} Four hundred children had applied to join the expedition, and only two were chosen. One was {boy}, who could run up anything and had certificates to prove it. The other was {hero}, who suspected a clerical error. Their object was to cross {place} and reach {place.high}, by a route that nobody had ever finished. {leader} had tried it once before, thirty years ago, and had come within an hour of the end. She did not talk about that, and they had been warned not to ask.

page: 12
scene: place day medium | leader hold content +clock | hero stand curious
text: On the first morning, she handed out the jobs. {boy} got the rope and the flag, and {hero} got an ordinary watch, with a scratched face. "On the last day, we turn round at two o'clock, wherever we are," said {leader}. "Any later, and we can't get back before dark. You will say when it's two. I may not want to hear it." {hero} tried not to look disappointed. {Hero.they} had come all the way {place.to}, to do the work of a cuckoo.
helper: {helper} took charge of the stores, and counted everything twice.
pet: {pet} was entered in the log as Assistant Navigator.

page: 12
scene: place day wide | hero walk surprised +backpack | boy walk happy
text: Nothing that {hero.they} had read had prepared {hero.them} for the size of it. For three days they followed {place.path}, among {place.sight} that had never been looked at. The air smelled of {place.smell}. When they stopped, {place.sound}, and it was plain that this had been going on for a million years without needing an audience. {hero} had blisters on {hero.their} blisters, and had never been so happy. Each night {hero.they} wound the watch, twenty turns exactly.
item: In camp they {item.used}, and it had never seemed so good at home.

page: 13
scene: place night medium | hero sit content | boy sit content | props tent lantern
text: {hero} had been ready to dislike {boy}, and was annoyed to find it impossible. He shared his chocolate, and waited at the hard parts while pretending to do up his boots. He had three older brothers, he said, who had all won things, and a shelf of his own at home with a space left on it. "Dad's already told everyone that I've done it," he said. "He's had a cake ordered." He laughed, and then lay looking at the roof of the tent.

page: 14
scene: place day close | hero hold curious +box | leader stand sad
text: On the fourth day, beside {place.spot1}, they found the remains of the old camp. There was a rusty stove, and a tin with two names scratched on the lid. One was Voss, and the other was Marlow. "Who was Marlow?" asked {hero}, forgetting. {leader} looked at the tin for some time. "He had your job," she said. "He was my best friend, and I have not spoken to him since." Then she said that they were wasting the light.

page: 12
scene: place day wide wind | leader point happy | hero walk worried | boy walk worried
text: The last day began badly, when they lost half an hour looking for a way round {place.spot2}, and another when a strap broke. After that, {leader} set a pace that left no breath for talking. She had stopped pointing things out, and had a bright, fixed look, like somebody listening to music in another room. {hero}, at the back, noticed that {boy} was no longer waiting at the hard parts. He was putting his left foot down as though it were made of glass.
helper: {helper} had noticed the pace too, and didn't like it.

page: 12
scene: place day close | boy sit worried | hero stand worried
text: "It's nothing," he whispered, when {hero.they} caught up. "I turned it a bit, that's all. Don't you dare say." He pulled down his sock, and pulled it up again quickly, and they both pretended not to have seen the colour. "I can get there. I know I can." {hero} thought that this was probably true. Everybody had been talking for months about getting there. It struck {hero.them}, for the first time, that there was only halfway.

page: 17
scene: place day medium | hero walk worried +clock
text: {hero} began to bargain with the watch. If they reached the next bend by ten past one, it would be all right. They reached it at twenty past. It was an old watch, {hero.they} thought, and quite possibly fast. The little knob at the side pulled out very easily; {hero.they} had discovered that while winding it. Half a turn would give everybody what they wanted, and no one would ever know. {Hero.they} walked for some way with {hero.their} thumb resting on it.

page: 12
scene: place day wide | leader cheer happy | boy stand happy | hero hold worried +clock
text: And then they came round a corner, and there it was. It was so close that {hero} could see the shadows on it: {place.high}, with the sun full upon it, and an easy way leading there. It could not have been more than forty minutes off. {leader} made a small sound, and {boy} began to unroll the flag. Neither of them looked round, and {hero} understood that they were not looking round on purpose. The watch said one minute to two.
pet: {pet} had stopped, and was looking back the way they had come.

page: 12
scene: place day close | hero hold worried +clock | leader stand surprised
text: Nobody would blame {hero.them} for keeping quiet, which was exactly what made it so difficult. {Hero.they} wanted it as much as they did; {hero.they} wanted it so badly that {hero.their} teeth ached. The thin hand went up, and over the top. "It's two o'clock," said {hero}, and absolutely nothing happened. "Forty minutes," said {leader}, without turning. "I've waited thirty years." "It's forty there and forty back," said {hero}, "and it's two o'clock. I'm going down now. I hope you'll come."

page: 15
scene: place day medium | hero walk sad +backpack
text: {Hero.they} turned {hero.their} back on the most beautiful thing that {hero.they} had ever seen, and started walking. It was the loneliest sound in the world, one pair of boots. {Hero.they} counted ten steps, and then twenty, and had no idea what {hero.they} would do at a hundred. At thirty-four, there was a scrape behind {hero.them}, and an uneven sort of tread. At fifty-one, somebody said a word that explorers are not supposed to know, and there were three.

page: 12
scene: place night wide | hero hold worried +torch | boy walk sad | leader walk worried | props tent
text: They came, but nobody spoke to {hero.them}. By four o'clock, {boy} could not hide the limp, and by five they were taking turns to hold him up. Everything took twice as long as it had that morning, and the light turned yellow, and then grey. They crossed the last bad stretch with just enough of it left to see their feet, and as they reached the tents, the dark came down behind them like a lid. {leader} stood looking back at it. She could do sums as well as anybody.
helper: {helper} got the lamp lit, and found the bandages.

page: 12
scene: place night medium | leader sit content +cup | hero sit curious | props lantern tent
text: Later, she brought {hero} a mug of something hot. "Last time, my friend Marlow had that watch," she said. "He said what you said, and I never forgave him. I've told myself for thirty years that we would have made it." She blew on her tea. "I read four hundred letters, you know. They all said that they would never give up. Yours said that you had once got off a roller coaster before it started, because you didn't like the look of a bolt. It wasn't a clerical error."

page: 16
scene: place day medium | boy sit content | hero sit content | props tent
text: In the morning, {boy}'s ankle was the size of a grapefruit. "I hated you all the way down," he said. "I had a speech." {hero} said that {hero.they} had guessed. "The thing is, when you said it, just for a second, before I started hating you, I was so glad that I nearly fell over. I couldn't have been the one. Not with the cake." He broke his last piece of chocolate, measured the halves, and handed over the larger.

page: 18
scene: place day wide | hero walk content | leader point happy | boy walk happy
text: They took a week over the journey out, and since they were no longer going anywhere, they saw a great deal. They found a spring that was on no map, and a whole city of {place.locals}. Behind {place.spot3}, {hero} picked up a {place.find} of a kind that turned out to be unknown to science. They had marched straight past all of it on the way in. {leader} said that it was remarkable how much a goal could get in the way of the view.

page: 12
scene: town day wide | hero stand content | leader stand happy | boy wave happy | all
text: There was a solitary reporter waiting when they got home, and he put away his camera when he heard. "So the expedition failed," he said. "Everyone who went out has come back," said {leader}. "I used to think that was the least you could ask of an expedition, and I now believe that it's the most." He asked whether she would try again. She said that it would still be there next year, and that it depended on whether her timekeeper was free.
item: That evening they all {item.used}, and nobody once looked at the time.

page: 19
scene: living_room day medium | boy cheer laughing | hero sit laughing | props cake
text: They ate the cake anyway. It said CONGRATULATIONS ON REACHING, and then there was a smooth patch, where {boy}'s father had been at it with a knife. He had gone very quiet when he heard about the ankle, and the dark, and had hugged {boy} for so long that his brothers complained. The space on the shelf now has a sock in it, stretched to an extraordinary shape. Visitors always ask about that first.

page: 20
scene: park day wide | leader sit happy | hero stand content
text: One Sunday, crossing the park, {hero} saw {leader} on a bench, with a round, bald man whom {hero.they} didn't know. They weren't saying much. They had a flask between them, and a rusty tin, and the look of people who have a lot to get through and have decided not to rush. As {hero} went by, the man glanced up, and then raised one finger, as bus drivers do to one another. "Two o'clock?" he said. "Two o'clock," said {hero}.

page: 12
scene: bedroom night close | hero hold content +clock
text: A small parcel came the following week, and {hero} knew what it was by the ticking. There was a note, which said, "I have written to Marlow. Keep it wound." {Hero.they} still can't help thinking about {place}, and those last forty minutes, lying there in the sun with nobody's footprints on them. It aches a bit, and {hero.they} would not be without it. There is something to be said for having one place in the world that you are still on the way to.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: {hero} gave the watch its twenty turns, and laid it beside the pillow. There was plenty of the day left unfinished. There was a chapter to read, and a thought that {hero.they} had nearly got to the end of, and it couldn't have been more than forty minutes off. But it would all still be there tomorrow. "Time," {hero.they} said softly. And {hero.they} turned round, and went down by the easy path, through the warm dark, towards the tents.
