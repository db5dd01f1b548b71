# The hero's dream role is mostly dull chores, which turn out to be the reason that nothing goes wrong.
genre: role
themes: job
title: {hero} the {friend.kind}
title: The Apprentice {friend.kind}
title: What a {friend.kind} Does All Day
setting: {Place}, for one week's trial
place: any = town, castle
friend: any = superhero, wizard, knight
about: who needs an apprentice, and will not admit it
extra: rival = boy, Caspian, he

page: 12
scene: place day wide | hero hold happy +letter
text: Some people don't know what they want from life, and {hero} felt sorry for them. {premise} {Hero.they} had read everything that there was to read about being a {friend.kind}, and had practised the expression in the bathroom mirror. All that was missing was for somebody to make it official. So when a card appeared in the newsagent's window, saying "{Friend.kind} needs apprentice, one week's trial, bring sandwiches", {hero.they} took it down, so that nobody else should be disappointed.

page: 12
scene: place day medium | friend stand content | hero stand surprised +backpack
text: It directed {hero.them} {place.to}, where {hero.they} found {friend.intro}. {hero} had been expecting somebody more like the posters. "Can you {friend.skill}?" {hero.they} asked. "When I have to," said {friend}. "And do you really say ‘{friend.sound}’?" "Only for visitors." {Friend.they} handed over a small notebook, soft with age. "This is the Round. There are forty jobs in it, and we do them every day. You can start on page one."
helper: {helper} had come to see {hero.them} off, and was told to return at five.

page: 12
scene: place day close | hero hold sad +bucket | friend point content
text: Job one was to move a pebble from beside {place.spot1}. Job two was to oil a hinge. Job nine was to say good morning to a man who never answered, and job twenty was to tighten a bolt that wasn't loose. {hero} kept waiting for the part where they did something that a {friend.kind} would do. "What is it all for?" {hero.they} asked. "It's in case," said {friend}. "In case of what?" "With any luck, you'll never know."
pet: {pet} seemed to understand the Round perfectly, which was annoying.

page: 13
scene: place day medium | friend sit content | hero sit curious | props basket
text: They had lunch on {place.ground}. {friend} had {friend.food}, as {friend.they} had every day for thirty years. {hero} asked to hear about {friend.their} greatest adventure. "There was a very good Thursday in March," said {friend}, after some thought. "What happened?" "Nothing," said {friend}, with deep satisfaction. "Nothing at all. But it was close." {hero} looked at {hero.their} sandwich, and wondered whether there had been another card in that window.

page: 12
scene: town day wide | rival cheer happy +trophy | hero stand sad +bucket
text: To make it worse, there was {rival}. He was apprenticed to a {friend.kind} in the next town, a famous one, with a lunchbox range. They had had three emergencies since Monday, and he had been in the paper twice. "What have you had?" he asked. {hero} moved the bucket behind {hero.their} legs. "We're working on something big," {hero.they} said. "Bad luck, getting such a quiet patch," said {rival}. "Nothing ever happens here, does it? I wonder why they need a {friend.kind} at all."

page: 14
scene: place sunset medium | friend walk content | hero walk sad
text: By Wednesday, {hero} could do the Round without looking. {Hero.they} had blisters, and knew {place} better than {hero.their} own face: where {place.sound}, and where the air smelled of {place.smell}. {Hero.they} had also noticed that {friend} was slower in the afternoons, and stopped to admire the view at the top of every slope. It was always the same view. It crossed {hero}'s mind that a {friend.kind} might have a reason for wanting an apprentice.

page: 12
scene: place day wide | hero sit content +book
text: On Thursday, {friend} had a cold, and stayed in {friend.their} {friend.home}. "You're the {friend.kind} today," {friend.they} croaked. "All forty, mind." {hero} meant to, but it was a beautiful morning, and nobody was watching, and the pebble looked perfectly happy where it was. {Hero.they} did the jobs that seemed sensible, which came to thirty-seven, and ticked the rest. Then {hero.they} went off to practise saying "{friend.sound}" in a way that might one day look good on a lunchbox.
item: There was even time to {item.use}.

page: 12
scene: place day wide wind | hero stand surprised | all | props balloon box
text: At ten past three, a delivery bicycle hit the pebble. It swerved into a gate, which should have swung open, but the hinge had stuck. The rider sailed on alone, and landed in the handcart of a man who had not been wished good morning, and who therefore hadn't stopped to scowl, and was four seconds further on than usual. The cart held six hundred jars of honey. It began to roll, quite slowly at first, towards the infants' outing.
helper: {helper} shouted a warning, but was much too far away.

page: 12
scene: place day close | hero cheer surprised +rope
text: {hero} had always wondered whether {hero.they} would be any good, and there wasn't time to find out. {Hero.they} just {friend.moved}. {Hero.they} knew every bump of the way, and where there was a rope, and a bolt that would hold, because {hero.they} had tightened it all week. The rope sang. The cart stopped, about a hand's width from a very small boy. "{friend.sound}," said {hero} faintly, and sat down. It was exactly what a {friend.kind} would have done, and it felt horrible.

page: 15
scene: place sunset wide | hero stand worried | rival stand surprised | all
text: Then came the part that {hero.they} had been imagining for years. People cheered. Somebody's mother kissed {hero.them}. A photographer arrived, and asked {hero.them} to do it again, but looking to the left. {rival} had come over specially, and was sick with envy. "A real one!" he said. "And on your first week!" Everybody agreed that it was a mercy to have a proper {friend.kind} about the place at last, instead of that old one, who never seemed to do anything.

page: 17
scene: bedroom night close | hero think worried +book
text: That night, {hero} went through the notebook, and noticed for the first time that every job had a date beside it, in faded ink. {Hero.they} looked some of them up. On each of those days, long ago, something had gone badly wrong {place.in}. It had never gone wrong in the same way twice. There were forty disasters in that little book, and every morning for thirty years, somebody had got up early and quietly not had them.

page: 12
scene: town day wide | hero stand worried +trophy | friend stand content | all
text: On Friday there was a medal, and a platform. The mayor said that {hero} was the finest {friend.kind} they had ever had. {friend} stood at the back, with a red nose, clapping. All that {hero} had to do was say thank you. "It was my fault," {hero.they} said. "I left out three jobs. I've had one emergency in one day, and {friend} has had none in thirty years. I used to think that was because it's quiet here. It's quiet here because of {friend}."
helper: {helper} had been proud before, but this was a different kind.

page: 18
scene: town day medium | friend stand surprised +trophy | hero stand content | all
text: It took the crowd some time to work this out. You could see it spreading, as each of them thought of all the things that had never happened to them. Then they turned round. {hero} climbed down, and carried the medal to the back, and {friend} looked at it as if it might go off. "What's it for?" {friend.they} asked. "Nothing," said {hero}. "Thirty years of it." {friend} said that the cold was making {friend.their} eyes run.

page: 12
scene: place sunset medium | friend sit content | hero sit sad
text: "I suppose I've failed the trial," said {hero} afterwards. "Where do you think the dates come from?" said {friend}. "Every one of those is a day when I got it wrong. Anybody can learn to {friend.skill}. What I can't teach is standing up and saying which pebble it was." {Friend.they} found a pencil, and turned to a clean page. "Well? You're the {friend.kind}." {hero} thought, and wrote, "41. Check the brake on the honey cart."
pet: {pet} looked on, like somebody witnessing a signature.

page: 16
scene: place day medium | rival stand curious | hero hold happy +book
text: {rival} turned up a few weeks later, with one arm in a sling. They had had nineteen emergencies that month, he said, and it was brilliant, obviously. It was only that eleven of them had been the same loose paving stone. He watched {hero} oil the hinge. "Does that take long to learn?" he asked, in an offhand way. {hero} said that it took about thirty years, but that he could hold the can.

page: 19
scene: place sunset wide | friend cheer laughing | hero cheer laughing
text: It isn't all hinges. On the last Friday of the month, when the Round is done and there is nobody about, they go up to {place.high} and keep their hand in. That was where {hero} first {friend.skilled}, and where {hero.they} saw {friend} do it properly, just once, against the sunset. It was far better than the posters. "Why don't you ever let people see?" {hero.they} asked. "They'd only want a reason for it," said {friend}.

page: 20
scene: place day close | hero wave happy
text: One morning in autumn, {hero} came to job nine, and said good morning as usual. The man stopped, and scowled, for the usual four seconds. Then he said, "Morning," in a voice like a drawer that has not been opened for years, and pushed a jar of honey into {hero.their} hands. {hero} reported this to {friend}, who had to sit down. It wasn't the kind of thing that gets into the paper, but they talked about it for weeks.

page: 12
scene: place day wide | hero walk happy +bucket | friend sit content
text: So now it is official. {hero} is a {friend.kind}, on Saturdays and in the holidays, and does the steep parts of the Round while {friend} admires the view. People sometimes ask what it's like, and whether {hero.they} can tell them about any adventures. {Hero.they} used to have an answer ready for that, and an expression to go with it. "Last Tuesday was pretty good," {hero.they} will say now. "What happened?" they ask. And {hero} smiles.
item: Last Tuesday, as it happens, somebody {item.used} all afternoon in perfect safety.

page: 12
scene: bedroom night close | hero hold content +book
text: The notebook lives beside {hero.their} bed. Last thing at night, {hero.they} will open the window and listen to {place}, away in the dark. There are no sirens, and nobody is shouting. There are no bicycles in the air. A great many people are brushing their teeth and thinking that it has been rather a dull day, and not one of them knows whom to thank. It is the sound of a {friend.kind} at the very top of the profession.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: There is one more job, on the inside of the back cover, and {friend} says that it is the one on which all the others depend. It has no date beside it. It just says, "Get some sleep." {hero} checked the pillow, which wasn't loose, and tightened the blanket, in case. Then {hero.they} lay back and shut {hero.their} eyes. All night long, over the roofs and the gardens and the quiet roads, nothing happened, beautifully.
