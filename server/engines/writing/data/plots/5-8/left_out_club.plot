# Shut out of a club, the hero starts one that anybody may join.
lessons: left_out
title: {hero} and the Everybody Club
title: The Password Is Hello
title: Room for One More
setting: {Place}, where a new club has a password
place: any = park, school
extra: boss = girl, Cordelia, she
extra: boy = boy, Emeka, he
extra: little = local

page: 8
scene: place day wide | hero stand worried | boss point happy
text: Everybody {place.in} seemed to be in the middle of something, and {hero} was on the edge of it. {premise} The edge is a chilly place to be. [You can see everything from there, which only makes it worse.] [{hero} had been there since Monday, and was getting to know it rather well.]

page: 8
scene: place day medium | boss stand content | hero wave worried | props tent
text: {boss} had started a club. "Can I play?" asked {hero}. "What's the password?" "<Pineapple|Marzipan|Hedgehog>?" That was right, so {boss} changed it. "Sorry," she said. "We're full." [There was quite obviously room for at least another eleven people. {hero} felt as if {hero.they} had swallowed a cold stone.] {aside}
pet: {pet} would have let {hero} into any club at all.

page: 9
scene: place day close | hero think sad
text: {hero} pretended to be busy. {Hero.they} studied {place.spot1} as though there would be a test on it. {Hero.they} did up a button, undid it, and did it up again. [It is amazing how long ten minutes can last.] {aside}
item: {Hero.they} {item.used} alone, which was only half as good.

page: 8
scene: place day medium | hero stand worried +hat | boss think curious
text: The next day, the club was only for people with hats, so {hero} brought a hat. The day after, it was only for people who hated hats. [{hero} was getting tired of turning into other people.] [Nobody seemed to want the perfectly good one that {hero.they} had started with.] {aside}
helper: "It isn't you that's wrong," said {helper}. "It's the rules."

page: 10
scene: living_room sunset close | hero hug sad | grownup hug content
text: That night, {hero} told {grownup} all about it. "That sounds lonely," said {grownup}. "I'm glad you told me, and I'll help if you want. You are very good company, you know." The cold stone didn't go away, but it did get smaller.
text: That night, {hero} told the whole story at home, even the part about the hat. It was hard to start, and then it was hard to stop. There was a hug at the end of it. The cold stone didn't go away, but it did get smaller.

page: 8
scene: place day wide | hero think curious | boy sit sad
text: Back on the edge, {hero} looked sideways for a change. There was {boy}, staring very hard at {place.spot2}. Further along, somebody else was doing up a button. The edge was actually quite crowded. [They had all been so busy looking at the middle that they had never noticed each other.] {aside}
helper: {helper} had noticed that too.
item: One of them looked like somebody who would love to {item.use}.

page: 11
scene: place day close | hero think worried
text: {hero}'s heart thumped. What if {boy} said no as well? Two noes in one week would be a lot to carry. But he did look exactly the way that {hero} felt, and nobody stares at one thing for that long because they want to.

page: 8
scene: place day medium | hero wave happy | boy stand surprised
text: So {hero} went over. "I'm starting a club," {hero.they} said. "Do you want to be in it?" {boy} looked worried. "What's the password?" "It's ‘hello'." "What if I forget it?" "Then I'll say it first," said {hero}. ["Hello," said {boy}.]

page: 13
scene: place day medium | little wave happy | hero cheer laughing | boy stand laughing
text: The third member was a passing {little.kind}, who got in by mistake. The fourth was too shy to say the password, so they let her wave it. The fifth only said, "What are you doing?" [They decided that it was close enough.]

page: 8
scene: place day wide | hero cheer laughing | boy cheer laughing | all
text: The Everybody Club invented a game called <Lava Penguins|Backwards Pirates|Emergency Sausages>, which got better with every person who joined. You could hear the laughing all over {place}. [Nobody was ever out, and the rules were whatever the newest member thought they were.] {aside}
item: In between games, they {item.used}.
helper: {helper} joined, naturally.
pet: {pet} was elected president.

page: 12
scene: place day medium | boss sit sad | props tent
text: Meanwhile, {boss} had made her password harder and harder, until nobody could get in at all. On Friday, she forgot it herself. She stood outside her own club for a while, and then she began studying {place.the_spot1} as though there would be a test on it.

page: 14
scene: place sunset close | hero think worried | boy point curious
text: "Tell her we're full," whispered somebody. {hero} thought about it, and for a moment it tasted delicious. But {hero.they} remembered the cold stone too well to want to hand it to anybody else. [Even somebody who had started it.]

page: 8
scene: place sunset medium | boss stand worried | hero wave content | boy stand happy
text: At last, {boss} came to the edge of the game. "I don't know your password," she mumbled. "You hurt my feelings," said {hero}. "I know. I'm sorry." {hero} nodded, and then said it first. "Hello." [It was the same password for everybody.]

page: 15
scene: place sunset wide | boss cheer laughing | hero cheer laughing | boy cheer happy | all
text: {boss} turned out to be good fun, once she had nothing to guard. She did try to bring in a few rules about hats, but everybody just said, "No, thank you," and she seemed quite relieved. [Being in charge had been very hard work.] {aside}
item: She even showed them a new way to {item.use}.

page: 16
scene: place sunset close | hero think content
text: {hero} was right in the middle of things now, where it was warm. But every so often, {hero.they} stopped and had a look along the edge, just in case there was somebody there. Quite often there was, though never for very long.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, the stars came out one by one, and there was room in the sky for all of them, even the small ones at the edge. Sleep came tiptoeing up to {hero}'s bed, and waited politely. "Hello," murmured {hero}. And in it came.
