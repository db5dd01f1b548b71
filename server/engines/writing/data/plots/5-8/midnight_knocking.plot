# Three clues point to a ghost, and the hero chooses to answer it.
genre: mystery
themes: mystery
title: The Mystery of {place}
title: {hero} and the Secret of {place}
title: Knock, Knock, Who's There?
setting: {Place}, where something goes knock in the night
place: any = castle, lighthouse, library
extra: keeper = old man, Mr Tibbs, he
extra: ghost = ghost, Wisp, she

page: 8
scene: place day wide | hero hold curious +magnifier | keeper stand worried
text: Something odd was going on {place.in}. {premise} "Every evening, two knocks," said {keeper}, who looked after the place. "Then nothing. Nobody will come here any more." {hero} got out {hero.their} notebook. [{Hero.they} had been hoping for a mystery all week.]

page: 8
scene: place day medium | hero point curious +magnifier | props book
text: Clue One was behind {place.spot1}. It was a small, thin book, and it was as cold as a fridge. All the pages had fallen out except the first. That one said, "Knock, knock." [{hero} wrote it down, and underlined it.] {aside}
helper: {helper} searched for the other pages.
pet: {pet} stared hard at an empty corner.

page: 9
scene: place day close | hero hold curious +book | keeper think worried
text: {hero} questioned {keeper}. "What do you do when you hear the knocks?" "I scream." "And then?" "I put a bucket on my head." "Does that help?" "Not really," he said, "but it makes the scream more interesting." [{hero} wrote down "bucket".]

page: 8
scene: place day wide | hero think curious | props bucket
text: To get Clue Two, {hero} sprinkled flour all over {place.ground}, and went away for lunch. Afterwards, there wasn't a single footprint. But somebody had drawn a smiley face. {aside} [What sort of somebody has fingers, but no feet?]
helper: {helper} had a nasty feeling about that.
item: To help {hero.them} think, {hero.they} {item.used}.

page: 11
scene: place day medium | hero point curious | keeper stand surprised
text: {hero} lined up the suspects. The {place.locals} had all been at a wedding. The wind couldn't draw. That left {keeper}. "It might be me," he said anxiously. "I've never watched." But he had feet, so {hero} had to let him go. [He was very relieved.]

page: 10
scene: place sunset wide | hero think curious +magnifier
text: Clue Three was up by {place.high}, where {place.sound}. It was a hanky, so thin that you could see right through it. It was wet. Whoever was doing the knocking had been going away afterwards, and having a little cry. [That didn't seem very frightening.]

page: 8
scene: place night medium | hero hold worried +torch | keeper stand worried | all
text: That evening, they waited while the shadows grew long and the air went cold. And then, from right beside {place.spot2}, it came. KNOCK. KNOCK. "Run!" squeaked {keeper}. [{hero}'s legs thought that this was an excellent plan.] {aside}
pet: {pet} kept very close.
helper: {helper} tried to look invisible.

page: 13
scene: place night close | hero hold worried +torch
text: {hero} stayed where {hero.they_were}. Detectives are allowed to be scared, so long as they can think at the same time. Two knocks. Always two. And then a gap, a long, hopeful sort of gap. [It was almost as if somebody was waiting for something.]

page: 8
scene: place night close | hero hold happy +torch | props book
text: {hero} thought of the little book, and the smiley face. And all at once, {hero.they} knew. Everybody had screamed, or run, or hidden. But nobody had ever said the proper thing. {Hero.they} took a deep breath. "Who's there?"

page: 8
scene: place night medium | ghost wave happy | hero stand laughing +torch
text: "Boo," said a tiny voice. "Boo who?" said {hero}. "Don't cry, it's only me!" And out tumbled a small ghost, helpless with giggles. "Oh, thank you," she gasped. "I've been trying to finish that joke for a HUNDRED YEARS." [Her name was {ghost}.]

page: 12
scene: place night wide | keeper stand surprised | ghost stand worried | hero stand happy | props bucket
text: Slowly, {keeper} came out of hiding. "A joke?" he said. "All this time?" "I only wanted to make you laugh," said {ghost}. "You looked so worried." He thought it over. His moustache twitched. "Boo who," he said. "Oh, that's GOOD." [He had to sit down.]

page: 14
scene: place night close | ghost sit curious | hero sit laughing
text: It was the only joke she knew, so {hero} taught her another. "Knock, knock." "Who's there?" "Lettuce." "Lettuce who?" "Lettuce in, it's cold out here!" {ghost} laughed so hard that she sank through {place.ground}, and had to come back up for the next one.

page: 8
scene: place night wide | ghost cheer laughing | hero cheer laughing | keeper cheer laughing | all
text: Soon people were coming {place.to} from miles around. Every evening there were two knocks, and a whole crowd roared, "WHO'S THERE?" {hero} opened the notebook and wrote SOLVED. {aside} [It was the jolliest haunting in the country.]
helper: {helper} always got there early.
item: Afterwards, they all {item.used}.

page: 15
scene: place night medium | keeper hold happy +key | hero stand happy | ghost stand content
text: {keeper} planted daisies in his bucket, since he had no more use for it. He gave {hero} a card that said OFFICIAL DETECTIVE. "How did you work it out?" he asked. "I listened to the gap," said {hero}. [He wrote that down.]

page: 16
scene: place night wide | hero walk sleepy +torch | ghost walk content | all
text: {ghost} floated {hero} home, glowing just enough to show the way. "Were you really not scared?" she asked. "A bit," said {hero}. "Were you?" "Terribly," said {ghost}. "I thought you might have heard it before." [They agreed that they had both been very brave.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: At bedtime, there came two very soft taps on the wall. "Who's there?" yawned {hero}. "Sweet." "Sweet who?" "Sweet dreams," whispered {ghost}. It wasn't really a joke at all. [She was still learning.] But {hero} smiled anyway, and went on smiling, fast asleep.
