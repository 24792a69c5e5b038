import type { Examples } from '../locale';

export const examples: Examples = {
  comparison: [
    'In your check-ins, your mood was {comparison}.',
    'Your entries show that your mood was {comparison}.',
    'Looking back, you rated your mood {comparison}.',
  ],
  habitCount: [
    'You checked off {habit} on {days}.',
    'Your entries show that you completed {habit} on {days}.',
    'Looking back, you logged {habit} on {days}.',
  ],
  stableWeekday: [
    'So far, your mood has varied least on {weekday}.',
    'In your check-ins so far, your mood has been steadiest on {weekday}.',
    'Up to now, your mood has been most stable on {weekday}.',
  ],
  bestDay: [
    'Your mood was highest on {weekday}.',
    'In your check-ins, your mood peaked on {weekday}.',
    'Looking back, you rated your mood highest on {weekday}.',
  ],
  summary: [
    'Your mood averaged {average}.',
    'In your check-ins, your average mood was {average}.',
    'Looking back, your mood came to an average of {average}.',
  ],
  earlyEvidence: [
    "It may be a coincidence, so we'll keep checking.",
    'This could still be chance.',
    "It's too early to call it a pattern.",
  ],
  likelyEvidence: [
    'This is probably a real pattern.',
    'It looks like a pattern is taking shape.',
    'That is likely a real link.',
  ],
  strongEvidence: [
    'This pattern has held up over time.',
    'That link has been consistent in your entries.',
    'The pattern has stayed steady across your check-ins.',
  ],
  weekQuestion: [
    'What was different about that week?',
    'What stands out when you think back on that week?',
    'What do you remember about those days?',
  ],
  moreData: [
    'Each check-in adds to the picture.',
    "We'll see how it develops.",
    'The picture will fill in as you keep logging.',
  ],
  habitDue: [
    'Your list for today includes {habit}.',
    'Today you have {habit} on your list.',
    'You have {habit} planned for today.',
  ],
  lowDays: [
    'The last few days seem to have been hard.',
    'It sounds like things have been heavy lately.',
    'Recent days may have felt tough.',
  ],
  goodDays: [
    'The last few days seem to have gone well.',
    'It sounds like things have been good lately.',
    'Recent days have looked bright.',
  ],
  keepGoing: [
    'Keep it going today.',
    'Today is a chance to keep that rhythm.',
    'Try to make room for it again today.',
  ],
  pickTime: [
    'Try picking a time for it today.',
    'Choose a moment for it that suits you today.',
    'See where it fits into your day today.',
  ],
  linkRoutine: [
    'Try tying it to something you already do.',
    'You could pair it with a part of your usual routine.',
    'Try linking it to a familiar moment in your day.',
  ],
  easyMoment: [
    'Be kind to yourself and find an easy moment for {habit} today.',
    'Go gently, and pick a quiet moment for {habit}.',
    'Take your time today and choose a calm moment for {habit}.',
  ],
  takeBreak: [
    'Give yourself a short break today.',
    'You could reach out to someone you trust today.',
    'Try to find a quiet moment to rest today.',
  ],
  pause: [
    'Take a short pause today.',
    'Give yourself a quiet moment today.',
    'Try to find a little time for yourself today.',
  ],
  notice: [
    'Notice how you feel right then.',
    'See what catches your attention around you.',
    'Look for a small thing that you enjoy.',
  ],
  repeatActivity: [
    'Make time today for something you enjoyed.',
    'Try repeating something you liked today.',
    'Pick something you enjoyed and do it again today.',
  ],
  invitation: ['Take your time.', 'A few words are enough.', 'Think back on your day.'],
  lowQuestion: [
    'What felt hardest about today?',
    'What would bring you a little comfort right now?',
    'What would you say to a friend who had a day like yours?',
  ],
  neutralQuestion: [
    'What stood out to you today?',
    'Which moment from today is still on your mind?',
    'What did you notice about yourself today?',
  ],
  highQuestion: [
    'What made you smile today?',
    'Which moment from today would you like to remember?',
    'What are you grateful for today?',
  ],
  tasksQuestion: [
    'Which task took up most of your attention today?',
    'How did you feel about what you worked on today?',
    'What did you learn from your tasks today?',
  ],
  peopleQuestion: [
    'Who was on your mind today, and why?',
    'What would you like to tell someone about your day?',
    'What did you need from the people in your life today?',
  ],
  leisureQuestion: [
    'How did you feel during your free time today?',
    'Which activity stayed with you today?',
    'What did you notice while doing something for yourself today?',
  ],
  energyQuestion: [
    'How did your energy change over the day?',
    'What is your body asking for right now?',
    'What kind of rest would suit you today?',
  ],
  tensionQuestion: [
    'What has been weighing on your mind today?',
    'What would help you feel a little calmer right now?',
    'What would you like to let go of today?',
  ],
};
