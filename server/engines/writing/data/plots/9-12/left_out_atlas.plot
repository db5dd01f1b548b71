# Outside the group, the hero is offered a way in at somebody else's expense.
lessons: left_out
title: {hero} and the Other Table
title: You Had to Be There
title: {hero} on the Outside
setting: {Place}, where everybody else is in on the joke
place: any = school, park
extra: queen = girl, Marguerite, she
extra: old = boy, Dev, he
extra: odd = girl, Winifred, she

page: 12
scene: place day wide | hero stand sad | queen cheer laughing | old stand laughing
text: Nobody had actually done anything, which was what made it so hard to complain about. {premise} It was just that, <since half-term|since about October>, everybody {place.in} seemed to have had a conversation that {hero} had missed. Somebody would say "<penguin|custard|Wednesday>", and they would all collapse. When {hero} asked what was funny, they said, quite kindly, "Oh, you had to be there." {hero} would have been delighted to be there, if anyone had mentioned where it was.

page: 12
scene: place day medium | hero stand worried | old stand worried | queen point happy
text: At the centre of it all was {queen}, who could make a thing interesting just by looking at it. Somewhere near the edge was {old}, who had been {hero}'s best friend since they were five, and who now said hello with one eye on the others. {hero} had become an expert in small measurements. {Hero.they} knew exactly how far a circle of people has to close, which is about four centimetres, to leave somebody outside it.
pet: {pet} was always pleased to see {hero}, which helped more than {hero.they} would have admitted.

page: 13
scene: bedroom night close | hero think sad | in bed
text: At night, {hero} went over {hero.themself} like somebody looking for a puncture. Was it {hero.their} laugh, or {hero.their} shoes? Was it that thing {hero.they} had said in September? There had to be a reason, because if there was a reason, it could be fixed. {Hero.they} made a list of eleven possible faults, and tried leaving them off, one day at a time. It made no difference, except that by the end there was hardly anybody left to leave out.

page: 12
scene: place day close | hero stand laughing | queen stand curious
text: {hero} tried studying. {Hero.they} learned the right words and the right opinions, and laughed when the others did, half a second late, like a badly dubbed film. Once {hero.they} even said the magic word {hero.themself}, at what seemed a suitable moment. There was a short silence. "We don't really say that any more," said {queen}. {hero} went and read the fire notice for a while, with great attention, until {hero.their} face had cooled down.
item: That afternoon {hero.they} {item.used} alone, and tried to look as if it were a choice.

page: 12
scene: place day medium | hero walk sad
text: The difficulty with being on your own is not so much the being as the looking. {hero} could have managed break time perfectly well if {hero.they} had been invisible. As it was, {hero.they} had to go about briskly, with the air of somebody on the way to meet a large number of friends, and there are only so many times that you can do this past {place.spot2}. {Hero.they} had never known that loneliness was such hard work. {Hero.they} had always pictured it as a quiet thing, like fishing, but it was more like being on stage.

page: 14
scene: kitchen night medium | hero sit sad | grownup sit content
text: "How was your day?" asked {grownup}, and {hero} said, "Fine," and then, to {hero.their} horror, went on. It all came out, even the four centimetres. {hero} had been dreading advice, or a telephone call to the school. But {grownup} only listened, and said, "That really hurts, doesn't it? It happened to me for a whole year, and I can still remember the carpet." Nothing had been solved. Still, it was like putting down shopping.
text: At home, somebody asked how the day had been, and {hero} said, "Fine," and then, to {hero.their} horror, went on. It all came out, even the four centimetres. {Hero.they} had been dreading advice, or a telephone call to the school. Instead there was a long listen, and a hug, and the news that it had happened to nearly everybody, and that they could all still remember the carpet. Nothing had been solved. Still, it was like putting down shopping.

page: 12
scene: place day wide | odd sit content +book | hero sit curious
text: There was one other person who spent break beside {place.spot1}, and {hero} had been careful not to be seen with her. {odd} wore a <cape|fisherman's hat>, and was compiling an atlas of an imaginary country. "You're in my light," she said, and then, "Do you know anything about drains?" {hero} didn't, but had some ideas. Twenty minutes went by like two. It was only when the bell rang that {hero.they} noticed that {hero.they} hadn't been checking {hero.their} face.
helper: {helper} heard a surprising amount about drains that evening.

page: 17
scene: place day close | odd think content | hero think curious
text: "Don't you mind?" {hero} asked her, a few days later. "Being out here?" {odd} went on shading a mountain. "I mind about once a fortnight," she said. "I set aside a Sunday. But I was in there for a bit, you know, in Year Four, and it's just like out here, only you can't sit down." She nodded towards the group. "Watch them when she's talking. They all look like people carrying very full bowls of soup."

page: 12
scene: place day medium | queen wave happy | hero stand surprised | old stand worried
text: Then, on a Thursday, the circle opened. "{hero}!" said {queen}, and it was like the sun coming out. "You've seen inside that weird book of hers, haven't you? Come and tell us. Do the voice." They had all turned round, smiling, and there was a space, exactly {hero}'s size. {Hero.they} could do the voice, too. {Hero.they} could feel it sitting ready in {hero.their} throat, and {hero.they} knew that it would be the funniest thing anybody had heard all term.

page: 15
scene: place day close | hero think worried | odd sit content
text: It is surprising how much you can think in two seconds. {hero} thought about having somebody to sit with on the coach. {Hero.they} thought that {odd} was too far off to hear, and might not even care. {Hero.they} thought about the capital city, which they had named together, and how she had let {hero.them} draw the harbour in ink. And {hero.they} saw that this was not a ticket, but a subscription. There would be something else to pay next week.

page: 12
scene: place day wide | hero stand content | queen stand surprised | old stand surprised
text: "It's really good, actually," said {hero}. {Hero.their} voice came out rather high. "It's got a whole railway system. You'd have to ask her if you want to see." There was a pause, while the sun went in again. "Oh," said {queen}. "Never mind, then." The circle closed, with a click that only {hero} could hear. {Hero.they} went back across all that open space on legs like wet string, feeling dreadful, and oddly like {hero.themself}.

page: 12
scene: place day medium | hero sit sad | odd sit content +book
text: It would be nice to report that everybody was ashamed, but nothing happened at all. For two weeks, it was slightly worse. {hero} still felt the pinch whenever a laugh went up, and suspected that {hero.they} always might. But the imaginary country had acquired a coastline, a civil service and a national dish, and there was so much to be done that some days {hero.they} forgot to look over. You can't watch a door and draw a map at the same time.
item: For research purposes they {item.used}, and declared it the national pastime.
pet: {pet} appeared on the stamps.

page: 18
scene: place day close | odd stand content | hero stand surprised
text: "I heard, by the way," said {odd}, without looking up. "That Thursday. I have extremely good ears." {hero} went hot all over, and said that {hero.they} had very nearly done it. "I know. I counted, and it was two seconds." She blew on the ink. "Most people don't take any seconds. I've named a mountain after you." She turned the page round to show {hero.them}. It was not the highest one, but it had the best view.

page: 12
scene: place day wide | old stand worried | hero stand curious | odd sit curious
text: One wet lunchtime, a shadow fell across the atlas, and it was {old}. He looked as if he hadn't slept. "They've started a new thing, and I'm not in it," he said. "I don't even know what I did." He scuffed at the ground. "I never knew what the jokes meant, either, you know. I don't think anybody does. I just laughed, because I was scared of ending up like..." He stopped. "Like me," said {hero}.

page: 12
scene: place day medium | hero point content | old stand sad
text: {hero} had often imagined this moment, and had some excellent remarks prepared. "You left me on my own," {hero.they} said, "and it was horrible, and I'm still quite angry." {old} nodded miserably. That seemed to be all that was needed, and the remarks could stay in their box. Just then {odd} said something about drains, and she and {hero} both snorted. "What's funny?" asked {old}. {hero} felt the old words rise up, and swallowed them. "Sit down," {hero.they} said. "I'll explain."
helper: {helper} said later that this was the best part of the whole story.

page: 16
scene: place day wide | hero cheer laughing | old cheer laughing | odd cheer happy
text: It took most of lunch, and the joke didn't survive the operation, but that was not the point. It became the first law of the imaginary country, written inside the front cover: anybody who asks what is funny has to be told. {old} was put in charge of the navy. Things between him and {hero} were not the same as before, and they didn't pretend that they were. It was more like a mended bone, a bit lumpy, and fairly strong.

page: 12
scene: place sunset wide | hero sit happy | old sit happy | odd sit happy | all
text: By the summer there were five of them, on and off, and nobody would have called them popular. {hero} had always thought that there was one inside, and that everywhere else was outside. But it turned out that you could start an inside anywhere, with two people and something to do. The difficult part was remembering to leave a gap. Whenever they sat in a circle, {hero} shuffled back a little, by about four centimetres.
helper: {helper} had been granted honorary citizenship.

page: 19
scene: place day close | queen stand worried | hero stand content
text: {hero} once came across {queen} on her own, in the cloakroom, with her face switched off. She looked like somebody who has been holding a heavy door open for a very long time. "Has it really got a railway?" she asked. {hero} said that it had, and that they were usually there at lunchtime. "Oh, I couldn't," said {queen}, and she meant it. For the first time, {hero} wondered which of them had been the one who was shut out.

page: 20
scene: bedroom sunset medium | hero hold content +letter
text: Tidying a drawer, {hero} found an old list of things that might be wrong with {hero.them}. It seemed to have been written by somebody much younger, whom {hero.they} would have liked to take out for a hot chocolate. The laugh was on it, and the habit of getting too interested. {Hero.they} went down the page, and realised that it was an almost perfect description of what {hero.their} friends liked best. {Hero.they} changed the heading, and kept it.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: Somewhere, no doubt, people were saying things that {hero} would never hear about, and {hero.they} found that {hero.they} could let them. It was night in the imaginary country, too. The last train was pulling in along the coast, with its windows lit, and the boats were nudging each other in the harbour. There was a room kept ready there, with {hero}'s name on the door. You had to be there, and in a minute or two, {hero} was.
