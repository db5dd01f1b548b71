# The hero cannot cry, tries to keep a complete record, and finds what a record cannot hold.
lessons: loss_pet, loss_person
title: Everything I Know About {lost}
title: {hero} and the Book of {lost}
title: The Complete {lost}
setting: {Place}, which has not changed at all
place: any = garden, park, beach
lost: any = dog
extra: lady = old woman, Mrs Achterberg, she
extra: pal = boy, Rafi, he

page: 12
scene: place day wide | hero stand sad
text: When {lost} died, {hero} expected the world to look different, and was offended when it didn't. {premise} The post came. People went on buying cheese. {Place.in}, where the two of them had spent so many afternoons, {place.sound} exactly as before, as though nobody had passed on the message. {hero} went about in the middle of it all, feeling like somebody behind glass, and waiting for the part where {hero.they} would cry.

page: 12
scene: living_room day medium | hero sit worried | all
text: It didn't come. Everybody else managed it, even people who had hardly known {lost}, and they kept telling {hero} that {hero.they_were} being very brave. {hero} didn't feel brave. {Hero.they} felt like a foot that has been sat on. {Hero.they} ate {hero.their} meals and did {hero.their} homework, and underneath, very quietly, a dreadful suspicion was growing. Perhaps {hero.they} had not loved {lost} as much as {hero.they} had thought. Perhaps there was something missing in {hero.them}.
helper: {helper} stayed nearby, and didn't ask {hero} to feel anything in particular.
pet: {pet} kept looking towards the door.

page: 13
scene: school day medium | pal stand worried | hero stand sad
text: At school, people either said nothing, in a loud way, or put their heads on one side. {pal}, who was {hero}'s friend, had clearly been told to be sensitive, and it was like watching a horse try to use a teacup. In the end he said, "I don't know what to say, so I've brought you a sausage roll." It was slightly squashed. {hero} thought that it was the most sensible remark that anybody had made so far.

page: 12
scene: bedroom night close | hero hold worried +book | props lantern
text: Then, one night, {hero} tried to remember the exact sound of {lost} coming into a room, and for a second it wasn't there. {Hero.they} sat up in a panic. If that could go, it could all go, a crumb at a time. {Hero.they} found an empty exercise book, and wrote on the cover, EVERYTHING ABOUT {lost}. If {hero.they} couldn't be sad properly, {hero.they} could at least be thorough. By midnight, there were forty-one numbered facts.

page: 12
scene: bedroom day medium | hero hold content +book
text: It was a relief to have a job. {hero} carried the book everywhere, and would stop in the middle of a meal, or halfway up the stairs, to get something down before it escaped. There were sections for Habits, Dislikes and Noises. There was a page of things that {lost} had been wrong about, and a much longer one of things that {lost.they} had somehow always known. While {hero.they_were} writing, it felt almost as though {lost} was just in the next room, being described, and would be along in a minute to object.

page: 14
scene: kitchen day wide | hero hold curious +book | all
text: {hero} interviewed everybody, like a detective. {Hero.they} took down what {lost} had liked for breakfast, and where {lost.they} had preferred to sit, and what {lost.they} had thought about rain. People's accounts didn't always agree, which was annoying. It seemed that each of them had known a slightly different {lost}, and that some of these had been up to things that {hero} had never heard about. The interviews tended to run on, and to end with somebody putting the kettle on.
helper: {helper} supplied numbers sixty to eighty-five.

page: 12
scene: place day medium | hero hold sad +book
text: {hero} took the book {place.to}, and went over the ground methodically. Number 112 was the way that {lost} always slowed down near {place.the_spot1}. Number 113 was how {lost.they} looked round to check that {hero} was still there. After three weeks, there were two hundred facts, and {hero} read them through from the beginning. They were all correct. It was like having every piece of a clock laid out on a cloth, and it didn't tick.
item: Number 150 was the day that {hero} {item.used}, with {lost} looking on.

page: 17
scene: bedroom sunset close | hero sit worried | props book
text: For a few days after that, {hero} was in a foul temper. {Hero.they} slammed a door, and was rude about a perfectly good shepherd's pie. {Hero.they_were} angry with people who were old and still alive, and with the sun for coming out. {Hero.they_were} even angry with {lost}, for going off like that and leaving {hero.them} with all this to do. Nobody had warned {hero.them} that sadness might turn up wearing somebody else's clothes.

page: 12
scene: place sunset wide | lady sit content | hero sit sad +book
text: There was one fact that {hero} had left out, and {hero.they} had been steering round it for so long that it had worn a track. {Hero.they} might never have mentioned it, if {lady} from down the road had not stopped beside {hero.them} one evening, and asked to see the book. She read every page. "It's very good," she said. "But it goes from 199 to 201." {hero} looked hard at {place.high}. {Hero.they} could have said that it was a slip.

page: 15
scene: place sunset close | hero think sad
text: It was like standing on the high board. {hero} had a feeling that the glass, which had been so lonely, was also the only thing holding the water back, and that one sentence would crack it. {Hero.they} didn't know how much there was behind it, or whether it would ever stop. {lady} didn't hurry {hero.them}. She had the air of somebody who had been to this place herself, and knew that there were no buses.

page: 12
scene: place sunset medium | hero sit sad | lady sit content
text: "The last time I saw {lost}, I was in a hurry," said {hero}. "I didn't say goodbye properly. I didn't even really look. I just went past, because I thought there'd be loads more times." And there it came at last, from somewhere down by {hero.their} shoes, so hard that it hurt. {Hero.they} cried for the hurry, and for all two hundred facts. {lady} held the book out of the wet, and stayed exactly where she was.

page: 12
scene: place sunset close | lady point content | hero think sad
text: "You went past," she said, when it had eased, "because you were sure of each other. That's what it looks like. Nobody says a proper goodbye every time, unless they're afraid." She gave the book back. "The last page isn't the most important one, you know. It's only the last. {lost} had all these others, and was there for every one of them. Do you really think that {lost.they} didn't know?" {hero} thought of number 113. "No," {hero.they} said. "{Lost.they} knew."

page: 18
scene: place night medium | hero sit content | lady sit content
text: "I thought I didn't care enough," said {hero}, "because I couldn't feel it." "When you cut yourself badly, it doesn't hurt at first," said {lady}. "It's only the little ones that sting straight away. And people who don't care don't generally write a book." {hero} asked whether it would go away. "No. It stays about the same size, but you get bigger round it. I've got one from 1974 that I hardly bump into at all, and I'm always rather glad when I do."

page: 12
scene: living_room night wide | hero hug sad | all
text: {hero} went home with a face like a boiled pudding, and told them about number 200. It turned out that everybody had one. Each of them had been going round with some small, sharp thing that they had said or hadn't said, and each had been keeping it quiet so as not to upset the others. They laid them all out together, and they looked much smaller in company. That night, {hero} wrote it in: "I was in a hurry, and {lost} didn't mind."
helper: {helper} had been waiting for weeks to give that hug.
pet: {pet} was included in it.

page: 12
scene: place day wide | hero cheer laughing | lost stand happy
text: The sound came back on its own, one ordinary morning, when {hero} wasn't trying. {Hero.they_were} thinking about something else entirely, and suddenly there was {lost}, complete, with all the parts going: not a fact, but the whole warm, ridiculous, particular feel of {lost.them}. It lasted for about three seconds. {hero} laughed out loud. So it had not been leaking away, after all. It had only been waiting, like a shy animal, for {hero.them} to stop crashing about with a net.
item: Later that day {hero.they} {item.used}, for the first time since, and enjoyed it.

page: 16
scene: school day medium | hero stand laughing | pal stand happy
text: There were good days after that, and {hero} felt guilty about the first few, as if {hero.they} had left somebody waiting outside a shop. Then there would be a bad one, set off by something as small as a smell. It didn't go in a straight line. But {hero} could not think of a single occasion on which {lost} had wanted {hero.them} to be miserable, and {hero.they} had the records to prove it. Being happy began to feel like a way of taking {lost.them} along.

page: 12
scene: place sunset medium | hero hold content +book | props flower
text: {hero} crossed out EVERYTHING on the cover, and wrote SOME THINGS instead. It was never going to be finished, and {hero.they} had stopped wanting it to be. Every so often, a new one turns up, in a photograph or in somebody's story, and it is like getting a postcard. {Hero.they} will forget some of it; {hero.they_have} accepted that. But a tree doesn't remember every day of sunshine, and it is made of them all the same.
helper: {helper} thought of another one only last week.

page: 19
scene: school day close | hero hold content +cookie | pal sit sad
text: In the spring, somebody in {hero}'s class came back after a few days away, and sat very upright, looking like a person behind glass. Everybody was putting their heads on one side. {hero} watched for a while, and found that {hero.they} knew the way there, and wasn't afraid of it. At lunch, {hero.they} went and sat in the next chair. "You don't have to feel anything yet," {hero.they} said. "I've brought you a sausage roll."

page: 20
scene: place sunset wide | hero walk content
text: {hero} still goes {place.to}, and no longer minds that it looks the same. It seems more like loyalty now. The light comes through in the same way, and there is the same smell of {place.smell}. Near {place.the_spot1}, without ever deciding to, {hero.they} will always slow down a little. Then {hero.they} will look round, just as somebody else used to, and in the way that matters, {lost} is still there.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: The book lives beside the bed, with a pencil in it, but {hero} doesn't need to open it tonight. {Hero.they} would rather lie still and let whatever wants to come, come. It is usually nothing much: an afternoon, a patch of sun, the two of them not doing anything. There is no hurry now. {hero} takes a good long look, and says goodnight properly, and the love stays on like a landing light, all through the night.
