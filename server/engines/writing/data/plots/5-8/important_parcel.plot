# A parcel for the Most Important Person is passed down a chain that leads back to the hero.
themes: journey, job, mystery, small, kindness, treasure
title: {hero} and the Very Important {thing.name}
title: Who Gets the {thing.name}?
title: The Most Important Parcel
setting: {Place}, where a parcel has gone astray
place: any = castle, town, forest
thing: small, food = crown, cake, telescope
extra: queen = queen, Queen Maud, she
extra: cook = baker, Mr Crumb, he
extra: hen = chicken, Doris, she
extra: worm = caterpillar, Colin, he
define: label = For the Most Important Person

page: 8
scene: place day wide | hero stand surprised | props gift
text: {hero} was {place.in} when a parcel landed with a bump. Through a rip in the paper, {hero.they} could see {thing.a}. {premise} The label said, "{label}." [There was no address at all.] [Whoever had sent it obviously thought that everybody would know who that was.]

page: 9
scene: place day close | hero hold curious +gift
text: {hero} gave the parcel a little shake. "{thing.sound}," it went. It would have been very easy to keep it, and {hero} thought about that for quite a long time. But somebody, somewhere, was waiting for it. {aside}
pet: {pet} seemed fairly sure who it was for.
helper: "We'd better deliver it," said {helper}.

page: 8
scene: castle day medium | queen stand content | hero hold happy +gift
text: Obviously, {hero} tried the Queen first. "I am tremendously important," she agreed. "But without my breakfast, I get so cross that I once declared war on a cushion. You had better take it to my cook." [She said it quite cheerfully, as queens do when somebody else will be doing the stairs.] {aside}
helper: {helper} bowed, and nearly toppled over.

page: 11
scene: castle day close | queen wave happy | hero stand laughing
text: "Who won?" asked {hero}. "The cushion," said the Queen. "We don't talk about it." She pointed the way with her sceptre: down ninety stairs, past the second-best ballroom, and left at the smell of toast. [On the throne behind her, the cushion looked rather smug.]

page: 8
scene: kitchen day medium | cook hold surprised +bowl | hero hold curious +gift
text: "Me?" said {cook}, the cook. "All I do is boil an egg. Without the egg, I'm just a man standing next to some hot water. It's {hen} you want." [So {hero} picked up the parcel again.] [It was beginning to look as though importance was rather difficult to catch.] {aside}
item: On the way out, {hero} {item.used}, for a bit of a rest.
pet: {pet} was given a royal snack.

page: 8
scene: farm day wide | hen stand happy | hero hold curious +gift | props egg
text: {hen} was a hen. "Oh, I couldn't," she clucked. "I can't lay a thing unless I've had a good night's sleep, and I can't sleep unless {worm} sings to me. He's {place.in}, dear. Mind where you tread." [Then she yawned so widely that {hero} could see her breakfast.] {aside}
helper: {helper} asked the cows for directions.

page: 10
scene: farm day medium rain | hero hold worried +gift
text: It was a long way back, and it started to rain. The parcel seemed to get heavier at every corner. {hero} took off {hero.their} own coat and wrapped it round the paper, so that the Most Important Person wouldn't get a soggy present. {aside}

page: 13
scene: place day wide | hero hold curious +gift
text: {hero} looked behind {place.spot1}, and under {place.spot2}. {Hero.they} asked eleven {place.locals}, and it turned out that three of them were called {worm}, but none of them could sing. [One of them insisted on proving it.] {aside}
item: Next {hero} {item.used}, listening hard the whole time.

page: 8
scene: place sunset close | worm stand sad | hero hold curious +gift
text: {worm} turned out to be a caterpillar, no longer than a thumb. "It can't be for me," he said. "I'm nobody. In fact, I'm giving up singing, because I don't think anyone would notice." [He had already packed his tiny music stand.]

page: 14
scene: place sunset medium | hero think worried | worm stand sad | props gift
text: {hero} thought about what would happen next. There would be no song, so there would be no sleep, so there would be no egg. By nine o'clock tomorrow, the Queen would be at war with all the furniture. [And worse than that, {worm} would still be sad.]

page: 8
scene: place sunset wide | hero point happy | worm stand surprised | queen wave happy | cook wave happy | hen stand happy
text: "Wait there," said {hero}, and went all the way back for the hen, the cook and the Queen. "No song, no egg," {hero.they} explained. "No egg, no breakfast." The Queen curtsied to {worm}. [He went pink at both ends.] [Nobody had ever curtsied to him before, and he wasn't sure which legs to bow with.] {aside}
helper: {helper} led three cheers.

page: 12
scene: place sunset close | worm cheer happy | hen sleep sleepy | hero sit content
text: Then {worm} cleared his throat and sang. It was a very small song, about a leaf. But it was so lovely that the cook cried into his apron, and {hen} fell asleep and laid an egg on the spot. [The Queen put it in her handbag for later.]

page: 8
scene: place sunset medium | hero hold laughing +thing | worm cheer happy | queen cheer happy | all
text: "So it's for all of you," said {hero}. "And for whoever carried it all day to show us," said {worm}. So they opened the parcel together, and everybody {thing.used}, with {hero} going first. [It was the first time that a queen had ever queued behind a caterpillar.] {aside}
item: Then they {item.used}, by royal command.
pet: {pet} was made a Knight of the Wrapping Paper.

page: 15
scene: place night medium | queen think curious | hero hold curious +letter
text: "But who sent it?" asked the Queen. {hero} smoothed out the wrapping, and found a bit of the label that had been folded under. "{label}," it said, "whoever you think that is. Please pass it on." [So they wrapped up the egg, and did.]

page: 16
scene: place night wide | hero wave sleepy | queen wave content | cook wave content | worm wave happy
text: It had been a long day, so the Queen lent {hero} the royal carriage to go home in. She even lent {hero.them} the cushion. It was soft and plump and wonderfully comfortable, and {hero} could quite see how it had won.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night there was one more parcel to wrap. It was wrapped in pyjamas, then in a blanket, and tucked in well at the corners. [{grownup} sealed it with a kiss.] It didn't need a label, because everybody at home knew exactly how important it was. Goodnight, {hero}.
