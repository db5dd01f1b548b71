# Teddy is too worried to go first, so the hero does.
lessons: doctor, dentist
title: {hero} Sees the {topic}
title: {hero}, Teddy and the {topic}
title: Me First, Teddy!
setting: {Place}, for a check-up
place: any = clinic
topic: any = doctor
extra: ted = teddy, Teddy, he
extra: medic = doctor
define: done = <One, two, three. All done|Quick as a wink. All done>!

page: 6
scene: town day wide | hero walk curious | ted walk worried
text: {hero} and {ted} were off to see the {topic}. {premise} [Off they went.]

page: 6
scene: place day medium | hero sit content | ted sit worried
text: They had to wait {place.in}. "My fluff feels funny," said {ted}. [So did {hero}'s tummy.] {aside}
helper: {helper} waited too.
item: They {item.used}.
pet: {pet} waited at home.

page: 7
scene: place day close | ted stand worried | hero point laughing | props book
text: {ted} hid under a book. "I am not here," he said. But his feet stuck out. [Oh, {ted}!]

page: 6
scene: place day wide | medic wave happy | hero wave content | ted stand worried
text: "Who is first?" said the {topic}. {hero} took a big breath. "Me. You watch, {ted}." {aside}
helper: {helper} came too.

page: 9
scene: place day medium | hero sit laughing | medic stand happy
text: There was a big chair, just for {hero}. There was a little light. Click! "That is to help me see."

page: 6
scene: place day close | hero sit happy | medic hold happy +torch
text: "Open wide, like a lion." "Aaah!" said {hero}. {done} [Can you say it, too?] {aside}
helper: "Aaah!" said {helper}.

page: 8
scene: place day medium | hero hug content | ted hug worried | medic stand content
text: One bit was cold. One bit was not much fun. {hero} gave {ted} a squeeze. {done}

page: 10
scene: place day wide | ted sit happy | medic hold laughing +torch | hero stand happy
text: Then {ted} had a go. "Aaah!" What could the {topic} see? Fluff, fluff and more fluff. ["Just right for a bear."]

page: 6
scene: place day medium | hero cheer laughing | ted cheer laughing | medic wave happy | all
text: A sticker for {hero}! A sticker for {ted}! "We did it!" [So brave!] {aside}
helper: {helper} clapped.
item: Then they {item.used}.
pet: {pet} would be proud.

page: 11
scene: town sunset wide | hero walk happy | ted walk happy | all
text: "I was not scared at all," said {ted}. "I was, a bit," said {hero}. "Me too," said {ted}. ["A big bit."]

page: 12
scene: bedroom sunset medium | hero hold happy +torch | ted sit happy
text: At home, {hero} was the {topic}. All the toys said, "Aaah." They all needed the same thing. A good sleep!

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Open wide, {hero}. "Aaah." What a big yawn! Snuggle down with {ted}. The day is all done. [Good night.]
