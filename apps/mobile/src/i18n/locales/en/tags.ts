export const tags = {
  title: 'Tags',
  newTag: 'New tag',
  editTag: 'Edit tag',
  manageTags: 'Manage tags',
  name: 'Name',
  kindLabel: 'Kind',
  kind: {
    feeling: 'Feeling',
    context: 'Context',
  },
  kindHint: {
    feeling: 'How you felt. Feelings aren’t compared with your mood.',
    context: 'What you did, where, or with whom. Insights compare it with your mood.',
  },
  hidden: 'Hidden',
  hide: 'Hide this tag',
  hideHint: 'Days you already tagged keep it',
  error: {
    labelRequired: 'Give the tag a name.',
    labelTooLong: 'Use {{maxLength}} characters or fewer.',
    labelDuplicate: 'You already have a tag with this name.',
  },
};
