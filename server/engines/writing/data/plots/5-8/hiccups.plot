# Hiccups with strange effects turn out to be a question that the friend is too shy to ask.
themes: shy, magic, silly, friendship, noise
title: The {friend.label} with the Hiccups
title: {hero}, the {friend.label} and the Enormous Hic
title: Hic! Went {friend}
setting: {Place}, where things keep jumping for no reason
place: any = forest, garden, beach
friend: any = dragon, hippo, unicorn
about: who has the most peculiar hiccups
thing: small, food = drum, cake, umbrella
extra: doctor = owl, Doctor Fuss, she

page: 8
scene: place day wide | hero hold curious +thing | friend stand worried
text: {hero} was {place.in} with {thing.a} when along came {friend.intro}. {premise} "Excuse me," said {friend}. "I was wondering if... if... HIC!" [It was the <loudest|biggest> hiccup that {hero} had ever heard.] [Several {place.locals} packed their bags immediately, and went to stay with relations.]

page: 8
scene: place day medium | hero stand surprised | friend stand surprised | props thing
text: This was no ordinary hiccup. When it was over, {thing} had turned <purple with yellow spots|bright green and stripy>, and {hero}'s socks had swapped feet. "Sorry," said {friend}. "That keeps happening." ["I didn't even feel them go," said {hero}.] {aside}
helper: {helper} {helper.was} suddenly facing the other way.
pet: {pet} had grown a small, neat moustache.

page: 9
scene: place day wide | friend stand worried | hero point laughing
text: "What were you wondering?" asked {hero}. "Only whether you might... HIC!" All the {place.locals} began talking backwards. "HIC!" All the {place.finds} floated up and hung about like washing. ["We had better do something," said {hero}, "before you hic anything important."]

page: 8
scene: place day close | friend think worried | hero point curious
text: First, they tried counting backwards from twenty. {friend} got all the way down to three, looked at {hero}, and HIC! The number two disappeared completely. [For a while, everybody had to count straight from three to one. Two turned up later behind {place.spot1}, looking rather shaken.] {aside}
item: Next they {item.used}, which was lovely, but no cure at all.
helper: "Try it upside down," said {helper}. That only turned them into cup-hics.

page: 11
scene: place day medium | hero cheer laughing | friend stand content
text: "You need a fright," said {hero}. "I'll hide behind {place.spot2} and shout boo." "Will you tell me when?" asked {friend}. "Now," said {hero}. "BOO!" "That was very nicely done," said {friend}. "HIC!" [And for a whole minute, everything smelled of <custard|toast|bananas>.]

page: 10
scene: place day medium | doctor think curious | friend stand worried | hero stand curious
text: They sent for {doctor}, who knew everything. She peered at {friend} from the front, and then from the back. "There's something stuck in there," she said. "It's small and curly, with a dot underneath." "HIC!" went {friend}, and the doctor, who was an owl, laid a <turnip|tennis ball|teapot>. [She left in a hurry.]

page: 13
scene: place day wide | friend cheer happy | hero stand curious
text: "Think about something else," said {hero}. "What are you best at?" So {friend} {friend.skilled}, and there wasn't a single hic. "That was brilliant!" said {hero}. "Was it? Then perhaps you would... HIC!" [It began to rain, very gently, upwards.] {aside}
helper: {helper} had only just started to cheer.

page: 8
scene: place day wide wind | friend stand surprised | hero stand surprised | props thing
text: Then came the biggest one yet. "HIC-HIC-HICCUP!" Everything {place.in} jumped up, turned round twice and came down slightly to the left. {aside} "It's no good," said {friend}. "I'd better go away and hiccup by myself." [{hero} tried to answer, but {hero.their} voice had landed somewhere else.]
pet: {pet} landed last, looking astonished.
item: Calmly and carefully, they {item.used}. HIC!

page: 14
scene: place day wide | friend walk sad | hero stand worried
text: Off {friend.they} {friend.moved}, slowly and sadly, along {place.path}. {hero} listened to the hiccups getting smaller and smaller in the distance. It was certainly more peaceful now that everything was staying where it was put. [But peaceful is not always the same as better.]

page: 8
scene: place day close | hero think curious
text: {hero} had a think. {friend} never hiccupped when saying sorry, or when saying hello. The hiccups only came when {friend} tried to ask something. "That's not a hiccup at all," said {hero}. "That's a question, and it's stuck!" {aside}
helper: "Go on," said {helper}. "We'll keep everything quiet."

page: 12
scene: place sunset wide | hero walk curious
text: It wasn't hard to follow the trail. {hero} turned left at a tartan puddle and right at a singing sandwich. And there was {friend}, trying to hide behind {place.spot3}, which was now made of jelly. [You could see straight through it.] {aside}
pet: {pet} spotted {friend} first.

page: 8
scene: place sunset medium | hero sit content | friend stand worried
text: {hero} settled down beside {friend} and did the hardest cure of all, which was waiting. "Take as long as you like," {hero.they} said. "I'm not going anywhere." It was quiet for a long, long time. Then out came a tiny voice. "Please may I play with you?"

page: 8
scene: place sunset wide | hero cheer laughing | friend cheer laughing | all | props thing
text: "Yes," said {hero}. "Is that all?" said {friend}. "Just yes?" They both listened, but the hiccups had gone. Pop, pop, pop! Everything turned back to normal, and together they {thing.used}. {aside} [Only the socks stayed swapped.] [{hero} decided that they were more comfortable that way, anyhow.]
item: After that they {item.used}, because {friend} asked.
helper: {helper} joined in as well.

page: 15
scene: place sunset close | friend cheer happy | hero stand laughing
text: Now that one question was out, all the others came tumbling after it. "What's your favourite colour? Where does your lap go when you lie down? Do fish get thirsty?" {hero} answered as many as possible, and promised to look up the one about the fish.

page: 16
scene: place night medium | friend wave content | hero wave content
text: At home time, {friend} began to wobble again. "I was wondering if... if..." {hero} waited, and held on tight to both socks. "If you might come back tomorrow," said {friend}, all in one go. ["Yes," said {hero}. It was getting to be a very useful word.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: At bedtime, everything in {hero}'s room was the right colour and the right way up. {hero} snuggled down and felt something rising, slowly, from deep inside. Was it a hiccup? Was it a question? No, it was only a yawn, and it came out very easily indeed.
