# Something that nobody thanks has left, and the hero brings it back by saying what it is for.
genre: missing
themes: lost
title: The Day We Lost {topic}
title: {hero} and the Search for {topic}
title: Wish You Were Here
setting: {Place}, where something important is missing
place: any = town, park
topic: any = the colours, the numbers
extra: mayor = hippo, Mayor Bumble, he
extra: little = local

page: 8
scene: place day wide | hero hold surprised +letter
text: {premise} At least, that was what everybody was saying, so {hero} went to look. In the place where {topic} ought to have been, there was only a note. "Have had enough," it said. "Gone away. Do not come looking." [It was slightly damp, as if somebody had been crying.]

page: 8
scene: place day medium | mayor point happy | hero stand worried
text: "Nobody panic!" said {mayor}. "Who needs {topic}, anyway?" By ten o'clock, it turned out that everybody did. By eleven, the mayor was under his desk. [You never know how much you use a thing until it has packed its bags.] {aside}
helper: {helper} kept forgetting, and turning round to look.
pet: {pet} knew that something was wrong.

page: 9
scene: place day wide | mayor hold happy +paintbrush | hero think curious | props box
text: "We'll make our own!" said the mayor. So they built a copy of {topic} out of cardboard, string and a great deal of glue. Everybody stood back to admire it. "It's exactly the same," said the mayor, "apart from in every way." [Then it fell over.]

page: 8
scene: place day wide | hero walk curious +magnifier
text: {hero} set off to find {topic}. {Hero.they} tried behind {place.spot1}. {Hero.they} tried Lost Property, which had nine gloves and a trombone. [{Hero.they} even tried down the back of the sofa, where most things are.] {aside}
helper: {helper} put up posters.
item: {Hero.they} {item.used}, and kept an eye out.

page: 11
scene: place day close | little point happy | hero stand curious
text: "Have you seen {topic}?" {hero} asked a passing {little.kind}. "I promised not to tell," said the {little.kind}. "So I shan't say a word about the seaside. Or the third deckchair along." "Thank you," said {hero}. "What for?" said the {little.kind}. ["I'm very good at secrets."]

page: 8
scene: beach day wide | hero point surprised | props umbrella glasses sandcastle
text: The trail led all the way to the seaside. And there, in a deckchair, wearing dark glasses, {topic.was} {topic}. "Go away," said {topic}. "Work, work, work, every single day. And does anybody ever say thank you?" [{hero} tried to think of a time, and couldn't.]

page: 10
scene: beach day medium | mayor point worried | hero stand worried | props umbrella
text: Up puffed the mayor, with a loudhailer. "I ORDER {topic} to come back at once!" Nothing happened. "You can have a medal!" Nothing happened. "And a parking space!" Very slowly, {topic} turned the deckchair round to face the other way. [It was going extremely badly.]

page: 13
scene: beach day close | hero think sad | props bucket shell
text: {hero} had brought a net, just in case. It would have been easy to creep up and use it. But {hero.they} remembered once tidying a whole room as a surprise, and how it had felt when nobody noticed. {Hero.they} put the net down. [It was better for shrimps, anyway.]

page: 8
scene: beach sunset medium | hero sit content | all | props umbrella
text: {hero} didn't say, "Come back." {Hero.they} sat down in the sand and said, "Thank you." Then {hero.they} told {topic} about every single time {topic.they} had made a day better. [It took until sunset.] {aside}
helper: {helper} remembered some more.
pet: {pet} snuggled closer.

page: 8
scene: beach sunset close | hero hold happy +ice_cream | props umbrella glasses
text: There was a sniff from the deckchair. "You noticed all that?" said {topic}. "Not until today," said {hero}. "I'm sorry. Stay as long as you like." "Well," said {topic}, "holidays ARE a bit sandy." [And off came the dark glasses.]

page: 14
scene: beach sunset wide | hero sit laughing | mayor sit content | in train
text: They caught the last train home. The guard had never sold a ticket to {topic} before, and had to look it up in a book. In the end he let {topic.them} ride for nothing. "I've always been a great fan," he said, and {topic} glowed all the way back.

page: 8
scene: place sunset wide | hero cheer laughing | mayor cheer laughing | all | props balloon
text: WHOOSH! Back came {topic}, into all the right places, and better than ever for the rest. "THANK YOU!" roared everybody. [People stood about, just enjoying {topic.them}.] [The mayor cried so much that he had to be mopped.] {aside}
item: To celebrate, they {item.used}.
helper: {helper} cheered loudest.

page: 12
scene: place sunset medium | mayor hold happy +letter | hero stand happy
text: The mayor made a new law. Once a year, {topic} would have a day off, with sandwiches. And every other day, somebody had to say something nice. {hero} was put in charge of that. [It was the easiest job in the world, once you had started looking.]

page: 15
scene: place night wide | hero walk content | all
text: On the way home, {hero} began to wonder who else might be feeling fed up. "Thank you, ground," {hero.they} said. "Thank you, air. Thank you, Wednesdays." You couldn't be too careful. [The ground said nothing, but it did feel a little springier after that.]

page: 16
scene: bedroom night close | hero hold happy +letter
text: On the pillow lay a postcard, with a picture of a deckchair. "Having a lovely time at home," it said. "Glad you are here." It was signed by {topic}, and there was a little sand stuck to the stamp. [{hero} propped it up beside the lamp.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} checked one last time. Yes, {topic} {topic.was} just where {topic.they} belonged. "Thank you, bed," {hero.they} murmured. "Thank you, pillow. Thank you, warm bit by my feet." [There were plenty more to do.] But the rest would have to wait until morning.
