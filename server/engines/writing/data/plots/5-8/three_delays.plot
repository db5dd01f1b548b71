# The hero keeps stopping to help strangers, and the delays turn out to be the way through.
themes: journey, kindness, adventure, rescue, job, time, weather
title: {hero} and the {friend.label} Are Late
title: No Time to Stop, Said the {friend.label}
title: Just One Minute, {friend}!
setting: {Place}, with a long way to go before sunset
place: any = forest, jungle, snow
friend: any = rabbit, bus, fox
about: who is in a tremendous hurry
goal: any = see the shooting stars, open the grand show
extra: snail = snail, Gerald, he
extra: knitter = sheep, Mrs Purl, she
extra: singer = frog, Big Dennis, he
define: hurry = <No time, no time, no time to stop|Quick, quick, quick, or we'll be late>

page: 8
scene: place day wide | hero walk happy | friend walk happy
text: {hero} was off on a journey with {friend.intro}. {premise} Today was {friend}'s big chance to {goal}, but first they had to cross {place} before dark. ["We'll be fine," said {friend}, "so long as we don't stop."]

page: 9
scene: place day medium | friend point happy | hero hold curious +map
text: {friend} had made a timetable. It allowed two minutes for lunch, one minute for admiring the view, and four seconds for sneezing. "What if I don't need to sneeze?" asked {hero}. "Then we'll be early!" {aside}
helper: {helper} saved up a sneeze, just in case.
item: It also allowed nine seconds to {item.use}, so they did that very fast.

page: 8
scene: place day close | knitter stand worried | hero hold content +scarf | friend stand worried
text: Beside {place.spot1}, they met a sheep who had accidentally knitted herself into her own scarf. "{hurry}!" cried {friend}. "Just one minute," said {hero}. It took twenty. [{friend} spent the entire time going round and round in small, impatient circles. "Keep the wool," said {knitter}.] {aside}
helper: {helper} found the loose end.
pet: {pet} got wound up in it twice.

page: 8
scene: place day medium | singer sit sad | hero think curious | friend stand worried
text: Further on sat {singer}, a frog who had lost his voice. "{hurry}!" cried {friend}. "Just one minute," said {hero}, and helped him look. It was under his hat. "THANK YOU," said {singer}. [Several {place.finds} fell over.] [It was easy to see why he had wanted somewhere quiet to keep it.] {aside}
item: To test the voice, he sang while they {item.used}.

page: 11
scene: place day wide | friend walk worried | hero walk happy
text: "We've missed lunch," said {friend}, "and we'll have to admire the view without looking at it." {Friend.they} {friend.moved} faster and faster along {place.path}, and {hero} did {hero.their} best to keep up. All around them {place.sound}, but that wasn't on the timetable.

page: 8
scene: place day close | snail stand sad | hero hold content | friend stand surprised
text: Then they met {snail}, a snail on his way home. "I only popped out for milk," he said. "That was in March." "Oh, please, no," groaned {friend}. But {hero} had already picked him up. [At that speed, he would not have been home until Christmas.] {aside}
helper: {helper} carried the milk, which was now cheese.

page: 10
scene: place sunset medium | snail stand happy | hero walk content | friend walk sleepy
text: {snail} did not like going fast. "Steady on!" he cried. "I can feel the wind in my feelers!" So they crept along, while he told them all about every bump and dip on the way. He knew each one personally. [Some of them had taken him a week.]

page: 13
scene: place sunset close | friend stand sad | hero stand worried
text: {friend} had gone very quiet. "It matters to me, you know," {friend.they} said at last. "I know it does," said {hero}. "And if you were the one stuck in a scarf, I would stop for you." {friend} couldn't think of a single thing to say to that.

page: 8
scene: place night wide | friend stand sad | hero think worried | snail stand curious
text: And then down came the fog, as thick as porridge. They couldn't see the way, and they could barely see each other. "That's that," said {friend}. "If only we hadn't stopped." [{hero} felt dreadful, but went on thinking.] {aside}
pet: {pet} was just a smudge with eyes.
helper: "We're over here," called {helper}, from somewhere else entirely.

page: 14
scene: place night medium | friend walk worried | hero walk worried
text: They tried going straight on, and arrived at {place.spot2}. They tried going left, and arrived at {place.the_spot2} again. When they tried going right, {friend} said, "Oh look, a different one," but it wasn't. [It was beginning to look quite sorry for them.]

page: 8
scene: place night close | hero hold happy +rope | snail point happy | friend stand surprised
text: "It's lucky we did stop," said {hero}. {Hero.they} tied everyone together with the sheep's wool. {snail}, who knew every bump, whispered the way. And from far ahead came an enormous, froggy voice. "OVER HERE! I ASKED THEM ALL TO WAIT!"

page: 12
scene: place night wide | hero walk happy +rope | friend walk happy | snail point happy
text: "Left at the lump," said {snail}. "Right at the other lump. Now mind the dip where I spent my birthday." On they went, in one long woolly line, until the fog grew thin and silvery. [Then, all at once, they were out.] {aside}
helper: {helper} brought up the rear.

page: 8
scene: place night wide | friend cheer laughing | hero cheer laughing | singer cheer happy | knitter wave happy | snail stand happy
text: They arrived with exactly one minute to spare. And so, with three new friends watching, {friend} {goal.did}. It was even better than {friend.they} had imagined. [Somehow it was nicer with a crowd, even a rather peculiar one. "HOORAY," said {singer}, as quietly as he could.] {aside}
item: Afterwards they {item.used}, and nobody hurried.

page: 15
scene: place night medium | snail wave happy | hero wave happy | friend stand content
text: By a stroke of luck, {snail}'s house was right next door. "You were quick," said his wife. "Did you remember the bread?" {snail} looked at the long, long way that they had come. "We'll bring some tomorrow," said {hero} and {friend} together.

page: 16
scene: place night wide | friend stand content | hero stand sleepy
text: On the way home, they passed a very small beetle who was stuck on his back. {hero} was too sleepy to notice, but {friend} stopped. "What about the timetable?" yawned {hero}. "Just one minute," said {friend}, and gently tipped him the right way up.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: At last {hero} was home, with a little piece of wool still tied round one finger. There was nowhere else to get to, and nothing to be late for. The whole long, soft night lay ahead. And how long did it take {hero} to fall asleep? Just one minute.
