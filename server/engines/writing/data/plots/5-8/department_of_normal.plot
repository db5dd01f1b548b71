# An official cannot put the odd thing right, until the hero says what he needs to hear.
genre: oddity
themes: silly
title: The Day {topic}
title: When {topic}
title: {hero} and the Department of Normal
setting: {Place}, on the strangest day of the year
place: any = town, park, garden
thing: any =
topic: any = it rained custard, everything was upside down
extra: official = man, Mr Plumb, he
extra: neighbour = old woman, Mrs Figgis, she

page: 8
scene: place day wide | hero point surprised | props thing
text: It began on a <Tuesday|Thursday>, just after breakfast. {premise} {hero} shut both eyes, counted to ten and had another look. There was no doubt about it. [It was not the sort of thing you could miss.] [Some days are for ordinary things, and this was clearly not going to be one of them.]

page: 8
scene: place day medium | official hold worried +book | hero stand curious | props thing
text: Up hurried a man in a grey hat. "{official}, Department of Normal," he said. He had received ninety complaints, all because {topic}. ["It isn't allowed. Stand back, please, and I'll soon have it fixed."] {aside}
helper: {helper} had telephoned twice.
pet: {pet} was pretending not to have noticed.

page: 8
scene: place day wide | official point worried | hero stand laughing | props thing
text: First he put up a sign that said NO. They waited. Then he put up a bigger sign that said I MEAN IT. They waited some more. And still {topic}. ["Perhaps it can't read," said {hero}.] {aside}
helper: {helper} held the sign higher, just in case.
item: While they waited, they {item.used}.

page: 9
scene: place day medium | official cheer worried | hero think laughing | props thing
text: Next he told everybody to face the other way and whistle. "It's only doing it for attention," he explained. So they all whistled for twenty minutes, until their lips went numb. Then {hero} peeped. Still {topic}. [If anything, it looked rather pleased to have had some music.]

page: 11
scene: place day wide | neighbour cheer laughing | hero stand happy | official stand surprised | props thing
text: Meanwhile, people were getting used to it. {neighbour} was selling tickets. The {place.locals} had made up a dance. A coach arrived, full of visitors who had heard that {topic} and wanted to buy the tea towel. ["Stop enjoying it!" cried {official}. "You'll only encourage it!"]

page: 8
scene: place day medium | official hold worried +box | hero stand surprised | props thing
text: At last he wheeled out the Normaliser, and pulled the lever. CHUNKA-CHUNKA-PING! It turned his hat a slightly duller grey, and fell to bits. And still {topic}. [A small spring bounced away down {place.path}.] {aside}
pet: {pet} inspected the pieces.

page: 13
scene: place day close | hero think curious | neighbour stand content
text: "Has it ever happened before?" {hero} asked {neighbour}. "Not this," she said. "But when I was six, all the cows went tartan." "How did you fix it?" "Fix it?" she said. "It was the best day of my life!" [{hero} thought about that for some time.]

page: 8
scene: place sunset close | official sit sad | hero sit curious
text: {official} sat down by {place.spot1}. "It's my fault," he whispered. "It's my birthday, and nobody ever notices. So when I blew out my candle, I wished that just once, something would HAPPEN." [He blew his nose.] ["I was thinking of a card. I never meant all this."]

page: 10
scene: place sunset medium | official sit worried | hero think content | props thing
text: "Wishes wear off when you've enjoyed them," he said. "It's on page twelve." "And have you enjoyed it?" asked {hero}. "Certainly not. I'm at work." {hero} looked at the signs and the springs. He had been given the biggest present in the world, and he hadn't even opened it.

page: 8
scene: place sunset wide | hero cheer happy | official stand surprised | all | props thing
text: {hero} turned the big sign over, and wrote HAPPY BIRTHDAY on the back. Then {hero.they} told everybody why {topic}. "It's his present," {hero.they} said. "And he needs somebody to play with." [Up went a mighty cheer.] {aside}
helper: {helper} started the singing.

page: 8
scene: place sunset wide | official cheer laughing | hero cheer laughing | all | props thing cake
text: {official} took off his hat. He had a proper look at last. He made a small, rusty noise, and it turned out to be a giggle. They played until sunset, and then... POP! Everything was normal. ["Oh," he said. "Already?"] {aside}
item: He even {item.used}.
helper: {helper} had never had such a day.

page: 12
scene: place sunset medium | official hold content +book | hero stand happy
text: He still had to write his report. "Today, {topic}," he wrote. Under ACTION TAKEN, he put "Cartwheels". Under WILL IT HAPPEN AGAIN, he chewed his pencil and looked at {hero}. "Same time next year?" he said. [{hero} promised to bring a card, just to be on the safe side.]

page: 14
scene: place sunset wide | neighbour hold happy +basket | hero hold happy +bucket | official stand content
text: Everyone helped to tidy up. The visitors climbed back on their coach. {neighbour} had one tea towel left, and she gave it to {hero} for nothing. It had a picture of the whole thing, and underneath it said, I WAS THERE. [It never dried a single dish.]

page: 15
scene: place night wide | hero walk content | all
text: On the way home, {hero} had a good look at all the normal things. Stars, hanging up with no string. Snails, carrying their own houses. Feet, taking turns. When you came to think about it, they were every bit as odd. [People had just got used to them.]

page: 16
scene: bedroom night close | hero hold sleepy +book
text: Before bed, {hero} got out a notebook and began a list of wishes, to be ready for {hero.their} own birthday. Some were rather large. {Hero.they} decided that it would be only fair to warn the Department first. [They might want to order some more signs.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: And that was the day {topic}. Now the pillow was only a pillow, and the dark was only the dark. It was all perfectly, beautifully normal. [Far away, a man in a grey hat was smiling in his sleep.] {hero} gave a perfectly normal yawn, and closed {hero.their} eyes.
