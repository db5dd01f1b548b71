# Two children divide everything down the middle, until the hero sends something over the line.
lessons: sharing
title: {hero} and Half of the {thing.name}
title: The {thing.name} and the Great Wall
title: Your Side, My Side
setting: {Place}, divided exactly in two
place: any = garden, living_room
thing: any = ball, drum, kite
extra: playmate = boy, Jonah, he
extra: snail = snail

page: 8
scene: place day wide | hero point worried | playmate point worried | props thing
text: {hero} and {playmate} had been arguing about {thing} since <breakfast|Tuesday>. {premise} They had said "It's my turn" so many times that it had stopped sounding like words. [Even the {place.locals} had gone somewhere quieter.]

page: 8
scene: place day medium | hero stand worried +rope | playmate stand worried | props thing
text: "Right," said {hero}, and drew a line down the middle of {place}. "This side's mine, and that side's yours." They put {thing} exactly on the line, where neither of them was allowed to touch. [It seemed like an excellent solution.] {aside}
helper: {helper} had to choose a side, and chose both.
pet: {pet} was asked for a passport.

page: 9
scene: place day close | hero think worried | playmate point surprised
text: "You're breathing my air," said {playmate}. "Well, your shadow's on my side," said {hero}. "Tell it to get off." They divided up the {place.finds}, and they divided up the noises. [{hero} got all the ones that began with B.]

page: 8
scene: place day wide | hero hold worried +box | playmate hold worried +blocks | props box blocks
text: "Stop looking at my side," said {playmate}. So they built a wall, out of boxes and cushions and an old tea tray. It took all morning, and they had to hold things steady for each other. [It was a pity that they weren't speaking, because it was a magnificent wall.] {aside}
helper: {helper} admired it from both directions.

page: 11
scene: place day medium | snail walk worried | hero stand curious
text: A snail came along, on his way to visit his mother. He looked at the wall, and he looked at his watch. "Was this really necessary?" he asked. "Yes," said two voices. [The snail sighed, and started climbing.]

page: 8
scene: place day close | hero sit sad | props box
text: Now {hero} had half of everything, all to {hero.themself}. {Hero.they} tried playing catch, but it was more like fetch. {Hero.they} tried having an argument, but kept agreeing. [It was extremely peaceful, and it was the longest afternoon in history.] {aside}
item: {hero} {item.used}, very loudly, to sound busy.
pet: {pet} had gone over to the other side.

page: 13
scene: place day wide | hero cheer worried | playmate sit sad | props box
text: "I'm having a wonderful time!" shouted {hero}. "So am I!" shouted {playmate}. "I've got a circus over here!" "Well, I've got a swimming pool!" Then there was a long silence, on both sides, with a small sniff in it. [It was hard to tell whose.]

page: 10
scene: place sunset close | hero think curious | props box
text: {hero} put one eye to a crack in the wall, and got a terrible fright, because there was another eye already there. They both pretended to be checking for draughts. [But {hero} had seen enough to know that it wasn't a happy eye.]

page: 8
scene: place sunset medium | hero hold content +letter | props thing box
text: {hero} thought for a long time. Then {hero.they} made a hole in the wall, and pushed {thing} right through to the other side, with a note. "Your turn," it said. "Take as long as you like." [It was the hardest note that {hero.they} had ever written.]

page: 14
scene: place sunset wide | hero sit worried | props box
text: Nothing came back. {hero} counted to a hundred, and began to feel that {hero.they} had made a dreadful mistake. That is the trouble with going first at being nice: there is always a bit in the middle where you don't know. [{Hero.they} counted to a hundred again.]

page: 8
scene: place sunset close | playmate wave happy | hero stand surprised | props thing
text: There was a scuffle, and back came {thing}, followed by {playmate}'s head. "It's no good by myself," said {playmate}. "There's nobody to say, ‘Watch this.'" "Watch this," said {hero}, and gave the bottom box a push. [CRASH!] {aside}
helper: {helper} had been hoping for that all day.

page: 12
scene: place sunset medium | hero think happy | playmate point happy | props clock
text: They worked out a system. Whoever wasn't having a turn was in charge of the timer, and did the cheering. And whoever went second could choose how long the turns were. [It is remarkable how fair people become, when it's arranged like that.]

page: 8
scene: place sunset wide | hero cheer laughing | playmate cheer laughing | all | props thing
text: Among the ruins, they {thing.used}, first one and then the other, until the light began to go. It was strange, but sharing the turns made them twice as much fun. [Nobody could even find the line any more.] {aside}
item: Then they {item.used}, on both sides at once.

page: 15
scene: place night close | snail stand surprised | hero stand laughing | playmate stand laughing
text: They found the snail underneath a cushion. "I had just got to the top," he said bitterly. So they carried him to his mother's house, taking turns, five seconds each. [He said that it was the most sickening journey of his life, and thanked them.]

page: 16
scene: place night medium | hero wave content | playmate wave content
text: "That was a good wall, though," said {playmate}. "The best," said {hero}. They decided to build another one tomorrow, with a tower, and this time they would both be on the inside. [There was a short argument about who would be in charge of the flag.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, there was a line down the middle of the whole world, with daytime on one side and night-time on the other. Somewhere far away, other children were just beginning their turn with the sun. "Take as long as you like," thought {hero}, and fell asleep.
