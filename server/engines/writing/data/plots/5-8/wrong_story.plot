# The narrator keeps steering the story wrong, until the hero takes over the telling.
themes: adventure, silly, magic, brave, art, school, night
title: {hero}, the {friend.label} and the Wrong Story
title: The Terrible {friend.kind} (Who Wasn't)
title: That's Not What Happened!
setting: {Place}, in a story that will not behave
place: any = castle, forest, jungle
friend: any = wolf, dragon, shark
about: who is tired of being the baddie
thing: any = cake, trampoline, guitar
extra: knight = knight, Sir Clanksalot, he

page: 8
scene: place day wide | hero wave happy | friend wave happy
text: Once upon a time, {hero} was {place.in} with {friend.intro}. {premise} They were having a lovely, peaceful morning, which is no use at all to a storyteller like me. [So I decided to liven things up a little.]

page: 8
scene: place day medium | friend stand surprised | hero point curious | props thing
text: Suddenly, the wicked {friend.kind} stole {thing.a}! "No, I didn't," said {friend}. "Who said that?" asked {hero}, looking up. It was me, the storyteller, and characters are not supposed to answer back. [Kindly get on with being terrified.] {aside}
helper: "We can all hear you, you know," said {helper}.
pet: {pet} looked straight at me, most rudely.

page: 9
scene: place day close | friend think worried | hero stand laughing
text: The wicked {friend.kind} gave a terrible, ground-shaking roar. "{friend.sound}," said {friend}. No, much more terrible than that. "{friend.sound}?" Oh, dear. Could you at least try to loom a bit? "I'm looming as hard as I can," said {friend}. ["It's making me feel quite dizzy."]

page: 8
scene: place day wide rain | hero hold laughing +umbrella | friend stand content | props thing
text: Very well, then. It was a dark and stormy night! "It's ten in the morning," said {hero}, and put up an umbrella. Then the two of them {thing.used}, as though I hadn't spoken. [Have you any idea how heavy a thunderstorm is to carry?] {aside}
item: After that they {item.used}, which was not in my plan at all.
helper: {helper} said that the rain was very refreshing.

page: 11
scene: place day medium | hero point laughing | friend walk happy
text: All at once, a bottomless pit opened at their feet! They went round it. All at once, there was another one! "That's the same pit," said {hero}. "You've just moved it." Well, they are expensive. [{friend} dropped one of the {place.finds} in, and it went clonk almost immediately.]

page: 8
scene: place day medium | knight stand surprised | friend wave happy | hero stand laughing
text: Luckily, along came {knight}, to chase the beast away! "Hello, {friend}," said the knight. "Thank you for looking after my goldfish." For goodness' sake, does everybody here know each other? [He even took off his helmet, and stayed for a biscuit.] {aside}
helper: {helper} had been to his birthday party.

page: 13
scene: place day wide | hero think curious | friend stand surprised
text: Then everybody turned into a turnip. "Now you're just being silly," said one of the turnips. Oh, all right, they turned back again. "Thank you," said {hero}, picking a leaf out of one ear. "Is something the matter? You seem a bit upset." [I was perfectly fine.]

page: 8
scene: place sunset wide | friend walk sad | hero stand worried
text: I'm afraid that I lost my temper. And so, I said, nobody liked the horrible {friend.kind}, who went away for ever. This time, {friend} didn't argue. "If the story says so," {friend.they} whispered, "I suppose it must be true." {aside} [Oh. I hadn't expected that.]
pet: {pet} would not even look at me.

page: 10
scene: place sunset medium | friend walk sad
text: Slowly, {friend} {friend.moved} away along {place.path}, getting smaller and smaller. It was very dramatic, and it was exactly what I had wanted. I can't think why it made my throat feel so tight. [It is a dreadful thing when somebody believes what you have said about them.]

page: 8
scene: place sunset close | hero point content | friend stand surprised
text: "STOP THE BOOK!" shouted {hero}. "Just because somebody says it in a big voice, that doesn't make it true. I'm telling this bit." And {hero.they} did. "Once there was a {friend.kind} called {friend}, who was kind and funny, and who could {friend.skill}. And I liked {friend.them} best of all."

page: 14
scene: place sunset medium | friend cheer happy | hero stand happy
text: "Go on," said {friend}, who had turned round. "What happened next?" "Next, {friend} came back," said {hero}, "and found a great big pile of {friend.food}." And there it was! I must say, for a beginner, {hero} was annoyingly good at this. [{Hero.they} didn't even need a thunderstorm.]

page: 12
scene: place sunset close | hero think content | friend stand content
text: Then {hero} looked up. "Why did you want a baddie so much?" {hero.they} asked. Well, if you must know, I was afraid that if nothing dreadful happened, nobody would stay to listen. I am only a voice, you see. [I never get invited to the picnics.]

page: 8
scene: place sunset wide | hero cheer laughing | friend cheer laughing | knight cheer happy | all | props thing
text: I said that I was sorry, and I meant it. "And then," said {hero}, "the storyteller came and joined in." Who, me? Oh, I couldn't. Well, perhaps just this once. So we all {thing.used}, and it was marvellous. {aside}
item: We even {item.used}, and I was rather good.
helper: {helper} saved me a place.

page: 15
scene: place night medium | hero sit laughing | friend stand laughing | knight sit happy
text: They let me do one small surprise, as a treat. Suddenly, without any warning, there was... hot chocolate! Everybody screamed, very politely. {friend} said that it was the most exciting thing that had ever happened, and asked whether there could suddenly be marshmallows. [There suddenly were.]

page: 16
scene: place night wide | friend wave content | hero wave sleepy
text: When it was time to go home, I put out some stars, and turned the wind down low. "Will you be here tomorrow?" asked {hero}. I said that I would be here whenever anybody opened the book. ["Then we'll start with the turnips," said {friend}. "I liked that part."]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: And so {hero} climbed into bed, and fell fast asleep. "Not yet, I haven't," said {hero}. I beg your pardon; I'll wait. Is the pillow comfortable? Are your toes warm? There's no hurry at all. There, now. And so, very softly, {hero} fell fast asleep. And nobody argued.
