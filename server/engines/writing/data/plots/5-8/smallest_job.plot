# A celebration goes wrong piece by piece, and the hero's small job turns out to save it.
genre: celebration
themes: party
title: {hero} Saves {topic}
title: The Best Bit of {topic}
title: The Smallest Job of All
setting: {Place}, all ready to celebrate
place: any = living room, garden
topic: any = the party, the festival
extra: planner = flamingo, Mrs Flurry, she
extra: neighbour = old man, Mr Pym, he

page: 8
scene: place day wide | hero cheer happy | planner hold worried +book | props balloon
text: {hero} had been counting the sleeps until {topic}, and now there were none left. {premise} {planner} had come to organise things, with a list as long as a staircase. "This year," she said, "{topic} will be PERFECT." [She had even ironed the balloons.]

page: 8
scene: place day medium | planner point happy | hero hold sad +letter
text: "Can I do the lights?" asked {hero}. "Too high." "The food?" "Too hot." "Then what can I do?" {planner} ran down her list, right to the bottom. "You can tell the neighbours," she said. [It was the smallest job there was.] {aside}
helper: {helper} got the decorations.
pet: {pet} got told to keep still.

page: 8
scene: town day wide | hero walk happy +letter
text: Still, {hero} did it properly. {Hero.they} knocked at every door, and told everyone what {hero.they} loved best about {topic}. "Do come," {hero.they} said. "You don't need to bring anything." [It took all morning, because people kept telling {hero.them} things back.] {aside}
item: On the way, {hero.they} {item.used}.
helper: {helper} waved from the gate.

page: 9
scene: town day medium | neighbour stand sad | hero stand curious
text: The last door wasn't on the list. {hero} knocked anyway. "I don't know much about {topic}," said {neighbour}. "I mostly stay in and mend my old lanterns." "You don't have to know," said {hero}. "You just have to come." [He said that he would think about it.]

page: 11
scene: place day wide | planner cheer happy | hero stand surprised | props cake balloon gift
text: By teatime, everything was ready for {topic}. The table was so beautiful that nobody was allowed near it. The cushions had been measured. "Now, if everyone could just not move or breathe," said {planner}, "we shall have a lovely time." [She reached up to straighten one last ribbon.]

page: 8
scene: place sunset medium | planner stand surprised | hero stand surprised | props cake balloon
text: Then {planner} stepped on her own list. The list pulled the ladder. The ladder pulled the lights. The lights pulled the tablecloth, and the whole feast slid off with a long, slow SPLAT. Everything went dark. {aside}
pet: {pet} offered to help with the floor.

page: 10
scene: place night close | planner sit sad | hero stand worried
text: "Is anything left?" whispered {planner}. {hero} felt about. "One spoon," {hero.they} said. "And some of the floor." A big tear ran all the way down {planner}'s beak. "I only wanted it to be like the ones I remember," she said. [There was pudding on her hat.]

page: 13
scene: place night medium | hero sit curious | planner sit sad
text: "What were they like?" asked {hero}. "Oh, wonderful. We were all squashed in, and my uncle sang." "Were the cushions straight?" {planner} frowned. "Do you know," she said, "I don't remember any cushions." [{hero} thought that this might be a clue.]

page: 8
scene: place night medium | planner sit sad | hero point happy
text: Ding-dong! "Send them away," sobbed {planner}. "Tell them {topic} is cancelled." {hero} went to the door, and took a deep breath. "We've no lights and no food," {hero.they} said. "But it's still {topic}, and we still want you. Come in!"

page: 8
scene: place night wide | neighbour hold happy +lantern | hero cheer laughing | all | props basket lantern
text: Now, if you tell people not to bring anything, they always bring something. In came pies and dumplings and sticky sweets. And last came old {neighbour}, with twenty lanterns. [He had been mending them for years, in case anybody asked.] {aside}
helper: {helper} found room for everyone.

page: 14
scene: place night close | hero sit laughing +cup | neighbour sit happy | props lantern bowl
text: They ate on the floor, and took turns with the spoon. {hero} showed {neighbour} all the special things that you do for {topic}. He got most of them wrong, and enjoyed them so much that everybody did them his way as well.

page: 8
scene: place night wide | planner cheer laughing | hero cheer laughing | neighbour cheer happy | all | props lantern
text: Nothing matched. Everyone was squashed. Somebody started singing, and all the faces glowed. "Oh," said {planner}. "THIS is {topic}. Who was in charge of this bit?" "Me," said {hero}. [It had been right at the bottom of the list.] {aside}
item: Then they all {item.used}.
helper: {helper} sang loudest.

page: 12
scene: place night medium | planner hold happy +letter | hero stand happy | props lantern
text: {planner} folded her list into paper hats, and there were just enough to go round. Then she wrote a new one, for next time. It fitted on a stamp. "Number one," it said. "Ask everybody." There was no number two. [She let {hero} keep it safe.]

page: 15
scene: town night wide | neighbour wave happy +lantern | hero wave sleepy | all
text: When it was time to go, each neighbour took a lantern to see the way. {hero} watched the little lights bob off down the street, and go in at all the doors. Now there was a bit of {topic} in every house. [The last light waved.]

page: 16
scene: place night close | hero sit sleepy | planner sleep sleepy | props balloon
text: The washing-up could wait. In any case, it was mostly one spoon. {planner} had fallen asleep on one leg, with her paper hat over her eyes. {hero} tiptoed past, and made one cushion just a little more crooked. [It looked much more comfortable.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: At last {hero} climbed into bed, full of other people's pudding. One small lantern glowed on the windowsill. How many sleeps was it until {topic} came round again? It was a great many. [There was only one thing to do about that.] {hero} made a start on the first.
