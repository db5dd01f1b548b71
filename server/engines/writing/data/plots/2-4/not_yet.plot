# The friend tries three times, and the hero will not let the last try be missed.
themes: wish, flying, brave, small, sport, job
title: You Can Do It, {friend.label}!
title: {hero} and the {friend.label} Have a Go
title: Not Yet, {friend}!
setting: {Place}, on a good day for trying
place: any = meadow, beach, park
friend: any = penguin, caterpillar, digger
about: who has one big wish
goal: any = touch the sky, win a prize
define: go = <Ready, steady, GO|One, two, three, WHEE>!

page: 6
scene: place day wide | hero wave happy | friend cheer happy
text: {Place.in}, {hero} met {friend.intro}. {premise} ["{friend.sound}! Hello!"]

page: 6
scene: place day medium | friend cheer happy | hero cheer happy
text: "Today is the day!" {friend} was going to {goal}. [What a big thing to do!] {aside}
helper: {helper} came to watch.
pet: {pet} watched, too.

page: 6
scene: place day wide | friend sit surprised | hero stand surprised
text: {go} Wibble, wobble... BUMP. "I can't!" said {friend}. "Not yet," said {hero}. ["Try again."] {aside}
item: They {item.used} first.
helper: {helper} said, "Good try!"

page: 7
scene: place day close | friend stand curious | hero hold happy +bowl
text: {friend} had some {friend.food}, to get big and strong. {go} Flip, flop... FLUMP. "Not yet," said {hero}.

page: 9
scene: place day medium | friend stand surprised +hat | hero stand laughing
text: {friend} put on a lucky hat. {go} Whizz, fizz... BONK. The hat went a long way. ["Not yet," said {hero}.]

page: 10
scene: place day wide | friend walk surprised | hero point laughing
text: {friend} tried with both eyes shut. {go} "Wrong way!" called {hero}. "Mind {place.the_spot1}!" [Too late. Boing!]

page: 8
scene: place sunset close | friend sit sad | hero hug content
text: {friend} went all droopy. So {hero} kissed the bumps better. One, two, three. [Mwah, mwah, mwah!] {aside}
pet: {pet} stayed close.

page: 6
scene: place sunset medium | hero point happy | friend stand curious
text: "No more," said {friend}. "One more," said {hero}. "This time I will come with you." {go} [Wibble, wobble, and...]

page: 6
scene: place sunset wide rainbow | friend cheer laughing | hero cheer laughing | all
text: YES! {friend} {goal.did}! "{friend.sound}! I did it!" [Hooray for {friend}!] {aside}
helper: {helper} cheered and cheered.
item: Then they {item.used}.
pet: {pet} was so proud.

page: 11
scene: place sunset close | friend cheer laughing | hero stand laughing
text: "Again!" said {friend}. So they did it again. "Again!" said {friend}. So they did it again. And again. [Phew!]

page: 12
scene: place night medium | friend stand sleepy | hero wave sleepy
text: "Is it time for bed?" said {friend}. "Not yet," said {hero}. Then they both did a big yawn. ["Well, maybe."]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Is {hero} asleep? Not yet. Snuggle down. Is {hero} asleep? Not yet. Eyes shut. Is {hero} asleep? [Shh.] Yes.
