# The hero tries not to remember, and then chooses to collect the memories.
lessons: loss_pet
title: Remembering {lost}
title: {hero} and the {lost}-Shaped Space
title: The Best {lost.kind} in the World
setting: {Place}, in all the old favourite spots
place: any = garden
lost: any = dog
extra: neighbour = old woman, Mrs Adeyemi, she

page: 8
scene: place day wide | hero hug laughing | lost stand happy
text: {lost} was the best {lost.kind} in the world. {hero} had not met all the others, but some things you just know. {premise} [The two of them had spent more happy days {place.in} than anyone could count. They didn't always do very much, but they always did it together.]

page: 9
scene: place day medium | lost stand happy | hero cheer laughing
text: {lost} could hear dinner being thought about from three rooms away. {Lost.they} never came when it would have been useful, and always came when it wasn't. And {lost.they} had listened to every one of {hero}'s secrets, without telling a soul. [Not even for a treat.]

page: 8
scene: living_room day medium | hero sit sad | grownup hug sad
text: When {lost} died, {lost.their} body stopped working, and it could not start again. Nothing hurt {lost.them} any more. It wasn't anybody's fault, and it certainly wasn't {hero}'s. [But oh, the house was quiet.] [{hero} had never realised how much of the house had been {lost}.] {aside}
helper: {helper} stayed close, and felt sad too.
pet: {pet} seemed to be missing somebody as well.

page: 8
scene: kitchen day close | hero stand sad | props bowl
text: Everywhere {hero} looked, there was a {lost}-shaped space. There was one in the morning, and one at teatime. Sometimes {hero} forgot, and turned to say hello, and had to remember all over again. [It was surprising how heavy a space could be.] {aside}
item: {Hero.they} {item.used}, but it wasn't the same.

page: 11
scene: bedroom day medium | hero sit worried
text: Some days {hero} cried, and some days {hero.they} felt cross with everything, even socks. Once {hero.they} laughed at something, and then worried that it wasn't allowed. But all of it was allowed. [Missing somebody comes in a great many flavours.]

page: 8
scene: place day wide | hero walk sad
text: {hero} made a plan, which was never to think about {lost} again. {Hero.they} stayed away from {place.the_spot1}, where they used to play, and hummed loudly whenever a memory came near. [It was very tiring, and it didn't work.] {aside}
helper: {helper} understood, and didn't hurry {hero.them}.

page: 10
scene: place day medium | neighbour stand content | hero stand sad
text: "I had a cat called Admiral," said {neighbour} from next door. "That was fifty years ago, and I still leave room for him on the chair." "Does it still hurt?" asked {hero}. "It's worn smooth," she said, "like a pebble. I like having it in my pocket."

page: 13
scene: place day close | hero think worried
text: That afternoon, {hero} tried to think exactly how {lost} used to look first thing in the morning, and for a moment {hero.they} couldn't. That was far worse than the sadness. {hero} didn't want to forget, after all. [Not one single bit.]

page: 8
scene: place sunset medium | hero hold content +box
text: So {hero} made a different plan. {Hero.they} found a box, wrote {lost} on the lid, and went to all the old places on purpose. In every one, {hero.they} stopped, remembered as hard as possible, and drew a picture. [Some of the pictures got a bit damp.]

page: 8
scene: place day wide | lost cheer laughing | hero cheer laughing
text: There was the day they first met. There was that look {lost} had, when {lost.they} had done something dreadful and wasn't sorry. {hero} laughed and cried at once, which makes a very odd noise. [But it felt much better than humming, so {hero.they} carried on.] {aside}
item: There was the time {hero} {item.used}, while {lost} watched.
helper: {helper} remembered one that {hero} had forgotten.

page: 12
scene: living_room sunset medium | hero hold happy +box | neighbour stand happy | all
text: Other people had memories too, and {hero} collected those as well. Everybody's began, "Do you remember when," and nearly everybody's ended with {lost} getting away with it. [Soon the lid would hardly shut.] {aside}
pet: {pet} could not draw, but kept {hero} company.

page: 14
scene: place sunset close | hero think content | neighbour stand content
text: "Do you think {lost} knew?" asked {hero}. "How much I loved {lost.them}?" "You told {lost.them} every day," said {neighbour}. "Every dinner was telling {lost.them}, and every hello. That {lost.kind} never had to wonder about it for a minute." [{hero} put that in the box, too.]

page: 8
scene: place sunset wide | hero hold content +seedling | all | props flower
text: In {lost}'s favourite spot, {hero} planted a flower. "Thank you for being my {lost.kind}," {hero.they} said. "You were very good at it." The space was still there, but now it was full of stories. [It was still {lost}-shaped, and {hero} discovered that {hero.they} wanted it to be.] {aside}
pet: {pet} kept very still.

page: 15
scene: place day medium | hero stand content | props flower
text: The flower grew. It leaned a bit to one side and never did what it was supposed to, so it was just right. {hero} often stopped by to tell it the news, and now and then a secret. [It never told a soul.]

page: 16
scene: bedroom night close | hero hold content +box
text: There were still sad days, and on those days {hero} opened the box. There were happy days too, more and more of them, and {hero} sometimes opened it then as well. {lost} had always liked to be included when something good was going on.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: At bedtime, {hero} chose one memory to keep out for the night. It was a warm, quiet one, with {lost} dozing nearby and nothing much happening at all. "Goodnight, {lost}," {hero.they} whispered. And the love curled up in its usual place, and stayed there until morning.
