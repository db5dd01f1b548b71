# The hero cannot wait for a celebration, and sees that it starts when the last guest is fetched.
genre: celebration
themes: party
title: {hero} and {topic}
title: Is It Time for {topic}?
title: Hooray for {topic}!
setting: {Place}, nearly ready to celebrate
place: any = living room, garden
topic: any = the party, the festival
extra: bear = bear
extra: rabbit = rabbit
extra: mouse = mouse
define: wait = <Not yet, not yet|Soon, soon, soon>!

page: 6
scene: place day wide | hero cheer happy | bear wave happy
text: "Is it time for {topic}?" said {hero}. {premise} "{wait}" said Bear. [There was lots to do.]

page: 6
scene: place day medium | hero hold happy +lantern | bear hold happy +balloon
text: Up went the lights. Twinkle, twinkle! "NOW is it time for {topic}?" "{wait}" {aside}
helper: {helper} helped.
pet: {pet} watched them shine.

page: 6
scene: kitchen day wide | hero hold laughing +bowl | rabbit hold happy +cookie
text: Rabbit made treats. Mix, mix, yum! "NOW is it time for {topic}?" "{wait}" {aside}
helper: {helper} had a taste.
item: So they {item.used}.

page: 7
scene: place day close | hero cheer happy +hat | bear stand laughing
text: On went the best clothes. Wriggle, wriggle, pop! "NOW is it time for {topic}?" "{wait}" [Oh, waiting is hard!]

page: 9
scene: place sunset medium | hero wave happy | rabbit hold happy +gift | bear wave happy
text: In came the friends. Hello! Hello! Hug, hug, hug! "NOW is it time for {topic}?" "{wait}"

page: 6
scene: place sunset wide | hero think curious | mouse stand sad
text: Then {hero} saw a small nose, peeping in. It was Mouse, all on her own. {aside} [No one had asked Mouse.]
pet: {pet} saw her, too.

page: 10
scene: place sunset close | mouse stand sad | hero sit content
text: "It looks so pretty," said Mouse. "But I do not know what to do." ["I do," said {hero}.]

page: 6
scene: place night wide | hero cheer laughing | mouse cheer laughing | bear cheer happy | all | props lantern cake
text: "Come in!" said {hero}. "Sit by me." Bear smiled. "NOW it is time for {topic}!" {aside} [Hooray!]
helper: {helper} cheered.
item: They all {item.used}.

page: 8
scene: place night medium | hero cheer laughing | mouse hold laughing +cookie | rabbit cheer laughing | props lantern
text: The lights went twinkle. The treats went crunch. They sang all the songs. "I LOVE {topic}," said Mouse. [So did {hero}.]

page: 11
scene: place night close | hero hold happy +gift | mouse cheer happy
text: Mouse had a present for {hero}. It was one small crumb, with a bow on top. "Just what I wanted," said {hero}.

page: 12
scene: place night wide | hero wave sleepy | bear stand sleepy | mouse sleep sleepy | all
text: The plates were empty. The lights were low. Rabbit gave a yawn. Mouse was asleep in a paper hat. [Shh!]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Is it time for bed? Yes, {hero}. Now it is time. Snuggle down, and dream of {topic}. [Twinkle, twinkle.] Good night.
