# The hero improves the insults in a feud, and must admit it when the two sides meet.
themes: kindness, grumpy, noise, mixup, food, nature, dance
title: {hero}, the {friend.label} and the Great Feud
title: A Message for the {friend.label}
title: What They Meant to Say
setting: {Place}, with a line down the middle
place: any = farm, forest, beach
friend: any = bear, crab, dragon
about: who has not spoken to the neighbour for seven years
thing: any = drum, trampoline, cake
extra: foe = goat, Mrs Haversack, she

page: 12
scene: place day wide | hero stand curious | friend stand sad | foe stand sad | props rope
text: A white line had been painted down the middle of {place}, straight over {place.spot1}. On one side lived a goat called {foe}, and on the other lived {friend.intro}. {premise} They had not spoken for seven years. However, they had a great deal to say, so they employed a messenger, and that summer the job went to {hero}. It paid very little, and the previous messenger had left to do something more restful, with explosions.

page: 12
scene: place day medium | friend point worried | hero hold worried +book | props thing
text: The quarrel was about {thing}, which lay exactly on the line, and which neither would let the other touch. "Tell that goat," said {friend}, on the first morning, "that she has the manners of a drain, and that her singing makes my {friend.part} ache." {hero} carried this across, and came back with, "Tell that {friend.kind} that I have met more interesting puddles." By the end of the week, {hero.they} felt like a pipe that something nasty was being pumped through.
helper: {helper} said that it was making {hero} quite snappish at home.
pet: {pet} ignored the line completely, and was popular on both sides.

page: 13
scene: place day close | hero think curious | friend stand content
text: The odd thing was that they were both perfectly nice. {friend} always asked after {hero}'s family, and remembered the answers. {foe} made wonderful flapjacks. It was only when the other one was mentioned that their faces closed up like shops. And they mentioned each other constantly. {friend} knew what time the goat got up, what she was reading and when she had a cough. {hero} had known best friends who took less interest.

page: 12
scene: place day wide | foe stand surprised | hero stand worried
text: It began by accident. One hot afternoon, {friend} said, "Tell her that her cough is keeping me awake, and she should do something about it," and {hero}, who was tired, delivered it as, "{friend} hopes that your cough is better." {foe} opened her mouth and shut it again. "Oh," she said. "Well. Tell {friend.them} to mind {friend.their} own business." {hero} went slowly back across the line. "She says thank you for asking," {hero.they} said.

page: 12
scene: place day close | friend stand surprised | hero stand curious
text: {friend} was so taken aback that {friend.they} asked to hear it again. "She thanked me? What's she up to?" {friend} {friend.moved} up and down beside the line for some time, muttering, and finally said, "Well, you can tell her that honey is good for it, not that I care." {hero} delivered the first half. All the way home, {hero.they} kept expecting to feel guilty, but what {hero.they} mostly felt was the thrill of somebody who has leaned on an enormous, rusty machine, and felt one of the wheels move.

page: 14
scene: bedroom night close | hero hold happy +book | props lantern
text: {hero} had discovered a talent. It was not exactly lying, {hero.they} told {hero.themself}; it was more like translating from a foreign language. "Your side is a disgrace" became "Do you need any help?" "I saw you showing off" became "I saw you." {Hero.they} kept a dictionary in the back of {hero.their} notebook, so as to be consistent. Lying in bed, {hero.they} wondered whether there was a prize for this sort of thing, and whether you had to make a speech.

page: 12
scene: place day medium | friend stand happy | hero stand laughing | props basket flower
text: It worked alarmingly well. Within a fortnight, a parcel of {friend.food} had been left on the line, with no note. {friend} responded by coming right up to the edge, where {friend.they} {friend.skilled}, in a manner that could have been meant for anybody. The real messages were still fairly rude, from habit, but {hero} hardly listened to those any more. {Hero.they} had begun adding compliments of {hero.their} own, and, on one reckless occasion, a short poem.
item: One evening, on their separate sides, they both {item.used} at the same time, and pretended that it was a coincidence.

page: 17
scene: place sunset close | friend stand content | hero stand worried
text: "I've been thinking about that poem," said {friend}. "I never knew she had it in her. To think that all these years, I've been quarrelling with somebody who could rhyme ‘neighbour' with ‘light sabre'." {Friend.they} had it by heart, and had been saying it over at night. {hero} felt the first cold trickle of doubt. {friend} was becoming very fond of somebody, that was clear. The trouble was that the somebody didn't exist, and was being operated by {hero}.

page: 12
scene: place day wide | hero stand surprised | friend cheer happy
text: Then, on a Thursday, disaster struck. "I shan't be needing you tomorrow," said {friend}. "I'm going to go over and thank her myself, for all those lovely things she said." {hero} crossed the line in a daze, and found {foe} brushing her beard. She had had the same idea. They would meet at noon, and it would take them about two sentences to find out. Then they would each have been made a fool of, and the feud would last for ever.
helper: "You could always tell them first," said {helper}, which was not the sort of help that {hero} wanted.

page: 15
scene: bedroom night wide | hero think worried | in bed
text: {hero} spent the night making plans. {Hero.they} could say that one of them had something catching. {Hero.they} could offer to interpret, on the grounds that they had grown apart and now had different accents. Each plan needed two more to hold it up, and by three in the morning the whole thing looked like a tower of chairs. The worst of it was that {hero.they} had meant so well. {Hero.they} had always supposed that this would be more of a protection.

page: 12
scene: place day close | hero think surprised +book
text: At dawn, {hero} went through the notebook, where {hero.they} had taken down the real messages word for word. {Hero.they} had never read them all together. "Her roof is leaking, and it's an eyesore." "That {friend.kind} isn't eating properly, and it's putting me off my lunch." "Tell her to wear a scarf, she looks ridiculous shivering." There were pages and pages of it. {hero} sat back. {Hero.they} had thought that {hero.they_were} making the kindness up, and all {hero.they} had done was peel it.
pet: {pet} had known this all along.

page: 12
scene: place day wide | hero stand worried | friend stand surprised | foe stand surprised | props thing
text: At noon, they advanced from opposite sides, smiling nervously. {hero} got between them. "Before you start," {hero.they} said, "I changed your messages, nearly all of them, and the poem was me. I had no right to, and I'm sorry." The smiles went out like candles. It would have been a good moment to leave, but {hero} opened the notebook. "You ought to have what you really said. I'm going to read it out, and I'd like you to listen to what it's about."

page: 18
scene: place day medium | friend stand worried | foe stand worried | hero hold content +book
text: It took twenty-five minutes, and it was the rudest speech ever made {place.in}. {hero} read it in a flat, clear voice, leaving nothing out. At first they both bristled. But it is hard to hear, forty times in a row, that somebody has noticed exactly when you were cold, or tired, or off your food, without beginning to wonder. Around page nine, {foe} got out a handkerchief. Around page twelve, {friend} said, "I did think that roof was dangerous."

page: 12
scene: place day close | friend stand curious | foe stand content
text: There was a long silence when it was over. "You noticed my cough," said {foe}. "I could hardly miss it," said {friend}. "You sounded like a gate." "Seven years, and you never missed a day." "Well, somebody had to keep an eye on you, you obstinate old doormat." It was the first time that they had spoken directly, and {hero} winced. But the goat's eyes were shining. "Oh, I have missed this," she said. "That poem was dreadfully soppy."

page: 12
scene: place sunset wide | friend cheer laughing | foe cheer laughing | hero cheer happy | all | props thing
text: Neither of them could remember who had really owned {thing}, and it emerged that it had never been the point. One of them had once forgotten the other's birthday, and had been too ashamed to mention it. That afternoon, they {thing.used} together, criticising each other's technique throughout. Nobody scrubbed out the line, but it is surprising how quickly paint wears away when two people keep crossing it to say one more thing.
item: Later they all {item.used}, and argued happily about who had started it.
helper: {helper} brought tea for everybody, and earplugs.

page: 16
scene: place sunset medium | friend point content | hero stand sad
text: {hero} was not let off. "It was kindly meant," said {friend}, "but for three weeks I didn't know who I was talking to, and that's a lonely thing to find out. You thought that we couldn't manage the real ones." {hero} said that this was true. "Next time, you might try asking, ‘Is that what you want me to say?'" It was such a small, obvious question that {hero} felt quite winded. It would have fitted on a stamp.

page: 12
scene: place sunset close | hero hold content +book | friend stand happy | foe stand happy
text: The messenger was dismissed, naturally, there being no further need for one. They gave {hero} a reference, which they had written together, with a lot of crossing out. "This child is interfering, dishonest and a shocking poet," it said, "and should not be allowed to go home without a coat in this weather." {hero} read it twice, and found that {hero.they} had to blink rather hard. {Hero.they} had become fluent, and didn't need the dictionary.

page: 19
scene: kitchen night medium | hero sit curious | all
text: The language turned out to be spoken more widely than {hero} had realised. Once you had the ear for it, you heard it everywhere, at bus stops and in supermarkets, and particularly at home. "Have you done your teeth?" was a bit of it, and so was "What time do you call this?" Even "I'm not going to tell you again" could be translated, with care. It nearly always came out as the same three words.

page: 20
scene: place night wide | hero wave content
text: On still evenings, if you go {place.to}, you can hear two voices drifting over from beside {place.spot2}. "You're doing it wrong." "I was doing it before you were thought of." "Then you've had longer to get it right." Visitors sometimes ask whether somebody ought to go and separate them. {hero} tells them not to worry, and stays a little longer to listen, as you might to a pair of nightingales who happened to have sore throats.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: "Lights out," called a voice, that night, "and I mean it." {hero} lay back and turned this over, admiring the workmanship. "I love you too," {hero.they} called, and there was a surprised pause on the landing. Then the house grew quiet. There were no more messages to carry, and nothing that needed improving. The wind was saying something to the trees, over and over, and {hero} left it exactly as it was, and slept.
