# The hero minds the friend's shop, where every customer asks for the wrong thing.
themes: job, food, invention, building, lonely, kindness, small
title: The {friend.label}'s Shop
title: {hero}, the {friend.label} and the Last {thing.name}
title: Open All Hours with {friend}
setting: {Place}, where a very small shop has just opened
place: any = town, beach, forest
friend: any = octopus, badger, alien
about: who has opened a shop with only one thing in it
thing: any = drum, umbrella, pizza
extra: giraffe = giraffe
extra: mouse = mouse
extra: bear = bear
define: sorry = <Sorry, we only have|I'm afraid there's only> {thing}

page: 8
scene: place day wide | hero stand curious | friend wave happy | props tent thing
text: A new shop had opened {place.in}, and the shopkeeper was {friend.intro}. {premise} {hero} had come to help on the very first day, and had brought a pencil to keep behind one ear. [The sign said, WE HAVE JUST WHAT YOU NEED.]

page: 8
scene: place day medium | hero stand surprised | friend stand happy | props thing
text: Inside were forty empty shelves and {thing.a}. "Where's everything else?" asked {hero}. "I spent all the money on the sign," said {friend}. "But it's a very good sign." [{hero} had to admit that the lettering was excellent.] {aside}
helper: {helper} offered to dust the shelves, which didn't take long.
pet: {pet} kept being mistaken for something to buy.

page: 9
scene: place day close | friend cheer happy | hero think laughing | props thing bell
text: They put {thing} in the window, and then on the counter, and then back in the window. They practised saying, "Can I help you?" until it stopped sounding like words. Instead of a bell, {friend} waited by the door and said, "{friend.sound}!" [It made {hero} jump every single time.]

page: 8
scene: place day wide | giraffe stand sad | friend stand worried | hero stand curious | props thing
text: The first customer was a giraffe. "I need a ladder," she said. "I've dropped my glasses, and I can't get down to them." "{sorry}," said {friend}. [The giraffe sighed, which took quite a long time to come out.] {aside}
item: While she was deciding, they {item.used}, to make the shop look busy.

page: 8
scene: place day medium | mouse stand sad | friend stand worried | hero think curious
text: Next came a mouse. "I need some wings," he said. "My kite is stuck on {place.high}, and I can't get up to it." "{sorry}," said {friend}. [The mouse said that he would think about it, as people do when they won't.] {aside}
helper: {helper} showed him politely to the door.

page: 10
scene: place day close | bear stand sad | hero stand curious | friend stand worried
text: Then came an enormous bear. "I need a radio," he mumbled, "or a parrot, or a very chatty clock. It's so quiet at my house, and I've always made too much cake." "{sorry}," said {friend}. [The bear nodded, as though he had expected it.]

page: 11
scene: place day wide | friend point worried | hero hold curious +paintbrush | props thing
text: They tried a Grand Sale, with everything at half price. They tried Buy One, Get That Same One Free. {friend} even {friend.skilled} outside the door, which attracted a large crowd, but they all went away again when it was over. [One of them asked the way to a better shop.]

page: 8
scene: place sunset medium | friend sit sad | hero hug worried | props thing
text: By teatime, they hadn't sold a thing. "We haven't got what anybody needs," said {friend}. "The sign is a fib, and I'm a hopeless shopkeeper. Help me to take it down." [It really was a beautiful sign.] {aside}
pet: {pet} drooped in sympathy.
item: They {item.used}, but it didn't cheer them up.

page: 13
scene: place sunset close | hero hold curious +book
text: {hero} took the pencil from behind one ear, and looked at the order book. Somebody tall couldn't get down. Somebody small couldn't get up. {hero} drew a little line from one to the other, and then stared at it. [It was the most useful line that {hero.they} had ever drawn.]

page: 8
scene: place sunset wide | hero point happy | giraffe stand surprised | mouse stand surprised | friend stand curious
text: "Leave that sign alone!" said {hero}, and fetched the customers back. "Your orders have arrived. Madam, here is your ladder." {Hero.they} pointed to the mouse. "And sir, here are your wings." {Hero.they} pointed to the giraffe. [They looked at each other for a moment.] {aside}
helper: {helper} offered to wrap them up.

page: 14
scene: place sunset medium | giraffe cheer laughing | mouse cheer laughing +kite | hero stand happy
text: "I ordered something with more feathers," said the mouse. "And I was expecting rungs," said the giraffe. "It's the new model," said {hero} firmly. "Try it for a week, and if you aren't delighted, you can bring each other back." [They agreed that this seemed reasonable.]

page: 12
scene: place sunset close | bear cheer happy | mouse stand happy | hero point happy | props cake
text: "What about my radio?" asked the bear. It happened that the mouse had forty-two children, who never stopped talking and were extremely fond of cake. They were delivered that same afternoon. [The bear said that the reception was wonderful, although he couldn't find the switch.]

page: 8
scene: place sunset wide | giraffe cheer happy | mouse cheer happy +kite | friend cheer laughing | hero cheer laughing | all | props thing
text: In two minutes, the mouse had found the glasses and the giraffe had fetched the kite. "What a marvellous shop!" they said. Then everybody {thing.used}, free of charge, to celebrate. [It turned out that they had needed that, too.] {aside}
item: Afterwards they {item.used}, as a special offer.

page: 15
scene: place night medium | friend stand happy | hero hold happy +book | all
text: After that, there was a queue right round {place.spot1}. Somebody who was too hot was introduced to somebody who was too cold. Somebody with a tune met somebody with some words. The shelves were still completely empty, and business had never been better. {aside}
helper: {helper} kept the queue in order.

page: 16
scene: place night close | friend hug content | hero hug content
text: At closing time, {hero} asked, "What about you? What did you need?" "I only opened a shop so that somebody would come in," said {friend}. "And you came in first thing this morning." [So the sign had been perfectly true all day.]

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: At home, {hero} took the pencil from behind one ear, and checked the stock. There was one pillow, one blanket, and one long, quiet night, in exactly {hero}'s size. It was just what {hero.they} needed. So {hero} turned the little sign in {hero.their} head from OPEN to CLOSED.
