# A reporter discovers that a famous deed never happened, and finds the better story behind it.
themes: brave, rescue, job, secret, weather, shy, big
title: The Truth About the {friend.label}
title: {hero} and the Legend of the {friend.label}
title: Hold the Front Page
setting: {Place}, ten years after the Great Storm
place: any = town, beach, forest
friend: any = lion, whale, fire engine
about: who is famous for something that {friend.they} would rather not discuss
extra: editor = woman, Ms Kowalczyk, she
extra: child = local

page: 12
scene: place day wide | hero hold curious +book | friend stand worried
text: Every child {place.in} knew the story of the Great Storm, and of the hero who had roared at it until it turned back. That hero was {friend.intro}. {premise} There was a statue, a song and a rather nasty souvenir fudge. Now the tenth anniversary was coming, and {hero}, the youngest reporter on the local paper, had been given the interview. It was {hero.their} chance to escape from writing about lost umbrellas.

page: 12
scene: town day medium | editor point content | hero hold happy +book
text: "Five hundred words by Friday," said {editor}, the editor, who had ink on her chin and had not been surprised since 1994. "And don't just bring me what everybody knows. If everybody knows it, it isn't news, and half the time it isn't so." {hero} sharpened three pencils. {Hero.they} could already see the front page, with {hero.their} name on it in capitals, and had begun working out how to be modest about it.
helper: {helper} promised to buy six copies.
pet: {pet} would be getting one too, though probably not to read.

page: 12
scene: place day close | friend stand worried | hero hold curious +book
text: The interview was oddly dull. {friend} told the story in precisely the same words as the song, including the "fol-de-rol", while gazing at a spot just above {hero}'s head. "And what did it feel like, up there on {place.high}?" asked {hero}. "Windy." "What could you see?" "Oh, the usual things. The moon, and so on." {hero} wrote it all down politely. It was not until halfway home that {hero.they} stopped and thought: the moon? In a storm?

page: 13
scene: living_room day medium | hero hold curious +magnifier | props book letter
text: The newspaper kept its old copies in a back room, where the dust was so thick that you could have grown cress in it. {hero} read every report from that week. On Monday, {friend} had been "found nearby". By Wednesday, {friend} had "faced the storm", and by Saturday, {friend.they} had "driven it off with a mighty cry". Nobody had exactly lied. The story had just been handed along, and everybody had given it a little polish on the way.

page: 12
scene: place day wide | hero think curious | props map
text: {hero} began asking questions. {Hero.they} spoke to nineteen people who remembered it vividly, and discovered that each of them had heard it from one of the other eighteen. The weather records showed that the storm had simply blown itself out, at four in the morning, as storms do. And behind {place.spot1}, well hidden and a very long way from {place.high}, there was a hollow, exactly the size and shape of a {friend.kind}.
item: People talked more freely when they were busy, so {hero} {item.used} with them, and listened.
helper: {helper} measured the hollow twice, to be certain.

page: 12
scene: place sunset close | friend stand sad | hero stand surprised
text: {friend} didn't even try to deny it. "I hid," {friend.they} said. "I was so frightened that I couldn't move, and I stayed in that hole all night, going ‘{friend.sound}' like an idiot. In the morning they found me, and somebody started cheering, and I've been waiting ten years for a gap in the conversation." {Friend.they} looked almost relieved. "You'll have to print it, I suppose. It's a very good story." It was. {hero}'s heart was pounding with how good it was.

page: 14
scene: bedroom night medium | hero hold worried +letter
text: {hero} wrote it that night, in one go, under the headline HERO HID IN HOLE. It was sharp and funny, and every word was true. {Hero.they} read it through, waiting for the glow that ought to come with a job well done, but all that arrived was a faint queasiness. It was like one of those photographs that catch somebody in the middle of a sneeze. You can't say that it isn't them, and yet it isn't.

page: 17
scene: place day wide | hero stand worried | props balloon
text: The next day, they were putting up the bunting. A class of infants was rehearsing the song, with actions, and one tiny boy told {hero} that he used to be scared of thunder, but now he just thought about {friend}. {hero} had the article folded in {hero.their} pocket. It was strange to go about among so many cheerful people, knowing that you could switch them all off. {Hero.they} had expected that power would be more enjoyable.

page: 12
scene: town day close | hero think worried | editor stand curious
text: On Thursday, {hero} stood outside the editor's door with the scoop of the decade. {Hero.they} could print the legend, which was false, or the truth, which would flatten {friend} for ever. But one detail kept snagging, like a rough fingernail. If you were hiding, and terrified, why would you make a noise all night long? "I need one more day," {hero} said. "You'll lose the front page," said {editor}. {hero} swallowed. "I know."
pet: {pet} had been staring at that very line in the notebook.

page: 15
scene: place day medium | hero hold curious +torch
text: {hero} went back to the hollow with a torch, and this time {hero.they} looked at it properly, instead of looking for what {hero.they} wanted to find. It was open on one side, the side that the wind had come from, and that was where {friend} must have been. It was a stupid place to choose. Further in, there was a snug, dry ledge, and along it, low down, somebody very small had scratched a row of seven little marks.

page: 12
scene: place day medium | child stand happy | hero hold surprised +book
text: It took all day to find the twentieth witness, a shy {child.kind} whom nobody had ever interviewed. "Oh, I was there," {child.they} said. "Seven of us were, all babies, right at the back of that hole. {friend} was jammed across the entrance, shaking like a jelly, and took the whole storm so that it never reached us. And whenever we cried, {friend.they} made that silly noise, to make us laugh. All night. Didn't {friend.they} tell you?"

page: 12
scene: place sunset close | hero point content | friend stand surprised
text: "That doesn't count," said {friend}. "I told you, I was frightened the whole time." "You could have moved to the back, where it was dry." "Well, no, because then they would have got wet." {hero} waited for {friend} to hear it. It took a while. "I'm going to write all of it," {hero.they} said, "the hiding and the shaking too. But it's your story, so you'll see it first, and you can tell me if it's fair."

page: 18
scene: bedroom night close | hero hold content +letter | props lantern
text: The second article was much harder to write than the first. There were no jokes to hide behind, and every time {hero} reached for a grand word, such as "valiant", it turned to cardboard. In the end, {hero.they} just put down what had happened, in order, as plainly as possible. It came to four hundred and twelve words. {friend} read it twice, in silence, and asked for only one change, which was to add that {friend.they} had also had hiccups.

page: 12
scene: place day wide | friend stand worried | hero hold content +letter | all
text: It appeared on page nine, beneath an advertisement for gutters. But at the anniversary, when the band stopped, {friend} asked {hero} to read it aloud. There was a terrible hush at the part about the hole. Then seven grown-up {place.locals} came out of the crowd, one after another, and lined up beside {friend}. Nobody cheered, exactly. It was a lower, warmer sound than that, the sound of several hundred people who had also been frightened that night.
helper: {helper} had something in one eye, and blamed the wind.
item: Later on, everybody {item.used}, and nobody sang the song.

page: 12
scene: place sunset close | friend stand content | hero sit content
text: "I used to cross the road to avoid that statue," said {friend}, when it was all over. "It always looked so disappointed in me." {hero} confessed that there had very nearly been a different article, and that it would have been much funnier. "I know," said {friend}. "I saw your face. What stopped you?" {hero} would have liked to say that it was kindness, but {hero.they_were} a reporter now. "There was a bit that didn't fit," {hero.they} said. "The kindness came afterwards."

page: 16
scene: place sunset medium | friend stand laughing | hero stand happy
text: Not everybody was pleased. The fudge company wrote a stiff letter, and one or two people said that they preferred the old version, and intended to go on believing it. But others began stopping {friend} for a quiet word. They had never had anything to say to a legend, whereas it turned out that they had plenty to say to somebody who had spent a night shaking in a hole. {friend} had been admired for ten years, and much preferred being liked.

page: 12
scene: town sunset medium | editor stand content | hero stand happy
text: {editor} called {hero} into her office on Monday. "You had a front page, and you swapped it for page nine," she said. "Why?" {hero} thought about it. "The first one was only true as far as it went." The editor looked at {hero.them} for some time, and one of her eyebrows rose by about a millimetre. Then she opened a drawer, and took out a small card with PRESS on it. "You're off umbrellas," she said.

page: 19
scene: place day close | hero point laughing | friend stand content
text: They left the statue where it was, with its chest stuck out and its chin in the air, because it was useful for meeting people under. But somebody put up a second, smaller sign beside the hollow. It says, "On this spot, {friend} was extremely scared, and stayed." Children are taken to see it before their first day at school, and grown-ups have been noticed there too, on the mornings of operations and driving tests.

page: 20
scene: place night wide rain | hero sit content | friend stand content | props umbrella
text: The next time there was thunder, {hero} went to find {friend}, who no longer had to pretend to enjoy it. They waited it out together, counting the seconds after each flash. "I still hate this," said {friend}. "Can I quote you?" "Certainly." The gaps grew longer, from five to nine to fifteen, until the storm was just somebody moving furniture in a distant room. Very softly, and only for fun, {friend} said, "{friend.sound}."

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} put the notebook on the bedside table, open at a clean page. All around, behind their curtains, people were going to bed with stories that everybody knew, and other stories underneath that nobody had thought to ask about. There would be time for those. A light rain had begun, tapping on the roof like somebody typing, slowly and then more slowly, and {hero} was asleep before the end of the sentence.
