# The hero checks the inner forecaster's record, and goes ahead in spite of the forecast.
lessons: worry, shy, dark, sleep, doctor, dentist, separation
title: {hero} and the Forecaster
title: A Strong Chance of Disaster
title: {hero}'s Long-Range Forecast
setting: {Place}, with storms expected
place: any = park, school
extra: voice = owl, the Forecaster, he
extra: lady = woman, Captain Rourke, she

page: 12
scene: bedroom night wide | hero think worried | voice point worried | in bed
text: {hero} had a sort of weather forecaster living in {hero.their} head. He came on last thing at night, in a brown suit, and pointed at a map of tomorrow. "Disaster will be spreading from the west," he would say, "with scattered embarrassment, turning to doom by lunchtime." He had always been there, but lately he had been getting a programme of his own. {premise} {hero} had never mentioned him to anybody, in case it turned out that other people had music.

page: 12
scene: place day medium | hero stand worried | voice stand worried
text: The thing was that he sounded so well informed. He knew exactly what could go wrong, and what everybody would think, and he could do it with diagrams. When he issued a warning, {hero}'s stomach dropped and {hero.their} hands went cold, and it seemed only sensible to stay away from whatever it was. There was always a lovely moment of relief. "That was close," the Forecaster would say, and the next day he would warn {hero.them} about something slightly smaller.
helper: {helper} had noticed how often {hero} had a tummy ache these days.
pet: {pet} never thought further ahead than dinner, and {hero} envied that.

page: 12
scene: kitchen day medium | hero sit worried | voice point worried | props bowl
text: From the outside, none of this showed. {hero} was generally thought to be sensible, and rather quiet, and people had no idea that they were having breakfast with somebody who had already lived through the day four times. It was exhausting, like having a second job. {Hero.they} sometimes asked, in a casual way, whether everything was going to be all right, and heard that of course it was. That worked for about as long as a peppermint. Then the Forecaster would clear his throat, and point out that they would say that, wouldn't they?

page: 13
scene: bedroom day close | hero think sad | props map
text: If {hero} had drawn a map of the places that were still safe, it would have looked like an island with the tide coming in. First a few rocks had gone, which {hero.they} had never much cared for anyway. Then it was putting {hero.their} hand up, and then other people's houses. Each piece had seemed a small price for a quiet evening. But the evenings were no quieter, and {hero} was beginning to have to stand with {hero.their} feet rather close together.

page: 12
scene: place day wide | hero sit sad | voice stand content
text: Now there was something coming on Friday that {hero} really couldn't get out of, and the Forecaster had cancelled all his other programmes. {hero} tried arguing, but he loved that. {Hero.they} tried not thinking about it, which was like trying not to think about a wasp in the car. On Monday, {hero.they} went {place.to} and sat behind {place.spot1}, worn out by a thing that hadn't even happened. "It's no good," {hero.they} said, accidentally aloud. "The forecast's terrible."
item: {Hero.they} had been invited to {item.use}, and had said that {hero.they_were} busy.

page: 14
scene: place day close | lady stand curious | hero stand surprised
text: "Is it?" said somebody. "I had it as fair, with light winds." On the other side was a weather-beaten woman whom {hero} had known for years, eating a boiled egg. {hero} went scarlet, and prepared to say that it was nothing, which was what {hero.they} always said. The Forecaster strongly advised it. He predicted that she would laugh, or fetch somebody, or back slowly away. But {hero} was so tired, and she had the sort of face that has been rained on a great deal and doesn't mind.

page: 12
scene: place day medium | lady sit content | hero sit worried
text: That was how {hero} came to tell the whole thing to {lady}, an old friend of the family, who ran the lifeboat. It sounded very silly out loud, but she didn't laugh. "Mine's a woman with a clipboard," she said. "She's had me sunk every night for thirty years." {hero} stared. "But you go out in real storms!" "Oh, she comes too. You can't sack them, you know; they're only trying to keep you alive. But have you ever checked his figures?"

page: 17
scene: place day close | lady point content | hero sit content
text: She also showed {hero.them} what to do when the alarm went off in {hero.their} chest. "That's only your engine starting," she said. "It feels horrible, but it's quite safe, and it can't keep it up for long. Breathe in for four, and out for six, as if you were letting down a rope. Then find five things that are actually here." {hero} found {place.high}, some {place.finds}, two clouds and an eggshell. None of them seemed to have heard about Friday.

page: 12
scene: bedroom sunset close | hero hold curious +book | voice stand worried
text: So {hero} ruled a page into two columns, headed FORECAST and ACTUAL. On Tuesday, the Forecaster said that {hero.they} would be late, and that everybody would stare. (Actual: on time.) On Wednesday, he said that a friend's odd look meant that she hated {hero.them}. (Actual: hiccups.) By Thursday night, he had made thirty-one predictions, and had been right about one, which concerned a yoghurt. If he had been on television, there would have been letters.
helper: {helper} had been told everything by now, and helped with the adding up.

page: 15
scene: bedroom night medium | hero point curious | voice stand sad
text: {hero} showed him the total. {Hero.they} had expected to enjoy it, but he looked so crushed, in his brown suit. "I only ever wanted you to be ready," he said. "If I think of everything, then nothing can take you by surprise." It struck {hero} that he had not had a night off in years. He wasn't a bully, or even a liar. He was more like a smoke alarm that loves you, and can't tell the difference between a fire and toast.

page: 12
scene: bedroom night wide | hero think surprised | props book
text: Looking down the page, {hero} noticed something else, which was more interesting than the score. Every forecast stopped at the worst moment. The thing went wrong, and there the picture froze, for ever. He never said what happened ten minutes later. Even with the yoghurt, which really had burst, he had failed to mention that {hero} would simply wipe it up. In all his maps, with all their arrows, there was one thing that he had always left out, and it was {hero}.
pet: {pet} yawned, having never doubted it.

page: 12
scene: place day wide | hero walk worried | voice point surprised
text: Friday came, and the figures made no difference at all to {hero}'s stomach. "Severe warning!" cried the Forecaster. "Turn back! Say that you're ill!" It would have worked, too, and {hero} could almost taste the relief. {Hero.they} breathed in for four, and out for six. "Thank you," {hero.they} said. "I know that you're looking after me. You may be right, and I'm going anyway. You can come, but you'll have to sit in the back."

page: 18
scene: place day close | hero stand worried
text: The fear rose, as it always did, and {hero} realised that {hero.they} had never stayed to see what it did next. {Hero.they} had always assumed that it would just go on rising, until something burst. It went up, and up, and {hero.their} ears rang. It stayed there for what might have been a minute. And then, all by itself, with nothing having changed, it began to go down, like a wave that has got as far up the beach as it is going to.

page: 12
scene: place day medium | hero cheer happy | voice stand surprised
text: {hero} did it. It was not a triumph, and there was one bad moment in the middle, very much as predicted. But then there was the moment after that, and the one after that, and {hero} turned out to be in all of them, coping. Some parts were even quite nice. When it was over, {hero.they} felt as if {hero.they} had swum the Channel in a duffel coat. From the back seat, there came a stunned silence.
item: To celebrate, {hero.they} {item.used}, without consulting anybody.

page: 12
scene: place sunset wide | hero stand happy | lady wave happy | all
text: "Forecast?" called {lady}, the next time that they met. "The end of the world." "Actual?" "Bit choppy," said {hero}, and she nodded, as one professional to another. {Hero.they} asked whether it got any easier. "It does, if you keep putting to sea. It's staying in harbour that makes the waves grow." She squinted at the sky. "And you radio in when it's rough, mind. There's no medal for doing it without telling anyone."
helper: {helper} agreed to be the coastguard, at any hour.

page: 16
scene: place day wide | hero walk happy
text: After that, {hero} started taking the island back, one rock at a time. {Hero.they} made a list, with the easiest at the top, and did about one a week. Some of them took several tries, and there was a fortnight in November when the tide came in again and {hero.they} had to ask for help. That didn't mean that it hadn't worked; it only meant that it was November. By spring, there were parts of the coast that {hero.they} had never even seen before.

page: 12
scene: bedroom sunset medium | hero sit content | voice stand content
text: The Forecaster still works for {hero}, but they have come to an arrangement. He gets ten minutes after tea, with {hero}'s full attention, and anything that he thinks of later has to wait for the next day's programme. He is also required to finish his sentences. "It may all go horribly wrong," he says now, and then, with an effort, "after which, you will probably think of something." He has bought a slightly more cheerful tie.

page: 19
scene: school day medium | hero wave content
text: Now that {hero} knows the signs, {hero.they} can see other people listening to theirs. It is a particular look, like somebody trying to hear an announcement at a station. The cleverest girl in the class has one, and so does the loudest boy, and so, {hero} is almost sure, does the deputy head. It seems that hardly anybody has music. Once, before a test, {hero} leaned over and whispered, "What's yours saying?" and made a friend for life.

page: 20
scene: bedroom night close | hero hold content +book
text: {hero} has added a third column to the notebook, for things that nobody predicted at all. It is filling up faster than the other two. There was a fox on the way to school, and a joke that made milk come out of somebody's nose, and an afternoon when {hero.they} felt happy for no reason. The Forecaster has studied these with interest, but says that they are outside his field. Apparently, there is no way of seeing them coming.

page: 12
scene: bedroom night medium | hero sleep sleepy | in bed
text: And now, the last forecast before closedown. The Forecaster has loosened his tie, and his voice is low and slow. "Bedroom: calm. Pillow: cool at first, becoming warmer. Breathing: in for four, out for six, falling gently. Tomorrow: unknown, but {hero} will be there." He rolls up the map, and turns out the studio lights. All around the coast, the boats are rocking at their moorings. Sleep: spreading from the west. Sleep: imminent. Sleep: good.
