# Guarding a surprise makes the friend feel unwanted, so the hero gives the secret away.
themes: party, birthday, secret, kindness, lonely, food
title: A Surprise for the {friend.label}
title: {hero} and the {friend.label}'s Big Surprise
title: Nothing Is Happening, {friend}!
setting: {Place}, where absolutely nothing is being planned
place: any = garden, beach, forest
friend: any = elephant, octopus, bear
about: who must not find out about the party
thing: any = cake, drum, trampoline
extra: planner = hedgehog, Mrs Bustle, she
define: nothing = <Nothing is happening|There is nothing going on|It's a perfectly ordinary day>

page: 8
scene: place day wide | friend stand happy | hero wave happy
text: {Place.in} there lived {friend.intro}. {premise} In all {friend.their} life, {friend} had never once had a party, and {hero} had decided that today was the day. [It was going to be the most surprising surprise ever.] [Everybody had been whispering about it since the beginning of the week.]

page: 8
scene: place day medium | planner point content | hero stand happy | props thing balloon
text: {planner} took charge of the list. There would be balloons, and dancing, and best of all, {thing.a}. "Your job," she told {hero}, "is to keep {friend} away. Don't say a word!" ["Easy," said {hero}.] [After all, how difficult could it be to say nothing for one afternoon?] {aside}
helper: {helper} got the job of hanging up the bunting.
item: They {item.used} first, to check that it would be fun enough.

page: 8
scene: place day close | hero stand worried | friend stand curious
text: "Hello!" said {friend}. "What's happening?" "{nothing}!" shouted {hero}. "Then why are you covered in glitter?" {hero} was not very good at fibs. "I'm <moulting|going rusty|turning into a fish>," {hero.they} said. "You'd better go somewhere else." ["Oh," said {friend}. "Get well soon."]

page: 9
scene: place day wide | friend point curious | hero stand worried | props balloon
text: Ten minutes later, {friend} was back, just as a red balloon drifted by. "What's that?" "A tomato," said {hero}. "It's floating." "It's a very light tomato." The balloon bumped into {place.high} and went BANG. "And now it's ripe," said {hero}. ["Please go away."]

page: 8
scene: place day medium | friend think curious | hero stand worried | props thing blanket
text: Next, {friend} noticed a large lump under a blanket. It was exactly the shape of {thing.a}. "That's my uncle," said {hero}. "He's having a nap, and he doesn't like visitors." ["He's a funny shape," said {friend}.] {aside}
helper: {helper} made helpful snoring noises.
pet: {pet} kept guard, looking as innocent as possible.

page: 11
scene: place day wide | friend stand curious | hero wave worried | props drum
text: Then the band began to practise behind {place.spot1}. Oom-pah, oom-pah, CRASH! "That was my tummy," said {hero}. "Your tummy has cymbals?" "It was a big breakfast." [{friend} gave {hero} a long, puzzled look.] {aside}
helper: "Very big," agreed {helper}.

page: 13
scene: place day medium | hero point happy | friend walk curious
text: "I need you to fetch something," said {hero}. "A left-handed banana, from a very long way away." Off {friend} {friend.moved}, delighted to be useful. Unfortunately, {friend.they} found one almost at once. "Can I stay now?" "It's the wrong yellow," said {hero}.

page: 10
scene: place day close | friend stand worried | hero stand worried
text: "We could play together," said {friend}. "I could {friend.skill}. You always like it when I do that." {hero} wanted to say yes more than anything. But over {friend}'s head, {planner} was waving her list. "Not today," said {hero}. ["I'm busy doing nothing."]

page: 8
scene: place sunset wide | planner stand curious | hero think worried | all | props thing balloon gift
text: At last it was ready, and everybody hid. They waited, and they waited, but {friend} didn't come. Then {hero} found a note. "Gone away," it said. "I think everyone is tired of me. Love to your uncle." [Suddenly the balloons and the bunting didn't look nearly so cheerful.] {aside}
pet: Even {pet} drooped.

page: 14
scene: place sunset close | planner point worried | hero think sad
text: "Tell {friend} that there's an emergency," said {planner}. "Say that the moon has fallen on your foot! Say anything, but don't spoil the surprise." {hero} read the note again. It had been a whole day of fibs, and they didn't seem so funny any more.

page: 12
scene: place sunset wide | hero walk worried | friend stand sad | props backpack
text: {hero} hurried along {place.path}, past {place.spot2} and past {place.spot3}, trailing glitter all the way. At the very edge of {place} was a small, sad shape with a packed bag. [It was going as slowly as it could, in case anybody came.] {aside}
helper: {helper} searched the other way, just in case.

page: 8
scene: place sunset close | hero hug content | friend stand surprised
text: When {hero} caught up, {hero.they} spoiled the whole thing on purpose. "It's a party, and it's for you, because everybody loves you. I'm sorry I sent you away." {friend} gave a big sniff. "So that wasn't your uncle?" ["No," said {hero}.] "Good. I was worried about him."

page: 15
scene: place sunset medium | friend cheer surprised | hero stand laughing
text: On the way back, {friend} practised being surprised. The first try looked like a sneeze, and the second looked like toothache. "Just think of something you never expected," said {hero}. {friend} thought about the words "everybody loves you". ["That's the one," said {hero}.]

page: 8
scene: place night wide | friend cheer laughing | hero cheer laughing | planner cheer happy | all | props thing balloon
text: "SURPRISE!" everybody shouted. "{friend.sound}!" cried {friend}, who had enjoyed looking forward to it for five whole minutes. They {thing.used}, and they danced until the balloons went wrinkly. [Everybody agreed that it was the best spoiled surprise they had ever been to.] {aside}
item: Then they {item.used}, twice.
helper: {helper} sang the loudest.

page: 16
scene: place night medium | friend stand content | hero sit sleepy | props balloon
text: Afterwards, the two of them rested among the streamers. "When is your party?" asked {friend}. "Not for ages. Why?" "No reason," said {friend}. "{nothing}." {hero} noticed that {friend} was already making a list, and very kindly looked the other way.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: There was still a little glitter on {hero}'s pillow that night, twinkling like the smallest stars in the world. The music had stopped, and the balloons were nodding off. And what was happening now? Nothing was happening. This time, really and truly, nothing was happening at all.
