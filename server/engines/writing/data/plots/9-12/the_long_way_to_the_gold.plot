# A treasure map's route makes no sense, until the hero sees that it was drawn by a child.
genre: treasure
themes: treasure
title: {hero} and the Treasure of {place}
title: {hero} and the {friend.label}
title: Forty Paces North
setting: {Place}, where everybody has dug in the wrong spot
place: outdoor, indoor, underwater, space = island, beach
friend: any = pirate
about: who has been digging in the wrong place for years
extra: owner = old woman, Mrs Teague, she

page: 12
scene: place day wide | hero stand curious | props bucket
text: Everybody knew that there was treasure {place.in}. {premise} You could buy a copy of the map at the post office, printed on a tea towel. It had been found in a bottle seventy years ago, and it promised "the Gratest Treasure in the World" to whoever followed the directions. People had come with spades, and later with machines, and had left the whole place looking like a cheese. {hero} had a week's holiday, and thought that would probably be enough.

page: 12
scene: place day medium | friend hold worried +map | hero stand curious
text: On the first morning, {hero.they} nearly fell on top of {friend.intro}, who was at the bottom of a hole. {friend} owned the real map, and had been searching for nineteen years. "I don't take partners," {friend.they} said. "They get ideas." {hero} pointed out that the hole was three metres deep, and that the ladder was up here. "{friend.sound}," said {friend} bitterly, and offered ten per cent. Eventually they settled on half.
helper: {helper} witnessed the agreement, and lowered the ladder.
pet: {pet} inspected the hole, and thought little of it.

page: 12
scene: place day close | hero hold curious +map | friend point content
text: The directions were perfectly clear, which was what made them so maddening. "Start at the Giant," they said. "Go forty paces north, to the Terrible Cliff. Cross the Great Ocean. Go through the Tunnel, and dig where nobody can see you." The difficulty was that there was no giant {place.in}, nor any cliff or ocean in the right position, and there had never been a tunnel. "It's a code," said {friend}. "The work of a brilliant and twisted mind."

page: 13
scene: place day wide | friend point happy | hero walk sad +bucket
text: {friend} had eleven theories, and they tried one each morning and one each afternoon. The Giant was {place.high}. The Giant was a group of stars. The Giant was an anagram, if you spelled it in Dutch. Each theory ended in forty long strides, and a hole. {hero} dug until {hero.their} hands were raw, and found a spoon, some roots and, on Tuesday, one of {friend}'s earlier holes. "We're narrowing it down," said {friend}.

page: 14
scene: place night medium | friend sit content | hero sit curious | props lantern tent
text: In the evenings they sat by the lantern, eating {friend.food}. "What will you do with your half?" asked {hero}. {friend} looked blank. There had been a plan once, {friend.they} said, something to do with a bigger {friend.home}. There had been friends, too, who used to write and ask when {friend.they} might be coming back. "But you can't stop after nineteen years. If you stop, then it was all a waste. So long as you go on, it's only a delay."

page: 12
scene: town day medium | owner stand content | hero hold curious +map
text: On Wednesday, {hero} went for plasters to the post office, which was run by {owner}, who was nearly eighty, and who sold the tea towels without ever seeming to look at them. "Any luck?" she asked. {hero} said that it was a very clever code. "Is it?" said {owner}. "I always thought that the spelling let it down." She counted out the change. "Such big men they send, with such long legs. I've often thought it a pity."
item: Afterwards {hero} {item.used}, but that remark wouldn't leave {hero.them} alone.

page: 12
scene: place day close | hero sit surprised +map
text: The answer came to {hero.them} entirely by accident. {Hero.they} had knelt down to do up a shoelace, just beside {place.spot1}, and happened to glance up. From there it looked enormous, with shoulders and a sort of scowl. {hero} stayed very still for a moment, and then {hero.they} got out the map, and looked at "Gratest", and at the way the letters grew smaller as they ran out of room. It wasn't a brilliant and twisted mind. It was somebody who was about seven.

page: 15
scene: place sunset wide | hero think worried +map
text: {Hero.they} could have gone on alone. It would have taken ten minutes, and there would have been no need to mention halves, but that was not what kept {hero.them} sitting there while the light turned orange. A child of seven does not have gold. Whatever was at the end of the trail, it was not going to be worth nineteen years, and as long as nobody found it, {friend} need never know. It might be kinder to do up the shoelace and say nothing.

page: 12
scene: place day medium | hero point worried | friend stand surprised
text: {hero} slept on it, badly, and decided that a partner is somebody you tell. "I know how to read the map," {hero.they} said. "But I don't think that it's gold, and once we've looked, it will be over. You can say no." {friend} was silent for a long time, while all around them {place.sound}. "Nobody has ever offered me the chance to stop," {friend.they} said at last. "What do I have to do?" "Get down lower," said {hero}. "And take smaller steps."
helper: {helper} got down too, without asking why.

page: 12
scene: place day wide | hero walk laughing | friend walk surprised | props puddle
text: It was all there, exactly as promised. Forty very short paces from the Giant, they came to a ledge about as high as a chair, and from that level it was undoubtedly Terrible. The Great Ocean was a dip where the water collected, and had a beetle sailing on it. {friend} had stepped over both of them every day for nineteen years. "But it's magnificent," {friend.they} kept saying, gazing round at {place.sight}. "Has it always been like this?"
pet: {pet}, who had always seen it that way, was very patient with them.

page: 17
scene: place day close | hero walk curious +torch | friend walk worried
text: The Tunnel was a gap behind {place.spot2}, and it was a tight fit. {hero} went first. {friend} followed, and stuck, and had to be talked through it a bit at a time. In the end {friend.they} got in by leaving behind the compass, the spare compass and all eleven notebooks of theories. "I feel oddly light," {friend.they} said. Ahead of them was a small, dry, hidden space, with a spot of sun in it, where nobody could see you.

page: 12
scene: place day medium | hero hold surprised +box | friend stand curious | props feather stone
text: It was hardly buried at all, and in a minute they had lifted out a toffee tin, and {friend} let {hero} open it. Inside were a blue marble, a feather, a foreign coin with a hole in it, and a photograph of a young man in a fisherman's jersey, laughing, with a small girl on his shoulders. On the back, in the same uphill writing, it said, "Me and Dad. The only one. KEEP SAFE." The girl had a way of looking sideways that {hero} had seen quite recently.

page: 18
scene: place sunset close | friend sit sad | hero sit content | props box
text: {hero} hardly dared to look at {friend}. "Nineteen years," {friend.they} said slowly. {Friend.they} turned the marble over, so that the light went through it. "I've seen real hoards, you know. They're just a lot of the same thing. I never saw one where every single piece had been chosen." {Friend.they} put it back exactly where it had been. "The map said the greatest in the world, and I have to admit that it's accurate. I'd have been angry if it had lied."

page: 12
scene: town sunset medium | owner hold surprised +box | hero stand content | friend stand content | all
text: They could have sold the story for a considerable sum, but instead they waited until the post office was empty, and put the tin on the counter. {owner} didn't touch it at first. "He was lost at sea that winter," she said. "I hid it so that nothing could happen to it, and then I grew, and I couldn't find the way. And by then there were all those men with spades, and I didn't like to say." She lifted the lid. "Oh," she said. "There you are."
helper: {helper} had to go and study the envelopes for a while.

page: 16
scene: town sunset close | owner sit happy | hero sit content | friend sit content | props cup box
text: She shut the shop and made tea. She had forgotten his face, she said; that was the awful thing. She had remembered the jersey, and the smell of tar, but the face had worn out with being thought about. And here it was, with a chipped tooth that she'd had no idea of. She told them about him until it got dark. Then she said that finders had rights, and made them each choose. {friend} took the coin, and {hero} the marble.

page: 12
scene: place day wide | friend wave happy | hero wave happy | all | props bucket
text: They spent the rest of the week filling in holes. {friend} had written some letters, and had already had one reply, which began "About time". "What will you tell people?" asked {hero}. "That I found it," said {friend}, "and that it was priceless, and that I gave it away. They'll think I'm either a liar or a legend." {Friend.they} looked round at {place}. "I had an excellent partner. Got ideas, of course. They always do."
item: On the last afternoon they {item.used}, and didn't look for anything at all.

page: 19
scene: town day wide | owner wave happy | hero walk happy +backpack
text: The tea towels are still on sale, since {owner} sees no reason to spoil a good business. Large people still arrive every summer, and stride about, but the photograph stands on the shelf behind the counter, where any of them could see it. And when a family comes in with somebody small, who is being told to keep up and not to dawdle, she leans over and says, "I should let that one go in front."

page: 20
scene: garden day close | hero sit curious
text: Back at home, {hero} tried kneeling down in the garden, and got a shock. There was the Jungle, behind the shed, and the Bottomless Pit, and the flat stone where {hero.they} had once been ruler of everything. {Hero.they} had not been there for years, and had never noticed leaving. Nobody shuts you out of such places. You just get a little further from the ground each day. {Hero.they} decided to draw a map, while {hero.they} still knew the way.

page: 12
scene: bedroom night close | hero hold content +box
text: {hero} has a tin of {hero.their} own now. There is not much in it so far, because the standard is high, and nothing in it would fetch ten pence. It is hidden in a place that will not be given here. There are directions, however, and at the bottom {hero.they_have} added a line that might have saved some people a lot of digging. It gives the date, and {hero.their} height, and the exact length of {hero.their} stride.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, with {hero.their} cheek on the pillow, {hero} saw the bed from very low down. The blanket rose in long, blue ranges, with the moon on their slopes. There was a Great Plain, and a Terrible Cliff, and a warm Tunnel that led down towards {hero.their} feet. It would take days to explore it properly. {Hero.they} set off, with very small paces, and had gone about forty when {hero.they} came to the place where nobody can see you, and slept.
