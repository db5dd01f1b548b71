# The hero refuses to unpack, until a letter from the room's last owner asks for a reply.
lessons: moving
title: {hero} and the Letter Under the Shelf
title: To Whoever Gets My Room
title: {hero} Does Not Unpack
setting: {Place}, in a town that {hero} did not choose
place: any = park, town
extra: pal = girl, Noor, she
extra: next = boy, Barnaby, he
extra: lady = old woman, Mrs Szabo, she

page: 12
scene: living_room day wide | hero stand sad | props box
text: They called it a family decision, although {hero} could not remember there being a vote. {premise} There were good reasons for moving, and {hero} had had them explained several times, in the patient voice. {Hero.they} understood them perfectly; it was just that {hero.they} had spent {hero.their} whole life getting one place exactly right, with the right friends in it, and now it was all being put into boxes marked MISC by people who kept saying that it would be an adventure.

page: 12
scene: town day medium | hero hug sad | pal hug sad | props box
text: The worst part was {pal}, who had been {hero}'s best friend for so long that they had the same handwriting. They said goodbye badly, both talking about something else. At the last moment, {hero} said, "I'm not going to like it there, you know. I promise." It seemed the only present big enough. Then the car turned the corner, and {hero} watched everything that {hero.they} knew get smaller in the back window, in order.
helper: {helper} kept quiet for the first twenty miles, which was tactful.
pet: {pet} had not been consulted either.

page: 13
scene: bedroom sunset wide | hero stand sad | props box
text: The new house was perfectly nice, which was typical. It had the wrong number of stairs, so that {hero} kept arriving at the top too soon, and the water tasted of somewhere else. {Hero.their} room was a blank cube with four dents in the carpet, where another person's bed had been. At night, the light came in from the wrong side. {hero} lay there like a parcel that has been delivered to the wrong address, waiting for somebody to notice the mistake.

page: 12
scene: bedroom day medium | hero sit sad | props box backpack
text: {hero} kept the promise magnificently. {Hero.they} refused to unpack, and lived out of one box, like a person at an airport. When the boy next door said hello, {hero.they} gave him a look that sent him back indoors. Every evening, {hero.they} reported to {pal} on how awful it all was, and if anything nice had happened, {hero.they} left it out. It was hard work, disliking a whole town, and it didn't leave much time for anything else.
item: Somebody suggested that {hero.they} might {item.use}, but that sounded dangerously like fun.

page: 12
scene: town day wide | hero walk sad +backpack
text: The town did not make it easy. It had a rather good library, and a bakery that you could smell from the end of the road, so that {hero} had to go round another way. What {hero.they} really couldn't forgive was that nothing had ever happened in it. At home, every lamp post had a story attached: that was where {hero.they} had come off the scooter, and that was where {pal} had been sick. Here, the streets were just streets. It was like being given a book with all the words taken out.

page: 14
scene: kitchen night close | hero stand surprised | all | props cup box
text: One night, going down for some water, {hero} saw a light in the kitchen, and a grown-up sitting all alone among the boxes, looking at a photograph of the old front door. {Hero.they} crept back upstairs without being seen. It had not occurred to {hero.them} that you could decide to do something, for good reasons, and still be homesick. All that talk about adventures sounded rather different now, like somebody whistling in a tunnel.

page: 12
scene: bedroom day close | hero hold surprised +letter
text: In the third week, {hero} dropped a pen, and saw an envelope taped to the underside of the windowsill. "To whoever gets my room," it said. "I hate you. It isn't personal. I have lived here for eleven years, and nobody asked me. You won't appreciate it, so I am leaving instructions. There are three things that need doing, and I can't do them from Aberdeen. Yours, Philippa." {hero} read it twice. It was the first sensible thing that anybody had said.

page: 17
scene: bedroom day medium | hero think curious +letter | props box
text: It was a shock to think of this room being missed. To {hero}, it was simply the place that wasn't home, but somebody had lain on this carpet and known every crack in that ceiling. There were pencil marks going up the door frame, stopping at about {hero}'s own height. For Philippa, this was the right number of stairs. Somewhere, at this very moment, she was probably arriving at the top of some others too soon, and hating them.

page: 12
scene: place sunset wide | hero stand surprised +letter
text: Following instructions didn't count as liking anything, so {hero} went. "One," said the letter. "Go {place.to} at about six, get behind {place.the_spot1}, and look left. Somebody ought to." {Hero.they} found the place, where the ground was worn smooth, and looked left. The sun was coming through at such an angle that everything had a gold edge, even the litter. It went on for about four minutes. {hero} tried hard to find something wrong with it.
pet: {pet} would have liked it here, and {hero} caught {hero.themself} planning to come back.

page: 15
scene: town day medium | lady wave happy | hero stand curious | props cookie
text: The letter had a footnote, about {lady} at the corner shop, who needed somebody to tell her that her crossword answers were wrong. {hero} went in for some milk, and mentioned that seven across couldn't be "haddock". The old woman put down her pen and looked at {hero.them} with swimming eyes. "Three weeks I've been putting haddock," she said, "hoping that somebody would say." She gave {hero.them} a broken biscuit, and said that she would expect {hero.them} on Thursdays.

page: 12
scene: garden day medium | next sit sad | hero think worried
text: "Two," said the letter. "{next} next door is my best friend. He is bad at starting, so he will only say hello once. Please don't let him sit on that wall by himself." {hero} looked out of the window, and there he was on the wall. He had been there most days, now {hero.they} came to think of it, kicking his heels and not looking at this house. All this time, {hero} had thought that {hero.they_were} the only one who had lost somebody.
helper: {helper} had been wondering about that boy, too.

page: 12
scene: bedroom night close | hero hold worried +phone
text: But there was still the promise, and {hero} worried at it until bedtime, and then rang {pal}. "I've got to tell you something," {hero.they} said. "There's a bit of it that I like. And there might be a person." There was a long, crackling silence. "Oh, good," said {pal}, and burst into tears. "I've been sitting with Maya for two weeks, and I didn't dare say. I never asked you to be miserable, you idiot. It's been like getting phone calls from a prison."

page: 18
scene: bedroom night medium | hero sit laughing +phone | props box
text: They talked for an hour and a half, and it was the first real conversation that they had had since the move. {hero} had thought that being unhappy was a way of keeping {pal} close, but it had been more like sending her the same postcard every day. Now there was news. It did hurt, hearing about Maya, and they both admitted to hoping that the other one's new person would be slightly less good. They agreed that this was only natural.

page: 12
scene: garden day wide | hero wave worried | next stand surprised
text: In the morning, {hero} went out to the wall. "You said hello, and I was horrible," {hero.they} said. "So it's my turn. Hello." {next} regarded {hero.them} warily. "You're not instead of Philippa," he said. "No. And you're not instead of {pal}." That seemed to clear the air. They stayed there for a while, not being instead of anybody, and then he asked whether {hero} had been shown the place where you could see into the back of the bakery.
item: Later that week they {item.used}, and had their first argument.

page: 12
scene: bedroom sunset medium | hero hold content +letter | props box
text: The last instruction was the shortest. "Three. Write and tell me that it's all still there." {hero} filled six pages. {Hero.they} reported on the light, and the wall, and said that {next} talked about her constantly and was eating well. Then {hero.they} chewed the pen, and added, "There is probably a letter in your new room, or somebody on a wall. I know you don't want to look. It doesn't count as giving in." After that, {hero.they} opened a box.
helper: {helper} heard the sound of tape being ripped, and wisely said nothing.

page: 16
scene: bedroom sunset wide | hero hold happy +book | next stand happy | props box blanket
text: Unpacking took two days, because {hero} kept stopping to greet things. They looked shy at first, in the new light, like relations at a wedding. But the lamp turned out to go better here than it ever had before, and the bed fitted exactly into the four dents in the carpet. {hero} stood against the door frame, and had a pencil mark made, with the date. {Hero.they} left all Philippa's where they were. There was plenty of door.

page: 12
scene: bedroom night close | hero hold content +letter
text: There was one more letter to write, and {hero} addressed it to a house that {hero.they} could have found blindfolded. "To whoever got my room," it began. "I don't hate you, although I did. Here are some things that need doing." It was a long list, and making it was like going round and touching everything once more. {Hero.they} had expected to feel that {hero.they_were} giving it all away. Instead, it felt like having two places, and somebody to water the other one.

page: 19
scene: place sunset wide | hero cheer laughing | pal cheer laughing | next stand happy
text: {pal} came to stay at half-term. For ten minutes they were dreadfully polite, and then one of them said something about the other's haircut, and it was all right. {hero} took her {place.to} at about six, and told her to look left. {Hero.they} found that {hero.they_were} holding {hero.their} breath, and badly wanting her to be impressed. "It's not bad, your town," said {pal}. {hero} was halfway home before {hero.they} noticed the "your".

page: 20
scene: kitchen day medium | hero hold laughing +letter
text: A postcard arrived from Aberdeen, with a picture of some grey buildings in the rain. "There wasn't a letter," it said, "but there was a girl in a tree. She is not instead of anybody. The sea here is quite good, if you like that sort of thing. Thank you for doing my jobs. I have decided that you can keep the room, but I may want it for weekends when I am grown up. I no longer hate you. P."

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} went up to bed thinking about something else, and arrived at the top of the stairs at exactly the right moment. The light came in from the side that it always did. All over the country, people were lying in each other's old rooms, slowly wearing them to a new shape, and looking after each other's views. The house creaked once, in a way that {hero} was getting to know, and {hero.they} went to sleep at home.
