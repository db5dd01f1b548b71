# The hero's secret correspondent turns out to be the neighbour whom the hero cannot stand.
themes: friendship, lonely, grumpy, secret, art, music
title: {hero} and the Insufferable {friend.label}
title: Letters from a {friend.label}
title: Dear Nobody
setting: {Place}, where a tin is hidden
place: any = park, forest, beach
friend: any = cat, flamingo, robot
about: who is much easier to like on paper
thing: any = guitar, telescope, kite
extra: pal = boy, Joss, he

page: 12
scene: place day wide | hero stand worried | friend stand content
text: There was only one thing wrong with {place}, in {hero}'s opinion, and that was {friend.intro}. {premise} {friend} corrected people's grammar. {friend} began sentences with "Actually", and had a way of saying "{friend.sound}" that made you feel you had been given four out of ten. The two of them had disliked each other for a year, steadily and without much effort, the way that you might keep a cactus.

page: 12
scene: place day close | hero hold curious +letter | props box
text: One afternoon, while avoiding {friend}, {hero} found a tin wedged behind {place.spot1}. Inside was a note. "Dear Nobody," it said. "Do you ever feel as if everybody else was given instructions, and you were away that day?" There was no name. {hero} read it three times, with the odd sensation of having been overheard thinking. Then {hero.they} found a pencil, and wrote underneath, "All the time. I thought it was just me. Yours sincerely, Nobody."
pet: {pet} was the only witness, and was sworn to secrecy.

page: 12
scene: place day medium | hero hold laughing +letter
text: There was an answer the next day, signed Somebody, and after that they wrote constantly. They agreed on one rule, which was no names and no spying. Somebody was funny and sharp, and noticed things, such as the way {place.finds} always look as if they have just stopped talking. {hero} found {hero.themself} saving up the best parts of each day for the tin. It was easier to be honest with a person who had no face to pull.
helper: {helper} noticed all the pencil-sharpening, and tactfully asked no questions.
item: Somebody challenged {hero} to {item.use}, so {hero.they} did, and sent a full report.

page: 13
scene: bedroom night close | hero hold content +letter | in bed
text: They swapped lists of things that they had never told anybody. {hero} admitted to rehearsing conversations in the bath, and to being secretly afraid that {hero.their} friends had a better time when {hero.they} went home. Somebody wrote, "When I'm nervous, I hear myself turning into a dreadful know-all, and I can't stop. It's like watching a vase fall off a shelf." {hero} thought that this was charming, and was sure that nobody could really mind it.

page: 12
scene: place day wide | hero point worried | friend stand content | props thing
text: Real life was less satisfactory. On Saturday, {hero} {thing.used}, and was enjoying it until {friend} came {friend.moving} over to explain the correct method. "Actually," {friend} began. "Actually," said {hero}, "has it ever struck you that nobody asked?" It got a big laugh from everybody nearby. {friend} said "{friend.sound}" rather faintly, and went away. {hero} felt ten feet tall, and hurried off to write it all down for Somebody, who would love it.
helper: Only {helper} didn't laugh.

page: 14
scene: place sunset medium | hero think curious | pal stand happy
text: {hero} had a clear picture of Somebody by now: about {hero.their} own age, with untidy hair and an interesting coat. For a while, {hero.they} suspected a boy called {pal}, who often looked as though he was thinking something profound. {hero} tested him by remarking, with a meaningful look, that some people seemed to have been given instructions. "For what?" said {pal}. It emerged that when he looked like that, he was usually thinking about crisps.

page: 12
scene: place sunset close | hero hold surprised +letter
text: But there was a letter in the tin already, and the writing was wobbly. "Dear Nobody, I've had a horrible day. There's a person here that I've always wanted to be friends with. Today I finally thought of something helpful to say, and I practised it all morning, and it came out wrong as usual. They said that nobody had asked, and everybody laughed. Thank goodness for you. You would never do a thing like that."

page: 12
scene: place sunset wide | hero sit sad | props letter box
text: {hero} stayed where {hero.they_were} for a long time. {Hero.their} own letter was still in {hero.their} hand, with the funny story in it, and three exclamation marks. It seemed impossible that Somebody, who understood everything, could be {friend}. It was even harder to accept that Nobody, who was so wise and kind, could be the same person who had said that. {hero} had always assumed that {hero.they_were} the one in the letters, and that the rest didn't count.
pet: {pet} kept {hero.them} company, and offered no opinion.

page: 15
scene: bedroom night medium | hero think worried | props letter
text: That night, {hero} read all the letters again from the beginning, this time in {friend}'s voice. It was like one of those drawings that is a duck until it is suddenly a rabbit. Every "actually" of the past year turned round and showed its other side. That lecture about {place.sight} had been an attempt at conversation. The time that {friend} had corrected {hero}'s birthday invitation, {friend.they} had probably been hoping to be given one.

page: 17
scene: place day medium | hero wave worried | friend stand worried
text: {hero} tried being nice without explaining why. {Hero.they} said good morning, and admired {friend}'s {friend.home}. {friend} looked at {hero.them} with deep suspicion, and pointed out that it was, actually, afternoon. The next letter said, "That person is being pleasant to me now. I think it must be a trap." {hero} put {hero.their} head in {hero.their} hands. It is a strange thing to be jealous of yourself, and stranger still to be asked for advice about it.

page: 12
scene: bedroom night close | hero hold worried +letter | props lantern
text: The safe thing was obvious. {hero} could write back as Nobody, say that the person sounded like an idiot, and keep the best friendship {hero.they} had ever had. {friend} need never know. But then {friend} would be telling secrets to somebody in a mask, and that was just spying, however kindly you did it. {hero} used up eleven sheets of paper. The twelfth said only, "I have broken the rule by accident. Please come at five. You may not like it."

page: 12
scene: place sunset wide | friend stand surprised | hero stand worried | props box
text: At five o'clock, {friend} came along {place.path}, looking unusually well brushed, and stopped. "You can't be here," {friend.they} said. "I'm meeting somebody." "No," said {hero}. "You're Somebody. You're meeting Nobody." {Hero.they} watched it sink in, and it was every bit as bad as {hero.they} had expected. "I said it to get a laugh, and it was mean, and I'm sorry. I'd have been sorry even if it wasn't you. I just might not have noticed."

page: 18
scene: place sunset close | friend stand sad | hero stand sad
text: "You know everything," said {friend}, in a small, appalled voice. "You know about the nightlight." "You know just as much about me," said {hero}. "You could ruin me by teatime." They regarded each other like two countries that have each discovered the other's entire navy in their bath. Then {friend} turned, without a word, and {friend.moved} away. {hero} let {friend.them} go. An apology isn't a coin that you put in a slot, and nothing has to come out.

page: 12
scene: place day close | hero hold surprised +letter | props box
text: The tin was empty for six days. {hero} checked every one of them, and found out how long a week can be. On the seventh, there was a very small piece of paper. "Dear {hero}," it said. "I have been trying to decide which is the real you, and I have concluded that it is both, which is irritating. I suppose that the same applies to me. P.S. You have been spelling ‘definitely' wrong since March, and I never said a word."
helper: "That," said {helper}, "sounds very much like being forgiven."

page: 12
scene: place day wide | hero cheer laughing | friend cheer happy | all | props thing
text: Talking was awkward at first, like using the wrong hand. They had to begin back to back, so that it felt more like writing. But the following Saturday, in front of the same people who had laughed, {hero} said loudly, "{friend}, how should I be doing this? I'm asking." {friend} took a deep breath, and explained in only two sentences. Then they {thing.used} together, and the maddening thing was that the correct method really was better.
item: Afterwards they {item.used}, and disagreed about it enjoyably all the way home.

page: 12
scene: place sunset wide | hero sit content | friend stand content | props letter
text: They still write, even though they see each other most days, because some things only come out through a pencil. The letters have names on them now, and {friend} sends {hero}'s back with the spelling corrected. {hero} had been afraid that knowing would spoil it, and it is true that Somebody, the perfect friend with no face, has gone for good. But Somebody could never have kept {hero.them} company beside {place.spot2}, saying nothing at all, while the light went.

page: 16
scene: place sunset medium | friend stand laughing | hero sit laughing
text: {friend} did not stop being a know-all, and {hero} did not stop liking an audience. But they worked out a signal. When {friend} felt an "actually" coming on, {hero} would murmur, "Vase," and when {hero} was about to be funny at somebody's expense, {friend} would say, "Nobody asked." Other people found this baffling, and assumed that they still couldn't stand each other. They saw no reason to spoil a perfectly good rumour.

page: 19
scene: place day medium | hero think curious | pal stand content
text: It did make {hero} look at people differently. There was the woman who always complained about bicycles, and the boy who only talked about crisps. Each of them might have a tin somewhere, with a completely different person inside it. {hero} didn't suppose that {hero.they} would like them all, since some people are probably annoying right the way through. But {hero.they} could no longer be certain which, and it seemed safer to leave room.

page: 20
scene: place sunset close | hero hold content +box | friend stand content
text: They had no more use for the tin, but it seemed wrong to take it home. So they composed one last note between them, arguing over the commas, and wedged it back where it had been. "Dear Nobody," it said. "There aren't any instructions. Everybody was away that day." Two weeks later, {hero} happened to pass, and couldn't resist a look. Underneath, in green ink and unfamiliar writing, someone had put, "Oh, thank goodness."

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: {hero} keeps the letters in a shoebox under the bed, and sometimes, last thing at night, composes another without bothering to write it down. "Dear Somebody," it goes. "Today was mostly all right. The house is making its settling noises, and the pillow is finally the right temperature, and I have definitely (spelt correctly) got something to tell you tomorrow. Yours sincerely, yours sleepily, yours..." But that is usually as far as it gets.
