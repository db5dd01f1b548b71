# The hero stops waiting at the window and collects each day to hand over at the reunion.
lessons: separation
title: {hero} and the Jar of Days
title: Saving It Up for {topic}
title: Back Before You Know It
setting: {Place}, between goodbye and hello
place: any = park, garden
topic: any = the grown-ups
extra: pigeon = bird, Captain Coo, she

page: 8
scene: living_room day wide | hero wave sad
text: {Topic} had to go away for a while. {premise} "Back before you know it!" everybody said. But {hero} knew it already, and had known it ever since the door shut. [The goodbye hug was still warm.] [{hero} kept very still, so that it would last as long as possible.]

page: 8
scene: living_room day medium | hero sit sad | props clock
text: {hero} decided to wait by the window, and not to do anything at all until {topic} came back. {Hero.they} waited for hours and hours. Then {hero.they} looked at the clock, and it had been four minutes. [Obviously the clock was broken, but all the other clocks were broken in the same way.] {aside}
pet: {pet} waited too, in a professional way.
helper: {helper} checked, and it really had.

page: 9
scene: living_room day close | hero hold curious +clock
text: {hero} tried moving the hands of the clock. {Hero.they} tried having tomorrow's breakfast today, and putting on pyjamas before lunch. But time is like a cat, and the more you want it to go somewhere, the more it sits down. {aside}
item: {Hero.they} wouldn't even {item.use}.

page: 8
scene: living_room day medium | pigeon wave happy | hero stand surprised
text: A pigeon landed on the sill. "{pigeon}, homing expert," she said. "Missing somebody? That's your string pulling." "What string?" "The one between you and the people you love. It stretches any distance. How do you think I find my way back?" [{hero} felt it, just under the ribs.]

page: 11
scene: living_room day close | hero think worried | pigeon stand content
text: "What if it snaps?" asked {hero}. "Can't," said {pigeon}. "What if I'm naughty?" "Makes no difference." "What if it gets shut in a door?" "I have tested it in hailstorms, over the North Sea," she said. "It's the strongest stuff there is."

page: 8
scene: living_room day wide | hero think worried | pigeon point curious
text: "Now, what will you have to tell {topic}?" asked the pigeon. {hero} thought. So far, there was the window. "But if I have fun, it might look as if I don't care." "Nonsense. You can miss and play at once." {aside}
helper: That was just what {helper} always said.

page: 8
scene: kitchen day medium | hero hold happy +cup | pigeon cheer happy
text: So {hero} got down from the window, and found an empty jam jar. "I'm going to collect the whole day," {hero.they} said, "and save it for {topic}." {Hero.they} gave the string one good tug, for luck, and set off. [Far away, somebody smiled without knowing why.]

page: 8
scene: place day wide | hero cheer laughing +cup | pigeon cheer laughing
text: {Place.in}, {hero} collected three {place.finds}, a new joke and the smell of {place.smell}. {Hero.they} laughed into the jar, and got the lid on quickly. [It is amazing what will fit into a jam jar, if you fold it carefully, and there was still room at the top.] {aside}
item: {Hero.they} {item.used}, and put that in too.
pet: {pet} contributed something, but nobody was sure what.

page: 10
scene: place day medium | hero point laughing | pigeon stand surprised
text: There was so much worth keeping, once you looked. There was a shadow shaped like a <teapot|sausage dog|pair of pants>. There was the moment when {pigeon} demonstrated a perfect landing, and went straight into {place.spot1}. ["Leave that one out," she said. {hero} put it in.]

page: 13
scene: place sunset close | hero sit sad | pigeon stand content
text: In the afternoon, the missing came back all in a rush, and {hero} had a little cry. "Does that go in?" {hero.they} asked. "Certainly," said {pigeon}. "It's part of the day." So in it went, between the joke and a biscuit. [It didn't take up as much room as {hero} had expected.]

page: 12
scene: place sunset medium | hero stand surprised | pigeon point happy
text: Just then, {hero} felt a tiny, warm tug under the ribs. "There!" said {pigeon}. "That's the other end. Somebody is wondering what you're doing, and whether you've got your jumper on." {hero} tugged back twice, which means, "Yes, and I love you."

page: 14
scene: place sunset wide | hero walk happy +cup
text: {hero} got so busy collecting that the jar filled up, and {hero.they} had to start on {hero.their} pockets. Meanwhile, with nobody watching it, the clock got up, stretched, and trotted along quite briskly. [Clocks are funny like that.] {aside}
item: There was just time to {item.use} again.

page: 8
scene: living_room sunset wide | hero cheer laughing +cup | all
text: And then, when it was time, there was a sound at the door. {Topic} {topic.was} back! The hug was so big that it needed a rest in the middle. Then {hero} unscrewed the jar, and out it all tumbled. {aside}
helper: {helper} wanted to hear everything twice.
item: Out came the time that {hero} {item.used}, as good as new.

page: 15
scene: living_room night medium | hero sit happy | all
text: It turned out that {topic} had been collecting too. There was a funny dog, and a dreadful sandwich, and eleven separate times of thinking, "I wish {hero} could see this." "I know," said {hero}. "I felt you pulling." [It took until bedtime to swap it all.]

page: 16
scene: garden night wide | pigeon wave content | hero wave content
text: Outside, {pigeon} was getting ready for take-off. She had two eggs and a husband in Swindon, and her own string was tugging. "Keep the jar," she called. "There'll be other goodbyes." "And other hellos," said {hero}. ["Exactly the same number," said the pigeon.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: The jar stood by {hero}'s bed, with a bit of moonlight in it. The string lay loose and soft, all the way from {hero}'s heart to the people at the other end. Near or far, asleep or awake, it would always be there. {hero} gave it one small, sleepy tug.
