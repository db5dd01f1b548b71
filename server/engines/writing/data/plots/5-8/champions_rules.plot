# A champion wins by inventing rules, until the hero is allowed to invent one.
themes: sport, contest, race, dance, music, art
title: {hero} and the Champion of {activity}
title: The Very Strange Rules of {activity}
title: Rule Number One Hundred
setting: {Place}, on the day of the Grand Championship
place: any = park, beach, meadow
activity: any = football, dancing, skating
extra: champ = flamingo, Lady Swank, she
extra: ref = turtle, Mr Dawdle, he
define: rule = <New rule|I've just remembered a rule>

page: 8
scene: place day wide | hero cheer happy +activity
text: {hero} loved {activity} more than <pudding|birthdays|staying up late>. {premise} So when a poster went up for the Grand Championship {place.in}, {hero} was first in the queue. [In fact, {hero} was the whole queue, which seemed odd.] [Everybody else had suddenly remembered that they were busy that afternoon.]

page: 9
scene: place day medium | hero walk happy +activity
text: {hero} had been practising all week: before breakfast, after breakfast, and once, by accident, during breakfast. {Hero.they} could very nearly {activity.trick}. [It worked about one time in five, and the other four were interesting.] {aside}
helper: {helper} had been the coach, and {helper.was} very proud.
item: For extra training, {hero} {item.used}.

page: 8
scene: place day medium | champ hold content +trophy | hero stand curious | ref stand sleepy
text: The champion was {champ}, a flamingo who had never lost. "Nobody else enters any more," she said. "I can't think why." The referee sighed and opened a very fat rule book. ["Begin," he said.] [He was a turtle, and he looked as if he had seen all this before.] {aside}
helper: {helper} found a good spot for cheering.
pet: {pet} came along as the mascot.

page: 8
scene: place day wide | hero cheer happy +activity | champ point surprised
text: {hero} {activity.did} beautifully. {champ} got her legs in a knot. "{rule}!" she shouted. "Ten points for being pink." "That's not fair!" said {hero}. "The champion makes the rules," sighed the referee. "That's rule one." [He wrote it down, slowly.]

page: 11
scene: place day close | hero hold laughing +paintbrush | champ stand surprised
text: So in the break, {hero} found some paint and came back pink from top to toe. {champ} looked {hero.them} up and down. "{rule}," she said. "Twenty points off for copying." [The paint took three baths to come off.] {aside}
helper: {helper} had gone pink too, and {helper.was} sent to wash.

page: 8
scene: place day medium | hero cheer laughing +activity | champ point worried | ref think sleepy
text: In round two, {hero} took a deep breath and {activity.tricked}. The crowd went wild! "{rule}!" shrieked {champ}. "That only counts on a Thursday." "It is Thursday." "In the morning!" [It was one minute past twelve.] [{champ} gave herself fifty points for being able to tell the time.] {aside}
item: At half-time {hero} {item.used}, and she took off five points for that.
helper: "Boo!" called {helper}, and lost three points for booing.

page: 10
scene: place day wide | champ point happy | hero think worried | ref hold sleepy +book
text: After that, the rules came thick and fast. No smiling. No elbows. No breathing in a show-off way. Anybody whose name was {hero} had to go backwards, while singing the alphabet. The referee's pencil got so hot that he had to blow on it.

page: 13
scene: place day close | hero sit sad +activity
text: {hero} went behind {place.spot1} and thought about going home. The score was nine hundred to minus six. But {hero} hadn't come for the trophy, not really. {Hero.they} had come because {activity} was fun, or used to be.
pet: {pet} gave {hero} an encouraging look.

page: 8
scene: place sunset medium | champ hold sad +trophy | hero think curious
text: Of course, {champ} won. Nobody clapped. {hero} saw her afterwards, all alone behind {place.spot2}, secretly trying to {activity.trick}. She fell flat on her beak. "I can't do it," she sniffed. "I never could. If I stop winning, everyone will know."

page: 14
scene: place sunset close | hero think curious | ref stand content
text: {hero} could have fetched the whole crowd to come and look. It would have served her right. Instead, {hero.they} went to the referee and asked to see the rule book, and read all ninety-nine rules, even the one about elbows. [Right at the bottom was something useful.]

page: 8
scene: place sunset wide | hero point happy | ref hold happy +book | champ stand surprised
text: Now, the runner-up was allowed to make one rule. {hero} could have made any rule at all. "Rule one hundred," {hero.they} said. "You get a point every time you mess up and try again." [The referee searched through the entire book, but he couldn't find anything against it.] {aside}
helper: {helper} went to fetch everybody back.
pet: {pet} scored straight away.

page: 12
scene: place sunset medium | champ walk worried | hero cheer happy +activity
text: {champ} had a go, and toppled over. "One point!" called the referee. She had another go, and went head first into {place.spot3}. "Two points!" "I'm rather good at this," she said, in a muffled voice. [{hero} showed her what to do with her knees.]

page: 8
scene: place sunset wide | champ cheer laughing | hero cheer laughing +activity | ref cheer happy | all
text: Soon everybody was {activity.doing}, dreadfully and happily. On her fortieth try, {champ} {activity.tricked}. "That's no points," said the referee. "I know," she beamed. "Wasn't it wonderful?" [And this time, everybody clapped.] {aside}
item: Afterwards they all {item.used}, with no rules at all.

page: 15
scene: place sunset close | ref cheer laughing | hero stand laughing
text: Even {ref}, the referee, put down his pencil and joined in. He had been waiting sixty years for somebody to ask. He turned out to be absolutely brilliant, which was a shame, because it meant that he came last. [He didn't mind a bit.]

page: 16
scene: place night medium | champ hold happy +trophy | hero stand happy | all
text: Nobody could remember the score, so they filled the trophy with hot chocolate and passed it round. "Same time next week?" asked {champ}, a little shyly. "Is that a rule?" said {hero}. "No," she said. "It's just a question." ["Then yes," said {hero}.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: At bedtime, {hero} made up a few last rules. One point for a stretch, and two for a yawn. Five points for finding the cool side of the pillow. And a hundred points for closing your eyes, and letting the day drift slowly away. {hero} won easily.
