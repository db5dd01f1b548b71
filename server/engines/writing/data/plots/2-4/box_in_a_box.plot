# Each box holds a smaller box, and the last opens only to a whisper.
themes: birthday, party, secret, mystery, treasure, small
title: {hero} and the Surprise {thing.name}
title: The {thing.name} in the Box
title: What's in the Box?
setting: {Place}, where a big box is waiting
place: any = garden, living_room, beach
thing: any = teddy, drum, cake
extra: frog = frog
extra: sheep = sheep
extra: mouse = mouse
define: ask = <Tap, tap, tap! What's in the box|Knock, knock, knock! What's in the box>?

page: 6
scene: place day wide | hero stand surprised | props gift
text: {Place.in} was a big, big box. It was for {hero}! {premise} [Ooh!]

page: 6
scene: place day medium | hero point laughing | sheep stand happy | props box
text: {ask} A sheep! "Baa!" And a red box. [A box in a box!] {aside}
helper: {helper} helped with the lid.
pet: {pet} liked the paper.

page: 7
scene: place day close | hero stand laughing | frog cheer happy | props box
text: {ask} A frog! "Ribbit!" And a blue box. [A box in a box in a box!] {aside}
helper: {helper} jumped.

page: 9
scene: place day wide | hero cheer laughing | props box balloon
text: {ask} Ten socks! Pooh! And a green box. [Who put those in there?]

page: 6
scene: place day close | hero hold curious +box | mouse wave happy
text: {ask} A mouse! "Eek!" And a tiny gold box. {aside}
item: They {item.used} for luck.

page: 6
scene: place day medium | hero hold worried +box | sheep stand curious | mouse stand curious
text: It would not open. They pulled. They banged. They shouted, "OPEN UP!" [No luck.] {aside}
helper: {helper} had a go.
pet: {pet} had a look.

page: 10
scene: place day wide | sheep sit surprised | frog cheer surprised | hero stand laughing | props box
text: The frog hopped on it. Boing! The sheep sat on it. Oof! But the tiny box just shut up tighter.

page: 8
scene: place day close | hero hold curious +box
text: {hero} held it close, and listened. "{thing.sound}," went the box, very softly. "I think it is shy," said {hero}.

page: 6
scene: place sunset wide | hero cheer laughing | mouse cheer happy | sheep cheer happy | all | props thing
text: So {hero} whispered, "Hello." Click! Out came {thing.a}! They all {thing.used}. {aside}
helper: {helper} clapped.
item: And they {item.used}.

page: 11
scene: place sunset medium | hero think laughing | mouse stand curious | props thing
text: How did {thing} fit in there? The sheep did not know. The mouse did not know. [Do you know?]

page: 12
scene: place night wide | sheep sleep sleepy | frog sleep sleepy | mouse sleep sleepy | hero wave content | props box
text: Then the sheep got in one box. The frog got in one box. The mouse got in one box. [Night night!]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Tap, tap, tap. What's in the bed? The best thing of all. It's {hero}! [Tuck, tuck, tuck.] Good night.
