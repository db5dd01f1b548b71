# Everybody improves the hero's design until it collapses, and the hero says no, kindly.
genre: building
themes: building
title: {hero} Builds a {topic}
title: The Best {topic} in the World
title: Just One More Thing
setting: {Place}, with a plan and a pile of bits
place: any = garden, park
thing: any =
topic: any = treehouse, den
extra: beaver = beaver, Mr Gnaw, he
extra: flamingo = flamingo, Madame Flounce, she
extra: little = local

page: 8
scene: place day wide | hero hold happy +map | props blocks box rope
text: {premise} It all began with a plan, which {hero} had drawn on the back of a cereal box. It showed a {topic}: not too big, not too small, and a tiny bit lopsided. [It was exactly right.] [{Hero.they} had been thinking about it for weeks, mostly when {hero.they_were} meant to be getting dressed.]

page: 8
scene: place day medium | beaver point happy | hero hold curious +blocks | props box
text: {Hero.they} had hardly begun when {beaver} stopped by. "Nice {topic}," he said. "But it needs a chimney." {hero} didn't think that it did, but {hero.they} said "All right", to be polite. BANG, BANG, BANG! {aside}
helper: {helper} fetched more bits.
pet: {pet} supervised.

page: 8
scene: place day wide | flamingo point happy | hero hold worried +paintbrush | props blocks box
text: Next came {flamingo}. "Darling! A {topic} without a chandelier? And where is the ballroom?" {hero} looked at the plan, and there was definitely no ballroom on it. "All right," {hero.they} said. BANG, BANG, TINKLE! {aside}
helper: {helper} held the other end.
item: In the tea break, they {item.used}.

page: 9
scene: place day medium | little point happy | hero stand worried | props blocks bell
text: Then a small {little.kind} wanted a diving board. "There isn't any water," said {hero}. "Then you'll need a swimming pool," said the {little.kind}. "It's just one more thing." "All right," said {hero}. BANG, BANG, SPLOSH! [The {topic} gave a small, worried creak.]

page: 11
scene: place day wide | hero hold worried +rope | beaver stand happy | flamingo stand happy | props blocks clock umbrella
text: Word got round. By two o'clock, the {topic} had a clock tower, a car wash, a gift shop and a special shelf for cheese. Somebody had added a second, smaller {topic}, for the first one to play with. [{hero} said "All right" so often that it wore thin.]

page: 8
scene: place day medium | hero stand sad | beaver cheer happy | flamingo cheer happy | props blocks box clock
text: At last it was finished. It was so tall that it had its own weather. "What is it?" asked a passing bee. "It's a {topic}," said {hero}. "Where?" said the bee. And {hero} honestly couldn't tell her. [It was in there somewhere.] {aside}
pet: {pet} wouldn't go near it.

page: 8
scene: place day wide | hero stand surprised | beaver stand surprised | flamingo stand surprised | props blocks box
text: The bee sat down on the top for a rest. It was just one more thing. Creeeak... went the chimney. Tinkle... went the chandelier. KER-RUMBLE-CRASH went absolutely everything. "Sorry," said the bee. [Nobody was hurt, but the dust took a long time to land.]

page: 10
scene: place sunset close | hero sit content +map | props blocks
text: {hero} waited to feel sad. It was odd, but {hero.they} felt much better. Something was poking out of the heap, and {hero.they} gave it a tug. It was the cereal box. There was the {topic}, small and lopsided, just as it had always been. [It looked like an old friend.]

page: 13
scene: place sunset medium | beaver point happy | flamingo point happy | hero think worried
text: "I see the problem," said {beaver}. "Not enough chimneys." "Not enough GOLD," said {flamingo}. They both turned to {hero}. The words "All right" came marching up {hero.their} throat, as usual. {Hero.they} swallowed them. [They tasted of sawdust.]

page: 8
scene: place sunset medium | hero hold happy +map | beaver stand surprised | flamingo stand surprised
text: "Next time, it needs..." everyone began. "No, thank you," said {hero}. {Hero.their} heart was thumping. "I'd like to build MY {topic}. But I'd love some help." There was a pause. "Why didn't you say so?" said {beaver}. [And nobody was cross at all.]

page: 14
scene: place sunset wide | hero point happy | beaver hold happy +blocks | flamingo hold happy +paintbrush | little hold happy +rope
text: So {hero} gave the orders. {beaver} did the sawing. {flamingo} did the high bits. "That side's lopsided," said the {little.kind}. "Shall I straighten it?" "No, thank you," said {hero}. "It's meant to be." [It got easier every time.]

page: 8
scene: place sunset wide | hero cheer laughing | beaver cheer happy | flamingo cheer happy | all | props thing blocks
text: Tap, tap, tap. And there it stood: not too big, not too small, and a tiny bit lopsided. "Now THAT," said the bee, "is a {topic}." She sat on it. It didn't even wobble. {aside}
helper: {helper} had the first go.
item: To celebrate, they {item.used}.

page: 12
scene: place sunset close | hero stand laughing | beaver hold happy +box | flamingo cheer laughing | props thing
text: There was a great heap of bits left over. "You could each build your own," said {hero}. So {beaver} made a thing that was all chimneys, and {flamingo} made a ballroom for one. "It needs a..." began {hero}, and stopped just in time. "It's lovely," {hero.they} said.

page: 15
scene: place night medium | hero sit content +lantern | props thing blocks
text: When the others had gone, {hero} stayed on for a while. The air smelled of {place.smell}, and new paint. {Hero.they} knew every knot and corner of that {topic}. This morning it had been inside {hero.their} head, and now anybody could see it.

page: 16
scene: kitchen night close | hero hold curious +box
text: At supper, {hero} noticed that another cereal box was nearly empty. It had a lovely big, blank back. {Hero.they} ate two extra bowls, to help it along. [The {topic} was perfect, of course. But {hero.they} had just had an idea for a bridge.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} lay in bed with tired arms and paint on one ear. Outside, the moon was shining on the {topic}. Did the day need anything else? Another story? A chimney? "No, thank you," murmured {hero}. [It was not too big, and not too small.] It was exactly right.
