const fragments = [
  require('./lead.json'),
  require('./library.json'),
  require('./courses.json'),
  require('./editor.json'),
  require('./elements.json'),
  require('./playback.json'),
  require('./render.json'),
  require('./account.json'),
  require('./classroom.json'),
  require('./backup.json'),
];

const messages = {};
for (const fragment of fragments) {
  for (const [section, strings] of Object.entries(fragment)) {
    messages[section] = {...messages[section], ...strings};
  }
}

module.exports = messages;
