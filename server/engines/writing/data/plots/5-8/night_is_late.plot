# The keeper of the night has stopped work because nobody stays up to see it.
themes: night, sleepy, time, nature, adventure, holiday, lonely
title: The Day That Would Not End {place.in}
title: {hero} and the Missing Night
title: Who Forgot the Night {place.in}?
setting: {Place}, on a day that goes on and on
place: any = town, forest, beach
extra: keeper = bat, Mr Dimmock, he
extra: little = local

page: 8
scene: place day wide | hero cheer happy
text: {hero} had spent a wonderful day {place.in}. {premise} In fact, it was such a good day that {hero} said, "I wish it didn't have to get dark. Nobody likes the night!" [Somewhere overhead, there was a small, hurt sniff.]

page: 8
scene: place day medium | hero cheer laughing | all | props clock
text: Seven o'clock came, and it stayed light. Eight o'clock came, and so did nine. "No bedtime!" cheered {hero}, and had a second supper, followed by an extra lunch. [It was the best thing that had ever happened.] [{hero} couldn't imagine why nobody had thought of it before.] {aside}
item: With all that spare time, {hero} {item.used} eleven times.
helper: {helper} gave the clock a good telling-off.

page: 9
scene: place day wide | hero walk laughing
text: {hero} played every game there was. {Hero.they} collected four hundred {place.finds}, and put them in order of niceness. {Hero.they} went round {place.spot1} until it got boring, and then round the other way until that got boring too. [It was still the middle of the afternoon.]

page: 8
scene: place day close | little stand sleepy | hero stand sleepy
text: By fourteen o'clock in the evening, things were going wrong. The {place.locals} were bumping into each other. "I'm not tired," wailed a little {little.kind}, and burst into tears because {little.their} shadow was the wrong shape. [Even {hero}'s eyes felt as if somebody had been keeping biscuits in them.] {aside}
pet: {pet} had nodded off in the middle of a yawn.
helper: {helper} said good morning to a bucket.

page: 11
scene: place day medium | hero think sleepy | little sit sleepy | props blanket
text: They tried making a night of their own, out of a blanket with holes in it. Somebody held up a cheese for the moon, and somebody else said "twit-twoo". But it was hot and itchy, and before long the moon had been eaten. {aside}

page: 13
scene: place day wide | hero stand surprised | little stand sleepy
text: Worst of all, the dreams had nowhere to go. They hung about in broad daylight, getting in everybody's way. There was a flying bathtub stuck on {place.high}, and somebody's head teacher kept going past on a giant <prawn|banana|hamster>. ["This has got to stop," said {hero}.]

page: 8
scene: place day wide | hero point curious | props rope
text: Then {hero} noticed a rope hanging down beside {place.spot2}, with a sign on it. NIGHT OFFICE, it said. CLOSED UNTIL FURTHER NOTICE. There was a basket on the end, so {hero} got in and went up, up, up. [Below {hero.them}, {place} grew smaller and smaller, until it looked like a postage stamp.] {aside}
helper: {helper} kept the rope steady.
item: There was no time now to {item.use}.

page: 10
scene: space day wide | hero stand surprised | props box lantern
text: At the top was the biggest cupboard that {hero} had ever seen. There were jars of stars, all sorted by twinkle. There were twelve different moons on twelve different hooks. And there was the dark itself, washed and ironed and folded over a chair.

page: 8
scene: space day medium | keeper sit sad | hero stand worried | props box
text: There sat {keeper}, the bat who puts out the night. "Nine thousand stars I hang up, every evening," he said. "And what does everybody do? They shut their eyes! And now I hear that nobody even likes it." [{hero}'s cheeks went hot.]

page: 14
scene: space day close | keeper point sad | hero think sad
text: "Last Tuesday I did a shooting star," he went on. "It took me a month to make. Do you know who saw it? One hedgehog, and he was looking for something else." He blew his nose on a corner of cloud. ["The day gets all the picnics."]

page: 8
scene: space sunset close | hero hug content | keeper stand surprised
text: {hero} could have pretended it was somebody else. "I said that, and I'm sorry," {hero.they} said. "But we don't shut our eyes because it's boring. We shut them because you make it so cosy. Sleeping is how we clap." {aside}
pet: Far below, {pet} was ready to clap for hours.

page: 12
scene: space sunset medium | keeper think happy | hero stand happy
text: {keeper} was silent for a moment. "So when people snore..." "That's cheering," said {hero}. "Goodness," said {keeper}. "There's a gentleman at number nine who must think I'm a genius." He stood up, and began looking for his star-polishing cloth.

page: 8
scene: place night wide | hero cheer happy | keeper cheer happy | all | props lantern
text: Together they shook out the dark and let it float down over {place}. {hero} hung up the last star, slightly crooked. "Oooh," said everybody, looking up. Then they all fell asleep, and {keeper} took a bow. [It was the biggest round of applause that he had ever had.] {aside}
helper: {helper} stayed awake just long enough to wave.

page: 15
scene: place night medium | hero stand content | little sleep sleepy
text: {hero} had never really looked at the night before. It turned {place.ground} to silver, and made the air smell of {place.smell}. Everything that had been loud was soft, and everything that had been busy was still. [It was very good work.]

page: 16
scene: place night close | keeper wave content | hero wave sleepy
text: {keeper} flew {hero} home by the scenic route. "Shall I straighten your star?" he asked. "No," yawned {hero}. "Then I'll know which one it is." So he left it just as it was, and if you look carefully, you can see it still.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: From the pillow, {hero} could see one crooked star. "Lovely night, {keeper}," {hero.they} whispered. "One of your best." Then {hero} pulled up the covers, closed both eyes, and gave him a long, long, peaceful round of applause, all the way until morning.
