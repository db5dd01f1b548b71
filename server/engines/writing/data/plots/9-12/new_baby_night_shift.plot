# The hero is so helpful and undemanding that nobody notices, until the hero says so.
lessons: new_baby
title: {hero} and the Night Shift
title: {hero} Is No Trouble at All
title: A {topic}, at My Age
setting: {Place}, at three in the morning
place: any = living_room
topic: any = baby
extra: baby = baby, the baby
extra: pal = girl, Farah, she

page: 12
scene: place day wide | hero think surprised | all
text: {hero} had been under the impression that the family was finished. It had seemed a good size, and everybody knew where they sat. So the news about the {topic} came as a surprise, like being told that the house was going to have another floor. {premise} "How do you feel?" they asked, with such anxious, shining faces that there was only one possible answer. "Great," said {hero}. It was partly true, and {hero.they} put the other part away somewhere.

page: 12
scene: place day medium | hero stand curious | baby sleep sleepy | all
text: The baby, when it came, was the size of a loaf, and took up the entire house. There was equipment all over {place}. Meals happened at odd times, or turned out to be cereal, and the adults wandered about like people who have been dug out of an avalanche. {hero} was too old to be jealous, obviously; that was for toddlers. {Hero.they} looked into the cot, waiting for the great rush of love, and felt roughly what you feel about somebody else's luggage.
helper: {helper} could gaze at the baby for an hour at a time.
pet: {pet} had also been demoted, and they exchanged a look.

page: 13
scene: school day medium | pal stand laughing | hero stand worried
text: "You'll be free childcare," said {pal}, who had three younger brothers and the manner of a retired general. "Hide anything you're fond of, and never admit that you know how to do a nappy." {hero} asked, casually, how long it had taken her to start liking them. She thought about it. "The first one, about a year. The second one, straight away. I'm still waiting on Yusuf." It was the most comforting thing that anybody had said so far.

page: 12
scene: kitchen day wide | hero hold content +bowl
text: {hero} decided to be no trouble. {Hero.they} made {hero.their} own packed lunch, found {hero.their} own socks, and stopped mentioning things. "I don't know what we'd do without you," everybody said. "You're so grown-up." It was nice at first. But the better {hero.they} got at it, the less anybody needed to look at {hero.them}, and {hero.they} began to feel like a very good dishwasher. It seemed that the reward for not needing anything was not getting it.
item: {Hero.they} had been promised a chance to {item.use}, and didn't like to remind anybody.

page: 12
scene: place sunset medium | hero stand sad | baby sleep content | props gift flower
text: Visitors came in a steady stream, and went past {hero} like water going round a post. On the way out, they would remember, and say, "And how's the big helper?" Then they told {hero.them} how lucky {hero.they_were}, and {hero} agreed, and fetched their coats. {Hero.they} had begun to do things silently, even when the baby was awake: shutting doors with the handle down, and eating crisps by sucking them. One afternoon, {hero.they} stayed in the bathroom for fifty minutes, as an experiment, to see whether anybody would wonder. The results were disappointing.

page: 14
scene: bedroom sunset close | hero hold sad +book
text: One evening, {hero} got down the old photograph albums. There {hero.they_were}, on every page, being astonishing. Somebody had taken eleven pictures of {hero.them} eating a banana. The adults looked young and silly, and they were all gazing at {hero} with an expression that {hero.they} had seen quite recently, pointing in another direction. It was unfair that you should get all that when you were too small to appreciate it, and had not even done anything.

page: 12
scene: school sunset medium | hero hold sad +trophy
text: Then there was the assembly. {hero} was getting a certificate, and had mentioned it once, quietly, during a nappy. {Hero.they} had told {hero.themself} that it didn't matter in the least, and so it was annoying to find {hero.their} eyes going along every row, twice. Nobody had come. At home, they asked whether {hero.they} had had a good day, and {hero} said, "Fine, thanks," and put the certificate in a drawer, and emptied the washing machine.

page: 17
scene: bedroom night wide | hero think sad | in bed
text: That night, {hero} thought something really horrible. {Hero.they} thought, "I wish it had never come," in those actual words, and then lay rigid, waiting to be struck by something. Nothing happened, because thoughts are only thoughts, and nearly every older child in history has had that one. But {hero} didn't know this. {Hero.they} added it to the other things that were put away, where it was getting rather crowded, and the door would hardly shut.

page: 12
scene: place night medium | baby stand curious | hero stand sleepy
text: At three in the morning, {hero} went for a drink of water, and found a lamp on {place.in}. The grown-up on duty had fallen asleep sitting up, with one hand on the cradle. The baby was wide awake, and looking at the ceiling like somebody reading a menu. {hero} sat down on the floor. "It's all right for you," {hero.they} whispered. The baby's eyes swivelled round, and settled on {hero.them}, and stayed. It was the first full attention {hero.they} had had for weeks.

page: 15
scene: place night close | hero sit sad | baby stand content
text: So {hero} told the baby everything. {Hero.they} told it about the assembly and the socks, and about not being sure that {hero.they} loved it yet, no offence. The baby took none. It listened with a slight frown, now and then moving one fist, like a judge making a note. It didn't say that {hero} was being silly, or very grown-up. At the saddest part, it got hiccups, and {hero} had to admit that this was about the right response.

page: 12
scene: place night wide | baby stand sad | hero think surprised
text: After a while, the baby's face crumpled, and it let out a single, businesslike yell. It didn't wonder whether this was a good time. It didn't consider that everybody was tired, or try to be no trouble. It needed something, and it said so, and at once a hand came out of the darkness and began to rock. Nobody loved it any less. {hero} stared. This person had been alive for five weeks, and already knew something that {hero} had managed to forget.
pet: {pet}, who used the same method, could have told {hero.them} that.

page: 12
scene: place night close | hero stand sad | grownup stand surprised
text: "What are you doing up?" mumbled {grownup}. "Are you all right?" {hero} had the word "fine" all ready. "No," {hero.they} said. It came out much too loud, and rather like the baby. "I got a certificate, and nobody came. I know you're tired, and I know that I'm the big one. But I'm not finished yet. I still need looking after." {Hero.they} had thought that saying it would feel childish, but it was the most difficult, grown-up thing {hero.they} had ever done.
text: "What are you doing up?" mumbled a voice. "Are you all right?" {hero} had the word "fine" all ready. "No," {hero.they} said. It came out much too loud, and rather like the baby. "I got a certificate, and nobody came. I know you're tired, and I know that I'm the big one. But I'm not finished yet. I still need looking after." {Hero.they} had thought that saying it would feel childish, but it was the most difficult, grown-up thing {hero.they} had ever done.

page: 18
scene: place night medium | hero hug sad | grownup hug sad
text: There was a silence, and then an arm came out and pulled {hero} on to the sofa, where {hero.they} didn't really fit any more, and held on anyway. "Oh, love. You were so quiet that we thought you were all right, and we were so grateful that we didn't check. That was our job, and we missed it." {hero} had been ready for excuses, and had no defence against this. {Hero.they} cried all down a shoulder that was already fairly damp.

page: 12
scene: place night wide | hero hold happy +letter | baby stand happy | all
text: The ceremony was held again at half past three, in dressing gowns. The certificate was fetched from its drawer, and presented with a speech, and the applause was done in whispers. Then there was toast. {hero} learned that {hero.they} had been a far worse baby than this one, and had once screamed all the way across Wales. "We didn't know what we were doing," {hero.they_were} told. "You're the one who turned us into a family. Nobody else can ever be that."
helper: {helper} got up specially, and sat in the front row.

page: 12
scene: park day wide | hero cheer laughing | grownup stand happy
text: Things didn't go back to how they had been, because that place wasn't there any more. But Thursday evenings were declared to be {hero}'s, with a ring round them on the calendar, and no one under ten admitted. {hero} went on helping, though somewhat less perfectly. {Hero.they} also made a point of being a moderate amount of trouble, about twice a week, and everybody agreed that it was a great relief to have {hero.them} back.
item: On the first Thursday they {item.used}, and nobody looked at the time.
helper: {helper} guarded that ring on the calendar fiercely.

page: 16
scene: school day close | pal stand content | hero stand happy
text: "You told them?" said {pal}. "In words?" She was deeply impressed. In her family, she said, it was usual to go and sit in the shed until somebody noticed, and she had once been there for most of a bank holiday. {hero} said that {hero.they} had got the idea from the baby. "They do have their uses," {pal} admitted. "Wait until it can talk. You can teach it to say anything you like, and it gets the blame."

page: 12
scene: place sunset close | hero hug happy | baby cheer laughing
text: The great rush of love never did arrive. It came in more like a tide, a little at a time, while {hero} was looking the other way. One afternoon, somebody in a shop remarked that the baby had rather a big head, and {hero} was astonished to find {hero.themself} ready to throw them into the freezer aisle. That evening, the baby saw {hero} come in, and kicked with both legs, as if {hero.they_were} the best idea that anybody had ever had.

page: 19
scene: place day medium | hero think happy | baby stand curious
text: {hero} has worked out that when the baby is ten, {hero.they} will be practically ancient, and may have a car. {Hero.they} will be the one who gets told things that can't be told to parents. It is a serious responsibility, and {hero.they_have} begun making notes. The first one says, "If you ever go very quiet and helpful, I shall know what it means, and I will come to your assembly, even if I am in Australia."

page: 20
scene: place night close | hero sit content | baby sleep sleepy | props lantern
text: Once in a while, if {hero} happens to wake at three, {hero.they} will still go and look in on the night shift. They don't say much. The street is empty, the fridge hums, and the two of them have the world to themselves, like the crew of a very small ship. One day, they will be the only people left who remember this house, and how it sounded. It is odd to think that {hero.they} once took this person for luggage.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: Tonight, somebody came and tucked {hero} in, although {hero.they_are} far too old for it, and {hero} put up with it for as long as possible. Through the wall came a small creak and a snuffle, and then a low voice, singing something that {hero} had not heard for years and still knew all the words to. It was meant for the baby, but there was plenty to go round. {hero} lay and listened, and was asleep first.
