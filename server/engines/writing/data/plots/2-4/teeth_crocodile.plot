# A crocodile will not brush, so the hero shows him how.
lessons: teeth
title: {hero} and the Crocodile's Teeth
title: Brush, Brush, {hero}!
title: Open Wide, Crocodile!
setting: {Place}, just before bed
place: any = garden, park
extra: croc = crocodile, Mr Snap, he
define: brush = <Brush, brush, up and down! Brush, brush, round and round|Scrub the top and scrub below! Round and round and round we go>!

page: 6
scene: place sunset wide | hero stand sleepy
text: {hero} had been {place.in} all day. Now it was teeth time. {premise} ["No, thank you."]

page: 6
scene: bedroom sunset medium | croc wave happy | hero stand surprised +toothbrush
text: In came a crocodile. "I never brush," said {croc}. He smiled. Pooh! [What a pong!] {aside}
pet: {pet} hid.
helper: "Phew!" said {helper}.

page: 6
scene: bedroom sunset close | croc stand laughing | hero point surprised
text: What was in there? Old jam. Old peas. And one old sock! [Yuck, yuck, YUCK!] {aside}
item: "I just {item.used}," he said.
helper: {helper} counted the peas.

page: 7
scene: bedroom sunset wide | croc stand sad | hero think curious
text: "My teeth feel all furry," said {croc}. "And no one will give me a kiss. But I don't know how to brush."

page: 6
scene: bedroom sunset medium | hero hold happy +toothbrush | croc stand curious
text: "Watch me," said {hero}. {brush} [Just like that.]

page: 9
scene: bedroom sunset close | croc hold surprised +toothbrush | hero stand laughing
text: {croc} had a go. He brushed his nose. No! He brushed his tail. No! ["Your TEETH, {croc}!"]

page: 8
scene: bedroom sunset wide | croc hold laughing +toothbrush | hero hold laughing +toothbrush
text: Say "eee" for the front ones. Eee! Say "aah" for the back ones. Aah! [So many bubbles!] {aside}
helper: {helper} said it too.

page: 10
scene: bedroom night medium | croc hold happy +toothbrush | hero sit laughing
text: {hero} was all done. But a crocodile has a LOT of teeth. Brush, brush, brush, brush, brush. [Out came the sock.]

page: 6
scene: bedroom night wide | hero cheer laughing | croc cheer laughing | all
text: Then they both went SPIT! Ting! Two bright, shiny smiles. [No more pong.] {aside}
helper: {helper} checked every tooth.
pet: {pet} came back.
item: Next day, they {item.used}.

page: 11
scene: bedroom night close | hero hug laughing | croc hug content
text: {croc} smelled of mint. So {hero} gave him a kiss, right on the nose. Mwah! [He went all pink.]

page: 12
scene: place night wide | croc wave happy +toothbrush | hero wave content
text: "Same time in the morning?" said {croc}. "Yes," said {hero}. And off he went, shining all the way home.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: All the little teeth were clean and snug, in two neat rows. Good night, top. Good night, bottom. [Good night, {hero}.]
