# A borrowed poem keeps winning, until the hero stops it.
lessons: honesty
title: {hero} and the Borrowed Poem
title: All My Own Work
title: {hero} Sets the Record Straight
setting: {Place}, in the week of the prize
place: any = school
extra: teacher = teacher, Mr Adair, he
extra: pal = girl, Bronwen, she
extra: poet = old woman, Miss Thackeray, she

page: 12
scene: place day wide | hero think worried | teacher point happy
text: {hero} thought of {hero.themself} as an honest person, and on the whole this was true, in the way that a country can be dry on the whole. {premise} The real trouble began on a Sunday night, with a poem that was due {place.in} the next morning. {Hero.they} had been staring at the paper for two hours, and had written the word "Autumn" and decorated it. Then {hero.they} noticed an old parish magazine, propping up the leg of the desk.

page: 12
scene: bedroom night close | hero hold worried +book | props lantern
text: It was fifty years old, and on page nine there were twelve lines about a heron, signed only "E.T., aged 11". {hero} meant just to get the general idea. Then {hero.they} borrowed the first line, to get started, and the second, because it rhymed. It was like eating a biscuit to tidy up the packet. By nine o'clock it was all copied out, with one word changed, and {hero} had promised {hero.themself} that it would get a tick and never be heard of again.
pet: {pet} saw the whole thing, and was the only one who did.

page: 13
scene: place day medium | hero stand worried | teacher hold content +letter
text: There was a moment on Monday, as the pile was being collected, when {hero} could have said that {hero.they} had forgotten it. That would have meant a sigh, and ten minutes indoors at lunchtime. Afterwards, {hero.they} often thought about those ten minutes, as you might think of a house that you could once have bought for five pounds. But {teacher} was already holding out his hand, and it seemed rude to keep him waiting.

page: 12
scene: place day wide | teacher cheer happy | hero sit surprised | pal sit curious
text: On Wednesday, {teacher} asked everybody to put down their pens. He read the poem aloud, and at the end he had to take off his glasses. "I've been teaching for twenty-two years," he said, "and this is why. Is it really all your own work, {hero}?" He wasn't suspicious; he only wanted the pleasure of hearing it. Thirty faces turned round. {hero} felt the word come up, small and smooth, like a cherry stone. "Yes," {hero.they} said.

page: 12
scene: place day medium | hero stand worried
text: The odd thing was that nothing happened. {hero} had vaguely expected the ceiling to come down, or {hero.their} nose to give some sign, but the lesson went on to fractions, and at break somebody gave {hero.them} half a flapjack. It seemed that you could say a thing that wasn't so, and the world would simply make room for it. {Hero.they} found this much more frightening than being caught. It was like leaning on a wall that you have always thought was solid, and feeling it slide quietly back on wheels.

page: 14
scene: kitchen sunset medium | hero sit worried | all | props letter cake
text: By the time {hero} got home, there had been a telephone call, and the poem was on the fridge. Copies had gone to relations. Everybody kept looking at {hero} in a new, soft, wondering way, as though a cupboard that they had been using for years had turned out to lead to a garden. {hero} had always wanted to be looked at like that. {Hero.they} had not realised that it would be possible to be jealous of the person they were looking at.

page: 12
scene: place day medium | hero stand worried | pal stand sad
text: A lie, {hero} discovered, is a kind of pet, which has to be fed every day. People asked where {hero.they} had seen the heron, so there had to be a pond, and then an uncle who lived near the pond. Meanwhile the poem was entered for the county prize, in the school's only place. That place would otherwise have gone to {pal}, who had worked on hers for a month. "It's all right," she said. "Yours is just better. I might try something else instead of writing."
helper: {helper} could not understand why {hero} didn't want to talk about it.
item: {hero} {item.used}, to take {hero.their} mind off it, but the heron came too.

page: 17
scene: bedroom night wide | hero think worried | in bed
text: {hero} began to see herons everywhere. There was one on a van, and one on a packet of rice. At night it stood at the end of the bed, on one leg, not saying anything. {Hero.they} tried to work out how long it would be until everybody who knew about the poem had forgotten, and made it about seventy years. The strangest part was the loneliness. Everyone was being so nice, and none of it could get through, because it was all addressed to E.T.

page: 12
scene: place day close | teacher hold laughing +letter | hero stand surprised
text: It won, of course, and there was to be a ceremony on Friday, at which {hero} would read it out and be given a cup. That night, {hero.they} got out the magazine, meaning to put it in the recycling, and realised that {hero.they_were} perfectly safe. It was probably the last copy in the world, and nobody was ever going to find out. {Hero.they} waited to feel relieved, and instead felt the most dreadful dismay, and understood that {hero.they} had been hoping to be caught.
pet: {pet} stayed close that evening, as if {hero} were ill.

page: 15
scene: bedroom night close | hero hold sad +book
text: {Hero.they} read the poem again, properly, for the first time. It was about standing very still in cold water, and waiting, and not pretending to be anything. Somebody of eleven had gone out one morning and really seen that, and had come home and hunted for the words. It was the only thing that {hero} knew about E.T., and {hero.they} had taken it. If no one was coming to put this right, there was only one person left who could.

page: 12
scene: place day medium | hero hold worried +book | teacher stand surprised
text: On Thursday, {hero} got to school early, and went past the classroom door three times. Then {hero.they} went in and put the magazine on the desk, open at page nine. {Hero.they} had prepared a version with a lot of reasons in it, but at the last moment {hero.they} left them out. "I copied it," {hero.they} said. "Then you asked me, and I lied, and I've gone on lying. {pal} should have had the place." It took eleven seconds.

page: 12
scene: place day close | teacher stand sad | hero stand sad
text: {teacher} didn't shout, which would have been easier. He looked at the page for a long time, and {hero} watched the twenty-two years go out of his face. "I'm very disappointed," he said. "You'll have to write to the judges, and tell your family, and I shall check your work for a while." Then he looked up. "Would I ever have known?" {hero} shook {hero.their} head. "No," he said slowly. "Well. That part is all your own work, at any rate."

page: 18
scene: kitchen sunset wide | hero sit sad | all
text: Telling them at home was the worst. The poem came down from the fridge, leaving a clean patch, and there were some awkward calls to relations. But later on, there was a knock at {hero}'s door, and a plate of toast. It was explained that nobody had loved {hero.them} for being a poet, having got into the habit some years earlier. {hero} cried a bit, and ate the toast. It was the first thing that had tasted of anything for a fortnight.

page: 12
scene: place day wide | pal stand worried | hero stand sad
text: {pal} was not noble about it. "I nearly gave up," she said. "I actually put my notebook in the bin." She didn't speak to {hero} for nine days, and {hero} didn't try to make her. But {hero.they} put a paragraph about her in the letter to the judges, and they agreed to read her poem after all. It came third. Some people called {hero} names for a while, and it was unpleasant, but it was a clean sort of unpleasant, like cold water.
helper: {helper} stuck by {hero.them} all through it.

page: 12
scene: living_room day medium | poet sit content | hero stand worried | props cup
text: That left one more person. It took some detective work, but E.T. turned out to be {poet}, a retired dentist, who lived ten minutes away. {hero} went round, with a grown-up and a speech. She listened in astonishment. "My heron?" she said. "It won?" Nobody had said a word about it at the time, and she had concluded that she was no good, and had never written another. "Fifty years," she said. "You wicked child. Have a biscuit. Did he really take off his glasses?"
helper: {helper} waited outside, and heard laughing.

page: 16
scene: park day wide | poet point happy | hero stand curious
text: She took {hero} to see the place, which was behind what is now a carpet warehouse. They waited for an hour, and no heron came. "That's mostly what it's like," said {poet}. "Writing, I mean." She had bought a notebook, and was finding it very hard going, and looked about ten years younger. {hero} asked what you were supposed to put, if you hadn't got anything marvellous to say. "What happened," she said. "It's the only thing that nobody else has got."

page: 12
scene: place day medium | hero hold content +letter | teacher stand content
text: {hero} still owed {teacher} a poem. It took three evenings, and it was about a cherry stone, and how a thing so small can take up a whole person. Two of the lines didn't scan, and the ending was a bit sudden. He read it through with his glasses firmly on, and gave it six out of ten. "The fourth line is good," he said. {hero} carried that about all day. It was only one line, but every word of the praise got through.
item: That afternoon {hero.they} {item.used}, and felt considerably lighter.

page: 19
scene: place day close | pal stand content | hero stand happy
text: On the tenth day, {pal} put her tray down next to {hero}'s, and pushed a notebook across, with a tea stain on it. "I want to know if the new one's any good," she said. "Everybody else just says that it's lovely." {hero} asked why she would want the opinion of a known liar. "Because you know what it costs," said {pal}. "I shouldn't think you'll ever do it again." {hero} read it, and told her that the middle was boring.

page: 20
scene: place day wide | teacher stand content | hero stand content
text: Trust grows back at about the same speed as a fingernail. For a term, {teacher} looked a little longer at everything that {hero} handed in, and {hero} had to put up with it. Then one day a window got broken, when {hero} happened to be standing right beside it with a ball. "Was that you?" he asked. "No," said {hero}. "Right," said {teacher}, and turned away to ask somebody else. It was better than any cup.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, there was no pond to remember, and no uncle. {hero} was just one person, all the way through, and it was wonderful how much room that left in the bed. Somewhere out in the dark, a real heron was standing in real water, with the moon lying quietly round its legs. It wasn't thinking about {hero} at all. After a while it opened its great soft wings, and rowed slowly away over the rooftops, and {hero} slept.
