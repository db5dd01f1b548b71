# A plan to smuggle something back fails, and the hero tries the front door.
themes: secret, treasure, mystery, adventure, night, brave
title: The {friend.label} and the Backwards Burglary
title: {hero} and the Case of the Returned {thing.name}
title: How to Unsteal a {thing.name}
setting: {Place}, and a small museum with excellent locks
place: any = town, castle
friend: any = fox, octopus, robot
about: who has been keeping a secret for three years
thing: small = telescope, violin, crown
extra: curator = old woman, Miss Halloran, she

page: 12
scene: place day wide | hero stand curious | friend stand worried
text: The message said to come {place.to} at four o'clock and to act naturally, which is impossible once somebody has suggested it. {hero} arrived early, feeling as though {hero.their} arms belonged to someone else. Waiting beside {place.spot1} was {friend.intro}. {premise} "I'm told that you are clever and don't gossip," said {friend}. "I need to get into the museum after dark." {hero} said that {hero.they} didn't steal things. "Good," said {friend}. "I want to put something back."

page: 12
scene: place day close | friend stand sad | hero stand surprised | props thing
text: Under an old blanket lay {thing.a}, which {hero} recognised at once from the museum's postcards. "I only meant to have a closer look," said {friend}. "Then somebody came, and I panicked. The next day it seemed too late to explain, and the day after that it was later still." That had been three years ago. {hero} knew something about how a small silence can set hard, like cement, and so {hero.they} agreed to help.
helper: {helper} overheard everything, and had to be let in on the plan.
pet: {pet} had heard it all too, but could be trusted not to talk.

page: 13
scene: place day medium | hero think curious | friend stand sad | props thing
text: "Why not just leave {thing} on the doorstep?" asked {hero}. "It might rain." "Post {thing.them}, then." "Have you seen what they do to parcels?" {friend} had an answer for everything, and {hero} began to realise that {friend.they} had been lying awake with these same questions for a thousand nights. In all that time, {friend} had dusted {thing} every morning, and had never once enjoyed having {thing.them}. It sounded less like owning something than like being owned.

page: 12
scene: castle day wide | hero think curious | curator wave happy | props thing
text: The next day, {hero} bought a ticket and went to study the museum. It had four rooms, one visitor and an elderly curator called {curator}, who seemed delighted to have somebody to follow about. {hero} counted the windows and memorised the locks. Then {hero.they} reached the last room, and stopped dead. The glass case should have been empty. Instead, on a velvet cushion, neatly labelled and softly lit, {thing.was} {thing}.

page: 12
scene: place sunset medium | hero point surprised | friend stand surprised | props map
text: "That's impossible," said {friend}. "There aren't two." They argued about it until the light began to go, and got nowhere. Either {friend} had spent three years feeling guilty about a worthless copy, or the museum had been showing one to the public. "It makes no difference," {friend} decided at last. "We'll do a swap." {hero} drew up a plan with eleven stages, and was privately rather proud of stage nine, which involved a mirror.
item: For stage four they needed a distraction, so they {item.used} until they could do it without thinking.
helper: {helper} volunteered to keep watch, and practised hooting like an owl.

page: 14
scene: place day wide | friend walk worried | hero hold laughing +clock
text: Rehearsals did not go well. {friend} had many fine qualities, but stealth was not among them, and whenever {friend.they} got nervous, {friend.they} said "{friend.sound}" without noticing. They tried a disguise, which made {friend.them} look exactly like a {friend.kind} in a disguise. They tried a system of secret signals, but the one for "all clear" was very like the one for "abandon everything". By Friday, {hero} had cut the plan down to six stages and a lot of hoping.

page: 17
scene: bedroom night close | hero think worried | in bed
text: The night before, {hero} lay awake, testing the plan for cracks. It was a good deed, surely, so why did it feel like the other kind? {Hero.they} kept thinking of {curator}, who had been so pleased to have a visitor, and who had carefully explained all about the window catches because she thought that {hero} was interested in history. She had even offered {hero.them} a peppermint. It was still in {hero.their} pocket, and it weighed a surprising amount.

page: 12
scene: castle night wide | hero walk worried +torch | friend walk worried | props thing
text: On Saturday night, they crept up to the museum, with {friend} {friend.moving} as quietly as {friend.they} knew how. Stage one was the side gate, and it turned out to be open. Stage two was the back window, which was open too, with a cushion thoughtfully placed on the sill. {hero} had expected to feel lucky. Instead {hero.they} had the prickly sensation you get when a maths question comes out too easily, and you know you have misread it.
pet: {pet}, who was in charge of looking innocent, was doing it beautifully.

page: 15
scene: castle night medium | hero hold curious +torch | friend stand worried
text: {hero} shone the torch through the gap. Somebody had moved the umbrella stand out of the way, and had laid a strip of carpet over the noisiest floorboards. There was even a night light. The carpet had faded where the sun fell on it, so it must have been lying there for years. "Careless of them," whispered {friend}. {hero} said nothing. {Hero.they} had never seen carelessness that somebody had taken so much trouble over.

page: 12
scene: castle night close | hero think surprised +torch | props thing lantern
text: From the window, {hero} could see straight into the last room, and the torchlight showed what the daylight had hidden. The exhibit in the case was made of cardboard. It had been painted with enormous patience, by somebody whose hands were not quite steady. Beyond it, a line of light showed under the office door. {hero} thought about the gate, the window and the cushion, and all the pieces slid together with an almost audible click.

page: 12
scene: castle night medium | hero point content | friend stand worried | props thing
text: "We're not going in this way," said {hero}. "We're going round to the front, and we're going to ring the bell." {friend} stared in horror. "But the plan! We could be finished in two minutes, and nobody would ever know." "You would," said {hero}. "You'd have got rid of {thing}, but you'd still have the secret, and that's the heavy part. I'll come with you. I'll even do the first sentence, if you like."
helper: {helper} stopped hooting and came to join them.

page: 18
scene: castle night close | friend stand sad | hero stand content
text: It was only forty metres to the front door, but it took them a quarter of an hour. {friend} stopped twice to suggest moving abroad. "What if she hates me?" {friend.they} asked. {hero} considered saying that of course she wouldn't, but it seemed the wrong night for promising things that {hero.they} didn't know. "Then you'll have found out," {hero.they} said, "and you can stop imagining it. I doubt she could be worse than the one you've made up."

page: 12
scene: castle night wide | curator stand content | hero stand worried | friend stand sad | props thing
text: The bell echoed through all four rooms. {curator} opened the door in her dressing gown, and {hero} said, "My friend has something to tell you," which was the first sentence. {friend} did the rest. It came out in the wrong order, with a good deal of sniffing, but nothing was left out and nothing was made prettier than it was. When it was over, the curator nodded slowly. "You took your time," she said. "That window has given me three winters of colds."

page: 12
scene: castle night medium | curator hold happy +cup | friend stand surprised | hero stand content
text: "You knew?" said {friend}. "My dear, you came every day for a year and gazed at that case, and then you never came again. I didn't need a detective." She had made the copy herself, so that nobody would call the police. "Anybody who loved a thing that much was going to bring it back, and I wanted there to be a way in. I could manage without the exhibit, you know. It was my best visitor that I missed."

page: 16
scene: castle night close | curator think content | hero think curious
text: "Why didn't you just ask?" said {hero}, while the kettle boiled. {curator} looked embarrassed for the first time. "I meant to. But the first day it seemed too soon, and after that it seemed too late." {hero} looked from one of them to the other. They had spent three years on opposite sides of an open window, each waiting for the right moment. It was alarming to discover that people did not grow out of this.

page: 12
scene: castle night wide | friend cheer happy | hero hold happy +thing | curator stand laughing | all
text: There were consequences, naturally. {friend} was sentenced to help at the museum every Saturday, and tried hard to look as if this were a punishment. But before the case was locked, {curator} said that it was a pity for anything to be only looked at. So, at ten o'clock at night, in the middle of the museum, {hero} {thing.used}, while {friend} watched with the first completely easy smile that {hero} had seen on {friend.them}.
item: Afterwards they {item.used}, since they had practised so hard.
helper: {helper} closed the back window at last.

page: 19
scene: castle day medium | curator point happy | hero stand laughing | props thing
text: They kept the cardboard one, too. It has a case of its own now, with a label that {hero} helped to write: "Copy, made by the curator while waiting for a friend." Visitors tend to stay in front of it for longer than they stay in front of the real thing. Some of them go rather quiet, and then go outside to make a telephone call. Last month, somebody returned a library book from 1987.

page: 20
scene: place sunset wide | friend wave content | hero wave content
text: "I'm sorry that we never got to the clever parts of your plan," said {friend}, some time later, when they were back {place.in}. {hero} admitted that it had been a slight disappointment. {Hero.they} had kept the diagram, just in case, though it was hard to imagine the situation coming up again. "Ringing the bell," said {friend} thoughtfully. "It would never have occurred to me. I suppose that's what it means to have a criminal mastermind on your side."

page: 12
scene: place night wide | hero walk content | friend walk content
text: They went back {place.to} by the most obvious route, making as much noise as they liked. {friend} kept stopping, with a puzzled expression, like somebody who has put down two heavy bags and can't think why their shoulders are floating. "Is this how other people feel all the time?" {friend.they} asked. "On a good day," said {hero}. Around them, {place.sound}, and for once it didn't sound at all like somebody coming.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: In bed, {hero} went through {hero.their} own small collection of things left unsaid. There were only one or two, and neither had set hard yet. They could be dealt with in the morning, by the front door. For now, the house ticked and settled, and the curtain moved a little in the air. Somewhere not far away, an old woman was sleeping in a room with no draught in it, and soon {hero} was sleeping too.
