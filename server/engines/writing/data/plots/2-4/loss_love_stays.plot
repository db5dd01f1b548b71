# Plain words for a death, and the hero's way of saying goodbye.
lessons: loss_pet, loss_person
title: {hero} Loves {lost}
title: Remembering {lost}
title: The Love Stays
setting: {Place}, a good spot to remember
place: any = garden, park
lost: any = cat
define: stay = <But the love stays|And the love is still here>.

page: 6
scene: place day wide | hero hug laughing | lost stand happy
text: {hero} loved {lost}. And {lost} loved {hero}. {premise} [So, so much.] [All the way up to the sky.]

page: 7
scene: place day medium | lost cheer happy | hero cheer laughing
text: They had happy days {place.in}. They had snuggly days at home. [Big days and little days.] {aside}
item: {hero} {item.used}, and {lost} watched.

page: 6
scene: living_room day medium | hero sit sad | all
text: {lost} died. {Lost.their} body stopped, and {lost.they} can't come back. [Nothing hurts {lost.them} now.] {aside}
helper: {helper} gave {hero} a cuddle.
pet: {pet} was quiet.

page: 9
scene: living_room day wide | hero think sad
text: {hero} looked here. {hero} looked there. "Is it because of me?" No, {hero}. It is not because of you. [Not at all.]

page: 6
scene: living_room day close | hero hug sad | grownup hug sad
text: "I miss {lost}," said {hero}. The tears came, drip, drop. [It is all right to cry.] {aside}
helper: {helper} felt sad, too.
item: Later, {hero} {item.used}.

page: 10
scene: place day wide | hero cheer happy | props ball
text: Some of the time, {hero} was sad. Some of the time, {hero} played. That is all right, too. [{stay}]

page: 6
scene: place day medium | hero hold content +paintbrush
text: Then {hero} got the paints. "This is {lost}. This is me. And this big bit is the love." [It filled the page.]

page: 8
scene: place day close | lost stand happy | hero hug content
text: When {hero} shut both eyes, {hero.they} could remember {lost}. It felt warm, like the sun. {aside}
helper: {helper} remembered, too.

page: 6
scene: place sunset wide | hero hold content +flower | all
text: {hero} took a flower {place.to}. "Bye-bye, {lost}. I love you." [{stay}] {aside}
helper: {helper} said it, too.
pet: {pet} came close.
item: Then {hero} {item.used}.

page: 11
scene: place sunset close | hero think content
text: Where does the love stay? In {hero}'s head. In {hero}'s heart. In all the stories. [It will not run out.]

page: 12
scene: bedroom night wide | hero hold content +letter
text: The picture went up by {hero}'s bed. Now {hero} could say good night to {lost}, any night at all.

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: {hero} is safe. {hero} is warm. There are lots of hugs for the morning. [{stay}] Good night, {hero}.
