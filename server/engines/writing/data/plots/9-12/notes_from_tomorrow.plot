# Notes that foretell the right move make life perfect and empty, until the hero leaves one unread.
themes: magic, time, mystery, secret, invention, school
title: The {thing.name} That Knew Tomorrow
title: {hero} and the Impossible {thing.name}
title: Do Not Read Until Tomorrow
setting: {Place}, where somebody keeps leaving notes
place: any = town, beach, garden
thing: any = radio, map, clock
extra: pal = boy, Anselm, he
extra: lady = old woman, Mrs Verity, she

page: 12
scene: place day wide | hero stand curious | props thing letter
text: {hero} was the sort of person who could take ten minutes to choose a sandwich, and then wish that {hero.they} had had the other one. So it was only after a good deal of dithering that {hero.they} went over to look at {thing}, which had appeared {place.in} without explanation. {premise} Tucked underneath was a slip of paper, in neat, old-fashioned handwriting. It was dated tomorrow. "Take an umbrella," it said, "and don't sit by the window."

page: 12
scene: school day medium rain | hero hold surprised +umbrella | pal stand surprised
text: The next day began without a cloud, and {hero} felt a complete fool carrying an umbrella. At ten past eleven, the sky split open. At a quarter past, a gutter gave way, and several gallons of water came in through the window and landed on the very chair where {hero} always sat. {Hero.they} looked at it for some time. That afternoon, {hero.they} went back {place.to} rather faster than usual, and there was another slip waiting.
helper: {helper} wanted to know how {hero} had guessed, and got a vague answer about seaweed.
pet: {pet} regarded the slip of paper with deep distrust.

page: 13
scene: place day close | hero hold curious +magnifier | props thing
text: Naturally, {hero} tried to work out how it was done. {Hero.they} examined {thing} from every angle, and found no wires. {Hero.they} {thing.used}, in case that set something off, but nothing unusual happened. {Hero.they} even hid behind {place.spot1} for an entire afternoon, to see who came. Nobody did, and yet, when {hero.they} looked, there was the note. "You will get cramp," it said. {hero}, who had got cramp, decided to stop asking questions.

page: 12
scene: town day wide | hero cheer laughing | pal stand happy
text: The weeks that followed were the smoothest of {hero}'s life. The notes said which queue would move, which page to revise and which joke would go down well. They said, "Have the cheese." {hero} never put a foot wrong, and people began to remark on how confident {hero.they} had become. Best of all, the small, whirring part of {hero.their} mind, which had always been busy with what might have happened otherwise, had been switched off at last.
item: "Today, {item.use}," said one of the notes. So {hero} {item.used}, and it went without a hitch.

page: 12
scene: place sunset medium | hero hold content +letter | props thing
text: It became the fixed point of the day. However late it was, and whatever else {hero} had to miss, {hero.they} would slip away {place.to} and feel underneath {thing}, with a little lurch in case there was nothing there. {Hero.they} began to dislike weekends away. Once, when there was a family outing, {hero.they} pretended to have a headache, sooner than face a whole Sunday unrehearsed. It didn't strike {hero.them} as odd. {Hero.they} had never felt so free, and it only required being in the same place at the same time every day, for ever.

page: 14
scene: park day medium | hero stand content | pal cheer laughing | props ball
text: There were drawbacks, but they seemed small. When {hero}'s best friend, {pal}, organised a surprise, {hero} had to do the face from memory. When {hero.they} won the school quiz, it felt like being handed somebody else's coat. And {hero.they} no longer had any stories to tell, because a story is generally about something going wrong. "How was your day?" people asked, and {hero} said, "Correct," and then had to pretend that it had been a joke.

page: 12
scene: kitchen day close | hero think worried | props apple cookie
text: Then, one morning, the note had got wet, and the last line was a blur. At lunch, somebody asked whether {hero} would like an apple or a pear. {Hero.they} opened {hero.their} mouth, and there was nothing there. It wasn't the old dithering, which had at least been an argument between two things that {hero.they} wanted. {Hero.they} simply had no idea what {hero.they} liked. It was like putting your foot on a stair that has been taken away.
helper: {helper} had noticed that {hero} never said "I think" any more.

page: 17
scene: place sunset medium | lady stand content | hero stand surprised | props thing
text: That evening, there was an old woman beside {thing}, looking at {thing.them} as you might look at a house where you used to live. "I had the notes for forty years," she said. "I married the right man, and bought the right curtains, and never once missed a train." {hero} said that it sounded wonderful. "I expect it was," said {lady}. "I often wish I'd been there." She buttoned her coat, and went off to catch the wrong bus.

page: 12
scene: place day close | hero hold worried +letter | props thing
text: {hero} meant to cut down after that, but there was always some reason to look. And so {hero.they} came to read Thursday's note, which was longer than usual. "Your friend {pal} will make a fool of himself at the concert tomorrow. He will forget the words, and everybody will laugh, and it will be remembered for years. Sit at the back. If you stay out of it, none of it will stick to you." The notes had never once been wrong.

page: 15
scene: school day medium | pal cheer happy | hero stand worried
text: {hero} did try to warn him. {Hero.they} suggested that he might be getting a sore throat, and that concerts were overrated. But {pal} had been practising for two months, and he was shining like a new bicycle. "You'll be at the front, won't you?" he said. "I'll be all right if I can see you." {hero} said that {hero.they} would have to see how things went. It was a horrible sentence, and it tasted like a coin.

page: 12
scene: bedroom night wide | hero think worried | in bed | props letter
text: That night, {hero} laid all the notes out on the bed, sixty-three of them, and read them in order. They were all good advice. It took a long time to see what was missing, because it is hard to notice a thing that is never there. Not one of them was about anybody else being happy. They knew precisely how to keep {hero} dry, and safe, and out of trouble. They just seemed to think that this was what {hero} was for.
pet: {pet} settled down on top of Thursday's, and would not be moved.

page: 12
scene: school night wide | pal stand worried | hero cheer worried
text: The hall was packed. {pal} got through the first verse beautifully, and then his face went blank, and the piano went on without him. Somebody tittered. In the middle of the front row, where {hero.they} had been since the doors opened, {hero} took a breath. {Hero.they} had no idea what would happen next, and it was like the top of a rollercoaster. Then {hero.they} began to sing the second verse, loudly, in a voice like a rusty swing.

page: 18
scene: school night medium | pal cheer laughing | hero cheer laughing
text: It was, unfortunately, the third verse. {pal} stared, and then, from sheer irritation, he remembered the right one, and sang it at {hero}. For some time they were both going at once. The pianist tried to follow each of them in turn, and then seemed to strike out on her own. A few people at the back joined in with what they could remember, and they all arrived at the end separately, like survivors of a shipwreck wading ashore.

page: 12
scene: town night medium | hero walk laughing | pal walk laughing | all
text: The note had been perfectly accurate. Everybody laughed, it was remembered for years, and a great deal of it stuck to {hero}. What the note had not mentioned was the way home, when the two of them laughed so much that they had to hold on to a lamp post. "You were terrible," said {pal}, wiping his eyes. "You were the worst thing I've ever heard." He paused. "Thanks." {hero} felt embarrassed, exhausted and entirely present.
helper: {helper} had clapped until long after everybody else had stopped.

page: 12
scene: place day wide | hero hold content +letter | props thing
text: On Saturday, there was a fresh slip waiting under {thing}. {hero} picked it up, folded side out, and felt how much {hero.they} wanted to know. It might be something important. That was the hook, of course: it always might. {Hero.they} found a pencil and wrote on the outside, "Thank you, but I'd like to find out." Then {hero.they} put it back, unread, and {thing.used}, just because {hero.they} happened to feel like it.
item: After that {hero.they} {item.used}, with no advice at all, and made an interesting mess of it.

page: 16
scene: place day medium | hero think curious | props thing letter
text: {hero} did go past once more, a week later, purely for the exercise. The slip was still there, but it had come unfolded, and {hero.they} couldn't help seeing. There was no date on it, and only two words, in the neat, old-fashioned writing. "Well done," it said. {hero} was pleased, and then suspicious, and then annoyed at being pleased. Had it known all along? {Hero.they} decided that {hero.they} could stand not to find out.

page: 12
scene: town day wide rain | hero walk laughing | pal walk happy | props puddle
text: Life went back to being lumpy. {hero} got rained on, revised the wrong page, and told a joke that was received in total silence. The whirring part of {hero.their} mind started up again, though it seemed quieter now, like a fridge. When it asked whether the other choice might have been better, {hero} said, "Possibly," and carried on. It turned out that {hero.they} preferred pears. It had taken several apples to be sure.

page: 19
scene: park day medium | lady wave laughing | hero wave happy
text: {Hero.they} sometimes came across an old lady in the park, who had once had the notes herself, and who was now making up for lost time. She had taken up the accordion, dyed her hair a regrettable colour, and been on holiday to the wrong Newcastle. They would stop and compare mistakes, like gardeners discussing marrows. "Anything planned for tomorrow?" she always asked. "No idea," said {hero}. "Oh, lovely," she said. "Neither have I."

page: 20
scene: bedroom sunset close | hero hold content +book
text: {hero} did miss having a slip of paper to look forward to, so {hero.they} began writing them {hero.themself}, at the other end of the day. They were dated today, and they gave no advice. "Got soaked," said one. "Saw a heron. Was wrong about Priya, who is actually very funny." They were not nearly so useful as the old ones. But when {hero.they} laid them out on the bed and read them in order, there was somebody in them.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: Now it was late, and tomorrow lay folded up on the other side of the night, with its writing on the inside. There might be rain in it, or a test, or something so good that no one had thought of it yet. {hero} turned over, and chose a side of the pillow, without wondering at all about the other one. Whatever it said, it would keep until morning. {hero} left it where it was, and went to sleep.
