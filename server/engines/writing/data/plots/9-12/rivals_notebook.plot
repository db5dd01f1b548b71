# The hero finds a rival's notebook, and it is all about the hero.
themes: sport, contest, race, dance, music, art
title: {hero} and the Secret of {activity}
title: Second Best at {activity}
title: The Green Notebook
setting: {Place}, in the week before the final
place: any = park, school, beach
activity: any = football, skateboarding, dancing
extra: rival = girl, Thandi, she
extra: coach = old man, Mr Brannigan, he

page: 12
scene: place day wide | hero stand worried +activity | rival cheer content
text: {hero} would have been the best at {activity} for miles around, if it had not been for {rival}. {premise} She had turned up {place.in} two years ago, with a green notebook and no expression, and had been slightly better ever since. She never boasted, which {hero} considered the most conceited thing about her. When she won, she just nodded and wrote something down. {hero} had spent many hours imagining what it was, and none of it was flattering.

page: 12
scene: place day medium | coach point content | hero stand curious +activity | rival stand content
text: The regional final was on Saturday, and there was only one place. "It'll be one of you two," said {coach}, who had been teaching {activity} since before it was in colour. {hero} had a plan, which was to {activity.trick}, perfectly, at the moment when it mattered most. So far, it worked about one time in three. Something went wrong at the last instant, and {hero.they} couldn't find out what, however many times {hero.they} tried.
helper: {helper} had watched so many attempts that they were turning up in dreams.
pet: {pet} attended every practice, and had no useful suggestions.

page: 13
scene: bedroom night close | hero think worried | in bed
text: It had not always been like this. {hero} could remember when {activity} had been simply the best part of the week, like a window being opened. Now it was a sum, and the answer was always {rival}. If {hero.they} did well, {hero.they} looked to see whether she had noticed, and if {hero.they} did badly, {hero.they} looked even faster. {Hero.they} knew the back of her head better than {hero.their} own face. It was like having a lodger who never paid any rent.

page: 12
scene: place sunset close | hero hold surprised +book
text: On Tuesday, {hero} stayed late, and was the last to leave. That was how {hero.they} came to see a corner of something green, sticking out from behind {place.spot1}. {Hero.they} picked it up, only to keep it from getting damp. Everything that {rival} knew must be in there, every secret and every weakness, four days before the final. There was nobody in sight, and {hero} watched {hero.their} own hands put it into {hero.their} bag, as if they were someone else's.

page: 14
scene: kitchen night medium | hero sit worried | all | props backpack
text: The bag sat in the corner all through supper, getting louder. {hero} had decided not to read the notebook, and had then decided to look only at the first page, to check whose it was. That was just being responsible. And if it happened to fall open somewhere else, that would be the fault of the binding. It is remarkable how many small, reasonable steps there are between a person and something that they would never do.
helper: {helper} asked why {hero} kept looking at the corner.

page: 12
scene: bedroom night medium | hero hold surprised +book | props lantern
text: {hero} read it under the covers, and it was not about {rival} at all. "{hero} did a new thing today," said the first page. "Tried it for three hours. Can't." It continued like that for two years, with careful diagrams of {hero}, covered in arrows. "How does {hero} make it look like fun?" she had written, and later, "Won again, but only because I don't take risks. {hero} will pass me by summer. Felt sick all day."

page: 17
scene: bedroom night close | hero think sad | props book
text: There were other things, too, that {hero} had no business knowing. She got up at half past five to practise. She kept her face still because otherwise she would cry, and she had once been told that it put people off. On the day of {hero}'s birthday party, to which {hero.they} had invited everybody else, the entry said only, "Extra practice. Good to have the place to myself." The pen had gone through the paper a little.

page: 12
scene: bedroom night wide | hero hold worried +book | in bed
text: The last entry was dated that afternoon. "Have worked out why {hero} can't {activity.trick}. Holds breath and looks at me, just before. Would get it every time otherwise. Ought to say. If I say, I'll lose. Don't know what to do." {hero} closed the notebook, realising that {hero.they} had the answer now, and need only drop the thing back where {hero.they} had found it. It was the perfect crime, and {hero.they} felt as though {hero.they} had swallowed it.
pet: {pet} looked at {hero.them} steadily until {hero.they} turned off the light.

page: 12
scene: bedroom night close | hero think sad | props book
text: {hero} tried to get the old feeling back, because it would have made everything so much simpler. For two years, {hero.they} had been competing against a sort of machine, which never got tired and never minded, and you can do what you like to a machine. Now there was only a girl, lying awake a few streets away, who had found out how to make {hero} better and was worrying about whether to say. She had not decided yet. It occurred to {hero} that she had, at least, got as far as worrying.

page: 15
scene: place day wide | rival stand worried | hero stand worried +activity
text: On Wednesday, {rival} was there before anybody, going over {place.ground} a step at a time. She didn't say what she was looking for. When practice began, she made mistakes that {hero} had never seen her make, one after another, with her face as blank as a plate. A week ago, this would have been a dream come true. {hero} tried to enjoy it, as an experiment, and it was like chewing silver paper.

page: 12
scene: place day close | hero hold sad +book | rival stand surprised
text: {hero} could have said that {hero.they} had only just found it, and had the sentence all ready. "This is yours," {hero.they} said instead, "and I read it, all of it. I shouldn't have." {rival} went white, and then a painful red. "So now you know," she said. "Yes. And it isn't fair unless you know too." {hero} took a breath. "I've thought about you every day for two years. I thought that you never noticed me at all."

page: 12
scene: place day medium | hero point content | rival think curious
text: "And you rush the beginning," {hero} went on, before {hero.they} could think better of it. "It only happens when you're nervous. It's the only thing you do wrong, and I've been saving it up to use against you. If you counted two first, nobody could touch you." {rival} stared. "Why would you tell me that? Now I might win." "You might," said {hero}. "But I took one of yours." She was silent for a while, and then she said, "Show me."
item: Neither of them knew what to do next, so they {item.used}, which helped.

page: 18
scene: place sunset wide | hero cheer laughing +activity | rival cheer happy | coach stand content
text: They practised together for the rest of the week, and it was like finally meeting the other person who speaks your language. No one else had ever cared so much about such tiny things. They spent a blissful hour disagreeing about {activity.gear}. She turned out to have a laugh like a hiccup, and {hero} turned out to be able to take criticism, in small pieces. {coach} watched from a distance. "Two years," he remarked to nobody. "I've had quicker glaciers."

page: 12
scene: place day wide | hero cheer happy +activity | rival stand curious | all
text: On Saturday, half the county seemed to be {place.in}. {rival} went first, counted two, and was better than she had ever been in her life. When it was {hero}'s turn, {hero.they} felt the old tug, like a hook in the side of {hero.their} head, to look round and see what she was thinking. But {hero.they} already knew. {Hero.they} breathed out, kept {hero.their} eyes where they belonged, and {activity.tricked}, as easily as signing {hero.their} name.
helper: {helper} made a noise that was heard in the car park.

page: 12
scene: place sunset medium | rival hold surprised +trophy | hero stand content | coach stand happy
text: The judges took a long time, and gave it to {rival}, by half a point. It was almost certainly the half point that {hero} had handed her. {Hero.they} waited for the usual black feeling, and it did come, but it was smaller than expected, and it had to share the room. {Hero.they} had just done the best thing {hero.they} had ever done, and the one person who could tell exactly how good it was had been jumping up and down.

page: 16
scene: place sunset close | coach stand content | hero sit curious
text: "Sorry you told her?" asked {coach}, as they were packing up. {hero} gave it some honest thought. "A bit," {hero.they} said. "Good. I wouldn't believe you otherwise." He zipped up his bag. "I've had plenty of champions, you know, and most of them stopped at fifteen, because there was nobody left to chase. Anyone can get a medal. A really good enemy comes along about once in a lifetime, and you want to look after her."

page: 12
scene: place day wide | hero cheer laughing +activity | rival cheer laughing
text: They are still rivals, and if anything, it has got worse, since they now meet three times a week to do it properly. {hero} has won twice and {rival} three times, not that anybody is counting, and each of them reports the other's faults at once, with relish. But somewhere along the way, {activity} has turned back into the best part of the week. The window is open again.
item: Last week they {item.used}, and managed to make that competitive as well.
helper: {helper} now has to cheer for both of them.

page: 19
scene: town day medium | hero cheer happy | rival wave happy | props letter
text: {hero} went to watch her in the next round, with a banner. It was strange to want her to do well, like stroking a cat backwards, but {hero.they} got used to it. She came ninth, behind eight people with no expressions, some of whom had notebooks. On the way home, {rival} wondered aloud whether they all felt sick, too. "Bound to," said {hero}. They looked at each other. It made the whole world seem suddenly much less well defended.

page: 20
scene: bedroom sunset close | hero hold happy +book | props gift
text: On {hero}'s next birthday, {rival} was the first to arrive, and handed over a flat parcel without meeting {hero.their} eye. It was a notebook, a blue one. She had already filled in the first page, with a list of eleven things that {hero} was doing wrong, and a diagram. Right at the bottom, very small, was number twelve. "Makes it look like fun," it said. "Do not correct this one."

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, {hero} ached pleasantly all over. A few streets away, somebody else was setting her alarm for half past five, and for once it was a comfortable thought, like knowing that there is a light on in a lighthouse. There would be time to catch her up tomorrow. {hero} went through it all once more, slowly, in the dark, and got it exactly right. Then {hero.they} remembered to breathe out, and that was that.
