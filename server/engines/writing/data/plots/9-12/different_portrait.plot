# The hero leaves one thing out of a self-portrait, and nobody recognises it.
lessons: different
title: {hero}, {topic} and All
title: A Portrait with {topic}
title: A Good Likeness
setting: {Place}, in the week of the self-portraits
place: any = school
topic: any = glasses
extra: teacher = teacher, Ms Ferreira, she
extra: pal = boy, Callum, he
extra: small = girl, Nell, she

page: 12
scene: place day wide | hero think worried | teacher point happy
text: {hero} had a theory that everybody gets one label, like a jar. There was the Tall One, and the One Who Was Sick on the Coach, and {hero} was fairly sure that {hero.their} own label mentioned {hero.their} {topic}. {premise} So it was bad news when {teacher} announced that they would all be painting self-portraits, life-size, to hang {place.in} where everybody could see them. "I want you to really look," she said. {hero} felt that there had been quite enough of that.

page: 12
scene: bedroom sunset close | hero think sad
text: It wasn't that people were cruel, or not often. It was the little flick of the eyes, and the questions, and the special bright voice that some adults put on. It was always having to be ready. Other people could just come into a room, whereas {hero} had to come in and then wait for everybody to finish noticing. {Hero.they} didn't want to be brave, or an inspiration. {Hero.they} wanted, for one day, to be as boring as everybody else.
helper: {helper} thought that {hero} was perfect, which was nice, but didn't count.
pet: {pet} had never noticed anything, except whether it was dinner time.

page: 13
scene: place day medium | hero hold curious +paintbrush | pal hold worried +paintbrush
text: They were each given a mirror, and the room fell strangely silent. {hero} had expected to be the only one suffering, but all around, people were regarding themselves like something that they had been served abroad. {pal}, at the next easel, kept flattening his ears with his hands and letting them go. The best-looking girl in the class had turned her mirror face down. {hero} noticed all this, but didn't think about it, being busy.

page: 12
scene: place day close | hero hold content +paintbrush
text: The idea came quite naturally. It was {hero}'s picture, after all, and nobody had said that you had to put everything in. So {hero.they} left out {hero.their} {topic}. It was so easy that {hero.they} went on, and tidied up one or two other things that didn't go with the new face. {Hero.they} took out a certain watchful look, and the crooked smile that {hero.they} used for getting in first with a joke. It was the best painting {hero.they} had ever done.
item: {Hero.they} had meant to show the time that {hero.they} {item.used}, but the new person didn't look the type.

page: 14
scene: bedroom night medium | hero think content | in bed
text: For the next few days, {hero} thought a good deal about the person in the picture. That person went to parties without planning the first five minutes. That person had never had to explain anything to a supply teacher, or overheard a small child asking a loud question in a shop. {hero} followed them about in {hero.their} mind, enviously, from room to room. It was odd, though. {Hero.they} could never think of anything for them to say.

page: 12
scene: place day wide | pal think curious | hero stand worried | teacher stand content
text: On Thursday, the portraits were laid out without names, and everybody had to guess. It was very easy, even with the bad ones, and there was a lot of shrieking. Then they came to {hero}'s, and the noise died away. "Is it somebody from the other class?" asked a voice. "It's like the person who comes with the photo frame," said another. {pal}, who had been {hero}'s friend for six years, looked for longest. "I don't think I'd get on with them," he said.

page: 12
scene: place day close | hero stand sad
text: {hero} didn't put {hero.their} hand up. {Hero.they} let the picture be moved to one side, with the lost property, and spent the rest of the lesson washing a jar. It ought to have been a triumph, since {hero.they} had set out to look like nobody in particular, and had succeeded beyond {hero.their} wildest dreams. For years, {hero.they} had been sure that if only this one thing were out of the way, people would finally see the real {hero}. Now it had been got out of the way, and they had all looked, and had asked who it was.

page: 17
scene: place day close | teacher stand content | hero stand sad
text: {teacher} didn't tell {hero.them} off, or put on the bright voice. "It's very skilful," she said, when the others had gone. "You can hang that one if you want to, and I mean that. Nobody has a right to any part of you that you don't feel like showing." She began rinsing brushes. "I painted myself with a different nose until I was twenty-six. They were good pictures. It's only that I never had the feeling of anybody looking back."

page: 12
scene: place sunset medium | hero point worried | pal stand surprised
text: "It was me," {hero} told {pal}, afterwards. "I just took out the obvious." He seemed honestly baffled. "But you took out the look," he said. "What look?" "The one when you've noticed something, and you're saving it for later. You always spot when somebody's having a rotten time. And you took out your smile." {hero} said that {hero.they} had thought {hero.their} label was something else. "That?" said {pal}. "That's just how I'd describe you to a taxi driver."
helper: {helper} had said much the same for years, but it sounded different coming from him.

page: 15
scene: place sunset close | pal stand sad | hero think surprised
text: "Anyway, you can talk," he added. "At least you're not the One with the Ears." {hero} stared. {Hero.they} had seen {pal} nearly every day for six years, and had never given his ears a thought. Now that {hero.they} looked, they were certainly there. It emerged that he had not had a short haircut since he was seven, and that he always tried to sit with his back to a wall. All that time, they had been side by side, each in a private spotlight.

page: 12
scene: bedroom night wide | hero think curious | props paintbrush
text: That night, {hero} thought about the watchful look. {Hero.they} knew exactly where it had come from: all those doorways, and all that waiting for people to finish noticing. That was how {hero.they} had learned to read a room. The jokes had come from the same place. {Hero.they} wouldn't have chosen it, and there were days when {hero.they} would still have swapped. But it seemed that you couldn't pull out the one thread without a good deal of the jumper coming too.
pet: {pet} looked at {hero.them} with complete recognition.

page: 12
scene: place day medium | hero hold happy +paintbrush
text: {hero} came in early on Friday, and asked for a fresh sheet. This time {hero.they} really looked. {Hero.they} put in {hero.their} {topic}, neither larger nor smaller than life, and took trouble over getting it all right, as you would with anything that belonged to a friend. Then {hero.they} put in the look and the smile, and round the edges, everything else that {hero.they} could think of. It was not so neat as the first one. About halfway through, it started looking back.
item: In one corner, a tiny {hero} {item.used}.

page: 18
scene: place day close | hero stand worried | teacher hold content +letter
text: Handing it in was another matter. {hero} got as far as the desk, and found that {hero.their} fingers wouldn't let go. It is one thing to be looked at when you can't help it, and quite another to have done it on purpose, in poster paint. {teacher} waited, without pulling. "It can go behind the door, if you like," she said. {hero} thought about the person in the picture, who didn't look as though they would care for that. "By the stairs," {hero.they} said.

page: 12
scene: place night wide | hero stand worried | pal cheer happy | all
text: The exhibition opened on Monday evening, with squash. {hero} lurked nearby, pretending to read a label, and listened to people going past. "That's {hero}!" they said, one after another, before they were even close. "That's exactly how {hero.they} looked when the projector caught fire." One person did say something stupid, because one person always does. It stung, as usual. But it seemed to land on the outside, like rain on a coat, instead of going down {hero.their} neck.
helper: {helper} stayed in front of it for so long that a queue formed.

page: 12
scene: place night close | small point surprised | hero stand content
text: Near the end, {hero} noticed a girl from the infants, who had been standing in front of the portrait for some time. She had the watchful look already, in a small size. "That's like me," she said, not to anybody in particular. "I didn't know you could be in a picture." {hero} had never wanted to be an inspiration, and still didn't. But this felt different, more like holding a door. "You can be in anything you like," {hero.they} said.

page: 16
scene: place night medium | pal stand laughing | hero stand laughing
text: {pal} had made a late alteration to his own portrait, and had needed to stick an extra piece of paper on each side. The ears were magnificent. He had done them with the light shining through, like a stained-glass window. "Too much?" he asked. {hero} said that they were the best thing in the show. They went along the whole row together, and it was funny how you could tell, in every picture, the part that the painter had been most afraid of.

page: 12
scene: town night wide | hero walk content | all
text: It didn't fix everything. The next week, somebody stared on the bus, and {hero} was not in the mood, and wished all over again to be boring. That was allowed; you don't have to love a thing every day for it to be yours. But {hero.they} had given up the theory about jars. People did have labels, but only in the way that books have spines. It is just the part that shows when you are on the shelf.

page: 19
scene: place day medium | small wave happy | hero wave happy
text: The small girl's name was {small}, and she took to nodding at {hero} in the corridor, gravely, like one ship's captain to another. Sometimes she had a technical question, such as what to say when people ask the same thing for the hundredth time. {hero} passed on three answers: a short one, a funny one, and "I don't feel like talking about that." {small} tried them all, and reported that the last one was her favourite.

page: 20
scene: bedroom sunset close | hero hold content +letter
text: {hero} kept the first portrait too, rolled up on top of the wardrobe. {Hero.they} got it down once, and they had a look at each other. It was a pleasant, smooth, untroubled face, and {hero} found that {hero.they} no longer envied it, and even felt a little sorry for it. It had never had to be funny, or to find out who its friends were. "You'd have been all right," {hero.they} told it. "But I'd have missed me."

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: The real one hangs opposite the bed, where the light from the landing just reaches it. Last thing at night, it seems to have noticed something, and to be saving it for the morning. Nobody else is looking now. There are no rooms to come into, and nothing to be ready for. {hero} lets {hero.their} face do whatever it likes, and stretches out, every bit of {hero.them}, with nothing left out, and sleeps.
