# A small fib comes to life and needs feeding, until the hero tells the truth.
lessons: honesty
title: {hero} and the Seal Who Did It
title: One Little Fib
title: It Wasn't Me, Said {hero}
setting: {Place}, just after a crash
place: any = living_room, garden
extra: fib = seal, Mr Whiskerby, he
extra: owner = old woman, Mrs Pargeter, she

page: 8
scene: place day wide | hero stand surprised | props ball cup
text: {premise} One afternoon, {hero} was {place.in}, doing something that {hero.they} had been asked not to do, when CRASH! That was the end of {owner}'s best teapot. [It had been one teapot, and now it was eleven.] [{hero} stared at the pieces, and wished very hard for it to be a minute ago.]

page: 8
scene: place day medium | owner stand surprised | hero stand worried
text: "Whatever happened?" asked {owner}. {hero} opened {hero.their} mouth to say sorry, but something else slipped out. "It was a seal," {hero.they} said. "In a <bow tie|bowler hat|yellow waistcoat>." ["I see," said {owner}.] [It had been surprisingly easy, and {hero} thought that was the end of it.] {aside}
helper: {helper} had not noticed any seal.
pet: {pet} gave {hero} a long look.

page: 8
scene: bedroom day medium | fib wave happy | hero stand surprised
text: When {hero} got to {hero.their} bedroom, there was a seal on the bed. "I'm your fib," he said. "{fib} is the name. I'll be staying with you from now on. Have you got any fish?" [He was damp, and he took up most of the pillow.]

page: 9
scene: kitchen day medium | fib sit happy | hero sit worried | props bowl
text: {fib} came to lunch and sat on {hero}'s lap. Nobody else could see him, but he was terribly heavy, and {hero} couldn't manage any pudding. ["Isn't this cosy?" said {fib}.] {aside}
helper: "Are you feeling all right?" asked {helper}.

page: 8
scene: place day wide | owner think curious | hero point worried | fib cheer happy
text: "How did the seal get in?" asked {owner}. "On a bicycle," said {hero}. "With his band." At once there was a bicycle, and three more seals with trombones. [A fib always needs more fibs to hold it up.] {aside}
item: "And then they {item.used}," {hero} added. So of course they did.

page: 11
scene: town day wide | hero walk worried | fib walk happy | props bicycle drum
text: After that, they followed {hero} everywhere, parping. It was hard to play, and hard to think, and very hard to remember whether the bicycle was supposed to be red or blue. [{hero} had never been so tired.] {aside}
item: {Hero.they} couldn't even {item.use} in peace.

page: 10
scene: place day close | owner hold sad +cup | hero stand sad
text: Later, {hero} saw {owner} trying to fit two pieces together. "My sister gave me this," she said. Then she gave {hero} a biscuit, for having had such a fright. It was a chocolate one, and it was the worst biscuit that {hero} had ever eaten.

page: 8
scene: town day medium | owner hold worried +letter | hero stand surprised | fib stand worried
text: Then {owner} put up a poster. NO SEALS ALLOWED, it said. "That's not fair on seals," thought {hero}. {Hero.their} tummy felt like a bag of wet sand. ["Just say I had a moustache, too," whispered {fib}. He had grown since breakfast, and could hardly get through the door.] {aside}
helper: "You can tell us anything, you know," said {helper}.

page: 13
scene: bedroom sunset close | hero think worried | fib stand worried
text: "How do I make you go away?" asked {hero}. "There's only one way," said {fib}, "and you wouldn't like it. She might be cross. She might never like you again. Much better to keep me for ever." [He began unpacking his winter things.]

page: 8
scene: place sunset close | hero stand worried | owner stand content
text: {hero} went and found {owner}. It was only three words, but they were the heaviest that {hero.they} had ever lifted. "It was me," {hero.they} said. "There wasn't a seal. I was scared you'd be cross, and I'm sorry." [Behind {hero.them}, a trombone went quiet.]

page: 12
scene: place sunset medium | owner hug content | hero hug content
text: {owner} took a moment. "I am sad about my teapot," she said. "But that was a hard thing to say, and now I know that I can believe you. That's worth a lot of teapots." ["Did you guess?" asked {hero}. "I did wonder about the bicycle."]

page: 8
scene: place sunset wide | hero cheer happy | owner hold happy +cup | all
text: Pop, pop, pop went the band. Pop went {fib}, with a friendly wave. {hero} felt light enough to float! Together, {hero.they} and {owner} glued the teapot, piece by piece. [It took the rest of the afternoon, and it was the nicest part of the day.] {aside}
helper: {helper} found the spout.
item: Then they {item.used}, well away from it.
pet: {pet} supervised.

page: 14
scene: place sunset close | owner hold happy +flower | hero stand happy
text: It would never hold tea again, because it leaked in five directions. So {owner} planted a flower in it instead. "You can see all the cracks," said {hero}. "Yes," she said. "But you can also see that somebody took the trouble to mend it."

page: 15
scene: kitchen night medium | owner sit laughing | hero sit laughing | props cookie
text: "When I was six, I cut off my own fringe," said {owner}, "and blamed it on a passing goat." "What happened?" "He lived in my wardrobe for a month." She passed the biscuits. [They were the same chocolate ones, but now they were delicious.]

page: 16
scene: bedroom night close | hero hold happy +book
text: {hero} did miss {fib} a little, so {hero.they} put him in a story, with the bicycle and the whole band. That is the proper place for made-up seals. He was very happy there, and he didn't weigh anything at all.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} had the whole bed to {hero.themself}. There was nothing to remember and nothing to hide, and not a single trombone. {Hero.they} stretched out into every cool, dry, comfortable corner, and slept beautifully until morning. And that is the honest truth.
