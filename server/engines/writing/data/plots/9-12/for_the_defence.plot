# The hero defends a friend who will not speak, and finds that the evidence points at the hero.
themes: mystery, friendship, mixup, school, job, secret
title: The Trial of the {friend.label}
title: {hero}, the {friend.label} and the Whole Truth
title: {hero} for the Defence
setting: {Place}, where a court is about to sit
place: any = town, forest, farm
friend: any = wolf, dragon, goat
about: who refuses to say what really happened
thing: any = clock, drum, telescope
extra: judge = owl, Judge Marchbanks, she
extra: lawyer = fox, Mr Sleek, he
extra: witness = local

page: 12
scene: place day wide | hero stand surprised | friend stand sad | props thing
text: Everybody {place.in} was proud of {thing}, so there was an uproar on Monday when {thing.they_were} found at the bottom of a slope, in a dreadful state. There was only one suspect, who had been discovered at the scene, and that was {friend.intro}. {premise} {hero} had known {friend} for years, and didn't believe a word of it. "I'll defend you," {hero.they} said. "I'd much rather you didn't," said {friend}.

page: 12
scene: place day close | hero hold curious +book | friend stand worried
text: {hero} had won every argument at home since the age of four, and was not going to be put off by a client. "Just tell me what happened." "No." "Did you do it?" "I'm not saying." "You do realise that they'll send you away?" {friend} looked at {place.high} for a long moment, like somebody learning it by heart. "Leave it alone, {hero}. Please." Naturally, {hero} went straight out and bought a notebook.
helper: {helper} agreed to act as the legal team, in return for snacks.
pet: {pet} took a seat on the evidence, and had to be moved.

page: 13
scene: place day medium | lawyer stand content | hero stand worried
text: The other side had hired {lawyer}, a fox who had never lost a case, and who had once persuaded a hen to apologise to him. He stopped {hero} beside {place.spot1} to offer some friendly advice. "Never ask a question unless you already know the answer," he said. "The truth is like a cellar. People go down there looking for one thing, and they find all sorts." {hero} thanked him coldly, and wrote "smug" in the notebook.

page: 12
scene: place day wide | judge stand content | lawyer point happy | hero think worried | friend stand sad
text: The trial opened on Wednesday, before {judge}. It went badly from the start. {lawyer} proved that {friend} had been there, that {friend} had been covered in dust, and that {friend} had said "{friend.sound}" in a guilty tone of voice. {hero} objected eleven times, and was told that "he's being annoying" was not a legal objection. By lunchtime, the jury of {place.locals} had stopped taking notes. The judge allowed one more day for the defence to find something.
item: During the break they {item.used}, but {hero} couldn't concentrate.

page: 12
scene: place day close | hero think worried | friend stand sad
text: "You might at least try to look innocent," said {hero}, afterwards. {friend} had a go, and it was worse. The trouble was that {friend} had a reputation. {Friend.they} had once been near a window when it broke, and ever since then, things had tended to be {friend.their} fault. {hero} had always thought that this was unfair, in the comfortable way of somebody whom it never happened to. "I'm going to find out who really did it," {hero.they} said. {friend} shut {friend.their} eyes.

page: 12
scene: place sunset medium | hero hold curious +magnifier | props rope
text: So {hero} went back to the slope, and examined it a centimetre at a time. There were two sets of marks. One had been made by {thing}, coming down, and the other by {friend}, and here was the odd part: {friend}'s began at the bottom. {Friend.they} had been underneath, trying to stop the fall. At the top, {hero} found the rope that should have kept everything in place. It wasn't cut, or even frayed. It had simply come undone.
helper: "Somebody tied that in a hurry," remarked {helper}.

page: 14
scene: place sunset close | witness stand curious | hero hold curious +book
text: The only witness was an elderly {witness.kind}, whom nobody had bothered to question because it took so long. After forty minutes on the subject of {witness.their} knees, {witness.they} mentioned that {friend} had done something peculiar after the crash. "Went straight up to the top, and stared at that rope, and then tried to kick dust over it. Looked quite ill." {hero} underlined this twice. So {friend} was protecting somebody! It only remained to discover what sort of coward would allow it.

page: 17
scene: kitchen night medium | hero point happy | all | props book
text: That evening, {hero} composed a speech about the real culprit, and performed it several times at supper. It contained the words "spineless" and "skulking", and there was a pause near the end for the jury to gasp. It was the best thing that {hero} had ever written. There is a special pleasure in being furious on somebody else's behalf, because you get all the fun of being angry while feeling like a good person, and {hero} had second helpings.
helper: {helper} gasped in the right place, to be supportive.

page: 12
scene: bedroom night close | hero hold surprised +rope
text: Late that night, {hero} took out the rope for another look. The knot was an unusual one, a sort of bow with an extra loop, and {hero.they} felt sure that {hero.they} had seen it somewhere. Then {hero.they} glanced down at {hero.their} own shoelaces. On Sunday, {hero} had been the last to have a turn. {Hero.they} had {thing.used}, and then it had been time for tea, and {hero.they} had tied everything up again very quickly. The room went perfectly still.

page: 12
scene: bedroom night wide | hero think worried | in bed
text: The awful part was that {hero} could still win. The marks on the slope were enough to clear {friend}, or very nearly, and nobody else knew about the knot. The rope could go in the bin. People might always wonder about {friend}, of course, and go a bit quiet when {friend.they} came by, but that wasn't so bad, was it? {hero} argued the case brilliantly until two in the morning. It was the first argument {hero.they} had ever lost.
pet: {pet} watched from across the room, like a very small jury.

page: 15
scene: place day close | hero stand sad | friend stand worried
text: "You recognised my knot," said {hero}, outside the court. {friend} sighed. "I was there when you invented it." "Why didn't you say?" "Because everybody already thinks I'm the sort who breaks things. It wouldn't cost me much. But they all think you're marvellous, and you like it so much." It was said without any sting at all, which made it worse. {hero} had not known that you could be so well understood and so ashamed at the same time.

page: 12
scene: place day wide | hero point content | judge stand surprised | lawyer stand surprised | friend stand worried
text: In the morning, {hero} showed the court the marks on the slope, and saw the jury begin to waver. {Hero.they} could have stopped there. "The defence calls one more witness," {hero.they} said, and crossed to the witness box, and turned round. "It was my knot. I was in a hurry, and I didn't check it. {friend} tried to save {thing}, and then tried to save me." {hero}'s voice wobbled, but it reached the back row.

page: 18
scene: place day medium | lawyer think curious | hero stand worried
text: {lawyer} rose to cross-examine, and {hero} braced for it. "When did you find this out?" "Last night." "Did anybody else know that you had the rope?" "No." "So you could have said nothing, and won?" "Yes." The fox studied {hero.them} for some time, with the expression of an expert who has been shown a trick that he can't do. "No further questions," he said, and then, much more quietly, "I did warn you about the cellar."

page: 12
scene: place day close | judge point content | hero stand sad
text: {judge} polished her spectacles. "A careless knot is an accident," she said, "and you will help with the repairs. But I have a more serious matter to consider. Fifty of us were ready to send away a neighbour, because {friend.they} looked like the type. Only one person went and examined the slope." She gazed round the court until even the jury was studying its feet. "I find the rest of us guilty. We shall all be helping with the repairs."

page: 12
scene: place day wide | hero hold happy +paintbrush | friend cheer happy | all | props thing
text: It took three weekends. {hero} had expected to be stared at, and was, a little, but it wore off faster than {hero.they} had feared. Meanwhile, people kept sidling up to {friend} with gifts of {friend.food}, and mumbling. At one difficult moment, {friend} {friend.skilled}, which turned out to be exactly what was needed, and everybody said that they had always admired it. By the end, {thing} looked better than before.
helper: {helper} checked every single knot, twice.
item: When the work was done, they all {item.used} together.

page: 16
scene: place sunset medium | hero think content | friend stand content
text: Something had changed, though. {hero} was no longer the person who was always right, and had assumed that this would feel like losing a tooth. In fact, it was more like taking off a tight pair of shoes. The following week, in the middle of an argument, {hero.they} tried saying, "Actually, you may have a point," just to see what would happen. The other person was so startled that they immediately agreed with everything.

page: 19
scene: place sunset wide | lawyer wave content | hero stand laughing
text: A card arrived from {lawyer}, offering {hero} a job in about twelve years' time. "You are the only opponent who has ever beaten me by confessing," it said. "I have looked through all my books, and there is no defence against it. Kindly do not tell anybody else." {hero} pinned it up at home, next to the page of the notebook that said "smug", and after some thought added "fairly".

page: 12
scene: place sunset close | hero hug content | friend hug content
text: "Promise me something," said {hero}, when they finally had {place} to themselves. "Don't ever do that again. If I've done something, I want to know about it." "Even if it's horrible?" "Especially then. And you're not the sort who breaks things. You're the sort who gets underneath them." {friend} thought this over, and seemed to grow slightly. "You really are very good at arguing," {friend.they} said. "I know," said {hero}.

page: 20
scene: place night medium | friend point happy | hero hold curious +rope
text: Before they went home, {friend} talked {hero.them} through a proper knot, the kind that sailors use. It took nine attempts. The curious thing about it, {friend} explained, was that the more strain you put on it, the tighter it held. {hero} gave it a tug, and then leaned back with all {hero.their} weight, and it didn't shift at all. Neither of them said that it reminded them of anything, because neither of them needed to.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: That night, the court inside {hero}'s head, which usually sat until very late, found that it had no business to discuss. The jury collected its coats. The judge put her spectacles away in their case, and somebody went round turning off the lamps, one after another. {hero} lay listening to the quiet, with nothing to prove to anybody. The defence, at long last, rested, and it went on resting until morning.
