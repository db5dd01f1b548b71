# The hero interviews the dark and finds out what each night noise is.
lessons: dark
title: {hero} and the Dark
title: The Night the Dark Said Sorry
title: Hello, Dark
setting: {Place}, after the light goes out
place: any = bedroom
extra: dark = cloud, the Dark, it

page: 8
scene: bedroom night wide | hero sit worried | in bed
text: {hero} was not afraid of <spiders, or sprouts, or the big slide|worms, or thunder, or the deep end>. Bedtime was another matter. {premise} Every night, the light went click, and in came the dark. [It never even knocked.] [It simply poured in from the corners, and filled the whole bedroom up to the ceiling.]

page: 9
scene: bedroom night medium | hero wave worried | grownup stand sleepy | in bed
text: {hero} had ways of putting it off. First {hero.they} needed a drink, and then a different drink. Then {hero.they} urgently needed to know <whether fish have eyebrows|how cheese was invented|where Wednesday goes>. [But in the end, the click always came.] {aside}
helper: {helper} came back four times.

page: 8
scene: bedroom night close | hero think worried | props blanket
text: In the dark, everything was different. The chair grew a hump, and something on the door had long, dangly arms. From the corner came a noise: <tick, tick, gurgle|creak, creak, glug>. [{hero} pulled the covers up to {hero.their} nose.] [Everybody knows that nothing can get through a duvet, but it was a very small comfort.] {aside}
pet: {pet} slept through it all, which was no help.
helper: {helper} had checked, and found nothing.

page: 11
scene: bedroom night medium | hero hold curious +box
text: One night, {hero} tried to get rid of it. {Hero.they} scooped some dark into a shoebox, to put out with the bins. But whenever {hero.they} lifted the lid to check, the box was empty. [Whatever else it was, the dark was very good at escaping.]

page: 8
scene: bedroom night medium | hero hold surprised +torch
text: So {hero} borrowed a torch. The dark dived under the bed, and then it disappeared behind the wardrobe. Wherever the light went, the dark scrambled out of the way. "That's funny," thought {hero}. "That's just what I would do if I was scared." [And that gave {hero.them} an idea.]

page: 8
scene: bedroom night close | hero sit curious +torch | dark stand worried
text: {hero} took one slow breath, and switched the torch off. "Hello," {hero.they} said. "I won't shine it at you." There was a long pause. "Thank you," said a soft, shy, velvety voice. "It does make me jump." [It was the Dark, and it was much smaller than it looked.]

page: 10
scene: bedroom night medium | dark stand sad | hero think curious
text: "Why do you creep in like that?" asked {hero}. "I'm trying not to wake anybody," said the Dark. "And why do you hide in corners?" "I don't like to be in the way." {hero} had never thought that the Dark might simply have good manners.

page: 8
scene: bedroom night wide | hero point laughing | dark stand content
text: "What about the thing with the arms?" "That's only your dressing gown," said the Dark, "and the hump is the clothes that you were asked to put away." "And the noise?" "That's the radiator, whose name is <Keith|Maureen|Norman>." {aside}
helper: "And that rumbling?" "That's only {helper}, snoring."

page: 13
scene: bedroom night close | hero think content | dark stand happy
text: "I don't change anything, you know," said the Dark. "I just look after it until morning. Wait a moment, and you'll see." {hero} waited. Slowly, slowly, {hero.their} eyes grew used to it, and there was the whole room, just the same, in soft grey pyjamas.

page: 12
scene: place night wide | hero point surprised | dark stand happy
text: The Dark showed {hero} round {place}, the way it looked at night. All the corners had gone soft, and all the colours were having a rest. Somewhere nearby, {place.sound}. ["It's rather nice," admitted {hero}.] [It was like visiting somebody you know, and finding them in their slippers.] {aside}
item: Very quietly, they {item.used}.

page: 8
scene: garden night wide | hero cheer surprised | dark cheer happy
text: "Would you like to see the best thing I do?" asked the Dark. They peeped outside, and the whole sky was crowded with stars. "They're there all day," it said, "but they only show up on me." [{hero} had never realised that the Dark was carrying anything so beautiful.] {aside}
item: Under the stars, they {item.used}.
pet: {pet} woke up just in time to see.

page: 14
scene: garden night medium | dark stand content | hero stand curious
text: "I do fireworks, too," said the Dark, "and birthday candles, and the cinema. I look after seeds until they're ready, and chicks inside their eggs." "You must be very busy," said {hero}. "I even do the inside of your <wellies|pockets|lunch box>," said the Dark proudly.

page: 15
scene: bedroom night medium | hero hug content | dark stand worried
text: "Can I tell you something?" said the Dark. "I'm a bit frightened of the morning. It's so sudden." {hero} knew just what to say. "It's not as bad as it looks. You can stay under my bed until it's gone." ["Oh, could I?" said the Dark.]

page: 8
scene: bedroom night wide | hero sit happy | dark stand happy | props lantern
text: They made a deal. {hero} would keep one little light on, and would always say "Ready or not" before using the torch. The Dark would knock first, and stop making the dressing gown look like that. [They shook hands on it, which felt exactly like shaking hands with nothing at all.] {aside}
helper: {helper} thought that was very fair.
item: Some nights, they {item.used} as well.

page: 16
scene: bedroom night close | hero sit content | in bed
text: The next night, the light went click. {hero}'s heart gave one little bump, out of habit. Then came the softest sound in the world, like a feather tapping on a cushion. "Come in," said {hero}. "How was your day?" ["Dusty," said the Dark. "I found your other slipper."]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: The Dark settled over {hero} like one more blanket, and tucked itself in at the edges. "Goodnight, Dark." "Goodnight, {hero}. If you want me, just close your eyes, because I'm in there too." So {hero} did, and there it was, <warm and quiet|soft and still>, keeping watch until morning.
