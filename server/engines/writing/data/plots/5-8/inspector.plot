# An inspector fails the friend on every test, until the hero inspects the inspector.
themes: silly, mixup, contest, friendship, school
title: {hero} and the {friend.label}
title: The {friend.label} Who Failed the Test
title: {friend} and the Inspector of Everything
setting: {Place}, on the day of the Big Inspection
place: any = park, meadow, town
friend: any = crocodile, dragon, flamingo
about: who does nothing the way the rule book says
extra: inspector = penguin, Inspector Pemberly, he
define: tut = <Tut, tut, and double tut|Dear, dear, and dear again|Oh no, no, no, no, no>

page: 8
scene: place day wide | hero wave happy | friend wave happy
text: <The best thing about|The nicest part of any visit to> {place} was {friend.intro}. {premise} {hero} thought that {friend} was just about perfect, and until that <Tuesday|Thursday|morning>, nobody had ever said anything different. [Then somebody behind them gave a small, important cough.] [It was the kind of cough that has come to make trouble.]

page: 8
scene: place day medium | inspector hold content +book | hero stand surprised | friend stand worried
text: Along came a penguin with a clipboard. "I am {inspector}, and I inspect everything," he announced. "Today I shall find out whether this is a proper {friend.kind}." ["What else would I be?" whispered {friend}.] [It had never occurred to {friend.them} that you could get it wrong.] {aside}
helper: "Good morning," said {helper}. The Inspector checked, and said it was only average.
pet: He frowned at {pet}, who frowned right back.

page: 11
scene: place day wide | inspector point content | hero think curious
text: The Inspector had been busy already. He had told off {place.high} for showing off. He had counted all the {place.finds} and found that there was one too many. [On the way over, he had given Wednesday four out of ten.] {aside}
item: He watched while they {item.used}, and wrote down, "Far too enjoyable."

page: 8
scene: place day close | friend cheer happy | inspector think worried
text: "Test one," said the Inspector. "Make the proper noise." {friend} <took a moment to get ready|thought hard>. "{friend.sound}!" It was a beautiful one, with a little wobble at the end. "{tut}," said the Inspector. "My book says nothing about wobbles." [He drew a big red cross.]

page: 9
scene: place day wide | friend walk laughing | inspector stand surprised | hero cheer laughing
text: Next, {friend} had to travel in a perfectly straight line. {Friend.they} {friend.moved} along beautifully, until {friend.they} stopped to say hello to some {place.locals}. "That line has a hello in it," said the Inspector. "{tut}." {aside}
helper: {helper} tried it too, and {helper.was} marked down for humming.

page: 13
scene: place day medium | inspector think curious | friend stand happy
text: Then came the written test. "What is seven plus five?" asked the Inspector. "Is it seven and five of something nice?" asked {friend}. "Because if it is, I would share them out, and then there wouldn't be any." The Inspector's pencil snapped. [Luckily, he had eleven more.]

page: 8
scene: place day medium | friend stand worried | inspector point content | hero think worried
text: "Final test," said the Inspector. "Be completely serious for one minute." {friend} lasted <four|six|nine> seconds. Then {friend.they} caught {hero}'s eye, and out burst an enormous giggle. ["{tut}," sighed the Inspector.] [His pencil squeaked, and he underlined something three times.] {aside}
item: To settle their nerves, they {item.used}, but that only made the giggles worse.
helper: {helper} tried to pass it off as a sneeze.

page: 8
scene: place day close | friend stand sad | hero hug worried | inspector hold content +letter
text: Thump went the Inspector's stamp. "Not a proper {friend.kind}," it said, in big red letters. "Oh," said {friend}, in a very small voice. "And I've been one for such a long time." [Nobody felt like giggling now.] {aside}
pet: {pet} stayed very close to {friend}.

page: 10
scene: place day medium | friend stand sad | hero think worried
text: "I suppose I'll have to be something else," said {friend}. "I could be a <hatstand|lamp post|doorstop>." {Friend.they} kept very still and tried it for a while. It was the saddest thing that {hero} had ever seen. [It wasn't even a very good likeness.]

page: 14
scene: place day close | hero hold curious +book | inspector stand content
text: {hero} peeped at the Inspector's book. There was a page for everything in the world, from ants to zips, and every single page had a red cross on it. "Has anything ever passed?" {hero} asked. "Certainly not," said the Inspector. [He did not sound happy about it.]

page: 8
scene: place day medium | hero point curious | inspector stand surprised | friend stand curious
text: That was when {hero} decided to borrow the clipboard. "My turn," {hero.they} said. "It says here that a proper penguin eats fish and loves the cold. So why are you wearing three vests?" The Inspector turned pink. "I get chilly," he whispered. ["And I prefer jam."]

page: 12
scene: place day close | inspector stand worried | hero hold curious +book
text: "Can you slide on your tummy?" asked {hero}. "It makes me dizzy." "Can you waddle?" "I'm more of a skipper." The Inspector shut his eyes and waited for the big red cross. [He had been expecting it all his life.] {aside}
helper: "He does skip nicely," said {helper}.

page: 8
scene: place sunset medium | hero hold happy +letter | inspector cheer laughing | friend cheer laughing
text: {hero} drew an enormous tick. "You're a penguin, so however you do it, that's how a penguin does it." The Inspector blinked. Then he gave {friend} ten out of ten, plus one for the wobble. [He had never written a ten before, and he had to ask which way round it went.] {aside}
item: To celebrate, they {item.used}, quite improperly.
helper: {helper} got top marks, too.
pet: {pet} was awarded a gold star.

page: 15
scene: place sunset wide | inspector walk laughing | friend cheer laughing | hero cheer happy | all
text: After that, there was no stopping him. He ticked the {place.finds}, and he ticked the {place.locals}. He said sorry to {place.high}, and told it to go on being as high as it liked. [Then he ticked his own left foot, just for the fun of it.]

page: 16
scene: place sunset medium | friend wave content | hero wave content | inspector walk happy
text: When it was time to go, the Inspector skipped away in all three of his vests. "I liked the wobble before it got any marks," said {hero}. "I know you did," said {friend}, and waved a {friend.part} until {hero} was out of sight.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} carried out one last inspection. The pillow was soft: tick. The blanket was warm: tick. [The goodnight kiss from {grownup} was excellent: tick.] The moon was a little lopsided, but that is how a moon does it. And two sleepy eyes were closing. Tick, and tick.
