# Rhyming clues lead to a chest that will not open, until the hero sees that it takes two.
genre: treasure
themes: treasure
title: {hero} and the Treasure of {place}
title: {hero} and the {friend.label}
title: The Very Last Clue
setting: {Place}, where a treasure has been lost for years
place: outdoor, indoor, underwater, space = island, beach
friend: any = pirate
about: who has never found any treasure
extra: parrot = parrot, Crackers, she

page: 8
scene: place day wide | hero stand curious | friend hold happy +map | parrot stand content
text: {Place.in}, {hero} met {friend.intro}. {premise} "This treasure map was my granny's," said {friend}, "and I've been following it for ten years." "Eleven," said {friend.their} parrot. [So {hero} offered to help, in return for half.]

page: 8
scene: place day medium | hero hold curious +map | friend point happy | parrot stand content
text: {hero} read out the first clue. "Start at the bottom and climb till you stop. You'll find number two at the tippety-top." "It's impossible," said {friend}, "because that could mean absolutely anything." {hero} pointed politely at {place.high}. {aside}
helper: {helper} had guessed it, too.
pet: {pet} was already on the way.

page: 9
scene: place day wide | hero walk laughing | friend walk worried | parrot cheer happy
text: It was a long way up. All around them, {place.sound}. "I'm not scared," said {friend}. "Scared," said the parrot. "I'm only shutting my eyes to rest them." So {hero} went in front, and said where all the wobbly bits were. [They got there in the end.]

page: 8
scene: place day close | hero hold happy +letter | friend think curious
text: At the top was a bottle, with clue number two. "Look all around you, as far as you see. Then slide down the quick way for clue number three." So they admired the wonderful view, and then... WHEEEE! [They arrived at the bottom in a heap.] {aside}
helper: {helper} came down backwards.
item: Afterwards, they {item.used}.

page: 11
scene: place day medium | friend cheer happy | hero think curious | props bucket
text: {friend} got so excited that {friend.they} began digging at once. {Friend.they} dug up a boot, a spoon and a very cross worm. "Perhaps we should find the clue first," said {hero}. "That's one way of doing it," said {friend}. [They put the worm back.]

page: 8
scene: place day medium | hero cheer laughing | friend cheer laughing | parrot cheer laughing
text: Clue three was under {place.spot2}. "Dance like a chicken, and sing a rude song. Then count twenty paces. It won't take you long." So they danced and they sang, and they laughed so much that they had to count twice. [The parrot knew an extra verse.] {aside}
pet: {pet} pretended not to know them.

page: 13
scene: place day close | friend sit happy | hero sit curious | props map
text: They stopped to get their breath back. "What was your granny like?" asked {hero}. "The best treasure hunter there ever was," said {friend}. "She worried about me. She said I was too much on my own." "Ahem," said the parrot. ["Apart from you, {parrot}."]

page: 8
scene: place sunset wide | hero stand surprised | friend stand sad
text: After exactly twenty paces they started digging, and there was an enormous chest! But it had two handles, far apart, and it would not open. {friend} tugged one, then rushed round and tugged the other. "Eleven years," {friend.they} wailed, "and it's stuck!" [Even the parrot was quiet.]

page: 10
scene: place sunset medium | friend point worried | hero think curious | parrot stand worried | props treasure_chest
text: {friend} tried bashing it. {Friend.they} tried shouting "{friend.sound}!" at it. {Friend.they} tried walking away and then turning round very fast. "Leave me," {friend.they} said. "I have to do this by myself." But {hero} was looking at those handles. [Why would anybody put them so far apart?]

page: 8
scene: place sunset close | hero point happy | friend stand surprised | all | props treasure_chest
text: "It isn't stuck," said {hero} suddenly. "It's made for two people! You take that handle, and I'll take this one." They pulled together, and something went CLICK. Up swung the lid, and gold lit up their faces. [There were rubies as big as plums.] {aside}
helper: {helper} gasped.

page: 8
scene: place sunset medium | friend hold content +letter | hero hold happy +gem | all | props treasure_chest
text: On top lay one last rhyme. "The gold is just gold, dear; it's nice, and it spends. But you've opened the lid, so I know you've made friends." "{friend.sound}," said {friend}, rather damply. {aside}
helper: {helper} needed a hanky, too.
item: To celebrate, they {item.used}.

page: 12
scene: place sunset wide | hero cheer laughing +crown | friend cheer laughing | parrot cheer happy | props treasure_chest
text: They shared it out fairly. One for {hero}, one for {friend}, and one for the parrot, who was counting. Then they both sat and looked at their heaps. "Is that it?" said {friend}. "No more clues?" [It was odd. The chicken dance had been better.]

page: 14
scene: place sunset close | hero hold happy +map | friend cheer happy | props treasure_chest
text: "We could bury it again," said {hero}. "For somebody else." {friend} brightened at once. They kept one coin each, and spent a happy hour making up clues. The hardest part was finding a rhyme for "{place.label}". [In the end they just drew an arrow.]

page: 15
scene: place night wide | hero walk sleepy | friend walk content | parrot sleep sleepy | all
text: They went back along {place.path}, under the stars. "Same time on Saturday?" said {friend}. "Is there more treasure?" asked {hero}. "I shouldn't think so." "Good," said {hero}. "I'll bring sandwiches." ["Crackers," said the parrot, in her sleep.]

page: 16
scene: bedroom night close | hero hold curious +letter
text: At home, {hero} found a scrap of paper in {hero.their} pocket. The writing was very bad. "Go up the stairs and then turn to the right. There's somewhere that's soft, and it's yours for the night." [It was not a hard clue, but it was {friend}'s first.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, there was one gold coin under {hero}'s pillow. {Hero.they} dug down, down, down into the blankets, and pulled the lid shut. [Outside, the stars made a great big X.] And there {hero.they} lay, like all the best treasure, safely buried until morning.
