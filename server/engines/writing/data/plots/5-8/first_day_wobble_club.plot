# Everybody looks as if they know what to do, until the hero admits to being nervous.
lessons: first_day
title: {hero}'s First Day at {topic}
title: The Secret Wobble Club
title: {hero} and the {topic} Wobbles
setting: {Place}, on the very first morning
place: any = school
topic: any = school
extra: teacher = teacher, Mr Okoro, he
extra: girl = girl, Bryony, she
extra: boy = boy, Idris, he
define: wobble = <Wibble, wobble|Flip, flop|Jiggle, joggle>

page: 8
scene: bedroom day medium | hero stand worried +backpack
text: It was {hero}'s first day at {topic}. {premise} {Hero.they} had a new bag, new shoes and a new feeling, like a <jelly|blancmange|bowl of trifle> on a bumpy bus. {wobble}, it went. [The bag and the shoes were fine.] [It was only the person in the middle who wanted to go back to bed.]

page: 9
scene: kitchen day medium | hero sit worried | grownup stand content | props bowl
text: "I can't go," said {hero} at breakfast. "I think I've got <dragon pox|upside-down knees|a bone in my leg>." It was a good try, but it didn't work. {aside} [{grownup} drew a tiny heart on {hero}'s hand. "Press that if you need me."]
pet: {pet} was allowed to stay at home, which seemed most unfair.
helper: {helper} promised to be there at home time.

page: 8
scene: place day wide | hero stand worried +backpack | girl stand happy | boy stand content
text: Everything {place.in} was <enormous|bigger than expected>, and everybody else seemed to know exactly what to do. {hero} was sure that they had all had a secret practice. {wobble}. [Even the door looked as if it had been there before.] {aside}
helper: {helper} gave a big, brave wave goodbye.

page: 8
scene: place day medium | teacher wave happy | hero stand worried
text: "<Welcome|Good morning>!" said {teacher}. "What's your name?" {hero} had known it for years, but just then it slipped out of reach. "<Tuesday|Sandwich|Yes, please>," said {hero}. ["Lovely," said {teacher}, checking his list. "And do you also answer to {hero}?"] {aside}
item: To begin with, everyone {item.used}, which helped a bit.

page: 11
scene: place day close | hero think curious +backpack
text: There was a peg with {hero}'s name on it, and a picture of a <walrus|lobster|turnip>. That meant that somebody had known {hero.they_were} coming, and had saved a space. {hero} hung up the new bag very carefully. [It looked quite at home already, the show-off.]

page: 8
scene: place day wide | girl point happy | boy stand content | hero sit worried
text: On one side of {hero} was {girl}, who talked all the time and was obviously not scared of anything. On the other side was {boy}, who never said a word and was obviously thinking clever thoughts. {hero} was stuck in the middle with a tummy full of wobbles.

page: 13
scene: place day medium | hero hold curious +paintbrush | girl hold happy +paintbrush
text: They all had to paint a picture of home. {girl} painted a <castle|palace>, and {boy} painted one small dot. {hero} started on the front door, but it made {hero.their} throat feel tight, so {hero.they} turned it into a <hippo|submarine> instead. {aside}
pet: There was just room for {pet} in the corner.

page: 10
scene: place day medium | hero think worried | boy stand worried
text: There was so much to wonder about. Where was the toilet? When was lunch? What if you put your hand up, and then forgot how to get it down? {hero} decided to keep perfectly still until <Christmas|the holidays|next summer>. [{wobble}, wobble, wobble.]

page: 8
scene: place day close | hero point curious | boy stand worried
text: At break time, {hero} noticed something. {boy}'s knees were shaking. {hero} could have pretended not to see, but instead {hero.they} leaned over and whispered, "I've got a wobbly tummy. Have you?" {boy} stared. "I thought it was only me!" [It was the first thing he had said all day.]

page: 8
scene: place day medium | girl stand worried | hero stand surprised | boy stand surprised
text: "Me too," said {girl}. "That's why I can't stop talking. I've just told a <coat|radiator|pot plant> all about my hamster." So {hero} started the Secret Wobble Club. To get in, you just had to wiggle one finger. [There was no need for a badge, because everybody had brought their own wobble.] {aside}
item: At the first meeting, they {item.used}.

page: 12
scene: place day wide | hero point happy | girl walk happy | boy walk happy
text: The club got straight to work. {girl} asked where the toilet was, because she was good at asking. {boy} remembered the way, because he was good at listening. And {hero} went round looking for anybody on their own, and wiggled a finger at them. [By lunch, there were fourteen members.]

page: 14
scene: place day medium | hero cheer laughing | boy cheer laughing | girl stand laughing | props apple
text: It is hard to wobble and eat at the same time. It is even harder when {boy} turns out to do a perfect impression of a <dishwasher|seagull|squeaky gate>. {hero} laughed so much that {hero.they} forgot to check on {hero.their} tummy for a whole hour.

page: 8
scene: place day medium | teacher wave content | hero cheer surprised
text: At home time, {teacher} stopped {hero} by the door. He looked left, and he looked right. Then, very slightly, he wiggled one finger. "Every single year," he whispered. ["You can join," {hero} whispered back.] [It had never occurred to {hero.them} that teachers have first days too.] {aside}
helper: And there, right on time, {helper.was} {helper}.
pet: Back at home, {pet} was waiting to hear all about it.

page: 15
scene: town sunset wide | hero walk happy +backpack | all
text: "See you tomorrow, {hero}!" shouted two voices. {hero} had forgotten that there would be a tomorrow. {Hero.they} waited for the wobble, and there it was, but it was a different sort now. It was the sort that you get before a birthday. {aside}
helper: {helper} wanted to hear everything.

page: 16
scene: living_room sunset medium | hero sit content | all
text: That evening, the new shoes had a scuff on them, and the new bag had a painting in it, and there was some mysterious <glitter|glue|yoghurt> in {hero}'s hair. Nothing looked quite so new any more. It all looked much more comfortable. {aside}
pet: {pet} inspected everything.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: All over town, the members of the Secret Wobble Club were getting into bed, even the one who was a teacher. {hero} wiggled one sleepy finger, just in case any of them could tell. {aside} Then everything was still, even {hero}'s tummy.
pet: {pet} was made an honorary member.
helper: {helper} said a soft goodnight.
