# The hero tries to pack the things that will not go in a box.
lessons: moving
title: {hero} and the Very Last Box
title: How to Pack a House
title: {hero}'s Two Front Doors
setting: {Place}, and a house full of boxes
place: any = garden, park
extra: mover = man, Big Stan, he
extra: pal = girl, Wren, she
extra: newkid = boy, Tariq, he

page: 8
scene: living_room day wide | hero stand worried | props box
text: {hero}'s family was moving house. {premise} Everything was going into boxes: the spoons, the towels, and the thing from the drawer that nobody knew the name of. [If you kept still for too long, somebody wrapped you in newspaper.]

page: 9
scene: living_room day medium | hero hold curious +box
text: {hero} tried unpacking at night, to slow things down. Then {hero.they} changed all the labels, so that the box of saucepans said <LIVE BEES|ANGRY GEESE|NOT OURS>. [But the moving day kept on coming, all the same.] {aside}
pet: {pet} got packed twice by mistake.
helper: {helper} carried that one very carefully.

page: 8
scene: bedroom day medium | mover hold happy +box | hero stand curious
text: {mover}, the removal man, gave {hero} one empty box. "That's for your most important things," he said. "I can shift anything. I once moved a piano with the man still playing it." ["Anything?" said {hero}.] [An idea was beginning to arrive, and it was quite a large one.] {aside}
helper: {helper} had already filled eleven.

page: 8
scene: place day wide | hero point worried | mover think curious
text: "Then I'll take the creaky stair," said {hero}, "and the sunny patch on my floor, and the whole of {place}." {mover} got out his tape measure, and sadly shook his head. ["They don't travel," he said. "People are always asking, but the best bits are fixed to the floor."] {aside}
item: So, one last time, {hero} {item.used} there.
pet: {pet} said goodbye to every corner.

page: 8
scene: place day medium | pal sit laughing | hero stand sad | props box
text: So {hero} packed {hero.their} best friend, {pal}. She fitted quite well, with her knees up. But she had <swimming|the dentist|her tea> at five, so she had to get out again. "I don't want a new friend," said {hero}. "I've only just got you how I like you."

page: 10
scene: place sunset close | pal hug content | hero hug sad
text: {pal} tore a picture down the middle, and gave {hero} half. "Friends stretch," she said. "My gran lives across the sea, and she can still tell when I haven't brushed my hair." They promised to talk every Sunday. [They did their secret handshake twice, to make it last.]

page: 11
scene: living_room day wide | hero wave sad
text: On the last morning, the house was bare and echoey. {hero} went into every room and thanked it. "Goodbye, kitchen. Goodbye, bath. Sorry about the felt pen, wall." The creaky stair said what it always said. [{hero} knew what it meant.]

page: 13
scene: town day wide | hero sit sad | all | in car
text: They followed the van for miles. {hero} held the box all the way, and it was still empty, because nothing important would go in. [It was the lightest box of all, and it felt like the heaviest.] {aside}
helper: {helper} started a song, and let it fizzle out.

page: 8
scene: bedroom sunset wide | hero sit sad | props box
text: The new house smelled of other people's toast. The light switches were in the wrong places, and none of the stairs had anything to say. {hero} got into the empty box and pulled the flaps shut. [It was the only place in the entire house that smelled of the old one.] {aside}
helper: "We feel a bit odd, too," said {helper}, from outside.
pet: {pet} waited beside it.

page: 8
scene: bedroom sunset close | hero think surprised | props box
text: In the dark, {hero} thought about the creaky stair, and could hear it perfectly. There was the sunny patch, too, and {pal}'s laugh. They had come after all, packed inside {hero}! So {hero.they} climbed out, and went to see what would fit beside them.

page: 12
scene: living_room sunset medium | hero point curious | all
text: {hero} explored the whole house, testing everything. The bathroom had a splendid echo. There was a cupboard that was just right for a den. And the kitchen door, when you opened it slowly, said "<Moo|Eric|Oh dear>." [It wasn't a stair, but it showed promise.] {aside}
item: There was even room to {item.use}.

page: 8
scene: garden sunset wide | hero wave happy | newkid wave curious | props box
text: A boy was peering over the fence. {hero} took a deep breath. "I've got forty empty boxes," {hero.they} said. "Do you want to build a castle?" {newkid} was round in nine seconds. [He brought his own sticky tape, which is always a promising sign.] {aside}
item: When it was finished, they {item.used}.
helper: {helper} guarded the drawbridge.

page: 14
scene: garden sunset medium | newkid stand happy | hero stand content
text: "I've already got a best friend," {hero} warned him. "That's all right," said {newkid}. "I've already got a <newt|rabbit|sister>." It seemed that you didn't have to throw anybody out to make room. [People are much stretchier than boxes.]

page: 15
scene: living_room night medium | hero hold laughing +phone
text: {hero} couldn't wait until Sunday, so {hero.they} rang {pal} straight away and let her listen to the kitchen door. She laughed exactly the same as she did close up. "Save me a tower in the castle," she said. ["I'm coming in the holidays."]

page: 16
scene: kitchen night wide | hero sit happy | all | props pizza box
text: Nobody could find the plates, so they had supper on the floor, with the same old jokes and the same old arguments about the last piece. {hero} sniffed. It was only very faint, but the house was beginning to smell of their own toast.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: It was a new room, but it was the same bed, with the same dip in the middle. The same voices murmured down the hall. And when {hero} looked out of the window, there was the same old moon. It had followed the van all the way, without even needing a box.
