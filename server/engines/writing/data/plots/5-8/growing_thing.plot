# The thing grows each time the hero says "mine", and shrinks with each turn given away.
themes: big, magic, food, silly, treasure, wish
title: {hero} and the Enormous {thing.name}
title: The {thing.name} That Grew and Grew
title: Mine, Mine, Mine!
setting: {Place}, which is about to run out of room
place: any = park, garden, town
thing: any = ball, cake, drum
extra: little = local
extra: mayor = pig, Mayor Trumpington, she
define: grow = <BLOOMP|FOOMP|WHUMP>

page: 8
scene: place day wide | hero stand surprised | props thing
text: One perfectly ordinary morning, {hero} found {thing.a} {place.in}. {premise} There was a label, and the label said: "For whoever finds this. Do not use the M-word." ["Marmalade?" wondered {hero}. "Moose?" Nothing happened.] [So {hero} decided that the label was probably meant for somebody else.]

page: 8
scene: place day medium | little stand curious | hero stand happy | props thing
text: A small {little.kind} came over to look. "Ooh," {little.they} said. "Whose is that?" "Mine," said {hero}. {grow}! All at once, {thing} {thing.was} twice as big. ["Well," said {hero}, "that's even better."] [It didn't occur to {hero.them} to have another look at the label.] {aside}
helper: "Did anybody else hear a funny noise?" asked {helper}.
pet: {pet} backed away a little.

page: 9
scene: place day close | hero cheer laughing | props thing
text: {hero} {thing.used} for a while, and it was twice as good as usual. Then {hero.they} had an idea, and looked around to check that nobody was listening. "Mine," {hero.they} whispered. {grow}, went {thing}, in a whisper. [This was turning into an excellent day.]

page: 8
scene: place day wide | hero stand worried | little wave happy | props thing
text: Soon there was a queue of {place.locals}, all wanting a turn. "Sorry," said {hero}. "Mine." {grow}! "Mine." {grow}! "Mine, mine, MINE!" Now {thing} {thing.was} bigger than a bus. [The queue took a large step backwards.] [Somebody at the end of it went home to fetch a ladder.] {aside}
item: "We could {item.use} instead," somebody said. So they did, but {hero} stayed on guard.

page: 11
scene: place day medium | hero think worried | props thing
text: {hero} tried to be careful, but the word kept sneaking in. "Never mind," {hero.they} said, and that was close enough. {grow}! "I didn't say mine!" {grow}! "I only said mine to say that I didn't say..." {grow}! {grow}! [{hero} decided to stop explaining.]

page: 8
scene: place day medium | mayor point surprised | hero stand worried | props thing
text: Up puffed {mayor}. "You can't leave that here," she said. "It's blocking the view, and I am using the view. Whose is it?" {hero} tried very hard not to answer. "M-m-mine." {grow}! [Off flew the mayor's hat.]
helper: "Now you've done it," said {helper}.

page: 10
scene: place day wide | mayor point worried | hero hold worried +rope | props thing
text: They tried pushing, and they tried pulling. The mayor tried making a law against it, and read the law out twice in a stern voice. But {thing} had never been to school, and took no notice whatsoever.
helper: Even {helper} couldn't shift {thing.them}.
item: They even {item.used}, in case that helped.

page: 13
scene: place day close | mayor think worried | little stand curious | props thing
text: By teatime, {thing} had been put on the map. People were sending postcards of {thing.them}. A family of mountain goats had moved in halfway up, and somebody on the moon had telephoned to ask what was going on. ["We're dealing with it," said the mayor.]

page: 8
scene: place sunset wide | hero sit sad | props thing
text: {hero} ended up right at the top, far above {place.high}. Nobody had ever had so much all to themselves. It was very grand, and very quiet. [Far below, everyone else seemed to be having fun.] [That is the trouble with having everything: there is nowhere to put anybody else.] {aside}
pet: Even {pet} was only a dot.

page: 14
scene: place sunset close | hero think sad
text: "Look at me!" called {hero}, but nobody could hear. {Hero.they} thought of a really good joke, and there was no one to tell it to. {Hero.they} told it anyway. It is surprisingly hard to laugh at a joke when you already know the ending.

page: 8
scene: place sunset medium | little stand sleepy | hero hug content | props thing
text: Then up puffed the little {little.kind}, who had been climbing all afternoon. "I only wanted a look," {little.they} panted. {hero} thought about the M-word, and chose a different one. "Have a turn," {hero.they} said. "It's ours." Pffft! Down they sank, just a little.

page: 12
scene: place sunset close | hero cheer surprised | little cheer laughing | props thing
text: {hero} and the {little.kind} looked at each other. "Ours," said {hero} again. Pffft! It was quite a rude noise, which made it even better. "Ours!" they yelled together. PFFFFFT! "Pardon you!" called the mayor, from a long way down. [They laughed until they got hiccups.]

page: 8
scene: place sunset wide | hero cheer laughing | little cheer happy | mayor cheer laughing | all | props thing
text: "Come on, everybody!" shouted {hero}. "Ours, ours, OURS!" They all {thing.used}, even the mayor, until {thing} {thing.was} just the right size again. [Somehow, there was more fun to go round than before.] [{hero} couldn't understand the arithmetic, but it was definitely true.] {aside}
helper: {helper} had two turns each way.
item: Now there was room, they {item.used} too.

page: 15
scene: place sunset medium | mayor hold happy +hat | hero stand happy
text: The mayor got her view back, and looked at it for a bit to make sure that it still worked. Then she found a hat behind {place.spot1}. "Whose is this?" she said. "Oh, it's mi..." "DON'T!" shouted everybody. [She carried it home very carefully.]

page: 16
scene: place night close | hero hold content +letter | props thing
text: Before going home, {hero} turned the label over and wrote something on the back, for whoever came along next. "Best with friends," it said. Then {hero.they} left {thing} beside {place.spot2}, where anybody at all might find {thing.them} in the morning.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} looked out at the big round moon. "Ours," {hero.they} whispered, and it shone on everybody just the same. Then {hero.they} snuggled into the pillow and, very quietly, tried one tiny "mine". And the bed grew just a little bit cosier.
