export const music = {
  title: 'Music',
  todayMood: 'Today’s mood: {{mood}}',
  name: {
    '1': 'Comforting',
    '2': 'Gently uplifting',
    '3': 'Focus',
    '4': 'Good vibes',
    '5': 'Celebration',
  },
  description: {
    '1': 'Soft songs to keep you company.',
    '2': 'Easy songs with a little light in them.',
    '3': 'Steady sounds for a steady day.',
    '4': 'Warm tunes for a good day.',
    '5': 'Turn it up. Today deserves it.',
  },
  open: 'Open in Spotify',
  privacyNote: 'This opens a search for playlists. Spotify gets only the search words.',
  openFailed: 'Spotify couldn’t be opened. Check that it or a browser is installed.',
  emptyTitle: 'How are you today?',
  emptyMessage: 'Check in to get music that matches your mood.',
  checkIn: 'Check in',
};
