# The hero hears the plain truth, comforts Teddy and makes up a song.
lessons: loss_pet, loss_person
title: Where Is {lost}?
title: {hero} Misses {lost}
title: A Song for {lost}
setting: {Place}, on a quiet day
place: any = park, garden
lost: any = dog
extra: ted = teddy, Teddy, he
define: here = <"I am here, and I love you."|"You are safe, and I am here.">

page: 6
scene: place day wide | hero think sad
text: {hero} looked for {lost} {place.in}. {premise} [But {lost} was not there.] [Where could {lost.they} be?]

page: 6
scene: living_room day close | hero hug sad | grownup hug content
text: {lost} had died. That means {lost.their} body does not work any more. {aside} [It can't be mended.]
helper: {helper} held {hero} close.
pet: {pet} came near.

page: 7
scene: living_room day medium | hero think worried | all
text: "Will {lost} come back for tea?" No, {hero}. "Next week?" No. Not ever. [We wish {lost.they} could.]

page: 9
scene: living_room day wide | hero stand worried | ted sit sad
text: {hero} felt cross. Stamp, stamp! Then {hero} felt sad. Then {hero} just wanted toast. All of that is fine.

page: 6
scene: bedroom day medium | ted stand sad | hero hug content
text: {ted} missed {lost}, too. {hero} knew what to say. {here} {aside}
helper: {helper} said it, too.
item: They {item.used}.

page: 8
scene: bedroom day close | hero sit happy | ted sit curious
text: "Tell me about {lost}," said {ted}. So {hero} told him all the best bits. {aside} [One bit made them giggle.]
helper: {helper} told one, too.

page: 10
scene: place day wide | lost stand happy | hero cheer laughing
text: The hello in the morning. The fun in the day. The being together. {hero} gets to keep them all. [For always.]

page: 6
scene: place sunset medium | hero sit content | ted sit content
text: Then {hero} made up a song. "{lost}, {lost}, we love you. Yes we do. Yes we do." [Soft and slow.]

page: 6
scene: place sunset wide | hero hug content | ted stand content | all
text: They sang it {place.in}. It felt sad, and it felt nice. {aside} [Both at once.]
helper: {helper} sang, too.
pet: {pet} listened.
item: Then they {item.used}.

page: 11
scene: place sunset close | hero think content | ted stand curious
text: "Can we sing it again one day?" said {ted}. "Any time we like," said {hero}. ["It is our song now."]

page: 12
scene: living_room night medium | hero hug content | all
text: Who will make {hero}'s breakfast? Who will give {hero} a hug? The same people as always. [They are right here.]

page: 6
scene: bedroom night medium | hero sleep sleepy | in bed
text: Snuggle down, {hero}. Hum your little song. You are safe, and you are loved. [All night long.] Good night.
