# A place that a mapmaker invented has become real, and the hero must decide whether to report it.
themes: adventure, mystery, nature, journey, holiday, secret, building
title: The Secret Map of {place}
title: {hero} and the Mistake {place.in}
title: The Place That Wasn't There
setting: {Place}, and one corner that is only on the map
place: any = forest, town, beach
extra: surveyor = woman, Ms Lockhart, she
extra: keeper = old man, Mr Ampersand, he
extra: boy = boy, Lucian, he

page: 12
scene: place day wide | hero hold curious +map
text: {hero} liked things to be accurate, and had once written to a cereal company about an apostrophe. {Hero.they} knew every inch of {place}, so it was with real pleasure that {hero.they} found a mistake on the old map. {premise} Just behind {place.spot3}, where there was certainly nothing of the kind, the map showed a small round space labelled Little Elsewhere. {hero} set off at once, with a ruler, to have the satisfaction of not finding it.

page: 12
scene: place day medium | hero walk surprised +map
text: {Hero.they} followed {place.path}, counting as {hero.they} went, and keeping {hero.their} eyes on the map instead of on the way ahead. That, as it turned out, was the trick. The air gave slightly, like a curtain. The smell of {place.smell} was replaced by a smell of ink and warm paper, and when {hero} looked up, {hero.they_were} in a walled garden that couldn't possibly have fitted there. The trees were all exactly alike, and each had a small, neat shadow on the right.
helper: {helper}, following close behind, said that it was probably a trick of the light.
pet: {pet} seemed to have been there before.

page: 13
scene: garden day wide | hero think surprised | props flower
text: Everything in it had the look of having been drawn with a very fine pen. The stream was a clear, even blue, and had the word "stream" lying along the bottom in italics. A faint brown line ran round the hill, at exactly the same height all the way, and {hero} tripped over it twice. North was clearly marked. It was the most accurate place that {hero.they} had ever seen, and it was completely wrong, and {hero.they} didn't know what to feel.

page: 12
scene: garden day medium | keeper wave content | hero stand curious
text: An old man was weeding the compass rose. "I'm afraid it's my fault," he said. His name was {keeper}, and he had drawn the map sixty years ago. "We always put in one thing that isn't true, you see, to catch people who copy. I was having a bad year, so I made up somewhere I'd have liked to go. And then people kept looking at it, and wishing, and one day I came by and there was a gate."

page: 14
scene: garden day wide | boy sit content | hero stand curious | keeper point content
text: There were a few other people about, each a comfortable distance from the rest. A nurse was asleep under a tree, with her shoes off. A boy from {hero}'s school, {boy}, who was always in trouble, was lying on his front and watching a beetle, with a face that {hero} had never seen on him. "Nobody finds it unless they need to," said {keeper}. "I only came to check the map," said {hero}. "Yes," he said. "That's a common symptom."

page: 12
scene: garden sunset medium | hero sit content
text: {hero} went back the next day, to take measurements, and the day after that, to check them. The measurements were never the same twice. After a week, {hero.they} left the ruler at home. It was the only place {hero.they} had ever been where there was nothing to get right, and {hero.they} had not realised until then how much of the time {hero.they} spent with {hero.their} teeth clenched. {Hero.they} always came out a minute before {hero.they} had gone in.
item: Once, {hero.they} {item.used} there for a whole afternoon, without trying to be good at it.

page: 17
scene: garden sunset close | keeper sit content | hero sit curious
text: "Doesn't it bother you, having told a lie on a map?" {hero} asked. {keeper} considered. "All maps leave out nearly everything," he said. "They leave out the weather, and who lives where, and the corner where you once dropped an ice cream. A map that told the whole truth would be the same size as the world, and you'd never get it folded. So the question is always what it's for." {hero} said that this sounded like an excuse. "It's a very good one," he agreed.

page: 12
scene: place day wide | surveyor hold content +telescope | hero stand worried
text: Then, one Monday, there was a woman {place.in} with a tripod. Her name was {surveyor}, and she was making the new map, the one that would go on everybody's phones and never be wrong. "You must be {hero}," she said. "You wrote to us about an error." {hero} had forgotten. {Hero.they} had posted the letter on the very first morning, with a diagram. "I just need you to confirm that there's nothing there, and I'll take it off on Friday."
helper: {helper} had helpfully supplied the stamp.

page: 12
scene: place day close | hero stand worried | surveyor hold content +letter
text: She had the letter with her, in a plastic sleeve. {hero} could see {hero.their} own handwriting, and the words "frankly careless", underlined with a ruler. It had been such a satisfying letter to write. {Hero.they} had imagined somebody in an office reading it and feeling ashamed, but had never imagined that it might actually do anything. "We get a lot of cranks," said {surveyor}, "so it's a pleasure to hear from somebody who is simply right." It was what {hero} had always wanted to be told, and {hero.they} had never enjoyed anything less.

page: 15
scene: garden day medium | keeper stand sad | hero stand worried
text: The garden had already begun to go faint round the edges, like something left in the sun. {keeper} took the news calmly. "It only stays because people see the name and wonder," he said. "No name, no wondering." {hero} said that {hero.they} would show her the way in, and prove that it was real. "You could. Then she'd mark it properly, with a car park, and everybody would know just where it was. I don't think it could be Elsewhere after that, do you?"

page: 12
scene: bedroom night close | hero think worried +map
text: {hero} went round and round it all night. If {hero.they} said that there was nothing there, it would be rubbed out. If {hero.they} said that there was, it would be measured and signposted until it was just like everywhere else. Either answer would finish it, and one of them was a lie, and {hero} had never knowingly put down a wrong answer in {hero.their} life. Towards morning, {hero.they} began to wonder whether the trouble was with the question.
pet: {pet} stayed awake too, or at least gave that impression.

page: 12
scene: place day medium | hero hold content +map | surveyor think curious
text: On Friday, {surveyor} was waiting with her form. It had two boxes, PRESENT and ABSENT. "I can't tick either," said {hero}. "I was sure when I wrote to you, and now I'm not." They were the hardest words that {hero.they} had ever said. "I've been there nine times, and I can't tell you where it is or how big. If you put that it's there, that's wrong, and if you put that it isn't, so is that. The accurate thing is that we don't know."

page: 18
scene: place day close | surveyor stand sad | hero stand curious
text: "There isn't a box for that," said {surveyor}. She sounded extremely tired. She had measured eleven thousand square kilometres that year, she said, and had not really looked at any of them. She had become a surveyor because of an atlas that she had had as a child, with blank parts in it, and she had spent her whole life since then filling them in. {hero} looked at her clenched jaw, and recognised a common symptom.

page: 12
scene: place day wide | surveyor walk curious +map | hero point happy
text: {hero} held out the old map. "Don't take the tripod," {hero.they} said. "Just follow the path, and keep your eyes on the name." She gave {hero.them} a very sharp look, but she went. {hero} watched her go behind {place.the_spot3}, and not come out on the other side. In fact, she had come out a minute earlier, and was standing just behind {hero.them}, with grass in her hair and her shoes in her hand. "Ah," she said. "I see the difficulty."
item: While she recovered, they {item.used}, and didn't discuss it.

page: 12
scene: place sunset medium | hero hold happy +phone | surveyor stand content | all
text: The new map came out in the spring, and it is a marvel. It shows every drain and lamp post in the country, to the nearest centimetre. But if you find {place}, and make it as large as it will go, there is one small patch that stays blank. It has a dotted line round it, and some tiny italic letters, which say "Not yet surveyed". Several people have written in to complain. {surveyor} replies that it is on her list.
helper: {helper} has looked at it more than once, and wondered.

page: 16
scene: garden day wide | keeper cheer happy | hero stand laughing
text: It worked better than the name had ever done. There is nothing like a blank space for making people wonder, and by midsummer the garden had put out an orchard and a small lake. {keeper} was run off his feet. "Sixty years, and it never occurred to me to leave something out on purpose," he said. "You have the makings of a real mapmaker." He gave {hero} his second-best pen, the one that he used for marshes.

page: 12
scene: school day medium | hero think happy | props book
text: {hero} still likes things to be accurate, and the cereal company has not heard the last of {hero.them}. But {hero.they} did something in class recently that made the teacher look up. {Hero.they} put up {hero.their} hand, and said, "I don't know," in an interested voice, as though it were a place that one might go. {Hero.they} can't always find the gate these days. {Hero.they_have} less need of it, and that, apparently, is how it is meant to work.

page: 19
scene: place sunset wide | hero stand content | boy walk curious +map
text: Now and then, passing through {place}, {hero} sees somebody wandering along with their eyes on a map and their shoulders up round their ears. It might be a man in a suit, or a girl with a violin case and too much to do. They always look slightly cross, as if they were only there to check something. {hero} never says a word. It is enough to move quietly out of the way, and listen for the sound of a curtain.

page: 20
scene: bedroom night close | hero hold content +paintbrush | props map
text: {hero} has begun a map of {hero.their} own, of all the places that matter. It shows the best wall for sitting on, and the spot where {hero.they} once laughed until {hero.they} got hiccups, and it is as exact as {hero.they} can make it. But down in one corner, where nobody would think to look, there is a small island that isn't there. It has a hill, a harbour and one house. It is too early to say, but {hero.they_have} a feeling that it is coming along.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: There is one other place that has never been surveyed, although everybody goes there. Nobody knows how big it is, or exactly where it starts, and you can't get in by looking for the way. You just lie still, with your mind on something else, and follow the path. {hero} lay listening to the house, and let the edges of the day go faint and dotted. The air gave slightly, like a curtain, and {hero.they} went through.
