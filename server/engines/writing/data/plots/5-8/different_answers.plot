# Tired of questions, the hero invents tall answers, then gives the true one for a younger child.
lessons: different
title: {hero} and the Famous {topic}
title: Ask Me About My {topic}
title: One Hundred Things About {hero}
setting: {Place}, where everybody has a question
place: any = school, park
topic: any = glasses
extra: nosy = boy, Felix, he
extra: small = girl, Posy, she

page: 8
scene: place day wide | hero stand happy
text: There were at least a hundred interesting things about {hero}. {Hero.they} could <burp the first half of the alphabet|name nineteen dinosaurs|do a very good goose>, for a start. But lately, people only noticed {hero.their} {topic}. [That left ninety-nine things going to waste.] [It was like being a library where everybody borrowed the same book.] {premise}

page: 8
scene: place day medium | nosy point curious | hero stand worried
text: "Can I have a look?" they asked, or "Why are you like that?" Mostly they weren't being unkind. But it made {hero} feel hot and prickly, like something in a museum. [{nosy} asked the most questions of all.] [He had so many that he sometimes had to stop and get his breath back.] {aside}
helper: "You look just right to us," said {helper}.
pet: {pet} had never asked a single question.

page: 9
scene: bedroom day close | hero think sad
text: At home, {hero} had a long look in the mirror. {Hero.they} tried from the left, and from the right, and by surprise. "I wish I was the same as everybody else," {hero.they} said. [The mirror looked as if it would be sorry to hear that.] {aside}
helper: {helper} listened, and didn't say, "Don't be silly."

page: 8
scene: place day wide | hero walk worried +box
text: So {hero} came up with a disguise, and went {place.to} in a large cardboard box. It worked, and nobody mentioned {hero.their} {topic} all morning. They were too busy asking about the box. [It turns out that a box with legs is even more interesting than a person.] {aside}
item: It was very hard to {item.use} in there.
helper: {helper} steered, by calling out "Left!" and "Mind the step!"

page: 11
scene: place day medium | hero stand worried +box | nosy think curious
text: It was stuffy in the box, and lunch had to be posted through the slot. Worst of all, somebody said, "I wish {hero} was here. It's no fun without {hero.them}." "I am here," said the box. ["It's not the same," they said.]

page: 8
scene: place day medium | hero point laughing | nosy stand surprised
text: Next, {hero} tried making things up. "I'm a secret agent," {hero.they} told {nosy}. "I'm from <Jupiter|the future|the bottom of the sea>," {hero.they} told somebody else. It was fun, but soon there was a queue. [Everybody wanted to meet such a remarkable person, and they all had more questions.] {aside}
helper: {helper} had to pretend to be from there too.

page: 13
scene: place day wide | hero think worried | nosy cheer happy
text: By Thursday, {hero} was supposed to be a royal spy who could talk to pigeons and see through cheese. It was a lot to remember. People kept bringing {hero.them} cheese. [And still nobody knew a single one of the ninety-nine other things.]

page: 8
scene: place day close | small sit sad | hero stand curious | props box
text: Then {hero} found the old box behind {place.spot1}, with somebody in it. It was {small}, who was very small, and had a patch over one eye. "Can I borrow this?" she sniffed. "Everybody keeps looking at me." [She had drawn a door on the front, and written GO AWAY on it, backwards.]

page: 10
scene: place day medium | hero think curious | small sit sad
text: {hero} looked at {small}, and could not see one thing that needed hiding. She had a gap in her teeth, and a ladybird on her sleeve, and she seemed like somebody worth knowing. It would be a terrible waste to keep her in a box. ["Oh," thought {hero}.]

page: 8
scene: place day wide | hero point content | nosy stand curious | small stand curious
text: {hero} turned to face the whole queue. "Yes, you've noticed my {topic}," {hero.they} said. "It's all part of me, and I like me. You can have one question each, when I feel like it. But then you have to tell me something about you." [It went very quiet.]

page: 12
scene: place day medium | nosy stand worried | hero stand happy
text: {nosy} went first. "I've got two toes that are stuck together," he said. "I've never shown anybody." Then it all came out. One person was scared of buttons, and another had a tummy button like a raisin. [They couldn't find anybody who was the same as everybody else.]

page: 8
scene: place sunset wide | small cheer happy | hero cheer laughing | nosy cheer laughing | all
text: Slowly, the box lifted, and out came {small}. "I'm {small}," she said, "and I can whistle through my nose." Everybody wanted to hear that. [It was a truly astonishing noise, like a kettle with a cold.] Soon they were all far too interested to stare. {aside}
item: Then they all {item.used}, each in their own way.
pet: {pet} was different from everyone, and proud of it.

page: 14
scene: place sunset medium | hero stand content | nosy stand happy
text: The next day, somebody new began to ask a question. "Not today, thanks," said {hero}, and that was perfectly all right. "Ask about the other ninety-nine things," said {nosy}. "Number forty is amazing." [He had been keeping a list.]

page: 15
scene: place sunset close | hero cheer laughing | small cheer laughing | props box
text: As for the box, it seemed a pity to throw it away. {hero} and {small} cut some windows in it, and painted flames down the side, and turned it into a rocket. It was a much better thing for getting noticed in. {aside}
helper: {helper} did the countdown.

page: 16
scene: bedroom night close | hero wave happy
text: That evening, {hero} passed the mirror, and stopped for another look. There was the same person, with the same {topic}, and a bit of orange paint on one ear. "Oh, good," said {hero}. "It's you." The mirror looked every bit as pleased.

page: 8
scene: bedroom night medium | hero sleep sleepy | in bed
text: Instead of counting sheep, {hero} counted interesting things about {hero.themself}. Good at jokes, kind to small people, excellent at being cosy... {Hero.they} had only got as far as eleven when {hero.their} eyes began to close. The rest would still be there in the morning.
