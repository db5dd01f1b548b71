# Something that everybody relies on resigns, and only the hero, who is also relied on, sees why.
genre: missing
themes: lost
title: The Week Without {topic}
title: {hero} and the Search for {topic}
title: No Trouble at All
setting: {Place}, with a gap where something used to be
place: any = town, park
topic: any = the colours, the music
extra: minister = man, Sir Hector Bloat, he
extra: clerk = old woman, Miss Ember, she

page: 12
scene: place day wide | hero stand surprised
text: {hero} was the sort of person who is described as no trouble. {Hero.they} handed things in on time, and was put next to difficult people to calm them down. Teachers generally learned {hero.their} name around Easter. Such people notice a good deal, having the leisure, and so {hero.they} had thought for some time that there was something tired about {topic}. But it was still a shock when it happened. {premise} There wasn't even a mark to show where {topic.they} had been.

page: 12
scene: town day wide | hero walk worried | all
text: You might think that you could manage without {topic}. Everybody did, until about half past nine. Then they began to find out how many other things had been leaning on {topic.them}, like books on a shelf when you take out the one at the end. People kept starting sentences and stopping. They stood about in the street, patting their pockets. By evening the shops had sold out of everything that was at all similar, and none of it was any good.
helper: {helper} kept turning to look, out of habit, and then remembering.
pet: {pet} searched the same corner again and again.

page: 12
scene: town day medium | minister point worried | hero stand curious
text: The government sent {minister}, who had a voice like a wardrobe falling downstairs. He announced that {topic} had been stolen, that he had a good idea who by, and that there would be a reward. Ports were watched. Lorries were searched. {hero} put up a hand, and said that perhaps {topic} had simply left. "Left?" said {minister}. "Nonsense. Never given us a moment's trouble." He looked straight over {hero}'s head, and asked if there were any real questions.

page: 13
scene: town day close | hero think curious | minister hold happy +box
text: On Wednesday, a company brought out a replacement. It came in a tin, and the advertisements said that nine out of ten people couldn't tell it from {topic}. {hero} never met any of the nine. It worked for about a minute, if you didn't pay attention, and left a faint taste of pennies. The worst of it was that it made you remember the real thing so clearly. All over town, people were opening tins and bursting into tears.

page: 12
scene: place day medium | hero walk curious +backpack
text: {hero} did not join the search parties, which were all looking in exciting places. Instead {hero.they} asked {hero.themself} a question. Where would you go, if you wanted to find out how long it would take for anybody to come? {Hero.they} happened to know the answer, having once spent most of a party in a cloakroom. You wouldn't go far. You would go somewhere dull and close by, where you could still hear what people were saying about you.
item: {Hero.they} {item.used} while {hero.they} thought it through, and nobody asked what {hero.they_were} up to.

page: 14
scene: library day wide | clerk stand content | hero stand curious | props umbrella box
text: The Lost Property Office was behind the bus station, and the searchers had run past it eleven times. It was kept by {clerk}, who was knitting. "Has anybody handed in {topic}?" asked {hero}. "Not handed in," said {clerk}. "There are two kinds of lost, you know. There's the kind that gets dropped, and the kind that comes in by itself and sits down." She looked at {hero} over her glasses. "Which are you?" "I'm just visiting," said {hero}. "That's what they all say."

page: 12
scene: library day medium | hero stand surprised | props umbrella box
text: {Hero.they} found {topic} in the back room of the Lost Property Office, between the umbrellas and a stuffed pike. It is hard to describe, because nobody had ever seen {topic} off duty before. {hero} had expected something bigger. "If you've come about the reward," said {topic}, "you should know that I have resigned." The voice was perfectly familiar, although {hero} had never heard it. "I sent a letter. I don't suppose that anybody opened it."

page: 12
scene: library day close | hero sit curious | props umbrella
text: {hero} sat down on a suitcase. "Was it the hours?" "I don't mind the hours," said {topic}. "I like the work. But I have turned up every day since the world began, and do you know who gets talked about? Earthquakes. Comets. Anything that comes once in a hundred years and breaks something. If you do a thing properly for long enough, you turn invisible. I don't expect you to understand." "No," said {hero}. "They put me next to difficult people."

page: 17
scene: library sunset medium | hero sit laughing | clerk hold content +cup | props umbrella
text: There was a silence, of a new kind. "Do they tell you that you're a pleasure to have?" asked {topic}. "In class," said {hero}. "Every report." "And that they never need to worry about you?" "As if it were a present." They went on like that for two hours, and {clerk} brought in some tea. {hero} had never complained before, and was surprised to find that {hero.they} had it all ready, in order, like clothes laid out for a journey.

page: 12
scene: place sunset wide | hero walk worried
text: {hero} walked home by way of {place.path}, with a problem. One telephone call would do it. There would be vans and nets, and {topic} would be back at work by morning, with a lock on the door. {hero} would get the reward, and be on the news, and everybody would know {hero.their} name long before Easter. {Hero.they} wanted that so much that it was embarrassing. But {hero.they} remembered the cloakroom, and that being found had not been the point.
pet: At home, {pet} looked up at once, as always. That helped.

page: 15
scene: town night close | hero hold worried +letter
text: The letter was in the town hall, at the bottom of a tray marked NOT URGENT. {hero} simply walked in and took it, since nobody ever stopped {hero.them} from going anywhere. It was dated three years ago. It did not say anything about resigning. It said, in small, neat writing, that {topic} hoped everything was satisfactory, and would be glad to hear, if anybody had a moment. Underneath were two more, just the same, and then a short one.

page: 12
scene: town day wide | hero point worried | minister stand surprised | all
text: Next day, there was a public meeting. {hero} put up a hand, and was ignored. So {hero.they} stood on a chair and, for the first time ever, was trouble. "I know where to find {topic}," {hero.they} shouted, "and I'm not telling you!" There was uproar. {minister} threatened several kinds of punishment. "You can write," said {hero}, whose knees were shaking. "I'll deliver it. But not to say come back. Say what you noticed. If you didn't notice anything, start now."
helper: {helper} had never heard that voice before, and cheered.

page: 18
scene: town sunset medium | minister sit sad +letter | hero stand content
text: {minister} was the last to finish. His first attempt began "It has come to my attention", and {hero} handed it back. So did the second. He sat on in the empty hall with his tie undone, and at last he wrote three lines about {topic} and a morning when he was five, at his grandmother's house. "I haven't thought of that for sixty years," he said, in quite a small voice. "Will it do?" {hero} said that it would.

page: 12
scene: library sunset wide | hero hold content +letter | clerk stand happy | props box letter
text: There were four thousand letters, and {hero} read them all aloud among the umbrellas. Hardly any were about grand occasions. They were about {topic} on a wet Monday, or in a hospital, or once on the top of a bus. It seemed that people had been noticing all along, somewhere at the back of their minds, and had just never thought of it as news. "Read the bus one again," said {topic}. And then, a good deal later, "I suppose I left things in rather a mess."
item: When {hero.their} voice gave out, {hero} {item.used} for a bit, and then went on.

page: 12
scene: place day wide | hero cheer laughing | minister cheer happy | all
text: Nobody saw {topic} come back. It was simply that, on Sunday morning, there {topic.they_were}, in all the usual places, as if nothing had happened. People came out {place.to} in their dressing gowns. They didn't cheer, exactly. It was more like the sound that you make on getting into a hot bath. {hero} never claimed the reward, and the newspaper, which mentioned a local child, got {hero.their} name wrong. {Hero.they} wrote in and corrected it.
helper: {helper} kept the cutting anyway, and the correction too.

page: 16
scene: school day medium | hero stand happy | props book
text: On Monday, {hero} was asked to move next to somebody difficult. "I'd rather not, this time," {hero.they} said. "I'd like to sit by the window, with my friends." The teacher looked as though the radiator had spoken. Then she looked again, properly, for about three seconds, and said that that seemed fair. It had been that easy all along. {hero} couldn't decide whether to be delighted or furious, and settled on a bit of each.

page: 19
scene: town day close | hero hold content +letter | clerk wave happy
text: {hero} has taken to writing short notes. One went to the man who unlocks the park, and one to the woman who drives the early bus. One went to {clerk}, who read it twice and said that she had something in her eye. They are never more than a line or two, and they only say what {hero.they} noticed. It is alarming how many people turn out to have been on the point of going to sit among the umbrellas.

page: 20
scene: place sunset wide | hero sit content
text: Sometimes, in the evening, {hero.they} will go and sit beside {place.spot2}, and keep {topic} company. They don't talk, now that one of them is back on duty. But there are moments when {topic} will do something particularly fine, with a little flourish at the end, at a time when nobody else could possibly be looking. "I saw that," says {hero}. And the whole evening seems to go slightly pink with pleasure.

page: 12
scene: bedroom night close | hero hold surprised +letter
text: A week later, there was an envelope on {hero}'s pillow, with no stamp. The writing was small and neat. "You hold doors for people who don't look round," it said. "You laugh at jokes that are going badly. You always take the broken biscuit. I have been there every day, you know, and I thought that you might be glad to hear." It was signed by {topic}. {hero} read it until {hero.they} had it by heart, and then once more.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: Then {hero.they} turned out the lamp, and lay listening to all the things that were no trouble. The roof was keeping off the sky. The floor was holding up the bed. {Hero.their} own heart was going along quietly in the dark, as it had every second of {hero.their} life, without once being thanked. "I noticed," {hero.they} told them all. And here came sleep, punctual as ever, asking for nothing. {hero} just had time to notice that, too.
