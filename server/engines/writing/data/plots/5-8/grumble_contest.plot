# Cheering up fails, so the hero keeps the friend company in a championship of grumbling.
themes: grumpy, weather, contest, friendship, kindness, silly
title: The {friend.label} Who Would Not Cheer Up
title: {hero}, the {friend.label} and the Grand Grumble
title: Humph, Said {friend}
setting: {Place}, under one small grey cloud
place: any = park, farm, beach
friend: any = bear, crab, goat
about: who is having a thoroughly bad day
thing: any = kite, cake, trampoline
extra: jolly = parrot, Sunny Jim, he
extra: cloud = cloud
define: humph = <Humph|Harrumph|Pah>

page: 8
scene: place day wide | hero wave happy | friend stand sad
text: It was a glorious day {place.in}, except for one small patch. In the middle of the patch was {friend.intro}. {premise} "Good morning!" said {hero}. "{humph}," said {friend}. ["I've had better."] [{hero} had never seen anybody look so thoroughly fed up, all the way to the edges.]

page: 8
scene: place day medium rain | friend stand sad | hero hold curious +umbrella | cloud stand sad | props thing
text: {friend} had the Grumps. It was such a bad case that a little grey cloud had come to drizzle on {friend.them}. {hero} had brought {thing.a} specially, but {friend} wouldn't even look. ["It's probably the wrong sort," {friend.they} muttered. "Everything is, today."] {aside}
helper: {helper} tried shooing the cloud, and it rumbled.
pet: {pet} kept well out of the drips.

page: 8
scene: place day medium | jolly cheer laughing | friend stand sad | hero stand surprised | cloud stand sad
text: "Did somebody say GRUMPS?" In swooped {jolly} the parrot, with a badge and a hooter. "Turn that frown upside down!" he squawked. {friend} thought about it, and slowly turned {friend.their} whole self upside down instead. "{humph}." [The cloud got a little bigger.]

page: 9
scene: place day close | jolly point laughing | friend stand sad
text: {jolly} tried a joke. "Knock, knock!" "Nobody's in," said {friend}. "No, you have to say, ‘Who's there?'" "I know who's there. That's why nobody's in." [{hero} had to pretend to cough.] {aside}
helper: {helper} thought that was better than the real joke.

page: 11
scene: place day wide | jolly cheer happy | friend stand sad | hero think worried | cloud stand sad
text: "Count your blessings!" cried {jolly}. "You've got a lovely {friend.home}! You've got plenty of {friend.food}! You can {friend.skill}!" "I know," said {friend}. "And now I feel bad about feeling bad, so that's two things." [The cloud grew as big as a sofa.]

page: 8
scene: place day wide rain | jolly cheer laughing | friend stand sad | hero stand worried | props drum balloon
text: So {jolly} brought in twelve tap-dancing {place.locals} and a song called Smile, Smile, Smile. It had nineteen verses. By the end, the cloud covered the whole of {place}, and everybody was dripping.
item: In verse ten, they all {item.used}. "{humph}," said {friend}.

page: 13
scene: place day medium rain | jolly stand sad | hero think curious
text: "I don't understand it," said {jolly}, tipping the water out of his hooter. "I shall have to fetch the Emergency Tickling Feather." Off he flapped. {hero} looked up at the cloud. It was odd, but every time somebody told {friend} to cheer up, it grew.

page: 8
scene: place day close rain | hero sit content | friend stand curious
text: {hero} decided to try something different, and settled down right in the wettest part. "Have you come to cheer me up?" asked {friend}. "No," said {hero}. "I've come to grumble. I bet I'm better at it than you." "You are NOT," said {friend}. [And the contest began.]

page: 8
scene: place day medium | hero point laughing | friend point curious
text: "Wet sleeves," said {hero}. "Mondays," said {friend}. "When your sock goes to sleep inside your shoe." "When you wave back, and they were waving at somebody else." "Ooh," said {hero}. "That's a good one." [It was wonderful to meet somebody who really understood how annoying everything was.] {aside}
helper: "Stepping on building bricks," said {helper}, and scored eight points.
pet: {pet} joined in with a disgusted look.

page: 10
scene: place day wide | friend cheer curious | hero cheer laughing | cloud stand curious
text: They grumbled that {place.high} was too high, and that {place.ground} was too low. They grumbled that soup was too wet and that toast was too loud. "And what is the point," demanded {friend}, "of the letter K in knee?" [The cloud had shrunk to the size of a pillow.]

page: 14
scene: place day medium | hero cheer laughing | friend cheer curious
text: Round three was Sighing. {hero} did a long one with a flop at the end. But {friend} did one so deep and so gloomy that {place.spot1} sagged. "You've got a real gift," said {hero}. ["I practise," said {friend}.]
item: For round four they {item.used}, as crossly as possible.

page: 12
scene: place sunset close | friend stand sad | hero hug content
text: Then {friend} did a very quiet one. "When you wake up sad, and there isn't even a reason." {hero} didn't try to beat that. "I get that too, sometimes," {hero.they} said, and moved a bit closer. [For a while, they just listened to the last few drips.]

page: 8
scene: place sunset wide rainbow | friend cheer laughing | hero cheer laughing | props thing
text: "You win," said {hero}. "You're the Grumpiest in the World." {friend} was so pleased that a smile slipped out. Pop went the cloud! "Bother," said {friend}. "I was enjoying that." So they {thing.used} instead. [Everybody agreed that it was a very disappointing end to a beautifully miserable day.] {aside}
item: Then they {item.used}, without one complaint.
helper: {helper} wrung out the last puddle.

page: 15
scene: place sunset medium | jolly hold sad +feather | hero wave happy | friend stand happy
text: Back came {jolly} with his feather, too late. "I flew all that way," he said, "and my wings ache, and I don't even like that song." A tiny cloud appeared above his head. {hero} and {friend} shuffled along to make room. "Go on," they said. "You're doing well."

page: 16
scene: place sunset wide | friend wave content | hero wave content
text: "I've had a perfectly horrible time," said {friend} happily, when the day was over. "So have I," said {hero}. "Shall we have another one next week?" "I suppose we'll have to," said {friend}, and {friend.moved} home, humming something with nineteen verses.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: In bed, {hero} tried to think of one last grumble. But the pillow was not too lumpy, and the blanket was not too thin, and the night was just exactly dark enough. It was really very annoying. "{humph}," murmured {hero}, and fell asleep smiling.
