# The hero and the friend swap lives for a day, and each misses one small thing.
themes: mixup, silly, wish, job, friendship
title: The Day {hero} Was a {friend.kind}
title: {hero} and the {friend.label} Swap Places
title: The Great Swap
setting: {Place}, on a back-to-front sort of day
place: any = farm, park, jungle
friend: any = lion, duck, robot
about: who thinks that being a child must be easy
extra: little = local

page: 8
scene: place day wide | hero stand curious | friend wave happy
text: One morning {place.in}, {hero} met {friend.intro}. {premise} "You're so lucky," sighed {hero}. "Nobody ever tells you to <find your shoes|hurry up|use a fork>." ["Lucky? Me?" said {friend}. "You're the one who gets birthdays!"] [They looked at each other for a while, and the same idea arrived in both their heads.]

page: 8
scene: place day medium | hero cheer laughing | friend cheer laughing
text: "Being a child looks easy," said {friend}. "Being a {friend.kind} looks easier," said {hero}. So they agreed to swap until bedtime, and whoever gave up first would be a <Soggy Sprout|Wobbly Noodle|Silly Sausage>. [Each of them was secretly sorry for the other, who was so obviously going to lose.] {aside}
helper: {helper} agreed to keep the score.
pet: {pet} refused to swap with anybody.

page: 9
scene: place day close | friend stand happy +hat | hero hold laughing +scarf
text: First, {friend} had to get dressed. It took forty minutes, and nothing ended up where it was meant to go. "What are these little bags for?" "Those are socks," said {hero}. "And why am I wearing one as a hat?" ["I was going to ask you that," said {hero}.]

page: 8
scene: place day medium | hero cheer happy | little stand surprised
text: {hero} started with the noise, because that seemed simple. "{friend.sound}!" A passing {little.kind} gasped. "Do you know what you just said?" {little.they} asked. "You said that my auntie is a <cheese sandwich|bowl of soup|small umbrella>." [{hero} tried again, and apparently that was worse.]

page: 8
scene: school day wide | friend stand worried | props book blocks
text: Meanwhile, {friend} went to school. There was sitting still, and lining up, and then more sitting still. When the teacher asked for three plus four, {friend} panicked and {friend.skilled}. ["Interesting," said the teacher, "but I was hoping for seven."] {aside}
helper: {helper} whispered the answer through the window, too late.

page: 10
scene: place day close | hero think worried | props bowl
text: By lunchtime, {hero}'s tummy was rumbling. "What does a {friend.kind} have for lunch?" {hero.they} asked. The answer was {friend.food}. "And what about pudding?" The answer was more {friend.food}. [{hero} thought about it, and wondered whether there was any way of having it on toast.]

page: 13
scene: school day medium | friend think surprised | props ball
text: At playtime, somebody tapped {friend} and shouted, "You're It!" "I'm what?" said {friend}. "It!" they all yelled, and rushed away. {friend} had only just got used to being a child, and now {friend.they} had to be an It as well. [It was all extremely tiring.]

page: 8
scene: place day wide | hero walk worried | little think curious
text: Back {place.in}, {hero} tried to {friend.move}, and got in a tangle. Then a crowd arrived to watch {hero.them} {friend.skill}. "{friend} does it every day," somebody said. [{hero} did a sort of wiggle. Nobody clapped.] [Somebody at the back asked whether they could have their money back.] {aside}
item: Instead, {hero} {item.used}, and hoped that no one would notice the difference.
pet: {pet} pretended not to know {hero.them}.

page: 11
scene: place day medium | hero stand worried | friend stand worried
text: In the afternoon, they bumped into each other beside {place.spot1}. "Having a nice time?" asked {friend}, who had glue all over one {friend.part}. "Marvellous," said {hero}. "You?" "Never better." [They both smiled until their smiles ached.] {aside}
item: To prove it, they {item.used}, very wearily.

page: 14
scene: kitchen sunset medium | friend stand surprised | props bowl cup
text: At teatime, {friend} met peas. They rolled off the fork, they rolled off the plate, and one of them rolled right out of the door. "How does anybody catch enough of these to stay alive?" {friend} wondered. [And after that came something called a bath.] {aside}
helper: {helper} went after the pea.

page: 12
scene: place sunset wide | hero sit content | little sit content
text: There was one good bit. As the light turned golden, {place.sound}, and {hero} had the whole of {place} to look at, with nobody saying that it was time to go. It was wonderful. After a while, {hero} rather wished that somebody would say it.

page: 8
scene: place night medium | hero sit sad | little sleep sleepy
text: Night came, and {hero} curled up in {friend}'s {friend.home}. "Who does the bedtime story?" {hero.they} asked. "The what?" said the {little.kind}. "We don't have those here." {hero} lay very still. So {friend} had never had a story. [Not even a short one.]

page: 15
scene: bedroom night close | friend stand worried | props book blanket
text: Over in {hero}'s bedroom, {friend} was wide awake. The bed was too flat, and the ceiling was too near. There was a book on the pillow, full of little black squiggles, but however politely {friend} asked, it wouldn't tell {friend.them} what they meant.

page: 8
scene: bedroom night wide | hero hold happy +book | friend stand surprised
text: {hero} only had to last five more minutes to win. Instead, {hero.they} hurried home and picked up a book. "I give up," {hero.they} said. "Budge over." And {hero} told {friend} a story, with all the voices. [{friend} kept absolutely still, in case moving made it stop.] {aside}
helper: {helper} did the sound effects.
item: It was about two friends who {item.used}.

page: 16
scene: bedroom night close | friend stand content | hero sit content
text: "So that's what the squiggles are for," whispered {friend}. "I don't know how you manage it all, with the socks and the sums." "I don't know how you manage yours," said {hero}. They decided to call it a draw, and to swap just the stories from now on.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: {friend} went home with a story to dream about, and {hero} slid down under the covers. The pillow had a dent in it that was exactly the right shape. "Of all the things in the world to be," thought {hero}, "the best one at bedtime is me."
