# A judge's perfectly fair rulings spoil the fun, so the hero offers the first turn.
lessons: sharing
title: {hero} and the One and Only {thing.name}
title: Whose Turn for the {thing.name}?
title: Perfectly Fair
setting: {Place}, where there is only one of something
place: any = park, garden
thing: any = scooter, kite, drum
extra: playmate = girl, Marnie, she
extra: judge = owl, Judge Hoot, he
define: ruling = <Perfectly fair|Fair is fair|Case closed>

page: 8
scene: place day wide | hero stand happy | props thing
text: The best thing {place.in} was {thing}, and {hero} knew it. {premise} The trouble was that other people knew it too. [There were plenty of other things to play with, but they were all <rubbish|the wrong shape|boring>.]

page: 8
scene: place day medium | hero point worried | playmate point worried | props thing
text: "I was here first!" said {hero}. "I thought of it first!" said {playmate}. "I thought of it yesterday!" "I thought of it before I was BORN!" [They both held on, and they both went red.] [It was the least fun that anybody had ever had with {thing.a}.] {aside}
helper: {helper} wanted a turn too, but couldn't get a word in.
pet: {pet} looked from one to the other.

page: 9
scene: place day close | hero think worried | playmate think worried
text: Somebody suggested doing something else for a bit. So they only imagined {thing.using}, while glaring at each other, and even then {hero} felt that {playmate} was taking too long. [It was going to be a long afternoon.] {aside}
item: They {item.used} instead, but their hearts weren't in it.

page: 8
scene: place day wide | judge stand content | hero stand surprised | playmate stand surprised
text: Down flapped an important-looking owl in a curly wig. "I am {judge}, and I make everything fair," he announced. "You shall have exactly one second each. Go! Stop! Go! Stop! Go! Stop!" Neither of them even had time to begin. "{ruling}," said the judge. [He looked very pleased with himself.] ["Another satisfactory result," he added, and polished his beak on his sleeve.]

page: 11
scene: place day medium | judge point happy | hero think worried | playmate think surprised
text: "Longer turns, please," they said. "Very well," said {judge}. "{playmate} may have the first <forty|fifty|sixty> years, and {hero} may have the next." {hero} worked it out on {hero.their} fingers. "But I'll have to bring my grandchildren!" ["They'll have to wait their turn," said the judge.]

page: 8
scene: place day medium | judge point content | hero stand surprised | playmate stand worried | props thing
text: When they complained, the judge got out a tape measure. "In that case, we shall have two identical halves. Who would like the left, and who would prefer the right?" "NO!" shouted {hero} and {playmate}. [It was the first thing they had agreed on all day.] {aside}
helper: {helper} quickly hid the judge's scissors.

page: 13
scene: place day close | judge think curious | playmate stand surprised | hero stand laughing
text: "One of you could have {thing}," said the judge, "and the other could have a nice drawing of {thing.them}." He did the drawing himself. It looked like a <potato|sock|poorly sausage>. "Or you could both have the drawing," he said hopefully. [Nobody wanted the drawing.]

page: 8
scene: place day wide | hero sit sad | playmate sit sad | judge stand content | props thing rope
text: "Very well, then nobody shall have a turn," said the judge, and put a rope round {thing}. "Now you are both equally miserable. {ruling}!" [And the awful thing was that he was right.] {aside}
item: They {item.used}, in a gloomy sort of way.
pet: Even {pet} sighed.

page: 10
scene: place day close | playmate sit sad | hero think curious
text: They stayed there while the shadows got longer. "I only grabbed because I thought you'd never give it back," said {playmate}. {hero} was surprised. That was exactly why {hero.they} had grabbed. [It was annoying, how much sense {playmate} made when nobody was shouting.]

page: 14
scene: place sunset medium | hero think worried | props thing
text: {hero} had the words ready, but they were heavy ones, and hard to get out. What if {playmate} kept {thing} for ever? What if it got dark? What if {playmate.they_were} better at it? {hero} counted to three, and then, to be on the safe side, to ten.

page: 8
scene: place sunset close | hero point content | playmate stand surprised | judge stand surprised
text: "Let's share, and you can go first," said {hero}. "I'll sing <a song|the alphabet> twice, and then we'll swap." "Objection!" spluttered the judge. "That isn't fair on you!" "I know," said {hero}, undoing the rope. "I'm doing it anyway." [The judge's wig slid off.] [In all his years as a judge, nobody had ever volunteered to go second.]

page: 12
scene: place sunset medium | playmate cheer laughing | hero cheer happy | props thing
text: {playmate} {thing.used}, and {hero} sang. Waiting was itchy at first. But {hero} put in some silly words, and then some actions, and was just getting to the good bit when somebody tapped {hero.them} on the shoulder. "Your go," said {playmate}. [It was even a little bit early.]

page: 8
scene: place sunset wide | hero cheer laughing | playmate cheer laughing | all | props thing
text: {playmate} really did swap, and then {hero} {thing.used}, which was even better with somebody shouting, "Go on!" Back and forth they went, until they lost count of whose turn it was. [The judge tried to keep a record, but eventually he ran out of paper.] {aside}
helper: {helper} got a turn as well.
item: Whoever was waiting {item.used}.

page: 15
scene: place sunset close | judge stand worried | hero wave happy
text: {judge} was still frowning at his law book. "It's all most irregular," he muttered. "And nobody ever asks if I would like a go." So they asked him. He took off his spectacles and had a turn, hooting all the way through. [They had to sing three times to get him off.]

page: 16
scene: place night medium | hero wave content | playmate wave content
text: "You can go first tomorrow," said {playmate}. "No, you can," said {hero}. "No, YOU can!" "I said it first!" "I thought of it first!" High up in the shadows, somebody put on a curly wig, and they both decided very quickly that it didn't matter.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: The sun had had a good long turn with the sky, and now it was the moon's go. There was no pushing, and nobody needed a judge. "You can have it until morning," the sun seemed to say. And {hero} took a long, slow, lovely turn at being asleep.
