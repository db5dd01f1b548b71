# The build falls down twice, until the hero starts with the big pieces.
genre: building
themes: building
title: {hero} Builds a {topic}
title: The Wibbly, Wobbly {topic}
title: Tap, Tap, Tap!
setting: {Place}, where there is work to do
place: any = garden, park
thing: any =
topic: any = tower, den
extra: beaver = beaver
extra: mouse = mouse
define: work = <Tap, tap, tap|Pat, pat, pat>!

page: 6
scene: place day wide | hero cheer happy | props blocks box
text: {premise} It was going to be the best {topic} ever. [Big bits. Small bits.] [Time to start!]

page: 6
scene: place day medium | hero hold happy +blocks | props box
text: Small bits first. Big bits on top. {work} Wibble... wobble... CRASH! [Down it came.] {aside}
helper: {helper} ducked.
pet: {pet} hid.

page: 6
scene: place day wide | beaver point happy | hero stand surprised | props blocks
text: "Go faster!" said Beaver. {work} {work} Wibble... wobble... CRASH! [Poor {topic}!] {aside}
helper: {helper} picked up the bits.
item: They stopped and {item.used}.

page: 7
scene: place day close | mouse point happy | hero stand laughing | props blocks
text: "Use jam!" said Mouse. Splat, splat, splat! Wibble... wobble... SPLODGE! What a sticky {topic}. [What a sticky mouse!]

page: 9
scene: place day medium | hero sit sad | beaver sit sad | mouse sit sad | props blocks
text: {hero} felt hot and cross. That was not a {topic}. That was a heap. [{hero} took a big breath. In... and out.]

page: 6
scene: place day close | hero think happy | props blocks box
text: {hero} looked and looked. "I know! BIG bits first. Small bits on top. Nice and slow." {aside}
pet: {pet} watched.
helper: {helper} held it still.

page: 10
scene: place day wide | hero hold happy +blocks | beaver hold happy +box | mouse cheer happy
text: Beaver found a big bit. Mouse found a small bit. {hero} put them just so. {work} [Up, up, up went the {topic}.]

page: 6
scene: place sunset wide | hero cheer laughing | beaver cheer laughing | all | props thing blocks
text: {work} Wibble? No. Wobble? No. {hero} had made a {topic}! [A real one!] [Hooray!] {aside}
item: Then they {item.used}.
helper: {helper} clapped.

page: 8
scene: place sunset medium | hero point happy | beaver stand happy | mouse cheer laughing | props thing blocks
text: Then Mouse had a tickle in his nose. Ah... ah... ATCHOO! Did the {topic} fall down? No! [But Beaver did.]

page: 11
scene: place sunset close | hero hold happy +paintbrush | props thing blocks
text: Last of all came the paint. Red here. Blue there. Some on the {topic}, and lots on {hero}. [Splish, splosh. Done!]

page: 12
scene: place night wide | hero wave sleepy | beaver wave sleepy | props thing blocks
text: The moon came up to have a look. "What a good {topic}," said the moon. "I will keep an eye on it."

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: One more thing to build. Big bed first. Then {hero}. Then a soft blanket on top. [Wibble... wobble... yawn.] Good night.
