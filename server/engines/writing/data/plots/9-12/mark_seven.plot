# The hero hides six failed builds, then shows them, and they are what people come to see.
genre: building
themes: building
title: {hero} Builds a {topic}
title: The Seventh {topic}
title: Some Assembly Required
setting: {Place}, among the sawdust and spare parts
place: any = workshop, garden
thing: any =
topic: any = treehouse, robot
extra: neighbour = old woman, Mrs Okafor, she
extra: little = boy, Wilf, he

page: 12
scene: place day wide | hero hold happy +map | props box rope
text: {premise} That is the short version. At the start, the {topic} existed only in {hero}'s head, where it was already finished. {Hero.they} could walk round it there, and admire it from every side, and hear people asking who had really made it. All that remained was to move it from the inside of {hero.their} head to the outside, which {hero.they} expected to take about a weekend. The Young Makers' Show was six weeks away, so {hero} put {hero.their} name down, and wondered what to do with the other five.

page: 12
scene: place day medium | hero hold worried +blocks | props box
text: Nobody had warned {hero.them} that things have opinions. Wood is determined to split, and glue will stick to anything except what it is shown. Two pieces that are the same length on Saturday are different lengths on Sunday. The first {topic} took nine days, and {hero} stood back to look at it, and it leaned slowly to the left, like somebody trying to see round a pillar, and lay down. {Hero.they} dragged it out of sight, and put a sheet over it.
helper: {helper} heard the crash, and was told that it had been a test.
pet: {pet} had moved to a safe distance some time before.

page: 12
scene: place day close | hero think worried | props blocks box bucket
text: The second {topic} was so strong that none of the parts that should have moved could do so. The third was beautiful until it rained, and {hero} never discovered what was wrong with the fourth, but it hummed. Each one went under the sheet with the others, and each time {hero.they} told everybody that it was coming along nicely. {Hero.they} had always been good at things straight away. It had never crossed {hero.their} mind that this might be because {hero.they} had only done easy ones.
item: To calm down, {hero.they} {item.used}, rather violently.

page: 13
scene: place day medium | little stand curious | hero stand worried | props box
text: To make matters worse, {hero.they} had an admirer. {little} was six, and lived two doors down, and came every day to breathe on things. He was making a {topic} too, he said, out of a shoebox. "What's under the sheet?" he asked. "Supplies," said {hero}. "Do you ever get it wrong?" "Not if you plan properly," said {hero}. {little} nodded, and gazed at {hero.them} as one gazes at a mountain. It was very pleasant, and made {hero.them} feel slightly ill.

page: 12
scene: garden day medium | neighbour stand content | hero stand worried
text: After the fifth, {hero} went next door to borrow a clamp. {neighbour} had built bridges for forty years, real ones, with lorries on them. "How's the {topic}?" she asked. "Coming along nicely." "That bad?" she said. "Where did it break?" {hero} said that {hero.they} hadn't looked. {neighbour} seemed truly shocked. "You went to all the trouble of asking it a question," she said, "and then you didn't stay for the answer?"

page: 14
scene: place sunset close | hero hold curious +magnifier | props blocks blanket
text: That evening, {hero} lifted the sheet. It was like looking at old photographs of {hero.themself}. But {hero.they} made {hero.themself} go over each one, and it was true: they had all been trying to say something. One said that a square will fold and a triangle won't. Another said that "about right" adds up. They had been saying it quite patiently, in the dark, for weeks. {Hero.they} wrote it all down on luggage labels, and tied them on.

page: 12
scene: place day wide | hero cheer happy | props thing blocks
text: So {hero} began listening to the wreckage. The sixth {topic} lasted nearly an hour, and when it gave way {hero.they} ran towards it, saying, "Where? Where?" And the seventh worked. It was considerably smaller than the one in {hero.their} head, and had a lump on one side, for reasons that went back to number three. But it stood there in the real world, being a {topic}, and went on doing so when {hero.they} took {hero.their} hands away.
helper: {helper} gave it a careful prod, and then a less careful one.

page: 17
scene: place sunset medium | hero hold content +paintbrush | props thing
text: {Hero.they} spent the last week hiding the evidence. {Hero.they} filled the wrong holes, sanded off the pencilled sums, and gave the whole thing three coats of paint. When it was done, the {topic} looked as though it had simply occurred, like an egg. Nobody would ever guess that it had been any trouble. {hero} wrote a card for the Show, which said, "I had the idea one afternoon, and put it together from odds and ends." Every word of that was true.

page: 12
scene: town sunset medium | little sit sad | hero stand surprised | props box
text: On the night before the Show, {hero} found a shoebox sticking out of a bin, with bits of string hanging off it. Its owner, {little}, who was six, was sitting on the wall. "It fell to pieces," he said. "So I'm not a building sort of person." {hero} said that he should try again. "You didn't have to," said {little}. "You did yours in one go." He wasn't even crying. He had just found out something about himself, and was putting it away tidily.
pet: {pet} went and sat beside him, and looked at {hero}.

page: 15
scene: bedroom night close | hero think worried
text: It was not {hero}'s fault. {Hero.they} explained this to the ceiling for some time. Everybody showed the finished thing and hid the rest; that was what finished meant. Every {topic} that {hero.they} had ever admired had looked as if it came out right first time. And that, now {hero.they} came to think of it, was exactly why {hero.they} had felt such a fool for six weeks. Somewhere, all those people must have a sheet. The whole world was full of sheets.

page: 12
scene: school day wide | hero hold worried +rope | all | props thing blocks box
text: It took four trips with a wheelbarrow. The other tables at the Show each had one gleaming object on them, and people turned to stare as {hero} laid out a row of ruins. There was the one that lay down, and the one that melted, and the one that hummed. Each had a label saying what had gone wrong, and whose fault it was. Right at the far end, where you would hardly notice it, stood the seventh {topic}. {hero} had never felt so undressed.
helper: {helper} pushed the wheelbarrow, and did not once say "Are you sure?"

page: 12
scene: school day medium | little stand surprised | hero stand content | props blocks box
text: {little} came in with his mother, looking at the floor, and then he stopped. He went along the row very slowly, with his lips moving. "You did ALL these?" he said. "Yes. I should have told you." "But this one's rubbish." "It is." "It's worse than MINE," said {little}, and a kind of glory spread over his face. He counted them again. "I've only done one," he said. "I've got five more rubbish ones to go!" And he asked to be taken home at once.

page: 18
scene: school day wide | hero stand laughing | neighbour stand happy | all | props blocks
text: After that, {hero} couldn't get near the table. People walked straight past the gleaming objects, to stand in front of number four and listen to it hum. They all wanted to tell {hero.them} something. A dentist had a boat in his garage that he had never shown to a soul. The girl with the perfect model windmill came over, looked both ways, and whispered, "Eleven." It was like a hospital ward, where everybody is delighted to compare stitches.

page: 12
scene: school sunset medium | neighbour stand happy | hero hold happy +letter | props thing
text: {hero} did not win, because the judges said that they could only mark one {topic}, and that it had a lump on it. But {neighbour} stayed until the chairs were being stacked, and read every label. Then she took a photograph out of her purse. It showed a small bridge, sitting in a river, with a young woman beside it holding her head. "My number one," she said. "I only show it to other engineers." It was a moment before {hero} noticed the word "other".
item: They {item.used} on the way home, and talked about triangles.

page: 16
scene: place day close | hero hold content +paintbrush | props thing
text: The seventh {topic} has been in use ever since. {hero} has let the paint wear off, and the pencilled sums are beginning to show through. {Hero.they} can hardly remember the perfect one that used to be in {hero.their} head. It had no lump, certainly, but then it had no underneath, or insides, and it had never been rained on. It is easy to be perfect if you don't have to exist. On the whole, {hero.they} would rather have the lump.

page: 19
scene: garden day wide | little cheer laughing | hero cheer happy | props box
text: {little} reached number six in a fortnight, and was rather put out when it didn't fall apart. He felt that he had been cheated of a go. He has since moved on to a submarine, and most afternoons there is a crash from two doors down, followed by a short silence, and then a small, eager voice saying, "Where? Where?" His mother has spoken to {hero} about it. She couldn't seem to decide whether it was a complaint.

page: 20
scene: place sunset wide | hero think curious | neighbour think curious | props blocks
text: Nobody has ever found out why number four hums. {neighbour} has been over it twice, and brought a friend from the university, who went away looking thoughtful. It has no moving parts. It hums slightly higher before rain. {hero} was going to take it to pieces, but has decided against it, since it is good for an engineer to have one thing about the place that is still asking the question. Besides, it's company.

page: 12
scene: place sunset medium | hero hold happy +map | props box rope
text: There is something new {place.in} now, about a third built. It is a great deal more difficult than a {topic}, and {hero} can already see two places where it is probably going to break. When people ask how it's coming along, {hero.they} will say, "Terribly," with real enthusiasm, and offer to show them. {Hero.they_have} bought a packet of fifty luggage labels. The sheet has gone back in the cupboard, where it is hoping for a quieter life.

page: 12
scene: bedroom night close | hero sit content
text: At bedtime, {hero} went over the day, as {hero.they} might go over a joint. It had leaned a bit in the morning. There was a remark at lunch that hadn't taken the weight, and {hero.they} could see now just where it had split. Once, {hero.they} would have lain there burning about that, or else thrown a sheet over it. Now {hero.they} just had a good look, and tied on a label. It was only the first try at that particular day.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: There would be another one tomorrow, with a few improvements. In the meantime, there was nothing to be done but to let the glue dry. That is the one part of building that can't be hurried, and it works best if you leave things alone, somewhere warm and dark, and don't keep checking. {hero} put down {hero.their} tools, one thought at a time. The house creaked, and held. And far away, very faintly, number four was humming.
