# A day keeps repeating because the friend cannot face leaving, and the hero chooses tomorrow.
themes: time, magic, friendship, holiday, wish, journey
title: The {friend.label} and the Endless Saturday
title: {hero}, the {friend.label} and the Day That Stuck
title: Saturday Again
setting: {Place}, on the same perfect day, over and over
place: any = beach, park, town
friend: any = dolphin, fox, alien
about: who would like today to last a little longer
thing: any = kite, bicycle, guitar
extra: man = old man, Mr Abara, he

page: 12
scene: place day wide | hero cheer laughing | friend cheer happy | props thing
text: It was the best Saturday that {hero} could remember. {Hero.they} spent the whole of it {place.in} with {friend.intro}. {premise} They {thing.used}, they talked about nothing for hours, and at ten past three an old man's hat blew off and landed neatly on {place.spot1}. At sunset, {friend} started to say something, and then said that it could wait. {hero} went to bed wishing that every day could be like that.

page: 12
scene: place day medium | hero stand surprised | man stand surprised | props hat
text: The next morning, there was the same song on the radio and the same argument about the milk. {hero} thought nothing of it, since most families have only four or five conversations. But {place.in}, the light fell in exactly the same way. The same {place.locals} went by in the same order. At ten past three, with a cold feeling creeping up {hero.their} neck, {hero} held out one hand without looking, and an old man's hat flew into it.
helper: {helper} had no memory of yesterday, and kindly asked if {hero} was feeling feverish.

page: 12
scene: place day close | hero point surprised | friend stand content
text: "It's Saturday again," said {hero}. "I know," said {friend}. "Isn't it lucky?" It seemed that they were the only two who had noticed. {hero} felt that they ought to tell a scientist, but {friend} pointed out that the scientist would only forget, and that in the meantime nothing they did could possibly have any consequences. There was a short, respectful silence while {hero} took this in. "Nothing at all?" {hero.they} said.
pet: {pet} seemed to suspect something, but then {pet} had always treated every day as the same day.

page: 12
scene: place day wide | hero cheer laughing | friend cheer laughing | props ice_cream cake
text: The next dozen Saturdays were magnificent. {hero} spent all {hero.their} savings every morning, and had them back by breakfast. {Hero.they} tried every flavour of ice cream, cut {hero.their} own hair, and found out what happens if you press the button marked DO NOT PRESS. {friend} {friend.skilled} in front of an astonished crowd, who were just as astonished the next day. It was like living inside a favourite song, with nobody to tell you to turn it off.
item: They {item.used} so many times that they became world experts.

page: 13
scene: place day medium | hero wave happy | man stand happy | props hat
text: After that, {hero} set about making the day perfect. {Hero.they} learned where to be to catch a falling toddler, a runaway trolley and a slice of toast. {Hero.they} got to know the owner of the hat, {man}, who had once been a ship's cook, and who had a wonderful story about a typhoon. They became real friends, in fact. And every morning, {man} nodded politely to {hero}, as one does to a stranger, and it all had to be done again.

page: 17
scene: kitchen day close | hero sit sad | all | props bowl
text: At home, {hero} could now say everybody's lines along with them, which was not popular. {Hero.they} knew which spoon would be dropped and who would sigh. It was lonely in a way that was hard to describe, like living with a very good film of your family. One morning, {hero.they} said something really heartfelt at breakfast, and everybody was touched, and there were hugs. By the next breakfast it had been wiped away, like a drawing on a steamy window.

page: 12
scene: bedroom night close | hero think sad | props seedling book
text: It was around the fortieth Saturday that {hero} noticed the seed. {Hero.they} had planted it on Friday, in a pot on the windowsill, and it was never going to come up. The bookmark would never move. {Hero.they} would never be a day older, or find out what {hero.they_were} going to be good at. The day was as perfect as ever, but so is a wax apple. "I want it to be Sunday," {hero} said aloud, and was amazed at how much.

page: 14
scene: place day wide | hero think curious | friend stand worried | props map clock
text: {hero} went about it scientifically. {Hero.they} tried staying awake all night, but at midnight the world gave a sort of blink, and there was the song on the radio. {Hero.they} tried being extremely good, in case it was a test, and then fairly bad, in case it wasn't. {friend} helped with all the experiments, but somehow things kept going astray. The notes got wet, the alarm clock vanished, and {friend} always knew of something more fun to do first.

page: 12
scene: place sunset medium | hero think curious | friend stand worried
text: So {hero} made a list of everything that was exactly the same each day, looking for the place where the needle was sticking. The hat was the same, and so were the clouds. Only one thing was left unfinished. Every evening, however they had spent the day, {friend} turned to {hero} at sunset and said, "Listen, there's something I..." And every evening, {friend.they} stopped and said that it could wait. And it did wait. Everything waited.
helper: It was {helper} who had put the idea into {hero}'s head, by asking why {friend} looked so tired.

page: 12
scene: place sunset close | hero stand worried | friend stand sad
text: "What happens on Sunday?" asked {hero}. {friend} was silent for so long that the shadows moved. "I leave," {friend.they} said. "It's a long way, and it's a good thing, really, and I've known for weeks. I promised myself that I'd tell you before the day was over. And then I thought, well, if I don't tell you, it can't be over. I didn't expect it to work." {Friend.they} tried to laugh. "I haven't properly said it yet. We could still go round again."

page: 15
scene: place sunset wide | hero sit sad
text: {hero} went off alone, as far as {place.spot2}, and was furious for a while. Forty Saturdays, and not a word! But underneath the fury was something much more dangerous, which was temptation. All {hero.they} had to do was nothing. There would be no goodbye, no empty place, and no slowly running out of things to put in letters. {hero} had wanted Sunday very badly, but that was before {hero.they} had seen the price on the ticket.

page: 12
scene: place sunset medium | hero hug content | friend stand sad
text: {hero} looked at {friend}, who had been carrying the same bad news for forty days without once putting it down. "You haven't been having my Saturday at all, have you?" {hero.they} said. "You've been having the day before you leave." That settled it. "I'd rather miss you than keep you in a jar. Give me one more, a proper one, where we both know. And then at sunset you're going to say it, and I'm going to let you."

page: 12
scene: place day wide | hero cheer laughing | friend cheer laughing | all | props thing
text: The last Saturday was not perfect. {hero} forgot about the hat, which went into a puddle, and they had a short, stupid quarrel about nothing. But they {thing.used} as though they had never done it before, and {hero} noticed everything: the smell of {place.smell}, the exact sound of {friend}'s laugh. It went by at a terrifying speed. It turned out that this was what had been missing from all the others.
item: They {item.used} one final time, badly, because they were laughing.
helper: {helper} came along too, without quite knowing why it mattered.
pet: {pet} stayed close all day.

page: 18
scene: place day close | friend stand curious | hero sit content
text: In the afternoon, {friend} finally talked about the new place, and once {friend.they} had started, {friend.they} couldn't stop. There would be a bigger {friend.home}, and things to learn, and apparently the most remarkable {friend.food}. "You're excited," said {hero}. "I didn't like to mention it," said {friend}. "It seemed disloyal." {hero} felt a twinge, and waited for it to pass. "Tell me the part about the journey again," {hero.they} said, and mostly meant it.

page: 12
scene: place sunset close | friend stand content | hero stand sad
text: The last of the sunlight slid off {place.high}, right on time. "Listen," said {friend}, "there's something I..." {Friend.they} stopped. The whole evening seemed to lean forward, and {hero} could feel how easily it might tip back again. "Go on," {hero.they} said. "I'm leaving tomorrow, and you're the best friend I've ever had." "I know," said {hero}. "Thank you for telling me." Somewhere a long way down, like a clock in another room, something began to tick.

page: 12
scene: place night wide | hero stand content | friend stand content
text: They stayed until it was properly dark, and saw the stars come out, which neither of them had ever stayed for. "Are you frightened?" asked {hero}. "Yes," said {friend}. "Are you?" "Yes. It's quite nice, after all this time." At home, {hero} lay watching the clock, as the hands crept up towards midnight and closed like a pair of scissors. {Hero.they} held {hero.their} breath. Then the long hand moved, with no fuss at all, and it was one minute past.

page: 16
scene: place day wide rain | hero wave content | friend wave content | props umbrella
text: Sunday was grey and drizzly, with a different song on the radio, and {hero} had never seen anything so astonishing. {Hero.they} had no idea what anybody was going to say! They said goodbye {place.in}, getting thoroughly wet, and it hurt just as much as expected. Then {friend} {friend.moved} away along {place.path}, turning round every few seconds to wave a {friend.part}, until even {hero} had to admit that the dot was only a dot.

page: 19
scene: town day medium | man wave happy | hero wave happy | props hat
text: On Tuesday, {hero} saw the old man with the hat, waiting for a bus. "Excuse me," {hero.they} said, "but you look like somebody who might once have been in a typhoon." He was so surprised that he missed the bus. It was a slightly different version of the story, with a bigger wave in it. And on Thursday, when they met again, he raised his hat and said, "Good morning, {hero}," and {hero} nearly burst with joy.

page: 20
scene: bedroom sunset close | hero hold happy +letter | props seedling
text: The first letter came nine days later. It was full of things that {hero} didn't know about and people {hero.they} had never met, and that was strange, but it was also interesting, which the fortieth Saturday had not been. At the bottom, {friend} had put the date of a visit, months away. {hero} counted up the days in between. There were a hundred and twelve of them, and every single one was going to be different.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed | props seedling
text: These days, {hero} rather likes the moment when the light goes out, and the day is finished and can't be had again. On the windowsill, a small green loop has pushed up through the soil, and it is a little taller every morning. {hero} always means to catch it moving. But the pillow is cool, and the house is quiet, and tomorrow is already on its way, with nobody knowing what is in it.
