# The hero notices things that go and come back, and comforts a duckling who is waiting too.
lessons: separation
title: {hero} Waits for {topic}
title: Bye-Bye and Hello, {topic}
title: Off and Back Again
setting: {Place}, between bye-bye and hello
place: any = park, garden
topic: any = the grown-ups
extra: duckling = duck
extra: bee = bee
define: back = <Off it went... and back it came|Away, away... and back again>!

page: 6
scene: living_room day wide | hero wave sad
text: {Topic} had to go out. A hug, a kiss, bye-bye. {premise} ["Back soon!"] [And the door went click.]

page: 6
scene: living_room day close | hero sit sad
text: {hero} felt sad. {hero} had a little cry. That was all right. [Sniff, sniff.] {aside}
pet: {pet} was there, too.
helper: {helper} stayed near.

page: 6
scene: place day medium | hero hold curious +ball
text: {Place.in}, {hero} threw a ball up high. {back} [Plop!] {aside}
item: {hero} {item.used}, too.
helper: {helper} had taught {hero.them} that.

page: 7
scene: place day wide | hero point happy | bee wave happy | props flower
text: A bee flew off to find a flower. Buzz, buzz, buzz. {back} [Hello, bee!]

page: 9
scene: place day medium | hero point curious
text: The sun went to hide behind a cloud. Where did it go? Wait and see. {back} [Peekaboo!]

page: 6
scene: place day close | duckling stand sad | hero hug content
text: A little duck was sad. "My mummy went off." "She will come back," said {hero}. "Let's play while we wait."

page: 8
scene: place day wide | hero cheer laughing | duckling cheer laughing | props ball
text: They played peekaboo. They had a snack. They sang a song. [The wait went by so fast!] {aside}
item: They {item.used}.

page: 10
scene: place sunset medium | duckling think curious | hero sit content
text: "Does she love me when she is not here?" said the duck. "Yes," said {hero}. "All the time." [Even far away.]

page: 11
scene: place sunset wide | duckling cheer laughing | hero wave happy
text: "Quack, quack!" Who was that? Mummy Duck! "I told you," said {hero}. And then {hero} heard something, too. [Listen!]

page: 6
scene: living_room sunset wide | hero cheer laughing | all
text: And who came back for {hero}? {Topic}! What a great big hug! [Squeeeeze!] {aside}
helper: {helper} cheered.
pet: {pet} was glad.
item: Then they {item.used}.

page: 12
scene: living_room night close | hero hug content | all
text: "I missed you," said {hero}. "And I played, too." There was so much to tell. It took all of teatime.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Now off goes the day. It will come back, too. And love stays here, all night long. [Good night, {hero}.]
