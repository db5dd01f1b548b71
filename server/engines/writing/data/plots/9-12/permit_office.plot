# A maze of forms stands in the friend's way, until the hero asks to see the rule.
themes: silly, job, journey, wish, grumpy, mixup
title: The {friend.label} and Form Nineteen
title: {hero}, the {friend.label} and the Department of Permission
title: Please Take a Ticket
setting: {Place}, and the longest queue in the world
place: any = town, park, castle
friend: any = giraffe, dragon, tractor
about: who likes to do things properly
goal: any = sail round the world, open a café
extra: clerk = turtle, Mr Pym, he
extra: lady = old woman, Mrs Oyelaran, she

page: 12
scene: place day wide | hero stand curious | friend stand sad | props letter
text: {hero} had passed the queue {place.in} hundreds of times without wondering what it was for. Then one day {hero.they} got talking to the last in line, who was {friend.intro}. {premise} {friend} was hoping to {goal}, officially, and had come to get permission. "How long have you been waiting?" asked {hero}. "Only since February," said {friend}. {hero} had a free afternoon and a low opinion of queues. "I'll sort it out," {hero.they} said.

page: 12
scene: castle day wide | hero stand surprised | friend stand worried | props clock
text: The Department of Permission was a vast grey building that smelled of envelopes. A machine by the door gave them ticket number 4,006, and a sign on the wall said NOW SERVING 12. All around, people were sitting with the settled look of those who have brought sandwiches. There was a man who wanted to grow a beard, and a girl who wanted to like different music from her friends. Somebody in the corner had put up shelves.
helper: {helper} agreed to hold their place, and {helper.was} soon on first-name terms with everybody.
pet: {pet} had to have a separate ticket.

page: 12
scene: castle day medium | hero hold worried +letter | friend think worried
text: {hero} did not believe in waiting, and marched up to Window A. It appeared that {friend} needed Form Nineteen, from Window B. Window B could only give out Form Nineteen to somebody with a Certificate of Experience, from Window C. And Window C would be delighted to provide one, just as soon as {friend} had managed to {goal} at least twice. "But that's what the form is for," said {hero}. "Yes," said Window C. "It's a very popular form."

page: 13
scene: castle day close | hero hold worried +letter | friend think curious
text: They did get hold of Form Six, which was an application to be told about the other forms. It asked for {friend}'s name, {friend}'s previous names, and any names that {friend} was planning to have. Question eight said, "Are you the sort of person who does this kind of thing?" and there were two boxes to tick, marked "No" and "Not really". {friend} gazed at it for some time. "They do seem to know all about me," {friend.they} said sadly.

page: 12
scene: castle day wide | hero point laughing | friend stand surprised | props hat
text: Next, {hero} tried cunning. {Hero.they} went to Window D in a borrowed hat, claiming to be an inspector, and was asked for a Permit to Pretend. {Hero.they} tried being charming, then being pitiful, and then being extremely loud. {friend} even {friend.skilled}, right there in the corridor, to show what {friend.they} could do. A small crowd applauded. A hand came out of a hatch, gave them a leaflet about noise, and went in again.
item: They also {item.used} in the waiting room, as a protest, and were handed a form about that.

page: 12
scene: castle day close | friend stand sad | hero think curious
text: "Who told you that you needed permission?" {hero} asked, while they were waiting for Window E to come back from lunch. {friend} had to think. "Nobody, exactly. I mentioned it to someone once, and they said, ‘You?' Just like that, with their eyebrows. So I thought I had better check." It had been one word, years ago, from a person whose name {friend} couldn't even remember. {hero} had not known that you could build something so large on so small a foundation.

page: 14
scene: castle day medium | lady sit content | hero sit curious
text: They rested beside {lady}, who had ticket number 13 and had been next for thirty-one years. She wanted permission to paint. "I've got all the brushes," she said, "and I know just what I'd do. I'd start with the light on that wall, at about this time of day." She described it so exactly that {hero} could see every stroke. "Couldn't you just do a small one?" {hero.they} asked. She looked shocked. "Oh no, dear. I'm not an artist."

page: 17
scene: place sunset wide | friend stand sad | hero stand worried
text: When the Department closed for the night, they went back {place.to} and watched the queue unrolling its sleeping bags. "It's quite restful, in a way," said {friend}. "As long as I'm waiting, it isn't my fault." {hero} didn't answer. {Hero.they} had caught {hero.themself} wondering, a moment earlier, whether {hero.they_were} really allowed to be helping, and whether there was somebody {hero.they} should have asked. It was catching, like yawning, and that frightened {hero.them} more than the forms did.

page: 12
scene: castle day close | hero think curious | friend stand sad | props letter
text: By the third day, {friend} was ready to give up, and {hero} had a headache shaped like a paper clip. {Hero.they} had been trying so hard to win the game that {hero.they} had never looked at the box it came in. Now {hero.they} spread all the leaflets on the floor, and read the small print. Every one of them said "in accordance with the Rule". Not one of them said what the Rule was. "Come on," said {hero}. "We're going upstairs."
helper: {helper} created a diversion by asking Window A to explain something.

page: 15
scene: castle day wide | hero walk curious | friend walk worried
text: The lift was marked STAFF ONLY, and {friend} had to be coaxed into it like a horse into a trailer. They went up past the Office of Second Thoughts, and the Bureau of What People Will Say. On the ninth floor, they caught a glimpse of the back of the windows, and saw that the clerks all had tickets of their own, tucked into their top pockets. Nobody stopped them. {hero} was beginning to suspect that nobody had permission to.

page: 12
scene: castle day medium | clerk stand surprised | hero point content | friend stand worried | props book
text: At the very top, in a room full of unopened post, they found the Director, an ancient turtle called {clerk}. {hero}'s mouth had gone dry. It is one thing to be cheeky, and quite another to ask a simple question that might have an obvious answer. "Please," {hero.they} said, "I'd like to see the Rule." The Director stared. "Nobody has ever asked," he said. "It's in that box. I've never liked to look, myself. I wasn't sure that I was allowed."

page: 12
scene: castle day close | hero hold surprised +letter | clerk stand curious | friend stand curious
text: {hero} lifted the lid. Inside was a single yellow card, and {hero.they} read it aloud. "If it will hurt somebody, don't. If it's dangerous, take advice. If it's somebody else's, ask them. Otherwise, no permission is needed." {Hero.they} turned it over, but there was nothing on the back. "That's all?" whispered {friend}. It turned out that the building had once been a bus shelter. One day, somebody had stood in it looking uncertain, and somebody else had stood behind them.

page: 18
scene: castle day medium | clerk stand sad | hero stand content
text: {clerk} had to sit down. "A hundred and four years," he said. "I only came in to ask if I could learn the trombone, and they were short-staffed." {hero} had been looking forward to telling somebody off, and it was annoying to find that there was no villain, only a very long line of people being polite. "Will it hurt anybody?" {hero.they} asked. "The trombone? At first, I should think." "Then shut the door while you practise," said {hero}.

page: 12
scene: castle day wide | friend stand worried | hero stand content | all
text: {friend} still hung back. "Couldn't you just sign something?" {friend.they} asked {hero}. "You're good at being sure." It would have taken two seconds, and {hero} already had the pen out. Then {hero.they} put it away again. "If I do, you'll need me for the next thing as well. You'll have to say it yourself." There was a long pause. "I'm going to {goal}," said {friend}, very quietly, and then again, in a voice that made the paper clips rattle.
pet: {pet}, who had never asked permission for anything, looked on with approval.

page: 16
scene: castle sunset wide | hero point happy | lady stand surprised | all
text: {hero} read the card out over the loudspeaker, twice. Nobody moved at first. Then there was a faint rustle, like the start of rain, as four thousand people put down their tickets. Some rushed for the doors, and some went slowly, blinking. A few stayed where they were, because they had got used to it, and {hero} had to accept that this was allowed too. Over by the wall, {lady} was unscrewing a tube of yellow paint.

page: 12
scene: place sunset wide | friend cheer laughing | hero cheer laughing | all
text: And so, {place.in}, without a single stamp or signature, {friend} {goal.did}. It was not flawless, and one part went rather spectacularly sideways. {hero} saw {friend} glance round afterwards, from habit, to see who was going to object. But there was only the evening, and the smell of {place.smell}, and a number of {place.locals} minding their own business. "{friend.sound}!" said {friend}, and didn't apologise.
item: Then they {item.used}, simply because they felt like it.
helper: {helper} folded the ticket into a small boat.

page: 12
scene: place night medium | friend stand content | hero sit content
text: "I keep thinking about all those months," said {friend}, later on. "I could have been doing this the whole time." {hero} had been afraid that this thought would turn up, and had no form for it. "You could," {hero.they} said. "But you can also be doing it tomorrow." {friend} considered that, and cheered up. {Friend.they} had already thought of three other things to try, and one of them was so unsuitable that {hero} was really quite proud.

page: 19
scene: town day medium | hero stand laughing | clerk wave happy
text: The Department is a bus shelter again now, although an unusually large one, with a picture of some sunlight hanging in the hall. The neighbourhood has become noisier and a good deal more peculiar. There are several new beards. On still evenings, you can hear somebody on the top floor playing the same four bars on a trombone, again and again, getting the last note wrong in a way that sounds completely happy.

page: 20
scene: kitchen night medium | hero sit laughing | all | props cookie
text: {hero} tried out the Rule at home, naturally. {Hero.they} explained that no permission was needed to stay up until midnight and finish the biscuits, since it wouldn't hurt anybody. It was pointed out that the biscuits were somebody else's, and that {hero} without enough sleep hurt absolutely everybody. {hero} went over the wording carefully, looking for a loophole, and had to admit that it was a very well-written card.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: In bed, {hero} found ticket number 4,006 in a pyjama pocket, or perhaps it was only a laundry label. {Hero.they} thought about all the things {hero.they} might do one day, and how few of them had a window to queue at. It was a roomy sort of feeling. Outside, the moon was coming up without asking anybody, and the stars were following its example. {hero} closed {hero.their} eyes, and went straight to the front of the line for sleep.
