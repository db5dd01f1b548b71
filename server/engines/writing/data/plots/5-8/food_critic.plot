# A famous critic has never tasted anything, so the hero takes the first bite.
lessons: food
title: {hero} and the Dreaded {topic}
title: {hero}, the Critic and the {topic}
title: One Bite for Science
setting: {Place}, at dinner time
place: any = kitchen
topic: any = broccoli, peas
extra: critic = goat, Monsieur Pah, he

page: 8
scene: place day wide | hero sit worried | props bowl
text: {hero} liked about five foods, and felt that this was plenty. {premise} So it was a nasty shock, one dinner time {place.in}, to find {topic} on the plate, right next to something innocent. [Nobody had asked {hero}, and {hero.they} would certainly have said no. They were very nearly touching.]

page: 9
scene: place day close | hero think worried | props bowl
text: {hero} built a wall out of <mashed potato|toast>, and moved everything else to safety. Then {hero.they} tried staring at the {topic}, in the hope of causing embarrassment. [But it is very difficult to win a staring contest against your dinner.] {aside}
pet: {pet} refused to help with the evidence.

page: 8
scene: place day medium | critic stand content | hero sit surprised | props bowl
text: "I don't like it," said {hero}. "Bravo!" cried a goat in a velvet jacket. "I am {critic}, the famous food critic, and I don't like anything. You have talent! You shall be my assistant." [He tucked a napkin under his beard.] [At last, somebody understood how {hero} felt about dinner.] {aside}
helper: {helper} had not been expecting company.
pet: {pet} eyed him suspiciously.

page: 8
scene: town day wide | critic point content | hero hold laughing +book | props pizza cake
text: They visited all the best restaurants. "Too round!" said {critic}, to a pizza. "Too wet!" he said, to some soup. "Pah!" said {hero}, and wrote it down. [It was tremendous fun, and the waiters all trembled.] {aside}
item: Between restaurants they {item.used}, and gave that no stars either.

page: 11
scene: town day medium | critic think worried | hero stand curious | props apple
text: He sent back a banana for being bent, and a doughnut for having a piece missing. He made a trifle cry. But {hero} began to notice a peculiar noise that followed them everywhere, like a drain in a thunderstorm. [It was coming from inside the velvet jacket.]

page: 8
scene: town day close | hero think curious | critic stand worried | props ice_cream
text: "Pah!" said {critic}, to a strawberry ice cream. Now, that was one of {hero}'s five. "But it's delicious," {hero.they} said. "You didn't even taste it." Come to think of it, he hadn't tasted anything all day. [The goat turned pale.] {aside}
helper: {helper} had noticed that, too.

page: 10
scene: park day medium | critic sit sad | hero sit curious
text: "What do you live on?" asked {hero}. "Napkins," he whispered. "You know where you are with a napkin. They are always the same, and they never have bits in." {hero} understood this perfectly. [But it did seem a pity, when you thought about the ice cream.]

page: 8
scene: park sunset close | critic stand sad | hero hug content
text: "I have never tasted anything," sobbed {critic}. "What if it's horrible, and it's already in my mouth?" "Then you spit it out politely," said {hero}. "Look, I'll do mine if you do yours. I'll even go first." [{Hero.they} could hardly believe {hero.they} had said it.]

page: 13
scene: place sunset wide | hero hold curious +magnifier | critic stand worried | props bowl cup
text: They made some rules, for safety. The bite could be as small as you liked. There had to be a glass of water standing by. And nobody was allowed to watch with a hopeful expression, or to say, "There, that wasn't so bad." {aside}
helper: {helper} agreed to look at the ceiling.

page: 8
scene: place sunset medium | hero hold curious +bowl | critic think worried
text: Back {place.in}, {hero} examined the {topic}. {Hero.they} looked, and sniffed, and took a bite the size of a ladybird. "Well?" gasped {critic}. "Interesting," said {hero}. "Two stars. It might be three, when I'm used to it." {aside}
pet: {pet} watched with great respect.

page: 12
scene: place sunset close | hero think happy | critic hold curious +book
text: "But what was it like?" begged {critic}. {hero} thought carefully. "It starts off like a garden," {hero.they} said, "and then there's a sort of Tuesday flavour, and then it's over." The goat was astonished. [He had been a critic for twenty years, and had only ever said "Pah".]

page: 8
scene: place sunset wide | critic cheer laughing +ice_cream | hero cheer laughing | all
text: Then {critic} shut his eyes, and licked the ice cream. His ears went straight up. "All these years," he breathed, "I have been eating the napkin!" [He gave it eleven thousand stars, and a kiss.] {aside}
item: To celebrate, they {item.used}.
helper: {helper} fetched him a second helping.

page: 14
scene: place sunset medium | critic stand surprised | hero stand laughing | props carrot apple
text: After that, they tried one new thing each. {hero} discovered a sixth food, quite by accident. {critic} tried an olive, and really and truly didn't like it, and was delighted. "Pah!" he cried. "And this time, I know what I am talking about!"

page: 15
scene: place night close | hero hold happy +book | critic stand content
text: He told {hero} a secret that he had read somewhere. Tongues are slow to make friends, and sometimes they have to meet a food ten or fifteen times before they will play with it. So {hero} wrote, "Not yet," next to the {topic}, in pencil.

page: 16
scene: garden night wide | critic wave happy | hero wave content
text: {critic} trotted off into the night, to apologise to a trifle. He left {hero} his notebook, with plenty of empty pages. There were thousands of foods in the world, and there was no hurry about any of them. [He also left half a napkin, as a souvenir.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} reviewed the bed. It began with a cool, crisp sheet, followed by a generous helping of blanket, and the pillow was as light as a meringue. {Hero.they} would certainly be coming here again. Five stars, thought {hero} sleepily, and there they were, outside the window.
