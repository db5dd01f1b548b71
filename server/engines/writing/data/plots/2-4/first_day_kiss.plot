# A kiss in the pocket lasts until home time, and there is enough to lend.
lessons: first_day
title: {hero} Goes to {topic}
title: {hero}'s First Day at {topic}
title: A Kiss in My Pocket
setting: {Place}, on the very first day
place: any = school
topic: any = nursery
extra: teacher = teacher, Miss Bell, she
extra: boy = boy, Kit, he
define: pat = <Pat, pat. Still there|Pat, pat, pat. Safe and sound>!

page: 6
scene: bedroom day medium | hero stand curious +backpack
text: It was {hero}'s first day at {topic}. {premise} [<What a big day|Up you get>!] [Wake up, toes! Wake up, nose!]

page: 7
scene: kitchen day wide | hero hold happy +backpack | all
text: Shoes on. Coat on. Bag on. Zip! {hero}'s tummy went <flip, flop|wibble, wobble>. [Off we go!] {aside}
pet: {pet} said bye-bye with a look.

page: 6
scene: place day wide | hero hug worried | grownup hug content
text: At the door, {grownup} put a kiss in {hero}'s pocket. "I will be back." {aside}
text: At the door, {hero} got a kiss to keep. It went in {hero.their} pocket. [{pat}] {aside}
helper: {helper} added one more.
pet: There was one from {pet}, too.

page: 6
scene: place day medium | teacher wave happy | hero stand worried
text: "Hello, {hero}!" said {teacher}. It was <big and loud|all so new> {place.in}. {pat} {aside}
helper: {helper} waved bye-bye.
item: Some children {item.used}.

page: 9
scene: place day close | hero hold happy +paintbrush
text: There was a peg, just for {hero}. There was paint. <Splish, splat|Dib, dab, dob>! And the kiss? {pat}

page: 10
scene: place day wide | hero sit happy +apple | teacher sit happy
text: There was a song to sing. There was a snack to munch. <Crunch, crunch|Yum, yum>! And the kiss? {pat}

page: 6
scene: place day medium | hero hold content +blocks | boy sit sad
text: A boy called {boy} was sad. So {hero} went over. "It's my first day, too. Do you want to play?"

page: 8
scene: place day wide | hero cheer laughing | boy cheer laughing | props blocks
text: They built a tower, up, up, up. CRASH! "Again!" said {boy}. [{hero} forgot to pat at all.] {aside}
item: Then they {item.used}.

page: 11
scene: place day close | teacher hold happy +book | hero sit content | boy sit content
text: Then {teacher} read a story. {hero} sat next to {boy}. "What comes next?" said {hero}. "Home time!" [Already?]

page: 6
scene: place sunset medium | hero cheer laughing | all
text: Home time! Who was at the door? {grownup}! "You came back!" "I always do." {aside}
text: Home time! There at the door was a great big hug. Grown-ups come back! {aside}
helper: {helper} cheered.
item: Later, {hero} {item.used}.
pet: {pet} was glad.

page: 12
scene: town sunset wide | hero wave happy +backpack | boy wave happy | all
text: "Bye-bye, {teacher}! Bye-bye, {boy}! See you next time!" {hero} had paint on {hero.their} nose, and a lot to tell.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: At bedtime, {hero} took out the kiss. It was still warm. It went on {hero.their} cheek. [Pat, pat.] Good night.
