# The hero gives up the last test for a role to help somebody, which is what the role is for.
genre: role
themes: job
title: {hero} the {friend.kind}
title: How to Be a {friend.kind}
title: {hero}, {friend.kind} First Class
setting: {Place}, on the day of the three tests
place: any = town, castle, park
friend: any = superhero, knight, pirate
about: who gives out the badges
extra: little = local

page: 8
scene: place day wide | hero cheer happy | friend hold content +book
text: {premise} There was just one snag: a real {friend.kind} has a badge. So {hero} went {place.to} to see {friend.intro}. "Three tests," said {friend}, "and all before sunset." [Hardly anybody passed, and {friend} had taken eleven goes.]

page: 8
scene: place day medium | friend point happy | hero cheer laughing
text: The first test was to sound like a {friend.kind}. "{friend.sound}," said {hero} politely, but {friend} only yawned. So {hero} took an enormous breath and tried again. "{friend.sound}!" Three {place.locals} fell over backwards. [Far away, somebody's washing blew off the line.] {aside}
helper: {helper} would be hearing it for days.
pet: {pet} looked most impressed.

page: 9
scene: place day close | friend think curious | hero stand laughing +hat
text: Then came the outfit. It had been made for a much larger {friend.kind}, and {hero} had to take two steps before it started moving. "You'll grow into it," said {friend}. "When?" "About forty years." [They rolled up the sleeves, and then they rolled up the rolls.]

page: 8
scene: place day wide | friend walk happy | hero walk laughing
text: The second test was to move like a {friend.kind}. {friend} {friend.moved} magnificently past, to show how, and then {hero} {friend.moved} straight into {place.spot1}. "I meant to do that," {hero.they} said. "That's what I always say," said {friend}, and ticked the box. {aside}
helper: {helper} gave it ten out of ten.
item: For extra marks, {hero} {item.used}.

page: 11
scene: place day medium | friend sit happy | hero sit curious | props basket
text: Lunch was {friend.food}. "Is this a test?" asked {hero}. "No, it's lunch." "What made you want to be a {friend.kind}?" {friend} had to think. "Somebody was kind to me once," {friend.they} said, "and that's what they were." [Then {friend.they} asked if {hero} was going to finish that.]

page: 8
scene: place day wide | friend point content | hero think worried
text: "The third test is the difficult one," said {friend}. "Any real {friend.kind} can {friend.skill}, so meet me at {place.high} and show me. And don't be late, because at sunset I shut the book." [And off {friend.they} {friend.moved}.] [{hero}'s tummy did a small somersault.]

page: 10
scene: place day medium | hero cheer happy
text: {hero} practised all afternoon. The first go was dreadful. The second go was worse, and had to be apologised for. But on the nineteenth go, when nobody was watching, {hero.they} really and truly {friend.skilled}. "I'm a {friend.kind}!" {hero.they} whispered. [Now there was just time to get there.]

page: 8
scene: place sunset medium | little sit sad | hero stand worried
text: {hero} was nearly there when {hero.they} heard a sniff. A very small {little.kind} was lost. "Are you a {friend.kind}?" {little.they} asked. "I was told to look for one." Home was miles the other way, and the sun was sinking. {aside}
pet: {pet} had stopped already.

page: 13
scene: place sunset close | hero think worried | little stand sad
text: {hero} could almost see the badge. It would be gold, with a proper pin. Somebody else was sure to come along soon. {Hero.they} looked up {place.path}, and down it. Nobody else was coming along. [That is the annoying thing about somebody else. They so often turn out to be you.]

page: 8
scene: place sunset wide | hero walk content | little walk happy | all
text: "Yes," said {hero}, "I am." And {hero.they} turned round and took the {little.kind} all the way home, saying "{friend.sound}!" at anything scary. Behind them, the sun went down. [And that was the end of the badge.] {aside}
helper: {helper} kept watch at the back.
item: To cheer the {little.kind} up, they {item.used}.

page: 14
scene: place night medium | little hug happy | hero stand content
text: The {little.kind}'s mother was waiting at the door. "I found a {friend.kind}!" said the little one. "A real one!" "So I see," she said. {hero} started to explain about the badge, but it is hard to explain things while you are being hugged. [So {hero.they} gave up.]

page: 12
scene: place night close | hero stand sad | friend hold content +book
text: It was dark when {hero} reached {place.high}. {friend} was still there, and the book was shut. "You're late," {friend.they} said. "I know." "Would you do the same again?" {hero} swallowed hard. "Yes," {hero.they} said. ["Even with no badge?" "Even then."]

page: 8
scene: place night medium | friend hold happy +gem | hero cheer surprised | all
text: "I saw all that," said {friend}. "Lots of people can {friend.skill}. But somebody needed a {friend.kind}, and there you were. I can't fail you. You've already started!" And {friend.they} handed over {friend.their} very own badge. {aside}
helper: {helper} nearly burst with pride.

page: 15
scene: place night wide | friend cheer laughing | hero cheer laughing
text: "But I practised," said {hero}. "Oh, go on, then," said {friend}. So {hero} {friend.skilled}, right there under the stars. It was a bit wonky at the end. "Mine always is, too," said {friend}. "Don't tell anyone." [It is the best-kept secret in the business.]

page: 16
scene: place night medium | friend wave content | hero wave sleepy
text: "When do I start?" asked {hero}. "First thing tomorrow. Though there is a Test Four." "What is it?" "Teeth, pyjamas and bed, with no arguing." {hero} stared. "I know," said {friend}. "It's the hardest of the lot." [And {friend.they} {friend.moved} off to {friend.their} {friend.home}.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, the badge lay by the bed, shining in the moonlight. Nobody was lost. Nobody needed anything at all. Even a {friend.kind} has to sleep some time. "{friend.sound}," murmured {hero}, very, very softly. [And all the world was safe until morning.]
