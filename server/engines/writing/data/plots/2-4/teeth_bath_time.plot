# The hero's teeth have worked all day and want their bath.
lessons: teeth
title: {hero}'s Teeth Have a Bath
title: {hero} and the Tickly Brush
title: Me Next! Me Next!
setting: {Place}, and then the sink
place: any = kitchen
extra: ted = teddy, Teddy, he
define: scrub = <Scrubby, scrubby, scrub|Tickle, tickle, swish>!

page: 6
scene: place day wide | hero hold happy +apple
text: All day, {hero}'s teeth went munch and crunch {place.in}. {premise} [What busy teeth!]

page: 6
scene: bedroom sunset medium | hero stand sleepy | ted stand curious
text: Time to brush! But {hero}'s mouth stayed shut. "Mm-mm." {aside} [Shut as tight as a box.]
helper: "Please?" said {helper}.
pet: {pet} waited.
item: {hero} {item.used} instead.

page: 6
scene: bedroom sunset close | hero think surprised | ted stand surprised
text: Then came some tiny voices. "We are all sticky! We want a bath!" {aside} [It was the teeth!]
helper: {helper} heard them, too.

page: 7
scene: bedroom sunset wide | hero stand laughing | ted think curious
text: "I have jam on my head," said one. "I have toast in my ear," said one. [Poor little teeth!]

page: 6
scene: bedroom sunset medium | hero hold happy +toothbrush
text: "I will help you," said {hero}, and opened wide. Top teeth first. {scrub} "Hee, hee! That tickles!"

page: 8
scene: bedroom sunset close | hero hold laughing +toothbrush | ted cheer happy
text: "Me next! Me next!" said the bottom teeth. {scrub} "Ooh, lovely! Left a bit!" [Round and round.] {aside}
helper: {helper} sang a song.

page: 9
scene: bedroom sunset wide | hero hold curious +toothbrush
text: "Don't forget me!" said a shy one, right at the back. In went the brush. {scrub} ["Ahh. Thank you."]

page: 10
scene: bedroom night medium | hero stand laughing +toothbrush | grownup stand happy
text: Then a grown-up had a turn, to get the tricky bits. So many bubbles! {hero} had a bubble beard.

page: 6
scene: bedroom night wide | hero cheer laughing | ted cheer happy | all
text: Spit! All done. "We are so shiny!" sang the teeth. Ting! {aside} [What a smile!]
helper: {helper} blinked.
pet: {pet} was dazzled.
item: Next day, {hero} {item.used}.

page: 11
scene: bedroom night close | hero hold laughing +toothbrush | ted stand laughing
text: "Me next!" said {ted}. {hero} had a look. "Oh, {ted}. You have no teeth!" So he had his nose brushed.

page: 12
scene: bedroom night wide | hero sit content | in bed
text: "Can we have a bath in the morning, too?" said the teeth. "Yes," said {hero}. "Now hush." ["Sorry."]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: One big yawn, and the teeth were all tucked in. Clean and cosy, side by side. [Good night, {hero}.]
