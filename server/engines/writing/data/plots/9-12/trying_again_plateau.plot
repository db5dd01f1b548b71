# The hero, used to finding things easy, quits and then chooses to be a beginner in public.
lessons: trying_again
title: {hero} Is Bad at {activity}
title: The Hard Part of {activity}
title: A Natural
setting: {Place}, early in the morning, when nobody is looking
place: any = park, school
activity: any = skateboarding, swimming, chess
extra: star = girl, Ottilie, she
extra: man = old man, Mr Nakamura, he

page: 12
scene: place day wide | hero stand content +activity
text: All {hero.their} life, {hero} had been told that {hero.they_were} a quick learner, and {hero.they} had come to think of it as a sort of address. Things either came easily, in which case {hero.they} did them, or they didn't, in which case they were boring. The system had worked perfectly until {activity}. {premise} The trouble with {activity} was that {hero} was bad at it, and that, however hard {hero.they} tried, {hero.they} couldn't find it boring.

page: 12
scene: place day medium | hero sit surprised +activity | star cheer content
text: What {hero.they} wanted, more than anything, was to {activity.trick}. {star} could do it while thinking about something else. She was obviously a natural, and {hero} watched her with the sort of admiration that gives you indigestion. On Saturday, in front of everybody {place.in}, {hero.they} finally had a go. It went so wrong that there was not even a laugh, only a kind of gentle, sucking-in noise, and somebody said, "Never mind."
helper: {helper} said that it had been a very good try, which made it worse.
pet: {pet} had luckily been looking the other way.

page: 13
scene: bedroom sunset close | hero think sad
text: {hero} replayed it about four hundred times that evening, from various angles. It wasn't just that {hero.they} had failed. It was that {hero.they} had been seen trying, with {hero.their} whole face, so that there was no way of pretending afterwards that {hero.they} hadn't cared. And if {hero.they} could try as hard as that and still be no good, then perhaps {hero.they} had never been clever at all. Perhaps {hero.they} had just been lucky with the questions.

page: 12
scene: bedroom day medium | hero stand sad | props box
text: On Sunday, {hero} announced that {hero.they} had gone off {activity}. {Hero.they} did it well, with a light laugh, and said that it was rather childish when you thought about it. Everything to do with it went to the back of the wardrobe. For a week, {hero.they} did only things that {hero.they_were} good at, and collected the usual praise. It was like eating nothing but white bread. At night, {hero.they} could feel the wardrobe looking at {hero.them}.
item: {Hero.they} {item.used} instead, and did it very nicely, and felt nothing at all.

page: 14
scene: town day wide | hero walk sad
text: {hero} began going the long way round, so as not to pass {place}, and while {hero.they_were} going, {hero.they} counted up the other things that {hero.they} had gone off. There was the recorder, at the point where you needed both hands. There was French, and diving, and a story that had been going to be nine volumes long. {Hero.they} had always thought of these as things that had turned out to be dull. It was odd that they had all turned dull at the first hill.

page: 12
scene: place day wide | star sit worried | hero stand surprised
text: Then one morning, {hero} was sent out early for milk, and cut through {place} because nobody would be there. But somebody was. {star} was all alone beside {place.spot1}, trying something new, and she was making an absolute mess of it. She failed, said a short word, made a mark on her hand with a biro, and tried again. {hero} stayed out of sight and watched her fail nineteen times. The marks went all the way up her arm.

page: 17
scene: place day close | man stand content | hero stand curious
text: "Every day, half past six," said a voice. It was {man}, who looked after the place, leaning on his broom. "Three years, she's been coming. She was the worst I ever saw, to begin with. I used to have to go and sweep somewhere else." {hero} said that {hero.they} had thought she was a natural. "Oh, I've seen a lot of naturals," he said. "Lovely to watch. They generally last until about the first time it rains."

page: 12
scene: place day medium | star stand surprised | hero point curious
text: "I thought you just could," said {hero}, coming out. {star} looked rather annoyed. "Everybody says that. It's quite rude, really, after all this work." She showed {hero.them} her arm. "The one that you were trying took me six hundred and twelve. How many have you done?" {hero} thought back. "Counting Saturday?" {hero.they} said. "Nine." It sounded different, out in the air. {Hero.they} had been going about like somebody with a broken heart, on the strength of nine.
helper: {helper} had to wait a long time for the milk.

page: 15
scene: place day close | star think content | hero think worried
text: "But don't you feel stupid?" {hero} asked. "All the time," said {star}. "That hot, prickly, hopeless feeling, as if your head's full of wet wool? I used to think that it meant stop. But I noticed that I always got it just before I got better, so now I think it's just what learning feels like from inside." She clicked her biro. "If you've never had it before, I suppose you can't have learned very much. You must have just known things."

page: 12
scene: bedroom night wide | hero think worried | props box
text: That night, {hero} opened the wardrobe. {Hero.they} could be a quick learner, and keep the title for life, so long as {hero.they} never did anything difficult. Or {hero.they} could have {activity}. It seemed that {hero.they} couldn't have both, and it was a real wrench, because it had been a very comfortable address. There was no guarantee, either; {hero.they} might do six hundred and twelve, and still be hopeless. {hero} set the alarm for six, and found a biro.
pet: {pet} did not approve of the alarm.

page: 12
scene: place day wide | hero cheer worried +activity | star stand content
text: Ten was awful, and so were eleven to ninety. But {star} made {hero.them} say what had gone wrong each time, precisely, without using the word "useless", and gradually the failures began to have different flavours. There was Too Early, and Too Stiff, and Forgot About {activity.gear}. Around two hundred, {hero} actually got worse, and nearly gave up again. Around three hundred, {hero.they} noticed that {hero.they} had been thinking for a whole hour without once wondering how {hero.they} looked.
item: On the worst days, they stopped and {item.used}, because resting turned out to be part of it.

page: 12
scene: place day close | hero sit sleepy +activity | star sit content
text: Nobody makes films about this part, or if they do, they put music over it and get it done in a minute and a half. In real life, it was cold, and it took weeks, and most mornings were exactly like the morning before. {hero} got to know the smell of {place.smell}, and which of the {place.locals} got up first. There was no applause, and nobody said that {hero.they_were} clever. To {hero.their} surprise, it was rather restful. {Hero.they} had not realised how tiring it had been, having to be brilliant straight away.

page: 18
scene: place day medium rain | hero stand sad +activity | man stand content
text: Six hundred and twelve came and went on a wet Wednesday, and nothing happened. {hero} had been secretly counting on it, as though it were a price on a label. {Hero.they} stayed there with the rain running down {hero.their} neck, and thought about how much {hero.they} would like to go off {activity}. {man} came by with his broom, and glanced up at the sky, and then at {hero}. "Raining," he observed. "I know," said {hero}, and did six hundred and thirteen.

page: 12
scene: place day medium | hero cheer surprised +activity | star cheer laughing
text: It happened on number seven hundred and forty, when {hero} was thinking mainly about breakfast. All the separate things that {hero.they} had been trying to remember turned into one thing, and {hero.they} {activity.tricked}. It felt as easy as pouring water. {Hero.they} had been given plenty of gold stars in {hero.their} time, but they had always seemed to be addressed to somebody else, some lucky person who lived in {hero.their} head. This was the first one that was definitely {hero}'s.

page: 12
scene: place day wide | hero sit laughing +activity | star stand happy | all
text: On Saturday, in front of everybody, {hero} had another go, and got it completely wrong. There was the same sucking-in noise. {Hero.they} waited to want to disappear, but all that {hero.they} thought was, "Too Early." So {hero.they} made a mark on {hero.their} hand, with everyone watching, and did it again, and that time it worked. Afterwards, it was the first go that {hero.they} felt proudest of, although it would have been hard to explain why.
helper: {helper} understood, and cheered for both.

page: 16
scene: place sunset close | star stand laughing | hero stand happy
text: "What now?" asked {hero}, expecting some sort of holiday. "Now you pick the next one," said {star}, "and you're rubbish again." {hero} said that this seemed a poor reward. "It's the only one there is. You just get to be rubbish at better and better things." She had been stuck on her own new one for eleven weeks, and had had to move on to the other arm. {hero} had never seen anybody look so thoroughly contented.

page: 12
scene: place day medium | hero stand content +activity
text: A few weeks later, a small boy stopped to watch {hero} {activity.doing}, with an expression that looked like indigestion. "It's all right for you," he said bitterly. "You're a natural." It was the very thing that {hero} had always longed to hear, and for a moment {hero.they} let it hang there, glittering. Then {hero.they} pushed up {hero.their} sleeve. "Seven hundred and forty," {hero.they} said. "How many have you done? Here, you can borrow my pen."

page: 19
scene: bedroom day close | hero hold curious +book | props box
text: There were other things at the back of the wardrobe, and {hero} has been getting them out, one at a time, to see whether they really were boring. Some of them were, which was a relief; you are allowed to stop things. But one or two had only been steep. The family has been very good about the recorder. {hero} now has a simple test, which is never to give anything up on the same day that it has gone badly.

page: 20
scene: school day medium | hero hold happy +letter
text: {hero}'s report that term was not quite so glittering as usual. It mentioned that {hero.they} had started choosing the hard questions, and getting a number of them wrong. "{hero} used to finish first and look out of the window," it said, "and is now frequently to be seen scowling, crossing out and asking for help. I am delighted." {hero} read it several times. The words "quick learner" did not appear anywhere, and {hero.they} hardly missed them.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: In the bath, the day's marks had faded to a faint blue, like the veins in a leaf. They were not really gone, of course. All night long, while {hero} lay still, some patient part of {hero.their} brain would be going through them, sorting and joining, and laying down a little more road. There was nothing that {hero} needed to do to help. It was the one thing at which {hero.they} really had always been a natural, and {hero.they} did it now.
