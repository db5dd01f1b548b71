# A self-styled detective follows the clues to the culprit, who is the detective.
themes: mystery, lost, sleepy, secret, treasure
title: The Case of the Missing {thing.name}
title: {hero} and the {friend.label} Investigate
title: Detective {friend} and the Missing {thing.name}
setting: {Place}, the scene of a baffling mystery
place: any = town, garden, castle
friend: any = fox, owl, hippo
about: who is sure that {friend.they_are} a great detective
thing: small = trophy, teddy, drum
extra: witness = local
define: boast = <Nothing gets past me|I never miss a thing|I notice absolutely everything>

page: 8
scene: place day wide | hero stand surprised | friend stand curious
text: {hero} had left {thing.a} {place.in}, and in the morning, {thing.they_were} gone. Luckily, along came {friend.intro}. {premise} "I am also a great detective," said {friend}. ["I started on Monday."]

page: 8
scene: place day medium | friend point happy | hero hold curious +magnifier
text: "I was on guard here all night," said {friend}, yawning, "so this thief must be a genius. But don't worry. {boast}!" {hero} politely pointed out that {friend} was facing the wrong way. ["That was a test," said {friend}.]
helper: {helper} {helper.was} put in charge of looking under things.
pet: {pet} was questioned, but had no comment.

page: 9
scene: place day close | friend think curious | hero stand laughing
text: "Where were you last night?" {friend} demanded. "In bed," said {hero}. "Aha! Can anybody prove it?" "It's my {thing.name}," said {hero}. "I'm the one who's looking." "That," said {friend}, "is exactly what makes it so clever." [{hero} was let off with a warning.]

page: 8
scene: place day wide | hero point curious | friend think curious
text: The first clue was a trail across {place.ground}. {friend} {friend.moved} along beside it, leaving another trail exactly the same. "Good heavens!" {friend.they} cried, looking back. "Now there are two of them!" [{hero} wrote that down.] [It seemed to {hero.them} that the two trails were remarkably alike.] {aside}
item: To help them think, they {item.used}.

page: 11
scene: place day wide | friend walk surprised | hero think curious
text: They followed the trail round {place.spot1}, and round it again, and round once more. Every time, there were more tracks. "It's a whole gang!" gasped {friend}. {hero} suggested stopping, and the gang stopped too.
helper: By then, {helper} {helper.was} quite dizzy.

page: 8
scene: place day medium | witness point surprised | hero think curious | friend stand curious
text: Next they found a witness. "I saw it all," said the {witness.kind}. "The thief was just your size, and kept mumbling, ‘{friend.sound}.'" "Copying my voice!" said {friend}. "What a cheek!" [{hero} wrote that down, too.] [The notebook was beginning to point in a very peculiar direction.] {aside}
helper: "Was the thief awake?" asked {helper}. The {witness.kind} wasn't sure.

page: 13
scene: place day close | hero hold laughing +paintbrush | friend think curious | witness stand happy
text: The {witness.kind} described the thief, and {hero} drew a picture. {friend} studied it from every side. "I've never seen this character before in my life," {friend.they} said. "But I must say, what a remarkably good-looking villain." [{hero} looked at the picture, then at {friend}, then at the picture.]

page: 10
scene: place day medium | friend point surprised | hero hold curious +magnifier
text: The third clue was behind {place.spot2}, where somebody had stopped for a midnight snack of {friend.food}. "My favourite," said {friend}. "How strange that I don't feel hungry today. I just feel tired, as if I'd been out all night." ["Hmm," said {hero}.]

page: 14
scene: place sunset wide | hero hold curious +rope | friend cheer happy | props box bell
text: They built a trap out of a box, a bell and a long piece of string. "No thief could possibly escape from that," said {friend}, and went inside to demonstrate. It was an excellent trap. [It took twenty minutes to get {friend.them} out again.] {aside}
item: While they waited for the knots to loosen, they {item.used}.

page: 8
scene: place night medium | friend sleep sleepy | hero sit surprised
text: That evening they kept watch. "{boast}," said {friend}, and fell fast asleep. Then, still snoring, the great detective got up and {friend.moved} away. "Must keep it safe," {friend.they} mumbled. "Safe for {hero}." [{hero} had heard of people sleepwalking, but had never seen anybody do it so professionally.] {aside}
pet: {pet} watched with wide, round eyes.
helper: "Shh," whispered {helper}. "Follow that snore!"

page: 8
scene: place night wide | hero stand surprised | friend sleep content | props thing blanket
text: {hero} followed, all the way to {friend}'s own {friend.home}. And there, tucked up carefully under a blanket, {thing.was} {thing}. {hero} nearly shouted, "It was YOU!" But {friend} had been so proud of being a detective. [So {hero} thought of a kinder way.]

page: 12
scene: place night close | hero point content | friend think sleepy
text: "Wake up," whispered {hero}. "I'm stuck, and I need an expert. Who leaves your kind of tracks, makes your kind of noise, and lives exactly where you live?" {friend} thought, and thought, and thought. [You could almost hear it, like a marble rolling round a bucket.]

page: 8
scene: place night medium | friend cheer surprised | hero hold laughing +thing
text: {hero} laid out the clues and let {friend} do the rest. "I've got it!" cried {friend}. "It was ME!" "Brilliant," said {hero}. "You solved the case, and you guarded my {thing.name} even in your sleep." [{friend} glowed with pride, because very few detectives catch a criminal as clever as that.] {aside}
item: As a reward, they {item.used}.

page: 15
scene: place night wide | friend stand worried | hero hug happy | all | props thing
text: "I shall have to arrest myself," said {friend}. "I'll come quietly." But {hero} was the judge, and decided that the sentence should be one early night, with a pillow. "That's very fair," said {friend}. ["I hope it teaches me a lesson."] {aside}
helper: {helper} agreed, and the court was closed.

page: 16
scene: place night close | friend wave sleepy | hero wave content +thing
text: "You know, you would make quite a good detective yourself," said {friend}, as they said goodnight. "You just need to notice things a bit more." "I'll practise," said {hero}, and gently turned {friend} round, so that {friend.they_were} facing the way home.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed | props thing
text: Back home, there was one last mystery. Somebody had left a trail of clothes across the floor. Somebody had crept into {hero}'s bed, and was making slow, soft, sleepy noises. Who could it possibly be? [Even the moon had no idea.] That case would have to wait until morning.
