# The hero searches for someone who has died and finds their ways in the people they loved.
lessons: loss_person
title: {hero} Remembers {lost}
title: Little Bits of {lost}
title: What {lost} Left Behind
setting: {Place}, where the memories are
place: any = park, garden
lost: any = grandpa
extra: keeper = old man, Mr Lindqvist, he
extra: small = boy, Otis, he

page: 8
scene: place day wide | hero cheer laughing | lost stand happy
text: Nobody in the world was quite like {lost}. Whenever {hero} came in, {lost}'s whole face switched on, as though the best part of the day had just arrived. [It happened every single time, even when {hero} had only been gone for a minute.] {premise}

page: 9
scene: place day medium | lost point happy | hero stand laughing
text: They used to go {place.to} together, and it always took ages, because there was so much to talk about. {lost} listened properly, even to the long bits. [Hardly anybody listens to the long bits.] {aside}
item: Sometimes they {item.used}, and forgot all about the time.

page: 8
scene: living_room day medium | hero sit sad | all
text: When {lost} died, it meant that {lost.their} body had stopped, and {lost.they} could not come back. It wasn't because of anything that {hero} had done, or said, or thought. [It was just very, very sad.] [Everybody wished that they could mend it, and nobody in the world was able to.] {aside}
helper: {helper} stayed close by.
pet: {pet} seemed to know, and was extra gentle.

page: 11
scene: kitchen day wide | hero stand worried | props cup cake flower
text: The house filled up with flowers and quiet voices. Grown-ups cried, which {hero} had not known they were so good at. People kept saying that they were sorry for {hero}'s loss, as though {lost} had slipped down the back of the sofa. [{hero} did check.]

page: 8
scene: bedroom day close | hero think sad
text: {hero} kept saving up things to tell {lost}, and then remembering. "{lost} will always be with you," people said. "Where?" asked {hero}, but nobody could point to the place. [So {hero} decided to go and look.] [{Hero.they_were} usually very good at finding things that other people had missed.] {aside}
helper: "We can look together," said {helper}.

page: 8
scene: place day wide | hero walk sad
text: {hero} looked {place.in}, where they had been so happy. {Hero.they} looked beside {place.spot1} and all along {place.path}. Everything was just the same, which seemed very rude of it. [But {lost} wasn't there.] [{hero} waited for a long time, just in case, until the shadows had moved.] {aside}
item: {Hero.they} even {item.used}, just like before.
pet: {pet} looked too.

page: 10
scene: place day medium | keeper sit content | hero sit sad
text: Old {keeper} was resting nearby. "It's not fair," {hero} told him. "No," he said. "It isn't." He didn't say anything else, and he didn't try to make it better. {hero} had a good long cry, and the old man stayed until it was finished.

page: 13
scene: place day close | keeper stand content | hero think curious
text: "Why does it hurt so much?" asked {hero}. "Because you've still got all that love," said {keeper}, "and it keeps turning up at the usual time, with its coat on, wondering where to go." ["What do I do with it?" "You'll think of something."]

page: 8
scene: place day medium | small sit sad | hero think curious
text: On the way home, {hero} saw a little boy called {small}, who was trying to tell somebody something. Everybody was too busy. {hero} felt much too sad to help, and very nearly went past. Then {hero.they} stopped, and said, "Tell me all about it."

page: 12
scene: place day wide | small point happy | hero sit content
text: It was about a beetle, and it went on for a very long time. There was a part where {small} forgot what happened, and a part where he went back to the beginning. {hero} listened properly, all the way to the end. [Even to the long bits.]

page: 8
scene: place sunset close | hero stand surprised | small cheer happy
text: {small} beamed, and {hero} felt {hero.their} own face switch on, in a way that {hero.they} knew from somewhere. It was {lost}'s smile. Those had been {lost}'s words, too. "Oh," said {hero} softly. "There you are." [{lost} had left them behind, for {hero} to use.]

page: 8
scene: living_room sunset wide | hero point happy | all
text: After that, {hero} found little bits of {lost} everywhere. They were in the family's jokes, and the way to make toast, and a certain kind of hug. {hero} still missed {lost.them}, but now {hero.they} knew where to look. {aside}
helper: {helper} had been left some, too.
item: Once, when {hero} {item.used}, {hero.they} heard {lost}'s own laugh come out.

page: 14
scene: kitchen sunset medium | hero sit laughing | all | props cup
text: At teatime, {hero} asked for a story about {lost}. It went quiet for a moment, and then everybody began at once. Some of the stories were sad, and one was so funny that it had to be told again. {aside}
helper: {helper} knew the best one.

page: 15
scene: bedroom sunset close | hero hold content +letter
text: {hero} wrote down all the things {hero.they} had been saving up to say. There was some news, and a joke, and a thank-you. Last of all, {hero.they} put, "I am looking after your smile, and I promise to take it out every day."

page: 16
scene: place night wide | hero stand content
text: Some days the missing was as big as the sea, and some days it was only a puddle. {hero} learned that you could paddle through either, if you had somebody's hand to hold. And there was always somebody, whenever {hero} asked.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} told {lost} all about the day, in a whisper, right through to the end. It felt a lot like being listened to. Then {hero} snuggled down, wrapped in all the love that {lost} had ever given {hero.them}. There was enough to last for always.
