export const insightTemplates = {
  factor:
    'On days {{condition}}, your mood averaged {{difference}} ({{withCount}} days with, {{withoutCount}} without).',
  next_day:
    'After days {{condition}}, your mood averaged {{difference}} the next day ({{withCount}} days with, {{withoutCount}} without).',
  condition: {
    habit: 'you completed “{{name}}”',
    tag: 'tagged “{{name}}”',
    sleep: 'with at least {{hours}} hours of sleep',
    steps: 'with at least {{steps}} steps',
  },
  // `gap` has one decimal, so English uses the plural throughout. French and Portuguese do not.
  higher_one: '{{gap}} points higher',
  higher_other: '{{gap}} points higher',
  lower_one: '{{gap}} points lower',
  lower_other: '{{gap}} points lower',
  evidence: {
    early: 'That could still be chance, so we’ll keep checking.',
    likely: 'That’s probably more than chance.',
    strong: 'That’s very unlikely to be chance.',
  },
  moodChange: 'Your mood averaged {{average}} that week, {{difference}} than in the weeks before.',
  habitChange_zero:
    'You took a break from “{{name}}” that week, after completing it on {{previousCount}} days the week before.',
  habitChange_one:
    'You completed “{{name}}” on {{count}} day that week, compared with {{previousCount}} the week before.',
  habitChange_other:
    'You completed “{{name}}” on {{count}} days that week, compared with {{previousCount}} the week before.',
  stableWeekday:
    'So far, {{weekday}} has been your most stable day, averaging {{average}} over {{dayCount}} check-ins.',
  bestDay: '{{weekday}} was your best day: a {{score}}, against an average of {{average}}.',
  summary: 'Your mood averaged {{average}} out of 5 over {{dayCount}} check-ins.',
  topScore_one: 'Your highest score was a {{score}}, on {{count}} day.',
  topScore_other: 'Your highest score was a {{score}}, on {{count}} days.',
  sameScore: 'It was the same every time.',
  notCausal: 'It doesn’t mean the habit is the cause.',
  coaching: {
    linked_habit: {
      1: 'Your mood has averaged {{difference}} on days you completed “{{name}}”.',
    },
    gentle_habit: {
      1: 'The last few days look heavy. Keeping up “{{name}}” is one small way to take care of yourself.',
    },
    continue_habit: {
      1: 'You’re in a good rhythm with “{{name}}”: {{doneCount}} out of {{scheduledCount}} times in the last seven days.',
      2: '“{{name}}” is going well, at {{doneCount}} of {{scheduledCount}} planned days over the past week.',
      3: 'You kept up “{{name}}” on {{doneCount}} of the last seven days.',
    },
    plan_habit: {
      1: 'You checked off “{{name}}” {{doneCount}} times in the last seven days.',
      2: 'You made time for “{{name}}” on {{doneCount}} days over the past week, and that’s something to build on.',
      3: '“{{name}}” was part of {{doneCount}} of the last seven days.',
    },
    start_habit: {
      1: '“{{name}}” is on your list.',
      2: 'Here’s a new chance for “{{name}}”.',
      3: 'Coming up: “{{name}}”.',
    },
  },
  tips: {
    habit: {
      1: 'Pick an easy moment for it today.',
      2: 'Today, pair it with something you already do.',
      3: 'Take a moment today to remember why you chose it.',
      4: 'Leave yourself a note about it where you’ll see it today.',
      5: 'Plan something nice for when you’ve checked it off today.',
      6: 'If you need anything for it today, get that ready now.',
      7: 'Think of one thing that could get in the way today, and a way around it.',
      8: 'When you check it off today, pause and notice how you feel.',
      9: 'Set an alarm for it today, so you don’t have to keep it in mind.',
      10: 'Picture where you’ll be when you get to it today.',
      11: 'Think of one thing that would make it more pleasant today.',
    },
    rest: {
      1: 'The last few days look heavy. Give yourself ten quiet minutes today, with nothing to get done.',
      2: 'It’s been a hard stretch. Today, send a short message to someone you feel safe with.',
      3: 'After some low days, small things count. Have a warm drink today and take your time with it.',
      4: 'You’ve had a lot of low days lately. A few minutes of daylight is a good enough goal for today.',
      5: 'The week hasn’t been easy. Today, speak to yourself as you would to a good friend.',
    },
    reflect: {
      1: 'Pause once today, take three slow breaths, and notice how you feel.',
      2: 'Step outside for five minutes today, and leave your phone in your pocket.',
      3: 'Tonight, write one sentence about a moment you’d like to keep.',
      4: 'Say hello today to someone you haven’t heard from in a while.',
      5: 'Choose one small thing to look forward to today.',
    },
    savor: {
      1: 'You’ve had a good week. Pick one thing you enjoyed, and make room for it again today.',
      2: 'The last few days look bright. Write down what went well, for a day when you need it.',
      3: 'It’s been a good stretch. Today, thank someone who was part of it.',
      4: 'Your mood has been good lately. Take a photo today of something that makes you smile.',
      5: 'After a good week, take two minutes today to plan something nice for the next one.',
    },
  },
};
