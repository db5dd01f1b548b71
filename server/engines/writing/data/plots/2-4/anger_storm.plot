# A cross cloud grows over the hero, who blows it away.
lessons: anger
title: {hero} and the Cross Cloud
title: {hero} Blows It Away
title: Huff, Puff, Whoosh!
setting: {Place}, on a stormy sort of day
place: any = living_room, garden
extra: cloud = cloud
define: storm = <Rumble, grumble, BOOM|Crash, bash, BOOM>!

page: 6
scene: place day wide | hero sit happy | props blocks
text: {hero} was playing {place.in}. {premise} [Up, up, up went the blocks.] [Just one more on top.]

page: 6
scene: place day medium | hero stand worried | cloud stand worried | props blocks
text: CRASH! Down fell the blocks. And along came a small, cross cloud. [Grrr!] {aside}
helper: "Oh dear," said {helper}.
item: {hero} could not {item.use}.

page: 7
scene: place day close | hero hold worried +cup | cloud stand worried
text: Then it was the wrong cup. Then it was the wrong socks. The cloud got big. And BIGGER. [Uh-oh.]

page: 6
scene: place day wide | hero cheer worried | cloud cheer worried
text: Hot face! Tight hands! "NO, NO, NO!" {storm} [What a big storm!] {aside}
pet: {pet} hid.
helper: {helper} stayed near.

page: 9
scene: place day medium | hero sit sad | cloud stand sad
text: Then came the rain. Drip, drop, down {hero}'s cheeks. It is hard to be so small, with a cloud so big.

page: 6
scene: place day close | hero stand content | cloud stand surprised
text: "I feel CROSS," said {hero}. Then {hero} took a big breath in, and blew. Whoooosh. [The cloud got smaller.]

page: 8
scene: place day wide | hero cheer content | cloud stand content
text: Can you help? Big breath in. And blow. Whoooosh. Smaller still! [Soft hands. Cool face.] {aside}
helper: {helper} blew too.

page: 10
scene: place day close | hero hold curious | cloud stand happy
text: Now it was as small as a sheep. Whoosh. Now it was as small as a bun. Whoosh. [Pip! All gone.]

page: 6
scene: place sunset medium rainbow | hero hug happy | all
text: Out came the sun. "Can I have a hug?" said {hero}. Yes! [Always, always yes.] {aside}
helper: {helper} snuggled in.
pet: {pet} came back.
item: Then {hero} {item.used}.

page: 11
scene: place sunset wide | hero sit laughing | props blocks
text: Up, up, up went the blocks again. Wibble, wobble... CRASH! {hero} went, "Whoosh." And then {hero} had a giggle.

page: 12
scene: garden sunset wide | hero wave content | cloud wave happy
text: Clouds come, and clouds go. On sunny days and stormy days, {hero} is loved all the time. [Bye-bye, cloud.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Now the sky was calm and clear. One slow breath in. One slow breath out. [Whoosh.] Good night, {hero}.
