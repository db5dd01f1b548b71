# The hero finds three suspects for a haunting, and all three are guilty of the same kindness.
genre: mystery
themes: mystery
title: The Mystery of {place}
title: {hero} and the Secret of {place}
title: The Light at Nine O'Clock
setting: {Place}, where a light appears every night
place: any = lighthouse, castle, library
extra: widow = old woman, Mrs Alder, she
extra: warden = man, Mr Crake, he
extra: teen = girl, Roxy, she
extra: baker = baker, Mr Dunn, he

page: 12
scene: place night wide | hero stand curious +torch | props lantern
text: Every night at nine o'clock, a light appeared {place.in}. {premise} There was no other mystery for miles, and this one never varied: the light showed near {place.high}, flashed three times, and went out. The gate was locked at six, and there had been nobody there since the old keeper, Jethro Alder, died in the spring. People said that it was his ghost, and said it quite comfortably, as if it were a bus. {hero} did not believe in ghosts, and particularly not in punctual ones, so {hero.they} bought a notebook.

page: 12
scene: place day medium | hero hold curious +magnifier | props lantern
text: By daylight, the place smelled of {place.smell}, and looked as if it had nothing to hide, but {hero} went over it inch by inch. Behind {place.spot1}, {hero.they} found a lantern, recently polished, with a smear of flour on the handle. A little further on lay a black guitar pick, and beside {place.spot2} was the print of a large, official boot. It was most unsatisfactory. In books, the clues all belong to the same person.
helper: {helper} searched the other side, and found only {place.finds}.
pet: {pet} showed no sign of sensing anything supernatural.

page: 12
scene: town day medium | baker stand worried | hero hold curious +book
text: {Hero.they} began with the flour. {baker}, at the bakery, went pink and said that he was always in bed by eight. In any case, he added, on Tuesday night he had been at a wedding, sixty miles away, and he had photographs. {hero} had not mentioned Tuesday. {Hero.they} checked, and it was perfectly true, and the light had flashed on Tuesday as usual. On the way out, he gave {hero.them} a bun, which {hero.they} noted down as suspicious.

page: 13
scene: town day close | teen hold content +guitar | hero stand curious
text: The guitar pick belonged to {teen}, who was sixteen and had been banned from most things. "Why would I go {place.to}?" she said. "It's boring." She had once been caught painting her name there, and old Jethro had made her scrub it off, and had then taught her three chords. But on Wednesday at nine she had been on stage, in front of forty people, some of whom had stayed. And on Wednesday, the light had flashed.

page: 12
scene: place day wide | warden point worried | hero stand curious
text: The boot led to {warden}, from the council, who had put up the KEEP OUT signs himself. He said that trespassing was a serious matter, and that if he ever caught the person responsible, there would be a form. He had been at a meeting on Monday, with minutes to prove it. The owner of the pick, a girl called {teen}, had an alibi for Wednesday. {hero} had three suspects, each of whom was obviously lying, and not one of whom could have done it.
item: {Hero.they} {item.used}, which usually helped {hero.them} to think, and it didn't.

page: 14
scene: place night medium | hero sit worried +torch
text: {Hero.they} tried keeping watch from outside the gate. It was colder than it is in books. The dark filled up with small noises, and somewhere {place.sound}. At nine exactly, the light rose up, with nothing behind it but a shapeless shadow, and {hero} discovered that not believing in ghosts is mainly a daytime activity. One, two, three. Then, quite distinctly, the ghost sneezed. It had been a tall ghost yesterday. Tonight it was short, and rather wide.

page: 12
scene: bedroom night close | hero think surprised +book
text: That night, {hero} drew a chart, with the suspects down the side and the days along the top. {Hero.they} put a cross wherever somebody had an alibi, and stared at it. The crosses made a pattern, as neat as knitting, for whenever two of them were busy, the third was always, unaccountably, free. It wasn't an alibi at all. It was a rota. {hero} had solved it, and lay awake planning how to tell everybody, and what to wear.
pet: {pet} heard the whole speech twice, and was the ideal audience.

page: 15
scene: town day medium | hero hold happy +phone
text: The local paper was very interested. The editor said that if {hero} could bring in the names by Friday, there would be a front page in it, with a photograph, and the words CHILD GENIUS. She asked only one question, and it was an afterthought. "What are they doing it for?" {hero} opened {hero.their} mouth, and found nothing there. {Hero.they} had been so pleased with who and how that {hero.they} had left out why. "I'm just tidying that up," {hero.they} said.

page: 12
scene: place sunset wide | hero point curious +telescope
text: One thing still itched. A light is for being seen, and {hero} had never asked by whom. So {hero.they} went back, and stood where the lantern stood, and looked the way it pointed. Nearly everything was hidden from there. There was just one gap, and in the gap, a long way off, was one upstairs window with a chair in it. {Hero.they} counted the roofs, worked out the address, and went round, expecting smugglers at the very least.

page: 12
scene: living_room night medium | widow sit content | hero stand surprised | props lantern
text: The door was opened by {widow}, Jethro's wife, who was extremely small, and delighted to have company. "You're just in time," she said, and led the way upstairs. "He always worked late, you see, so at nine he'd signal. Three flashes, for 'Good night, love'. Fifty-one years." Far away in the dark, the light came: one, two, three. She switched her lamp off and on again, twice. "That's 'You too'," she said. "I couldn't sleep at all, those first weeks. And then it started again."

page: 17
scene: town night wide | hero walk sad
text: {hero} walked home slowly, with the notebook like a stone in {hero.their} pocket. {Hero.they} had always thought of the truth as a kind of prize, which belonged to whoever got there first. It hadn't occurred to {hero.them} that you might arrive and find somebody living in it. The facts were all correct. {Hero.they} went through them again, hoping for a mistake. If they were printed, {warden} would lose his job, and a very small woman would sit in front of a dark window.

page: 12
scene: place night medium | hero hold content +book | baker stand worried | teen stand worried | warden stand worried
text: On Friday, {hero.they} asked all three suspects to meet {hero.them} {place.in}, as detectives do. They stood in a row, looking dreadful, while {hero} explained the flour, the pick and the boot, because {hero.they} had to tell somebody. "I suppose it'll be in the paper," said {baker}. "I told the paper that I couldn't solve it," said {hero}, and that had hurt more than {hero.they} would have believed. "But there's a flaw in your rota. Nobody has Sundays off. I could do Sundays."
helper: {helper} had already agreed to come along on Sundays, and to ask no questions.

page: 18
scene: place night close | warden hold content +key | teen stand happy | hero stand happy
text: {warden} blew his nose, and said that it was most irregular, and produced a spare key. They had never planned it, he explained. He had come up one night in May, feeling foolish, because Jethro had once been good to him, and had found the other two already hiding behind {place.the_spot1}. They had nothing in common whatever. "He's all right, though," said {teen}. "He's learning the bass." {warden} said that that was confidential.

page: 12
scene: place night wide | hero hold content +lantern | all
text: So on Sunday, it was {hero} who climbed up through the dark, with the lantern bumping against {hero.their} knees. {Hero.they} had not expected to be nervous, but {hero.their} hands were trembling. At nine exactly, {hero.they} lifted it, and uncovered it three times, leaving the gaps just as Jethro used to. Then there was nothing but the night, for what seemed like a year. And then, tiny and golden and a long way off, a window blinked twice. No front page could have come near it.
item: Afterwards {hero.they} {item.used}, feeling about three metres tall.

page: 12
scene: town day medium | widow stand happy | hero stand surprised
text: A few days later, {hero.they} met {widow} outside the post office. "You want to hold it a little higher, dear," she said. "You're shorter than the others." {hero} stared. "Oh, I've always known. Jethro never sneezed like that in his life." "But then why..." "Because three lonely people have got somewhere to be at nine o'clock," said {widow}. "It's done them so much good. I'm often dying to go to bed, but I wouldn't let them down. You won't tell them, will you?"
helper: {helper} asked later what was so funny, and {hero} couldn't say.

page: 16
scene: town day close | widow stand content | hero stand curious
text: "Doesn't it make you sad, that it isn't him?" {hero} asked. {widow} thought about it properly. "But it is, in a way," she said. "He lent that baker the money for his first oven. He sat up with that girl when nobody else would. He put it all into them, a bit at a time, and now it comes out at nine o'clock. I don't know what else people mean by a ghost." {hero} had no answer to that, and has not found one since.

page: 19
scene: living_room sunset wide | widow sit laughing | baker sit happy | teen sit happy | warden sit content | hero sit happy | props cake
text: At Christmas, {widow} invited a few people to tea, for no particular reason. There were four of them. Everybody was extremely careful, and talked about the weather. At ten to nine, {baker} remembered that he had left something in the oven, and ran out of the house, and at twenty past he came back, with no breath and no oven gloves. "You missed it," said {widow}. "He was on very good form." She did not so much as glance at {hero}.

page: 20
scene: school day medium | hero think content | props book
text: At school, it is well known that {hero} spent a whole month on the mystery of {place}, and got nowhere. People bring it up quite often. There is a boy who has a theory about marsh gas, and who explains it to {hero.them} slowly. {hero} listens, and says that he may well be right. {Hero.they} used to think that the best feeling in the world was knowing something that other people didn't, and telling them. It turns out to be the first half.

page: 12
scene: bedroom night close | hero hold content +book
text: So {hero} now has two secrets, which fit together back to back. There are three people pretending for the sake of one, and one pretending for the sake of three, and only {hero} can see the whole thing, going round and round like the works of a clock. {Hero.they} got out the notebook, and turned to the last page, where {hero.they} had left a space for the solution. After some thought, {hero.they} wrote, "It was Jethro," and ruled a line underneath.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: It was not {hero.their} night, so {hero.they_were} already in bed when the clock began to strike. If {hero.they} lay right at the edge of the pillow, {hero.they} could just see it, between two chimneys. One, two, three. It wasn't meant for {hero.them}, but that is the thing about a light: it falls on anybody who happens to be there. {hero} blinked twice, slowly, for "You too". The second time, {hero.their} eyes stayed shut.
