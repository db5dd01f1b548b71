# The hero guards a wobbly tooth until learning who is waiting underneath.
lessons: wobbly_tooth
title: {hero} and the Wobbly Tooth
title: The Tooth Who Wanted to Travel
title: Hold On, Tooth!
setting: {Place}, on a very wobbly day
place: any = park, garden
extra: fairy = fairy, the Tooth Fairy, she
define: tooth = <Gordon|Mildred|Clive>

page: 8
scene: kitchen day medium | hero stand surprised +apple
text: {hero} was halfway through <an apple|a piece of toast> when something moved that had never moved before. It was a tooth. [It was like discovering that one of the stairs had decided to leave. {hero} had always thought that teeth were a permanent arrangement.] {premise}

page: 8
scene: place day wide | hero think worried
text: "How exciting!" said everybody {place.in}. {hero} did not think so. It was a good tooth, and they had been through a lot of biscuits together. {Hero.they} named it {tooth}, and told it to stay put. [Nobody had asked {hero} whether {hero.they} had finished with it.] {aside}
helper: {helper} asked to see it wiggle.
pet: {pet} was not allowed to look.

page: 9
scene: place day medium | hero stand worried
text: Everybody had advice. One person knew a trick with a piece of string, and another knew one with a toffee. Somebody's cousin had sneezed his tooth right across a swimming pool. {hero} thanked them all, and kept {hero.their} mouth firmly shut. {aside}
item: "Let's {item.use}," somebody said. "Mm-mm," said {hero}.

page: 8
scene: kitchen day close | hero sit worried +bowl
text: {hero} took no chances. {Hero.they} ate nothing but <soup and custard|yoghurt and mash>, and stopped saying words with T in them. "Hank you," {hero.they} said. "I'll have some hoast homorrow." [Wibble, went {tooth}.] [It made conversation difficult, especially on Huesdays and Hursdays.] {aside}
helper: {helper} needed everything repeated.
item: {Hero.they} wouldn't even {item.use}, in case of bumps.

page: 11
scene: place day wide | hero walk worried +scarf
text: {hero} tied a scarf under {hero.their} chin, and went everywhere as smoothly as a swan on wheels. There was no bouncing and no giggling. [The only one who wouldn't leave {tooth} alone was {hero}'s own tongue.] {aside}
item: {Hero.they} {item.used} in slow motion.

page: 8
scene: bedroom night medium | fairy wave happy | hero sit surprised | in bed
text: That night, there was a small crash on the windowsill. "Am I early?" said the Tooth Fairy. "You can't have {tooth}," said {hero}. "Quite right," she said. "I never take one until its owner is ready. What's the worry?" [She sat down on a marble to listen.]

page: 10
scene: bedroom night close | hero think worried | fairy stand content
text: "Will it hurt?" asked {hero}. "About as much as a pinch, and often not at all," she said. "There may be a spot of red, and then you rinse, and that's that." "And will I still be me?" "More than ever. You'll be you with a window."

page: 8
scene: bedroom night close | fairy hold happy +magnifier | hero stand curious
text: She held up a tiny mirror. Just behind {tooth} was a little white bump. "That's your big tooth," she said. "It's been waiting in the dark since you were a baby. {tooth} has only been saving its seat." ["All that time?" said {hero}.]

page: 13
scene: bedroom night wide | fairy point happy | hero sit laughing
text: "What do you do with them all?" asked {hero}. "They retire," said the Tooth Fairy. "It's hard work, being bitten with. I've got a nice place by the sea, with deckchairs, and nobody has to chew a thing." [{tooth} gave a hopeful little wiggle.]

page: 8
scene: place day wide | hero cheer happy
text: In the morning, {hero} made up {hero.their} mind. "Thank you, {tooth}," {hero.they} said. "You can go whenever you like." And {hero} went {place.to} and had a proper, noisy, bouncy day. [It was wonderful to be able to open {hero.their} mouth again, and {hero.they} had a lot of shouting saved up.] {aside}
item: {Hero.they} {item.used} at top speed.
pet: {pet} was glad to have the old {hero} back.

page: 12
scene: place day medium | hero cheer laughing
text: {hero} said "tomato" and "trumpet" and "twenty-two tiny tortoises". {Hero.they} crunched a carrot. {tooth} swung to and fro like a cat flap, having a marvellous time. [By lunch, {hero} had forgotten to worry at all.] {aside}
helper: {helper} could hardly bear to watch.

page: 8
scene: place sunset close | hero hold surprised +tooth | all
text: It happened in the middle of a laugh. Plip! There in {hero}'s hand was {tooth}, no bigger than a grain of rice. "Is that all?" said {hero}. "That wath eathy!" [All that worrying, and {hero.they} had very nearly missed the whole thing.] {aside}
helper: {helper} admired the gap.

page: 14
scene: place sunset medium | hero cheer laughing
text: The gap turned out to be extremely useful. You could park a straw in it. You could post a pea through it. And if you blew just right, it made a whistle that brought {place.locals} hurrying from all directions. [{hero} wondered how {hero.they} had ever managed without one.]

page: 15
scene: bedroom night close | hero hold content +letter | props tooth
text: That evening, {hero} gave {tooth} one last brush, so as to look smart for the journey. Then {hero.they} wrote a note. "This is {tooth}, who likes biscuits and does not like ice cream. Please may it have a deckchair near the front."

page: 16
scene: bedroom night wide | hero stand happy +toothbrush
text: In the bathroom mirror, {hero} could just see the top of the new tooth, peeping out with its frilly edge. "Hello," {hero.they} said. "Take your time. You're going to love it here." [And {hero.they} began thinking about a name.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: {hero} tucked {tooth} under the pillow, and meant to stay awake to wave goodbye. But the pillow was soft, and it had been a big day. Much later, there was a very small crash on the windowsill. {hero} just smiled a gappy smile, and slept on.
