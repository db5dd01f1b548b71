# The hero takes over a vehicle that has never left its route, and lets it choose the last stop.
genre: ride
themes: journey
title: {hero} and the {thing.label}
title: The {thing.name} That Went the Long Way
title: Next Stop, Anywhere!
setting: {Place}, on a ride that is not in the timetable
place: any = mountain, meadow, forest
thing: vehicle = train, hot air balloon, boat
extra: driver = old woman, Captain Dot, she
extra: goose = penguin, Lady Fusspot, she
extra: little = local

page: 8
scene: place day wide | driver wave happy | hero stand happy | props thing
text: {premise} {hero} had a ticket for the very front of the {thing.label}. "You're the first to ask how it works," said {driver}, "so you can steer. Green for go, red for stop. And never mind the yellow button. Nobody ever presses that." [Then she put her hat over her face and fell asleep.]

page: 8
scene: place day medium | hero cheer laughing | driver sleep sleepy | in thing
text: {hero} pressed green. {thing.sound}! The whole {thing.name} shivered, and then they were off, with {place.sight} sliding by. It was like being the front of a sneeze. ["Faster," mumbled the captain, in her dreams.] {aside}
helper: {helper} bagged the best view.
pet: {pet} rode right at the front.

page: 8
scene: place day wide | goose point worried | hero stand happy | in thing
text: At the first stop, on got {goose}, with fourteen suitcases. "I am in a hurry," she said. "Where to?" asked {hero}. "I haven't had time to decide!" [{hero} pressed green again.] {thing.sound}! {aside}
helper: {helper} squeezed in between the cases.
item: On the way, they {item.used}.

page: 9
scene: place day medium | little wave happy | hero wave happy | goose sit worried | in thing
text: At the second stop, a small {little.kind} got on. "One return, please." "Where to?" "Back here, of course," said the {little.kind}. "I just like the middle bit." {hero} thought that this was the most sensible thing {hero.they} had heard all day. {thing.sound}!

page: 11
scene: place day wide | hero cheer laughing | goose stand surprised | little cheer laughing | in thing
text: {hero} was getting good at it. {Hero.they} swung {thing} round {place.spot1}, and missed {place.spot2} by a whisker. All fourteen suitcases slid to the left. Then all fourteen slid to the right, with {goose} on top. ["Again!" squeaked the {little.kind}.]

page: 8
scene: place day close | hero think curious | goose sit worried | in thing
text: Then they came to a turning, with no signpost at all. And {thing} slowed down, and leaned towards it, and gave a long, low sigh. "It always does that," said {goose}. "Just press green." [She tapped her watch.] {aside}
pet: {pet} gazed that way, too.

page: 10
scene: place day medium | driver sit sleepy | hero stand curious | in thing
text: {hero} lifted the captain's hat. "What's down there?" "No idea," she yawned. "It's not in the timetable. We've gone past twice a day for thirty years." {hero} did the sum. It came to an awful lot of wondering. [The hat went back down.]

page: 13
scene: place day close | hero think worried | in thing
text: {hero} pressed green. They crept forward an inch. {Hero.they} pressed it again. Another inch. "{thing.sound}," said {thing}, in the smallest voice you ever heard. It was just how {hero} walked past toy shops. [{Hero.they} took {hero.their} finger off the button.]

page: 8
scene: place day medium | hero point happy | goose stand surprised | in thing
text: {hero} rubbed the dust off the yellow button. Underneath, it said YOUR TURN. "You take everybody where they want to go," {hero.they} told {thing}. "Where do YOU want to go?" And {hero.they} pressed it. ["My hurry!" shrieked {goose}.]

page: 8
scene: place sunset wide | hero cheer laughing | goose cheer surprised | all | in thing
text: {thing.sound}! {thing.sound}! Off shot {thing}, down the turning, twice round {place.high} and through a loop that should not have been possible. Suitcases burst open, and pyjamas flew like flags. [Nobody had known it could go like that.] {aside}
helper: {helper} whooped all the way.

page: 14
scene: place sunset medium | driver stand surprised | hero stand laughing | in thing
text: {driver} woke up with a sock on her nose. "Who's steering?" she cried. "Nobody," said {hero}. "It knows the way." The captain opened her mouth to be cross. Then she heard the noise that {thing} was making. "Well, I never," she said. "It's singing."

page: 8
scene: place sunset wide | goose stand content | hero stand content | driver stand happy | all | props thing
text: They stopped at the loveliest spot that anyone had ever seen. Everything was gold. "Oh," said {goose}. "THIS is where I was in a hurry to get to." And {thing} just rested there, and looked and looked. {aside}
item: Before they left, they {item.used}.
helper: {helper} didn't want to leave.

page: 12
scene: place sunset close | driver hold happy +letter | hero hold happy +paintbrush | props thing
text: {driver} got out the timetable and a pencil. Between the last stop and home, she wrote, "Wherever {thing} fancies." Then she put her hat on {hero}'s head. "Thirty years," she said, "and I never thought to ask." [The hat came right down over {hero.their} ears.]

page: 15
scene: place night wide | hero sit content | little sleep sleepy | goose sleep sleepy | in thing
text: They went home slowly, with the lamps lit. {goose} dozed on her last suitcase. The {little.kind} got off just where {little.they} had got on. "That," {little.they} said, "was the best middle bit ever." [{hero} pressed red so gently that nobody even woke.]

page: 16
scene: place night medium | hero wave sleepy | driver wave content | props thing
text: The very last stop was not in the timetable either. It was right outside {hero}'s front door. "I didn't press anything," said {hero}. "No," said the captain. "I think that's a thank-you." [{hero} gave {thing} a pat, and it was still warm.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: In bed that night, {hero} could still feel {thing} rocking. A bed has no green button, and no red one. It just goes wherever it likes. "Your turn," {hero} whispered. [Somewhere far off, something went, "{thing.sound}."] And away they drifted, the long way round.
