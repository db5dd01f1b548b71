# Each animal joins in its own way, and the hero slows down for the slowest.
themes: sport, dance, music, art, contest, friendship
title: {hero} Loves {activity}
title: {activity} for Everyone
title: Can I Join In?
setting: {Place}, where everyone wants a go
place: any = park, meadow, beach
activity: any = dancing, football, singing
extra: rabbit = rabbit
extra: elephant = elephant
extra: snake = snake
extra: snail = snail
define: yes = <"Yes, you can!"|"Yes! Come on!">

page: 6
scene: place day wide | hero cheer happy +activity
text: {hero} was {activity.doing} {place.in}. {premise} [What fun it was!] [And look who came to watch.]

page: 6
scene: place day medium | rabbit cheer laughing | hero cheer happy +activity
text: "Can I join in?" said a rabbit. {yes} Boing, boing, boing! [That was the bouncy way.] {aside}
helper: {helper} joined in, too.
pet: {pet} watched.

page: 6
scene: place day wide | elephant cheer laughing | rabbit cheer happy | hero cheer laughing +activity
text: "Can I join in?" said an elephant. {yes} Stomp, stomp, stomp! [That was the loud way.] {aside}
item: They {item.used}, too.
helper: {helper} wobbled.

page: 7
scene: place day close | snake cheer laughing | hero stand laughing +activity
text: "Can I join in?" said a snake. {yes} Wiggle, wiggle, wiggle! That was the wiggly way. [Oops! A knot!]

page: 9
scene: place day wide | hero cheer laughing +activity | rabbit cheer laughing | elephant cheer laughing | snake cheer happy
text: Boing, stomp, wiggle! Boing, stomp, wiggle! Faster and faster they went. And look! {hero} {activity.tricked}!

page: 6
scene: place day close | snail stand sad | hero think curious
text: "Can I join in?" said a snail. But they were all too fast. [Poor snail!] {aside}
pet: {pet} saw him first.

page: 10
scene: place day medium | snail walk sad | hero stand worried
text: The snail went back in his shell. "Never mind," he said. It was a very small voice. But {hero} heard.

page: 6
scene: place sunset wide | hero point happy | snail cheer happy | rabbit stand content | elephant stand content | all
text: "STOP!" said {hero}. "Now we do it the snail way." Slow... slow... slow. [It was lovely.] {aside}
helper: {helper} went slow, too.
item: Slowly, they {item.used}.

page: 8
scene: place sunset close | snail cheer laughing | hero cheer happy +activity
text: The snail was the best at it! "Wheee," he said, very slowly. They all gave him a clap. [Clap... clap... clap.]

page: 11
scene: place sunset medium | rabbit sleep sleepy | elephant stand sleepy | hero stand content
text: The rabbit went so slow that she stopped. The elephant went so slow that he snored. [So did the snake.]

page: 12
scene: place night wide | hero wave sleepy | snail wave content | all
text: "Can we do it again one day?" said the snail. {yes} And he set off home. [He is still on his way.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: {hero} went to bed the snail way. A slow, slow stretch. A slow, slow yawn. [Curl up tight.] Good night.
