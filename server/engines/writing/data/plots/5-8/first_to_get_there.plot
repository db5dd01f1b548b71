# An explorer names everything after himself, until the hero asks somebody who lives there.
genre: expedition
themes: adventure
title: {hero} Explores {place}
title: The Great Expedition {place.to}
title: The First to Get There
setting: {Place}, where no explorer has been before
place: any = jungle, mountain, desert
extra: leader = explorer, Sir Digby, he
extra: little = local

page: 8
scene: place day wide | hero walk happy +backpack | leader point happy +map
text: {premise} It was a Monday when they set off {place.to}. {leader} went in front, because he was famous. {hero} went behind, because of the sandwiches. "This expedition will be the first ever to reach {place.high}," announced {leader}. [He had already written the speech.]

page: 8
scene: place day medium | leader point happy | hero hold curious +book
text: Soon they discovered {place.spot1}. "I name this Digby's Wonder," said {leader}, and stuck a flag in it. Then they discovered {place.spot2}. "Digby's Other Wonder," he said. [{hero} wrote it all down in the logbook.] {aside}
helper: {helper} carried the spare flags.
pet: {pet} was nearly discovered by mistake.

page: 9
scene: place day close | little wave happy | leader stand content | hero stand curious
text: "Good morning," said a small {little.kind}. "Are you looking for something?" "Out of the way, please," said {leader}. "We are exploring a land where nobody lives." "Oh," said the {little.kind}, who was hanging out some washing. ["That must be lonely for it."]

page: 8
scene: place day wide | hero walk worried +backpack | leader walk happy +map
text: On Tuesday, they struggled along {place.path}. All around them {place.sound}, and the air smelled of {place.smell}. "Is it this way?" asked {hero}. "A great explorer never asks," said {leader}. [His map was completely blank, to keep it clean.] {aside}
item: At camp, they {item.used}.
helper: {helper} had some doubts.

page: 11
scene: place night medium | hero sit content | leader sleep sleepy | props tent lantern
text: That night, {hero} sat outside the tent, while {leader} snored importantly. {Hero.they} had never been anywhere so enormous. {Hero.they} found one perfect {place.find}, and drew it in the logbook. [It did not seem to need a flag. It seemed to be managing very well without.]

page: 8
scene: place day medium | leader stand surprised | hero point worried
text: On Wednesday, they came to {place.spot1} with a flag in it. "Disaster!" cried {leader}. "Another explorer has beaten us! And the rascal has the same name as me!" {hero} looked at the flag. They had been going round in a circle. {aside}
pet: {pet} had known since Tuesday.

page: 10
scene: place day wide | leader walk worried | hero walk sad +backpack
text: "After him!" cried {leader}. So round they went again, faster. Now there were two sets of footprints to follow, and then there were four. "He's got friends with him!" {leader} panted. "And one of them is dropping crumbs!" [{hero} quietly did up the sandwich bag.]

page: 13
scene: place sunset close | leader sit sad | hero hold worried +basket
text: At last they were down to one sandwich, and it was egg. {leader} sat on {place.ground} and took off his famous hat. "I'll tell you a secret," he said. "I've been lost on every expedition I ever had. That's how I find things." [He looked much smaller without the hat.]

page: 8
scene: place sunset medium | hero hold happy +basket | little stand happy | leader stand surprised
text: {hero} had had enough. {Hero.they} went up to a small {little.kind}, and held out the very last sandwich. "Excuse me," {hero.they} said. "We're lost, and you live here. Please will you show us the way?" [{leader} made a noise like a kettle.]

page: 8
scene: place sunset wide | little walk happy | hero walk surprised | leader walk surprised | all
text: "I thought you'd never ask," said the {little.kind}. And {little.they} led them behind {place.spot3}, by a secret way that was full of marvels. {Little.they} knew what everything was really called. [None of it was called Digby.] {aside}
helper: {helper} kept stopping to stare.

page: 12
scene: place sunset close | little point happy | hero hold laughing +book | leader think curious
text: "That's Granny's Elbow," said the {little.kind}. "That's the Place Where Dennis Fell In. And that's Mind Your Head." "What a curious name," said {leader}. "Why is it called... OW!" [{hero} crossed out a great deal of the logbook, and began again.]

page: 8
scene: place sunset wide | hero cheer laughing | leader cheer happy | little cheer happy | all
text: And there it was: {place.high}! Everything lay shining around them. Forty {place.locals} were there already, having tea. "So we're not the first," sighed {leader}. "It's the first time for US," said {hero}. {aside}
item: To celebrate, they {item.used}.
helper: {helper} agreed.

page: 14
scene: place night medium | leader sit happy +cup | hero sit happy +cup | little sit happy | props lantern
text: {leader} had one flag left. He looked at it for a while, and then he spread it out as a tablecloth. "Would you mind telling me," he said to the {little.kind}, going rather red, "the way home?" It was his first question ever. [Everybody clapped.]

page: 15
scene: place night wide | hero wave content | little wave happy | leader stand content
text: Before they left, the {place.locals} had a meeting. There was one small rock that had never had a name. "We're calling it {hero}'s Good Idea," they said. It was not a very big rock. [But it is on all the best maps now, and people stop there to ask the way.]

page: 16
scene: town night medium | little stand surprised | hero wave laughing
text: The {little.kind} came home with them, for a visit. {Little.they} stopped and gasped at a lamp post. "Has anybody discovered this?" {little.they} asked. "Not like that, they haven't," said {hero}. So they stood and discovered it together. [It really was a remarkably good lamp post.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: Home at last, {hero} made one more expedition: up the stairs, across the landing and over the great white pillow. {Hero.they} had been there before, but that didn't spoil it. "I name this place Bed," {hero.they} murmured. [There was no need for a flag.] Then {hero.they} made camp until morning.
