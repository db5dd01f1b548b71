# In a game of trust against a known cheat, the hero promises to betray and then does not.
themes: contest, treasure, race, adventure, sport, party
title: {hero} Against the {friend.label}
title: The {friend.label} and the Final Round
title: Share or Keep
setting: {Place}, on the day of the Great Hunt
place: any = jungle, castle, beach
friend: any = crocodile, fox, pirate
about: who has never been known to lose, or to share
thing: any = telescope, bicycle, crown
extra: host = woman, Madame Zell, she
extra: loser = rabbit, Tobin, he

page: 12
scene: place day wide | hero stand worried | friend stand content | props thing
text: Once a year, a Great Hunt was held {place.in}, and this time the prize was {thing.a}. {hero} had thought about very little else for a month. Partners were drawn out of a hat, and when {hero} unfolded {hero.their} slip, a murmur of sympathy went through the crowd. {Hero.they} had drawn {friend.intro}. {premise} {friend} had won three years running, and none of {friend.their} partners had ever spoken to {friend.them} again.

page: 12
scene: place day medium | host point happy | hero think worried
text: The reason was the final round. {host}, who ran the Hunt, explained it every year with the same relish. The winning pair would each secretly choose a card, marked either SHARE or KEEP. If both chose SHARE, they shared the prize; if only one chose KEEP, that one took everything; and if both chose KEEP, nobody got anything at all. Three times, {friend} had promised faithfully to share, and three times {friend.they} had turned over the other card.
helper: "You could always come second on purpose," suggested {helper}.
pet: {pet} gave {friend} a long, unfriendly stare.

page: 13
scene: place day close | loser stand sad | hero think curious
text: Last year's partner, a rabbit called {loser}, took {hero} aside before the start. "You'll think that it's different with you," he said. "That's how it works. You'll have a wonderful day, and you'll really get on, and {friend} will look you in the eye. I'd have bet my ears on it." "Was it all an act?" asked {hero}. {loser} thought for a moment. "That's what I can't forgive," he said. "I don't believe that it was."

page: 12
scene: place day wide | hero hold happy +map | friend walk happy
text: {hero} had resolved to be cold and businesslike, and kept it up for nearly twenty minutes. The trouble was that they made a superb team. The first clue was an anagram, which {hero} solved at a glance, and it led to {place.spot1}, where {friend} spotted the second. When the third turned out to be impossible to reach, {friend} simply {friend.skilled}, and somehow that did it. They began finishing each other's sentences, usually correctly.
item: The fourth clue could only be earned if they {item.used}, which they did in record time.

page: 14
scene: place day medium | hero think curious | friend think curious | props key
text: The fifth clue said, "The more of me you take, the more you leave behind." Other pairs were already digging in all directions. "Footsteps," said {hero}. "Or, in my case, not exactly," said {friend}, "but yes." They retraced their route along {place.path}, and there was the key, hanging in plain view at the very spot where they had started. {friend} laughed so hard that {friend.they} had to stop. It was a rusty sort of laugh, which didn't seem to get out much.

page: 12
scene: place day close | friend stand content | hero sit curious | props basket
text: They stopped for lunch a long way in the lead. {hero} noticed that {friend} ate {friend.their} {friend.food} very fast, hunched over it, keeping watch on both sides. "Big family?" {hero.they} asked. "No," said {friend}, after an uncomfortable pause. "I did choose SHARE once, you know, in my first year, before anybody remembers. It was with my best friend, and we'd sworn on everything." {Friend.they} finished the last scrap. "It isn't the prize that you mind. It's standing there, holding the wrong card."

page: 12
scene: place day medium | hero walk curious +key | friend walk worried
text: {hero} thought about that all through the afternoon, while they worked their way from {place.spot2} to {place.spot3}. {Hero.they} had come prepared to deal with a villain, and it was inconvenient to have been given a reason instead. It didn't make it all right, since three other people had now had to stand there holding the wrong card. That was how it spread, {hero.they} supposed, like a cold. Everybody who caught it went off and gave it to somebody else.

page: 17
scene: place day wide rain | hero stand worried | friend stand content | props umbrella
text: In the afternoon it poured, and {hero} slipped, and the map went skidding away towards a very deep puddle. {friend} could have saved the map or {hero}, and there was no time to think it over. They both watched the map sink. "That was bad tactics," said {hero}, when {hero.they} had got {hero.their} breath back. "I know," said {friend} crossly. "I can't think what came over me." They did the last two clues from memory.

page: 12
scene: place sunset wide | hero cheer laughing | friend cheer laughing | all
text: They reached the final marker, just below {place.high}, a full ten minutes before anybody else. For a moment they just whooped, until {hero} noticed the little table being carried out, with two chairs and four cards, and felt the whole day curdle. "I'm going to choose SHARE," said {friend}, looking {hero.them} straight in the eye. "I promise." It was beautifully done, and {hero} could see that {friend} even wished it were true.
helper: {helper} had been cheering, and gradually stopped.

page: 12
scene: place sunset close | hero think worried
text: They were given five minutes to think. If {hero} chose SHARE, {hero.they} would be the fourth fool in a row. If {hero.they} chose KEEP, they would both go home with nothing, and it would serve {friend} right; half the crowd was hoping for exactly that. But {hero} kept thinking about lunch. {friend} wasn't greedy, but simply terrified of being surprised, and the nicer you were, the more it looked like last time. So promising would never work, and {hero} would have to think of the opposite of a promise.
pet: {pet} watched {hero.them} think, and did not interrupt.

page: 15
scene: place sunset medium | host stand curious | hero stand worried
text: "Has anybody ever shared?" {hero} asked {host}, who was straightening the cards. "Not in nineteen years," she said. "They all swear that they will, and then they start wondering what the other one is wondering. It's like two mirrors facing each other." "Doesn't that depress you?" "Enormously. I keep on in the hope of being astonished." She glanced at her watch. "There's no rule about what you may say, you know. People always assume that it has to be something nice."

page: 12
scene: place sunset medium | hero point content | friend stand surprised | props thing
text: "I'm going to choose KEEP," {hero} announced, sitting down at the table, and the entire crowd gasped. "I'm telling you now, so it can't be a trick. Afterwards, when it's all mine, I'll share it with you anyway." "You can't do that!" said {friend}. "You're supposed to promise!" "If you choose KEEP too, we both get nothing, whereas if you choose SHARE, you might get half. Either way, you know exactly what's on my card, and nobody is going to make a fool of you."

page: 18
scene: place sunset close | friend think worried | hero sit content
text: {friend} argued for a quarter of an hour. {Friend.they} called {hero} unreasonable, unsporting and a disgrace to the Hunt, and {hero} agreed pleasantly with all of it. Under the table, {hero.their} knees were trembling so much that the cards crept about. But a curious thing was happening to {friend}. For the first time in years, there was nothing to guess and nothing to guard against. The worst had already been announced, and {friend.they} looked almost rested.

page: 12
scene: place sunset wide | hero hold happy +letter | friend stand surprised | host cheer surprised
text: "Reveal your cards," said {host}. {friend} went first, with both eyes shut, like somebody getting into a cold sea. It said SHARE, and a sigh of astonishment went round the crowd. Then {hero} turned over {hero.their} own card, and there was a silence so complete that you could hear the {place.locals} breathing. "Go on, then, gloat," said {friend}, still not looking. "I think you had better open your eyes," said {hero}. The second card said SHARE as well.

page: 12
scene: place sunset close | friend stand surprised | hero stand content
text: "You lied," said {friend}. "Yes, and it's the only one I'm ever going to tell you." "But I might have chosen KEEP, just to spite you! You'd have been left standing there with the wrong card." "I know," said {hero}. "I thought about that, and I decided that I could bear it. I don't think it is the wrong card, even when you lose." {friend} looked at the two of them, lying side by side, and had to turn away for a moment.

page: 16
scene: place night medium | friend stand worried | loser stand surprised | hero stand content
text: There was some unfinished business. That same evening, {friend} went round to three former partners, taking three prizes that had never been out of their boxes. {hero} went too, but waited outside. One of them shut the door, which was fair enough. Another kept {friend} there for an hour, explaining exactly how it had felt. The third just looked at the box, and then at {friend}, and said, "It really was a good day, wasn't it?"

page: 12
scene: place day wide | hero cheer laughing | friend cheer laughing | all | props thing
text: They had meant to draw up a rota, with alternate weeks and a clause about holidays. But on the first morning, {friend} turned up to make sure that everything was in order, and stayed, and they {thing.used} until it got dark. Exactly the same thing happened the following day. Half a prize, it turned out, came with somebody to say "Did you see that?" to, and a whole one didn't. The rota was never finished.
item: On Sundays they {item.used}, for a change.
helper: {helper} got a turn too, at {friend}'s own suggestion.

page: 19
scene: place day close | friend stand content | hero sit happy | props basket
text: {friend} didn't change overnight. {Friend.they} still counted things, and still liked to be nearest the exit. But one lunchtime, some weeks later, {hero} looked up to find that a small helping of {friend.food} had been pushed across to {hero.their} side, without comment, while {friend} studied the horizon. {hero} did not particularly want it. {Hero.they} understood, however, that {hero.they} had been handed something enormous, and said, "Thanks," as casually as {hero.they} could.

page: 20
scene: place sunset wide | host wave happy | hero wave happy
text: {host} retired that winter, saying that she had been astonished and saw no point in going on. She sent {hero} the two cards in a frame. People still argue about whether it was cheating, and several have tried the same trick since, with mixed results. They tend to think that the clever part was the speech. {hero} has given up explaining that the clever part was at lunch, when {hero.they} asked a question and listened to the answer.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} lay going over it all, clue by clue, until the clues began to get mixed up with each other. You could never really know what was on anybody else's card. You just had to pick your own, and put it down, and then there was nothing more to do, which was a surprisingly peaceful thought. The day had been a good one, and {hero} decided to share it, and also to keep it, and fell asleep.
