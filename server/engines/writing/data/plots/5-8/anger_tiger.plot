# The hero's temper arrives as an animal that grows when it is shut in and shrinks when it is heard.
lessons: anger
title: {hero} and the Great Big Roar
title: The Day the Temper Came to Tea
title: A Tiger Called Temper
setting: {Place}, on a day when everything goes wrong
place: any = living_room, garden
extra: temper = tiger, Temper, he
define: roar = <RAAARGH|GRRRAAAH|ROAAAR>

page: 8
scene: kitchen day medium | hero stand worried | props bowl
text: It began with a sock that had a lump in it. Then the toast was cut the wrong way. {premise} Deep in {hero}'s tummy, something small and hot opened one eye. [It had stripes.] [It also had whiskers, and it did not like being woken up.]

page: 9
scene: place day medium | hero think worried
text: The zip got stuck. The best felt pen had dried up. Somebody said, "Not now," and somebody else said, "Never mind," when {hero} minded very much. {aside} [The small, hot thing began to swish its tail.]
item: {hero} tried to {item.use}, and even that went wrong.

page: 8
scene: place day wide | temper cheer surprised | hero stand surprised | props blocks
text: {Place.in}, {hero} spent an hour building a <tower|castle|spaceship>. Then, right at the end, it fell down. "{roar}!" Out leapt a full-sized tiger called {temper}. [He had been waiting all morning.] [He was considerably bigger than {hero}, and he did not look sorry.] {aside}
pet: {pet} vanished in a flash.
helper: {helper} jumped a mile.

page: 8
scene: place day medium | temper walk worried | hero point worried | props blocks box
text: {temper} stamped. {temper} threw things. {temper} shouted some words that {hero} didn't mean, in a voice that sounded just like {hero}'s. It felt wonderful for about four seconds. [Then it felt horrible.] [It is very difficult to get words back in, once they have been let out.] {aside}
helper: {helper} looked hurt.

page: 11
scene: place day close | hero stand sad | temper stand worried
text: "Calm down!" said everybody. This has never once worked on a tiger. {temper} grew another foot, and ate a cushion. "It wasn't me," said {hero}. "It was him." [But it was hard to explain, with all those feathers in {hero.their} own hair.]

page: 8
scene: bedroom day medium | hero stand worried | temper stand worried | props box
text: {hero} squashed {temper} into the wardrobe and leaned on the door. "I'm FINE," {hero.they} said. But a tiger in a wardrobe only gets bigger. Soon there were stripes bulging out of the keyhole. [The hinges began to creak, and the coat hangers jangled nervously.] {aside}
item: {Hero.they} {item.used}, pretending not to hear.

page: 13
scene: bedroom day wide | hero think worried | temper stand sad
text: {hero} tried posting him to Peru, but he wouldn't go in the envelope. {Hero.they} tried hiding under the bed, but {temper} was already there. Wherever {hero} went, he came too. [That is the trouble with a tiger who lives in your tummy.]

page: 8
scene: bedroom day close | hero sit content | temper sit curious
text: So {hero} stopped pushing, and opened the door. {Hero.they} put one hand on the hot, stripy fur, and breathed in slowly, and breathed out even more slowly. In, and out. In, and out. "You can be cross," said {hero}, "but you can't break things. What's the matter?"

page: 10
scene: garden day wide | hero cheer laughing | temper cheer laughing
text: There was still a lot of roar left over, so they took it outside. They roared at a cloud, which didn't mind. They shook their paws and lashed their tails, until they were both out of puff. [By then, {temper} was about the size of a sheep.]

page: 8
scene: bedroom sunset close | temper sit sad | hero hug content
text: Nobody had ever asked {temper} that before. "We worked so hard on it," he said, in a wobbly voice, "and nobody even saw." Underneath all that roar, he was sad. By the time he had finished telling, he was no bigger than a kitten. [It is surprising how much of a tiger is only fur standing on end.]

page: 12
scene: bedroom sunset medium | hero think curious | temper stand content
text: "I only come when something matters to you," said {temper}. "Couldn't you knock first?" asked {hero}. "I do! I make your ears hot and your fists tight." "Oh," said {hero}. "Is that you?" [They agreed that next time, {hero} would answer sooner.]

page: 8
scene: place sunset wide | hero hold content +blocks | temper stand content | all
text: {hero} went back and said sorry, which was harder than any roaring. "I was angry because it fell down. Will you help me?" Everyone still loved {hero.them}, exactly as much as before. [They had been loving {hero.them} the entire time, even during the roaring.] {aside}
helper: {helper} found all the pieces.
pet: {pet} came out again.
item: Later they {item.used}, with {temper} purring along.

page: 14
scene: place sunset medium | hero think worried | temper stand curious | props blocks
text: They built it all over again. Right at the end, it wobbled, and {hero}'s ears went hot. "I know," {hero.they} whispered to {temper}. "I've got this." In, and out. The last piece went on, and stayed on. [And this time, everybody saw.]

page: 15
scene: kitchen sunset medium | hero sit laughing | temper sit happy | props cup
text: {temper} stayed for tea. It turned out that he was often worse when he was hungry, and that a cheese sandwich could work wonders. He apologised about the cushion, and coughed up most of the feathers.
item: Afterwards, they {item.used} quite peacefully.

page: 16
scene: bedroom night close | hero hug content | temper stand sleepy
text: "Are you going to send me away?" asked {temper}. "No," said {hero}. "I might need you, if something's really unfair. But I'll do the talking." {temper} thought that was sensible. [He had never been much good with words, apart from the one.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: At bedtime, {temper} turned round three times and curled up in his usual place, small and warm. {hero} breathed in, and out. In, and out. And from somewhere deep under the covers came a low, slow, rumbling sound. It wasn't a roar at all. It was a purr.
